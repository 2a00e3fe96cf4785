import {createMigrate} from 'redux-persist';
import {number, object} from 'yup';

import type {StorageFault} from '../storageFaults';
import {FORMAT_VERSION, MIGRATIONS} from './migrations';
import type {RecordName, RecordValue} from './records';
import {validateRecord} from './validateRecord';

export interface DecodedRecord {
  value: RecordValue;
  fault: StorageFault | null;
}

const versionSchema = number().strict().required().integer().positive();
const migrate = createMigrate(MIGRATIONS);

/** Each record carries its version, because the app can be killed between the writes of two records. */
export function encodeRecord(value: object): string {
  return JSON.stringify({version: FORMAT_VERSION, value});
}

async function migrateValue(
  name: RecordName,
  value: unknown,
  version: number,
): Promise<object> {
  const migrated = await migrate(
    {[name]: value, _persist: {version, rehydrated: false}},
    FORMAT_VERSION,
  );
  return object({[name]: object().required()}).validateSync(migrated, {
    strict: true,
  })[name];
}

export async function decodeRecord(
  name: RecordName,
  text: string,
): Promise<DecodedRecord> {
  try {
    const envelope = JSON.parse(text);
    const version = versionSchema.validateSync(envelope.version);
    if (version > FORMAT_VERSION) {
      return {value: null, fault: 'newerVersion'};
    }
    const stored = await migrateValue(name, envelope.value, version);
    const {value, isDamaged} = validateRecord(name, stored);
    return {value, fault: isDamaged ? 'damaged' : null};
  } catch {
    return {value: null, fault: 'damaged'};
  }
}
