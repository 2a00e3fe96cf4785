import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {
  type ConnectionState,
  INITIAL_CONNECTION_STATE,
} from '../camera/connection/CameraConnection';
import {hasConnected} from '../camera/connection/transitions';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: INITIAL_CONNECTION_STATE,
  reducers: {
    setConnectionState: (_state, action: PayloadAction<ConnectionState>) =>
      action.payload,
  },
  selectors: {
    selectConnection: state => state,
    selectConnectionStatus: state => state.status,
    selectCurrentCamera: state => state.camera,
    /** Whether a camera is being connected, connected or being reconnected. */
    selectIsCameraActive: state =>
      state.camera !== null && state.status !== 'failed',
    selectHasConnected: hasConnected,
    selectIsControlAvailable: state => state.isControlAvailable,
  },
});

export const {setConnectionState} = connectionSlice.actions;
export const {
  selectConnection,
  selectConnectionStatus,
  selectCurrentCamera,
  selectIsCameraActive,
  selectHasConnected,
  selectIsControlAvailable,
} = connectionSlice.selectors;
