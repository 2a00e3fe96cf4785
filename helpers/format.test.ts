import {formatDegrees, formatEv} from './format';

describe('formatEv', () => {
  it.each([
    [2 / 3, '+0.7'],
    [-1 / 3, '−0.3'],
    [-1, '−1.0'],
    [0, '0.0'],
    [-0, '0.0'],
    [null, '—'],
  ])('formats %p as %s', (ev, expected) => {
    expect(formatEv(ev)).toBe(expected);
  });
});

describe('formatDegrees', () => {
  it.each([
    [20, '20.0°'],
    [-17.5, '−17.5°'],
    [-0.04, '0.0°'],
  ])('formats %p as %s', (degrees, expected) => {
    expect(formatDegrees(degrees)).toBe(expected);
  });
});
