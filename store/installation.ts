import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export interface Installation {
  /** 32 hex digits under which cameras store their approval. Null until the first connection. */
  pairingId: string | null;
}

const initialState: Installation = {pairingId: null};

export const installationSlice = createSlice({
  name: 'installation',
  initialState,
  reducers: {
    setPairingId: (state, action: PayloadAction<string>) => {
      state.pairingId = action.payload;
    },
  },
  selectors: {selectPairingId: state => state.pairingId},
});

export const {setPairingId} = installationSlice.actions;
export const {selectPairingId} = installationSlice.selectors;
