import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

const MAXIMUM_ENTRY_COUNT = 500;

export type LogSource = 'connection' | 'link' | 'video' | 'app';

export interface LogEntry {
  id: number;
  /** Unix time. */
  timestampMs: number;
  source: LogSource;
  message: string;
}

const initialState: LogEntry[] = [];

export const connectionLogSlice = createSlice({
  name: 'connectionLog',
  initialState,
  reducers: {
    appendLogEntry: {
      prepare: (source: LogSource, message: string) => ({
        payload: {timestampMs: Date.now(), source, message},
      }),
      reducer: (state, action: PayloadAction<Omit<LogEntry, 'id'>>) => {
        const lastId = state.length === 0 ? 0 : state[state.length - 1].id;
        state.push({id: lastId + 1, ...action.payload});
        if (state.length > MAXIMUM_ENTRY_COUNT) {
          state.shift();
        }
      },
    },
  },
  selectors: {
    /** Oldest first. */
    selectLogEntries: state => state,
  },
});

export const {appendLogEntry} = connectionLogSlice.actions;
export const {selectLogEntries} = connectionLogSlice.selectors;
