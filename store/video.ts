import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {INITIAL_VIDEO_STATE, type VideoState} from '../video/VideoSource';

export const videoSlice = createSlice({
  name: 'video',
  initialState: INITIAL_VIDEO_STATE,
  reducers: {
    setVideoState: (_state, action: PayloadAction<VideoState>) =>
      action.payload,
  },
  selectors: {
    selectPictureSize: state => state.pictureSize,
    selectIsPictureFrozen: state => state.isFrozen,
  },
});

export const {setVideoState} = videoSlice.actions;
export const {selectPictureSize, selectIsPictureFrozen} = videoSlice.selectors;
