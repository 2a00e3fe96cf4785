import {Buffer} from 'buffer';

import {INITIAL_TELEMETRY} from '../../camera/telemetry';
import {connectLink} from '../support/connectLink';
import {advanceTime} from '../support/fakeClock';
import {
  createJoinedLink,
  createLinkFixture,
  createStreamingLink,
} from '../support/linkFixture';

it('emits only the fields that changed', async () => {
  const {camera, spyOnEvent} = await createStreamingLink();
  const onTelemetry = spyOnEvent('telemetry');

  camera.settings.batteryPct = 81;
  await advanceTime(3000);

  expect(onTelemetry.mock.calls).toEqual([[{batteryPct: 81}]]);
});

it('subscribes again to a key whose subscription was lost', async () => {
  const fixture = createLinkFixture();
  fixture.transports.dropNextDatagram(datagram =>
    Buffer.from(datagram).includes('cam_lens_state'),
  );
  const {link} = await connectLink(fixture);
  expect(link.getTelemetry().zoom).toBeNull();

  await advanceTime(1500);

  expect(link.getTelemetry().zoom).toBe(1);
});

it.each([
  ['BLE only', createJoinedLink],
  ['BLE and the datalink', createStreamingLink],
])('emits ten attitudes a second over %s', async (_, createLink) => {
  const {spyOnEvent} = await createLink();
  const onAttitude = spyOnEvent('attitude');

  await advanceTime(1000);

  expect(onAttitude).toHaveBeenCalledTimes(10);
});

it.each([
  [false, true],
  [true, false],
])(
  'after a flip with Selfie Flip %s, reports mirroring %s',
  async (isSelfieFlipOn, isPictureMirrored) => {
    const {link, camera} = await createStreamingLink({
      settings: {isSelfieFlipOn},
    });

    camera.flipGimbal();
    await advanceTime(1500);

    expect(link.getTelemetry()).toMatchObject({
      isSelfiePose: true,
      isPictureMirrored,
    });
  },
);

it('takes the selfie pose from the yaw when it connects', async () => {
  const fixture = createLinkFixture();
  fixture.camera.setPose({pan: 180});
  await advanceTime(500);

  await connectLink(fixture);

  expect(fixture.link.getTelemetry()).toMatchObject({
    isSelfiePose: true,
    isPictureMirrored: true,
  });
});

it('does not enter the selfie pose by panning', async () => {
  const {link, camera} = await createStreamingLink();

  camera.setPose({pan: -160});
  await advanceTime(500);

  expect(link.getTelemetry()).toMatchObject({pan: -160, isSelfiePose: false});
});

it('resets on disconnect', async () => {
  const {link} = await createStreamingLink();

  link.disconnect();
  await advanceTime(500);

  expect(link.getTelemetry()).toEqual(INITIAL_TELEMETRY);
});
