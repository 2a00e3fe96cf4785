import {recordCommands} from '../simulator/recordCommands';
import {advanceTime, waitForResult} from '../support/fakeClock';
import {createLinkFixture, createStreamingLink} from '../support/linkFixture';

const MANUAL = {exposureMode: 'manual'};

it.each([
  ['setEv', -2 / 3, {}, {ev: -2 / 3}],
  ['setExposureMode', 'manual', {}, {exposureMode: 'manual'}],
  ['setIso', 1600, MANUAL, {iso: 1600, isoSetting: 1600}],
  ['setShutter', '1/200', MANUAL, {shutter: '1/200', shutterSetting: '1/200'}],
  [
    'setWhiteBalance',
    5600,
    {},
    {whiteBalanceMode: 'custom', whiteBalanceK: 5600},
  ],
  ['setFocusMode', 'AF-S', {}, {focusMode: 'AF-S'}],
  ['setFocusPoint', {x: 0.25, y: 0.75}, {}, {focusPoint: {x: 0.25, y: 0.75}}],
  ['sendZoomTarget', 2, {}, {zoom: 2}],
  ['setRecording', true, {}, {recordState: 'recording'}],
])(
  '%s(%j) is accepted and then reported',
  async (method, value, settings, expected) => {
    const {link} = await createStreamingLink({settings});

    const result = link[method](value);
    await advanceTime(1200);

    expect(await result).toBe('accepted');
    expect(link.getTelemetry()).toMatchObject(expected);
  },
);

it("keeps the camera's tint when it sets the white balance", async () => {
  const {link, camera} = await createStreamingLink({settings: {tint: -7}});
  const commands = recordCommands(camera);

  link.setWhiteBalance(3200);

  expect(commands).toEqual([
    {name: 'setWhiteBalance', whiteBalance: 3200, tint: -7},
  ]);
});

it('writes and reads the gimbal settings', async () => {
  const {link} = await createStreamingLink();

  link.setGimbalSettings({mode: 'fpv', speed: 'slow', isTiltLocked: true});
  await advanceTime(500);

  expect(await waitForResult(link.readGimbalSettings())).toEqual({
    mode: 'fpv',
    speed: 'slow',
    isTiltLocked: true,
  });
});

it('reports the lock and the box of a tracked subject', async () => {
  const {link, spyOnEvent} = await createStreamingLink();
  const onTrackingBox = spyOnEvent('trackingBox');

  link.setTrackingBox({centerX: 0.5, centerY: 0.5, width: 0.25, height: 0.25});
  await advanceTime(1000);

  expect(await waitForResult(link.readTrackingLock())).toBe(true);
  expect(onTrackingBox).toHaveBeenCalledWith(
    expect.objectContaining({width: 0.25}),
  );
});

it('abandons a focus sequence for a newer one', async () => {
  const {link, camera} = await createStreamingLink();
  const commands = recordCommands(
    camera,
    ({name}) => name === 'setMeteringPoint',
  );

  const results = Promise.all([
    link.setFocusPoint({x: 0.25, y: 0.25}),
    link.setFocusPoint({x: 0.75, y: 0.75}),
  ]);

  expect(await waitForResult(results)).toEqual(['superseded', 'accepted']);
  expect(commands).toMatchObject([{point: {x: 0.75, y: 0.75}}]);
});

it('leaves a command unanswered when no transport is open', async () => {
  expect(await createLinkFixture().link.setEv(1)).toBe('unanswered');
});

describe('timed move', () => {
  it('reaches its target on a Pocket 4 Pro', async () => {
    const {link} = await createStreamingLink();

    link.moveToAngle({pan: 20, tilt: -10}, 1000);
    await advanceTime(1500);

    expect(link.getTelemetry()).toMatchObject({pan: 20, tilt: -10});
  });

  it('is never sent to a Pocket 3', async () => {
    const {link, camera} = await createStreamingLink({model: 'Pocket 3'});
    const commands = recordCommands(camera);

    link.moveToAngle({pan: 20, tilt: -10}, 1000);
    link.interruptMove();

    expect(commands).toEqual([]);
  });

  it('is refused when the attitude is 300 ms old', async () => {
    const {link, transports} = await createStreamingLink();
    transports.conditions.isOutage = true;
    await advanceTime(300);

    expect(link.moveToAngle({pan: 20, tilt: -10}, 1000)).toBe(false);
  });
});
