import uuid from 'react-native-uuid';

import type {CameraIdentity} from '../camera/types';
import {clearNearbyCameras, setBluetoothStatus} from './discovery';
import {selectPairingId, setPairingId} from './installation';
import type {AppThunk} from './types';

/** Prompts if the system has not asked yet. Resolves with whether Bluetooth can be used. */
function requestBluetooth(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, {permissions}) => {
    const status = await permissions.requestBluetooth();
    dispatch(setBluetoothStatus(status));
    return status === 'on';
  };
}

function getOrCreatePairingId(): AppThunk<string> {
  return (dispatch, getState) =>
    selectPairingId(getState()) ??
    dispatch(setPairingId(uuid.v4().replace(/-/g, ''))).payload;
}

export function startScan(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {connection}) => {
    if (await dispatch(requestBluetooth())) {
      dispatch(clearNearbyCameras());
      connection.startScan();
    }
  };
}

/** Takes only the identity, so that a scan result's signal strength is not saved with the profile. */
export function connectCamera({
  id,
  name,
  model,
  verified,
}: CameraIdentity): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {connection}) => {
    if (await dispatch(requestBluetooth())) {
      connection.connectCamera(
        {id, name, model, verified},
        dispatch(getOrCreatePairingId()),
      );
    }
  };
}

export function disconnectCamera(): AppThunk {
  return (_dispatch, _getState, {connection, navigator}) => {
    connection.disconnect();
    navigator.showRoot('Connect');
  };
}

export function continueWithoutCamera(): AppThunk {
  return (dispatch, _getState, {connection}) => {
    connection.disconnect();
    dispatch(leaveConnectScreen());
  };
}

/** Discards the scan results, which would be out of date on the next visit. */
export function leaveConnectScreen(): AppThunk {
  return (dispatch, _getState, {navigator}) => {
    navigator.showRoot('Tabs');
    dispatch(clearNearbyCameras());
  };
}
