import type { Database } from '@/database/Database';
import { findFilesByName } from '@/database/files/fileLookups';
import type { FileEntry } from '@/types/files';
import { isSignatureName, SIGNATURE_SUFFIX } from '@/utils/attachmentNames';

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

/** Finds the file that the detached signature `<name>.sig` covers: `<name>` or its ciphertext. */
export async function findSignedFile(
  database: Database,
  { directoryId, name }: FileEntry,
): Promise<FileEntry | null> {
  if (!isSignatureName(name)) return null;
  const signedName = name.slice(0, -SIGNATURE_SUFFIX.length);
  for (const extension of ['', '.asc', '.gpg', '.pgp']) {
    const [file] = await findFilesByName(database, directoryId, [signedName + extension]);
    if (file) return file;
  }
  return null;
}
