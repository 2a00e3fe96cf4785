import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {ManualInputSettings} from '../camera/control/CameraControl';
import type {OrientationLock} from '../services/device';

export interface AppSettings extends ManualInputSettings {
  onboardingDone: boolean;
  orientation: OrientationLock;
  keepAwake: boolean;
}

const initialState: AppSettings = {
  onboardingDone: false,
  orientation: 'auto',
  speedCurve: 'linear',
  invertPan: false,
  invertTilt: false,
  keepAwake: true,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    updateSettings: (state, action: PayloadAction<Partial<AppSettings>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  selectors: {selectSettings: state => state},
});

export const {updateSettings} = settingsSlice.actions;
export const {selectSettings} = settingsSlice.selectors;
