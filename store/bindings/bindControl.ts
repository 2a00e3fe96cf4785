import type {Services} from '../../services/Services';
import {setCameraState} from '../camera';
import {observeState} from '../observeState';
import {selectSettings} from '../settings';
import {showToast} from '../toast';
import type {AppStore} from '../types';
import {createNoticeToast} from './controlMessages';

export function bindControl(
  store: AppStore,
  {control, lifecycle}: Pick<Services, 'control' | 'lifecycle'>,
): void {
  store.dispatch(setCameraState(control.getState()));
  control.events.on('state', state => store.dispatch(setCameraState(state)));
  control.events.on('notice', notice =>
    store.dispatch(showToast(createNoticeToast(notice))),
  );
  observeState(store, selectSettings, settings =>
    control.setManualInputSettings(settings),
  );
  // Android pauses timers under a system dialog, so a recall would leave the stick deflected.
  lifecycle.subscribeToVisibility(visibility => {
    if (visibility === 'inactive') {
      control.cancelRecall();
    }
  });
}
