import {getDistance, type Point} from '../../../helpers/geometry';

const DOUBLE_TAP_TIMEOUT_MS = 250;
const DOUBLE_TAP_DISTANCE = 48;

export interface TapListener {
  /** At once, before it is known whether a second tap follows. */
  onFirstTap(point: Point): void;
  onSingleTap(point: Point): void;
  onDoubleTap(point: Point): void;
}

/** Tells single taps from double taps. */
export class TapSequence {
  private firstPoint: Point | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly listener: TapListener) {}

  /** A touch near the first tap may become the second, so the decision waits for its end. */
  beginTouch(point: Point): void {
    clearTimeout(this.timer);
    if (
      this.firstPoint !== null &&
      getDistance(this.firstPoint, point) > DOUBLE_TAP_DISTANCE
    ) {
      this.confirmSingleTap();
    }
  }

  addTap(point: Point): void {
    if (this.firstPoint !== null) {
      this.firstPoint = null;
      this.listener.onDoubleTap(point);
      return;
    }
    this.firstPoint = point;
    this.timer = setTimeout(
      () => this.confirmSingleTap(),
      DOUBLE_TAP_TIMEOUT_MS,
    );
    this.listener.onFirstTap(point);
  }

  /** Reports the waiting tap, if there is one. Call it when a touch turns out not to be a tap. */
  confirmSingleTap(): void {
    const point = this.firstPoint;
    this.firstPoint = null;
    if (point !== null) {
      this.listener.onSingleTap(point);
    }
  }
}
