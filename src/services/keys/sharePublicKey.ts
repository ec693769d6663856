import { joinPath } from '@/utils/paths';

import { getStagingDirectory } from '../files/staging';
import type { Services } from '../Services';

type Dependencies = Pick<
  Services,
  'fileStore' | 'keyService' | 'settingsStore' | 'shareSheet' | 'storagePaths'
>;

/** Offers the owner's armored public key to other apps. */
export async function sharePublicKey(dependencies: Dependencies): Promise<void> {
  const { fileStore, keyService, settingsStore, shareSheet } = dependencies;
  const { ownKeyId } = settingsStore.getSettings();
  const keyBytes = await keyService.exportPublicKey(ownKeyId);

  // The receiving app may read the file later, so it stays until the next startup.
  const directoryPath = getStagingDirectory(dependencies);
  const path = joinPath(directoryPath, `Public key ${ownKeyId}.asc`);
  await fileStore.createDirectory(directoryPath);
  await fileStore.writeBytes(path, keyBytes);
  await shareSheet.shareFile(path, 'application/pgp-keys');
}
