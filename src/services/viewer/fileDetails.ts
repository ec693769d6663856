import type { FileEntry } from '@/types/files';

import { resolveRecipients } from '../fileCryptography/resolveRecipients';
import { resolveKeyRef, type KeyDependencies } from '../keys/keyLookup';

export type FileKeys = Awaited<ReturnType<typeof getFileKeys>>;

/** Names the signer and the recipients of `file`. It never prompts. */
export async function getFileKeys(dependencies: KeyDependencies, file: FileEntry) {
  // Resolved first: that indexes the signer's subkeys, one of which is often a recipient.
  const signer =
    file.signerKeyId && file.sigStatus !== 'unknownKey'
      ? await resolveKeyRef(dependencies, file.signerKeyId)
      : null;
  return { signer, ...(await resolveRecipients(dependencies, file.recipientKeyIds)) };
}
