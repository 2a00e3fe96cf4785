import {
  AppState,
  BackHandler,
  DeviceEventEmitter,
  Platform,
  type AppStateStatus,
} from 'react-native';

import type {Unsubscribe} from '../helpers/events';
import type {AppLifecycle, AppVisibility} from '../services/device';

/** MainActivity.kt emits this from onStop. */
const ACTIVITY_STOP_EVENT = 'activityDidStop';

function convertAppState(state: AppStateStatus): AppVisibility {
  if (state === 'active') {
    return 'active';
  }
  // Android reports `background` from onPause, which a system dialog also causes.
  return state === 'background' && Platform.OS === 'ios'
    ? 'background'
    : 'inactive';
}

export const lifecycle: AppLifecycle = {
  subscribeToVisibility(
    listener: (visibility: AppVisibility) => void,
  ): Unsubscribe {
    const subscriptions = [
      AppState.addEventListener('change', state =>
        listener(convertAppState(state)),
      ),
      DeviceEventEmitter.addListener(ACTIVITY_STOP_EVENT, () =>
        listener('background'),
      ),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  },

  subscribeToBackPress(listener: () => boolean): Unsubscribe {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      listener,
    );
    return () => subscription.remove();
  },
};
