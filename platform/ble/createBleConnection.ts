import {Buffer} from 'buffer';
import type {Device} from 'react-native-ble-plx';

import type {BleConnection} from '../../camera/osmo/ble/BleTransport';
import {throwLinkError} from './bleErrors';

const ATT_HEADER_LENGTH = 3;

export function decodeBase64(text: string): Uint8Array {
  return new Uint8Array(Buffer.from(text, 'base64'));
}

function encodeBase64(bytes: Uint8Array): string {
  return Buffer.from(bytes).toString('base64');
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

    async writeWithResponse({serviceUuid, uuid}, value): Promise<void> {
      await device
        .writeCharacteristicWithResponseForService(
          serviceUuid,
          uuid,
          encodeBase64(value),
        )
        .catch(throwLinkError);
    },

    async writeWithoutResponse({serviceUuid, uuid}, value): Promise<void> {
      await device
        .writeCharacteristicWithoutResponseForService(
          serviceUuid,
          uuid,
          encodeBase64(value),
        )
        .catch(throwLinkError);
    },

    close(): void {
      // The library cancels by device id, so a second cancel could end a newer connection.
      if (isOpen) {
        markClosed();
        device.cancelConnection().catch(() => {});
      }
    },
  };
}
