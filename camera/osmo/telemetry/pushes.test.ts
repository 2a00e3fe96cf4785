import {parseHex} from '../../../test/support/hex';
import {parseAttitude, parseFlipState} from './gimbalPushes';
import {parseTrackingBox} from './pictureCoordinates';
import {parseBattery, parseStatus, parseStorage} from './statusPushes';

describe('parseAttitude', () => {
  it.each([
    [
      'a Pocket 3 facing backward',
      '17f900006ef9800083f800013fcf1a006b040000070005001d72c63c45d7c93d6fad7ebff9611d3b000000000000000000',
      [-176.9, -168.2, 191.8, -0.7],
    ],
    [
      'a Pocket 4 Pro tilted up',
      'f606000006008600faff00020e6dbe041eba0000eaff0400ea71193910f57f3f41c41b3c7f917fbc00000000010000000000',
      [178.2, 0.6, 0.6, 2.2],
    ],
    [
      'a level Pocket 4 Pro',
      '0807000000008600000000020219cd05b3c5000000000200aa10d73532d7763f15bb873e1fb8b43600000000010000000000',
      [180, 0, 0, 0],
    ],
  ])(
    'reads %s',
    (_, hex, [nativePitchDegrees, yawDegrees, panDegrees, tiltDegrees]) => {
      expect(parseAttitude(parseHex(hex))).toEqual({
        nativePitchDegrees,
        yawDegrees,
        panDegrees,
        tiltDegrees,
        gimbalMode: 'follow',
      });
    },
  );

  it.each([0, 48, 51])('discards a payload of %d bytes', length => {
    expect(parseAttitude(new Uint8Array(length))).toBeNull();
  });
});

it.each([
  ['0000080000', false],
  ['0000480000', true],
  ['0000', null],
])('reads the flip state %s as %s', (hex, expected) => {
  expect(parseFlipState(parseHex(hex))).toBe(expected);
});

describe('parseStatus', () => {
  const STATUS_HEX =
    '010480000100000000000000000000000000000000000000000000000000000002460000010000000000000000000000000000000000000000010000';

  it('reads an idle camera', () => {
    expect(parseStatus(parseHex(STATUS_HEX))).toEqual({
      recordState: 'idle',
      overheat: false,
      isPlayback: false,
      remainingSeconds: 0,
      elapsedSeconds: 0,
      shootingMode: 'video',
    });
  });

  it.each([
    ['41', 0, {recordState: 'starting'}],
    ['81', 0, {recordState: 'recording'}],
    ['c1', 0, {recordState: 'stopping'}],
    ['82', 2, {overheat: true}],
    ['40', 3, {isPlayback: true}],
    ['100e0000', 17, {remainingSeconds: 3600}],
    ['2c01', 29, {elapsedSeconds: 300}],
    ['28', 57, {shootingMode: 'lowLight'}],
    ['ff', 57, {shootingMode: null}],
  ])('reads %s at offset %d as %j', (hex, offset, expected) => {
    const payload = parseHex(STATUS_HEX);
    payload.set(parseHex(hex), offset);

    expect(parseStatus(payload)).toMatchObject(expected);
  });
});

it.each([
  ['a card', '001201000001b9db0100230a0100000000004e180000', true],
  ['no card', '00120100000200000000000000000000000000000000', false],
  [
    'only internal storage',
    `${'00'.repeat(24)}b9db0100${'00'.repeat(12)}`,
    true,
  ],
])('reads the storage of a camera with %s', (_, hex, hasStorage) => {
  expect(parseStorage(parseHex(hex))).toEqual({hasStorage});
});

it('reads the battery', () => {
  const payload = parseHex(
    '0086100000ce01000000000000000000003601005800000000000020040000000101',
  );

  expect(parseBattery(payload)).toEqual({batteryPct: 88, isCharging: true});
});

it('reads a tracking box', () => {
  expect(
    parseTrackingBox(
      parseHex('0000000000a041 8510053f c54cc53e c0883f3e ca30ca3e'),
    ),
  ).toEqual({
    centerX: expect.closeTo(0.52, 3),
    centerY: expect.closeTo(0.385, 3),
    width: expect.closeTo(0.187, 3),
    height: expect.closeTo(0.395, 3),
  });
});

it('discards a tracking box that holds NaN', () => {
  expect(
    parseTrackingBox(
      parseHex('0000000000a041 ffffffff c54cc53e c0883f3e ca30ca3e'),
    ),
  ).toBeNull();
});
