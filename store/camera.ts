import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {CameraFeature, CameraState} from '../camera/control/CameraControl';
import {INITIAL_TELEMETRY} from '../camera/telemetry';

const initialState: CameraState = {
  ...INITIAL_TELEMETRY,
  recording: false,
  aeAfLocked: false,
  trackingBox: null,
  unsupportedFeatures: [],
};

export const cameraSlice = createSlice({
  name: 'camera',
  initialState,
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
