import type {Services} from '../../services/Services';
import {setCameraState} from '../camera';
import {observeState} from '../observeState';
import {selectSettings} from '../settings';
import {showToast} from '../toast';
import type {AppStore} from '../types';
import {createNoticeToast} from './controlMessages';

export function bindControl(
  store: AppStore,
  {control}: Pick<Services, 'control'>,
): void {
  store.dispatch(setCameraState(control.getState()));
  control.events.on('state', state => store.dispatch(setCameraState(state)));
  control.events.on('notice', notice =>
    store.dispatch(showToast(createNoticeToast(notice))),
  );
  observeState(store, selectSettings, settings =>
    control.setManualInputSettings(settings),
  );
}
