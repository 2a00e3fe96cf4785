import {differenceInMilliseconds} from 'date-fns/differenceInMilliseconds';

import type {Shot} from '../camera/control/shot';
import {isPoseMatch} from '../camera/recall/poseMatch';
import {selectCameraState} from './camera';
import {selectCurrentCamera, selectIsControlAvailable} from './connection';
import {flushStoredState} from './persistence/persistenceThunks';
import {normalizeLabel} from './presetLabel';
import {presetMessages} from './presetMessages';
import {
  type Preset,
  type PresetSlot,
  removePreset,
  selectPreset,
  setPreset,
} from './presets';
import {selectArePresetsLocked, selectPresetSettings} from './presetSettings';
import {clampShot, filterExtras} from './presetShot';
import {selectOverwrittenPreset, setOverwrittenPreset} from './presetUndo';
import type {RootState} from './rootReducer';
import {selectRecordFault} from './storageFaults';
import {showToast, type Toast} from './toast';
import type {AppThunk} from './types';

/** The usual wait for the camera's last reports is shorter, and needs no explanation. */
const WAITING_TOAST_DELAY_MS = 1200;
const REPEATED_STORE_WINDOW_MS = 2000;

/** Returns whether presets may change, and tells the user when they may not. */
export const checkPresetsUnlocked =
  (): AppThunk<boolean> =>
  (dispatch, getState, {haptics}) => {
    const isLocked = selectArePresetsLocked(getState());
    if (isLocked) {
      haptics.playEffect('warning');
      dispatch(showToast({tone: 'warning', text: presetMessages.locked}));
    }
    return !isLocked;
  };

const captureSettledShot =
  (): AppThunk<Promise<Shot | null>> =>
  async (dispatch, getState, {control}) => {
    const toastTimer = setTimeout(
      () =>
        dispatch(
          showToast({tone: 'info', text: presetMessages.waitingForRest}),
        ),
      WAITING_TOAST_DELAY_MS,
    );
    const shot = await control.captureShot();
    clearTimeout(toastTimer);
    if (shot === null) {
      const text = selectIsControlAvailable(getState())
        ? presetMessages.stillMoving
        : presetMessages.linkLost;
      dispatch(showToast({tone: 'error', text}));
    }
    return shot;
  };

/** After a double tap on a store button, Undo still restores what the first tap replaced. */
function selectUndoTarget(state: RootState, newPreset: Preset): Preset | null {
  const current = selectPreset(state, newPreset.slot);
  const overwritten = selectOverwrittenPreset(state);
  const isRepeatedStore =
    overwritten?.slot === newPreset.slot &&
    current !== null &&
    isPoseMatch(newPreset, current) &&
    differenceInMilliseconds(newPreset.savedAt, current.savedAt) <
      REPEATED_STORE_WINDOW_MS;
  return isRepeatedStore ? overwritten : current;
}

function createStoreToast(state: RootState, preset: Preset, shot: Shot): Toast {
  const {slot, tilt, zoom} = preset;
  const hasUndo = selectOverwrittenPreset(state)?.slot === slot;
  const fault = selectRecordFault(state, `preset${slot}`);
  if (fault !== null && fault !== 'damaged') {
    return {tone: 'error', text: presetMessages.notPersisted(slot), hasUndo};
  }
  const limits = [
    ...(tilt === shot.tilt ? [] : [presetMessages.tiltLimit(tilt)]),
    ...(zoom === shot.zoom ? [] : [presetMessages.zoomLimit(zoom)]),
  ];
  return {
    tone: limits.length === 0 ? 'success' : 'warning',
    text: presetMessages.saved(slot, limits),
    hasUndo,
  };
}

/** Stores the camera's shot once it has settled. The toast follows the write to storage. */
export const storePreset =
  (slot: PresetSlot): AppThunk<Promise<void>> =>
  async (dispatch, getState, {videoSource, haptics}) => {
    if (!dispatch(checkPresetsUnlocked())) {
      return;
    }
    const camera = selectCurrentCamera(getState());
    if (camera === null || !selectIsControlAvailable(getState())) {
      dispatch(showToast({tone: 'warning', text: presetMessages.noControl}));
      return;
    }
    const shot = await dispatch(captureSettledShot());
    if (shot === null) {
      return;
    }
    const thumbnail = await videoSource.captureThumbnail(
      selectCameraState(getState()).isPictureMirrored,
    );
    // Preset Lock can be switched on while the camera settles.
    if (!dispatch(checkPresetsUnlocked())) {
      return;
    }

    const preset: Preset = {
      ...filterExtras(clampShot(shot), selectPresetSettings(getState())),
      slot,
      label:
        selectPreset(getState(), slot)?.label ??
        presetMessages.defaultLabel(slot),
      savedAt: new Date().toISOString(),
      cameraId: camera.id,
      thumbnail,
    };
    dispatch(setOverwrittenPreset(selectUndoTarget(getState(), preset)));
    dispatch(setPreset(preset));
    await dispatch(flushStoredState());

    const toast = createStoreToast(getState(), preset, shot);
    haptics.playEffect(toast.tone === 'success' ? 'success' : 'warning');
    dispatch(showToast(toast));
  };

export const undoPresetOverwrite = (): AppThunk => (dispatch, getState) => {
  const overwritten = selectOverwrittenPreset(getState());
  if (overwritten === null || !dispatch(checkPresetsUnlocked())) {
    return;
  }
  const {slot} = overwritten;
  const {label} = selectPreset(getState(), slot) ?? overwritten;
  dispatch(setPreset({...overwritten, label}));
  dispatch(setOverwrittenPreset(null));
  dispatch(showToast({tone: 'success', text: presetMessages.restored(slot)}));
};

export const clearPreset =
  (slot: PresetSlot): AppThunk =>
  dispatch => {
    if (dispatch(checkPresetsUnlocked())) {
      dispatch(removePreset(slot));
      dispatch(showToast({tone: 'info', text: presetMessages.cleared(slot)}));
    }
  };

export const renamePreset =
  (slot: PresetSlot, text: string): AppThunk =>
  (dispatch, getState) => {
    const preset = selectPreset(getState(), slot);
    if (preset !== null && dispatch(checkPresetsUnlocked())) {
      dispatch(setPreset({...preset, label: normalizeLabel(text, slot)}));
    }
  };
