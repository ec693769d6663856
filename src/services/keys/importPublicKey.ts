import { KIB } from '@/constants/limits';
import type { Services } from '@/services/Services';
import type { FileStore } from '@/types/fileStore';
import { AppError } from '@/utils/errors';

// The key is sent as an intent extra, and all Binder transactions of a process share 1 MiB.
const MAX_KEY_BYTES = 256 * KIB;

export async function readPublicKeyBytes(fileStore: FileStore, path: string): Promise<Uint8Array> {
  const keyBytes = await fileStore.readBytes(path, { offset: 0, length: MAX_KEY_BYTES + 1 });
  if (keyBytes.length > MAX_KEY_BYTES) {
    throw new AppError('keyUnreadable', `key exceeds ${MAX_KEY_BYTES} bytes (path=${path})`);
  }
  return keyBytes;
}

/** Opens the key manager's import screen for the public key file at `path`. */
export async function importPublicKey(
  { fileStore, openKeychainLauncher }: Pick<Services, 'fileStore' | 'openKeychainLauncher'>,
  path: string,
): Promise<void> {
  await openKeychainLauncher.openKeyImport(await readPublicKeyBytes(fileStore, path));
}
