import {findPoints, getColor, isLit} from '../../../test/support/bitmaps';
import {drawPicture} from '../../../test/support/drawPicture';

const PURPLE = [142, 59, 217];
const BLUE = [47, 107, 255];
const GREEN = [52, 199, 89];
const PINK = [255, 143, 184];
const YELLOW = [255, 224, 48];
const RED = [255, 59, 48];

const findBlackPoints = bitmap => findPoints(bitmap, color => !isLit(color));

/** A clipped 2×2 square on mid grey. */
const createHighlight = left => (x, y) =>
  [left, left + 1].includes(x) && [4, 5].includes(y) ? 255 : 120;

describe('zebra', () => {
  it.each([
    [70, 178, 0],
    [70, 179, 200],
    [95, 242, 0],
    [95, 243, 200],
    [100, 254, 0],
    [100, 255, 200],
  ])(
    'at %i IRE, stripes code %i on %i of 400 pixels',
    async (zebraIre, code, expectedCount) => {
      const view = await drawPicture(() => code, {zebra: true, zebraIre});

      expect(findBlackPoints(view)).toHaveLength(expectedCount);
    },
  );

  it.each([
    ['green', [0, 255, 0], 200],
    ['magenta', [255, 0, 255], 0],
  ])(
    'compares the BT.709 luma of %s with 70 IRE',
    async (_name, color, expectedCount) => {
      const view = await drawPicture(() => color, {zebra: true, zebraIre: 70});

      expect(findBlackPoints(view)).toHaveLength(expectedCount);
    },
  );

  it.each([10, 12, 14, 16, 18])(
    'marks a 2×2 clipped highlight at x = %i',
    async left => {
      const view = await drawPicture(createHighlight(left), {zebra: true});

      expect(findBlackPoints(view)).not.toEqual([]);
    },
  );

  it.each([
    ['the whole picture', null],
    ['focus check', {x: 0, y: 0}],
  ])(
    'draws diagonal stripes 5 points wide on %s',
    async (_name, focusCheckCenter) => {
      const view = await drawPicture(
        () => 255,
        {zebra: true},
        {focusCheckCenter},
      );

      const readRow = row =>
        findBlackPoints(view)
          .filter(({x, y}) => y === row && x < 10)
          .map(({x}) => x);
      expect(readRow(0)).toEqual([4, 5, 6, 7, 8]);
      expect(readRow(1)).toEqual([3, 4, 5, 6, 7]);
    },
  );
});

describe('false color', () => {
  it.each([
    [0, PURPLE],
    [6, PURPLE],
    [7, BLUE],
    [10, BLUE],
    [11, [11, 11, 11]],
    [96, [96, 96, 96]],
    [97, GREEN],
    [107, GREEN],
    [108, [108, 108, 108]],
    [132, [132, 132, 132]],
    [133, PINK],
    [142, PINK],
    [143, [143, 143, 143]],
    [247, [247, 247, 247]],
    [248, YELLOW],
    [252, YELLOW],
    [253, RED],
    [255, RED],
  ])('shows code %i as %j', async (code, expectedColor) => {
    const view = await drawPicture(() => code, {falseColor: true});

    expect(getColor(view, 20, 5)).toEqual(expectedColor);
  });

  it('shows a colour outside every band as its luma', async () => {
    const view = await drawPicture(() => [255, 0, 0], {falseColor: true});

    expect(getColor(view, 20, 5)).toEqual([54, 54, 54]);
  });

  it('replaces zebra', async () => {
    const view = await drawPicture(() => 255, {falseColor: true, zebra: true});

    expect(findPoints(view, color => String(color) !== String(RED))).toEqual(
      [],
    );
  });

  it.each([8, 9, 10, 11])(
    'tints a 2×2 clipped highlight at x = %i in a view a quarter of the stream size',
    async left => {
      const view = await drawPicture(
        createHighlight(left),
        {falseColor: true},
        {streamSize: {width: 40, height: 12}, viewSize: {width: 10, height: 3}},
      );

      expect(findPoints(view, ([red, green]) => red - green > 40)).toHaveLength(
        1,
      );
    },
  );
});
