import {CODE_COUNT} from '../bt709';
import type {Bitmap, ScopeBitmaps, ScopeKind} from '../ScopeWorker';
import {fillScopeBins} from './fillScopeBins';
import {createHistogramBitmap} from './histogram';

/** The bins are the image: the GPU maps their density to a colour when it draws them. */
function createDensityBitmap(bins: Uint8ClampedArray): Bitmap {
  'worklet';
  return {
    format: 'gray',
    width: bins.length / CODE_COUNT,
    height: CODE_COUNT,
    pixels: new Uint8Array(bins.buffer),
  };
}

export function computeScopes(
  frame: Bitmap,
  kinds: readonly ScopeKind[],
): ScopeBitmaps {
  'worklet';
  const waveform = kinds.includes('waveform')
    ? new Uint8ClampedArray(frame.width * CODE_COUNT)
    : null;
  const histogram = kinds.includes('histogram')
    ? new Uint32Array(3 * CODE_COUNT)
    : null;
  const vectorscope = kinds.includes('vectorscope')
    ? new Uint8ClampedArray(CODE_COUNT * CODE_COUNT)
    : null;
  fillScopeBins(frame, {waveform, histogram, vectorscope});
  return {
    waveform: waveform && createDensityBitmap(waveform),
    histogram:
      histogram && createHistogramBitmap(histogram, frame.width * frame.height),
    vectorscope: vectorscope && createDensityBitmap(vectorscope),
  };
}
