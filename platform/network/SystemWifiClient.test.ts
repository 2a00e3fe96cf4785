import {createLocalNetworkProbe} from 'camera-io';
import {AppState} from 'react-native';
import WifiManager from 'react-native-wifi-reborn';

import {setPlatform} from '../../test/support/setPlatform';
import {SystemWifiClient} from './SystemWifiClient';

jest.mock('camera-io', () => ({createLocalNetworkProbe: jest.fn()}));
jest.mock('react-native-wifi-reborn', () => ({
  connectToProtectedWifiSSID: jest.fn(),
  disconnect: jest.fn(async () => true),
  disconnectFromSSID: jest.fn(async () => {}),
}));

const CREDENTIALS = {ssid: 'OsmoPocket', password: 'secret12'};
let client;

beforeEach(() => {
  jest.clearAllMocks();
  jest.clearAllTimers();
  WifiManager.connectToProtectedWifiSSID.mockReturnValue(new Promise(() => {}));
  client = new SystemWifiClient();
});

/** Resolves with the error of the join, or with undefined when it succeeds. */
const attemptJoin = () =>
  client.joinNetwork(CREDENTIALS, 15000).catch(error => error);

describe('joinNetwork', () => {
  it("passes the credentials and the library's maximum timeout", () => {
    attemptJoin();

    expect(WifiManager.connectToProtectedWifiSSID).toHaveBeenCalledWith({
      ssid: 'OsmoPocket',
      password: 'secret12',
      isWEP: false,
      timeout: 2147483,
    });
  });

  it.each([
    ['locationPermissionMissing', 'locationDenied'],
    ['locationServicesOff', 'locationOff'],
    ['couldNotEnableWifi', 'wifiOff'],
    ['didNotFindNetwork', 'wifiFailed'],
    ['timeoutOccurred', 'wifiNotFound'],
    ['android10ImmediatelyDroppedConnection', 'wifiUnconfirmed'],
    ['couldNotGetWifiManager', 'wifiFailed'],
    ['userDenied', 'wifiDeclined'],
    ['unableToConnect', 'wifiUnconfirmed'],
    ['invalid', 'wifiFailed'],
    ['invalidSSID', 'wifiFailed'],
    ['invalidPassphrase', 'wifiFailed'],
    [undefined, 'wifiFailed'],
  ])('reports %s as %s', async (code, expected) => {
    WifiManager.connectToProtectedWifiSSID.mockRejectedValue({code});

    expect(await attemptJoin()).toMatchObject({
      name: 'LinkError',
      code: expected,
    });
  });

  it("leaves the library's message out of the error", async () => {
    WifiManager.connectToProtectedWifiSSID.mockRejectedValue({
      code: 'invalidPassphrase',
      message: 'Invalid: secret12',
    });

    expect((await attemptJoin()).message).toBe(
      'The Wi-Fi join failed with code invalidPassphrase',
    );
  });

  it.each([
    ['Android 10', 1],
    ['Android 12', 1],
    ['iOS', 0],
  ])('times out on %s and withdraws %d requests', async (platform, count) => {
    setPlatform(platform);

    const failure = attemptJoin();
    await jest.advanceTimersByTimeAsync(15000);

    expect(await failure).toMatchObject({code: 'wifiNotFound'});
    expect(WifiManager.disconnect).toHaveBeenCalledTimes(count);
    expect(WifiManager.disconnectFromSSID).not.toHaveBeenCalled();
  });

  it('does not count the time that a system dialog is open', async () => {
    setPlatform('Android 12');
    attemptJoin();
    const [, emitAppState] = AppState.addEventListener.mock.lastCall;

    emitAppState('background');
    await jest.advanceTimersByTimeAsync(60000);
    emitAppState('active');
    await jest.advanceTimersByTimeAsync(14999);
    expect(WifiManager.disconnect).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(1);
    expect(WifiManager.disconnect).toHaveBeenCalledTimes(1);
  });

  it('stays joined when the timeout of an earlier attempt passes', async () => {
    setPlatform('Android 12');
    attemptJoin();
    WifiManager.connectToProtectedWifiSSID.mockResolvedValue('connected');

    expect(await attemptJoin()).toBeUndefined();
    await jest.advanceTimersByTimeAsync(15000);

    expect(WifiManager.disconnect).not.toHaveBeenCalled();
  });
});

describe('leaveNetwork', () => {
  it.each([
    ['Android 10', 'disconnect', []],
    ['Android 12', 'disconnect', []],
    ['iOS', 'disconnectFromSSID', ['OsmoPocket']],
  ])('on %s calls %s', (platform, method, expectedArguments) => {
    setPlatform(platform);

    client.leaveNetwork('OsmoPocket');

    expect(WifiManager[method].mock.calls).toEqual([expectedArguments]);
  });

  it('rejects a pending join', async () => {
    const failure = attemptJoin();

    client.leaveNetwork('OsmoPocket');

    expect(await failure).toMatchObject({code: 'wifiFailed'});
  });
});

describe('checkLocalNetworkDenied', () => {
  it('is false on Android, which has no probe', async () => {
    setPlatform('Android 12');

    expect(await client.checkLocalNetworkDenied('192.0.2.1')).toBe(false);
    expect(createLocalNetworkProbe).not.toHaveBeenCalled();
  });

  it.each([
    {isBlocked: true, appState: 'active', expected: true},
    {isBlocked: true, appState: 'inactive', expected: false},
    {isBlocked: false, appState: 'active', expected: false},
  ])(
    'is $expected on iOS when isBlocked is $isBlocked and the app is $appState',
    async ({isBlocked, appState, expected}) => {
      setPlatform('iOS');
      AppState.currentState = appState;
      createLocalNetworkProbe.mockReturnValue({
        checkAccessDenied: async () => isBlocked,
      });

      expect(await client.checkLocalNetworkDenied('192.0.2.1')).toBe(expected);
    },
  );
});
