import {readdirSync} from 'node:fs';
import path from 'node:path';

import {expect, test} from '@playwright/test';

import {emulateFontScale} from '../e2e/support/largeText';
import {findLayoutDefects, waitForStableLayout} from '../e2e/support/layout';
import {DEVICES, emulateDevice} from '../e2e/support/preview';
import type {ScreenState} from './ScreenState';

const statesDirectory = path.join(__dirname, 'states');
const states: ScreenState[] = readdirSync(statesDirectory).flatMap(
  fileName => require(path.join(statesDirectory, fileName)).states,
);

const VARIANTS = [
  ...Object.values(DEVICES).map(device => ({
    device,
    fontScale: 1,
    suffix: `${device.width}x${device.height}`,
  })),
  // Last, because the emulated font scale cannot be undone.
  {device: DEVICES.smallPortrait, fontScale: 2, suffix: 'large-text'},
];

for (const state of states) {
  test(state.name, async ({page}) => {
    const variants = VARIANTS.filter(
      ({device}) => state.isMainState || device !== DEVICES.tablet,
    );
    await state.openState(page);

    for (const {device, fontScale, suffix} of variants) {
      await emulateDevice(page, device);
      await waitForStableLayout(page);
      await state.refreshState?.(page);
      if (fontScale !== 1) {
        await emulateFontScale(page, fontScale);
      }
      await waitForStableLayout(page);
      await page.screenshot({
        path: `build/screenshots/${state.name}-${suffix}.png`,
      });

      expect.soft(await findLayoutDefects(page, device), suffix).toEqual([]);
    }
  });
}
