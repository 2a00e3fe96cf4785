import {
  createFrame,
  findPoints,
  getColor,
  isLit,
} from '../../test/support/bitmaps';
import {computeScopes} from './computeScopes';

const computeScope = (kind, getPixelColor, size?) =>
  computeScopes(createFrame(getPixelColor, size), [kind])[kind];

it('computes only the requested scopes', () => {
  const bitmaps = computeScopes(
    createFrame(() => 128),
    ['histogram'],
  );

  expect(bitmaps).toEqual({
    waveform: null,
    histogram: expect.objectContaining({width: 256}),
    vectorscope: null,
  });
});

describe('waveform', () => {
  it.each([
    ['black', 0, 255],
    ['white', 255, 0],
  ])('plots a %s frame on one row', (_name, level, expectedRow) => {
    const waveform = computeScope('waveform', () => level);

    const rows = findPoints(waveform, isLit).map(({y}) => y);
    expect(rows).toEqual(new Array(256).fill(expectedRow));
  });

  it('has one column per column of a portrait frame', () => {
    const waveform = computeScope('waveform', x => x, {
      width: 144,
      height: 256,
    });

    expect(waveform.width).toBe(144);
    expect(findPoints(waveform, isLit)[0]).toEqual({x: 143, y: 112});
  });

  it('is brighter where more samples share a level', () => {
    const waveform = computeScope(
      'waveform',
      (_x, y) => [255, 254, 254][y] ?? 253,
    );

    const densities = [0, 1, 2].map(row => getColor(waveform, 0, row)[0]);
    expect(densities).toEqual([16, 32, 255]);
  });
});

describe('vectorscope', () => {
  it.each([
    ['blue', [0, 0, 255], {x: 255, y: 139}],
    ['yellow', [255, 255, 0], {x: 0, y: 116}],
    ['red', [255, 0, 0], {x: 98, y: 0}],
    ['cyan', [0, 255, 255], {x: 157, y: 255}],
  ])('plots fully saturated %s at its edge', (_name, color, expectedPoint) => {
    const vectorscope = computeScope('vectorscope', () => color, {
      width: 1,
      height: 1,
    });

    expect(findPoints(vectorscope, isLit)).toEqual([expectedPoint]);
  });
});

describe('histogram', () => {
  it('keeps other levels visible beside a spike of half the picture', () => {
    const histogram = computeScope('histogram', (x, y) => (y < 72 ? 200 : x));

    expect(getColor(histogram, 200, 0)).toEqual([255, 255, 255]);
    expect(getColor(histogram, 100, 0)).toEqual([85, 85, 85]);
  });

  it('flags each channel at the end where it clips', () => {
    const histogram = computeScope('histogram', () => [255, 128, 0]);

    expect(getColor(histogram, 0, 1)).toEqual([0, 0, 255]);
    expect(getColor(histogram, 255, 1)).toEqual([255, 0, 0]);
  });

  it.each([
    [36, [0, 0, 0]],
    [37, [255, 255, 255]],
  ])(
    'flags clipping from 0.1%% of the samples: %i',
    (clippedCount, expected) => {
      const histogram = computeScope('histogram', (x, y) =>
        y === 0 && x < clippedCount ? 255 : 254,
      );

      expect(getColor(histogram, 255, 1)).toEqual(expected);
    },
  );
});
