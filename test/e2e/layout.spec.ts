import {expect, test} from '@playwright/test';

import {findLayoutDefects, waitForStableLayout} from './support/layout';
import {DEVICES, emulateDevice, openMonitor} from './support/preview';

// `npm run screenshots` makes the same check on every state of every screen.
test('no Monitor control overlaps another or leaves the safe area at any size', async ({
  page,
}) => {
  await openMonitor(page, 'model=pocket-3&scenario=overheat,recording');

  for (const [name, device] of Object.entries(DEVICES)) {
    await emulateDevice(page, device);
    await waitForStableLayout(page);

    expect.soft(await findLayoutDefects(page, device), name).toEqual([]);
  }
});
