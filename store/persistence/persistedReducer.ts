import {createAction, type Reducer} from '@reduxjs/toolkit';
import {persistReducer, type Storage} from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';

import {rootReducer, type RootState} from '../rootReducer';
import {PERSISTED_SLICES} from './records';

/** The last two are not stored, but hold a preset and the names of cameras. */
const USER_DATA_SLICES = [
  ...PERSISTED_SLICES,
  'presetUndo',
  'connectionLog',
] as const;

export const resetUserData = createAction('persistence/resetUserData');

const resettableReducer: Reducer<RootState> = (state, action) => {
  if (!resetUserData.match(action)) {
    return rootReducer(state, action);
  }
  const remainingState: Partial<RootState> = {...state};
  USER_DATA_SLICES.forEach(name => delete remainingState[name]);
  return rootReducer(remainingState, action);
};

export function createPersistedReducer(
  storageEngine: Storage,
): ReturnType<typeof persistReducer<RootState>> {
  const config = {
    key: 'root',
    storage: storageEngine,
    whitelist: [...PERSISTED_SLICES],
    // Keeps the initial value of each field that validation dropped.
    stateReconciler: autoMergeLevel2,
    // The engine serialises and migrates each record by itself.
    serialize: false,
    deserialize: false,
    // After its default timeout of 5 s, redux-persist writes the initial state over the stored one.
    timeout: 0,
  };
  return persistReducer<RootState>(config, resettableReducer);
}
