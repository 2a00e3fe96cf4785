import type {Rect} from '../../../helpers/geometry';
import {MINIMUM_TOUCH_SIZE} from '../../../helpers/theme';
import {LEGEND_SIZE, SMALL_GAP, TOAST_HEIGHT} from './metrics';
import {getBottom, getCenter, insetRect, limitWidth, moveEdges} from './rects';
import {computeCornerScopes, computeCornerScopeSize} from './scopeLayout';
import type {LayoutInput, OverlayLayout} from './types';

const MAXIMUM_TOAST_WIDTH = 366;
const MAXIMUM_STATUS_WIDTH = 340;
const MAXIMUM_BADGES_WIDTH = 272;

interface OverlaySpace {
  /** The part of the picture that no control covers. */
  area: Rect;
  /** The overlays are centred on it, and the scopes are sized from it. */
  picture: Rect;
  vectorscopeCorner?: Rect;
}

export function excludeBannerRow(area: Rect, bannerHeight: number): Rect {
  return bannerHeight > 0
    ? moveEdges(area, {top: area.y + bannerHeight + SMALL_GAP})
    : area;
}

export function computeStatusRect({area, picture}: OverlaySpace): Rect {
  return limitWidth(area, MAXIMUM_STATUS_WIDTH, getCenter(picture).x);
}

/**
 * Divides an area into rows: from the top, banner, scopes, toast and legend. The toast's row is
 * always reserved, so that nothing moves when one appears.
 */
export function computeOverlayLayout(
  {area, picture, vectorscopeCorner}: OverlaySpace,
  {bannerHeight, hasLegend, scopeKinds}: LayoutInput,
): OverlayLayout {
  const centerX = getCenter(picture).x;
  const banner = {...area, height: bannerHeight};
  const legend = moveEdges(area, {top: getBottom(area) - LEGEND_SIZE.height});
  const toastBottom = hasLegend ? legend.y - SMALL_GAP : getBottom(area);
  const toast = {...area, y: toastBottom - TOAST_HEIGHT, height: TOAST_HEIGHT};
  const scopeArea = moveEdges(excludeBannerRow(area, bannerHeight), {
    bottom: toast.y - SMALL_GAP,
  });
  const {scopes, badges} = computeCornerScopes(
    scopeKinds,
    scopeArea,
    computeCornerScopeSize(picture.width),
    vectorscopeCorner,
  );
  const statusArea = insetRect(area, 0, MINIMUM_TOUCH_SIZE);
  return {
    banner,
    scopes,
    badges: limitWidth(
      scopeKinds.length > 0 ? badges : scopeArea,
      MAXIMUM_BADGES_WIDTH,
      centerX,
    ),
    toast: limitWidth(toast, MAXIMUM_TOAST_WIDTH, centerX),
    legend: limitWidth(legend, LEGEND_SIZE.width, centerX),
    status: computeStatusRect({area: statusArea, picture}),
  };
}
