import {
  BLUE_WEIGHT,
  CB_DIVISOR,
  CODE_COUNT,
  CR_DIVISOR,
  GREEN_WEIGHT,
  MAXIMUM_CODE,
  RED_WEIGHT,
} from '../bt709';
import type {Bitmap} from '../ScopeWorker';

/** What one sample adds to a waveform or vectorscope bin, which therefore saturates at 16 samples. */
const SAMPLE_INTENSITY = 16;
const BLACK_ROW_CENTER = MAXIMUM_CODE + 0.5;
const NEUTRAL_CHROMA = CODE_COUNT / 2;
const GREEN_OFFSET = CODE_COUNT;
const BLUE_OFFSET = 2 * CODE_COUNT;

/** A scope that is off has no bins. */
interface ScopeBins {
  /** One column per column of the frame and one row per luma code, white at the top. */
  waveform: Uint8ClampedArray | null;
  /** The sample count at each code of red, then of green, then of blue. */
  histogram: Uint32Array | null;
  /** One bin per chroma code: Cb increases to the right and Cr upward. */
  vectorscope: Uint8ClampedArray | null;
}

/** One pass serves all scopes: on Hermes, a pass for each takes about 30% more time. */
export function fillScopeBins(
  {width, height, pixels}: Bitmap,
  {waveform, histogram, vectorscope}: ScopeBins,
): void {
  'worklet';
  for (let y = 0, offset = 0; y < height; y++) {
    for (let x = 0; x < width; x++, offset += 4) {
      const red = pixels[offset];
      const green = pixels[offset + 1];
      const blue = pixels[offset + 2];
      const luma = RED_WEIGHT * red + GREEN_WEIGHT * green + BLUE_WEIGHT * blue;
      if (waveform) {
        const row = (BLACK_ROW_CENTER - luma) | 0;
        waveform[row * width + x] += SAMPLE_INTENSITY;
      }
      if (histogram) {
        histogram[red] += 1;
        histogram[GREEN_OFFSET + green] += 1;
        histogram[BLUE_OFFSET + blue] += 1;
      }
      if (vectorscope) {
        const column = (NEUTRAL_CHROMA + (blue - luma) / CB_DIVISOR) | 0;
        const row = (NEUTRAL_CHROMA - (red - luma) / CR_DIVISOR) | 0;
        vectorscope[row * CODE_COUNT + column] += SAMPLE_INTENSITY;
      }
    }
  }
}
