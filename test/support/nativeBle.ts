/** Mocks the native half of react-native-ble-plx, so its JavaScript runs. Import this first. */
import {DeviceEventEmitter, NativeModules} from 'react-native';

export const nativeBle = {
  ScanEvent: 'ScanEvent',
  ReadEvent: 'ReadEvent',
  StateChangeEvent: 'StateChangeEvent',
  DisconnectionEvent: 'DisconnectionEvent',
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.BlePlx = nativeBle;

export const createPendingPromise = () => new Promise(() => {});

/** Both native modules send an error as JSON in its message. */
export const createNativeBleError = errorCode =>
  new Error(JSON.stringify({errorCode}));

beforeEach(() => {
  DeviceEventEmitter.removeAllListeners();
  Object.assign(nativeBle, {
    createClient: jest.fn(),
    state: jest.fn(async () => 'PoweredOn'),
    startDeviceScan: jest.fn(async () => {}),
    stopDeviceScan: jest.fn(async () => {}),
    isDeviceConnected: jest.fn(async () => false),
    connectToDevice: jest.fn(async id => ({id, mtu: 23})),
    discoverAllServicesAndCharacteristicsForDevice: jest.fn(async id => ({
      id,
      mtu: 247,
    })),
    servicesForDevice: jest.fn(async () => []),
    cancelDeviceConnection: jest.fn(async id => ({id})),
    writeCharacteristicForDevice: jest.fn(async () => ({})),
    monitorCharacteristicForDevice: jest.fn(createPendingPromise),
  });
});
