import { getItemAsync, setItemAsync } from 'expo-secure-store';

import type { KeyValueStore } from '@/types/adapters';

import { mapStorageErrors } from './nativeErrors';

// The error's code is derived from a class name, which R8 may rename, so the message is matched.
const DECRYPT_ERROR_TEXT = 'Could not decrypt the value';

/** An entry that the Android Keystore cannot decrypt reads as null, so the caller replaces it. */
async function readSecret(key: string): Promise<string | null> {
  try {
    return await getItemAsync(key);
  } catch (error) {
    if (String(error).includes(DECRYPT_ERROR_TEXT)) return null;
    throw error;
  }
}

/** A key may contain only ASCII letters, digits, `.`, `-` and `_`. */
export const secretStore: KeyValueStore = {
  getItem: (key) => mapStorageErrors(() => readSecret(key)),
  setItem: (key, value) => mapStorageErrors(() => setItemAsync(key, value)),
};
