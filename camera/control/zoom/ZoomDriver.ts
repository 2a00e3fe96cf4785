import {clampValue} from '../../../helpers/math';
import {ZOOM_RANGE} from '../../types';
import type {ControlNotice} from '../CameraControl';
import {isRefusal} from '../commandResult';
import type {ControlContext} from '../ControlContext';
import {StopRepeater} from '../StopRepeater';

/** About one step of the camera's zoom position. */
const ZOOM_TOLERANCE = 0.005;
/** A report this long after the last target or change shows the final zoom. */
const REST_DURATION_MS = 500;

/** One gesture or one recall. */
interface ZoomMove {
  reportedStartZoom: number | null;
  /** The camera does not follow, so no more targets are sent. */
  isRefused: boolean;
  hasNotified: boolean;
}

function isSameZoom(first: number | null, second: number): boolean {
  return first !== null && Math.abs(first - second) <= ZOOM_TOLERANCE;
}

/** Sends absolute zoom targets within the camera's limits, and explains a limit once per move. */
export class ZoomDriver {
  private readonly stopRepeater: StopRepeater;
  private move: ZoomMove = {
    reportedStartZoom: null,
    isRefused: false,
    hasNotified: false,
  };
  private lastTarget = ZOOM_RANGE.minimum;
  private lastActivityMs = -Infinity;
  private lastReportMs = -Infinity;

  constructor(private readonly context: ControlContext) {
    const {link} = context;
    this.stopRepeater = new StopRepeater(link, () => link.stopZoom());
    link.events.on('zoomReported', () => {
      this.lastReportMs = performance.now();
    });
    link.events.on('telemetry', ({zoom}) => {
      if (zoom !== undefined) {
        this.lastActivityMs = performance.now();
      }
    });
  }

  /** Returns the zoom that the move starts from, which is the last target while that is pending. */
  beginMove(): number | null {
    const {link, publisher} = this.context;
    this.move = {
      reportedStartZoom: link.getTelemetry().zoom,
      isRefused: false,
      hasNotified: false,
    };
    return publisher.getState().zoom;
  }

  clampZoom(zoom: number): number {
    const {maximumZoom} = this.context.link.getTelemetry();
    return clampValue(
      zoom,
      ZOOM_RANGE.minimum,
      Math.min(ZOOM_RANGE.maximum, maximumZoom ?? Infinity),
    );
  }

  requestZoom(zoom: number): void {
    const telemetry = this.context.link.getTelemetry();
    if (this.move.isRefused) {
      return;
    }
    // In D-Log2 a target has no effect, even when the camera accepts it.
    if (telemetry.colorMode === 'D-Log2') {
      if (!this.isReportedZoom(zoom)) {
        this.move.isRefused = true;
        this.notifyOnce({type: 'zoomBlockedByColorMode'});
      }
      return;
    }
    const target = this.clampZoom(zoom);
    if (Math.min(zoom, ZOOM_RANGE.maximum) > target + ZOOM_TOLERANCE) {
      this.notifyOnce({type: 'zoomLimited', maximumZoom: target});
    }
    this.sendTarget(target);
  }

  /** Whether the reported zoom is as near to `zoom` as the camera allows. */
  hasReached(zoom: number): boolean {
    return this.move.isRefused || this.isReportedZoom(this.clampZoom(zoom));
  }

  isAtRest(): boolean {
    return (
      this.isReportedZoom(this.lastTarget) ||
      this.lastReportMs > this.lastActivityMs + REST_DURATION_MS
    );
  }

  stopZoom(): void {
    this.stopRepeater.sendStops();
  }

  private isReportedZoom(zoom: number): boolean {
    return isSameZoom(this.context.link.getTelemetry().zoom, zoom);
  }

  private async sendTarget(target: number): Promise<void> {
    const {link, pendingSettings} = this.context;
    const {move} = this;
    this.stopRepeater.cancelRepeats();
    this.lastTarget = target;
    this.lastActivityMs = performance.now();
    const result = await pendingSettings.applyChange({
      feature: 'zoom',
      fields: {zoom: target},
      // The stop can end the zoom short of the last target, so any movement confirms it.
      isConfirmedBy: ({zoom}) =>
        zoom !== undefined &&
        (zoom !== move.reportedStartZoom || isSameZoom(zoom, target)),
      sendCommand: () => link.sendZoomTarget(target),
    });
    move.isRefused ||= isRefusal(result);
  }

  private notifyOnce(notice: ControlNotice): void {
    if (!this.move.hasNotified) {
      this.move.hasNotified = true;
      this.context.publisher.publishNotice(notice);
    }
  }
}
