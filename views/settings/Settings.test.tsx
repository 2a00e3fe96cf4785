import {act} from '@testing-library/react-native';

import {createFakeDevice} from '../../test/fakes/createFakeDevice';
import {recordCommands} from '../../test/simulator/recordCommands';
import {
  advanceTime,
  getVisibleScreen,
  pressButton,
  pressElement,
  pressSwitch,
  pressTab,
  renderApp,
  renderMonitor,
} from '../../test/support/renderApp';
import {createVersion1Storage} from '../../test/support/storedData';

const SEGMENT_ANIMATION_MS = 500;

async function renderWithStoredData() {
  const app = await renderApp({
    device: createFakeDevice(createVersion1Storage()),
  });
  await pressButton('Continue without a camera');
  await pressTab('Settings');
  return app;
}

async function renderWhileStreaming() {
  const app = await renderMonitor();
  await pressTab('Settings');
  return app;
}

async function pressSegment(label) {
  await advanceTime(SEGMENT_ANIMATION_MS);
  await pressElement(getVisibleScreen().getByText(label));
  await advanceTime(SEGMENT_ANIMATION_MS);
}

it('locks the orientation at once', async () => {
  const {device} = await renderWithStoredData();

  await pressSegment('Portrait');

  expect(device.display.orientation).toBe('portrait');
});

it('stops keeping the screen awake at once', async () => {
  const {device} = await renderWhileStreaming();
  expect(device.display.isKeptAwake).toBe(true);

  await pressSwitch('Keep screen awake');

  expect(device.display.isKeptAwake).toBe(false);
});

it.each([
  ['Invert pan', -0.5, 0.5, pressSwitch],
  ['Invert tilt', 0.5, -0.5, pressSwitch],
  ['Exponential', 0.33, 0.33, pressSegment],
])(
  'with %s sends half deflection as pan %d, tilt %d',
  async (label, pan, tilt, pressSetting) => {
    const {services, camera} = await renderWhileStreaming();
    await pressSetting(label);
    const commands = recordCommands(camera);

    act(() => services.control.setStickInput({pan: 0.5, tilt: 0.5}));
    await advanceTime(40);

    expect(commands).toEqual([
      {name: 'moveStick', pan: expect.closeTo(pan), tilt: expect.closeTo(tilt)},
    ]);
  },
);

it('shows onboarding again and keeps the presets', async () => {
  const {store} = await renderWithStoredData();

  await pressButton('Show onboarding again');

  expect(
    getVisibleScreen().getByRole('button', {name: 'I understand'}),
  ).toBeVisible();
  expect(store.getState().presets.A.pan).toBe(-17.5);
});

describe('Delete all data', () => {
  it('keeps everything on Cancel', async () => {
    const {device} = await renderWithStoredData();
    await pressButton('Delete all data');

    await pressButton('Cancel');

    expect(device.storage.items.size).toBe(7);
  });

  it('empties storage and opens onboarding on Delete', async () => {
    const {device} = await renderWithStoredData();
    await pressButton('Delete all data');

    await pressButton('Delete');

    expect(device.storage.items.size).toBe(0);
    expect(
      getVisibleScreen().getByRole('button', {name: 'I understand'}),
    ).toBeVisible();
  });
});

describe('Legal and licences', () => {
  beforeEach(async () => {
    await renderWithStoredData();
    await pressButton('Legal and licences');
  });

  it('gives the notices and credits the protocol sources', () => {
    const expectedTexts = [
      /not affiliated with/,
      /trademarks of SZ DJI/,
      /shut down from heat/,
      /collects no data/,
      /has not been run on a camera/,
      /OpenPocketCine contributors/,
      /KonradIT\/osmosis/,
    ];

    expect(
      expectedTexts.filter(
        text => getVisibleScreen().queryByText(text) === null,
      ),
    ).toEqual([]);
  });

  it('expands the Apache-2.0 text', async () => {
    await pressElement(getVisibleScreen().getByLabelText('Panbar, Apache-2.0'));

    expect(
      getVisibleScreen().getByText(/^2\. Grant of Copyright License/),
    ).toBeVisible();
  });
});
