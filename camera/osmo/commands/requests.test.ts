import {formatRequest} from '../../../test/support/formatRequest';
import {parseHex} from '../../../test/support/hex';
import {
  ENABLE_LIVE_VIEW_REQUESTS,
  EXIT_PLAYBACK_FALLBACK_REQUESTS,
  EXIT_PLAYBACK_REQUEST,
} from '../live-view/liveViewRequests';
import * as settings from './cameraSettings';
import * as focus from './focusAndTracking';
import * as gimbal from './gimbalSettings';
import {parseReplyStatus} from './replyStatus';
import {createZoomRequest, STOP_ZOOM_REQUEST} from './zoom';

const BOX = {centerX: 0.5, centerY: 0.25, width: 0.125, height: 1};

it.each([
  [
    'auto exposure',
    settings.createExposureModeRequest('auto'),
    '02/1e 01 40 0100',
  ],
  [
    'manual exposure',
    settings.createExposureModeRequest('manual'),
    '02/1e 01 40 0400',
  ],
  ['EV -3', settings.createEvRequest(-3), '02/2e 01 40 07'],
  ['EV +0.7', settings.createEvRequest(0.7), '02/2e 01 40 12'],
  ['auto ISO', settings.createIsoRequest('auto'), '02/2a 01 40 00'],
  ['ISO 400', settings.createIsoRequest(400), '02/2a 01 40 05'],
  ['ISO 9600', settings.createIsoRequest(9600), '02/2a 01 40 10'],
  [
    '1/16000 s',
    settings.createShutterRequest('1/16000'),
    '02/28 01 40 0180be00000040',
  ],
  [
    '1/6.25 s',
    settings.createShutterRequest('1/6.25'),
    '02/28 01 40 01068019000040',
  ],
  ['4 s', settings.createShutterRequest('4'), '02/28 01 40 01040000000040'],
  [
    '2000 K',
    settings.createWhiteBalanceRequest(2000, 15),
    '02/2c 01 40 0614000f00',
  ],
  [
    'auto white balance',
    settings.createWhiteBalanceRequest('auto', -2),
    '02/2c 01 40 000000feff',
  ],
  ['AF-S', settings.createFocusModeRequest('AF-S'), '02/24 01 40 01'],
  ['AF-C', settings.createFocusModeRequest('AF-C'), '02/24 01 40 02'],
  ['record', settings.createRecordRequest(true, 'video'), '02/02 01 40 01'],
  [
    'a timelapse stop',
    settings.createRecordRequest(false, 'timelapse'),
    '02/01 01 40 00',
  ],
  [
    '4K 25',
    settings.createVideoFormatRequest({resolutionCode: 0x10, frameRateCode: 2}),
    '02/18 01 40 1002000000',
  ],
  ['zoom 1', createZoomRequest(1), '02/b8 01 40 0a4ed900'],
  ['zoom 4', createZoomRequest(4), '02/b8 01 40 0a4e6403'],
  ['the zoom stop', STOP_ZOOM_REQUEST, '02/b8 01 40 ff000000'],
  ['spot metering', focus.SPOT_METERING_REQUEST, '02/22 01 40 02'],
  [
    'a tracking box',
    focus.createTrackingRequest(BOX, 2),
    '02/a6 01 40 01000002000000003f0000803e0000003e0000803f',
  ],
  [
    'the end of tracking',
    focus.CLEAR_TRACKING_REQUEST,
    `02/a6 01 40 ${'00'.repeat(21)}`,
  ],
  ['the tracking poll', focus.READ_TRACKING_LOCK_REQUEST, '02/a5 01 40 00'],
  [
    'the gimbal read',
    gimbal.READ_GIMBAL_PARAMETERS_REQUEST,
    '04/50 04 40 010405',
  ],
  [
    'the Selfie Flip read',
    gimbal.READ_SELFIE_FLIP_REQUEST,
    '02/8e 01 40 00013800',
  ],
  ['the end of playback', EXIT_PLAYBACK_REQUEST, '02/0c 01 40 01010000'],
])('encodes %s', (_, request, expected) => {
  expect(formatRequest(request)).toBe(expected);
});

it.each([
  ['EV 3.5', settings.createEvRequest(3.5)],
  ['EV NaN', settings.createEvRequest(NaN)],
  ['ISO 390', settings.createIsoRequest(390)],
  ['shutter "fast"', settings.createShutterRequest('fast')],
  ['shutter 1/0', settings.createShutterRequest('1/0')],
  ['shutter 1/40000', settings.createShutterRequest('1/40000')],
  ['1900 K', settings.createWhiteBalanceRequest(1900, 0)],
  ['zoom 0.5', createZoomRequest(0.5)],
  ['zoom NaN', createZoomRequest(NaN)],
  ['focus at NaN', focus.createFocusPointRequests({x: NaN, y: 0})],
  [
    'an infinite box',
    focus.createTrackingRequest({...BOX, width: Infinity}, 1),
  ],
])('has no request for %s', (_, request) => {
  expect(request).toBeNull();
});

it('encodes the focus steps with the point clamped to the picture', () => {
  expect(
    focus.createFocusPointRequests({x: 0.5, y: 1.2}).map(formatRequest),
  ).toEqual([
    `02/30 01 40 0000003f0000803f${'00'.repeat(13)}`,
    '02/68 01 40 08',
    `02/32 01 40 000201000000003f0000803f${'00'.repeat(8)}`,
  ]);
});

it('encodes one request for each gimbal setting', () => {
  const requests = gimbal.createGimbalSettingRequests({
    mode: 'follow',
    speed: 'slow',
    isTiltLocked: false,
  });

  expect(requests.map(formatRequest)).toEqual([
    '04/4c 04 40 0208',
    '04/50 04 40 00050102',
    '04/50 04 40 00040100',
  ]);
});

it('encodes the live view request', () => {
  expect(ENABLE_LIVE_VIEW_REQUESTS.map(formatRequest)).toEqual([
    '02/68 01 40 08',
    '09/a8 08 40 00040200000000000000',
  ]);
});

it('encodes the playback fallback sequence', () => {
  const start = '01/01 01 00 0100000000040000000501';
  const enable = '09/a8 41 40 00040200000000000000';
  const idle = '01/01 01 00 0000000000040000000401';

  expect(EXIT_PLAYBACK_FALLBACK_REQUESTS.map(formatRequest)).toEqual([
    ...[start, enable, start, enable],
    ...[start, start, start, start, start],
    ...[idle, idle, idle, idle],
  ]);
});

it.each([
  [
    '0001040101050100',
    gimbal.parseGimbalParameters,
    {isTiltLocked: true, speed: 'fast'},
  ],
  ['00010401', gimbal.parseGimbalParameters, null],
  ['00000138000101', gimbal.parseSelfieFlip, true],
  ['00000138000100', gimbal.parseSelfieFlip, false],
  ['00010000', focus.parseTrackingLock, true],
  ['00000000', focus.parseTrackingLock, false],
])('parses the reply %s with %p', (hex, parseReply, expected) => {
  expect(parseReply(parseHex(hex))).toEqual(expected);
});

it.each([
  [0x00, 'accepted'],
  [0xe0, 'unsupported'],
  [0xd9, 'wrongState'],
  [0xe3, 'invalidValue'],
  [0xe8, 'cardMissing'],
  [0xe9, 'cardFull'],
  [0xea, 'cardFaulty'],
])('reads status %d as %s', (status, expected) => {
  expect(parseReplyStatus(status, false)).toBe(expected);
});

it('does not report a command as unsupported during playback', () => {
  expect(parseReplyStatus(0xe0, true)).toBe('wrongState');
});
