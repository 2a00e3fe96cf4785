import {Navigation} from 'react-native-navigation';

import {AppProviders} from '../components/AppProviders';
import type {Services} from '../services/Services';
import {selectLaunchRoot} from '../store/launchRoot';
import {createStore} from '../store/store';
import type {AppStore} from '../store/types';
import {SCREENS} from '../views/screens';
import {NativeNavigator} from './NativeNavigator';

function registerScreens(store: AppStore, services: Services): void {
  for (const [name, ScreenComponent] of Object.entries(SCREENS)) {
    Navigation.registerComponent(
      name,
      () => () =>
        (
          <AppProviders store={store} services={services}>
            <ScreenComponent />
          </AppProviders>
        ),
      () => ScreenComponent,
    );
  }
}

/** Loads the stored state, registers the screens and shows the first root on every launch. */
export function startApp(
  baseServices: Omit<Services, 'navigator'>,
): Promise<AppStore> {
  const navigator = new NativeNavigator();
  const services = {...baseServices, navigator};
  const storePromise = createStore(services).then(store => {
    registerScreens(store, services);
    return store;
  });

  // Registered before the store has loaded, because the launch event is not repeated.
  Navigation.events().registerAppLaunchedListener(async () => {
    const state = (await storePromise).getState();
    navigator.launchRoot(selectLaunchRoot(state));
  });
  return storePromise;
}
