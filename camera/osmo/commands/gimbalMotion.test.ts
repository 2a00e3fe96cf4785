import {formatRequest} from '../../../test/support/formatRequest';
import {
  createStickRequest,
  createTimedMoveRequest,
  INTERRUPT_MOVE_REQUEST,
  RECENTER_REQUEST,
  STOP_GIMBAL_REQUEST,
} from './gimbalMotion';

const LEVEL_ATTITUDE = {
  nativePitchDegrees: 180,
  panDegrees: 0,
  tiltDegrees: 0,
  gimbalMode: 'follow',
};

it.each([
  ['stop', STOP_GIMBAL_REQUEST, '04/01 04 00 00040000000400802200'],
  ['interrupt', INTERRUPT_MOVE_REQUEST, '04/14 04 00 0000000000000401'],
  ['recenter', RECENTER_REQUEST, '04/4c 04 40 fe08'],
])('encodes the %s request', (_, request, expected) => {
  expect(formatRequest(request)).toBe(expected);
});

it.each([
  [1, -0.5, 'ed020000260600802200'],
  [-9, 9, '26060000da0100802200'],
  [NaN, NaN, '00040000000400802200'],
])(
  'encodes stick pan %d and tilt %d within the accepted range',
  (pan, tilt, expected) => {
    expect(formatRequest(createStickRequest({pan, tilt}))).toBe(
      `04/01 04 00 ${expected}`,
    );
  },
);

it.each([
  [
    'sends tilt as native pitch',
    {},
    {pan: 20, tilt: 10},
    2000,
    'c8000000a4060514',
  ],
  [
    'wraps native pitch below level',
    {},
    {pan: 0, tilt: -10},
    2000,
    '000000005cf90514',
  ],
  [
    'follows a tilted handle',
    {nativePitchDegrees: 150},
    {pan: 0, tilt: 10},
    2000,
    '0000000078050514',
  ],
  [
    'sends pan unwrapped',
    {panDegrees: 170},
    {pan: -160, tilt: 0},
    2000,
    'd007000008070514',
  ],
  ['lasts at least 0.5 s', {}, {pan: 1, tilt: 0}, 0, '0a00000008070505'],
  ['stays within 120°/s', {}, {pan: 120, tilt: 0}, 500, 'b00400000807050a'],
])('a timed move %s', (_, attitude, target, durationMs, expected) => {
  const request = createTimedMoveRequest(
    {...LEVEL_ATTITUDE, ...attitude},
    target,
    durationMs,
  );

  expect(formatRequest(request)).toBe(`04/14 04 00 ${expected}`);
});

it.each([
  ['in FPV mode', {gimbalMode: 'fpv'}, {pan: 0, tilt: 0}],
  ['from a steep tilt', {tiltDegrees: 71}, {pan: 0, tilt: 0}],
  ['to a steep tilt', {}, {pan: 0, tilt: 71}],
  ['into the dead zone', {}, {pan: -60, tilt: 0}],
  ['over 180° of pan', {}, {pan: 180, tilt: 0}],
  ['to NaN', {}, {pan: NaN, tilt: 0}],
])('refuses a timed move %s', (_, attitude, target) => {
  expect(
    createTimedMoveRequest({...LEVEL_ATTITUDE, ...attitude}, target, 2000),
  ).toBeNull();
});
