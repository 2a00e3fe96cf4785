export interface Range {
  minimum: number;
  maximum: number;
}

export function clampValue(
  value: number,
  minimum: number,
  maximum: number,
): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

/** Wraps an angle into (-180, 180]. */
export function wrapDegrees(degrees: number): number {
  return degrees - 360 * Math.ceil((degrees - 180) / 360);
}
