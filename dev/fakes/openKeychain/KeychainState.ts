import * as openpgp from 'openpgp';
import { z } from 'zod/v3';

import { getKeyId } from './keyProperties';

const availabilitySchema = z.enum(['available', 'notInstalled', 'unreachable', 'noResponse']);

export type Availability = z.infer<typeof availabilitySchema>;

const serializedStateSchema = z.object({
  availability: availabilitySchema,
  isRegistered: z.boolean(),
  isLocked: z.boolean(),
  allowedKeyIds: z.array(z.string()),
  armoredKeys: z.array(z.string()),
});

/** What OpenKeychain stores: its keys and the permissions that it gave to the app. */
export class KeychainState {
  availability: Availability = 'available';
  isRegistered = false;
  /** True while the secret keys have a passphrase that is not cached. */
  isLocked = false;
  allowedKeyIds = new Set<string>();
  readonly keysById = new Map<string, openpgp.Key>();

  storeKey(key: openpgp.Key): void {
    this.keysById.set(getKeyId(key), key);
  }

  /** Keeps the secret part and the signatures of an already stored copy of `key`. */
  async mergeKey(key: openpgp.Key): Promise<void> {
    const storedKey = this.keysById.get(getKeyId(key));
    this.storeKey(storedKey ? await storedKey.update(key) : key);
  }

  listKeys(): openpgp.Key[] {
    return [...this.keysById.values()];
  }

  findKeyBySubkeyId(subkeyId: openpgp.KeyID): openpgp.Key | undefined {
    // `getKeys(subkeyId)` would match the all-zero ID of a hidden recipient with every key.
    return this.listKeys().find((key) => key.getKeyIDs().some((keyId) => keyId.equals(subkeyId)));
  }

  grantAccess(keyIds: string[]): void {
    this.isRegistered = true;
    for (const keyId of keyIds) this.allowedKeyIds.add(keyId);
  }

  exportJson(): string {
    return JSON.stringify({
      availability: this.availability,
      isRegistered: this.isRegistered,
      isLocked: this.isLocked,
      allowedKeyIds: [...this.allowedKeyIds],
      armoredKeys: this.listKeys().map((key) => key.armor()),
    } satisfies z.infer<typeof serializedStateSchema>);
  }

  async importJson(json: string): Promise<void> {
    const state = serializedStateSchema.parse(JSON.parse(json));
    const keys = await Promise.all(
      state.armoredKeys.map((armoredKey) => openpgp.readKey({ armoredKey })),
    );
    this.availability = state.availability;
    this.isRegistered = state.isRegistered;
    this.isLocked = state.isLocked;
    this.allowedKeyIds = new Set(state.allowedKeyIds);
    this.keysById.clear();
    for (const key of keys) this.storeKey(key);
  }
}
