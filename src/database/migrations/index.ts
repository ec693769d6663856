import { FILE_INDEX_MIGRATION } from './001-fileIndex';
import { SEARCH_AND_TRASH_MIGRATION } from './002-searchAndTrash';
import { BACKUP_MIGRATION } from './003-backup';
import { INTEGRITY_MIGRATION } from './004-integrity';
import { CLASSES_AND_SUFFIXES_MIGRATION } from './005-classesAndSuffixes';
import { SINGLE_MESSAGE_MIGRATION } from './006-singleMessage';

/** `PRAGMA user_version` counts the applied scripts. Append only: a released script never changes. */
export const MIGRATIONS = [
  FILE_INDEX_MIGRATION,
  SEARCH_AND_TRASH_MIGRATION,
  BACKUP_MIGRATION,
  INTEGRITY_MIGRATION,
  CLASSES_AND_SUFFIXES_MIGRATION,
  SINGLE_MESSAGE_MIGRATION,
];
