import {readFileSync} from 'node:fs';

import {
  createFrame,
  findPoints,
  getColor,
  isLit,
} from '../../test/support/bitmaps';
import {decodeBitmap} from '../../test/support/images';
import {VECTORSCOPE_TARGETS} from '../vectorscopeTargets';
import {computeScopes} from './computeScopes';
import {fillScopeBins} from './fillScopeBins';

const REFERENCE_HISTOGRAM_HEIGHT = 2048;

const readFixture = name =>
  decodeBitmap(readFileSync(`test/fixtures/scopes/${name}.png`));

/** Returns the lit points of `bitmap` for which `other` is dark at every one of the offsets. */
const findUnmatchedPoints = (bitmap, other, xOffsets, yOffsets) =>
  findPoints(bitmap, isLit).filter(
    ({x, y}) =>
      !xOffsets.some(xOffset =>
        yOffsets.some(yOffset =>
          isLit(getColor(other, x + xOffset, y + yOffset)),
        ),
      ),
  );

function readReferenceBarHeights(name) {
  const {pixels} = readFixture(`${name}-histogram`);
  const barHeights = new Array(3 * 256).fill(0);
  for (let index = 0; index < pixels.length / 4; index++) {
    const channel = (index / (256 * REFERENCE_HISTOGRAM_HEIGHT)) | 0;
    barHeights[channel * 256 + (index % 256)] += pixels[index * 4] / 255;
  }
  return barHeights;
}

const convertToPolar = ({cb, cr}) => ({
  degrees: ((Math.atan2(cr, cb) * 180) / Math.PI + 360) % 360,
  radius: Math.hypot(cb, cr),
});

describe.each(['bars', 'ramp', 'studio'])('%s against ffmpeg', name => {
  const frame = readFixture(name);

  it('has the same waveform within 1 code in every column', () => {
    const reference = readFixture(`${name}-waveform`);

    const {waveform} = computeScopes(frame, ['waveform']);

    expect(findUnmatchedPoints(waveform, reference, [0], [-1, 0, 1])).toEqual(
      [],
    );
    expect(findUnmatchedPoints(reference, waveform, [0], [-1, 0, 1])).toEqual(
      [],
    );
  });

  it('has the same histogram at every code', () => {
    const histogram = new Uint32Array(3 * 256);

    fillScopeBins(frame, {waveform: null, histogram, vectorscope: null});

    const barHeights = [0, 256, 512].flatMap(offset => {
      const counts = [...histogram.subarray(offset, offset + 256)];
      const peakCount = Math.max(...counts);
      return counts.map(count =>
        Math.ceil((REFERENCE_HISTOGRAM_HEIGHT * count) / peakCount),
      );
    });
    expect(barHeights).toEqual(readReferenceBarHeights(name));
  });
});

// The bars are left out because their -I patch is outside the RGB gamut.
it.each(['ramp', 'studio'])(
  '%s has the vectorscope of ffmpeg within 1 code',
  name => {
    const reference = readFixture(`${name}-vectorscope`);
    const offsets = [-1, 0, 1];

    const {vectorscope} = computeScopes(readFixture(name), ['vectorscope']);

    expect(
      findUnmatchedPoints(vectorscope, reference, offsets, offsets),
    ).toEqual([]);
    expect(
      findUnmatchedPoints(reference, vectorscope, offsets, offsets),
    ).toEqual([]);
  },
);

describe.each([
  ['Yl', 73, 174.8],
  ['Cy', 101, 282.9],
  ['G', 128, 229.7],
  ['Mg', 156, 49.7],
  ['R', 183, 102.9],
  ['B', 210, 354.8],
])('the 75%% bar %s', (label, barX, expectedDegrees) => {
  const target = convertToPolar(
    VECTORSCOPE_TARGETS.find(candidate => candidate.label === label),
  );

  it(`has its target at ${expectedDegrees}°`, () => {
    expect(target.degrees).toBeCloseTo(expectedDegrees, 1);
  });

  it('is plotted within 1° and 2% of its target', () => {
    const barColor = getColor(readFixture('bars'), barX, 40);
    const frame = createFrame(() => barColor, {width: 1, height: 1});

    const {vectorscope} = computeScopes(frame, ['vectorscope']);

    const [{x, y}] = findPoints(vectorscope, isLit);
    const plotted = convertToPolar({cb: x - 127.5, cr: 127.5 - y});
    expect(Math.abs(plotted.degrees - target.degrees)).toBeLessThan(1);
    expect(Math.abs(plotted.radius / target.radius - 1)).toBeLessThan(0.02);
  });
});
