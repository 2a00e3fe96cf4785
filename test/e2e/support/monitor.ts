import {expect, type Page} from '@playwright/test';

import {readStoreState} from './preview';
import {createTouchscreen} from './touch';

export const getSlider = (page: Page, name: string) =>
  page.getByRole('slider', {name, exact: true});

export const applyScenario = (page: Page, scenarioId: string) =>
  page.evaluate(id => window.panbar.applyScenario(id), scenarioId);

export const expectStoreState = (page: Page, expected) =>
  expect
    .poll(() => readStoreState(page), {intervals: [100]})
    .toMatchObject(expected);

/** The page point at fractions of the live view's width and height. */
export async function getLiveViewPoint(page: Page, fractionX, fractionY) {
  const {x, y, width, height} = await page
    .getByLabel('Live view', {exact: true})
    .boundingBox();
  return {x: x + width * fractionX, y: y + height * fractionY};
}

/** Presses `point` until the app reports the hold with a haptic tick, and keeps the finger down. */
export async function holdPoint(page: Page, point) {
  const touchscreen = await createTouchscreen(page);
  await page.evaluate(() => {
    window.panbar.device.haptics.playedEffects.length = 0;
  });
  await touchscreen.pressFingers(point);
  await page.waitForFunction(() =>
    window.panbar.device.haptics.playedEffects.includes('tick'),
  );
  return touchscreen;
}

/** Draws a tracking box around the balloon in the studio scene. */
export async function trackSubject(page: Page) {
  const touchscreen = await holdPoint(
    page,
    await getLiveViewPoint(page, 0.1, 0.1),
  );
  await touchscreen.moveFingers(await getLiveViewPoint(page, 0.3, 0.4));
  await touchscreen.releaseFingers();
}
