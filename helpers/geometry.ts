export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Point, Size {}

/** Returns the largest rectangle with the aspect ratio of `content`, centred in `bounds`. */
export function fitRect(content: Size, bounds: Rect): Rect {
  'worklet';
  const scale = Math.min(
    bounds.width / content.width,
    bounds.height / content.height,
  );
  const width = content.width * scale;
  const height = content.height * scale;
  return {
    x: bounds.x + (bounds.width - width) / 2,
    y: bounds.y + (bounds.height - height) / 2,
    width,
    height,
  };
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}
