import {
  type CameraControl,
  ZOOM_DOUBLINGS_PER_SECOND,
} from '../../../camera/control/CameraControl';
import {getDistance, type Point} from '../../../helpers/geometry';
import {RateMeter} from './RateMeter';

/** A drag of 8 pt per 1/60 s is full speed. */
const FULL_SPEED_POINTS_PER_SECOND = 8 * 60;
const REST_TIMEOUT_MS = 100;
/** A resting finger still reports movements below this, in points. */
const JITTER_DISTANCE = 1;

export type MotionControl = Pick<
  CameraControl,
  'setStickInput' | 'releaseStick' | 'setZoomInput' | 'releaseZoom'
>;

interface MotionInput {
  applyPoints(points: Point[]): void;
  applyRest(): void;
  releaseInput(): void;
}

/** Drives an input while fingers move. Resting fingers send no events, so a timer detects them. */
export class FingerMotion {
  private restTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private points: Point[], private readonly input: MotionInput) {}

  moveFingers(points: Point[]): void {
    const hasMoved = points.some(
      (point, index) =>
        getDistance(point, this.points[index]) >= JITTER_DISTANCE,
    );
    if (hasMoved) {
      this.points = points;
      clearTimeout(this.restTimer);
      this.restTimer = setTimeout(this.input.applyRest, REST_TIMEOUT_MS);
      this.input.applyPoints(points);
    }
  }

  endMotion(): void {
    clearTimeout(this.restTimer);
    this.input.releaseInput();
  }
}

/** The picture follows the finger, so the camera turns against it. Screen y grows downward. */
export function createDragMotion(
  control: MotionControl,
  origin: Point,
): FingerMotion {
  const meterX = new RateMeter(origin.x);
  const meterY = new RateMeter(origin.y);
  return new FingerMotion([origin], {
    applyPoints: ([{x, y}]) =>
      control.setStickInput({
        pan: -meterX.addSample(x) / FULL_SPEED_POINTS_PER_SECOND,
        tilt: meterY.addSample(y) / FULL_SPEED_POINTS_PER_SECOND,
      }),
    applyRest: () => control.releaseStick(),
    releaseInput: () => control.releaseStick(),
  });
}

function measureSpanDoublings([first, second]: Point[]): number {
  return Math.log2(Math.max(getDistance(first, second), JITTER_DISTANCE));
}

/** The zoom factor grows at the rate at which the distance between the two fingers does. */
export function createPinchMotion(
  control: MotionControl,
  origins: Point[],
): FingerMotion {
  const meter = new RateMeter(measureSpanDoublings(origins));
  return new FingerMotion(origins, {
    applyPoints: points =>
      control.setZoomInput(
        meter.addSample(measureSpanDoublings(points)) /
          ZOOM_DOUBLINGS_PER_SECOND,
      ),
    applyRest: () => control.setZoomInput(0),
    releaseInput: () => control.releaseZoom(),
  });
}
