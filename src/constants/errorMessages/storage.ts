import { MAX_DIRECTORY_DEPTH, MAX_NAME_LENGTH } from '../limits';

export const STORAGE_MESSAGES = {
  fileNotFound: 'This file is no longer there.',
  fileExists: 'A file with this name already exists.',
  fileChanged: 'This file changed in the meantime, so it was left as it is.',
  fileInvalid: 'This file failed its check. It may have been changed.',
  diskFull: 'There is not enough free space. Free some and try again.',
  storageFailed: 'The storage could not be read or written.',
  plaintextNotAllowed:
    'This file is not encrypted or is damaged, so it cannot go where other apps can read it.',
  plaintextUnconfirmed:
    'A file that is not encrypted appeared here in the meantime. Refresh the list and delete again.',
  plaintextPurged: 'Plain copies were removed before this finished. Try again.',
  maintenanceRunning: 'A backup or check is already running. Wait for it, or stop it first.',
  directoryNotFound: 'This folder is no longer there.',
  directoryTooDeep: `Folders can be nested at most ${MAX_DIRECTORY_DEPTH} levels deep.`,
  directoryMovedIntoItself: 'A folder cannot be moved into itself.',
  directoryHasPlaintext: 'This folder has files that are not encrypted. Encrypt them first.',
  nameEmpty: 'Enter a name.',
  nameHasForbiddenCharacter: 'A name cannot contain / \\ : * ? " < > |',
  nameHasInvisibleCharacter: 'This name has an invisible character. Type it instead of pasting it.',
  nameStartsWithDot: 'A name cannot start with a dot.',
  nameEndsWithDotOrSpace: 'A name cannot end with a dot or a space.',
  nameTooLong: `A name can have at most ${MAX_NAME_LENGTH} characters.`,
  nameHasTooManyBytes: 'This name is too long for the phone’s storage.',
};
