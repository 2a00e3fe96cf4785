import {createSlice} from '@reduxjs/toolkit';

export const recallSlice = createSlice({
  name: 'recall',
  initialState: {},
  reducers: {},
});
