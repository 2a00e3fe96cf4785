import {splitNalUnits} from './annexB';
import {classifyNalUnit, detectCodec, type ParameterSetKind} from './nalUnit';
import {parsePictureSize} from './pictureSize';
import type {DecoderConfiguration, VideoCodec} from './VideoDecoder';

export interface ParsedAccessUnit {
  /** Empty for a unit without a picture, and while the codec is unknown. */
  slices: Uint8Array[];
  isKeyframe: boolean;
  hasParameterSet: boolean;
}

function areBytesEqual(
  first: Uint8Array,
  second: Uint8Array | undefined,
): boolean {
  return (
    first.length === second?.length &&
    first.every((byte, index) => byte === second[index])
  );
}

/** Splits access units and keeps the stream's codec and latest parameter sets. */
export class StreamParser {
  /** Null while a parameter set is missing or invalid. Its identity changes only with their bytes. */
  configuration: DecoderConfiguration | null = null;
  private codec: VideoCodec | null = null;
  private parameterSets: Partial<Record<ParameterSetKind, Uint8Array>> = {};

  parseAccessUnit(data: Uint8Array): ParsedAccessUnit {
    const result: ParsedAccessUnit = {
      slices: [],
      isKeyframe: false,
      hasParameterSet: false,
    };
    for (const nalUnit of splitNalUnits(data)) {
      const codec = detectCodec(nalUnit) ?? this.codec;
      if (codec === null) {
        continue;
      }
      const kind = classifyNalUnit(codec, nalUnit);
      if (kind === 'keyframeSlice' || kind === 'interSlice') {
        result.slices.push(nalUnit);
        result.isKeyframe ||= kind === 'keyframeSlice';
      } else if (kind !== 'other') {
        result.hasParameterSet = true;
        this.storeParameterSet(codec, kind, nalUnit);
      }
    }
    return result;
  }

  private storeParameterSet(
    codec: VideoCodec,
    kind: ParameterSetKind,
    nalUnit: Uint8Array,
  ): void {
    if (codec !== this.codec) {
      this.codec = codec;
      this.parameterSets = codec === 'h264' ? {vps: new Uint8Array(0)} : {};
    }
    if (areBytesEqual(nalUnit, this.parameterSets[kind])) {
      return;
    }
    this.parameterSets[kind] = nalUnit.slice();
    const {vps, sps, pps} = this.parameterSets;
    const size = sps && parsePictureSize(codec, sps);
    this.configuration =
      vps && sps && pps && size ? {codec, vps, sps, pps, ...size} : null;
  }
}
