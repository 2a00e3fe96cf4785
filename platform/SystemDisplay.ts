import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {AppState, Dimensions, Platform} from 'react-native';
import Orientation from 'react-native-orientation-locker';

import type {Display, OrientationLock} from '../services/device';

function lockToLandscape(): void {
  const {width, height} = Dimensions.get('window');
  // From iOS 16, lockToLandscape restricts later rotations but does not leave portrait.
  if (Platform.OS === 'ios' && height > width) {
    Orientation.lockToLandscapeLeft();
  }
  Orientation.lockToLandscape();
}

export class SystemDisplay implements Display {
  private isKeepAwakeEnabled = false;

  constructor() {
    // Android stores the flag on the activity's window, so a recreated activity has lost it.
    AppState.addEventListener('change', state => {
      if (state === 'active' && this.isKeepAwakeEnabled) {
        activateKeepAwake();
      }
    });
  }

  setKeepAwake(isEnabled: boolean): void {
    this.isKeepAwakeEnabled = isEnabled;
    if (isEnabled) {
      activateKeepAwake();
    } else {
      deactivateKeepAwake();
    }
  }

  setOrientationLock(orientation: OrientationLock): void {
    switch (orientation) {
      case 'auto':
        return Orientation.unlockAllOrientations();
      case 'portrait':
        return Orientation.lockToPortrait();
      case 'landscape':
        return lockToLandscape();
    }
  }
}
