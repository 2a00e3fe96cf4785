import {selectCameraState} from '../../../store/camera';
import {selectConnection} from '../../../store/connection';
import type {RootState} from '../../../store/rootReducer';
import {selectIsPictureFrozen} from '../../../store/video';

export type MonitorStatus =
  | 'noCamera'
  | 'connecting'
  | 'live'
  | 'frozen'
  | 'playback'
  | 'controlOnly'
  | 'reconnecting'
  | 'failed';

/** Reduces the connection, camera and video states to the one that the user must see. */
export function selectMonitorStatus(state: RootState): MonitorStatus {
  const {status, camera, controlOnlyCause} = selectConnection(state);
  if (camera === null || status === 'idle' || status === 'scanning') {
    return 'noCamera';
  }
  if (status === 'reconnecting' || status === 'failed') {
    return status;
  }
  if (selectCameraState(state).isPlayback) {
    return 'playback';
  }
  if (controlOnlyCause !== null) {
    return 'controlOnly';
  }
  if (status !== 'streaming') {
    return 'connecting';
  }
  return selectIsPictureFrozen(state) ? 'frozen' : 'live';
}

/** False while a status message replaces the picture. */
export function selectIsPictureShown(state: RootState): boolean {
  const status = selectMonitorStatus(state);
  return status === 'live' || status === 'frozen';
}
