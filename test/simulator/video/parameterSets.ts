import type {VideoCodec} from '../../../video/VideoDecoder';
import type {StreamShape} from '../body/optics';

const H264_PPS = '68ebc3cb22c0';
const HEVC_PPS = '4401c172b46240';

/**
 * Hex NAL units: 8-bit 4:2:0, limited range, BT.709. The landscape HEVC sets are a Pocket 4 Pro's;
 * x264 and x265 wrote the others.
 */
export const PARAMETER_SETS: Record<
  VideoCodec,
  Record<StreamShape, string[]>
> = {
  h264: {
    landscape: [
      '6764001facb200a00b7602d4040405000003000100000300328f183248',
      H264_PPS,
    ],
    portrait: [
      '6764001facb20168143602d4040405000003000100000300328f183248',
      H264_PPS,
    ],
    square: [
      '6764001facb201682dd80b50101014000003000400000300ca3c60c920',
      H264_PPS,
    ],
  },
  hevc: {
    landscape: [
      '40010c01ffff21600000030000030000030000030096ac0c0000030004000003006540',
      '42010121600000030000030000030000030096a00280802d17aeedc9ae5d4d404040410000030001000003001908',
      '4401c17312240890',
    ],
    portrait: [
      '40010c01ffff01600000030090000003000003005d928090',
      '42010101600000030090000003000003005da005a2005016592a4932bc05a80808082000000300200000030321',
      HEVC_PPS,
    ],
    square: [
      '40010c01ffff01600000030090000003000003005a928090',
      '42010101600000030090000003000003005aa005a200b45964a924caf016a020202080000003008000000c84',
      HEVC_PPS,
    ],
  },
};
