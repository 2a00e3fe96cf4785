import {expect, test} from '@playwright/test';

import version1 from '../fixtures/storage/version1.json';
import {waitForStableLayout} from './support/layout';
import {
  getPresetCard,
  openTab,
  openTabWithoutCamera,
  storePose,
} from './support/presets';
import {
  DEVICES,
  emulateDevice,
  getButton,
  openMonitor,
  openPreview,
} from './support/preview';

/** A landscape keyboard with its suggestion strip, on a screen 360 pt high. */
const KEYBOARD_HEIGHT = 230;

test('Acceptance 11: Persistence after restart, by reloading the page', async ({
  page,
}) => {
  await openMonitor(page);
  await storePose(page, 'A', {pan: 20, tilt: -10, zoom: 2});

  await openPreview(page);
  await getButton(page, 'Continue without a camera').click();
  await openTab(page, 'Presets');

  const card = getPresetCard(page, 'A');
  await expect(card).toContainText('20.0°Pan−10.0°Tilt2.0×Zoom');
  await expect(card.locator('img')).toHaveJSProperty('naturalWidth', 480);
});

test('the rename field and its buttons fit above the keyboard at 640x360', async ({
  page,
}) => {
  const {width, height} = DEVICES.smallLandscape;
  await page.addInitScript(
    text => localStorage.setItem('panbar:presetA', text),
    JSON.stringify(version1['panbar:presetA']),
  );
  await openTabWithoutCamera(page, 'Presets');
  await getButton(page, 'Rename A').click();

  // An Android Modal keeps its full height under the keyboard.
  await emulateDevice(page, DEVICES.smallLandscape);
  await waitForStableLayout(page);
  const dialog = await page.getByRole('alertdialog').boundingBox();
  expect(dialog.y + dialog.height).toBeLessThan(height - KEYBOARD_HEIGHT);

  await page.setViewportSize({width, height: height - KEYBOARD_HEIGHT});

  await expect(page.getByRole('textbox')).toBeInViewport({ratio: 1});
  await expect(getButton(page, 'Save')).toBeInViewport({ratio: 1});
});
