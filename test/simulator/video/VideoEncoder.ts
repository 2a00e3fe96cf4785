import type {BodyContext} from '../body/BodyContext';
import {getStreamShape} from '../body/optics';
import {decodeHex} from '../codecs/bytes';
import {PARAMETER_SETS} from './parameterSets';

export const FRAME_PERIOD_MS = 40;

const START_CODE = '00000001';
const FILLER_BYTE = 0xaa;
const KEYFRAME_SIZE_RATIO = 4;
/** NAL headers up to the first slice's first byte. An HEVC inter picture is types 35 and 1. */
const PICTURE_PREFIXES = {
  h264: {keyframe: decodeHex('000000016588'), inter: decodeHex('00000001419a')},
  hevc: {
    keyframe: decodeHex('000000012801af'),
    inter: decodeHex('00000001460130000000010201d0'),
  },
};

export interface StreamOptions {
  /** Bits per second of the synthetic stream, whose slices are filler and cannot be decoded. */
  bitRate: number;
  /** Replaces the synthetic stream. It loops, and each keyframe request restarts it. */
  accessUnits: readonly Uint8Array[] | null;
  /** The sequence of each connection's first video datagram, a multiple of 8; null follows the handshake. */
  firstSequence: number | null;
}

export class VideoEncoder {
  private pictureIndex = 0;

  constructor(
    private readonly context: BodyContext,
    private readonly options: StreamOptions,
  ) {}

  /** Returns the access units of the next picture. Parameter sets are a unit of their own. */
  encodePicture(isKeyframe: boolean): Uint8Array[] {
    const {accessUnits} = this.options;
    this.pictureIndex = isKeyframe ? 0 : this.pictureIndex + 1;
    if (accessUnits) {
      return [accessUnits[this.pictureIndex % accessUnits.length]];
    }
    const {profile, settings} = this.context;
    const prefixes = PICTURE_PREFIXES[profile.codec];
    if (!isKeyframe) {
      return [this.createPicture(prefixes.inter, 1)];
    }
    const parameterSets =
      PARAMETER_SETS[profile.codec][getStreamShape(settings.format)];
    return [
      decodeHex(parameterSets.map(hex => START_CODE + hex).join('')),
      this.createPicture(prefixes.keyframe, KEYFRAME_SIZE_RATIO),
    ];
  }

  private createPicture(prefix: Uint8Array, sizeRatio: number): Uint8Array {
    const byteCount =
      (this.options.bitRate / 8) * (FRAME_PERIOD_MS / 1000) * sizeRatio;
    const picture = new Uint8Array(prefix.length + Math.ceil(byteCount));
    picture.fill(FILLER_BYTE).set(prefix);
    return picture;
  }
}
