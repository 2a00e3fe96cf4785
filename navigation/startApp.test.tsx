import {act, fireEvent} from '@testing-library/react-native';
import {Navigation} from 'react-native-navigation';

import {advanceTime} from '../test/support/fakeClock';
import {
  getVisibleScreen,
  LANDSCAPE,
  pressButton,
  pressTab,
  renderConnect,
  renderMonitor,
} from '../test/support/renderApp';

const queryHeading = name => getVisibleScreen().queryByRole('heading', {name});

async function renderTabs(options) {
  await renderConnect(options);
  await pressButton('Continue without a camera');
}

afterEach(() => jest.restoreAllMocks());

it.each(['Presets', 'Settings'])('opens the %s tab', async tab => {
  await renderTabs();

  await pressTab(tab);

  expect(queryHeading(tab)).not.toBeNull();
});

it.each(['Legal and licences', 'Connection log'])(
  'pushes %s on the Settings tab',
  async title => {
    await renderTabs();
    await pressTab('Settings');

    await pressButton(title);

    expect(queryHeading(title)).not.toBeNull();
  },
);

it('pushes one screen for a double tap', async () => {
  await renderTabs();
  await pressTab('Settings');
  const link = getVisibleScreen().getByRole('button', {name: 'Connection log'});

  fireEvent.press(link);
  fireEvent.press(link);
  await pressButton('Back');

  expect(queryHeading('Settings')).not.toBeNull();
});

it('hides the tab bar on the landscape Monitor', async () => {
  await renderTabs({windowSize: LANDSCAPE});

  expect(getVisibleScreen().queryByTestId('PresetsTab')).toBeNull();
});

it('shows the tab bar on another tab in landscape', async () => {
  await renderTabs({windowSize: LANDSCAPE});

  await pressButton('Presets');

  expect(getVisibleScreen().queryByTestId('MonitorTab')).not.toBeNull();
});

it('sets the tabs root again when Android recreates the activity while streaming', async () => {
  const registerListener = jest.spyOn(
    Navigation.events(),
    'registerAppLaunchedListener',
  );
  await renderMonitor();
  const [handleAppLaunched] = registerListener.mock.lastCall;
  const setRoot = jest.spyOn(Navigation, 'setRoot');

  await act(handleAppLaunched);
  await advanceTime(0);

  expect(setRoot.mock.calls).toMatchObject([
    [{root: {bottomTabs: {id: 'Tabs'}}}],
  ]);
});
