import { getFile } from '@/database/files/fileLookups';
import { listAllFiles, listScopeDirectories } from '@/database/files/filePages';
import { ensureDirectoryPath } from '@/services/directories/createDirectory';
import { scanDirectory } from '@/services/scan/scanDirectory';
import type { Services } from '@/services/Services';
import { countDeletion } from '@/services/transfer/countDeletion';
import { isDirectoryItem, type SelectionItem } from '@/services/transfer/selectionItems';
import { trashDirectory, trashFile } from '@/services/trash/moveToTrash';
import { restoreFromTrash } from '@/services/trash/restoreFromTrash';
import type { FileScope } from '@/types/files';
import { selectDirectory, selectFile } from '@/utils/selection';

import { addTestFile, listPathsBelow } from './testFiles';
import { getTestKeys, signBytes } from './testKeys';

export const DAY_MS = 24 * 60 * 60 * 1000;
export const GROUP_PATHS = [
  'Tax/2026/a.jpg.asc',
  'Tax/2026/a.jpg.asc.note.txt.asc',
  'Tax/2026/a.jpg.asc.sig',
];

/** Adds the photo, note and signature of `GROUP_PATHS`. */
export async function addFileGroup(services: Services) {
  const { database, fileStore } = services;
  const directory = await ensureDirectoryPath(services, 'appPublic', ['Tax', '2026']);
  const directoryId = directory.id;
  const { id, path } = await addTestFile(services, 'a.jpg', { directoryId });
  await addTestFile(services, 'a.jpg.asc.note.txt', { directoryId, content: 'Note' });
  const { owner } = await getTestKeys();
  const signature = await signBytes(await fileStore.readBytes(path), {
    signer: owner,
    detached: true,
  });
  await fileStore.writeBytes(`${path}.sig`, signature);
  await scanDirectory(services, directoryId);
  return { directory, file: await getFile(database, id) };
}

/** Deletes `item` as the Delete action does after its confirmation. */
export async function trashEntry(
  services: Services,
  item: SelectionItem,
  { includeNotes = true } = {},
) {
  const selection = isDirectoryItem(item) ? selectDirectory(item) : selectFile(item);
  const { plaintextPaths, unselectedNoteIds } = await countDeletion(services, selection);
  const options = { plaintextPaths, noteIds: new Set(includeNotes ? unselectedNoteIds : []) };
  return (isDirectoryItem(item) ? trashDirectory : trashFile)(services, item.id, options);
}

export async function listScopeEntries(
  { database }: Services,
  scope: FileScope,
): Promise<SelectionItem[]> {
  return [
    ...(await listScopeDirectories(database, scope)),
    ...(await listAllFiles(database, { scope })),
  ];
}

export async function listScopeNames(services: Services, scope: FileScope): Promise<string[]> {
  return (await listScopeEntries(services, scope)).map(({ name }) => name);
}

export function listTrashNames(services: Services): Promise<string[]> {
  return listScopeNames(services, { type: 'trash' });
}

export async function restoreAllEntries(services: Services): Promise<void> {
  for (const entry of await listScopeEntries(services, { type: 'trash' })) {
    await restoreFromTrash(services, entry);
  }
}

/** Returns the relative paths of the files in the default location, in and outside its trash. */
export async function listStoredPaths({ fileStore, storagePaths }: Services) {
  const rootPath = storagePaths.appPublicDirectory;
  const paths = (await listPathsBelow(fileStore, rootPath))
    .map((path) => path.slice(rootPath.length + 1))
    .filter((path) => !path.endsWith('.nomedia'));
  return {
    livePaths: paths.filter((path) => !path.startsWith('.')),
    trashPaths: paths.filter((path) => path.startsWith('.')),
  };
}
