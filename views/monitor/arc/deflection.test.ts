import {
  computeKnobOffset,
  computeStickInput,
  computeZoomInput,
} from './deflection';

it.each([
  ['is zero within the dead zone', {x: 0.06, y: -0.03}, {pan: 0, tilt: 0}],
  [
    'rises from the edge of the dead zone',
    {x: 0.53, y: 0},
    {pan: expect.closeTo(0.5), tilt: 0},
  ],
  ['does not tilt in a nearly level pan', {x: -1, y: 0.05}, {pan: -1, tilt: 0}],
  ['tilts up for a knob above the centre', {x: 0, y: -1}, {pan: 0, tilt: 1}],
])('the stick input %s', (_behaviour, knobOffset, expected) => {
  expect(computeStickInput(knobOffset)).toEqual(expected);
});

it('the knob stays on the rim for a finger beyond it', () => {
  expect(computeKnobOffset({x: 50, y: 50}, {x: 350, y: 450}, 50)).toEqual({
    x: 0.6,
    y: 0.8,
  });
});

it.each([
  [-40, 1],
  [21.25, 0.25],
  [45, 0],
  [100, -1],
])(
  'a touch at y = %d on a rocker 100 pt high zooms at %d',
  (touchY, expected) => {
    expect(computeZoomInput(touchY, 100)).toBeCloseTo(expected);
  },
);
