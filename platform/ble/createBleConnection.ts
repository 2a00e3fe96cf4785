import {Buffer} from 'buffer';
import type {Device} from 'react-native-ble-plx';

import type {BleConnection} from '../../camera/osmo/ble/BleTransport';
import {throwLinkError} from './bleErrors';

const ATT_HEADER_LENGTH = 3;

type WriteMethod =
  | 'writeCharacteristicWithResponseForService'
  | 'writeCharacteristicWithoutResponseForService';

export function decodeBase64(text: string): Uint8Array {
  return new Uint8Array(Buffer.from(text, 'base64'));
}

function createWriter(
  device: Device,
  method: WriteMethod,
): BleConnection['writeWithResponse'] {
  return async ({serviceUuid, uuid}, value) => {
    const base64 = Buffer.from(value).toString('base64');
    await device[method](serviceUuid, uuid, base64).catch(throwLinkError);
  };
}

/** `device` is connected and its services are discovered. */
export function createBleConnection(
  device: Device,
  onDisconnect: () => void,
): BleConnection {
  let isOpen = true;
  const markClosed = (): void => {
    isOpen = false;
    disconnectSubscription.remove();
  };
  const disconnectSubscription = device.onDisconnected(() => {
    markClosed();
    onDisconnect();
  });

  return {
    maximumWriteLength: device.mtu - ATT_HEADER_LENGTH,

    subscribeToNotifications({serviceUuid, uuid}, onValue): void {
      // The library ends each monitor with an error when the device disconnects.
      device.monitorCharacteristicForService(
        serviceUuid,
        uuid,
        (_error, characteristic) => {
          if (isOpen && characteristic?.value) {
            onValue(decodeBase64(characteristic.value));
          }
        },
      );
    },

    writeWithResponse: createWriter(
      device,
      'writeCharacteristicWithResponseForService',
    ),
    writeWithoutResponse: createWriter(
      device,
      'writeCharacteristicWithoutResponseForService',
    ),

    close(): void {
      // The library cancels by device id, so a second cancel could end a newer connection.
      if (isOpen) {
        markClosed();
        device.cancelConnection().catch(() => {});
      }
    },
  };
}
