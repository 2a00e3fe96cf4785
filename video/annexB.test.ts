import {formatHex, parseHex} from '../test/support/hex';
import {encodeLengthPrefixed, splitNalUnits} from './annexB';

describe('splitNalUnits', () => {
  it.each([
    [
      '3-byte and 4-byte start codes',
      '00000001 67aa 000001 68bb 00000001 65cc',
      ['67aa', '68bb', '65cc'],
    ],
    [
      'a unit that contains 00 01 and 00 00 03 01',
      '000001 65 0001 00000301',
      ['65000100000301'],
    ],
    ['bytes before the first start code', 'ffff 000001 41aa', ['41aa']],
    ['empty units', '000001 000001 41aa 000001', ['41aa']],
    ['no start code', '41aabbcc', []],
  ])('handles %s', (_variant, stream, expected) => {
    expect(splitNalUnits(parseHex(stream)).map(formatHex)).toEqual(expected);
  });

  it.each(['41', '4101', '410101', '41010101'])(
    'finds the start code after the unit %s',
    firstUnit => {
      const stream = parseHex(`000001 ${firstUnit} 000001 65`);

      expect(splitNalUnits(stream).map(formatHex)).toEqual([firstUnit, '65']);
    },
  );
});

describe('encodeLengthPrefixed', () => {
  it('writes a big-endian length before each unit', () => {
    const encoded = encodeLengthPrefixed([parseHex('65aabb'), parseHex('41')]);

    expect(formatHex(encoded)).toBe('0000000365aabb0000000141');
  });
});
