import {nanoid} from '@reduxjs/toolkit';

import {selectCurrentCamera, selectIsControlAvailable} from './connection';
import {presetMessages} from './presetMessages';
import {type Preset, type PresetSlot, selectPreset} from './presets';
import {selectPresetSettings} from './presetSettings';
import {filterExtras} from './presetShot';
import {endRecall, setRecall} from './recall';
import {showToast} from './toast';
import type {AppThunk} from './types';

const moveToPreset =
  (preset: Preset): AppThunk<Promise<void>> =>
  async (dispatch, getState, {control, haptics}) => {
    const settings = selectPresetSettings(getState());
    const id = nanoid();
    const reportProgress = (progress: number): void => {
      dispatch(setRecall({id, slot: preset.slot, progress}));
    };

    reportProgress(0);
    const result = await control.recallShot(filterExtras(preset, settings), {
      minimumDurationMs: settings.recallSeconds * 1000,
      onProgress: reportProgress,
    });
    dispatch(endRecall(id));

    if (result === 'arrived') {
      haptics.playEffect('impact');
    } else if (result === 'missed') {
      haptics.playEffect('warning');
      dispatch(
        showToast({tone: 'error', text: presetMessages.missed(preset.slot)}),
      );
    }
  };

/** Resolves when the recall has arrived, missed or been cancelled. */
export const recallPreset =
  (slot: PresetSlot): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const preset = selectPreset(getState(), slot);
    if (preset === null) {
      dispatch(showToast({tone: 'info', text: presetMessages.slotEmpty}));
      return;
    }
    if (!selectIsControlAvailable(getState())) {
      dispatch(showToast({tone: 'warning', text: presetMessages.noControl}));
      return;
    }
    if (preset.cameraId !== selectCurrentCamera(getState())?.id) {
      dispatch(showToast({tone: 'warning', text: presetMessages.otherCamera}));
    }
    await dispatch(moveToPreset(preset));
  };
