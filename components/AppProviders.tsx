import type {FC, PropsWithChildren} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';

import type {Services} from '../services/Services';
import {ServicesContext} from '../services/ServicesContext';
import type {AppStore} from '../store/types';

interface AppProvidersProps extends PropsWithChildren {
  store: AppStore;
  services: Services;
}

/** Wraps each screen, because react-native-navigation gives every screen its own React root. */
export const AppProviders: FC<AppProvidersProps> = ({
  store,
  services,
  children,
}) => (
  <GestureHandlerRootView>
    <Provider store={store}>
      <ServicesContext value={services}>
        <SafeAreaProvider>{children}</SafeAreaProvider>
      </ServicesContext>
    </Provider>
  </GestureHandlerRootView>
);
