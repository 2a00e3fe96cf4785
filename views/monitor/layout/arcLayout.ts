import type {Point, Rect} from '../../../helpers/geometry';
import {MINIMUM_TOUCH_SIZE} from '../../../helpers/theme';
import type {PresetSlot} from '../../../store/presets';
import {createRect, createSquare, getBottom, getRight} from './rects';
import type {ArcLayout} from './types';

interface ArcMetrics {
  joystickSize: number;
  recallRadius: number;
  storeRadius: number;
  rockerHeight: number;
  /** Under the joystick. It keeps the lowest store button inside the area. */
  bottomMargin: number;
}

export const COMPACT_ARC: ArcMetrics = {
  joystickSize: 104,
  recallRadius: 98,
  storeRadius: 152,
  rockerHeight: 100,
  bottomMargin: 12,
};

export const REGULAR_ARC: ArcMetrics = {...COMPACT_ARC, rockerHeight: 116};

export const LARGE_ARC: ArcMetrics = {
  joystickSize: 124,
  recallRadius: 110,
  storeRadius: 168,
  rockerHeight: 116,
  bottomMargin: 16,
};

const RECALL_BUTTON_SIZE = 52;
/** Between the joystick, the rocker and the control above them. */
export const ARC_GAP = 10;
const EV_PANEL_WIDTH = 90;
const EV_PANEL_CLEARANCE = 2;

/** From the top of the rocker to the bottom of the area. */
export function getArcHeight(metrics: ArcMetrics): number {
  const {rockerHeight, joystickSize, bottomMargin} = metrics;
  return rockerHeight + ARC_GAP + joystickSize + bottomMargin;
}

function computeSlotRects(
  center: Point,
  radius: number,
  size: number,
): Record<PresetSlot, Rect> {
  const computeRect = (angleDegrees: number): Rect => {
    const angle = (angleDegrees * Math.PI) / 180;
    return createSquare(
      {
        x: center.x + Math.round(radius * Math.cos(angle)),
        y: center.y - Math.round(radius * Math.sin(angle)),
      },
      size,
    );
  };
  return {A: computeRect(196), B: computeRect(161), C: computeRect(126)};
}

/** Places the arc in the bottom right corner of `area`. */
export function computeArcLayout(area: Rect, metrics: ArcMetrics): ArcLayout {
  const {joystickSize, recallRadius, storeRadius} = metrics;
  const right = getRight(area);
  const bottom = getBottom(area) - metrics.bottomMargin;
  const top = getBottom(area) - getArcHeight(metrics);
  const center = {x: right - joystickSize / 2, y: bottom - joystickSize / 2};
  const recallButtons = computeSlotRects(
    center,
    recallRadius,
    RECALL_BUTTON_SIZE,
  );
  // Beside the smaller joystick, slot C pushes the panel into the right margin.
  const evPanelLeft = Math.max(
    right - EV_PANEL_WIDTH,
    getRight(recallButtons.C) + EV_PANEL_CLEARANCE,
  );
  return {
    joystick: createSquare(center, joystickSize),
    rocker: {
      x: right - MINIMUM_TOUCH_SIZE,
      y: top,
      width: MINIMUM_TOUCH_SIZE,
      height: metrics.rockerHeight,
    },
    recallButtons,
    storeButtons: computeSlotRects(center, storeRadius, MINIMUM_TOUCH_SIZE),
    evPanel: createRect({
      left: evPanelLeft,
      top,
      right: evPanelLeft + EV_PANEL_WIDTH,
      bottom,
    }),
  };
}
