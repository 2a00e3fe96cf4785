import {screen, within} from '@testing-library/react-native';

import {createFakeDevice} from '../fakes/createFakeDevice';
import {MemoryStorage} from '../fakes/MemoryStorage';
import {CameraSimulator} from '../simulator/CameraSimulator';
import {advanceTime} from '../support/fakeClock';
import {
  getVisibleScreen,
  pressButton,
  pressSwitch,
  pressTab,
  renderApp,
  renderMonitor,
} from '../support/renderApp';

function createFramedCamera() {
  const camera = new CameraSimulator({settings: {ev: 2 / 3}});
  camera.setPose({pan: 20, tilt: -10, zoom: 2});
  return camera;
}

async function togglePresetSetting(name: string) {
  await pressTab('Presets');
  await pressSwitch(name);
  await pressTab('Monitor');
}

const getPresetCard = (slot: string) =>
  within(getVisibleScreen().getByLabelText(`Preset ${slot}`));
const getEvButton = () => getVisibleScreen().getByRole('button', {name: 'EV'});

it('Acceptance 4: Store and recall with no extras', async () => {
  const {camera} = await renderMonitor({camera: createFramedCamera()});
  await pressButton('Store A');
  camera.setPose({pan: -30, tilt: 15, zoom: 1});
  await advanceTime(1000);

  await pressButton('Recall A');
  await advanceTime(3000);

  expect(camera.getPose()).toEqual({
    pan: expect.closeTo(20, 1),
    tilt: expect.closeTo(-10, 1),
    zoom: expect.closeTo(2, 2),
  });
  await pressTab('Presets');
  expect(getPresetCard('A').getByText('EV —')).toBeVisible();
});

it('Acceptance 5: Recall with EV saved', async () => {
  const {camera} = await renderMonitor({camera: createFramedCamera()});
  await togglePresetSetting('EV');
  await pressButton('Store B');
  await pressButton('EV');
  for (let stepCount = 0; stepCount < 5; stepCount++) {
    await pressButton('Decrease EV');
  }
  await advanceTime(1500);
  expect(camera.settings.ev).toBe(-1);

  await pressButton('Recall B');
  await advanceTime(2500);

  expect(camera.settings.ev).toBeCloseTo(2 / 3);
  expect(getEvButton()).toHaveAccessibilityValue({text: '+0.7'});
});

it('Acceptance 6: Preset Lock', async () => {
  const {camera} = await renderMonitor({camera: createFramedCamera()});
  await pressButton('Store C');
  camera.setPose({pan: -30});
  await advanceTime(1000);
  await togglePresetSetting('Preset Lock');

  await pressButton('Store C');

  expect(getVisibleScreen().getByText('Presets are locked')).toBeVisible();
  await advanceTime(1000);
  await pressTab('Presets');
  expect(getPresetCard('C').getByLabelText('Pan 20.0°')).toBeVisible();
});

it('Acceptance 11: Persistence after restart', async () => {
  const {device} = await renderMonitor({
    camera: createFramedCamera(),
    presetSettings: {includeEv: true},
  });
  await pressButton('Store A');
  expect(getVisibleScreen().getByText('Saved to A')).toBeVisible();

  const storage = new MemoryStorage(Object.fromEntries(device.storage.items));
  screen.unmount();
  jest.clearAllTimers();
  await renderApp({device: createFakeDevice(storage)});
  await pressButton('Continue without a camera');
  await pressTab('Presets');

  const card = getPresetCard('A');
  expect(card.getByLabelText('Pan 20.0°')).toBeVisible();
  expect(card.getByLabelText('Tilt −10.0°')).toBeVisible();
  expect(card.getByLabelText('Zoom 2.0×')).toBeVisible();
  expect(card.getByText('EV +0.7')).toBeVisible();
});
