import type { DecryptResult } from '@/security/KeyService';
import type { MessageHeader } from '@/security/packets/messageHeader';
import type { FileEntry } from '@/types/files';
import type { ContentType } from '@/utils/contentTypes';

import type { OpenOptions } from '../verification/checkFile';
import type { PdfInspection } from './inspectPdf';

/** For a file that has opened once already, possibly with a key other than the owner's. */
export const REOPEN_OPTIONS: OpenOptions = { tryOtherKeys: true };

/** What decrypting and verifying a file showed. */
export interface ViewerContent extends PdfInspection {
  file: FileEntry;
  contentType: ContentType;
  /** Set for a document, whose content may itself be a key or a signature. */
  openPgpType: MessageHeader['type'] | null;
  encryption: DecryptResult['encryption'];
  /** The decrypted photo or readable PDF. Null for other content, and if it is stored as plaintext. */
  plaintextPath: string | null;
}

/** True if both entries describe the same stored bytes. Null stands for a deleted file. */
export function isSameVersion(left: FileEntry | null, right: FileEntry | null): boolean {
  return (
    left?.sha256 === right?.sha256 &&
    left?.sizeBytes === right?.sizeBytes &&
    left?.modifiedAt === right?.modifiedAt
  );
}
