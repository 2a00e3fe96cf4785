import {formatElapsedTime, formatRemainingTime} from './recordingText';

it.each([
  [0, '00:00'],
  [761, '12:41'],
  [3605, '1:00:05'],
])('formats %i s elapsed as %s', (seconds, expected) => {
  expect(formatElapsedTime(seconds)).toBe(expected);
});

it.each([
  [59, '59s'],
  [599, '9m'],
  [7500, '2h 05m'],
])('formats %i s remaining as %s', (seconds, expected) => {
  expect(formatRemainingTime(seconds)).toBe(expected);
});
