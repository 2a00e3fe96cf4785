import type {Rect, Size} from '../../../helpers/geometry';
import type {ScopeKind} from '../../../scopes/ScopeWorker';
import {BADGE_HEIGHT, GAP, SMALL_GAP} from './metrics';
import {getBottom, getRight, moveEdges} from './rects';
import type {ScopeLayout} from './types';

const SCOPE_WIDTH_FRACTION = 0.3;
const CORNER_ASPECT_RATIO = 1.9;
const DOCK_ASPECT_RATIO = 3.75;
/** Scopes that would be flatter than this when stacked stand side by side. */
const MAXIMUM_ASPECT_RATIO = 2.8;
const MINIMUM_STACKED_HEIGHT = 56;

interface CornerPanels {
  /** For the waveform and the histogram, the one nearest to the corner first. */
  widePanels: [Rect, Rect];
  vectorscope: Rect;
  badges: Rect;
}

export function computeCornerScopeSize(viewWidth: number): Size {
  const width = Math.round(viewWidth * SCOPE_WIDTH_FRACTION);
  const height = Math.round(width / CORNER_ASPECT_RATIO);
  return {width, height: Math.max(height, MINIMUM_STACKED_HEIGHT)};
}

function createTopRightSquare(area: Rect, size: number): Rect {
  return {x: getRight(area) - size, y: area.y, width: size, height: size};
}

function stackScopes(area: Rect, size: Size, corner?: Rect): CornerPanels {
  const first = {...area, ...size};
  const second = {...first, y: getBottom(first) + SMALL_GAP};
  const vectorscope = corner ?? createTopRightSquare(area, size.height);
  return {
    widePanels: [first, second],
    vectorscope,
    badges: moveEdges(area, {
      left: getRight(first) + SMALL_GAP,
      right: Math.min(getRight(area), vectorscope.x - SMALL_GAP),
    }),
  };
}

function alignScopesInRow(area: Rect, size: Size, corner?: Rect): CornerPanels {
  const row = moveEdges(area, {
    bottom: Math.min(
      area.y + size.height,
      getBottom(area) - BADGE_HEIGHT - SMALL_GAP,
    ),
  });
  const vectorscope = corner ?? createTopRightSquare(row, row.height);
  const pairWidth = Math.min(row.width, vectorscope.x - SMALL_GAP - row.x);
  const first = {
    ...row,
    width: Math.min(size.width, (pairWidth - SMALL_GAP) / 2),
  };
  const second = {...first, x: getRight(first) + SMALL_GAP};
  return {
    widePanels: [first, second],
    vectorscope,
    badges: moveEdges(area, {top: getBottom(row) + SMALL_GAP}),
  };
}

/** `vectorscopeCorner` is a rectangle for the vectorscope outside `area`. */
export function computeCornerScopes(
  kinds: readonly ScopeKind[],
  area: Rect,
  size: Size,
  vectorscopeCorner?: Rect,
): ScopeLayout {
  const height = Math.min(size.height, (area.height - SMALL_GAP) / 2);
  const canStack =
    height >= MINIMUM_STACKED_HEIGHT &&
    size.width / height <= MAXIMUM_ASPECT_RATIO;
  const {widePanels, vectorscope, badges} = canStack
    ? stackScopes(area, {...size, height}, vectorscopeCorner)
    : alignScopesInRow(area, size, vectorscopeCorner);
  const scopes = Object.fromEntries(
    kinds.map((kind, index) => [
      kind,
      kind === 'vectorscope' ? vectorscope : widePanels[index],
    ]),
  );
  return {scopes, badges};
}

/** The scopes share the width of `area`. Their height does not depend on their number. */
export function computeDockedScopes(
  kinds: readonly ScopeKind[],
  area: Rect,
): ScopeLayout['scopes'] {
  const pitch = (area.width + GAP) / kinds.length;
  const height = Math.min(
    area.height,
    Math.round(area.width / DOCK_ASPECT_RATIO),
  );
  return Object.fromEntries(
    kinds.map((kind, index) => [
      kind,
      {x: area.x + index * pitch, y: area.y, width: pitch - GAP, height},
    ]),
  );
}
