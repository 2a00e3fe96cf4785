import {createNanoEvents} from 'nanoevents';

import type {Unsubscribe} from '../../helpers/events';
import type {
  BluetoothStatus,
  Permissions,
  PermissionStatus,
} from '../../services/device';

export class FakePermissions implements Permissions {
  locationStatus: PermissionStatus = 'granted';
  /** The user's answer to the system's prompt for an undetermined permission. */
  isPromptAccepted = true;
  readonly openedSettingsPages: string[] = [];
  private bluetoothStatus: BluetoothStatus = 'on';
  private readonly events = createNanoEvents<{change: () => void}>();

  /** As on a phone, only a radio switch is announced; a permission change is not. */
  setBluetoothStatus(status: BluetoothStatus): void {
    const isRadioSwitch = status === 'off' || this.bluetoothStatus === 'off';
    this.bluetoothStatus = status;
    if (isRadioSwitch) {
      this.events.emit('change');
    }
  }

  async getBluetoothStatus(): Promise<BluetoothStatus> {
    return this.bluetoothStatus;
  }

  async requestBluetooth(): Promise<BluetoothStatus> {
    if (this.bluetoothStatus === 'undetermined') {
      this.bluetoothStatus = this.isPromptAccepted ? 'on' : 'denied';
    }
    return this.bluetoothStatus;
  }

  subscribeToBluetoothChanges(listener: () => void): Unsubscribe {
    return this.events.on('change', listener);
  }

  async getLocationStatus(): Promise<PermissionStatus> {
    return this.locationStatus;
  }

  async requestLocation(): Promise<PermissionStatus> {
    if (this.locationStatus === 'undetermined') {
      this.locationStatus = this.isPromptAccepted ? 'granted' : 'denied';
    }
    return this.locationStatus;
  }

  openSettings(page: string): void {
    this.openedSettingsPages.push(page);
  }
}
