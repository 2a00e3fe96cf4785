import type {Rect, Size} from '../../../helpers/geometry';
import {BADGE_HEIGHT, GAP, SMALL_GAP} from './metrics';
import {getBottom, getRight, moveEdges} from './rects';
import type {ScopeLayout} from './types';

const SCOPE_WIDTH_FRACTION = 0.3;
const CORNER_ASPECT_RATIO = 1.9;
const DOCKED_ASPECT_RATIO = 1.2;
/** Scopes that would be flatter than this when stacked stand side by side. */
const MAXIMUM_ASPECT_RATIO = 2.8;
const MINIMUM_STACKED_HEIGHT = 56;

export function computeCornerScopeSize(viewWidth: number): Size {
  const width = Math.round(viewWidth * SCOPE_WIDTH_FRACTION);
  const height = Math.round(width / CORNER_ASPECT_RATIO);
  return {width, height: Math.max(height, MINIMUM_STACKED_HEIGHT)};
}

function createTopRightSquare(area: Rect, size: number): Rect {
  return {x: getRight(area) - size, y: area.y, width: size, height: size};
}

function stackScopes(area: Rect, size: Size, corner?: Rect): ScopeLayout {
  const waveform = {...area, ...size};
  const histogram = {...waveform, y: getBottom(waveform) + SMALL_GAP};
  const vectorscope = corner ?? createTopRightSquare(area, size.height);
  return {
    scopes: {waveform, histogram, vectorscope},
    badges: moveEdges(area, {
      left: getRight(waveform) + SMALL_GAP,
      right: Math.min(getRight(area), vectorscope.x - SMALL_GAP),
    }),
  };
}

function alignScopesInRow(area: Rect, size: Size, corner?: Rect): ScopeLayout {
  const row = moveEdges(area, {
    bottom: Math.min(
      area.y + size.height,
      getBottom(area) - BADGE_HEIGHT - SMALL_GAP,
    ),
  });
  const vectorscope = corner ?? createTopRightSquare(row, row.height);
  const pairWidth = Math.min(row.width, vectorscope.x - SMALL_GAP - row.x);
  const waveform = {
    ...row,
    width: Math.min(size.width, (pairWidth - SMALL_GAP) / 2),
  };
  const histogram = {...waveform, x: getRight(waveform) + SMALL_GAP};
  return {
    scopes: {waveform, histogram, vectorscope},
    badges: moveEdges(area, {top: getBottom(row) + SMALL_GAP}),
  };
}

/** `vectorscopeCorner` is a place for the vectorscope outside `area`. */
export function computeCornerScopes(
  area: Rect,
  size: Size,
  vectorscopeCorner?: Rect,
): ScopeLayout {
  const height = Math.min(size.height, (area.height - SMALL_GAP) / 2);
  const canStack =
    height >= MINIMUM_STACKED_HEIGHT &&
    size.width / height <= MAXIMUM_ASPECT_RATIO;
  return canStack
    ? stackScopes(area, {...size, height}, vectorscopeCorner)
    : alignScopesInRow(area, size, vectorscopeCorner);
}

/** Three equal panels across the top of `area`. */
export function computeDockedScopes(area: Rect): ScopeLayout['scopes'] {
  const width = (area.width - 2 * GAP) / 3;
  const computePanel = (index: number): Rect => ({
    x: area.x + index * (width + GAP),
    y: area.y,
    width,
    height: Math.min(area.height, Math.round(width / DOCKED_ASPECT_RATIO)),
  });
  return {
    waveform: computePanel(0),
    histogram: computePanel(1),
    vectorscope: computePanel(2),
  };
}
