import type {RecallResult} from '../../camera/control/CameraControl';
import type {Attitude, CameraModel, Pose} from '../../camera/types';
import {wrapDegrees} from '../../helpers/math';
import {createRandomSource, type RandomSource} from '../simulator/random';
import {advanceTime} from '../support/fakeClock';
import {
  createShot,
  setUpControl,
  type SimulatedControl,
} from '../support/setUpControl';

const SAMPLE_PERIOD_MS = 50;
/** Long enough for the reports to show a pose, and for a coasting motor to stop. */
const REST_MS = 1000;

export interface TrialConditions {
  model: CameraModel;
  /** The camera's real stick speed relative to the speed table. */
  stickSpeedScale: number;
  seed: number;
}

export const TRIAL_CONDITIONS: readonly TrialConditions[] = [
  {model: 'Pocket 4 Pro', stickSpeedScale: 1, seed: 1},
  {model: 'Pocket 4', stickSpeedScale: 1, seed: 2},
  {model: 'Pocket 4', stickSpeedScale: 0.7, seed: 3},
  {model: 'Pocket 4', stickSpeedScale: 1.3, seed: 4},
  {model: 'Pocket 3', stickSpeedScale: 1, seed: 5},
  {model: 'Pocket 3', stickSpeedScale: 0.7, seed: 6},
  {model: 'Pocket 3', stickSpeedScale: 1.3, seed: 8},
];

/** Every angle is the simulator's own, not a reported one. */
export interface RecallTrial {
  result: RecallResult;
  isTimedMove: boolean;
  errorDegrees: number;
  overshootDegrees: number;
  zoomError: number;
  /** The dead zone lies behind the pan stops, so a path into it also counts. */
  endStopHitCount: number;
  /** From the call to its result, which includes waiting for the late reports. */
  arrivalSeconds: number;
  /** 4.5 s plus 1 s per 29°. */
  allowedSeconds: number;
}

/** Over the whole travel, in the 0.1° steps that a preset holds. The pan is unwrapped. */
function drawPose(random: RandomSource): Pose {
  const drawDegrees = (minimum: number, maximum: number): number =>
    Math.round(10 * (minimum + random() * (maximum - minimum))) / 10;
  return {
    pan: drawDegrees(-48, 225),
    tilt: drawDegrees(-43.5, 90),
    zoom: 1 + 3 * random(),
  };
}

function getOvershootDegrees(
  start: Attitude,
  target: Attitude,
  current: Attitude,
): number {
  return Math.max(
    Math.sign(target.pan - start.pan) * (current.pan - target.pan),
    Math.sign(target.tilt - start.tilt) * (current.tilt - target.tilt),
  );
}

async function runTrial(
  {camera, control, commands}: SimulatedControl,
  [start, target]: [Pose, Pose],
): Promise<RecallTrial> {
  camera.setPose(start);
  await advanceTime(REST_MS);
  commands.length = 0;
  const earlierHitCount = camera.gimbal.endStopHitCount;
  const startMs = performance.now();
  let result = null as RecallResult | null;
  let overshootDegrees = 0;
  control
    .recallShot(createShot({...target, pan: wrapDegrees(target.pan)}), {
      minimumDurationMs: 0,
      onProgress: () => {},
    })
    .then(recallResult => (result = recallResult));
  while (result === null) {
    await advanceTime(SAMPLE_PERIOD_MS);
    overshootDegrees = Math.max(
      overshootDegrees,
      getOvershootDegrees(start, target, camera.gimbal.getAttitude()),
    );
  }
  const arrivalSeconds = (performance.now() - startMs) / 1000;
  await advanceTime(REST_MS);
  const end = camera.gimbal.getAttitude();
  return {
    result,
    isTimedMove: commands.some(({name}) => name === 'moveToAngle'),
    errorDegrees: Math.hypot(end.pan - target.pan, end.tilt - target.tilt),
    overshootDegrees,
    zoomError: Math.abs(camera.getPose().zoom - target.zoom),
    endStopHitCount: camera.gimbal.endStopHitCount - earlierHitCount,
    arrivalSeconds,
    allowedSeconds:
      4.5 + Math.hypot(target.pan - start.pan, target.tilt - start.tilt) / 29,
  };
}

/** Recalls between random poses with 250 ms telemetry latency, 100 ms motor lag and 5% datagram loss. */
export async function runRecallTrials(
  {model, stickSpeedScale, seed}: TrialConditions,
  trialCount: number,
): Promise<RecallTrial[]> {
  const faults = {telemetryLatencyMs: 250, motorLagMs: 100, stickSpeedScale};
  const simulated = await setUpControl({model, seed, faults});
  simulated.transports.conditions.lossRate = 0.05;
  const random = createRandomSource(seed);
  const trials: RecallTrial[] = [];
  while (trials.length < trialCount) {
    trials.push(
      await runTrial(simulated, [drawPose(random), drawPose(random)]),
    );
  }
  simulated.link.disconnect();
  simulated.camera.powerOff();
  return trials;
}
