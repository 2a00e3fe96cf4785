import {expect, type Page, test} from '@playwright/test';

import {getLiveViewPoint, getSlider} from './support/monitor';
import {getButton, openPreview, readStoreState} from './support/preview';
import {createTouchscreen, getCenter, offsetPoint} from './support/touch';

/** Outlasts the double-tap timeout and the stop repeats. */
const SETTLE_MS = 350;
const HOLD_MS = 500;
const FIRST_TELEMETRY_MS = 1000;

// One page serves every test. Its clock is paused, so that a slow machine cannot turn a tap into a hold.
test.describe.configure({mode: 'default'});
let page: Page;
let touchscreen;
let center;

const advanceClock = (durationMs: number) => page.clock.runFor(durationMs);

async function tapPoint(point) {
  await touchscreen.pressFingers(point);
  await touchscreen.releaseFingers();
}

/** The names of the commands that the camera has received in this test, sorted. */
async function readCommandNames() {
  await advanceClock(SETTLE_MS);
  const commands = await page.evaluate(() => window.commands);
  return [...new Set(commands.map(({name}) => name))].sort();
}

test.beforeAll(async ({browser}) => {
  page = await browser.newPage();
  await page.clock.install({time: 0});
  await page.clock.pauseAt(3600000);
  await openPreview(page, 'start=monitor');
  while ((await readStoreState(page)).connection.status !== 'streaming') {
    await advanceClock(500);
  }
  await advanceClock(FIRST_TELEMETRY_MS);
  touchscreen = await createTouchscreen(page);
  center = await getLiveViewPoint(page, 0.5, 0.5);
});

test.afterAll(() => page.close());

test.beforeEach(() =>
  page.evaluate(() => {
    window.commands = window.panbar.recordCommands();
  }),
);

test.afterEach(async () => {
  await page.evaluate(() => {
    const {services, store} = window.panbar;
    services.control.releaseCamera();
    store.dispatch({type: 'monitor/setTouchLocked', payload: false});
    store.dispatch({
      type: 'monitorSettings/updateMonitorSettings',
      payload: {focusCheck: false},
    });
  });
  await advanceClock(SETTLE_MS);
});

test('a drag only pans, and stops under a resting finger', async () => {
  await touchscreen.pressFingers(center);
  await touchscreen.moveFingers(offsetPoint(center, -60, 0));

  expect(await readCommandNames()).toEqual(['moveStick', 'stopGimbal']);

  await touchscreen.releaseFingers();
  expect(await readCommandNames()).toEqual(['moveStick', 'stopGimbal']);
});

test('a pinch only zooms', async () => {
  await touchscreen.pressFingers(center, offsetPoint(center, 40, 0));
  await touchscreen.moveFingers(
    offsetPoint(center, -60, 0),
    offsetPoint(center, 100, 0),
  );
  await advanceClock(50);
  await touchscreen.releaseFingers();

  expect(await readCommandNames()).toEqual(['setZoom', 'stopZoom']);
});

test('a tap only focuses', async () => {
  await tapPoint(center);

  expect(await readCommandNames()).toEqual([
    'selectSpotMetering',
    'setFocusPoint',
    'setMeteringPoint',
  ]);
});

test('a double tap only magnifies', async () => {
  await tapPoint(center);
  await advanceClock(100);
  await tapPoint(center);

  expect(await readCommandNames()).toEqual([]);
  await expect(page.getByText('2.5×')).toBeVisible();
});

test('a long press only locks AE/AF', async () => {
  await touchscreen.pressFingers(center);
  await advanceClock(HOLD_MS);
  await touchscreen.releaseFingers();

  expect(await readCommandNames()).toEqual([
    'selectSpotMetering',
    'setFocusMode',
    'setFocusPoint',
    'setMeteringPoint',
  ]);
  await expect(page.getByText('AE/AF L')).toBeVisible();
});

for (const ending of ['releaseFingers', 'cancelTouches']) {
  test(`joystick and rocker work together beyond their edges until ${ending}`, async () => {
    const joystick = await getCenter(getSlider(page, 'Joystick'));
    const rocker = await getCenter(getSlider(page, 'Zoom'));

    await touchscreen.pressFingers(joystick, rocker);
    await touchscreen.moveFingers(
      offsetPoint(joystick, -200, 0),
      offsetPoint(rocker, 0, -90),
    );
    expect(await readCommandNames()).toEqual(['moveStick', 'setZoom']);

    await touchscreen[ending]();
    expect(await readCommandNames()).toEqual([
      'moveStick',
      'setZoom',
      'stopGimbal',
      'stopZoom',
    ]);
  });
}

test('a slot answers a second finger while the joystick is held', async () => {
  const joystick = offsetPoint(
    await getCenter(getSlider(page, 'Joystick')),
    40,
    0,
  );
  const slot = await getCenter(getButton(page, 'Recall A'));

  await touchscreen.pressFingers(joystick);
  await touchscreen.pressFingers(joystick, slot);
  await touchscreen.releaseFingers();

  expect(await readCommandNames()).toEqual(['moveStick', 'stopGimbal']);
  await expect(page.getByRole('alert')).toHaveText('Slot empty');
});

test('the tap that closes EV mode does not focus', async () => {
  await tapPoint(await getCenter(getButton(page, 'EV')));
  await expect(getSlider(page, 'Joystick')).toBeHidden();

  await tapPoint(center);

  expect(await readCommandNames()).toEqual([]);
  await expect(getSlider(page, 'Joystick')).toBeVisible();
});

test('the touch lock answers touches only with how to unlock', async () => {
  const rocker = await getCenter(getSlider(page, 'Zoom'));
  await tapPoint(await getCenter(getButton(page, 'Touch lock')));
  await expect(getSlider(page, 'Zoom')).toBeHidden();

  await tapPoint(center);
  await tapPoint(offsetPoint(rocker, 0, -40));

  expect(await readCommandNames()).toEqual([]);
  await expect(page.getByText('Hold the padlock').first()).toBeVisible();
});

// Last, because a box report still in flight makes the app clear tracking once more.
test('a hold and drag only starts tracking', async () => {
  await touchscreen.pressFingers(center);
  await advanceClock(HOLD_MS);
  await touchscreen.moveFingers(offsetPoint(center, 60, 50));
  await touchscreen.releaseFingers();

  expect(await readCommandNames()).toEqual(['setTrackingBox']);
});
