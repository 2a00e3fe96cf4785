import {observeState} from '../observeState';
import {dismissToast, selectToast} from '../toast';
import type {AppStore} from '../types';

const TOAST_DURATION_MS = 3500;
const UNDO_TOAST_DURATION_MS = 5000;

export function bindToastTimeout(store: AppStore): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  observeState(store, selectToast, toast => {
    clearTimeout(timer);
    if (toast !== null) {
      timer = setTimeout(
        () => store.dispatch(dismissToast()),
        toast.hasUndo ? UNDO_TOAST_DURATION_MS : TOAST_DURATION_MS,
      );
    }
  });
}
