import type { Database } from '@/database/Database';
import { findFilesByName } from '@/database/files/fileLookups';
import { findKeyRef } from '@/database/keyRefs';
import type { FileEntry } from '@/types/files';
import type { KeyRef } from '@/types/keys';
import { SIGNATURE_SUFFIX } from '@/utils/attachmentNames';
import { foldCase } from '@/utils/text';

import { resolveKeyRef, type KeyDependencies } from '../keys/keyLookup';
import type { Services } from '../Services';

export interface FileKeys {
  signer: KeyRef | null;
  /** The owner first. `keyRef` is null for a key that the app has never seen. */
  recipients: { keyId: string; keyRef: KeyRef | null }[];
}

/** Names the signer and the recipients of `file`. It never prompts. */
export async function getFileKeys(
  dependencies: KeyDependencies,
  file: FileEntry,
): Promise<FileKeys> {
  // Resolved first: that indexes the signer's subkeys, one of which is often a recipient.
  const signer =
    file.signerKeyId && file.sigStatus !== 'unknownKey'
      ? await resolveKeyRef(dependencies, file.signerKeyId)
      : null;
  const keyRefsById = new Map<string, KeyRef | null>();
  for (const keyId of file.recipientKeyIds) {
    const keyRef = await findKeyRef(dependencies.database, keyId);
    keyRefsById.set(keyRef?.keyId ?? keyId, keyRef);
  }
  const recipients = [...keyRefsById].map(([keyId, keyRef]) => ({ keyId, keyRef }));
  const owners = recipients.filter(({ keyRef }) => keyRef?.isOwn);
  return { signer, recipients: [...owners, ...recipients.filter(({ keyRef }) => !keyRef?.isOwn)] };
}

/** True if the stored bytes differ from the ones that the app wrote or first verified. */
export async function hasFileChanged(
  { fileStore }: Pick<Services, 'fileStore'>,
  { path, sha256 }: FileEntry,
): Promise<boolean> {
  return sha256 !== null && (await fileStore.computeSha256(path)) !== sha256;
}

/** Finds the file that the detached signature `<name>.sig` covers: `<name>` or its ciphertext. */
export async function findSignedFile(
  database: Database,
  { directoryId, name }: FileEntry,
): Promise<FileEntry | null> {
  if (!foldCase(name).endsWith(SIGNATURE_SUFFIX)) return null;
  const signedName = name.slice(0, -SIGNATURE_SUFFIX.length);
  for (const extension of ['', '.asc', '.gpg', '.pgp']) {
    const [file] = await findFilesByName(database, directoryId, [signedName + extension]);
    if (file) return file;
  }
  return null;
}
