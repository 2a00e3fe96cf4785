import {ZOOM_DOUBLINGS_PER_SECOND} from '../control/CameraControl';
import type {ZoomDriver} from '../control/zoom/ZoomDriver';

/** Moves the zoom in step with a recall. Equal progress changes it by an equal factor, which looks even. */
export class ZoomRamp {
  /** The time that the ramp takes at the full manual zoom speed. */
  readonly minimumDurationMs: number;
  private readonly startZoom: number;
  private readonly endZoom: number;
  private lastZoom: number | null = null;

  constructor(
    private readonly driver: ZoomDriver,
    private readonly targetZoom: number,
  ) {
    this.endZoom = driver.clampZoom(targetZoom);
    this.startZoom = driver.beginMove() ?? this.endZoom;
    const doublingCount = Math.abs(Math.log2(this.endZoom / this.startZoom));
    this.minimumDurationMs = (1000 * doublingCount) / ZOOM_DOUBLINGS_PER_SECOND;
  }

  /** At `progress` 1, repeats the target until the camera reports it. */
  advanceRamp(progress: number): void {
    const isAtEnd = progress === 1;
    // The driver explains a target beyond the camera's limit, so it gets the unclamped one.
    const zoom = isAtEnd
      ? this.targetZoom
      : this.startZoom * (this.endZoom / this.startZoom) ** progress;
    if (zoom !== this.lastZoom || (isAtEnd && !this.hasArrived())) {
      this.lastZoom = zoom;
      this.driver.requestZoom(zoom);
    }
  }

  hasArrived(): boolean {
    return this.driver.hasReached(this.targetZoom);
  }
}
