import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {
  INITIAL_CAMERA_STATE,
  type CameraFeature,
  type CameraState,
} from '../camera/control/CameraControl';

export const cameraSlice = createSlice({
  name: 'camera',
  initialState: INITIAL_CAMERA_STATE,
  reducers: {
    setCameraState: (_state, action: PayloadAction<CameraState>) =>
      action.payload,
  },
  selectors: {
    selectCameraState: state => state,
    selectIsFeatureSupported: (state, feature: CameraFeature) =>
      !state.unsupportedFeatures.includes(feature),
  },
});

export const {setCameraState} = cameraSlice.actions;
export const {selectCameraState, selectIsFeatureSupported} =
  cameraSlice.selectors;
