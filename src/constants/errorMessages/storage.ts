export const STORAGE_MESSAGES = {
  fileNotFound: 'This file is no longer there.',
  fileExists: 'A file with this name already exists.',
  diskFull: 'There is not enough free space. Free some and try again.',
  storageFailed: 'The storage could not be read or written.',
};
