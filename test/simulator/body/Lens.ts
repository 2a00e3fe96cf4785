import {clampValue} from '../../../helpers/math';
import type {BodyContext} from './BodyContext';

/** The change of ln(zoom) per second toward an absolute target. */
const ABSOLUTE_ZOOM_RATE = 8;
const FOCUS_SWEEP_MS = 700;
const MODES_WITHOUT_DIGITAL_ZOOM = ['slowMotion', 'timelapse', 'lowLight'];

export class Lens {
  private zoomMove = {origin: 1, target: 1, rate: 0, startMs: 0};
  private focusStartMs = -Infinity;

  constructor(private readonly context: BodyContext) {}

  getMaximumZoom(): number {
    const {profile, settings} = this.context;
    if (MODES_WITHOUT_DIGITAL_ZOOM.includes(settings.shootingMode)) {
      return profile.telephotoZoom ?? 1;
    }
    return profile.maximumZoomByFormat[settings.format] ?? profile.maximumZoom;
  }

  getZoom(): number {
    const {origin, target, rate, startMs} = this.zoomMove;
    const ratio = Math.exp((rate * (performance.now() - startMs)) / 1000);
    return this.limitZoom(clampValue(target, origin / ratio, origin * ratio));
  }

  isAtRest(): boolean {
    return this.getZoom() === this.limitZoom(this.zoomMove.target);
  }

  isTelephoto(): boolean {
    return this.getZoom() >= (this.context.profile.telephotoZoom ?? Infinity);
  }

  /** Jumps to `zoom` and ends any zoom move. */
  setZoom(zoom: number): void {
    this.zoomMove = {origin: zoom, target: zoom, rate: 0, startMs: 0};
  }

  startZoom(target: number, rate: number = ABSOLUTE_ZOOM_RATE): void {
    if (this.context.settings.colorMode !== 'D-Log2') {
      this.zoomMove = {
        origin: this.getZoom(),
        target: this.limitZoom(target),
        rate,
        startMs: performance.now(),
      };
    }
  }

  stopZoom(): void {
    this.setZoom(this.getZoom());
  }

  startAutofocus(): void {
    this.focusStartMs = performance.now();
  }

  /** 0 when sharp. Rises to 1 and falls again while autofocus searches. */
  getDefocus(): number {
    const progress = (performance.now() - this.focusStartMs) / FOCUS_SWEEP_MS;
    return progress < 1 ? Math.sin(Math.PI * progress) : 0;
  }

  private limitZoom(zoom: number): number {
    return clampValue(zoom, 1, this.getMaximumZoom());
  }
}
