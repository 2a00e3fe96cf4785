import {FLUSH, PURGE} from 'redux-persist';

import type {AppThunk} from '../types';
import {resetUserData} from './persistedReducer';

/** Resolves once every change is in storage, or its fault is in the store. */
export const flushStoredState = (): AppThunk<Promise<void>> => dispatch =>
  new Promise(resolve => dispatch({type: FLUSH, result: resolve}));

/** Resets the persisted slices, which a purge alone would write back, and removes every record. */
export const purgeStoredState = (): AppThunk<Promise<void>> => dispatch => {
  dispatch(resetUserData());
  return new Promise(resolve => dispatch({type: PURGE, result: resolve}));
};
