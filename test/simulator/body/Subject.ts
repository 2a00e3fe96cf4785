import type {Attitude} from '../../../camera/types';

const SWEEP_PERIOD_MS = 36000;
const BOB_PERIOD_MS = 7000;

/** Something to track: it drifts from side to side in front of the set while `isMoving` is set. */
export class Subject {
  isMoving = false;
  private motionTimeMs = 0;
  private updatedAtMs = performance.now();

  getDirection(): Attitude {
    const nowMs = performance.now();
    if (this.isMoving) {
      this.motionTimeMs += nowMs - this.updatedAtMs;
    }
    this.updatedAtMs = nowMs;
    const angle = 2 * Math.PI * this.motionTimeMs;
    return {
      pan: -28 * Math.cos(angle / SWEEP_PERIOD_MS),
      tilt: 14 + 2 * Math.sin(angle / BOB_PERIOD_MS),
    };
  }
}
