import type {Attitude} from '../../types';
import {getAngularDistance} from './attitude';

/** From a command to the first report that shows it: telemetry latency, motor lag and a margin. */
export const FEEDBACK_DELAY_MS = 400;
/** Two reports of a gimbal at rest differ by up to this when each axis jitters by ±0.1°. */
export const NOISE_DEGREES = 0.3;
/** The attitude refers to the handle, so it wanders by up to this while the camera is hand-held. */
const HAND_SHAKE_DEGREES = 3;

const MAXIMUM_REPORT_AGE_MS = 500;

interface AttitudeSample {
  /** With the pan unwrapped. */
  attitude: Attitude;
  receivedAtMs: number;
}

export interface ReceivedAttitude extends AttitudeSample {
  /** When the reports last changed by more than NOISE_DEGREES. */
  changedAtMs: number;
  /** When the reports last changed by more than HAND_SHAKE_DEGREES. */
  turnedAtMs: number;
}

/** Samples are compared with the last change, not with their predecessor, so a slow drift counts as motion. */
function selectLastChange(
  lastChange: AttitudeSample | null,
  sample: AttitudeSample,
  toleranceDegrees: number,
): AttitudeSample {
  return lastChange &&
    getAngularDistance(lastChange.attitude, sample.attitude) <= toleranceDegrees
    ? lastChange
    : sample;
}

/** Keeps the latest attitude report. */
export class AttitudeMonitor {
  private report: ReceivedAttitude | null = null;
  private lastChange: AttitudeSample | null = null;
  private lastTurn: AttitudeSample | null = null;

  recordAttitude(attitude: Attitude): ReceivedAttitude {
    const sample = {attitude, receivedAtMs: performance.now()};
    this.lastChange = selectLastChange(this.lastChange, sample, NOISE_DEGREES);
    this.lastTurn = selectLastChange(this.lastTurn, sample, HAND_SHAKE_DEGREES);
    this.report = {
      ...sample,
      changedAtMs: this.lastChange.receivedAtMs,
      turnedAtMs: this.lastTurn.receivedAtMs,
    };
    return this.report;
  }

  /** Null when the latest report is too old to steer by. */
  getReport(): ReceivedAttitude | null {
    const {report} = this;
    return report &&
      performance.now() - report.receivedAtMs <= MAXIMUM_REPORT_AGE_MS
      ? report
      : null;
  }
}
