import {TAB_SCREENS} from '../../services/Navigator';
import {selectStorageFault, type StorageFault} from '../storageFaults';
import {storageMessages} from '../storageMessages';
import {showToast} from '../toast';
import type {AppStore} from '../types';
import {selectVisibleScreen} from '../visibleScreen';

/** Reports each change of the storage fault once. Only the tabs draw toasts, so it waits for one. */
export function bindStorageToasts(store: AppStore): void {
  let reportedFault: StorageFault | null = null;
  store.subscribe(() => {
    const fault = selectStorageFault(store.getState());
    const screen = selectVisibleScreen(store.getState());
    if (fault === reportedFault || !TAB_SCREENS.some(tab => tab === screen)) {
      return;
    }
    const hasWriteRecovered = reportedFault === 'writeFailed';
    reportedFault = fault;
    if (hasWriteRecovered) {
      store.dispatch(
        showToast({tone: 'success', text: storageMessages.writeRecovered}),
      );
    } else if (fault !== null) {
      store.dispatch(
        showToast({tone: 'error', text: storageMessages.faults[fault].title}),
      );
    }
  });
}
