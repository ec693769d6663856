import { MAX_UNZIPPED_BYTES, MAX_ZIP_BYTES, MAX_ZIP_ENTRY_COUNT } from '../archiveLimits';
import { KIB, MIB } from '../limits';

export const ARCHIVE_MESSAGES = {
  zipTooLarge: `A ZIP can be at most ${MAX_ZIP_BYTES / MIB} MiB. Copy out has no size limit.`,
  zipTooManyEntries: `A ZIP can hold at most ${MAX_ZIP_ENTRY_COUNT.toLocaleString()} files and folders.`,
  zipOutputTooLarge: `A ZIP can unzip to at most ${MAX_UNZIPPED_BYTES / MIB / KIB} GiB. This one holds more.`,
  zipDamaged: 'This ZIP is damaged or incomplete. Ask for a new copy.',
  zipSplit: 'This ZIP is one part of several. Ask for it as a single file.',
  zipPasswordProtected:
    'Password-protected ZIPs cannot be opened. Ask the sender to encrypt it to your key instead.',
  zipEntryAbsolutePath: 'Its path is absolute, so it points outside the folder.',
  zipEntryParentPath: 'Its path contains “..”, so it could point outside the folder.',
  zipEntryUnnamed: 'It has no name.',
  zipEntrySymbolicLink: 'It is a link, not a file.',
  zipEntryUnsupportedMethod: 'Its compression method is not supported. Ask for a standard ZIP.',
  zipEntryDamaged: 'It is damaged. Ask for a new copy of the ZIP.',
  zipEntryTargetFailed: 'The file that it belongs to could not be unzipped.',
};
