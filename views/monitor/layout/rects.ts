import type {Point, Rect} from '../../../helpers/geometry';
import {clampValue} from '../../../helpers/math';

interface Edges {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const getRight = ({x, width}: Rect): number => x + width;
export const getBottom = ({y, height}: Rect): number => y + height;

export function getCenter({x, y, width, height}: Rect): Point {
  return {x: x + width / 2, y: y + height / 2};
}

/** Edges that cross give a size of 0. */
export function createRect({left, top, right, bottom}: Edges): Rect {
  return {
    x: left,
    y: top,
    width: Math.max(0, right - left),
    height: Math.max(0, bottom - top),
  };
}

export function createSquare(center: Point, size: number): Rect {
  return {
    x: center.x - size / 2,
    y: center.y - size / 2,
    width: size,
    height: size,
  };
}

/** Returns the rectangle that has `first` and `second` as opposite corners. */
export function createRectBetween(first: Point, second: Point): Rect {
  return {
    x: Math.min(first.x, second.x),
    y: Math.min(first.y, second.y),
    width: Math.abs(first.x - second.x),
    height: Math.abs(first.y - second.y),
  };
}

export function moveEdges(rect: Rect, edges: Partial<Edges>): Rect {
  return createRect({
    left: rect.x,
    top: rect.y,
    right: getRight(rect),
    bottom: getBottom(rect),
    ...edges,
  });
}

export function insetRect(rect: Rect, insetX: number, insetY: number): Rect {
  return createRect({
    left: rect.x + insetX,
    top: rect.y + insetY,
    right: getRight(rect) - insetX,
    bottom: getBottom(rect) - insetY,
  });
}

/** Narrows `rect` to `maximumWidth`, centred on `centerX` as far as its edges allow. */
export function limitWidth(
  rect: Rect,
  maximumWidth: number,
  centerX: number,
): Rect {
  const width = Math.min(rect.width, maximumWidth);
  const x = clampValue(centerX - width / 2, rect.x, getRight(rect) - width);
  return {...rect, x, width};
}
