import { findKeyRef } from '@/database/keyRefs';
import type { FileEntry } from '@/types/files';
import type { KeyRef } from '@/types/keys';
import { isRecipient } from '@/utils/isRecipient';

import { getOwnerKeyIds, resolveKeyRef, type KeyDependencies } from '../keys/keyLookup';

interface ResolvedRecipients {
  /** Each key once, without the current and former owner keys. */
  recipients: KeyRef[];
  /** The current and former owner keys that the header names. */
  ownerKeyIds: string[];
  unknownKeyIds: string[];
}

/** The key manager finds no key by subkey ID, so the keys named in the settings are indexed first. */
async function resolveHeaderKeyId(dependencies: KeyDependencies, headerKeyId: string) {
  const { database, settingsStore } = dependencies;
  const indexedKeyRef = await findKeyRef(database, headerKeyId);
  if (indexedKeyRef) return indexedKeyRef;

  const { defaultRecipientKeyIds } = settingsStore.getSettings();
  for (const keyId of [...getOwnerKeyIds(dependencies), ...defaultRecipientKeyIds]) {
    await resolveKeyRef(dependencies, keyId);
  }
  return resolveKeyRef(dependencies, headerKeyId);
}

/** Maps the IDs in a message header, which are usually subkey IDs, to keys. It never prompts. */
export async function resolveRecipients(
  dependencies: KeyDependencies,
  headerKeyIds: readonly string[],
): Promise<ResolvedRecipients> {
  const keyRefsById = new Map<string, KeyRef>();
  const unknownKeyIds: string[] = [];
  for (const headerKeyId of headerKeyIds) {
    const keyRef = await resolveHeaderKeyId(dependencies, headerKeyId);
    if (keyRef) keyRefsById.set(keyRef.keyId, keyRef);
    else unknownKeyIds.push(headerKeyId);
  }
  const ownerKeyIds = getOwnerKeyIds(dependencies).filter((keyId) => keyRefsById.has(keyId));
  const recipients = [...keyRefsById.values()].filter(({ keyId }) => !ownerKeyIds.includes(keyId));
  return { recipients, ownerKeyIds, unknownKeyIds };
}

/** Lists everyone but the owner who can open any of `files`, and those who can open them all. */
export async function compareRecipients(
  dependencies: KeyDependencies,
  files: Pick<FileEntry, 'recipientKeyIds'>[],
): Promise<{ recipients: KeyRef[]; commonKeyIds: string[] }> {
  const headerKeyIds = new Set(files.flatMap(({ recipientKeyIds }) => recipientKeyIds));
  const { recipients } = await resolveRecipients(dependencies, [...headerKeyIds]);
  const commonRecipients = recipients.filter((key) =>
    files.every((file) => isRecipient(key, file)),
  );
  return { recipients, commonKeyIds: commonRecipients.map(({ keyId }) => keyId) };
}
