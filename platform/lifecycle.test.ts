import {AppState, BackHandler, DeviceEventEmitter} from 'react-native';

import {setPlatform} from '../test/support/setPlatform';
import {lifecycle} from './lifecycle';

function subscribeToVisibility() {
  const listener = jest.fn();
  const unsubscribe = lifecycle.subscribeToVisibility(listener);
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;
  return {listener, unsubscribe, emitAppState};
}

describe('subscribeToVisibility', () => {
  it.each([
    ['iOS', 'active', 'active'],
    ['iOS', 'inactive', 'inactive'],
    ['iOS', 'background', 'background'],
    ['Android 12', 'active', 'active'],
    ['Android 12', 'background', 'inactive'],
  ])('on %s reports the app state %s as %s', (platform, appState, expected) => {
    setPlatform(platform);
    const {listener, emitAppState} = subscribeToVisibility();

    emitAppState(appState);

    expect(listener.mock.calls).toEqual([[expected]]);
  });

  it('reports background when the Android activity stops', () => {
    const {listener} = subscribeToVisibility();

    DeviceEventEmitter.emit('activityDidStop');

    expect(listener.mock.calls).toEqual([['background']]);
  });

  it('reports nothing after unsubscribe', () => {
    const {listener, unsubscribe} = subscribeToVisibility();

    unsubscribe();
    DeviceEventEmitter.emit('activityDidStop');

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('subscribeToBackPress', () => {
  it('registers the listener until unsubscribe', () => {
    const remove = jest.fn();
    const listener = () => true;
    jest.spyOn(BackHandler, 'addEventListener').mockReturnValue({remove});

    lifecycle.subscribeToBackPress(listener)();

    expect(BackHandler.addEventListener).toHaveBeenCalledWith(
      'hardwareBackPress',
      listener,
    );
    expect(remove).toHaveBeenCalledTimes(1);
  });
});
