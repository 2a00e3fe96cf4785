import {clampValue} from '../../helpers/math';
import {getAngularDistance} from '../control/gimbal/attitude';
import {
  FEEDBACK_DELAY_MS,
  type ReceivedAttitude,
} from '../control/gimbal/AttitudeMonitor';
import type {VelocityHistory} from '../control/gimbal/VelocityHistory';
import type {Attitude} from '../types';

/** Both totals start at this value, so that the first few reports cannot swing the scale. */
const INITIAL_DEGREES = 2;
const MINIMUM_SPEED_SCALE = 0.5;
const MAXIMUM_SPEED_SCALE = 2;

/** Bridges the delay of the attitude reports with the stick commands that they do not show yet. */
export class AttitudePredictor {
  private previousReport: ReceivedAttitude | null = null;
  private reportedDegrees = INITIAL_DEGREES;
  private commandedDegrees = INITIAL_DEGREES;

  constructor(private readonly history: VelocityHistory) {}

  /** The gimbal's real speed relative to the speed table, which was measured on one camera only. */
  getSpeedScale(): number {
    return clampValue(
      this.reportedDegrees / this.commandedDegrees,
      MINIMUM_SPEED_SCALE,
      MAXIMUM_SPEED_SCALE,
    );
  }

  /** Grows by the rotation that each report should have shown. */
  getCommandedDegrees(): number {
    return this.commandedDegrees;
  }

  /** The attitude at which the gimbal would come to rest if the stick were centred now. */
  predictAttitude(report: ReceivedAttitude): Attitude {
    this.measureSpeed(report);
    const scale = this.getSpeedScale();
    const rotation = this.history.getRotation(
      report.receivedAtMs - FEEDBACK_DELAY_MS,
      performance.now(),
    );
    return {
      pan: report.attitude.pan + scale * rotation.pan,
      tilt: report.attitude.tilt + scale * rotation.tilt,
    };
  }

  private measureSpeed(report: ReceivedAttitude): void {
    const previous = this.previousReport ?? report;
    const {pan, tilt} = this.history.getRotation(
      previous.receivedAtMs - FEEDBACK_DELAY_MS,
      report.receivedAtMs - FEEDBACK_DELAY_MS,
    );
    this.commandedDegrees += Math.hypot(pan, tilt);
    this.reportedDegrees += getAngularDistance(
      previous.attitude,
      report.attitude,
    );
    this.previousReport = report;
  }
}
