import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {PicturePoint} from '../camera/types';
import {updateMonitorSettings} from './monitorSettings';

export type MonitorSheet = 'tools' | 'exposure' | 'details';
/** At most one panel is open. */
export type MonitorPanel = MonitorSheet | 'ev';

/** Modes of the Monitor screen. They are not stored: the app never starts locked or hidden. */
export interface MonitorState {
  isTouchLocked: boolean;
  isCleanView: boolean;
  panel: MonitorPanel | null;
  focusCheckCenter: PicturePoint;
}

const initialState: MonitorState = {
  isTouchLocked: false,
  isCleanView: false,
  panel: null,
  focusCheckCenter: {x: 0.5, y: 0.5},
};

export const monitorSlice = createSlice({
  name: 'monitor',
  initialState,
  reducers: {
    setTouchLocked: (state, action: PayloadAction<boolean>) => {
      state.isTouchLocked = action.payload;
      state.panel = null;
    },
    setCleanView: (state, action: PayloadAction<boolean>) => {
      state.isCleanView = action.payload;
      state.panel = null;
    },
    openPanel: (state, action: PayloadAction<MonitorPanel>) => {
      state.panel = action.payload;
    },
    togglePanel: (state, action: PayloadAction<MonitorPanel>) => {
      state.panel = state.panel === action.payload ? null : action.payload;
    },
    closePanel: state => {
      state.panel = null;
    },
    setFocusCheckCenter: (state, action: PayloadAction<PicturePoint>) => {
      state.focusCheckCenter = action.payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(updateMonitorSettings, (state, action) => {
      if (action.payload.focusCheck === false) {
        state.focusCheckCenter = initialState.focusCheckCenter;
      }
    });
  },
  selectors: {
    selectIsTouchLocked: state => state.isTouchLocked,
    selectIsCleanView: state => state.isCleanView,
    selectIsEvMode: state => state.panel === 'ev',
    selectOpenSheet: ({panel}) => (panel === 'ev' ? null : panel),
    selectFocusCheckCenter: state => state.focusCheckCenter,
  },
});

export const {
  setTouchLocked,
  setCleanView,
  openPanel,
  togglePanel,
  closePanel,
  setFocusCheckCenter,
} = monitorSlice.actions;
export const {
  selectIsTouchLocked,
  selectIsCleanView,
  selectIsEvMode,
  selectOpenSheet,
  selectFocusCheckCenter,
} = monitorSlice.selectors;
