import {type Persistor, persistStore} from 'redux-persist';

import {observeState} from '../observeState';
import type {AppStore} from '../types';
import {PERSISTED_SLICES} from './records';

/** Resolves when the stored state has loaded. From then on each change is written at once. */
export async function startPersistence(store: AppStore): Promise<void> {
  const persistor = await new Promise<Persistor>(resolve => {
    const loadingPersistor = persistStore(store, null, () =>
      resolve(loadingPersistor),
    );
  });
  // redux-persist writes from a timer, and timers do not fire in the background.
  for (const name of PERSISTED_SLICES) {
    observeState(store, state => state[name], persistor.flush);
  }
}
