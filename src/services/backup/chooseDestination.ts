import {
  findCurrentDestination,
  insertDestination,
  setCurrentDestination,
} from '@/database/backup/destinations';
import type { BackupDestination } from '@/types/backup';
import type { ExternalDirectory } from '@/types/documents';
import type { StoragePaths } from '@/types/fileStore';
import { AppError } from '@/utils/errors';
import { getBaseName } from '@/utils/paths';

import type { Services } from '../Services';

type Dependencies = Pick<Services, 'cryptoProvider' | 'database' | 'storagePaths' | 'systemPicker'>;

/** Android's file system provider puts the path into the document ID, as in `primary:Android/media`. */
export function isInsideApp({ appPublicDirectory }: StoragePaths, { uri }: ExternalDirectory) {
  const relativePath = `Android/media/${getBaseName(appPublicDirectory)}/`;
  return `${uri}%2F`.includes(encodeURIComponent(relativePath));
}

/** Has the user pick a directory. Resolves to null if the user cancels. */
export async function pickDestination({
  cryptoProvider,
  database,
  systemPicker,
}: Dependencies): Promise<BackupDestination | null> {
  const directory = await systemPicker.pickDirectory({ persistAccess: true });
  return directory && insertDestination(database, cryptoProvider.createUuid(), directory);
}

/** Has the user pick the directory for all later backups. Resolves to false if the user cancels. */
export async function chooseDestination(dependencies: Dependencies): Promise<boolean> {
  const destination = await pickDestination(dependencies);
  if (!destination) return false;
  if (isInsideApp(dependencies.storagePaths, destination)) {
    throw new AppError('backupInsideApp', `uninstalling deletes uri=${destination.uri}`);
  }
  await setCurrentDestination(dependencies.database, destination.id);
  return true;
}

/** Returns the current destination if its drive is connected and its grant is valid. */
export async function findAvailableDestination({
  database,
  documentStore,
}: Pick<Services, 'database' | 'documentStore'>): Promise<BackupDestination | null> {
  const destination = await findCurrentDestination(database);
  const access = destination && (await documentStore.getDirectoryAccess(destination.uri));
  return access === 'available' ? destination : null;
}
