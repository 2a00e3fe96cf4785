import {combineSlices} from '@reduxjs/toolkit';

import {cameraSlice} from './camera';
import {cameraProfilesSlice} from './cameraProfiles';
import {connectionSlice} from './connection';
import {installationSlice} from './installation';
import {monitorSettingsSlice} from './monitorSettings';
import {presetsSlice} from './presets';
import {presetSettingsSlice} from './presetSettings';
import {presetUndoSlice} from './presetUndo';
import {settingsSlice} from './settings';
import {storageFaultsSlice} from './storageFaults';
import {toastSlice} from './toast';
import {videoSlice} from './video';
import {visibleScreenSlice} from './visibleScreen';
import {connectionLogSlice} from './connectionLog';
import {discoverySlice} from './discovery';
import {monitorSlice} from './monitor';
import {recallSlice} from './recall';

export const rootReducer = combineSlices(
  cameraSlice,
  cameraProfilesSlice,
  connectionSlice,
  connectionLogSlice,
  discoverySlice,
  installationSlice,
  monitorSlice,
  monitorSettingsSlice,
  presetsSlice,
  presetSettingsSlice,
  presetUndoSlice,
  recallSlice,
  settingsSlice,
  storageFaultsSlice,
  toastSlice,
  videoSlice,
  visibleScreenSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
