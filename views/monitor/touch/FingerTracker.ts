import type {Point} from '../../../helpers/geometry';

/** Every `onStart` is followed by exactly one `onEnd`. Points are relative to the touch area. */
export interface TouchHandlers {
  /** Otherwise only the first finger counts, so that a resting one cannot inherit the touch. */
  readonly tracksAllFingers?: boolean;
  onStart?(point: Point): void;
  /** A finger moved, was added or was released. `points` holds the tracked fingers, the oldest first. */
  onMove?(points: Point[]): void;
  onEnd?(isCancelled: boolean): void;
}

interface Finger extends Point {
  id: number;
}

/** Reduces the events of single fingers to one touch, from the first press to the last release. */
export class FingerTracker {
  private readonly points = new Map<number, Point>();

  constructor(private readonly getHandlers: () => TouchHandlers) {}

  pressFingers(fingers: Finger[]): void {
    for (const {id, x, y} of fingers) {
      if (this.points.size === 0) {
        this.points.set(id, {x, y});
        this.getHandlers().onStart?.({x, y});
      } else if (this.getHandlers().tracksAllFingers) {
        this.points.set(id, {x, y});
        this.reportMove();
      }
    }
  }

  moveFingers(fingers: Finger[]): void {
    const trackedFingers = fingers.filter(({id}) => this.points.has(id));
    trackedFingers.forEach(({id, x, y}) => this.points.set(id, {x, y}));
    if (trackedFingers.length > 0) {
      this.reportMove();
    }
  }

  releaseFingers(fingers: Finger[]): void {
    const previousCount = this.points.size;
    fingers.forEach(({id}) => this.points.delete(id));
    if (this.points.size === previousCount) {
      return;
    }
    if (this.points.size === 0) {
      this.getHandlers().onEnd?.(false);
    } else {
      this.reportMove();
    }
  }

  /** The fingers that are still down are ignored from here on. */
  cancelTouch(): void {
    if (this.points.size > 0) {
      this.points.clear();
      this.getHandlers().onEnd?.(true);
    }
  }

  private reportMove(): void {
    this.getHandlers().onMove?.([...this.points.values()]);
  }
}
