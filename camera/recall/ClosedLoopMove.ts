import type {GimbalProfile} from '../CameraLink';
import {getAngularDistance, isSameAttitude} from '../control/gimbal/attitude';
import type {AttitudeReport} from '../control/gimbal/AttitudeMonitor';
import type {GimbalDriver} from '../control/gimbal/GimbalDriver';
import {getDeflectionForSpeed} from '../control/gimbal/stickSpeed';
import type {Attitude} from '../types';
import type {GimbalMove, MoveStatus} from './GimbalMove';

/** Degrees per second for each degree of error. */
const MAXIMUM_GAIN = 2;
const MAXIMUM_DEGREES_PER_SECOND = 42;

/**
 * Steers with the stick, in proportion to the error. The error is that of the predicted attitude:
 * steering by the late reports alone overshoots by several degrees.
 */
export class ClosedLoopMove implements GimbalMove {
  constructor(
    private readonly gimbal: GimbalDriver,
    private readonly stickSpeeds: GimbalProfile['stickSpeeds'],
    private readonly target: Attitude,
    private readonly earliestEndMs: number,
  ) {}

  advanceMove(report: AttitudeReport): MoveStatus {
    const {gimbal, stickSpeeds, target} = this;
    const predicted = gimbal.predictAttitude(report);
    if (isSameAttitude(predicted, target)) {
      gimbal.centerStick();
      return {
        phase: gimbal.isAtRest() ? 'arrived' : 'moving',
        remainingDegrees: 0,
      };
    }
    const remainingDegrees = getAngularDistance(predicted, target);
    const remainingSeconds =
      Math.max(0, this.earliestEndMs - performance.now()) / 1000;
    // One gain for both axes keeps the path straight.
    const gain = Math.min(
      MAXIMUM_GAIN,
      MAXIMUM_DEGREES_PER_SECOND / remainingDegrees,
      1 / remainingSeconds,
    );
    gimbal.sendStick({
      pan: getDeflectionForSpeed(
        stickSpeeds,
        gain * (target.pan - predicted.pan),
      ),
      tilt: getDeflectionForSpeed(
        stickSpeeds,
        gain * (target.tilt - predicted.tilt),
      ),
    });
    return {phase: 'moving', remainingDegrees};
  }
}
