import type {Unsubscribe} from '../helpers/events';

/** `undetermined` means that the system has not asked the user yet. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';
export type BluetoothStatus = 'undetermined' | 'denied' | 'off' | 'on';

export interface Permissions {
  /** Never prompts. */
  getBluetoothStatus(): Promise<BluetoothStatus>;
  requestBluetooth(): Promise<BluetoothStatus>;
  /** Calls `listener` when the radio is switched on or off. Never prompts. */
  subscribeToBluetoothChanges(listener: () => void): Unsubscribe;
  /** Android needs location to join Wi-Fi. Always `granted` on iOS, which does not. */
  getLocationStatus(): Promise<PermissionStatus>;
  requestLocation(): Promise<PermissionStatus>;
  /** iOS can open the app's own page only, whatever `page` is. */
  openSettings(page: 'app' | 'bluetooth' | 'location' | 'wifi'): void;
}

/**
 * `inactive`: a system dialog covers the app; touches end and, on Android, timers pause.
 * `background`: the app is not visible.
 */
export type AppVisibility = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  subscribeToVisibility(
    listener: (visibility: AppVisibility) => void,
  ): Unsubscribe;
  /** Android Back. The newest listener runs first; returning true consumes the press. */
  subscribeToBackPress(listener: () => boolean): Unsubscribe;
}

export type OrientationLock = 'auto' | 'portrait' | 'landscape';

export interface Display {
  setKeepAwake(isEnabled: boolean): void;
  setOrientationLock(orientation: OrientationLock): void;
}

export type HapticEffect = 'tick' | 'impact' | 'success' | 'warning';

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Sharing {
  /** Opens the system's share sheet. */
  shareText(text: string): Promise<void>;
}
