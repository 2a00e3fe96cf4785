import {
  BLUE_WEIGHT,
  CB_DIVISOR,
  CR_DIVISOR,
  GREEN_WEIGHT,
  MAXIMUM_CODE,
  RED_WEIGHT,
} from './bt709';

const BAR_CODE = 0.75 * MAXIMUM_CODE;

/** Counter-clockwise from +Cb. */
export const SKIN_LINE_DEGREES = 123;

/** In code values from neutral. */
export interface Chroma {
  cb: number;
  cr: number;
}

function computeBarChroma(red: 0 | 1, green: 0 | 1, blue: 0 | 1): Chroma {
  const luma = RED_WEIGHT * red + GREEN_WEIGHT * green + BLUE_WEIGHT * blue;
  return {
    cb: (BAR_CODE * (blue - luma)) / CB_DIVISOR,
    cr: (BAR_CODE * (red - luma)) / CR_DIVISOR,
  };
}

/** The 75% colour bars. */
export const VECTORSCOPE_TARGETS = [
  {label: 'Mg', color: '#F06BE8', ...computeBarChroma(1, 0, 1)},
  {label: 'R', color: '#FF6B63', ...computeBarChroma(1, 0, 0)},
  {label: 'Yl', color: '#F2DF4A', ...computeBarChroma(1, 1, 0)},
  {label: 'G', color: '#4ADE6B', ...computeBarChroma(0, 1, 0)},
  {label: 'Cy', color: '#45DDE6', ...computeBarChroma(0, 1, 1)},
  {label: 'B', color: '#6E93FF', ...computeBarChroma(0, 0, 1)},
] as const;
