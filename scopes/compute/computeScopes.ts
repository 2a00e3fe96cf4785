import type {Bitmap, ScopeBitmaps, ScopeKind} from '../ScopeWorker';
import {computeHistogram} from './histogram';
import {computeVectorscope} from './vectorscope';
import {computeWaveform} from './waveform';

const SCOPE_FUNCTIONS: Record<ScopeKind, (frame: Bitmap) => Bitmap> = {
  waveform: computeWaveform,
  histogram: computeHistogram,
  vectorscope: computeVectorscope,
};

export function computeScopes(frame: Bitmap, kinds: ScopeKind[]): ScopeBitmaps {
  'worklet';
  return Object.fromEntries(
    kinds.map(kind => [kind, SCOPE_FUNCTIONS[kind](frame)]),
  );
}
