import {CODE_COUNT, MAXIMUM_CODE} from '../bt709';
import type {Bitmap} from '../ScopeWorker';

/** The vertical scale stops at this multiple of a flat distribution; taller spikes are cut off. */
const MAXIMUM_PEAK_RATIO = 8;
/** The fraction of a channel's samples at code 0 or 255 that counts as clipping. */
const CLIPPED_FRACTION = 0.001;

/** Returns the number of samples at each code, for red, green and blue. */
export function countChannelCodes({pixels}: Bitmap): Uint32Array[] {
  'worklet';
  const red = new Uint32Array(CODE_COUNT);
  const green = new Uint32Array(CODE_COUNT);
  const blue = new Uint32Array(CODE_COUNT);
  const {length} = pixels;
  for (let offset = 0; offset < length; offset += 4) {
    red[pixels[offset]] += 1;
    green[pixels[offset + 1]] += 1;
    blue[pixels[offset + 2]] += 1;
  }
  return [red, green, blue];
}

/**
 * Returns the input of the histogram shader, one column per code. Row 0 holds each channel's bar
 * height. In row 1, the first and last column hold 255 in each channel that is clipped at that end.
 */
export function computeHistogram(frame: Bitmap): Bitmap {
  'worklet';
  const channels = countChannelCodes(frame);
  const sampleCount = frame.width * frame.height;
  const fullScaleCount = Math.min(
    Math.max(...channels.map(counts => Math.max(...counts))),
    (MAXIMUM_PEAK_RATIO * sampleCount) / CODE_COUNT,
  );
  const pixels = new Uint8Array(CODE_COUNT * 2 * 4).fill(MAXIMUM_CODE);
  channels.forEach((counts, channel) => {
    for (let code = 0; code < CODE_COUNT; code++) {
      const barHeight = Math.min(counts[code] / fullScaleCount, 1);
      const isClipped =
        (code === 0 || code === MAXIMUM_CODE) &&
        counts[code] >= CLIPPED_FRACTION * sampleCount;
      pixels[code * 4 + channel] = Math.ceil(barHeight * MAXIMUM_CODE);
      pixels[(CODE_COUNT + code) * 4 + channel] = isClipped ? MAXIMUM_CODE : 0;
    }
  });
  return {format: 'rgba', width: CODE_COUNT, height: 2, pixels};
}
