import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {
  type ConnectionState,
  INITIAL_CONNECTION_STATE,
} from '../camera/connection/CameraConnection';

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
    selectIsControlAvailable: state => state.isControlAvailable,
  },
});

export const {setConnectionState} = connectionSlice.actions;
export const {
  selectConnection,
  selectConnectionStatus,
  selectCurrentCamera,
  selectIsControlAvailable,
} = connectionSlice.selectors;
