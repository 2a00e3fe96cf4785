import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {AppState, Dimensions} from 'react-native';
import Orientation from 'react-native-orientation-locker';

import {setPlatform} from '../test/support/setPlatform';
import {SystemDisplay} from './SystemDisplay';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-orientation-locker', () => ({
  lockToLandscape: jest.fn(),
  lockToLandscapeLeft: jest.fn(),
  lockToPortrait: jest.fn(),
  unlockAllOrientations: jest.fn(),
}));

const WINDOWS = {
  portrait: {width: 390, height: 844},
  landscape: {width: 844, height: 390},
};

/** Returns an array that collects the names of the library functions as they are called. */
function recordLibraryCalls() {
  const calls = [];
  const functions = {...Orientation, activateKeepAwake, deactivateKeepAwake};
  for (const [name, mock] of Object.entries(functions)) {
    mock.mockImplementation(() => calls.push(name));
  }
  return calls;
}

describe('setKeepAwake', () => {
  it.each([
    [true, ['activateKeepAwake']],
    [false, ['deactivateKeepAwake']],
  ])('with %s calls %j', (isEnabled, expected) => {
    const calls = recordLibraryCalls();

    new SystemDisplay().setKeepAwake(isEnabled);

    expect(calls).toEqual(expected);
  });
});

describe('setOrientationLock', () => {
  it.each([
    ['Android 12', 'portrait', 'auto', ['unlockAllOrientations']],
    ['Android 12', 'landscape', 'portrait', ['lockToPortrait']],
    ['Android 12', 'portrait', 'landscape', ['lockToLandscape']],
    ['iOS', 'portrait', 'auto', ['unlockAllOrientations']],
    ['iOS', 'landscape', 'portrait', ['lockToPortrait']],
    [
      'iOS',
      'portrait',
      'landscape',
      ['lockToLandscapeLeft', 'lockToLandscape'],
    ],
    ['iOS', 'landscape', 'landscape', ['lockToLandscape']],
  ])(
    'on %s in %s, the lock %s calls %j',
    (platform, current, lock, expected) => {
      setPlatform(platform);
      jest.spyOn(Dimensions, 'get').mockReturnValue(WINDOWS[current]);
      const calls = recordLibraryCalls();

      new SystemDisplay().setOrientationLock(lock);

      expect(calls).toEqual(expected);
    },
  );
});

describe('when the app becomes active', () => {
  it.each([
    ['Android 12', true, 'portrait', ['activateKeepAwake', 'lockToPortrait']],
    [
      'Android 12',
      false,
      'auto',
      ['deactivateKeepAwake', 'unlockAllOrientations'],
    ],
    ['iOS', true, 'portrait', []],
  ])(
    'on %s with keep-awake %s and the lock %s, calls %j',
    (platform, isKeepAwakeEnabled, lock, expected) => {
      setPlatform(platform);
      const display = new SystemDisplay();
      display.setKeepAwake(isKeepAwakeEnabled);
      display.setOrientationLock(lock);
      const [, emitAppState] = AppState.addEventListener.mock.lastCall;
      const calls = recordLibraryCalls();

      emitAppState('background');
      emitAppState('active');

      expect(calls).toEqual(expected);
    },
  );
});
