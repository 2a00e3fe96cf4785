import {expect, test} from '@playwright/test';

import {openConnect, saveCameras, swipeRowOpen} from './support/connect';
import {getButton, readStoreState} from './support/preview';

test('a swipe on a saved camera offers Forget, which removes only that camera', async ({
  page,
}) => {
  await openConnect(page);
  await saveCameras(page);

  await swipeRowOpen(page, 'Travel Cam');
  await getButton(page, 'Forget Travel Cam').tap();

  await expect(page.getByText('Travel Cam')).toHaveCount(0);
  await expect(getButton(page, /^Studio Left/)).toBeVisible();
  expect((await readStoreState(page)).connection.status).toBe('idle');
});
