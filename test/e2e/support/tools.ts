import type {Locator, Page} from '@playwright/test';

import {getButton} from './preview';

/** Switches each named tool in the Tools sheet, and closes the sheet. */
export async function toggleTools(page: Page, ...names: string[]) {
  await getButton(page, 'Tools').tap();
  for (const name of names) {
    await page.getByRole('switch', {name, exact: true}).tap();
  }
  await getButton(page, 'Close').tap();
}

export const setCameraPose = (page: Page, pose) =>
  page.evaluate(value => window.panbar.camera.setPose(value), pose);

/** Takes a screenshot of `locator` and returns its BT.709 luma codes, row by row. */
export async function readScreenshotLuma(
  locator: Locator,
): Promise<number[][]> {
  const page = locator.page();
  const screenshot = await page.screenshot({clip: await locator.boundingBox()});
  return page
    .evaluate(async base64 => {
      const image = new Image();
      image.src = `data:image/png;base64,${base64}`;
      await image.decode();
      const {width, height} = image;
      const context = new OffscreenCanvas(width, height).getContext('2d');
      context.drawImage(image, 0, 0);
      const {data} = context.getImageData(0, 0, width, height);
      const readLuma = offset =>
        Math.round(
          0.2126 * data[offset] +
            0.7152 * data[offset + 1] +
            0.0722 * data[offset + 2],
        );
      // Playwright transfers one string far faster than many numbers.
      return JSON.stringify(
        Array.from({length: height}, (_row, y) =>
          Array.from({length: width}, (_pixel, x) =>
            readLuma((y * width + x) * 4),
          ),
        ),
      );
    }, screenshot.toString('base64'))
    .then(JSON.parse);
}

export const readLiveViewLuma = (page: Page) =>
  readScreenshotLuma(page.getByRole('img', {name: 'Live view'}));
