import {INITIAL_TELEMETRY} from '../../telemetry';
import {findLockedExposure, shiftShutter} from './lockedExposure';

const shutterOptions = [
  '1/200',
  '1/160',
  '1/120',
  '1/100',
  '1/80',
  '1/60',
  '1/50',
];
const LOCKED = {iso: 400, shutter: '1/100', ev: 1, shutterOptions};

it('picks the listed ISO and shutter nearest to the applied ones', () => {
  const telemetry = {
    ...INITIAL_TELEMETRY,
    iso: 330,
    isoOptions: [100, 200, 400, 800],
    shutter: '1/95',
    shutterOptions,
    ev: 1,
  };

  expect(findLockedExposure(telemetry)).toEqual(LOCKED);
});

it('finds no exposure before the camera reports one', () => {
  expect(findLockedExposure(INITIAL_TELEMETRY)).toBeNull();
});

it.each([
  [1, '1/100'],
  [4 / 3, '1/80'],
  [2, '1/50'],
  [1 / 3, '1/160'],
])('gives EV %p, locked at EV 1, the shutter %s', (ev, shutter) => {
  expect(shiftShutter(LOCKED, ev)).toEqual({shutter, ev});
});

it.each([
  [3, {shutter: '1/50', ev: 2}],
  [-2, {shutter: '1/200', ev: 0}],
])('limits EV %p to the end of the shutter list', (ev, expected) => {
  expect(shiftShutter(LOCKED, ev)).toEqual(expected);
});
