import {expect, type Page, test} from '@playwright/test';

import {getSlider} from './support/monitor';
import {getButton, openPreview} from './support/preview';
import {createTouchscreen, getCenter, offsetPoint} from './support/touch';

const readPose = (page: Page) =>
  page.evaluate(() => window.panbar.camera.getPose());

/** Pushes the joystick or the rocker by `offset` until the camera's pose satisfies `isReached`. */
async function pushControl(page: Page, name: string, offset, isReached) {
  const touchscreen = await createTouchscreen(page);
  const center = await getCenter(getSlider(page, name));
  await touchscreen.pressFingers(center);
  await touchscreen.moveFingers(offsetPoint(center, offset.x, offset.y));
  await expect
    .poll(async () => isReached(await readPose(page)), {intervals: [50]})
    .toBe(true);
  await touchscreen.releaseFingers();
}

test('a new user connects, frames a shot, stores it, moves away and recalls it', async ({
  page,
}) => {
  const recallButton = getButton(page, 'Recall A');
  await openPreview(page);
  await getButton(page, 'I understand').tap();
  await getButton(page, 'Scan').tap();
  await getButton(page, /Studio Left/).tap();
  await expect(getSlider(page, 'Zoom')).toContainText('1.0×');
  await expect(getButton(page, 'Camera details')).toContainText('Live');

  await pushControl(page, 'Joystick', {x: 40, y: 0}, ({pan}) => pan > 10);
  await pushControl(page, 'Zoom', {x: 0, y: -50}, ({zoom}) => zoom > 1.3);
  await getButton(page, 'Store A').tap();
  await expect(recallButton).toHaveAttribute('aria-selected', 'true');
  const storedPose = await readPose(page);

  await pushControl(page, 'Joystick', {x: -60, y: 20}, ({pan}) => pan < 0);
  await pushControl(page, 'Zoom', {x: 0, y: 50}, ({zoom}) => zoom < 1.1);
  await expect(recallButton).toHaveAttribute('aria-selected', 'false');
  await recallButton.tap();

  await expect(recallButton).toHaveAttribute('aria-selected', 'true');
  expect(await readPose(page)).toEqual({
    pan: expect.closeTo(storedPose.pan, 0),
    tilt: expect.closeTo(storedPose.tilt, 0),
    zoom: expect.closeTo(storedPose.zoom, 1),
  });
});
