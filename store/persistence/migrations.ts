import type {MigrationManifest} from 'redux-persist';

/** Raise it, and add a migration and a fixture, when a stored field changes its name, type or unit. */
export const FORMAT_VERSION = 1;

/**
 * The function at key N converts one record from version N - 1 to N. It receives and returns
 * `{_persist, [recordName]: value}`, and runs before validation.
 */
export const MIGRATIONS: MigrationManifest = {};
