import {
  BLUE_WEIGHT,
  CB_DIVISOR,
  CODE_COUNT,
  CR_DIVISOR,
  GREEN_WEIGHT,
  RED_WEIGHT,
} from '../bt709';
import type {Bitmap} from '../ScopeWorker';

/** A bin saturates at 16 samples. */
const SAMPLE_INTENSITY = 16;

/** Returns one bin per chroma code: Cb increases to the right, Cr upward, and neutral is the centre. */
export function computeVectorscope({pixels}: Bitmap): Bitmap {
  'worklet';
  const bins = new Uint8ClampedArray(CODE_COUNT * CODE_COUNT);
  const center = CODE_COUNT / 2;
  const {length} = pixels;
  for (let offset = 0; offset < length; offset += 4) {
    const red = pixels[offset];
    const blue = pixels[offset + 2];
    const luma =
      RED_WEIGHT * red + GREEN_WEIGHT * pixels[offset + 1] + BLUE_WEIGHT * blue;
    const column = (center + (blue - luma) / CB_DIVISOR) | 0;
    const row = (center - (red - luma) / CR_DIVISOR) | 0;
    bins[row * CODE_COUNT + column] += SAMPLE_INTENSITY;
  }
  return {
    format: 'gray',
    width: CODE_COUNT,
    height: CODE_COUNT,
    pixels: new Uint8Array(bins.buffer),
  };
}
