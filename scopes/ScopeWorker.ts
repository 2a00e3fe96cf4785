import type {Size} from '../helpers/geometry';

export const SCOPE_KINDS = ['waveform', 'histogram', 'vectorscope'] as const;
export type ScopeKind = (typeof SCOPE_KINDS)[number];

/** Rows from the top, without padding. `pixels` spans its whole ArrayBuffer. */
export interface Bitmap extends Size {
  format: 'rgba' | 'gray';
  pixels: Uint8Array;
}

/** Null for a scope that was not requested. */
export type ScopeBitmaps = Record<ScopeKind, Bitmap | null>;

export interface ScopeWorker {
  /** Runs `computeScopes` on another thread. `frame` is RGBA. */
  computeScopes(
    frame: Bitmap,
    kinds: readonly ScopeKind[],
  ): Promise<ScopeBitmaps>;
}
