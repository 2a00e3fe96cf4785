import type {Services} from '../../services/Services';
import {saveCameraProfile} from '../cameraProfiles';
import {selectHasConnected, setConnectionState} from '../connection';
import {appendLogEntry, type LogSource} from '../connectionLog';
import {leaveConnectScreen} from '../connectionThunks';
import {
  selectIsBluetoothBlocked,
  setBluetoothStatus,
  updateNearbyCamera,
} from '../discovery';
import {observeState} from '../observeState';
import type {AppStore} from '../types';

function bindState(store: AppStore, {connection}: Services): void {
  connection.events.on('state', state =>
    store.dispatch(setConnectionState(state)),
  );
  observeState(store, selectHasConnected, hasConnected => {
    if (hasConnected) {
      store.dispatch(leaveConnectScreen());
    }
  });
  connection.events.on('cameraDiscovered', camera =>
    store.dispatch(updateNearbyCamera(camera)),
  );
  connection.events.on('cameraPaired', (camera, wifiSsid) => {
    const lastConnectedAt = new Date().toISOString();
    store.dispatch(saveCameraProfile({...camera, wifiSsid, lastConnectedAt}));
  });
}

function bindLog(store: AppStore, services: Services): void {
  const createLogger = (source: LogSource) => (message: string) => {
    store.dispatch(appendLogEntry(source, message));
  };
  services.connection.events.on('log', createLogger('connection'));
  services.cameraLink.events.on('log', createLogger('link'));
  services.videoSource.events.on('log', createLogger('video'));
  services.lifecycle.subscribeToVisibility(visibility =>
    store.dispatch(appendLogEntry('app', `Visibility: ${visibility}`)),
  );
}

function bindLifecycle({connection, control, lifecycle}: Services): void {
  lifecycle.subscribeToVisibility(visibility => {
    if (visibility === 'active') {
      connection.resume();
    } else if (visibility === 'inactive') {
      control.releaseManualInput();
      // Android pauses timers here, so a recall would leave the stick deflected.
      control.cancelRecall();
    } else {
      connection.suspend();
    }
  });
}

function bindBluetoothStatus(
  store: AppStore,
  {connection, lifecycle, permissions}: Services,
): void {
  const refreshStatus = async (): Promise<void> => {
    const status = await permissions.getBluetoothStatus();
    const wasBlocked = selectIsBluetoothBlocked(store.getState());
    store.dispatch(setBluetoothStatus(status));
    if (selectIsBluetoothBlocked(store.getState())) {
      connection.stopScan();
    } else if (wasBlocked) {
      connection.retryConnection();
    }
  };
  refreshStatus();
  permissions.subscribeToBluetoothChanges(refreshStatus);
  // The system does not announce a permission that was changed in its settings.
  lifecycle.subscribeToVisibility(visibility => {
    if (visibility === 'active') {
      refreshStatus();
    }
  });
}

export function bindConnection(store: AppStore, services: Services): void {
  bindLog(store, services);
  bindState(store, services);
  bindLifecycle(services);
  bindBluetoothStatus(store, services);
}
