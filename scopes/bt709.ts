export const RED_WEIGHT = 0.2126;
export const GREEN_WEIGHT = 0.7152;
export const BLUE_WEIGHT = 0.0722;
export const CB_DIVISOR = 1.8556;
export const CR_DIVISOR = 1.5748;

/** Full-range 8-bit code values. */
export const CODE_COUNT = 256;
export const MAXIMUM_CODE = 255;

/** Returns the lowest luma code whose level is at least `ire`. */
export function convertIreToCode(ire: number): number {
  return Math.ceil((ire * MAXIMUM_CODE) / 100);
}
