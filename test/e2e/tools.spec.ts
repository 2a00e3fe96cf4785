import {expect, test} from '@playwright/test';

import {expectStoreState, getSlider} from './support/monitor';
import {getButton, openMonitor} from './support/preview';
import {readScreenshotLuma, setCameraPose, toggleTools} from './support/tools';
import {createTouchscreen, getCenter, offsetPoint} from './support/touch';

test('the zebra threshold follows a tap and then a drag on its slider', async ({
  page,
}) => {
  await openMonitor(page);
  await getButton(page, 'Tools').tap();
  const slider = getSlider(page, 'Zebra threshold');
  const touchscreen = await createTouchscreen(page);

  await slider.tap({position: {x: 20, y: 22}});
  await expectStoreState(page, {monitorSettings: {zebraIre: 70}});

  const center = await getCenter(slider);
  await touchscreen.pressFingers(center);
  await touchscreen.moveFingers(offsetPoint(center, 150, 0));
  await expectStoreState(page, {monitorSettings: {zebraIre: 100}});
});

test('the waveform rises when the camera turns to the window', async ({
  page,
}) => {
  await openMonitor(page);
  await toggleTools(page, 'Waveform');
  const countHighlightPixels = async () => {
    const rows = await readScreenshotLuma(
      page.getByRole('img', {name: 'Waveform'}),
    );
    return rows
      .slice(0, rows.length / 4)
      .flat()
      .filter(luma => luma > 165).length;
  };
  expect(await countHighlightPixels()).toBeLessThan(50);

  await setCameraPose(page, {pan: -48, tilt: 5, zoom: 2});

  await expect.poll(countHighlightPixels).toBeGreaterThan(80);
});
