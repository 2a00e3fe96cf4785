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
  /** Of the stick commands, by the profile's speed table. */
  readonly velocityHistory = new VelocityHistory();
  private readonly monitor: AttitudeMonitor;
  private readonly stopRepeater = new StopRepeater(() =>
    this.link.stopGimbal(),
  );
  /** Stick input does not end these repeats, since a timed move may override the stick. */
  private readonly interruptRepeater = new StopRepeater(() =>
    this.link.interruptMove(),
  );
  private motionEndMs = -Infinity;
  private timedMoveEndMs = -Infinity;
  private isTimedMoveCancelled = false;

  constructor(private readonly link: CameraLink) {
    this.monitor = new AttitudeMonitor(link);
  }

  sendStick(deflection: StickDeflection): void {
    this.stopRepeater.cancelRepeats();
    this.link.sendStick(deflection);
    this.motionEndMs = Infinity;
    const {stickSpeeds} = this.link.getGimbalProfile();
    this.velocityHistory.recordVelocity({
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
      this.cancelAllRepeats();
      this.motionEndMs = performance.now() + durationMs;
      this.isTimedMoveCancelled = false;
      // If this command is lost, an earlier and longer move is still running.
      this.timedMoveEndMs = Math.max(this.timedMoveEndMs, this.motionEndMs);
    }
    return isSent;
  }

  recenterGimbal(): Promise<CommandResult> {
    this.cancelAllRepeats();
    this.motionEndMs = performance.now();
    return this.link.recenterGimbal();
  }

  stopGimbal(): void {
    this.motionEndMs = Math.min(this.motionEndMs, performance.now());
    this.isTimedMoveCancelled = true;
    this.resendStops();
  }

  /** Makes up for lost stops. A timed move that was not cancelled continues. */
  resendStops(): void {
    this.stopRepeater.sendStops();
    this.velocityHistory.recordVelocity({pan: 0, tilt: 0});
    if (this.isTimedMoveCancelled && performance.now() < this.timedMoveEndMs) {
      this.interruptRepeater.sendStops();
    }
  }

  getReport(): AttitudeReport | null {
    return this.monitor.getReport();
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

  private cancelAllRepeats(): void {
    this.stopRepeater.cancelRepeats();
    this.interruptRepeater.cancelRepeats();
  }
}
