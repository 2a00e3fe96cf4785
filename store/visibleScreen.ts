import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {ScreenName} from '../services/Navigator';

const initialState: {name: ScreenName | null} = {name: null};

export const visibleScreenSlice = createSlice({
  name: 'visibleScreen',
  initialState,
  reducers: {
    setVisibleScreen: (state, action: PayloadAction<ScreenName>) => {
      state.name = action.payload;
    },
  },
  selectors: {selectVisibleScreen: state => state.name},
});

export const {setVisibleScreen} = visibleScreenSlice.actions;
export const {selectVisibleScreen} = visibleScreenSlice.selectors;
