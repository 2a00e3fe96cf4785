import {findNearestOption, parseShutterSeconds, roundEv} from './stops';

it.each([
  [0.7, 2 / 3],
  [1 / 3 + 1 / 3 + 1 / 3 + 1 / 3 + 1 / 3 + 1 / 3, 2],
  [-0.1, 0],
  [3.4, 3],
  [-9, -3],
  [NaN, 0],
])('rounds EV %p to %p', (ev, expected) => {
  expect(roundEv(ev)).toBe(expected);
});

it.each([
  ['1/50', 0.02],
  ['1/12.5', 0.08],
  ['4', 4],
])('parses the shutter %s as %p s', (shutter, expected) => {
  expect(parseShutterSeconds(shutter)).toBe(expected);
});

it('measures the nearest option in stops, not linearly', () => {
  expect(findNearestOption([400, 800, 1600], 580, Number)).toBe(800);
});
