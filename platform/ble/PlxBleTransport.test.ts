import {
  createNativeBleError,
  createPendingPromise,
  nativeBle,
} from '../../test/support/nativeBle';

import {DeviceEventEmitter} from 'react-native';

import {AbortError} from '../../helpers/async';
import {setPlatform} from '../../test/support/setPlatform';
import {BluetoothRadio} from './BluetoothRadio';
import {PlxBleTransport} from './PlxBleTransport';

const createTransport = () => new PlxBleTransport(new BluetoothRadio());

async function startScan() {
  const onAdvertisement = jest.fn();
  const onError = jest.fn();
  const stopScan = createTransport().startScan(onAdvertisement, onError);
  await jest.advanceTimersByTimeAsync(0);
  return {onAdvertisement, onError, stopScan};
}

const connect = (signal = new AbortController().signal) =>
  createTransport().connect('camera', {signal, onDisconnect: jest.fn()});

describe('startScan', () => {
  it('scans unfiltered, at low latency and with duplicates', async () => {
    await startScan();

    expect(nativeBle.startDeviceScan).toHaveBeenCalledWith(null, {
      scanMode: 2,
      allowDuplicates: true,
    });
  });

  it('waits until the radio leaves the Unknown state', async () => {
    nativeBle.state.mockResolvedValue('Unknown');
    await startScan();
    expect(nativeBle.startDeviceScan).not.toHaveBeenCalled();

    DeviceEventEmitter.emit('StateChangeEvent', 'PoweredOn');
    await jest.advanceTimersByTimeAsync(0);

    expect(nativeBle.startDeviceScan).toHaveBeenCalledTimes(1);
  });

  it('does not start a scan that was stopped while the radio was starting', async () => {
    nativeBle.state.mockResolvedValue('Unknown');
    const {stopScan, onError} = await startScan();

    DeviceEventEmitter.emit('StateChangeEvent', 'PoweredOn');
    stopScan();
    await jest.advanceTimersByTimeAsync(0);

    expect(nativeBle.startDeviceScan).not.toHaveBeenCalled();
    expect(onError).not.toHaveBeenCalled();
  });

  it.each([
    [
      {localName: 'New', name: 'Cached', manufacturerData: 'qgge'},
      {name: 'New', manufacturerData: Uint8Array.of(0xaa, 0x08, 0x1e)},
    ],
    [
      {localName: null, name: 'Cached', manufacturerData: null},
      {name: 'Cached', manufacturerData: null},
    ],
  ])('reports the advertisement %j', async (fields, expected) => {
    const {onAdvertisement} = await startScan();

    DeviceEventEmitter.emit('ScanEvent', [
      null,
      {id: 'camera', rssi: -52, ...fields},
    ]);

    expect(onAdvertisement).toHaveBeenCalledWith({
      deviceId: 'camera',
      rssiDbm: -52,
      ...expected,
    });
  });

  it('stops the native scan once', async () => {
    const {stopScan} = await startScan();

    stopScan();
    stopScan();

    expect(nativeBle.stopDeviceScan).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['PoweredOff', 'bluetoothOff'],
    ['Unsupported', 'bluetoothOff'],
    ['Resetting', 'bluetoothOff'],
    ['Unauthorized', 'bluetoothDenied'],
  ])('reports the state %s as %s', async (state, code) => {
    nativeBle.state.mockResolvedValue(state);

    const {onError} = await startScan();
    await jest.advanceTimersByTimeAsync(3000);

    expect(onError.mock.calls).toMatchObject([[{code}]]);
  });

  it.each([
    [100, 'bluetoothOff'],
    [101, 'bluetoothDenied'],
    [102, 'bluetoothOff'],
    [600, 'bluetoothFailed'],
    [601, 'locationOff'],
  ])('ends the scan and reports error %d as %s', async (errorCode, code) => {
    const {onError} = await startScan();

    DeviceEventEmitter.emit('ScanEvent', [JSON.stringify({errorCode}), null]);

    expect(onError.mock.calls).toMatchObject([[{code}]]);
    expect(nativeBle.stopDeviceScan).toHaveBeenCalledTimes(1);
  });
});

describe.each(['Android 12', 'iOS'])('connect on %s', platform => {
  beforeEach(() => setPlatform(platform));

  it('requests an MTU of 512', async () => {
    await connect();

    expect(nativeBle.connectToDevice).toHaveBeenCalledWith('camera', {
      requestMTU: 512,
    });
  });

  it('takes the write length from the MTU after service discovery', async () => {
    expect((await connect()).maximumWriteLength).toBe(244);
  });

  it('does not connect while the radio is off', async () => {
    nativeBle.state.mockResolvedValue('PoweredOff');

    await expect(connect()).rejects.toMatchObject({code: 'bluetoothOff'});
    expect(nativeBle.connectToDevice).not.toHaveBeenCalled();
  });

  it.each([2, 3, 200, 201, 203, 204, 206])(
    'reports error %d as bluetoothFailed',
    async errorCode => {
      nativeBle.connectToDevice.mockRejectedValue(
        createNativeBleError(errorCode),
      );

      await expect(connect()).rejects.toMatchObject({
        code: 'bluetoothFailed',
        message: expect.stringContaining(`BLE error ${errorCode}:`),
      });
    },
  );

  it('disconnects when service discovery fails', async () => {
    nativeBle.discoverAllServicesAndCharacteristicsForDevice.mockRejectedValue(
      createNativeBleError(300),
    );

    await expect(connect()).rejects.toMatchObject({code: 'bluetoothFailed'});
    expect(nativeBle.cancelDeviceConnection).toHaveBeenCalledWith('camera');
  });

  it('disconnects when service discovery is unfinished after 10 s', async () => {
    nativeBle.discoverAllServicesAndCharacteristicsForDevice.mockImplementation(
      createPendingPromise,
    );

    const failure = connect().catch(error => error);
    await jest.advanceTimersByTimeAsync(10000);

    expect(await failure).toMatchObject({code: 'bluetoothFailed'});
    expect(nativeBle.cancelDeviceConnection).toHaveBeenCalledWith('camera');
  });

  it('cancels a pending connection on abort', async () => {
    nativeBle.connectToDevice.mockImplementation(createPendingPromise);
    const controller = new AbortController();
    const connection = connect(controller.signal);
    await jest.advanceTimersByTimeAsync(0);

    controller.abort();

    await expect(connection).rejects.toBeInstanceOf(AbortError);
    expect(nativeBle.cancelDeviceConnection).toHaveBeenCalledWith('camera');
  });

  it('ignores an abort after the connection is made', async () => {
    const controller = new AbortController();
    await connect(controller.signal);

    controller.abort();
    await jest.advanceTimersByTimeAsync(10000);

    expect(nativeBle.cancelDeviceConnection).not.toHaveBeenCalled();
  });
});
