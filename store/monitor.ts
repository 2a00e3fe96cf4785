import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {PicturePoint} from '../camera/types';
import {updateMonitorSettings} from './monitorSettings';
import {setVisibleScreen} from './visibleScreen';

/** The three sheets and the EV ruler. At most one is open. */
type MonitorPanel = 'tools' | 'exposure' | 'details' | 'ev';

/** Modes of the Monitor screen. They are not stored: the app never starts locked or hidden. */
interface MonitorState {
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
    // A mode that outlived the screen would take Android Back or the tabs from another one.
    builder.addCase(setVisibleScreen, (state, action) =>
      action.payload === 'Monitor'
        ? state
        : {...initialState, focusCheckCenter: state.focusCheckCenter},
    );
  },
  selectors: {
    selectIsTouchLocked: state => state.isTouchLocked,
    selectIsCleanView: state => state.isCleanView,
    selectIsEvMode: state => state.panel === 'ev',
    /** A press that began before the lock can still open a sheet, which would hide the padlock. */
    selectOpenSheet: ({panel, isTouchLocked}) =>
      panel === 'ev' || isTouchLocked ? null : panel,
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
