import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

import type {CameraIdentity} from '../camera/types';

export interface CameraProfile extends CameraIdentity {
  /** ISO 8601. */
  lastConnectedAt: string;
  wifiSsid: string | null;
}

/** Keyed by CameraProfile.id. */
export type CameraProfiles = Record<string, CameraProfile>;

const initialState: CameraProfiles = {};

export const cameraProfilesSlice = createSlice({
  name: 'cameraProfiles',
  initialState,
  reducers: {
    saveCameraProfile: (state, action: PayloadAction<CameraProfile>) => {
      state[action.payload.id] = action.payload;
    },
    forgetCamera: (state, action: PayloadAction<string>) => {
      delete state[action.payload];
    },
  },
  selectors: {
    /** Most recently connected first. */
    selectCameraProfiles: createSelector(
      [(state: CameraProfiles) => state],
      profiles =>
        Object.values(profiles).sort((first, second) =>
          second.lastConnectedAt.localeCompare(first.lastConnectedAt),
        ),
    ),
  },
});

export const {saveCameraProfile, forgetCamera} = cameraProfilesSlice.actions;
export const {selectCameraProfiles} = cameraProfilesSlice.selectors;
