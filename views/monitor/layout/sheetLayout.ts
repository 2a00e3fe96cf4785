import {fitRect} from '../../../helpers/geometry';
import {MINIMUM_TOUCH_SIZE} from '../../../helpers/theme';
import {
  computeContentArea,
  GAP,
  LEGEND_SIZE,
  SMALL_GAP,
  TOAST_HEIGHT,
  WIDE_PICTURE,
} from './metrics';
import {computeOverlayLayout, computeStatusRect} from './overlayLayout';
import {computePortraitLiveView} from './portraitLayout';
import {getBottom, getCenter, insetRect, limitWidth, moveEdges} from './rects';
import {computeTopBarLayout} from './topBarLayout';
import type {LayoutInput, MonitorLayout} from './types';

/** Without the right inset. */
const SIDE_SHEET_WIDTH = 330;
/** The part of the screen's height that a bottom sheet takes at least. */
const BOTTOM_SHEET_FRACTION = 0.46;

/** The sheet replaces the controls under the picture. */
export function computeBottomSheetLayout(input: LayoutInput): MonitorLayout {
  const screen = {x: 0, y: 0, ...input.screenSize};
  const liveView = computePortraitLiveView(
    input,
    input.pictureSize ?? WIDE_PICTURE,
    screen.height * (1 - BOTTOM_SHEET_FRACTION),
  );
  return {
    liveView,
    topBar: computeTopBarLayout(input),
    sheet: moveEdges(screen, {top: Math.floor(getBottom(liveView)) + GAP}),
    overlays: computeOverlayLayout(
      {area: insetRect(liveView, GAP, SMALL_GAP), picture: liveView},
      input,
    ),
  };
}

/** The picture shrinks beside the sheet, with the banner above it and the legend and toast below. */
export function computeSideSheetLayout(input: LayoutInput): MonitorLayout {
  const screen = {x: 0, y: 0, ...input.screenSize};
  const content = computeContentArea(input);
  const sheet = moveEdges(screen, {
    left: Math.max(
      screen.width - input.insets.right - SIDE_SHEET_WIDTH,
      content.x + LEGEND_SIZE.width + GAP,
    ),
  });
  const column = moveEdges(content, {right: sheet.x - GAP});
  const liveView = fitRect(
    WIDE_PICTURE,
    moveEdges(column, {
      top: column.y + MINIMUM_TOUCH_SIZE + SMALL_GAP,
      bottom: getBottom(column) - LEGEND_SIZE.height - TOAST_HEIGHT - 2 * GAP,
    }),
  );
  const space = {
    area: insetRect(liveView, SMALL_GAP, SMALL_GAP),
    picture: liveView,
  };
  const legendRow = {
    ...column,
    y: getBottom(liveView) + GAP,
    height: LEGEND_SIZE.height,
  };
  return {
    liveView,
    sheet,
    overlays: {
      ...computeOverlayLayout(space, {
        ...input,
        bannerHeight: 0,
        hasLegend: false,
      }),
      banner: {
        ...column,
        y: liveView.y - SMALL_GAP - input.bannerHeight,
        height: input.bannerHeight,
      },
      legend: limitWidth(legendRow, LEGEND_SIZE.width, getCenter(column).x),
      toast: {
        ...column,
        y: input.hasLegend ? getBottom(legendRow) + GAP : legendRow.y,
        height: TOAST_HEIGHT,
      },
      status: computeStatusRect(space),
    },
  };
}
