import type {RootName} from '../services/Navigator';
import {selectConnection} from './connection';
import type {RootState} from './rootReducer';
import {selectSettings} from './settings';

/** The root to show at launch. Android can recreate the activity while a camera is connected. */
export function selectLaunchRoot(state: RootState): RootName {
  if (!selectSettings(state).onboardingDone) {
    return 'Onboarding';
  }
  const {status, controlOnlyCause} = selectConnection(state);
  const hasCamera =
    status === 'streaming' ||
    status === 'reconnecting' ||
    controlOnlyCause !== null;
  return hasCamera ? 'Tabs' : 'Connect';
}
