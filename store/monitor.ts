import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** Modes of the Monitor screen. They are not stored: the app never starts locked or hidden. */
export interface MonitorState {
  isTouchLocked: boolean;
  isCleanView: boolean;
}

const initialState: MonitorState = {isTouchLocked: false, isCleanView: false};

export const monitorSlice = createSlice({
  name: 'monitor',
  initialState,
  reducers: {
    setTouchLocked: (state, action: PayloadAction<boolean>) => {
      state.isTouchLocked = action.payload;
    },
    setCleanView: (state, action: PayloadAction<boolean>) => {
      state.isCleanView = action.payload;
    },
  },
  selectors: {
    selectIsTouchLocked: state => state.isTouchLocked,
    selectIsCleanView: state => state.isCleanView,
  },
});

export const {setTouchLocked, setCleanView} = monitorSlice.actions;
export const {selectIsTouchLocked, selectIsCleanView} = monitorSlice.selectors;
