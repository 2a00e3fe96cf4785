import {formatRequest} from '../../../test/support/formatRequest';
import {parseHex} from '../../../test/support/hex';
import {MODEL_PROFILES} from '../models';
import {
  parseExposure,
  parseIsoOptions,
  parseShutterOptions,
} from './exposureValues';
import {
  parseImageEffect,
  parseLensState,
  parseVideoFormat,
} from './imageValues';
import {
  createSubscriptionRequest,
  parseSubscriptionPush,
} from './subscriptions';

const FOV_PUSH = parseHex(
  '02060000974800000000002100070063616d5f666f76000000000000100000300000001b000001000000c4540000',
);

it('reproduces a captured subscription request', () => {
  expect(
    formatRequest(createSubscriptionRequest('cam_video_param_v2', 51512)),
  ).toBe(
    '00/99 28 40 0202000038c900000000001800120063616d5f766964656f5f706172616d5f763200000000',
  );
});

it('splits a push into key and value', () => {
  expect(parseSubscriptionPush(FOV_PUSH)).toEqual({
    key: 'cam_fov',
    value: parseHex('00300000001b000001000000c4540000'),
  });
});

it.each([10, 20, 29, 45])('discards a push truncated to %d bytes', length => {
  expect(parseSubscriptionPush(FOV_PUSH.subarray(0, length))).toBeNull();
});

it('reads the configured and the applied exposure', () => {
  const value = parseHex(
    '00003c80000013010000000702c80010400600003c8000000000000064000000016501086400000001010000',
  );

  expect(parseExposure(value)).toEqual({
    exposureMode: 'auto',
    ev: 1,
    iso: 1600,
    isoSetting: 'auto',
    shutter: '1/60',
    shutterSetting: '1/60',
  });
});

it('reads a manual shutter of zero as not set', () => {
  const value = parseHex(
    '00000000000010010000000902c800108601000032800000000000006400000001d800026400000001010000',
  );

  expect(parseExposure(value)).toMatchObject({
    shutter: '1/50',
    shutterSetting: null,
  });
});

it('reads the lens state', () => {
  expect(parseLensState(parseHex('b1c6b5453ff714f73e00d9002c0ad900'))).toEqual({
    focusMode: 'AF-S',
    focusPoint: {x: expect.closeTo(0.772, 3), y: expect.closeTo(0.483, 3)},
    maximumZoom: 12,
    zoom: 1,
  });
});

it.each([
  [
    'Pocket 3',
    '00003d0006380005000638000000fefe',
    {
      colorMode: 'D-Log M',
      whiteBalanceMode: 'custom',
      whiteBalanceK: 5600,
      tint: 0,
    },
  ],
  [
    'Pocket 4 Pro',
    '00004100002b07fbff',
    {
      colorMode: 'D-Log2',
      whiteBalanceMode: 'auto',
      whiteBalanceK: 4300,
      tint: -5,
    },
  ],
])('reads the colour settings of a %s', (model, hex, expected) => {
  expect(parseImageEffect(parseHex(hex), MODEL_PROFILES[model])).toEqual(
    expected,
  );
});

it.each([
  ['10060000000201000101', {resolution: '4K', frameRate: 60}],
  ['6c030000000201000101', {resolution: '3K', frameRate: 30}],
  ['ffff', {resolution: null, frameRate: null}],
])('reads the video format %s as %j', (hex, expected) => {
  expect(parseVideoFormat(parseHex(hex))).toMatchObject(expected);
});

it.each([
  ['0108000006 030405060708', {isoOptions: [100, 200, 400, 800, 1600, 3200]}],
  ['0105000003 000a10', {isoOptions: [9600, 12800]}],
  ['0108000006 0304', {}],
])('reads the ISO list %s as %j', (hex, expected) => {
  expect(parseIsoOptions(parseHex(hex))).toEqual(expected);
});

it('reads the shutter list', () => {
  const value = parseHex('011300 0002000101001e0005 03 80be00 0c8005 010000');

  expect(parseShutterOptions(value)).toEqual({
    shutterOptions: ['1/16000', '1/12.5', '1'],
  });
});
