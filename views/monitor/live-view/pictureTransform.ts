import type {PictureBox, PicturePoint} from '../../../camera/types';
import {
  fitRect,
  type Point,
  type Rect,
  type Size,
} from '../../../helpers/geometry';
import {clampValue} from '../../../helpers/math';
import {
  createRectBetween,
  getBottom,
  getCenter,
  getRight,
} from '../layout/rects';

export const FOCUS_CHECK_MAGNIFICATION = 2.5;

/** The one mapping between view points and picture points, for touch and drawing alike. */
export interface PictureTransform {
  /** The fitted picture without the black bars, in view points. Drawing is clipped to it. */
  visibleRect: Rect;
  /** The bounds of the whole picture; larger than `visibleRect` under focus check. */
  pictureRect: Rect;
  /** The picture is flipped horizontally within `pictureRect`. */
  isMirrored: boolean;
}

interface PictureTransformInput {
  viewSize: Size;
  pictureSize: Size;
  isMirrored: boolean;
  /** Null when focus check is off. */
  focusCheckCenter: PicturePoint | null;
}

function mirrorFraction(fraction: number, isMirrored: boolean): number {
  return isMirrored ? 1 - fraction : fraction;
}

/** Centres the magnified picture on `center` as far as its edges allow. */
function magnifyRect(rect: Rect, center: Point): Rect {
  const getOffsetFraction = (centerFraction: number): number =>
    clampValue(
      0.5 - centerFraction * FOCUS_CHECK_MAGNIFICATION,
      1 - FOCUS_CHECK_MAGNIFICATION,
      0,
    );
  return {
    x: rect.x + getOffsetFraction(center.x) * rect.width,
    y: rect.y + getOffsetFraction(center.y) * rect.height,
    width: rect.width * FOCUS_CHECK_MAGNIFICATION,
    height: rect.height * FOCUS_CHECK_MAGNIFICATION,
  };
}

export function createPictureTransform({
  viewSize,
  pictureSize,
  isMirrored,
  focusCheckCenter,
}: PictureTransformInput): PictureTransform {
  const visibleRect = fitRect(pictureSize, {x: 0, y: 0, ...viewSize});
  const pictureRect = focusCheckCenter
    ? magnifyRect(visibleRect, {
        x: mirrorFraction(focusCheckCenter.x, isMirrored),
        y: focusCheckCenter.y,
      })
    : visibleRect;
  return {visibleRect, pictureRect, isMirrored};
}

export function mapToViewPoint(
  {pictureRect, isMirrored}: PictureTransform,
  point: PicturePoint,
): Point {
  return {
    x: pictureRect.x + mirrorFraction(point.x, isMirrored) * pictureRect.width,
    y: pictureRect.y + point.y * pictureRect.height,
  };
}

/** A point on the black bars maps to the nearest visible picture point. */
export function mapToPicturePoint(
  {visibleRect, pictureRect, isMirrored}: PictureTransform,
  point: Point,
): PicturePoint {
  const x = clampValue(point.x, visibleRect.x, getRight(visibleRect));
  const y = clampValue(point.y, visibleRect.y, getBottom(visibleRect));
  return {
    x: mirrorFraction((x - pictureRect.x) / pictureRect.width, isMirrored),
    y: (y - pictureRect.y) / pictureRect.height,
  };
}

export function mapToViewRect(
  transform: PictureTransform,
  {centerX, centerY, width, height}: PictureBox,
): Rect {
  const mapCorner = (sign: number): Point =>
    mapToViewPoint(transform, {
      x: centerX + (sign * width) / 2,
      y: centerY + (sign * height) / 2,
    });
  return createRectBetween(mapCorner(-1), mapCorner(1));
}

/** The part of `rect` on the black bars is clipped. */
export function mapToPictureBox(
  transform: PictureTransform,
  rect: Rect,
): PictureBox {
  const box = createRectBetween(
    mapToPicturePoint(transform, rect),
    mapToPicturePoint(transform, {x: getRight(rect), y: getBottom(rect)}),
  );
  const {x: centerX, y: centerY} = getCenter(box);
  return {centerX, centerY, width: box.width, height: box.height};
}

export function isOnPicture(
  {visibleRect}: PictureTransform,
  {x, y}: Point,
): boolean {
  return (
    x >= visibleRect.x &&
    x <= getRight(visibleRect) &&
    y >= visibleRect.y &&
    y <= getBottom(visibleRect)
  );
}
