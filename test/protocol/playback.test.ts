import {recordCommands} from '../simulator/recordCommands';
import {runConnectionSteps} from '../support/connectLink';
import {advanceTime, waitForResult} from '../support/fakeClock';
import {
  countDecodedPictures,
  createStreamingLink,
} from '../support/linkFixture';

describe.each(['Pocket 4 Pro', 'Pocket 3'])('playback on a %s', model => {
  async function openPlayback() {
    const fixture = await createStreamingLink({model});
    fixture.camera.settings.isPlayback = true;
    await advanceTime(1000);
    return fixture;
  }

  it('suspends recovery', async () => {
    const {link, camera} = await openPlayback();
    const commands = recordCommands(
      camera,
      ({name}) => name !== 'keepAlive' && name !== 'registerPresence',
    );

    link.requestKeyframe();
    await advanceTime(10000);

    expect(commands).toEqual([]);
    expect(link.getTelemetry().isPlayback).toBe(true);
  });

  it('survives a reconnect', async () => {
    const {link, camera} = await openPlayback();
    link.closeDatalink();
    link.closeBluetooth();

    await waitForResult(runConnectionSteps(link, camera.identity));
    await advanceTime(3000);

    expect(camera.settings.isPlayback).toBe(true);
  });

  it.each([
    ['exitPlayback', ({link}) => link.exitPlayback()],
    [
      "the camera's own controls",
      ({camera}) => (camera.settings.isPlayback = false),
    ],
  ])('returns to the picture through %s', async (_, endPlayback) => {
    const fixture = await openPlayback();

    endPlayback(fixture);
    await advanceTime(600);

    expect(await countDecodedPictures(fixture.decoder, 3000)).toBe(75);
  });

  it("is left on the user's first connection", async () => {
    const {decoder} = await createStreamingLink({
      model,
      settings: {isPlayback: true},
    });

    expect(await countDecodedPictures(decoder, 1000)).toBe(25);
  });
});
