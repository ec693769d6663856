import { FILE_INDEX_MIGRATION } from './001-fileIndex';

/** `PRAGMA user_version` counts the applied scripts. Append only: a released script never changes. */
export const MIGRATIONS = [FILE_INDEX_MIGRATION];
