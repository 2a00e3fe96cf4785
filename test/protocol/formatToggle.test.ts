import {recordCommands} from '../simulator/recordCommands';
import {connectLink} from '../support/connectLink';
import {advanceTime} from '../support/fakeClock';
import {
  countDecodedPictures,
  createStreamingLink,
} from '../support/linkFixture';

const createLinkWithoutVideo = ({model = 'Pocket 3', ...settings} = {}) =>
  createStreamingLink({
    model,
    faults: {needsFormatChange: true},
    settings: {format: '4K', frameRate: 50, ...settings},
  });

async function startFormatToggle() {
  const fixture = await createLinkWithoutVideo();
  await advanceTime(1000);
  expect(fixture.camera.settings.format).toBe('1080p');
  return fixture;
}

it('starts the video of a Pocket 3 by switching its format and back', async () => {
  const {camera, decoder} = await createLinkWithoutVideo();
  const commands = recordCommands(camera);

  await advanceTime(3000);

  expect(commands).toEqual([
    {name: 'setFormat', format: '1080p', frameRate: 50},
    {name: 'setFormat', format: '4K', frameRate: 50},
  ]);
  expect(await countDecodedPictures(decoder, 1000)).toBe(25);
});

it('toggles only once per connection', async () => {
  const {camera, recordCommandTimes} = await createLinkWithoutVideo();
  camera.faults.busy = 'videoUnanswered';
  const formatTimes = recordCommandTimes('setFormat');

  await advanceTime(15000);

  expect(formatTimes).toHaveLength(2);
});

it.each([
  {model: 'Pocket 4 Pro'},
  {shootingMode: 'slowMotion'},
  {format: 'portrait 3K'},
])('does not toggle with %j', async options => {
  const {camera} = await createLinkWithoutVideo(options);
  const commands = recordCommands(camera);

  await advanceTime(3000);

  expect(commands).toEqual([]);
});

it('does not toggle while recording', async () => {
  const {camera} = await createLinkWithoutVideo();
  camera.recorder.setRecording(true);
  const commands = recordCommands(camera);

  await advanceTime(3000);

  expect(commands).toEqual([]);
});

it.each([
  ['disconnect', link => link.disconnect()],
  ['closeDatalink', link => link.closeDatalink()],
  ['the start of a recording', link => link.setRecording(true)],
])('restores the format at once on %s', async (_, interruptToggle) => {
  const {link, camera} = await startFormatToggle();

  interruptToggle(link);
  await advanceTime(100);

  expect(camera.settings.format).toBe('4K');
});

it('repeats a restore that the camera refused', async () => {
  const {camera} = await startFormatToggle();
  camera.faults.commands.setFormat = 'wrongState';
  await advanceTime(3000);

  camera.faults.commands = {};
  await advanceTime(2100);

  expect(camera.settings.format).toBe('4K');
});

it('restores the format on the next connection when the link was lost during the toggle', async () => {
  const fixture = await startFormatToggle();
  fixture.transports.conditions.isOutage = true;
  await advanceTime(3000);
  fixture.link.disconnect();
  fixture.transports.conditions.isOutage = false;

  await connectLink(fixture);

  expect(fixture.camera.settings.format).toBe('4K');
});
