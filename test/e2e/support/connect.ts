import {expect, type Page} from '@playwright/test';

import {waitForStableLayout} from './layout';
import {getButton, openPreview} from './preview';
import {createTouchscreen, getCenter, offsetPoint} from './touch';

export const openConnect = (page: Page, scenario = '') =>
  openPreview(page, `start=connect&scenario=${scenario}`);

/** Saves a profile of each simulated camera, last connected 1, 11 and 21 days ago. */
export const saveCameras = (page: Page) =>
  page.evaluate(() => {
    const {cameras, store} = window.panbar;
    cameras.forEach(({identity}, index) => {
      const date = new Date();
      date.setDate(date.getDate() - 1 - 10 * index);
      store.dispatch({
        type: 'cameraProfiles/saveCameraProfile',
        payload: {
          ...identity,
          wifiSsid: identity.name,
          lastConnectedAt: date.toISOString(),
        },
      });
    });
  });

export async function swipeRowOpen(page: Page, cameraName: string) {
  const start = await getCenter(getButton(page, new RegExp(`^${cameraName}`)));
  const touchscreen = await createTouchscreen(page);
  await touchscreen.pressFingers(start);
  await touchscreen.moveFingers(offsetPoint(start, -150, 0));
  // A pause and a 1 pt move release at almost no velocity. The velocity of unevenly timed moves can
  // close the row again, or start a fling, after which Chromium sends no click for the next tap.
  await waitForStableLayout(page);
  await touchscreen.moveFingers(offsetPoint(start, -151, 0));
  await touchscreen.releaseFingers();
  await expect(getButton(page, `Forget ${cameraName}`)).toBeVisible();
  await waitForStableLayout(page);
}
