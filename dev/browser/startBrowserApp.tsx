import {createRoot} from 'react-dom/client';

import {AppProviders} from '../../components/AppProviders';
import type {KeyValueStorage} from '../../services/device';
import type {Services} from '../../services/Services';
import {selectLaunchRoot} from '../../store/launchRoot';
import {createStore} from '../../store/store';
import type {AppStore} from '../../store/types';
import {MemoryNavigator} from '../../test/fakes/MemoryNavigator';
import {ScreenHost} from './ScreenHost';

export const browserStorage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

/** The browser's counterpart of navigation/startApp. */
export async function startBrowserApp(
  baseServices: Omit<Services, 'navigator'>,
  container: Element,
): Promise<{store: AppStore; services: Services}> {
  const navigator = new MemoryNavigator();
  const services = {...baseServices, navigator};
  const store = await createStore(services);
  navigator.showRoot(selectLaunchRoot(store.getState()));
  createRoot(container).render(
    <AppProviders store={store} services={services}>
      <ScreenHost navigator={navigator} />
    </AppProviders>,
  );
  return {store, services};
}
