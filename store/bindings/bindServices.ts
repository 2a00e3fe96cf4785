import type {Services} from '../../services/Services';
import type {AppStore} from '../types';
import {setVideoState} from '../video';
import {setVisibleScreen} from '../visibleScreen';
import {bindConnection} from './bindConnection';
import {bindControl} from './bindControl';
import {bindSettings} from './bindSettings';
import {bindToastTimeout} from './bindToastTimeout';

/** Forwards the services' events to the store, and the store's settings to the services. */
export function bindServices(store: AppStore, services: Services): void {
  services.videoSource.events.on('state', state =>
    store.dispatch(setVideoState(state)),
  );
  services.navigator.subscribeToVisibleScreen(screen =>
    store.dispatch(setVisibleScreen(screen)),
  );
  bindConnection(store, services);
  bindControl(store, services);
  bindSettings(store, services);
  bindToastTimeout(store);
}
