import {wrapDegrees} from '../../../helpers/math';
import type {CameraLink, CommandResult} from '../../CameraLink';
import type {Attitude, StickDeflection} from '../../types';
import {StopRepeater} from '../StopRepeater';
import {
  AttitudeMonitor,
  FEEDBACK_DELAY_MS,
  type ReceivedAttitude,
} from './AttitudeMonitor';
import {getSpeedForDeflection} from './stickSpeed';
import {StopWatchdog} from './StopWatchdog';
import {VelocityHistory} from './VelocityHistory';

/** Three reports, 100 ms apart, with a margin for jitter. */
const REST_DURATION_MS = 180;
const STEADY_DURATION_MS = 1500;

/**
 * Sends every command that moves the gimbal, and so knows the motion that the late attitude
 * reports do not show yet. All pans are unwrapped.
 */
export class GimbalDriver {
  /** Of the stick commands, by the profile's speed table. */
  readonly velocityHistory = new VelocityHistory();
  private readonly monitor = new AttitudeMonitor();
  private readonly watchdog = new StopWatchdog();
  private readonly stopRepeater: StopRepeater;
  /** Stick input does not end these repeats, since a timed move may override the stick. */
  private readonly interruptRepeater: StopRepeater;
  private motionEndMs = -Infinity;
  private timedMoveEndMs = -Infinity;
  private isTimedMoveCancelled = false;

  constructor(private readonly link: CameraLink) {
    this.stopRepeater = new StopRepeater(link, () => link.stopGimbal());
    this.interruptRepeater = new StopRepeater(link, () => link.interruptMove());
    link.events.on('attitude', attitude => this.handleAttitude(attitude));
  }

  sendStick(deflection: StickDeflection): void {
    this.stopRepeater.cancelRepeats();
    this.watchdog.recordDeflection();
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

  /** The motion that follows is no missed stop, and the reports show it late. */
  recordTrackingStart(): void {
    this.motionEndMs = performance.now();
    this.watchdog.disarm();
  }

  stopGimbal(): void {
    this.motionEndMs = Math.min(this.motionEndMs, performance.now());
    this.isTimedMoveCancelled = true;
    this.resendStops();
  }

  /** Makes up for lost stops. A timed move that was not cancelled continues. */
  resendStops(): void {
    this.stopRepeater.sendStops();
    this.watchdog.recordStop();
    this.velocityHistory.recordVelocity({pan: 0, tilt: 0});
    if (this.isTimedMoveCancelled && performance.now() < this.timedMoveEndMs) {
      this.interruptRepeater.sendStops();
    }
  }

  getReport(): ReceivedAttitude | null {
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

  /** Whether the reports since `startMs` show no more than the shake of a hand-held camera. */
  isSteadySince(startMs: number): boolean {
    const report = this.getReport();
    return (
      report !== null &&
      report.receivedAtMs - STEADY_DURATION_MS >=
        Math.max(startMs, this.motionEndMs, report.turnedAtMs)
    );
  }

  private handleAttitude({pan, tilt}: Attitude): void {
    const {unwrapPan} = this.link.getGimbalProfile();
    const report = this.monitor.recordAttitude({pan: unwrapPan(pan), tilt});
    if (this.watchdog.isStopMissed(report)) {
      this.link.stopGimbal();
    }
  }

  private cancelAllRepeats(): void {
    this.watchdog.disarm();
    this.stopRepeater.cancelRepeats();
    this.interruptRepeater.cancelRepeats();
  }
}
