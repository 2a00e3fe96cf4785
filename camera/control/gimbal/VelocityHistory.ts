import type {Attitude} from '../../types';

const RETENTION_MS = 2000;

/** Degrees per second. */
interface Velocity {
  pan: number;
  tilt: number;
}

/** The velocities commanded recently. Each one holds until the next. */
export class VelocityHistory {
  private readonly entries: {startMs: number; velocity: Velocity}[] = [];

  recordVelocity(velocity: Velocity): void {
    const nowMs = performance.now();
    this.entries.push({startMs: nowMs, velocity});
    while (
      this.entries.length > 1 &&
      this.entries[1].startMs < nowMs - RETENTION_MS
    ) {
      this.entries.shift();
    }
  }

  /** Adds the rotation commanded from `sinceMs` until now to `attitude`. */
  extrapolateAttitude(attitude: Attitude, sinceMs: number): Attitude {
    let {pan, tilt} = attitude;
    this.entries.forEach(({startMs, velocity}, index) => {
      const endMs = this.entries[index + 1]?.startMs ?? performance.now();
      const seconds = Math.max(0, endMs - Math.max(startMs, sinceMs)) / 1000;
      pan += velocity.pan * seconds;
      tilt += velocity.tilt * seconds;
    });
    return {pan, tilt};
  }
}
