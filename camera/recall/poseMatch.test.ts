import {isPoseMatch} from './poseMatch';

const TARGET = {pan: 180, tilt: -10, zoom: 2};

it.each([
  ['the error of a closed-loop recall', {pan: 179.7, tilt: -10.4}, true],
  ['a pan on the other side of 180°', {pan: -179.8}, true],
  ['a rounded zoom', {zoom: 2.01}, true],
  ['a pan 1° away', {pan: 179}, false],
  ['a tilt 1° away', {tilt: -9}, false],
  ['a zoom 0.1× away', {zoom: 2.1}, false],
])('matches %s: %j is %p', (_title, changes, expected) => {
  expect(isPoseMatch({...TARGET, ...changes}, TARGET)).toBe(expected);
});
