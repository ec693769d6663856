import { findKeyRef } from '@/database/keyRefs';
import type { KeyRef } from '@/types/keys';

import { getOwnerKeyIds, resolveKeyRef, type KeyDependencies } from '../keys/keyLookup';

interface ResolvedRecipients {
  /** Each key once, without the current and former owner keys. */
  recipients: KeyRef[];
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
  const recipientsById = new Map<string, KeyRef>();
  const unknownKeyIds: string[] = [];
  for (const headerKeyId of headerKeyIds) {
    const keyRef = await resolveHeaderKeyId(dependencies, headerKeyId);
    if (keyRef) recipientsById.set(keyRef.keyId, keyRef);
    else unknownKeyIds.push(headerKeyId);
  }
  getOwnerKeyIds(dependencies).forEach((keyId) => recipientsById.delete(keyId));
  return { recipients: [...recipientsById.values()], unknownKeyIds };
}
