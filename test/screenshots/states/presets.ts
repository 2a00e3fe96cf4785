import {expect, type Page} from '@playwright/test';

import {
  openTab,
  openTabWithoutCamera,
  storePose,
} from '../../e2e/support/presets';
import {
  getButton,
  openMonitor,
  readStoreState,
} from '../../e2e/support/preview';
import type {ScreenState} from '../ScreenState';
import {scrollToHeading} from '../scrollToHeading';

const toggleSwitch = (page: Page, name: string) =>
  page.getByRole('switch', {name, exact: true}).click();

async function renamePreset(page: Page, slot: string, label: string) {
  await getButton(page, `Rename ${slot}`).click();
  await page.getByRole('textbox').fill(label);
  await getButton(page, 'Save').click();
}

async function openWithTwoPresets(page: Page) {
  await openMonitor(page);
  await storePose(page, 'B', {pan: -17.5, tilt: -6, zoom: 2});
  await storePose(page, 'A', {pan: 0, tilt: -2, zoom: 1});
  await openTab(page, 'Presets');
  await renamePreset(page, 'A', 'Wide');
  await renamePreset(page, 'B', 'Host');
}

/** Fills C with the widest values: every extra and a 12-character label. */
async function storeWidestPreset(page: Page) {
  await page.evaluate(() =>
    Object.assign(window.panbar.camera.settings, {
      exposureMode: 'manual',
      ev: 2 / 3,
      iso: 12800,
      shutter: '1/1600',
      whiteBalance: 4300,
    }),
  );
  for (const name of [
    'AF-S refocus',
    'Shutter',
    'White balance',
    'ISO',
    'EV',
  ]) {
    await toggleSwitch(page, name);
  }
  await expect
    .poll(() => readStoreState(page))
    .toMatchObject({
      camera: {exposureMode: 'manual', whiteBalanceMode: 'custom'},
    });
  await openTab(page, 'Monitor');
  await storePose(page, 'C', {pan: 17, tilt: -10, zoom: 2});
  await openTab(page, 'Presets');
  await renamePreset(page, 'C', 'Guest medium');
  await page
    .getByRole('heading', {name: 'Wide'})
    .evaluate(heading => heading.scrollIntoView({block: 'end'}));
}

const waitForToastEnd = (page: Page) =>
  expect(page.getByRole('alert')).toHaveCount(0);

export const states: ScreenState[] = [
  {
    name: 'presets-empty',
    async openState(page) {
      await openMonitor(page);
      await openTab(page, 'Presets');
    },
  },
  {
    name: 'presets-filled',
    isMainState: true,
    async openState(page) {
      await openWithTwoPresets(page);
      await storeWidestPreset(page);
      await waitForToastEnd(page);
    },
  },
  {
    name: 'presets-widest-label',
    async openState(page) {
      await openMonitor(page);
      await storePose(page, 'A', {pan: -140, tilt: -35, zoom: 4});
      await openTab(page, 'Presets');
      await renamePreset(page, 'A', 'W'.repeat(12));
    },
  },
  {
    name: 'presets-settings',
    async openState(page) {
      await openMonitor(page);
      await openTab(page, 'Presets');
      await toggleSwitch(page, 'EV');
    },
    refreshState: page => scrollToHeading(page, 'Preset settings'),
  },
  {
    name: 'presets-locked',
    async openState(page) {
      await openWithTwoPresets(page);
      await toggleSwitch(page, 'Preset Lock');
    },
    refreshState: page => getButton(page, 'Clear A').click(),
  },
  {
    name: 'presets-rename',
    async openState(page) {
      await openWithTwoPresets(page);
      await getButton(page, 'Rename B').click();
    },
  },
  {
    name: 'presets-clear-confirmation',
    async openState(page) {
      await openWithTwoPresets(page);
      await getButton(page, 'Clear B').click();
    },
  },
  {
    name: 'presets-no-camera',
    async openState(page) {
      await openWithTwoPresets(page);
      await openTabWithoutCamera(page, 'Presets');
    },
  },
  {
    name: 'presets-storage-fault',
    async openState(page) {
      await page.addInitScript(() =>
        localStorage.setItem('panbar:presetC', '{"version":2}'),
      );
      await openWithTwoPresets(page);
      await waitForToastEnd(page);
    },
  },
];
