import {expect, type Page} from '@playwright/test';

/** Window sizes in points, with the safe-area insets of a typical device of that size. */
export const DEVICES = {
  portrait: {
    width: 390,
    height: 844,
    insets: {top: 47, right: 0, bottom: 34, left: 0},
  },
  landscape: {
    width: 844,
    height: 390,
    insets: {top: 0, right: 47, bottom: 21, left: 47},
  },
  smallPortrait: {
    width: 360,
    height: 640,
    insets: {top: 24, right: 0, bottom: 16, left: 0},
  },
  smallLandscape: {
    width: 640,
    height: 360,
    insets: {top: 0, right: 0, bottom: 16, left: 24},
  },
  tablet: {
    width: 1024,
    height: 768,
    insets: {top: 24, right: 0, bottom: 20, left: 0},
  },
};

export async function emulateDevice(page: Page, {width, height, insets}) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
  await page.setViewportSize({width, height});
}

/** Opens only the app. `query` holds the preview's URL parameters. */
export async function openPreview(
  page: Page,
  query = '',
  device = DEVICES.portrait,
) {
  await emulateDevice(page, device);
  await page.goto(`/dev/index.html?frame=off&${query}`);
  await page.waitForFunction(() => window.panbar !== undefined);
}

/** Locates within the screen that the user sees; hidden tabs stay mounted. */
export const getVisibleScreen = (page: Page) =>
  page.locator('.screen[data-visible=true]');

export const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', {name, exact: true});

export const readStoreState = (page: Page) =>
  page.evaluate(() => window.panbar.store.getState());

/** Opens the app connected to the simulated camera, and waits for the picture and telemetry. */
export async function openMonitor(
  page: Page,
  query = '',
  device = DEVICES.portrait,
) {
  await openPreview(page, `start=monitor&${query}`, device);
  await expect
    .poll(() => readStoreState(page), {intervals: [100]})
    .toMatchObject({
      connection: {status: 'streaming'},
      camera: {
        pan: expect.any(Number),
        zoom: expect.any(Number),
        ev: expect.any(Number),
      },
    });
}
