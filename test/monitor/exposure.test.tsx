import {screen} from '@testing-library/react-native';

import {CameraSimulator} from '../simulator/CameraSimulator';
import {advanceTime} from '../support/fakeClock';
import {pressElement} from '../support/renderApp';
import {pressFingers, tapControl} from '../support/touchscreen';
import {
  getButton,
  pressButton,
  renderMonitorScreen,
} from './renderMonitorScreen';

const queryRuler = () => screen.queryByLabelText('EV ruler');
const pressOption = (name: string) => pressElement(screen.getByLabelText(name));

describe('EV mode', () => {
  it('opens in place of the joystick when the button is dragged', async () => {
    await renderMonitorScreen();

    const drag = pressFingers('EV', {x: 24, y: 24});
    await drag.slideFingers(10, {y: 4});
    drag.releaseFingers();

    expect(queryRuler()).toHaveAccessibilityValue({text: '−0.7'});
    expect(screen.queryByLabelText('Joystick')).toBeNull();
  });

  it('returns to exactly 0.0 from the end of the ruler', async () => {
    const {camera} = await renderMonitorScreen();
    tapControl('EV');
    pressFingers('EV ruler', {x: 20, y: 100}).moveFingers({y: 400});

    for (let step = 0; step < 9; step++) {
      await pressOption('Increase EV');
    }
    await advanceTime(1500);

    expect(queryRuler()).toHaveAccessibilityValue({text: '0.0'});
    expect(camera.settings.ev).toBe(0);
  });

  it('closes 5 s after the last input', async () => {
    await renderMonitorScreen();
    tapControl('EV');
    await advanceTime(3000);
    await pressButton('Increase EV');

    await advanceTime(4990);
    expect(queryRuler()).toBeOnTheScreen();

    await advanceTime(10);
    expect(queryRuler()).toBeNull();
  });

  it('stays open under a resting finger', async () => {
    await renderMonitorScreen();
    tapControl('EV');

    pressFingers('EV ruler', {x: 20, y: 100});
    await advanceTime(5100);

    expect(queryRuler()).toBeOnTheScreen();
  });

  it('does not open in Manual, and says why', async () => {
    const camera = new CameraSimulator({settings: {exposureMode: 'manual'}});
    await renderMonitorScreen({camera});

    tapControl('EV');

    expect(queryRuler()).toBeNull();
    expect(screen.getByText(/EV has no effect in Manual/)).toBeOnTheScreen();
  });

  it('closes and greys its button after an "unsupported" reply', async () => {
    const {camera} = await renderMonitorScreen();
    camera.faults.commands.setEv = 'unsupported';
    tapControl('EV');

    await pressButton('Increase EV');
    await advanceTime(200);

    expect(queryRuler()).toBeNull();
    expect(getButton('EV')).toBeDisabled();
  });

  it('never shows the old value while the camera is slow to confirm', async () => {
    const {camera} = await renderMonitorScreen();
    camera.faults.settingDelayMs = 900;
    tapControl('EV');
    await pressButton('Increase EV');

    const shownValues = new Set();
    for (let elapsedMs = 0; elapsedMs < 2500; elapsedMs += 100) {
      shownValues.add(queryRuler().props['aria-valuetext']);
      await advanceTime(100);
    }

    expect([...shownValues]).toEqual(['+0.3']);
  });
});

it('the exposure sheet sets the camera and the readouts', async () => {
  const {camera} = await renderMonitorScreen();
  await pressButton('Exposure');

  for (const name of [
    'Mode Manual',
    'ISO 1600',
    'Shutter 1/200',
    'WB Custom',
    'Focus AF-S',
    'Close',
  ]) {
    await pressOption(name);
  }
  await advanceTime(2500);

  expect(camera.settings).toMatchObject({
    exposureMode: 'manual',
    iso: 1600,
    shutter: '1/200',
    whiteBalance: 4300,
    focusMode: 'AF-S',
  });
  expect(getButton('Exposure')).toHaveAccessibilityValue({
    text: 'Mode Manual, ISO 1600, Shutter 1/200, WB 4300K, Focus AF-S',
  });
});
