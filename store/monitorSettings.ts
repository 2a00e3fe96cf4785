import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {Range} from '../helpers/math';

const MONITOR_TOOLS = [
  'waveform',
  'zebra',
  'grid',
  'peaking',
  'falseColor',
  'histogram',
  'vectorscope',
  'focusCheck',
] as const;
export type MonitorTool = (typeof MONITOR_TOOLS)[number];

export const ZEBRA_IRE_RANGE: Range = {minimum: 70, maximum: 100};

export interface MonitorSettings extends Record<MonitorTool, boolean> {
  zebraIre: number;
  gridType: 'thirds' | 'center';
  peakingColor: 'red' | 'blue' | 'white';
  peakingLevel: 'low' | 'mid' | 'high';
}

const initialState: MonitorSettings = {
  waveform: false,
  zebra: false,
  grid: false,
  peaking: false,
  falseColor: false,
  histogram: false,
  vectorscope: false,
  focusCheck: false,
  zebraIre: 95,
  gridType: 'thirds',
  peakingColor: 'red',
  peakingLevel: 'mid',
};

export const monitorSettingsSlice = createSlice({
  name: 'monitorSettings',
  initialState,
  reducers: {
    updateMonitorSettings: (
      state,
      action: PayloadAction<Partial<MonitorSettings>>,
    ) => ({...state, ...action.payload}),
  },
  selectors: {
    selectMonitorSettings: state => state,
    selectIsAnyToolEnabled: state => MONITOR_TOOLS.some(tool => state[tool]),
  },
});

export const {updateMonitorSettings} = monitorSettingsSlice.actions;
export const {selectMonitorSettings, selectIsAnyToolEnabled} =
  monitorSettingsSlice.selectors;
