import {configureStore} from '@reduxjs/toolkit';

import type {Services} from '../services/Services';
import {bindServices} from './bindings/bindServices';
import {bindStorageToasts} from './persistence/bindStorageToasts';
import {createStorageEngine} from './persistence/createStorageEngine';
import {createPersistedReducer} from './persistence/persistedReducer';
import {startPersistence} from './persistence/startPersistence';
import {setStorageFault} from './storageFaults';
import type {AppStore} from './types';

/** Resolves with a store that holds the stored state and is bound to `services`. */
export async function createStore(services: Services): Promise<AppStore> {
  const storageEngine = createStorageEngine(services.storage, (name, fault) =>
    store.dispatch(setStorageFault({name, fault})),
  );
  const store: AppStore = configureStore({
    reducer: createPersistedReducer(storageEngine),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        // These checks would traverse the whole state on every telemetry report.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  await startPersistence(store);
  bindStorageToasts(store);
  bindServices(store, services);
  return store;
}
