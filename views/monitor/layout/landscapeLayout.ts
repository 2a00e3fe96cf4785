import {fitRect, type Rect} from '../../../helpers/geometry';
import {
  ARC_GAP,
  COMPACT_ARC,
  computeArcLayout,
  getArcHeight,
  REGULAR_ARC,
} from './arcLayout';
import {
  EDGE_MARGIN,
  EV_BUTTON_SIZE,
  GAP,
  READOUT_HEIGHT,
  SMALL_GAP,
  WIDE_PICTURE,
} from './metrics';
import {computeOverlayLayout} from './overlayLayout';
import {createRect, getBottom, getRight, moveEdges} from './rects';
import {computeCornerScopeSize} from './scopeLayout';
import {computeBodyArea, computeTopBarLayout} from './topBarLayout';
import type {ControlLayout, LayoutInput, MonitorLayout} from './types';

const READOUTS_WIDTH = 300;

function computeControls(
  area: Rect,
  picture: Rect,
  screenHeight: number,
): ControlLayout {
  const hasSpace =
    area.height >= getArcHeight(REGULAR_ARC) + ARC_GAP + EV_BUTTON_SIZE;
  const arc = computeArcLayout(area, hasSpace ? REGULAR_ARC : COMPACT_ARC);
  return {
    arc,
    evButton: {
      x: getRight(area) - EV_BUTTON_SIZE,
      y: arc.rocker.y - ARC_GAP - EV_BUTTON_SIZE,
      width: EV_BUTTON_SIZE,
      height: EV_BUTTON_SIZE,
    },
    exposureReadouts: {
      x: Math.max(area.x, Math.round(picture.x) + EDGE_MARGIN),
      y: Math.min(getBottom(area), screenHeight - EDGE_MARGIN) - READOUT_HEIGHT,
      width: READOUTS_WIDTH,
      height: READOUT_HEIGHT,
    },
    poseColumn: null,
  };
}

/** The top right corner of `area`: above the arc, and beside the EV controls if it would overlap them. */
function computeVectorscopeCorner(
  area: Rect,
  picture: Rect,
  {arc, evButton}: ControlLayout,
): Rect {
  const size = Math.min(
    computeCornerScopeSize(picture.width).height,
    arc.storeButtons.C.y - area.y,
  );
  const isAboveEvButton = area.y + size + GAP <= evButton.y;
  const right = isAboveEvButton ? getRight(area) : arc.evPanel.x - SMALL_GAP;
  return {x: right - size, y: area.y, width: size, height: size};
}

/** The picture fills the screen and everything else overlays it. */
export function computeLandscapeLayout(input: LayoutInput): MonitorLayout {
  const liveView = {x: 0, y: 0, ...input.screenSize};
  // The controls follow a 16:9 picture whatever the stream's shape, so that they never move.
  const picture = fitRect(WIDE_PICTURE, liveView);
  const content = computeBodyArea(input);
  const controls = computeControls(content, picture, liveView.height);
  const top = Math.max(content.y, picture.y + GAP);
  const vectorscopeCorner = computeVectorscopeCorner(
    moveEdges(content, {top}),
    picture,
    controls,
  );
  const area = createRect({
    left: controls.exposureReadouts.x,
    top,
    right: Math.min(controls.arc.storeButtons.A.x, vectorscopeCorner.x) - GAP,
    bottom: Math.min(controls.exposureReadouts.y, getBottom(picture)) - GAP,
  });
  const overlays = computeOverlayLayout(
    {area, picture, vectorscopeCorner},
    input,
  );
  return {
    liveView,
    topBar: computeTopBarLayout(input),
    controls,
    // The legend lines up with the readouts under it.
    overlays: {
      ...overlays,
      legend: {...overlays.legend, x: area.x, width: READOUTS_WIDTH},
    },
  };
}
