import {wrapDegrees} from '../../../helpers/math';
import type {CameraLink, CommandResult} from '../../CameraLink';
import type {Attitude, StickDeflection} from '../../types';
import {StopRepeater} from '../StopRepeater';
import {
  AttitudeMonitor,
  FEEDBACK_DELAY_MS,
  type AttitudeReport,
} from './AttitudeMonitor';
import {getSpeedForDeflection} from './stickSpeed';
import {VelocityHistory} from './VelocityHistory';

/** Three reports, 100 ms apart, with a margin for jitter. */
const REST_DURATION_MS = 180;

/**
 * Sends every command that moves the gimbal, and so knows the motion that the late attitude
 * reports do not show yet. All pans are unwrapped.
 */
export class GimbalDriver {
  private readonly monitor: AttitudeMonitor;
  private readonly history = new VelocityHistory();
  private readonly stopRepeater = new StopRepeater(() => this.sendStop());
  private motionEndMs = -Infinity;
  private timedMoveEndMs = -Infinity;

  constructor(private readonly link: CameraLink) {
    this.monitor = new AttitudeMonitor(link);
  }

  sendStick(deflection: StickDeflection): void {
    this.stopRepeater.cancelRepeats();
    this.link.sendStick(deflection);
    this.motionEndMs = Infinity;
    const {stickSpeeds} = this.link.getGimbalProfile();
    this.history.recordVelocity({
      pan: getSpeedForDeflection(stickSpeeds, deflection.pan),
      tilt: getSpeedForDeflection(stickSpeeds, deflection.tilt),
    });
  }

  /** Stops the gimbal unless the stick is centred already: a stream of stops pauses the camera's video. */
  centerStick(): void {
    if (this.motionEndMs === Infinity) {
      this.stopGimbal();
    }
  }

  /** Returns false when the link refuses the move as unsafe. */
  moveToAngle({pan, tilt}: Attitude, durationMs: number): boolean {
    const isSent = this.link.moveToAngle(
      {pan: wrapDegrees(pan), tilt},
      durationMs,
    );
    if (isSent) {
      this.stopRepeater.cancelRepeats();
      this.motionEndMs = performance.now() + durationMs;
      // If this command is lost, an earlier and longer move is still running.
      this.timedMoveEndMs = Math.max(this.timedMoveEndMs, this.motionEndMs);
    }
    return isSent;
  }

  recenterGimbal(): Promise<CommandResult> {
    this.stopRepeater.cancelRepeats();
    this.motionEndMs = performance.now();
    return this.link.recenterGimbal();
  }

  stopGimbal(): void {
    this.stopRepeater.sendStops();
    this.motionEndMs = Math.min(this.motionEndMs, performance.now());
    this.history.recordVelocity({pan: 0, tilt: 0});
  }

  getReport(): AttitudeReport | null {
    return this.monitor.getReport();
  }

  /** The attitude at which the gimbal would come to rest if the stick were centred now. */
  predictAttitude({attitude, receivedAtMs}: AttitudeReport): Attitude {
    return this.history.extrapolateAttitude(
      attitude,
      receivedAtMs - FEEDBACK_DELAY_MS,
    );
  }

  /** Whether the reports have caught up with the commands and show no motion. */
  isAtRest(): boolean {
    const report = this.getReport();
    return (
      report !== null &&
      report.receivedAtMs - this.motionEndMs >= FEEDBACK_DELAY_MS &&
      report.receivedAtMs - report.changedAtMs >= REST_DURATION_MS
    );
  }

  private sendStop(): void {
    this.link.stopGimbal();
    // A centred stick is not known to end a timed move.
    if (performance.now() < this.timedMoveEndMs) {
      this.link.interruptMove();
    }
  }
}
