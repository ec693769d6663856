import type { ErrorCode } from '@/constants/errorMessages';

import type { ExternalDirectory } from './documents';

export interface BackupDestination extends ExternalDirectory {
  /** Random, so it also tells this install's temporary files from those of another. */
  id: string;
  /** The time of the newest manifest that this install wrote or restored. */
  lastBackupAt: string | null;
  /** Why the last backup failed or was incomplete. */
  errorCode: ErrorCode | null;
}

/** The stored bytes of a file and their object. They differ if the backup encrypted the file. */
export interface BackupObject {
  sha256: string;
  sizeBytes: number;
  objectSha256: string;
  objectSizeBytes: number;
}

export interface BackupTotals {
  fileCount: number;
  sizeBytes: number;
  /** The number of files that are not backed up. */
  pendingCount: number;
}
