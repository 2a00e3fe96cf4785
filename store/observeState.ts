import type {RootState} from './rootReducer';
import type {AppStore} from './types';

/** Calls `listener` with the selected value now, and again whenever it changes. */
export function observeState<Value>(
  store: AppStore,
  selectValue: (state: RootState) => Value,
  listener: (value: Value) => void,
): void {
  let currentValue = selectValue(store.getState());
  store.subscribe(() => {
    const nextValue = selectValue(store.getState());
    if (nextValue !== currentValue) {
      currentValue = nextValue;
      listener(nextValue);
    }
  });
  listener(currentValue);
}
