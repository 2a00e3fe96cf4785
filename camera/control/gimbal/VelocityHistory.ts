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

  /** The rotation in degrees that was commanded between two times. */
  getRotation(fromMs: number, toMs: number): Attitude {
    const rotation = {pan: 0, tilt: 0};
    this.entries.forEach(({startMs, velocity}, index) => {
      const endMs = Math.min(toMs, this.entries[index + 1]?.startMs ?? toMs);
      const seconds = Math.max(0, endMs - Math.max(startMs, fromMs)) / 1000;
      rotation.pan += velocity.pan * seconds;
      rotation.tilt += velocity.tilt * seconds;
    });
    return rotation;
  }
}
