import type {ConnectionState} from '../../camera/connection/CameraConnection';
import {selectConnection} from '../../store/connection';
import {observeState} from '../../store/observeState';
import type {AppStore} from '../../store/types';

/** Returns an array that starts with the value of `field` and grows with each change of it. */
export function recordChanges<Field extends keyof ConnectionState>(
  store: AppStore,
  field: Field,
): ConnectionState[Field][] {
  const values: ConnectionState[Field][] = [];
  observeState(
    store,
    state => selectConnection(state)[field],
    value => values.push(value),
  );
  return values;
}
