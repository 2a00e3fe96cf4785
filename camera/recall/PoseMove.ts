import type {CameraParts} from '../control/CameraParts';
import {getAngularDistance} from '../control/gimbal/attitude';
import type {ReceivedAttitude} from '../control/gimbal/AttitudeMonitor';
import type {GimbalDriver} from '../control/gimbal/GimbalDriver';
import {pollUntil} from '../control/pollUntil';
import type {Attitude, Pose} from '../types';
import {ClosedLoopMove} from './ClosedLoopMove';
import type {GimbalMove, MoveStatus} from './GimbalMove';
import {TimedMove} from './TimedMove';
import {ZoomRamp} from './ZoomRamp';

/** A move fails when it exceeds its duration by this margin plus the time per degree. */
const TIMEOUT_MARGIN_MS = 5000;
const TIMEOUT_MS_PER_DEGREE = 40;
/** Noisy reports never rest on the target. Staying this near it for this long also is an arrival. */
const NEAR_TARGET_DEGREES = 0.5;
const NEAR_TARGET_DURATION_MS = 1500;

export interface MovePlan {
  strategy: 'timed' | 'closedLoop';
  /** With the pan unwrapped, as in `target`. */
  start: Attitude;
  target: Pose;
  minimumDurationMs: number;
}

/** One attempt to bring pan, tilt and zoom to a pose at the same time. */
export class PoseMove {
  private readonly gimbal: GimbalDriver;
  private readonly gimbalMove: GimbalMove;
  private readonly zoomRamp: ZoomRamp;
  private readonly target: Attitude;
  private readonly startMs = performance.now();
  private readonly durationMs: number;
  private lengthDegrees: number;
  private nearTargetSinceMs: number;
  private phase: MoveStatus['phase'] = 'moving';
  private progress = 0;

  constructor(
    {gimbal, zoom, link}: CameraParts,
    {strategy, start, target, minimumDurationMs}: MovePlan,
    private readonly onProgress: (progress: number) => void,
  ) {
    this.gimbal = gimbal;
    this.target = target;
    this.zoomRamp = new ZoomRamp(zoom, target.zoom);
    this.lengthDegrees = getAngularDistance(start, target);
    this.durationMs = Math.max(
      minimumDurationMs,
      this.zoomRamp.minimumDurationMs,
    );
    const endMs = this.startMs + this.durationMs;
    this.nearTargetSinceMs = endMs;
    this.gimbalMove =
      strategy === 'timed'
        ? new TimedMove(gimbal, target, endMs)
        : new ClosedLoopMove(
            gimbal,
            link.getGimbalProfile().stickSpeeds,
            target,
            endMs,
          );
  }

  /** Sends the first commands in the calling tick. Resolves with whether the camera arrived. */
  async runMove(signal: AbortSignal): Promise<boolean> {
    const timeoutMs =
      this.durationMs +
      TIMEOUT_MARGIN_MS +
      this.lengthDegrees * TIMEOUT_MS_PER_DEGREE;
    await pollUntil(
      () => {
        this.advanceMove();
        return this.phase === 'failed' || this.hasArrived();
      },
      {signal, timeoutMs},
    );
    if (this.phase !== 'arrived') {
      this.gimbal.stopGimbal();
    }
    return this.hasArrived();
  }

  private advanceMove(): void {
    const report = this.gimbal.getReport();
    if (report === null) {
      this.gimbal.centerStick();
      return;
    }
    const {phase, remainingDegrees} = this.advanceGimbal(report);
    this.phase = phase;
    // A gimbal that was moving is farther from the target than the start report said.
    this.lengthDegrees = Math.max(this.lengthDegrees, remainingDegrees);
    this.progress = Math.max(
      this.progress,
      this.estimateProgress(remainingDegrees),
    );
    this.zoomRamp.advanceRamp(this.progress);
    this.onProgress(this.progress);
  }

  private advanceGimbal(report: ReceivedAttitude): MoveStatus {
    const {attitude, receivedAtMs} = report;
    if (getAngularDistance(attitude, this.target) > NEAR_TARGET_DEGREES) {
      this.nearTargetSinceMs = Math.max(this.nearTargetSinceMs, receivedAtMs);
    }
    if (receivedAtMs - this.nearTargetSinceMs < NEAR_TARGET_DURATION_MS) {
      return this.gimbalMove.advanceMove(report);
    }
    this.gimbal.centerStick();
    return {phase: 'arrived', remainingDegrees: 0};
  }

  /** The elapsed time limits the progress, which paces a move that changes only the zoom. */
  private estimateProgress(remainingDegrees: number): number {
    const elapsedMs = performance.now() - this.startMs;
    return Math.min(
      remainingDegrees === 0 ? 1 : 1 - remainingDegrees / this.lengthDegrees,
      elapsedMs >= this.durationMs ? 1 : elapsedMs / this.durationMs,
    );
  }

  private hasArrived(): boolean {
    return (
      this.phase === 'arrived' &&
      this.progress === 1 &&
      this.zoomRamp.hasArrived()
    );
  }
}
