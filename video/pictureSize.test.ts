import {parseHex} from '../test/support/hex';
import {parsePictureSize} from './pictureSize';

const CAPTURED_HEVC_SPS =
  '42010121600000030000030000030000030096a00280802d17aeedc9ae5d4d404040410000030001000003001908';

describe('parsePictureSize', () => {
  it.each`
    codec     | variant                      | width   | height  | sps
    ${'hevc'} | ${'captured from a camera'}  | ${1280} | ${720}  | ${CAPTURED_HEVC_SPS}
    ${'hevc'} | ${'in portrait'}             | ${720}  | ${1280} | ${'42010101600000030090000003000003005da005a20050165959a4932bc05a020000030002000003003210'}
    ${'hevc'} | ${'with a crop window'}      | ${1082} | ${1082} | ${'420101016000000300900000030000030078a0022080110724996566924caf016808000003000800000300c840'}
    ${'hevc'} | ${'with a sub-layer'}        | ${1280} | ${720}  | ${'42010201600000030090000003000003005d0000a00280802d1659598acd24995e02d0100000030010000003019080'}
    ${'h264'} | ${'captured from a camera'}  | ${1280} | ${720}  | ${'6764001facb402802dd3501040106d0a1350'}
    ${'h264'} | ${'in portrait'}             | ${720}  | ${1280} | ${'6764001facd940b40a1b011000000300100000030320f1831960'}
    ${'h264'} | ${'in Baseline with a crop'} | ${1920} | ${1080} | ${'6742c028d900780227e5c044000003000400000300c83c60c920'}
    ${'h264'} | ${'with fields'}             | ${1920} | ${1080} | ${'67640028acd94078044fde0220000003002000000643e2c5b2c0'}
    ${'h264'} | ${'in 4:4:4'}                | ${1082} | ${1082} | ${'67f40020919b28088044f3cf80880000030008000003019078c18cb0'}
    ${'h264'} | ${'with scaling lists'}      | ${1280} | ${720}  | ${'6764001fada49249249249422051da22014016e4'}
  `(
    'reads $width by $height from an $codec SPS $variant',
    ({codec, sps, width, height}) => {
      expect(parsePictureSize(codec, parseHex(sps))).toEqual({width, height});
    },
  );

  it('returns null for a truncated SPS', () => {
    expect(
      parsePictureSize('hevc', parseHex(CAPTURED_HEVC_SPS).subarray(0, 21)),
    ).toBeNull();
  });

  it('returns null for a width beyond 4096', () => {
    expect(
      parsePictureSize('h264', parseHex('6742c028d9 000020000 b72')),
    ).toBeNull();
  });
});
