import {getDistance} from '../../helpers/geometry';
import type {CommandResult} from '../CameraLink';
import type {FocusMode, PicturePoint} from '../types';
import type {ControlContext} from './ControlContext';

const POINT_TOLERANCE = 0.01;

function isSamePoint(
  first: PicturePoint,
  second: PicturePoint | null,
): boolean {
  return second !== null && getDistance(first, second) <= POINT_TOLERANCE;
}

/** Changes the focus mode and point, each as a pending setting. */
export class FocusController {
  constructor(private readonly context: ControlContext) {}

  setFocusMode(mode: FocusMode): Promise<CommandResult> {
    return this.context.pendingSettings.applyChange({
      feature: 'focusMode',
      fields: {focusMode: mode},
      isConfirmedBy: ({focusMode}) => focusMode === mode,
      sendCommand: () => this.context.link.setFocusMode(mode),
    });
  }

  setFocusPoint(point: PicturePoint): Promise<CommandResult> {
    const {link, pendingSettings} = this.context;
    const previousPoint = link.getTelemetry().focusPoint;
    return pendingSettings.applyChange({
      feature: 'focusPoint',
      fields: {focusPoint: point},
      // A camera may adjust the point, so any new point confirms the change.
      isConfirmedBy: ({focusPoint = null}) =>
        focusPoint !== null &&
        (isSamePoint(focusPoint, point) ||
          !isSamePoint(focusPoint, previousPoint)),
      sendCommand: () => link.setFocusPoint(point),
    });
  }
}
