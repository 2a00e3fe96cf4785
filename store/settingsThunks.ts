import {purgeStoredState} from './persistence/persistenceThunks';
import {updateSettings} from './settings';
import {selectStorageFault} from './storageFaults';
import {storageMessages} from './storageMessages';
import {showToast} from './toast';
import type {AppThunk} from './types';

export const restartOnboarding =
  (): AppThunk =>
  (dispatch, _getState, {navigator}) => {
    dispatch(updateSettings({onboardingDone: false}));
    navigator.showRoot('Onboarding');
  };

/** Stays on the current screen when storage fails, because Onboarding would suggest success. */
export const deleteAllData =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {connection, navigator}) => {
    connection.disconnect();
    await dispatch(purgeStoredState());
    if (selectStorageFault(getState()) === null) {
      navigator.showRoot('Onboarding');
    } else {
      dispatch(showToast({tone: 'error', text: storageMessages.deleteFailed}));
    }
  };
