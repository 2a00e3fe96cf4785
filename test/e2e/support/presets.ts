import {expect, type Page} from '@playwright/test';

import {
  getButton,
  getVisibleScreen,
  openPreview,
  readStoreState,
} from './preview';

export const openTab = (page: Page, name: string) =>
  page.getByRole('tab', {name}).click();

export async function openTabWithoutCamera(page: Page, name: string) {
  await openPreview(page, 'start=connect');
  await getButton(page, 'Continue without a camera').click();
  await openTab(page, name);
}

export const getPresetCard = (page: Page, slot: string) =>
  page.getByRole('group', {name: `Preset ${slot}`});

/** Moves the simulated camera to `pose` by hand and presses the store button on Monitor. */
export async function storePose(page: Page, slot: string, pose) {
  await page.evaluate(newPose => window.panbar.camera.setPose(newPose), pose);
  await expect
    .poll(() => readStoreState(page), {intervals: [100]})
    .toMatchObject({camera: {...pose, zoom: expect.closeTo(pose.zoom, 1)}});
  await getButton(page, `Store ${slot}`).click();
  await expect(
    getVisibleScreen(page).getByText(`Saved to ${slot}`),
  ).toBeVisible();
}
