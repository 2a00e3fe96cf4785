import {clampValue} from '../../../helpers/math';

/** Degrees per second below which a coasting motor has stopped. */
const REST_SPEED = 0.02;
const END_STOP_TOLERANCE = 1e-6;

/** One motor between two mechanical stops. Angles are degrees. */
export class GimbalAxis {
  angle = 0;
  speed = 0;
  endStopHitCount = 0;
  private isBlocked = false;

  constructor(
    private readonly minimum: number,
    private readonly maximum: number,
  ) {}

  /** Stalls at a stop when `angle` is beyond it. */
  moveTo(angle: number): void {
    this.angle = clampValue(angle, this.minimum, this.maximum);
    const isBlocked = Math.abs(angle - this.angle) > END_STOP_TOLERANCE;
    if (isBlocked && !this.isBlocked) {
      this.endStopHitCount++;
    }
    this.isBlocked = isBlocked;
    this.speed = 0;
  }

  /** Approaches `targetSpeed` with the time constant `lagMs`, for `durationMs`. */
  driveAtSpeed(targetSpeed: number, durationMs: number, lagMs: number): void {
    const remainder =
      (this.speed - targetSpeed) * Math.exp(-durationMs / lagMs);
    const speed =
      Math.abs(remainder) < REST_SPEED ? targetSpeed : targetSpeed + remainder;
    this.moveTo(this.angle + (speed * durationMs) / 1000);
    this.speed = this.isBlocked ? 0 : speed;
  }
}
