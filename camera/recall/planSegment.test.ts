import {planSegment} from './planSegment';

const START = {pan: -45, tilt: 0};

it.each([
  [
    {pan: 55, tilt: 30},
    {pan: 55, tilt: 30},
  ],
  [
    {pan: 155, tilt: 30},
    {pan: 55, tilt: 15},
  ],
  [
    {pan: 225, tilt: 30},
    {pan: 45, tilt: 10},
  ],
])('ends the first segment toward %j at %j', (target, expected) => {
  expect(planSegment(START, target, 0).end).toEqual(expected);
});

it.each([
  ['at least 500 ms', -44, 0, 500],
  ['the time for 80°/s, rounded up to 100 ms', 55, 0, 1300],
  ['the requested time', 55, 4000, 4000],
  ['its share of the requested time', 155, 8000, 4000],
])('gives a segment %s', (_title, pan, totalDurationMs, expected) => {
  expect(planSegment(START, {pan, tilt: 0}, totalDurationMs).durationMs).toBe(
    expected,
  );
});
