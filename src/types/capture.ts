import type { ErrorCode } from '@/constants/errorMessages';

import type { StorageLocation } from './files';

/** One frame on its way from the shutter to a stored file. */
export interface CaptureJob {
  id: string;
  burstIndex: number;
  /** In `encrypting` the ciphertext may be stored already. In `signing` it is stored unsigned. */
  state: 'captured' | 'encrypting' | 'signing' | 'written' | 'failed';
  /** The plaintext frame in private storage. */
  tempPath: string;
  /** Why the job failed or, in `written`, why the photo is unsigned. */
  error: ErrorCode | null;
  /** In `failed`, whether an encrypted frame allows a retry. Not stored: startup lists the frames. */
  isFrameKept?: boolean;
  capturedAt: string;
  innerFileName: string;
  /** Equal to `id`, unless a scan indexed the stored file. */
  fileId: string;
  directoryId: string;
  location: StorageLocation;
  recipientKeyIds: string[];
  armor: boolean;
  /** Whether a signature is requested. */
  sign: boolean;
  /** Whether the ciphertext has one. */
  isSigned: boolean;
  /** Recorded before the ciphertext is written, so that recovery can recognize it. */
  ciphertextSha256: string | null;
  /** True when an unusable key was removed from `recipientKeyIds`. */
  hasSkippedRecipient: boolean;
  /** True when `directoryId` is a fallback for the requested directory. */
  isRedirected: boolean;
}
