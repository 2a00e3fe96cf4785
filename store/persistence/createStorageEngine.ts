import type {Storage} from 'redux-persist';

import type {KeyValueStorage} from '../../services/device';
import {
  joinRecords,
  type PersistedSlices,
  RECORD_NAMES,
  splitIntoRecords,
} from './records';
import {type FaultListener, StoredRecord} from './StoredRecord';

/**
 * A redux-persist storage engine that spreads the unserialised state over independent records.
 *
 * With a plain engine redux-persist keeps everything in one item, replaces that item with defaults
 * after any read or parse error, and does not repeat a failed write.
 */
export function createStorageEngine(
  storage: KeyValueStorage,
  onFault: FaultListener,
): Storage {
  const records = RECORD_NAMES.map(
    name => new StoredRecord(name, storage, onFault),
  );
  return {
    async getItem(): Promise<object> {
      const entries = await Promise.all(
        records.map(
          async record => [record.name, await record.readValue()] as const,
        ),
      );
      return joinRecords(Object.fromEntries(entries));
    },
    async setItem(_key: string, slices: PersistedSlices): Promise<void> {
      const values = splitIntoRecords(slices);
      await Promise.all(
        records.map(record => record.writeValue(values[record.name])),
      );
    },
    async removeItem(): Promise<void> {
      await Promise.all(records.map(record => record.removeValue()));
    },
  };
}
