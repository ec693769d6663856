import { MAX_MANIFEST_BYTES } from '../backup';
import { MIB } from '../limits';

export const BACKUP_MESSAGES = {
  backupNotSetUp: 'Choose where to keep your backup first.',
  backupInsideApp: 'This folder is deleted together with Sealfolio. Choose another one.',
  backupDriveMissing: 'The backup drive or folder was not found. Connect it and try again.',
  backupAccessRevoked: 'Sealfolio lost access to the backup folder. Choose it again.',
  backupDriveFull:
    'The backup drive is full. Free some space or remove old copies, then try again.',
  backupIncomplete: 'Some files could not be backed up. Try again to see which ones.',
  backupCopyMismatch: 'The drive did not store this file correctly. It may be failing.',
  backupSourceDamaged: 'This file is damaged or was changed, and the backup has no good copy.',
  backupSourceDamagedCopyKept: 'This file is damaged or was changed. The backup keeps a good copy.',
  backupObjectMissing: 'The copy of this file is missing from the backup.',
  backupObjectDamaged: 'The copy of this file in the backup is damaged.',
  backupChanged: 'The backup changed in the meantime, so nothing was removed. Try again.',
  manifestInvalid: 'This backup’s list of files is damaged.',
  manifestSignatureInvalid: 'This backup was changed after it was signed, so it cannot be used.',
  manifestNotForOwner: 'This backup was made with a key that is not in OpenKeychain.',
  manifestTooNew: 'This backup was made by a newer version of Sealfolio. Update the app first.',
  manifestTooLarge: `A backup’s list of files can be at most ${MAX_MANIFEST_BYTES / MIB} MiB.`,
  restoreNeedsSpace:
    'This phone does not have enough free space for the backup. Nothing was added.',
};
