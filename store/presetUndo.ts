import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {Preset} from './presets';

const initialState: {overwrittenPreset: Preset | null} = {
  overwrittenPreset: null,
};

/** Holds the preset that the latest store replaced, for the Undo button of its toast. */
export const presetUndoSlice = createSlice({
  name: 'presetUndo',
  initialState,
  reducers: {
    setOverwrittenPreset: (state, action: PayloadAction<Preset | null>) => {
      state.overwrittenPreset = action.payload;
    },
  },
  selectors: {selectOverwrittenPreset: state => state.overwrittenPreset},
});

export const {setOverwrittenPreset} = presetUndoSlice.actions;
export const {selectOverwrittenPreset} = presetUndoSlice.selectors;
