import {advanceTime, waitForResult} from '../support/fakeClock';
import {setUpControl, startRecall} from '../support/setUpControl';

describe.each([
  ['sensor noise', 0.1],
  ['hand tremor', 0.25],
])(
  'with %s of ±%d° in the attitude reports',
  (_title, attitudeNoiseDegrees) => {
    const faults = {attitudeNoiseDegrees, motorLagMs: 100};

    it.each(['Pocket 4 Pro', 'Pocket 3'])(
      'a recall on a %s arrives and leaves the gimbal at rest',
      async model => {
        const {control, camera} = await setUpControl({model, faults});
        const startMs = performance.now();

        const result = await waitForResult(startRecall(control, {pan: 20}));

        expect(result).toBe('arrived');
        expect(performance.now() - startMs).toBeLessThan(4500);
        await advanceTime(1000);
        expect(camera.isAtRest()).toBe(true);
        expect(camera.getPose().pan).toBeCloseTo(20, 0);
      },
    );
  },
);

it('captures a hand-held camera that never comes to rest', async () => {
  const {control} = await setUpControl({
    faults: {attitudeNoiseDegrees: 1},
    pose: {pan: 20},
  });

  const shot = await waitForResult(control.captureShot());

  expect(Math.abs(shot.pan - 20)).toBeLessThanOrEqual(1);
});

it('does not take sensor noise for the motion of a lost timed move', async () => {
  const {control, camera, transports} = await setUpControl({
    faults: {attitudeNoiseDegrees: 0.1},
  });
  transports.dropNextDatagram('moveToAngle');

  startRecall(control, {pan: 90}, 8000);
  await advanceTime(2000);

  expect(camera.getPose().pan).toBeGreaterThan(1);
});
