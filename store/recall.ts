import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {CameraState} from '../camera/control/CameraControl';
import type {ConnectionState} from '../camera/connection/CameraConnection';
import {isPoseMatch} from '../camera/recall/poseMatch';
import {selectCameraState} from './camera';
import {selectIsControlAvailable} from './connection';
import {type Presets, type PresetSlot, selectPreset} from './presets';

interface Recall {
  id: string;
  slot: PresetSlot;
  /** From 0 to 1. */
  progress: number;
}

const initialState: {current: Recall | null} = {current: null};

export const recallSlice = createSlice({
  name: 'recall',
  initialState,
  reducers: {
    setRecall: (state, action: PayloadAction<Recall>) => {
      state.current = action.payload;
    },
    /** Takes the recall's `id`, because a cancelled recall ends after its successor has started. */
    endRecall: (state, action: PayloadAction<string>) => {
      if (state.current?.id === action.payload) {
        state.current = null;
      }
    },
  },
  selectors: {
    /** Null unless the camera is moving to `slot`. */
    selectRecallProgress: ({current}, slot: PresetSlot) =>
      current?.slot === slot ? current.progress : null,
  },
});

export const {setRecall, endRecall} = recallSlice.actions;
export const {selectRecallProgress} = recallSlice.selectors;

/** Whether the connected camera reports the pose that `slot` holds. */
export function selectIsSlotActive(
  state: {camera: CameraState; connection: ConnectionState; presets: Presets},
  slot: PresetSlot,
): boolean {
  const preset = selectPreset(state, slot);
  const {pan, tilt, zoom} = selectCameraState(state);
  if (preset === null || pan === null || tilt === null || zoom === null) {
    return false;
  }
  return (
    selectIsControlAvailable(state) && isPoseMatch({pan, tilt, zoom}, preset)
  );
}
