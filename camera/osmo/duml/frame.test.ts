import {formatHex, parseHex} from '../../../test/support/hex';
import {decodeDumlFrame, encodeDumlFrame} from './frame';
import {scanFrames} from './scanFrames';

const WAKE_HEX = '550f04a202f01bcb40002b04009ab9';
const WAKE_FRAME = {
  sender: 0x02,
  receiver: 0xf0,
  sequence: 0xcb1b,
  flags: 0x40,
  commandSet: 0x00,
  commandId: 0x2b,
  payload: parseHex('0400'),
};

describe('encodeDumlFrame', () => {
  it('reproduces a captured frame', () => {
    expect(formatHex(encodeDumlFrame(WAKE_FRAME))).toBe(WAKE_HEX);
  });

  it('puts the high length bits beside the version', () => {
    const bytes = encodeDumlFrame({
      ...WAKE_FRAME,
      payload: new Uint8Array(1010),
    });

    expect(formatHex(bytes.subarray(0, 3))).toBe('55ff07');
  });

  it('rejects a payload that exceeds the length field', () => {
    expect(() =>
      encodeDumlFrame({...WAKE_FRAME, payload: new Uint8Array(1011)}),
    ).toThrow('DUML frame length 1024 exceeds 1023 bytes');
  });
});

describe('decodeDumlFrame', () => {
  it('reads a captured frame', () => {
    expect(decodeDumlFrame(parseHex(WAKE_HEX))).toEqual(WAKE_FRAME);
  });

  it('reads a captured frame without a payload', () => {
    expect(
      decodeDumlFrame(parseHex('550d0433021bb0bb4007ab6633'))?.payload,
    ).toHaveLength(0);
  });

  it.each([
    ['no bytes', ''],
    ['a wrong start byte', '540f04a202f01bcb40002b04009ab9'],
    ['a wrong CRC8', '550f04a302f01bcb40002b04009ab9'],
    ['a wrong CRC16', '550f04a202f01bcb40002b04009ab8'],
    ['a missing byte', '550f04a202f01bcb40002b04009a'],
    ['an extra byte', '550f04a202f01bcb40002b04009ab900'],
  ])('returns null for %s', (_, hex) => {
    expect(decodeDumlFrame(parseHex(hex))).toBeNull();
  });
});

describe('scanFrames', () => {
  it('finds consecutive frames', () => {
    expect(scanFrames(parseHex(WAKE_HEX + WAKE_HEX)).frames).toEqual([
      WAKE_FRAME,
      WAKE_FRAME,
    ]);
  });

  it.each([
    ['noise', '0055ff55'],
    ['a corrupt frame', '550f04a202f01bcb40002b05009ab9'],
    ['the start of a longer frame', '554904930102'],
  ])('finds the frame behind %s', (_, prefix) => {
    expect(scanFrames(parseHex(prefix + WAKE_HEX))).toEqual({
      frames: [WAKE_FRAME],
      remainder: parseHex(''),
    });
  });

  it.each(['55', '550f04a202f0'])(
    'keeps the incomplete frame %s as the remainder',
    hex => {
      expect(
        formatHex(scanFrames(parseHex(`${WAKE_HEX}00${hex}`)).remainder),
      ).toBe(hex);
    },
  );
});
