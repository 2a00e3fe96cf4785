import {MemoryStorage} from '../fakes/MemoryStorage';
import version1 from '../fixtures/storage/version1.json';

/** The version 1 fixture, with the raw text of some items replaced. */
export function createVersion1Storage(
  replacedItems: Record<string, string> = {},
) {
  const items = Object.entries(version1).map(([key, record]) => [
    key,
    JSON.stringify(record),
  ]);
  return new MemoryStorage({...Object.fromEntries(items), ...replacedItems});
}

/** The version 1 fixture, with some fields of the item at `key` replaced. */
export function createEditedStorage(key: string, fields: object) {
  const value = {...version1[key].value, ...fields};
  return createVersion1Storage({[key]: JSON.stringify({version: 1, value})});
}
