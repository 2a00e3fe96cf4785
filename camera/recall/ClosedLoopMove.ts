import type {GimbalProfile} from '../CameraLink';
import {getAngularDistance, isSameAttitude} from '../control/gimbal/attitude';
import {
  FEEDBACK_DELAY_MS,
  NOISE_DEGREES,
  type ReceivedAttitude,
} from '../control/gimbal/AttitudeMonitor';
import type {GimbalDriver} from '../control/gimbal/GimbalDriver';
import {getDeflectionForSpeed} from '../control/gimbal/stickSpeed';
import type {Attitude} from '../types';
import {AttitudePredictor} from './AttitudePredictor';
import type {GimbalMove, MoveStatus} from './GimbalMove';

/** Degrees per second for each degree of error. */
const PROPORTIONAL_GAIN = 2;
/** Added to the proportional speed, which alone would take a second for the last half degree. */
const APPROACH_DEGREES_PER_SECOND = 0.7;
/** The move fails when this much commanded rotation brings the reports no nearer to the target. */
const MAXIMUM_INEFFECTIVE_DEGREES = 15;

/**
 * Steers with the stick, in proportion to the error. The error is that of the predicted attitude:
 * steering by the late reports alone overshoots by several degrees.
 */
export class ClosedLoopMove implements GimbalMove {
  private readonly predictor: AttitudePredictor;
  private readonly startMs = performance.now();
  private nearestApproach = {errorDegrees: Infinity, commandedDegrees: 0};

  constructor(
    private readonly gimbal: GimbalDriver,
    private readonly stickSpeeds: GimbalProfile['stickSpeeds'],
    private readonly target: Attitude,
    private readonly earliestEndMs: number,
  ) {
    this.predictor = new AttitudePredictor(gimbal.velocityHistory);
  }

  advanceMove(report: ReceivedAttitude): MoveStatus {
    const {gimbal, target} = this;
    const predicted = this.predictor.predictAttitude(report);
    if (isSameAttitude(predicted, target)) {
      gimbal.centerStick();
      return {
        phase: gimbal.isAtRest() ? 'arrived' : 'moving',
        remainingDegrees: 0,
      };
    }
    const remainingDegrees = getAngularDistance(predicted, target);
    if (!this.checkProgress(report)) {
      return {phase: 'failed', remainingDegrees};
    }
    this.reduceError(target.pan - predicted.pan, target.tilt - predicted.tilt);
    return {phase: 'moving', remainingDegrees};
  }

  /** Returns false for a blocked head or a reversed axis, which would be driven at full speed until the timeout. */
  private checkProgress({attitude, receivedAtMs}: ReceivedAttitude): boolean {
    const errorDegrees = getAngularDistance(attitude, this.target);
    const commandedDegrees = this.predictor.getCommandedDegrees();
    const showsEarlierMotion = receivedAtMs - this.startMs < FEEDBACK_DELAY_MS;
    if (
      showsEarlierMotion ||
      errorDegrees < this.nearestApproach.errorDegrees - NOISE_DEGREES
    ) {
      this.nearestApproach = {errorDegrees, commandedDegrees};
    }
    return (
      commandedDegrees - this.nearestApproach.commandedDegrees <=
      MAXIMUM_INEFFECTIVE_DEGREES
    );
  }

  private reduceError(panError: number, tiltError: number): void {
    const {stickSpeeds} = this;
    const remainingSeconds =
      Math.max(0, this.earliestEndMs - performance.now()) / 1000;
    const approachGain =
      PROPORTIONAL_GAIN +
      APPROACH_DEGREES_PER_SECOND / Math.hypot(panError, tiltError);
    const fullSpeed = stickSpeeds[stickSpeeds.length - 1].degreesPerSecond;
    // One gain for both axes keeps the path straight, also when the faster axis is at full speed.
    const gain = Math.min(
      Math.min(approachGain, 1 / remainingSeconds) /
        this.predictor.getSpeedScale(),
      fullSpeed / Math.max(Math.abs(panError), Math.abs(tiltError)),
    );
    this.gimbal.sendStick({
      pan: getDeflectionForSpeed(stickSpeeds, gain * panError),
      tilt: getDeflectionForSpeed(stickSpeeds, gain * tiltError),
    });
  }
}
