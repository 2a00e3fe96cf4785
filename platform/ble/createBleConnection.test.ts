import {createNativeBleError, nativeBle} from '../../test/support/nativeBle';

import {DeviceEventEmitter} from 'react-native';
import {BleManager} from 'react-native-ble-plx';

import {createBleConnection} from './createBleConnection';

const CHARACTERISTIC = {serviceUuid: 'service', uuid: 'characteristic'};

async function openConnection() {
  const onDisconnect = jest.fn();
  const onValue = jest.fn();
  const device = await new BleManager().connectToDevice('camera');
  const connection = createBleConnection(device, onDisconnect);
  connection.subscribeToNotifications(CHARACTERISTIC, onValue);
  return {connection, onDisconnect, onValue};
}

function emitReadEvent(error, characteristic) {
  const transactionId =
    nativeBle.monitorCharacteristicForDevice.mock.lastCall[3];
  DeviceEventEmitter.emit('ReadEvent', [error, characteristic, transactionId]);
}

const emitDisconnection = () =>
  DeviceEventEmitter.emit('DisconnectionEvent', [null, {id: 'camera'}]);

describe.each([
  ['writeWithResponse', true],
  ['writeWithoutResponse', false],
])('%s', (method, hasResponse) => {
  it('writes only the bytes of the view', async () => {
    const {connection} = await openConnection();

    await connection[method](
      CHARACTERISTIC,
      Uint8Array.of(9, 1, 2, 3).subarray(1),
    );

    expect(nativeBle.writeCharacteristicForDevice).toHaveBeenCalledWith(
      'camera',
      'service',
      'characteristic',
      'AQID',
      hasResponse,
      expect.any(String),
    );
  });

  it.each([205, 401, 404])(
    'reports error %d as bluetoothFailed',
    async errorCode => {
      const {connection} = await openConnection();
      nativeBle.writeCharacteristicForDevice.mockRejectedValue(
        createNativeBleError(errorCode),
      );

      const write = connection[method](CHARACTERISTIC, Uint8Array.of(1));

      await expect(write).rejects.toMatchObject({code: 'bluetoothFailed'});
    },
  );
});

describe('notifications', () => {
  it('are decoded', async () => {
    const {onValue} = await openConnection();

    emitReadEvent(null, {value: 'AQID'});

    expect(onValue).toHaveBeenCalledWith(Uint8Array.of(1, 2, 3));
  });

  it('exclude the error that ends a monitor', async () => {
    const {onValue} = await openConnection();

    emitReadEvent('{"errorCode":201}', null);

    expect(onValue).not.toHaveBeenCalled();
  });

  it('end at close', async () => {
    const {connection, onValue} = await openConnection();

    connection.close();
    emitReadEvent(null, {value: 'AQID'});

    expect(onValue).not.toHaveBeenCalled();
  });
});

describe('disconnection', () => {
  it('is reported once', async () => {
    const {onDisconnect} = await openConnection();

    emitDisconnection();
    emitDisconnection();

    expect(onDisconnect).toHaveBeenCalledTimes(1);
  });

  it('is requested by close and not reported', async () => {
    const {connection, onDisconnect} = await openConnection();

    connection.close();
    emitDisconnection();

    expect(nativeBle.cancelDeviceConnection).toHaveBeenCalledWith('camera');
    expect(onDisconnect).not.toHaveBeenCalled();
  });

  it('is not requested again after the camera has disconnected', async () => {
    const {connection} = await openConnection();

    emitDisconnection();
    connection.close();

    expect(nativeBle.cancelDeviceConnection).not.toHaveBeenCalled();
  });
});
