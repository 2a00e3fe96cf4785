import {fireEvent, screen} from '@testing-library/react-native';

import {recordCommands} from '../../test/simulator/recordCommands';
import {
  launchConnectedStore,
  launchStore,
} from '../../test/support/launchStore';
import {advanceTime} from '../../test/support/fakeClock';
import {
  pressControl,
  pressSegment,
  renderScreen,
} from '../../test/support/renderScreen';
import {createVersion1Storage} from '../../test/support/storedData';
import {Legal} from '../legal/Legal';
import {Settings} from './Settings';

const renderWithStoredData = async () =>
  renderScreen(
    <Settings />,
    await launchStore({storage: createVersion1Storage()}),
  );
const renderWhileStreaming = async () =>
  renderScreen(<Settings />, await launchConnectedStore());
const pressSwitch = name => pressControl('switch', name);

it('locks the orientation at once', async () => {
  const {services} = await renderWithStoredData();

  await pressSegment('Portrait');

  expect(services.display.orientation).toBe('portrait');
});

it('stops keeping the screen awake at once', async () => {
  const {services} = await renderWhileStreaming();
  expect(services.display.isKeptAwake).toBe(true);

  pressSwitch('Keep screen awake');

  expect(services.display.isKeptAwake).toBe(false);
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

    services.control.setStickInput({pan: 0.5, tilt: 0.5});
    await advanceTime(40);

    expect(commands).toEqual([
      {name: 'moveStick', pan: expect.closeTo(pan), tilt: expect.closeTo(tilt)},
    ]);
  },
);

it.each([
  ['Legal and licences', 'Legal'],
  ['Connection log', 'ConnectionLog'],
])('opens %s', async (name, expectedScreen) => {
  const {services} = await renderWithStoredData();

  pressControl('button', name);

  expect(services.navigator.state.detailScreen).toBe(expectedScreen);
});

it('shows onboarding again and keeps the presets', async () => {
  const {store, services} = await renderWithStoredData();

  pressControl('button', 'Show onboarding again');

  expect(services.navigator.state.root).toBe('Onboarding');
  expect(store.getState().presets.A.pan).toBe(-17.5);
});

it.each([
  ['Cancel', 7],
  ['Delete', 0],
])(
  'after Delete all data and %s keeps %d records',
  async (answer, expectedCount) => {
    const {storage} = await renderWithStoredData();
    pressControl('button', 'Delete all data');

    pressControl('button', answer);
    await advanceTime(0);

    expect(storage.items.size).toBe(expectedCount);
  },
);

describe('Legal and licences', () => {
  beforeEach(async () => renderScreen(<Legal />, await launchStore()));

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

    const missingTexts = expectedTexts.filter(
      text => screen.queryByText(text) === null,
    );

    expect(missingTexts).toEqual([]);
  });

  it('expands the Apache-2.0 text', () => {
    fireEvent.press(screen.getByLabelText('Panbar, Apache-2.0'));

    expect(screen.getByText(/^2\. Grant of Copyright License/)).toBeVisible();
  });
});
