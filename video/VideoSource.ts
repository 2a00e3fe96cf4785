import type {SkImage} from '@shopify/react-native-skia';
import type {SharedValue} from 'react-native-reanimated';

import type {Subscribable} from '../helpers/events';
import type {Size} from '../helpers/geometry';

export interface VideoState {
  /** Null until the first frame and after `reset`: there is no picture to show. */
  pictureSize: Size | null;
  /** The picture is not live: no new frame for 1 s, or decoding is suspended. */
  isFrozen: boolean;
}

export const INITIAL_VIDEO_STATE: VideoState = {
  pictureSize: null,
  isFrozen: false,
};

export interface VideoSourceEvents {
  /** A new picture was published in `frame`. */
  frame: () => void;
  state: (state: VideoState) => void;
  log: (message: string) => void;
}

export interface VideoSource {
  readonly events: Subscribable<VideoSourceEvents>;
  /** The newest picture at stream resolution. Draw it on the UI runtime and never dispose it. */
  readonly frame: SharedValue<SkImage | null>;
  pushAccessUnit(data: Uint8Array): void;
  /** Drops pictures until the next keyframe. */
  markDiscontinuity(): void;
  /** Releases the decoder and keeps the last picture, frozen. The next keyframe resumes. */
  suspend(): void;
  /** Releases the decoder and returns to INITIAL_VIDEO_STATE. */
  reset(): void;
  /** A small JPEG data URI of the live picture; null when there is none, it is frozen, or encoding fails or times out. */
  captureThumbnail(isMirrored: boolean): Promise<string | null>;
}
