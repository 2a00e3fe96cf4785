import {Navigation} from 'react-native-navigation';

import {NativeNavigator} from './NativeNavigator';

jest.mock('react-native-navigation', () => ({
  Navigation: {
    events: () => ({registerScreenPoppedListener: () => {}}),
    setDefaultOptions: jest.fn(),
    setRoot: jest.fn(),
  },
}));

it('sets the default options before the root on every launch', () => {
  const calls = [];
  Navigation.setDefaultOptions.mockImplementation(() => calls.push('options'));
  Navigation.setRoot.mockImplementation(() => calls.push('root'));
  const navigator = new NativeNavigator();

  navigator.launchRoot('Connect');
  navigator.launchRoot('Connect');

  expect(calls).toEqual(['options', 'root', 'options', 'root']);
});

it('sets the Android Back option on the tabs layout itself', () => {
  new NativeNavigator().launchRoot('Tabs');

  const [{root}] = Navigation.setRoot.mock.lastCall;
  expect(root.bottomTabs.options.hardwareBackButton).toEqual({
    bottomTabsOnPress: 'first',
  });
});
