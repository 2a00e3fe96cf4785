import type {SkImage} from '@shopify/react-native-skia';
import type {SharedValue} from 'react-native-reanimated';

import type {Size} from '../helpers/geometry';

export type VideoCodec = 'h264' | 'hevc';

/** Parameter sets have no start code. `vps` is empty for H.264. */
export interface DecoderConfiguration extends Size {
  codec: VideoCodec;
  vps: Uint8Array;
  sps: Uint8Array;
  pps: Uint8Array;
}

export interface VideoDecoder {
  /** The newest picture. The decoder owns it and disposes it two frames later; `stop` keeps it. */
  readonly frame: SharedValue<SkImage | null>;
  /** Start codes, or a 4-byte big-endian length before each NAL unit. */
  readonly inputFormat: 'annexB' | 'lengthPrefixed';
  /** `onFrame` runs on the JS thread after each new picture. Throws when no decoder can start. */
  start(configuration: DecoderConfiguration, onFrame: () => void): void;
  /** `data` spans its whole ArrayBuffer. Returns false when the decoder must be restarted. */
  decodeAccessUnit(data: Uint8Array, isKeyframe: boolean): boolean;
  stop(): void;
  /** Encodes `frame` with `createThumbnail`. */
  captureThumbnail(isMirrored: boolean): Promise<string | null>;
}
