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
  private orientation: OrientationLock = 'auto';

  constructor() {
    // Android stores both settings on the activity, so a new activity has neither.
    AppState.addEventListener('change', state => {
      if (state === 'active' && Platform.OS === 'android') {
        this.setKeepAwake(this.isKeepAwakeEnabled);
        this.setOrientationLock(this.orientation);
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
    this.orientation = orientation;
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
