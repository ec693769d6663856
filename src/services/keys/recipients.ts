import { listUsedKeyRefs, markKeysUsed, saveKeyRef } from '@/database/keyRefs';
import type { KeyRef, KeyUsability } from '@/types/keys';
import { hasErrorCode } from '@/utils/errors';
import { getIsoTime } from '@/utils/getIsoTime';

import type { Services } from '../Services';
import { getOwnerKeyIds, resolveKeyRef, type KeyDependencies } from './keyLookup';

export interface Recipient {
  keyId: string;
  /** Null when neither the index nor the key manager can describe the key. */
  keyRef: KeyRef | null;
  usability: KeyUsability;
}

/** Each listed key costs one request to the key manager. */
const MAX_RECENT_KEY_COUNT = 20;

async function loadRecipient(dependencies: KeyDependencies, keyId: string): Promise<Recipient> {
  try {
    const keyRef = await resolveKeyRef(dependencies, keyId);
    return { keyId, keyRef, usability: await dependencies.keyService.getKeyUsability(keyId) };
  } catch (error) {
    if (!hasErrorCode(error, 'keyUnreadable', 'contentTooLarge')) throw error;
    return { keyId, keyRef: null, usability: 'unusable' };
  }
}

/** Describes each key and checks that the key manager encrypts to it. It never prompts. */
export function loadRecipients(
  dependencies: KeyDependencies,
  keyIds: readonly string[],
): Promise<Recipient[]> {
  return Promise.all([...new Set(keyIds)].map((keyId) => loadRecipient(dependencies, keyId)));
}

/** Loads `keyIds`, followed by the keys that were most recently chosen as recipients. */
export async function loadRecipientCandidates(
  dependencies: KeyDependencies,
  keyIds: readonly string[],
): Promise<Recipient[]> {
  const usedKeyRefs = await listUsedKeyRefs(dependencies.database);
  const recentKeyIds = usedKeyRefs.slice(0, MAX_RECENT_KEY_COUNT).map(({ keyId }) => keyId);
  return loadRecipients(dependencies, [...keyIds, ...recentKeyIds]);
}

/** Opens the key manager's picker and returns the IDs of the chosen keys; none if it is canceled. */
export async function selectRecipientKeys(dependencies: KeyDependencies): Promise<string[]> {
  const { database, keyService } = dependencies;
  const keyRefs = await keyService.selectPublicKeys();
  const ownerKeyIds = getOwnerKeyIds(dependencies);
  for (const keyRef of keyRefs) {
    await saveKeyRef(database, { ...keyRef, isOwn: ownerKeyIds.includes(keyRef.keyId) });
  }
  return keyRefs.map(({ keyId }) => keyId);
}

export async function saveRecipientSelection(
  { clock, database, settingsStore }: Pick<Services, 'clock' | 'database' | 'settingsStore'>,
  { keyIds, isDefault }: { keyIds: string[]; isDefault: boolean },
): Promise<void> {
  await markKeysUsed(database, keyIds, getIsoTime(clock));
  if (isDefault) await settingsStore.updateSettings({ defaultRecipientKeyIds: keyIds });
}
