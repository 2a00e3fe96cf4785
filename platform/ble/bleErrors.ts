import {BleError, BleErrorCode} from 'react-native-ble-plx';

import {LinkError, type LinkErrorCode} from '../../camera/LinkError';

const LINK_ERROR_CODES: Partial<Record<BleErrorCode, LinkErrorCode>> = {
  [BleErrorCode.BluetoothUnauthorized]: 'bluetoothDenied',
  [BleErrorCode.BluetoothPoweredOff]: 'bluetoothOff',
  [BleErrorCode.BluetoothUnsupported]: 'bluetoothOff',
  // Android 10 and 11 scan only while location services are on.
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
};

export function convertBleError(error: unknown): LinkError {
  if (error instanceof LinkError) {
    return error;
  }
  if (!(error instanceof BleError)) {
    return new LinkError('bluetoothFailed', String(error));
  }
  return new LinkError(
    LINK_ERROR_CODES[error.errorCode] ?? 'bluetoothFailed',
    `BLE error ${error.errorCode}: ${error.message}`,
  );
}

export function throwLinkError(error: unknown): never {
  throw convertBleError(error);
}
