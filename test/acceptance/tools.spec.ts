import {expect, type Page, test} from '@playwright/test';

import {openMonitor} from '../e2e/support/preview';
import {
  readLiveViewLuma,
  setCameraPose,
  toggleTools,
} from '../e2e/support/tools';

const WINDOW_POSE = {pan: -48, tilt: 5};
const CODE_AT_95_IRE = 243;
const MAGNIFICATIONS = [1, 2, 2.4, 2.5, 2.6, 3];

/** Pairs each pixel of `magnified` with the pixel of `plain` that it shows at `magnification`. */
function pairPixels(plain: number[][], magnified: number[][], magnification) {
  const mapIndex = (index, length) =>
    Math.floor(length / 2 + (index + 0.5 - length / 2) / magnification);
  return magnified.flatMap((row, y) =>
    row.map((after, x) => ({
      before: plain[mapIndex(y, plain.length)][mapIndex(x, row.length)],
      after,
    })),
  );
}

const computeFraction = (items, isMatch) =>
  items.filter(isMatch).length / items.length;

async function measureOverlays(page: Page, plain: number[][]) {
  const magnified = await readLiveViewLuma(page);
  const matchFractions = MAGNIFICATIONS.map(magnification =>
    computeFraction(
      pairPixels(plain, magnified, magnification),
      ({before, after}) => Math.abs(before - after) < 12,
    ),
  );
  const pairs = pairPixels(plain, magnified, 2.5);
  const computeStripedFraction = (minimumCode, maximumCode) =>
    computeFraction(
      pairs.filter(
        ({before}) => before >= minimumCode && before <= maximumCode,
      ),
      ({before, after}) => after < before / 2,
    );
  return {
    magnification:
      MAGNIFICATIONS[matchFractions.indexOf(Math.max(...matchFractions))],
    stripedAboveThreshold: computeStripedFraction(CODE_AT_95_IRE + 3, 255),
    stripedBelowThreshold: computeStripedFraction(150, CODE_AT_95_IRE - 3),
  };
}

test('Acceptance 12: Tools overlays', async ({page}) => {
  await openMonitor(page);
  await setCameraPose(page, WINDOW_POSE);
  let plain: number[][];
  await expect(async () => {
    plain = await readLiveViewLuma(page);
    expect(
      computeFraction(plain.flat(), luma => luma > CODE_AT_95_IRE),
    ).toBeGreaterThan(0.1);
  }).toPass();

  await toggleTools(page, 'Zebra', 'Focus check');

  await expect
    .poll(() => measureOverlays(page, plain))
    .toEqual({
      magnification: 2.5,
      stripedAboveThreshold: expect.closeTo(0.5, 1),
      stripedBelowThreshold: expect.closeTo(0, 1),
    });
});
