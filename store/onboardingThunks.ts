import {selectLaunchRoot} from './launchRoot';
import {updateSettings} from './settings';
import type {AppThunk} from './types';

export function completeOnboarding(): AppThunk {
  return (dispatch, getState, {navigator}) => {
    dispatch(updateSettings({onboardingDone: true}));
    navigator.showRoot(selectLaunchRoot(getState()));
  };
}
