import {mapInputToDeflection} from './stickInput';

const DEFAULTS = {speedCurve: 'linear', invertPan: false, invertTilt: false};

it('raises the magnitude to the power 1.6 with the expo curve', () => {
  const settings = {...DEFAULTS, speedCurve: 'expo'};

  expect(
    mapInputToDeflection({pan: 0.5, tilt: -0.25}, settings, false),
  ).toEqual({
    pan: expect.closeTo(0.3299, 4),
    tilt: expect.closeTo(-0.1088, 4),
  });
});

it.each([
  ['no axis by default', {}, false, {pan: 0.5, tilt: 0.25}],
  ['pan with pan inversion', {invertPan: true}, false, {pan: -0.5, tilt: 0.25}],
  [
    'tilt with tilt inversion',
    {invertTilt: true},
    false,
    {pan: 0.5, tilt: -0.25},
  ],
  ['pan in selfie pose', {}, true, {pan: -0.5, tilt: 0.25}],
  [
    'no axis in selfie pose with pan inversion',
    {invertPan: true},
    true,
    {pan: 0.5, tilt: 0.25},
  ],
])('negates %s', (_title, changes, isSelfiePose, expected) => {
  const settings = {...DEFAULTS, ...changes};

  expect(
    mapInputToDeflection({pan: 0.5, tilt: 0.25}, settings, isSelfiePose),
  ).toEqual(expected);
});

it.each([
  [3, 1],
  [-Infinity, -1],
  [NaN, 0],
])('maps the out-of-range input %p to %p', (pan, expected) => {
  expect(mapInputToDeflection({pan, tilt: 0}, DEFAULTS, false).pan).toBe(
    expected,
  );
});
