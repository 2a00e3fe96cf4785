import {createSlice} from '@reduxjs/toolkit';

export const connectionLogSlice = createSlice({
  name: 'connectionLog',
  initialState: {},
  reducers: {},
});
