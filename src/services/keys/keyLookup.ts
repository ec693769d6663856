import { findKeyRef, saveKeyRef } from '@/database/keyRefs';
import type { KeyRef } from '@/types/keys';
import { ignoreErrorCodes } from '@/utils/errors';

import type { Services } from '../Services';

export type KeyDependencies = Pick<Services, 'database' | 'keyService' | 'settingsStore'>;

/** Returns the IDs of the current owner key and of the former ones. */
export function getOwnerKeyIds({ settingsStore }: Pick<Services, 'settingsStore'>): string[] {
  const { ownKeyId, formerOwnKeyIds } = settingsStore.getSettings();
  return [ownKeyId, ...formerOwnKeyIds];
}

/**
 * Finds a key in the index, by primary or subkey ID, and otherwise in the key manager, which knows
 * primary IDs only. It never prompts.
 */
export async function resolveKeyRef(
  dependencies: KeyDependencies,
  keyId: string,
): Promise<KeyRef | null> {
  const { database, keyService } = dependencies;
  const indexedKeyRef = await findKeyRef(database, keyId);
  if (indexedKeyRef) return indexedKeyRef;

  const managedKeyRef = await keyService.getKeyRef(keyId);
  if (!managedKeyRef) return null;
  const keyRef = { ...managedKeyRef, isOwn: getOwnerKeyIds(dependencies).includes(keyId) };
  // The row is only a cache, so a full disk must not keep a file from opening.
  await ignoreErrorCodes(saveKeyRef(database, keyRef), 'diskFull');
  return keyRef;
}

export async function listOwnerKeys(dependencies: KeyDependencies): Promise<KeyRef[]> {
  const keyRefs = await Promise.all(
    getOwnerKeyIds(dependencies).map((keyId) => resolveKeyRef(dependencies, keyId)),
  );
  return keyRefs.filter((keyRef) => keyRef !== null);
}
