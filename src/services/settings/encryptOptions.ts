import type { EncryptOptions } from '@/security/KeyService';

import type { SettingsStore } from './SettingsStore';

/** Returns the owner's format and signing settings, with no recipient but the owner. */
export function getOwnerEncryptOptions(settingsStore: SettingsStore): EncryptOptions {
  const { ownKeyId, signByDefault, armor } = settingsStore.getSettings();
  return { ownerKeyId: ownKeyId, recipientKeyIds: [], sign: signByDefault, armor };
}
