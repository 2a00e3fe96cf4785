import {Linking, Platform} from 'react-native';
import {State} from 'react-native-ble-plx';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  type Permission,
} from 'react-native-permissions';

import type {Unsubscribe} from '../helpers/events';
import type {
  BluetoothStatus,
  Permissions,
  PermissionStatus,
} from '../services/device';
import type {BluetoothRadio} from './ble/BluetoothRadio';

const ANDROID_12_API_LEVEL = 31;
const ANDROID_SETTINGS_ACTIONS = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
  wifi: 'android.settings.WIFI_SETTINGS',
};

function listLocationPermissions(): Permission[] {
  const {ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION} = PERMISSIONS.ANDROID;
  // Android 12 ignores a request for fine location that does not include coarse location.
  return Platform.OS === 'android'
    ? [ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]
    : [];
}

function listBluetoothPermissions(): Permission[] {
  if (Platform.OS !== 'android') {
    return [PERMISSIONS.IOS.BLUETOOTH];
  }
  const {BLUETOOTH_SCAN, BLUETOOTH_CONNECT} = PERMISSIONS.ANDROID;
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
    : listLocationPermissions();
}

export class SystemPermissions implements Permissions {
  /** A check on Android gives the same result before the first prompt and after a refusal. */
  private readonly requestedPermissions = new Set<Permission>();

  constructor(private readonly radio: BluetoothRadio) {}

  async getBluetoothStatus(): Promise<BluetoothStatus> {
    const status = await this.checkPermissions(listBluetoothPermissions());
    if (status !== 'granted') {
      return status;
    }
    return (await this.radio.waitForState()) === State.PoweredOn ? 'on' : 'off';
  }

  async requestBluetooth(): Promise<BluetoothStatus> {
    await this.requestPermissions(listBluetoothPermissions());
    return this.getBluetoothStatus();
  }

  subscribeToBluetoothChanges(listener: () => void): Unsubscribe {
    return this.radio.events.on('stateChange', listener);
  }

  getLocationStatus(): Promise<PermissionStatus> {
    return this.checkPermissions(listLocationPermissions());
  }

  async requestLocation(): Promise<PermissionStatus> {
    await this.requestPermissions(listLocationPermissions());
    return this.getLocationStatus();
  }

  openSettings(page: 'app' | 'bluetooth' | 'location' | 'wifi'): void {
    const launch =
      Platform.OS === 'android' && page !== 'app'
        ? Linking.sendIntent(ANDROID_SETTINGS_ACTIONS[page])
        : Linking.openSettings();
    // A device policy can disable a settings page.
    launch.catch(() => {});
  }

  private async checkPermissions(
    permissions: Permission[],
  ): Promise<PermissionStatus> {
    const results = await checkMultiple(permissions);
    const missing = permissions.filter(name => results[name] !== 'granted');
    if (missing.length === 0) {
      return 'granted';
    }
    // In the library, `denied` means that a request can still open the prompt.
    const canPrompt = missing.every(
      name =>
        results[name] === 'denied' && !this.requestedPermissions.has(name),
    );
    return canPrompt ? 'undetermined' : 'denied';
  }

  /** Ignores the result, which on iOS is `unavailable` for a granted radio that is off. */
  private async requestPermissions(permissions: Permission[]): Promise<void> {
    await requestMultiple(permissions);
    permissions.forEach(name => this.requestedPermissions.add(name));
  }
}
