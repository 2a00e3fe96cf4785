import {CODE_COUNT, MAXIMUM_CODE} from '../bt709';
import type {Bitmap} from '../ScopeWorker';

/** The number of tallest bins that the vertical scale ignores: a spike 8 codes wide in each channel. */
const SPIKE_BIN_COUNT = 24;
const HEADROOM_RATIO = 1.5;
/** The fraction of a channel's samples at code 0 or 255 that counts as clipping. */
const CLIPPED_FRACTION = 0.001;

/** Returns the count of a full-height bar. A spike is cut off, so that it cannot flatten the rest. */
function computeFullScaleCount(
  counts: Uint32Array,
  sampleCount: number,
): number {
  'worklet';
  const ascendingCounts = counts.slice().sort();
  const peakCount = ascendingCounts[counts.length - 1 - SPIKE_BIN_COUNT];
  return HEADROOM_RATIO * Math.max(peakCount, sampleCount / CODE_COUNT);
}

/**
 * Returns the input of the histogram shader, one column per code. Row 0 holds each channel's bar
 * height. In row 1, the first and last column hold 255 in each channel that is clipped at that end.
 */
export function createHistogramBitmap(
  counts: Uint32Array,
  sampleCount: number,
): Bitmap {
  'worklet';
  const fullScaleCount = computeFullScaleCount(counts, sampleCount);
  const pixels = new Uint8Array(CODE_COUNT * 2 * 4).fill(MAXIMUM_CODE);
  for (let channel = 0; channel < 3; channel++) {
    for (let code = 0; code < CODE_COUNT; code++) {
      const count = counts[channel * CODE_COUNT + code];
      const barHeight = Math.min(count / fullScaleCount, 1);
      const isClipped =
        (code === 0 || code === MAXIMUM_CODE) &&
        count >= CLIPPED_FRACTION * sampleCount;
      pixels[code * 4 + channel] = Math.ceil(barHeight * MAXIMUM_CODE);
      pixels[(CODE_COUNT + code) * 4 + channel] = isClipped ? MAXIMUM_CODE : 0;
    }
  }
  return {format: 'rgba', width: CODE_COUNT, height: 2, pixels};
}
