import {readdirSync} from 'node:fs';
import path from 'node:path';

import {expect, test} from '@playwright/test';

import {findLayoutDefects, waitForStableLayout} from '../e2e/support/layout';
import {DEVICES, emulateDevice} from '../e2e/support/preview';
import type {ScreenState} from './ScreenState';

const statesDirectory = path.join(__dirname, 'states');
const states: ScreenState[] = readdirSync(statesDirectory).flatMap(
  fileName => require(path.join(statesDirectory, fileName)).states,
);

for (const state of states) {
  test(state.name, async ({page}) => {
    const devices = Object.values(DEVICES).filter(
      device => state.isMainState || device !== DEVICES.tablet,
    );
    await state.openState(page);

    for (const device of devices) {
      const size = `${device.width}x${device.height}`;
      await emulateDevice(page, device);
      await waitForStableLayout(page);
      await state.refreshState?.(page);
      await waitForStableLayout(page);
      await page.screenshot({
        path: `build/screenshots/${state.name}-${size}.png`,
      });

      expect.soft(await findLayoutDefects(page, device), size).toEqual([]);
    }
  });
}
