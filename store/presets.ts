import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {Shot} from '../camera/control/shot';

export const PRESET_SLOTS = ['A', 'B', 'C'] as const;
export type PresetSlot = (typeof PRESET_SLOTS)[number];

export interface Preset extends Shot {
  slot: PresetSlot;
  label: string;
  /** ISO 8601. */
  savedAt: string;
  cameraId: string;
  /** A JPEG data URI; null when there was no live picture. */
  thumbnail: string | null;
}

export type Presets = Record<PresetSlot, Preset | null>;

const initialState: Presets = {A: null, B: null, C: null};

export const presetsSlice = createSlice({
  name: 'presets',
  initialState,
  reducers: {
    setPreset: (state, action: PayloadAction<Preset>) => {
      state[action.payload.slot] = action.payload;
    },
    removePreset: (state, action: PayloadAction<PresetSlot>) => {
      state[action.payload] = null;
    },
  },
  selectors: {selectPreset: (state, slot: PresetSlot) => state[slot]},
});

export const {setPreset, removePreset} = presetsSlice.actions;
export const {selectPreset} = presetsSlice.selectors;
