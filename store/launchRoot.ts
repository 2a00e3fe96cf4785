import type {RootName} from '../services/Navigator';
import {selectHasConnected} from './connection';
import type {RootState} from './rootReducer';
import {selectSettings} from './settings';

/** The root to show at launch. Android can recreate the activity while a camera is connected. */
export function selectLaunchRoot(state: RootState): RootName {
  if (!selectSettings(state).onboardingDone) {
    return 'Onboarding';
  }
  return selectHasConnected(state) ? 'Tabs' : 'Connect';
}
