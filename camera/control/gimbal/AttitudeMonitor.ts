import type {CameraLink} from '../../CameraLink';
import type {Attitude} from '../../types';
import {isSameAttitude} from './attitude';

/** From a command to the first report that shows it: telemetry latency, motor lag and a margin. */
export const FEEDBACK_DELAY_MS = 400;

const MAXIMUM_REPORT_AGE_MS = 500;

export interface AttitudeReport {
  /** With the pan unwrapped. */
  attitude: Attitude;
  receivedAtMs: number;
  /** When the last report that showed motion was received. */
  changedAtMs: number;
}

/** Keeps the latest attitude report. */
export class AttitudeMonitor {
  private report: AttitudeReport | null = null;
  /** Reports are compared with this, not with their predecessor, so that a slow drift counts as motion. */
  private lastChange: {attitude: Attitude; atMs: number} | null = null;

  constructor(link: CameraLink) {
    link.events.on('attitude', ({pan, tilt}) =>
      this.recordReport({pan: link.getGimbalProfile().unwrapPan(pan), tilt}),
    );
  }

  /** Null when the latest report is too old to steer by. */
  getReport(): AttitudeReport | null {
    const {report} = this;
    return report &&
      performance.now() - report.receivedAtMs <= MAXIMUM_REPORT_AGE_MS
      ? report
      : null;
  }

  private recordReport(attitude: Attitude): void {
    const nowMs = performance.now();
    if (
      !this.lastChange ||
      !isSameAttitude(attitude, this.lastChange.attitude)
    ) {
      this.lastChange = {attitude, atMs: nowMs};
    }
    this.report = {
      attitude,
      receivedAtMs: nowMs,
      changedAtMs: this.lastChange.atMs,
    };
  }
}
