import {nativeBle} from '../test/support/nativeBle';

import {DeviceEventEmitter, Linking} from 'react-native';
import {checkMultiple, requestMultiple} from 'react-native-permissions';

import {setPlatform} from '../test/support/setPlatform';
import {BluetoothRadio} from './ble/BluetoothRadio';
import {SystemPermissions} from './SystemPermissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';
let permissions;

const setResult = (libraryFunction, result) =>
  libraryFunction.mockImplementation(async names =>
    Object.fromEntries(names.map(name => [name, result])),
  );

beforeEach(() => {
  jest.clearAllMocks();
  setPlatform('iOS');
  setResult(checkMultiple, 'granted');
  permissions = new SystemPermissions(new BluetoothRadio());
});

describe('Bluetooth', () => {
  it.each([
    ['Android 10', [FINE_LOCATION, COARSE_LOCATION]],
    [
      'Android 12',
      [
        'android.permission.BLUETOOTH_SCAN',
        'android.permission.BLUETOOTH_CONNECT',
      ],
    ],
    ['iOS', ['ios.permission.BLUETOOTH']],
  ])('on %s requests %j', async (platform, expected) => {
    setPlatform(platform);

    expect(await permissions.requestBluetooth()).toBe('on');
    expect(requestMultiple.mock.calls).toEqual([[expected]]);
  });

  it.each([
    ['denied', 'undetermined'],
    ['blocked', 'denied'],
    ['unavailable', 'denied'],
  ])('reports the check result %s as %s', async (result, expected) => {
    setResult(checkMultiple, result);

    expect(await permissions.getBluetoothStatus()).toBe(expected);
  });

  it('opens no prompt for a status or a subscription', async () => {
    setResult(checkMultiple, 'denied');

    permissions.subscribeToBluetoothChanges(jest.fn());
    await permissions.getBluetoothStatus();

    expect(requestMultiple).not.toHaveBeenCalled();
    expect(DeviceEventEmitter.listenerCount('StateChangeEvent')).toBe(0);
  });

  it('stays denied on Android after a refusal', async () => {
    setPlatform('Android 12');
    setResult(checkMultiple, 'denied');

    await permissions.requestBluetooth();

    expect(await permissions.getBluetoothStatus()).toBe('denied');
  });

  it('is on after a refused permission is granted in Settings', async () => {
    setResult(checkMultiple, 'blocked');
    await permissions.requestBluetooth();

    setResult(checkMultiple, 'granted');

    expect(await permissions.getBluetoothStatus()).toBe('on');
  });

  it('is off on iOS when the permission is granted while the radio is off', async () => {
    setResult(requestMultiple, 'unavailable');
    nativeBle.state.mockResolvedValue('PoweredOff');

    expect(await permissions.requestBluetooth()).toBe('off');
  });

  it('reports a radio change to a listener that subscribed before the grant', async () => {
    const listener = jest.fn();
    permissions.subscribeToBluetoothChanges(listener);
    await permissions.requestBluetooth();

    DeviceEventEmitter.emit('StateChangeEvent', 'PoweredOff');

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('location', () => {
  it('is granted on iOS, which does not need it', async () => {
    setResult(checkMultiple, 'blocked');

    expect(await permissions.requestLocation()).toBe('granted');
    expect(requestMultiple).toHaveBeenCalledWith([]);
  });

  it.each(['Android 10', 'Android 12'])(
    'on %s is requested as fine and coarse together',
    async platform => {
      setPlatform(platform);

      expect(await permissions.requestLocation()).toBe('granted');
      expect(requestMultiple).toHaveBeenCalledWith([
        FINE_LOCATION,
        COARSE_LOCATION,
      ]);
    },
  );

  it('is denied when the user allows only approximate location', async () => {
    setPlatform('Android 12');
    checkMultiple.mockResolvedValue({
      [FINE_LOCATION]: 'denied',
      [COARSE_LOCATION]: 'granted',
    });

    expect(await permissions.requestLocation()).toBe('denied');
  });

  it.each([
    ['Android 10', 'denied'],
    ['Android 12', 'undetermined'],
  ])('on %s is %s after Bluetooth was refused', async (platform, expected) => {
    setPlatform(platform);
    setResult(checkMultiple, 'denied');

    await permissions.requestBluetooth();

    expect(await permissions.getLocationStatus()).toBe(expected);
  });
});

describe('openSettings', () => {
  beforeEach(() => {
    Linking.sendIntent.mockResolvedValue();
    Linking.openSettings.mockResolvedValue();
  });

  it.each([
    ['bluetooth', 'android.settings.BLUETOOTH_SETTINGS'],
    ['location', 'android.settings.LOCATION_SOURCE_SETTINGS'],
    ['wifi', 'android.settings.WIFI_SETTINGS'],
  ])('opens the %s page on Android', (page, action) => {
    setPlatform('Android 12');

    permissions.openSettings(page);

    expect(Linking.sendIntent).toHaveBeenCalledWith(action);
  });

  it.each([
    ['Android 12', 'app'],
    ['iOS', 'bluetooth'],
  ])("opens the app's own page on %s for %s", (platform, page) => {
    setPlatform(platform);

    permissions.openSettings(page);

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
