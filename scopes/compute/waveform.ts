import {
  BLUE_WEIGHT,
  CODE_COUNT,
  GREEN_WEIGHT,
  MAXIMUM_CODE,
  RED_WEIGHT,
} from '../bt709';
import type {Bitmap} from '../ScopeWorker';

/** A bin saturates at 16 samples. */
const SAMPLE_INTENSITY = 16;

/** Returns one column per column of `frame` and one row per luma code, white at the top. */
export function computeWaveform({width, height, pixels}: Bitmap): Bitmap {
  'worklet';
  const bins = new Uint8ClampedArray(width * CODE_COUNT);
  for (let y = 0, offset = 0; y < height; y++) {
    for (let x = 0; x < width; x++, offset += 4) {
      const luma =
        RED_WEIGHT * pixels[offset] +
        GREEN_WEIGHT * pixels[offset + 1] +
        BLUE_WEIGHT * pixels[offset + 2];
      const row = (MAXIMUM_CODE + 0.5 - luma) | 0;
      bins[row * width + x] += SAMPLE_INTENSITY;
    }
  }
  return {
    format: 'gray',
    width,
    height: CODE_COUNT,
    pixels: new Uint8Array(bins.buffer),
  };
}
