import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {RecordName} from './persistence/records';

/** Most severe first. */
const STORAGE_FAULTS = [
  'writeFailed',
  'newerVersion',
  'readFailed',
  'damaged',
] as const;
export type StorageFault = (typeof STORAGE_FAULTS)[number];

const initialState: Partial<Record<RecordName, StorageFault | null>> = {};

export const storageFaultsSlice = createSlice({
  name: 'storageFaults',
  initialState,
  reducers: {
    setStorageFault: (
      state,
      action: PayloadAction<{name: RecordName; fault: StorageFault | null}>,
    ) => {
      state[action.payload.name] = action.payload.fault;
    },
  },
  selectors: {
    /** The most severe fault of any record. */
    selectStorageFault: state =>
      STORAGE_FAULTS.find(fault => Object.values(state).includes(fault)) ??
      null,
    selectRecordFault: (state, name: RecordName) => state[name] ?? null,
  },
});

export const {setStorageFault} = storageFaultsSlice.actions;
export const {selectStorageFault, selectRecordFault} =
  storageFaultsSlice.selectors;
