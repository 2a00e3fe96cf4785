import {getDeflectionForSpeed, getSpeedForDeflection} from './stickSpeed';

const TABLE = [
  {deflection: 0, degreesPerSecond: 0},
  {deflection: 0.5, degreesPerSecond: 10},
  {deflection: 1, degreesPerSecond: 40},
];

it.each([
  [0, 0],
  [0.25, 5],
  [0.5, 10],
  [-0.75, -25],
  [1, 40],
])('converts between deflection %p and %p°/s', (deflection, speed) => {
  expect(getSpeedForDeflection(TABLE, deflection)).toBe(speed);
  expect(getDeflectionForSpeed(TABLE, speed)).toBe(deflection);
});

it('gives full deflection for a speed beyond the table', () => {
  expect(getDeflectionForSpeed(TABLE, -100)).toBe(-1);
});
