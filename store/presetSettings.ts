import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** 0 is "Fast". */
export const RECALL_SECONDS_OPTIONS = [0, 2, 4, 8] as const;

export interface PresetSettings {
  includeEv: boolean;
  includeIso: boolean;
  includeWb: boolean;
  includeShutter: boolean;
  includeAf: boolean;
  locked: boolean;
  /** The minimum duration of a recall. */
  recallSeconds: (typeof RECALL_SECONDS_OPTIONS)[number];
}

const initialState: PresetSettings = {
  includeEv: false,
  includeIso: false,
  includeWb: false,
  includeShutter: false,
  includeAf: false,
  locked: false,
  recallSeconds: 0,
};

export const presetSettingsSlice = createSlice({
  name: 'presetSettings',
  initialState,
  reducers: {
    updatePresetSettings: (
      state,
      action: PayloadAction<Partial<PresetSettings>>,
    ) => ({...state, ...action.payload}),
  },
  selectors: {
    selectPresetSettings: state => state,
    selectArePresetsLocked: state => state.locked,
  },
});

export const {updatePresetSettings} = presetSettingsSlice.actions;
export const {selectPresetSettings, selectArePresetsLocked} =
  presetSettingsSlice.selectors;
