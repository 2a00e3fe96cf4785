import {findPoints, getColor} from '../../../test/support/bitmaps';
import {drawPicture} from '../../../test/support/drawPicture';

const PEAKING_RED = [255, 32, 32];

const getSharpEdge = x => (x < 10 ? 100 : 255);
const getBlurredEdge = x => 100 + 155 * Math.min(Math.max((x - 6) / 8, 0), 1);

const findPeakedColumns = view =>
  findPoints(view, color => String(color) === String(PEAKING_RED))
    .filter(({y}) => y === 5)
    .map(({x}) => x);

it('marks both sides of a sharp edge, and not the border of the picture', async () => {
  const view = await drawPicture(getSharpEdge, {peaking: true});

  expect(findPeakedColumns(view)).toEqual([9, 10]);
});

it('marks a horizontal edge', async () => {
  const view = await drawPicture((_x, y) => (y < 5 ? 100 : 255), {
    peaking: true,
  });

  expect(findPeakedColumns(view)).toHaveLength(40);
});

it('leaves the same edge unmarked when it is blurred', async () => {
  const view = await drawPicture(getBlurredEdge, {peaking: true});

  expect(findPeakedColumns(view)).toEqual([]);
});

it.each([
  ['low', [29, 30]],
  ['mid', [19, 20, 29, 30]],
  ['high', [9, 10, 19, 20, 29, 30]],
])(
  'at %s sensitivity, marks columns %j of three growing steps',
  async (peakingLevel, expectedColumns) => {
    const getSteps = x => [0, 45, 110, 220][Math.floor(x / 10)];

    const view = await drawPicture(getSteps, {peaking: true, peakingLevel});

    expect(findPeakedColumns(view)).toEqual(expectedColumns);
  },
);

it.each([
  ['blue', [32, 128, 255]],
  ['white', [255, 255, 255]],
])('marks in %s', async (peakingColor, expectedColor) => {
  const view = await drawPicture(getSharpEdge, {peaking: true, peakingColor});

  expect(getColor(view, 9, 5)).toEqual(expectedColor);
});

it.each([
  ['zebra', [0, 0, 0]],
  ['falseColor', [255, 59, 48]],
])('combines with %s', async (tool, expectedHighlightColor) => {
  const view = await drawPicture(getSharpEdge, {peaking: true, [tool]: true});

  expect(findPeakedColumns(view)).toEqual([9, 10]);
  expect(getColor(view, 21, 5)).toEqual(expectedHighlightColor);
});

it.each([
  ['mirroring', {isMirrored: true}, [58, 59, 60, 61]],
  [
    'focus check',
    {focusCheckCenter: {x: 0, y: 0.5}},
    [45, 46, 47, 48, 49, 50, 51, 52, 53, 54],
  ],
  [
    'both',
    {isMirrored: true, focusCheckCenter: {x: 0, y: 0.5}},
    [25, 26, 27, 28, 29, 30, 31, 32, 33, 34],
  ],
])('stays on the edge under %s', async (_name, options, expectedColumns) => {
  const view = await drawPicture(
    getSharpEdge,
    {peaking: true},
    {viewSize: {width: 80, height: 20}, ...options},
  );

  expect(findPeakedColumns(view)).toEqual(expectedColumns);
});
