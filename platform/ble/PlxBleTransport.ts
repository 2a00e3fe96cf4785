import {ScanMode, type Device} from 'react-native-ble-plx';

import {LinkError} from '../../camera/LinkError';
import type {
  BleAdvertisement,
  BleConnection,
  BleConnectOptions,
  BleTransport,
} from '../../camera/osmo/ble/BleTransport';
import {waitUntilSettled} from '../../helpers/async';
import type {Unsubscribe} from '../../helpers/events';
import {convertBleError, throwLinkError} from './bleErrors';
import type {BluetoothRadio} from './BluetoothRadio';
import {createBleConnection, decodeBase64} from './createBleConnection';

const CONNECT_TIMEOUT_MS = 10000;
const REQUESTED_MTU = 512;
// iOS reports a device once per scan, with one RSSI value, unless duplicates are allowed.
const SCAN_OPTIONS = {scanMode: ScanMode.LowLatency, allowDuplicates: true};

function readAdvertisement(device: Device): BleAdvertisement {
  const {id, localName, name, manufacturerData, rssi} = device;
  return {
    deviceId: id,
    // The system caches `name`, so it can predate a rename.
    name: localName ?? name,
    manufacturerData: manufacturerData ? decodeBase64(manufacturerData) : null,
    rssiDbm: rssi,
  };
}

export class PlxBleTransport implements BleTransport {
  constructor(private readonly radio: BluetoothRadio) {}

  /** The library runs one scan at a time. */
  startScan(
    onAdvertisement: (advertisement: BleAdvertisement) => void,
    onError: (error: LinkError) => void,
  ): Unsubscribe {
    const controller = new AbortController();
    const {signal} = controller;
    const reportError = (error: unknown): void => {
      if (!signal.aborted) {
        controller.abort();
        onError(convertBleError(error));
      }
    };
    const startWhenReady = async (): Promise<void> => {
      const manager = await this.radio.getReadyManager(signal);
      if (signal.aborted) {
        return;
      }
      signal.addEventListener('abort', () => {
        manager.stopDeviceScan().catch(() => {});
      });
      await manager.startDeviceScan(null, SCAN_OPTIONS, (error, device) => {
        if (device === null) {
          reportError(error);
        } else {
          onAdvertisement(readAdvertisement(device));
        }
      });
    };
    startWhenReady().catch(reportError);
    return () => controller.abort();
  }

  async connect(
    deviceId: string,
    {signal, onDisconnect}: BleConnectOptions,
  ): Promise<BleConnection> {
    const manager = await this.radio.getReadyManager(signal);
    const pendingDevice = manager
      .connectToDevice(deviceId, {requestMTU: REQUESTED_MTU})
      .then(device => device.discoverAllServicesAndCharacteristics())
      .catch(throwLinkError);
    try {
      // The library's own timeout option does not cover service discovery.
      const timeoutMs = CONNECT_TIMEOUT_MS;
      if (!(await waitUntilSettled(pendingDevice, {signal, timeoutMs}))) {
        throw new LinkError(
          'bluetoothFailed',
          `The BLE connection timed out after ${timeoutMs} ms`,
        );
      }
      return createBleConnection(await pendingDevice, onDisconnect);
    } catch (error) {
      manager.cancelDeviceConnection(deviceId).catch(() => {});
      throw error;
    }
  }
}
