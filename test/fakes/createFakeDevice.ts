import type {
  Display,
  HapticEffect,
  Haptics,
  OrientationLock,
  Sharing,
} from '../../services/device';
import type {DeviceServices} from '../../services/Services';
import {FakeLifecycle} from './FakeLifecycle';
import {FakePermissions} from './FakePermissions';
import {createInlineScopeWorker} from './inlineScopeWorker';
import {MemoryStorage} from './MemoryStorage';

class FakeDisplay implements Display {
  isKeptAwake = false;
  orientation: OrientationLock = 'auto';

  setKeepAwake(isEnabled: boolean): void {
    this.isKeptAwake = isEnabled;
  }

  setOrientationLock(orientation: OrientationLock): void {
    this.orientation = orientation;
  }
}

class FakeHaptics implements Haptics {
  readonly playedEffects: HapticEffect[] = [];

  playEffect(effect: HapticEffect): void {
    this.playedEffects.push(effect);
  }
}

class FakeSharing implements Sharing {
  sharedText: string | null = null;

  async shareText(text: string): Promise<void> {
    this.sharedText = text;
  }
}

export interface FakeDevice extends DeviceServices {
  storage: MemoryStorage;
  permissions: FakePermissions;
  lifecycle: FakeLifecycle;
  display: FakeDisplay;
  haptics: FakeHaptics;
  sharing: FakeSharing;
}

/** A phone with Bluetooth on and every permission granted. */
export function createFakeDevice(storage = new MemoryStorage()): FakeDevice {
  return {
    storage,
    permissions: new FakePermissions(),
    lifecycle: new FakeLifecycle(),
    display: new FakeDisplay(),
    haptics: new FakeHaptics(),
    sharing: new FakeSharing(),
    scopeWorker: createInlineScopeWorker(),
  };
}
