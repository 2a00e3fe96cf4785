import type {LinkErrorCode} from '../../camera/LinkError';
import type {AppVisibility, BluetoothStatus} from '../../services/device';
import type {FakeDevice} from '../../test/fakes/createFakeDevice';
import {
  overrideConditions,
  type Scenario,
  type ScenarioEffect,
} from './Scenario';

/** A permission changes in the system's settings, so the app learns of it on its return. */
function returnFromSettings({lifecycle}: FakeDevice): void {
  lifecycle.setVisibility('inactive');
  lifecycle.setVisibility('active');
}

function overrideBluetooth(
  status: BluetoothStatus,
  errorCode: LinkErrorCode,
): ScenarioEffect {
  return ({cameras, device, transports}, isActive) => {
    transports.conditions.bluetoothError = isActive ? errorCode : null;
    device.permissions.setBluetoothStatus(isActive ? status : 'on');
    if (isActive) {
      cameras.forEach(camera => camera.disconnectBluetooth());
    }
    returnFromSettings(device);
  };
}

function overrideVisibility(visibility: AppVisibility): ScenarioEffect {
  return ({device}, isActive) =>
    device.lifecycle.setVisibility(isActive ? visibility : 'active');
}

export const PHONE_SCENARIOS: Scenario[] = [
  {
    id: 'permissions-undetermined',
    label: 'Permissions not asked yet',
    apply: ({device}, isActive) => {
      device.permissions.setBluetoothStatus(isActive ? 'undetermined' : 'on');
      device.permissions.locationStatus = isActive ? 'undetermined' : 'granted';
      returnFromSettings(device);
    },
  },
  {
    id: 'bluetooth-denied',
    label: 'Bluetooth denied',
    apply: overrideBluetooth('denied', 'bluetoothDenied'),
  },
  {
    id: 'bluetooth-off',
    label: 'Bluetooth off',
    apply: overrideBluetooth('off', 'bluetoothOff'),
  },
  {
    id: 'location-denied',
    label: 'Location denied (Android)',
    apply: ({device, transports}, isActive) => {
      transports.conditions.wifiError = isActive ? 'locationDenied' : null;
      device.permissions.locationStatus = isActive ? 'denied' : 'granted';
      returnFromSettings(device);
    },
  },
  {
    id: 'location-off',
    label: 'Location off (Android)',
    apply: overrideConditions({wifiError: 'locationOff'}),
  },
  {
    id: 'local-network-denied',
    label: 'Local network denied (iOS)',
    apply: overrideConditions({isLocalNetworkDenied: true}),
  },
  {
    id: 'wifi-off',
    label: 'Wi-Fi off',
    apply: overrideConditions({wifiError: 'wifiOff'}),
  },
  {
    id: 'vpn',
    label: 'VPN drops UDP',
    apply: overrideConditions({isUdpBlocked: true}),
  },
  {
    id: 'system-dialog',
    label: 'Under a system dialog',
    needsVideo: true,
    apply: overrideVisibility('inactive'),
  },
  {
    id: 'background',
    label: 'In the background',
    needsVideo: true,
    apply: overrideVisibility('background'),
  },
];
