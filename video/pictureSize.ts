import type {Size} from '../helpers/geometry';
import {BitReader} from './BitReader';
import type {VideoCodec} from './VideoDecoder';

// Comments name the syntax elements of ITU-T H.264 7.3.2.1.1 and H.265 7.3.2.2.

const MINIMUM_SIDE = 16;
const MAXIMUM_SIDE = 4096;
const MACROBLOCK_SIZE = 16;
const CHROMA_420 = 1;
const CHROMA_422 = 2;
const CHROMA_444 = 3;
const H264_HIGH_PROFILES = [
  44, 83, 86, 100, 110, 118, 122, 128, 134, 135, 138, 139, 244,
];
const HEVC_PROFILE_BIT_COUNT = 88;
const HEVC_LEVEL_BIT_COUNT = 8;

/** Applies the optional crop window, whose offsets count chroma samples. */
function readCroppedSize(
  reader: BitReader,
  codedSize: Size,
  chromaFormat: number,
  fieldCount = 1,
): Size {
  if (!reader.readFlag()) {
    return codedSize;
  }
  const unitWidth =
    chromaFormat === CHROMA_420 || chromaFormat === CHROMA_422 ? 2 : 1;
  const unitHeight = (chromaFormat === CHROMA_420 ? 2 : 1) * fieldCount;
  const horizontalCrop =
    reader.readUnsignedGolomb() + reader.readUnsignedGolomb();
  const verticalCrop =
    reader.readUnsignedGolomb() + reader.readUnsignedGolomb();
  return {
    width: codedSize.width - unitWidth * horizontalCrop,
    height: codedSize.height - unitHeight * verticalCrop,
  };
}

function readChromaFormat(reader: BitReader): number {
  const chromaFormat = reader.readUnsignedGolomb();
  if (chromaFormat === CHROMA_444) {
    reader.skipBits(1); // separate_colour_plane_flag
  }
  return chromaFormat;
}

function skipH264ScalingLists(reader: BitReader, listCount: number): void {
  for (let listIndex = 0; listIndex < listCount; listIndex++) {
    if (reader.readFlag()) {
      const entryCount = listIndex < 6 ? 16 : 64;
      let scale = 8;
      for (let index = 0; index < entryCount && scale !== 0; index++) {
        scale = (scale + reader.readSignedGolomb()) & 0xff;
      }
    }
  }
}

function skipH264PictureOrder(reader: BitReader): void {
  const pictureOrderType = reader.readUnsignedGolomb();
  if (pictureOrderType === 0) {
    reader.skipGolombCodes(1); // log2_max_pic_order_cnt_lsb_minus4
  } else if (pictureOrderType === 1) {
    reader.skipBits(1); // delta_pic_order_always_zero_flag
    reader.skipGolombCodes(2); // offset_for_non_ref_pic, offset_for_top_to_bottom_field
    reader.skipGolombCodes(reader.readUnsignedGolomb()); // offset_for_ref_frame
  }
}

function readH264Size(reader: BitReader): Size {
  reader.skipBits(8); // NAL unit header
  const profile = reader.readBits(8);
  reader.skipBits(16); // constraint flags, level_idc
  reader.skipGolombCodes(1); // seq_parameter_set_id
  let chromaFormat = CHROMA_420;
  if (H264_HIGH_PROFILES.includes(profile)) {
    chromaFormat = readChromaFormat(reader);
    reader.skipGolombCodes(2); // luma and chroma bit depths
    reader.skipBits(1); // qpprime_y_zero_transform_bypass_flag
    if (reader.readFlag()) {
      skipH264ScalingLists(reader, chromaFormat === CHROMA_444 ? 12 : 8);
    }
  }
  reader.skipGolombCodes(1); // log2_max_frame_num_minus4
  skipH264PictureOrder(reader);
  reader.skipGolombCodes(1); // max_num_ref_frames
  reader.skipBits(1); // gaps_in_frame_num_value_allowed_flag
  const width = (reader.readUnsignedGolomb() + 1) * MACROBLOCK_SIZE;
  const fieldHeight = (reader.readUnsignedGolomb() + 1) * MACROBLOCK_SIZE;
  const isProgressive = reader.readFlag();
  const fieldCount = isProgressive ? 1 : 2;
  reader.skipBits(isProgressive ? 1 : 2); // mb_adaptive_frame_field_flag, direct_8x8_inference_flag
  return readCroppedSize(
    reader,
    {width, height: fieldHeight * fieldCount},
    chromaFormat,
    fieldCount,
  );
}

function skipHevcProfileTierLevel(
  reader: BitReader,
  subLayerCount: number,
): void {
  reader.skipBits(HEVC_PROFILE_BIT_COUNT + HEVC_LEVEL_BIT_COUNT);
  let subLayerBitCount = 0;
  for (let index = 0; index < subLayerCount; index++) {
    subLayerBitCount += reader.readFlag() ? HEVC_PROFILE_BIT_COUNT : 0;
    subLayerBitCount += reader.readFlag() ? HEVC_LEVEL_BIT_COUNT : 0;
  }
  if (subLayerCount > 0) {
    reader.skipBits(2 * (8 - subLayerCount)); // reserved_zero_2bits
  }
  reader.skipBits(subLayerBitCount);
}

function readHevcSize(reader: BitReader): Size {
  reader.skipBits(16 + 4); // NAL unit header, sps_video_parameter_set_id
  const subLayerCount = reader.readBits(3);
  reader.skipBits(1); // sps_temporal_id_nesting_flag
  skipHevcProfileTierLevel(reader, subLayerCount);
  reader.skipGolombCodes(1); // sps_seq_parameter_set_id
  const chromaFormat = readChromaFormat(reader);
  const width = reader.readUnsignedGolomb();
  const height = reader.readUnsignedGolomb();
  return readCroppedSize(reader, {width, height}, chromaFormat);
}

/** Returns the displayed size, or null when `sps` is truncated or a side is outside 16…4096. */
export function parsePictureSize(
  codec: VideoCodec,
  sps: Uint8Array,
): Size | null {
  const reader = new BitReader(sps);
  try {
    const size = codec === 'h264' ? readH264Size(reader) : readHevcSize(reader);
    const isInRange = [size.width, size.height].every(
      side => side >= MINIMUM_SIDE && side <= MAXIMUM_SIDE,
    );
    return isInRange ? size : null;
  } catch {
    return null;
  }
}
