import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export interface Toast {
  tone: 'success' | 'info' | 'warning' | 'error';
  text: string;
  /** Offers to undo the last preset overwrite. */
  hasUndo?: boolean;
}

const initialState: {current: Toast | null} = {current: null};

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    /** Replaces the current toast. */
    showToast: (state, action: PayloadAction<Toast>) => {
      state.current = {...action.payload};
    },
    dismissToast: state => {
      state.current = null;
    },
  },
  selectors: {selectToast: state => state.current},
});

export const {showToast, dismissToast} = toastSlice.actions;
export const {selectToast} = toastSlice.selectors;
