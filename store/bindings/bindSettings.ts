import type {Services} from '../../services/Services';
import {selectConnectionStatus} from '../connection';
import {observeState} from '../observeState';
import type {RootState} from '../rootReducer';
import {selectSettings} from '../settings';
import type {AppStore} from '../types';

const selectShouldKeepAwake = (state: RootState): boolean =>
  selectSettings(state).keepAwake &&
  selectConnectionStatus(state) === 'streaming';

export function bindSettings(
  store: AppStore,
  {display}: Pick<Services, 'display'>,
): void {
  observeState(
    store,
    state => selectSettings(state).orientation,
    orientation => display.setOrientationLock(orientation),
  );
  observeState(store, selectShouldKeepAwake, isEnabled =>
    display.setKeepAwake(isEnabled),
  );
}
