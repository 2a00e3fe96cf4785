import type {VideoCodec} from './VideoDecoder';

export type ParameterSetKind = 'vps' | 'sps' | 'pps';
type NalUnitKind = ParameterSetKind | 'keyframeSlice' | 'interSlice' | 'other';

/** Only a parameter set identifies the codec: slice headers such as 0x28 and 0x41 are valid in both. */
const CODEC_BY_FIRST_BYTE: Partial<Record<number, VideoCodec>> = {
  0x40: 'hevc',
  0x42: 'hevc',
  0x44: 'hevc',
  0x67: 'h264',
  0x68: 'h264',
};

const H264_KINDS: Partial<Record<number, NalUnitKind>> = {
  1: 'interSlice',
  5: 'keyframeSlice',
  7: 'sps',
  8: 'pps',
};
const HEVC_PARAMETER_SET_KINDS: Partial<Record<number, NalUnitKind>> = {
  32: 'vps',
  33: 'sps',
  34: 'pps',
};
const HEVC_LAST_INTER_TYPE = 9;
const HEVC_FIRST_KEYFRAME_TYPE = 16;
const HEVC_LAST_KEYFRAME_TYPE = 21;

export function detectCodec(nalUnit: Uint8Array): VideoCodec | null {
  return CODEC_BY_FIRST_BYTE[nalUnit[0]] ?? null;
}

export function classifyNalUnit(
  codec: VideoCodec,
  nalUnit: Uint8Array,
): NalUnitKind {
  if (codec === 'h264') {
    return H264_KINDS[nalUnit[0] & 0x1f] ?? 'other';
  }
  const type = (nalUnit[0] >> 1) & 0x3f;
  if (type <= HEVC_LAST_INTER_TYPE) {
    return 'interSlice';
  }
  if (type >= HEVC_FIRST_KEYFRAME_TYPE && type <= HEVC_LAST_KEYFRAME_TYPE) {
    return 'keyframeSlice';
  }
  return HEVC_PARAMETER_SET_KINDS[type] ?? 'other';
}
