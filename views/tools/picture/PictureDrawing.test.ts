import {overlayShader} from '../../../scopes/shaders/overlayShader';
import {
  createFrame,
  findPoints,
  getColor,
  isLit,
} from '../../../test/support/bitmaps';
import {drawPicture} from '../../../test/support/drawPicture';

const PILLARBOX = {
  streamSize: {width: 36, height: 64},
  viewSize: {width: 100, height: 64},
};

const getGradient = (x, y) => [x * 6, y * 25, 255];

const findLitColumns = (view, row) =>
  findPoints(view, isLit)
    .filter(({y}) => y === row)
    .map(({x}) => x);

it('draws the frame unchanged and runs no shader while no tool is on', async () => {
  const makeShader = jest.spyOn(overlayShader, 'makeShaderWithChildren');

  const view = await drawPicture(getGradient, {});

  expect([...view.pixels]).toEqual([
    ...createFrame(getGradient, {width: 40, height: 10}).pixels,
  ]);
  expect(makeShader).not.toHaveBeenCalled();
});

it('flips a mirrored picture horizontally', async () => {
  const view = await drawPicture(getGradient, {}, {isMirrored: true});

  expect(getColor(view, 0, 1)).toEqual([234, 25, 255]);
});

it('draws no overlay without a frame', async () => {
  const view = await drawPicture(null, {falseColor: true});

  expect(findPoints(view, isLit)).toEqual([]);
});

it('keeps a magnified portrait picture and its overlay off the black bars', async () => {
  const view = await drawPicture(
    () => 0,
    {falseColor: true},
    {...PILLARBOX, focusCheckCenter: {x: 0.5, y: 0.5}},
  );

  const columns = findLitColumns(view, 30);
  expect([columns[0], columns.at(-1)]).toEqual([32, 67]);
});

describe('grid', () => {
  it('divides the picture, not the view, into thirds', async () => {
    const view = await drawPicture(() => 0, {grid: true}, PILLARBOX);

    expect(findLitColumns(view, 5)).toEqual([43, 44, 55, 56]);
  });

  it('ends its lines at the black bars', async () => {
    const view = await drawPicture(() => 0, {grid: true}, PILLARBOX);

    expect(findLitColumns(view, 21)).toHaveLength(36);
  });

  it('draws only a cross at the centre', async () => {
    const view = await drawPicture(
      () => 0,
      {grid: true, gridType: 'center'},
      PILLARBOX,
    );

    expect(findLitColumns(view, 5)).toEqual([]);
    expect(findLitColumns(view, 20)).toEqual([49, 50]);
    expect(findLitColumns(view, 32)).toHaveLength(32);
  });
});
