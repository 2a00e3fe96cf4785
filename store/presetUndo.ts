import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {Preset} from './presets';
import {dismissToast} from './toast';

const initialState: {overwrittenPreset: Preset | null} = {
  overwrittenPreset: null,
};

/** Holds the preset that Undo restores, until the toast ends. */
export const presetUndoSlice = createSlice({
  name: 'presetUndo',
  initialState,
  reducers: {
    setOverwrittenPreset: (state, action: PayloadAction<Preset | null>) => {
      state.overwrittenPreset = action.payload;
    },
  },
  extraReducers: builder => builder.addCase(dismissToast, () => initialState),
  selectors: {selectOverwrittenPreset: state => state.overwrittenPreset},
});

export const {setOverwrittenPreset} = presetUndoSlice.actions;
export const {selectOverwrittenPreset} = presetUndoSlice.selectors;
