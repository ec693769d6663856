import { getDirectory } from '@/database/directories';
import { findFile } from '@/database/files/fileLookups';
import { buildFileDelete, buildFileUpdate } from '@/database/files/fileWrites';
import {
  buildDirectoryTrash,
  buildPendingUpdate,
  insertTrashItem,
  type TrashItem,
} from '@/database/trashItems';
import type { DirectoryEntry, FileEntry } from '@/types/files';
import { AppError } from '@/utils/errors';
import { getParentPath, joinPath } from '@/utils/paths';

import { getSubdirectory } from '../directories/getSubdirectory';
import { listNotes, listUnsharedSignatures } from '../files/attachments';
import { inspectFile } from '../files/inspectFile';
import { relocateFiles } from '../files/moveFile';
import { renameDirectoryPath } from '../files/moveJournal';
import { withStagingFile } from '../files/staging';
import { matchesStat, writeToLocation } from '../files/writeToLocation';
import { scanSubtree } from '../scan/scanDirectory';
import type { StorageDependencies } from '../Services';
import { listPlaintextFiles } from './plaintextFiles';
import { getTrashPath, planTrashItem } from './trashLayout';

export interface TrashOptions {
  /** The attached notes that are deleted together with their file. */
  noteIds: ReadonlySet<string>;
  /** The plaintext files whose permanent deletion the user confirmed. */
  plaintextPaths: ReadonlySet<string>;
}

/** `.nomedia` keeps the trash out of Android's media index, and so out of other apps' lists. */
async function ensureTrashDirectory(
  dependencies: StorageDependencies,
  { location }: TrashItem,
): Promise<void> {
  const { database, fileStore } = dependencies;
  const targetPath = joinPath(await getTrashPath(database, location), '.nomedia');
  if (await fileStore.getFileStat(targetPath)) return;
  await withStagingFile(dependencies, async (sourcePath) => {
    await fileStore.writeBytes(sourcePath, new Uint8Array());
    await writeToLocation(dependencies, { sourcePath, targetPath, location, overwrite: false });
  });
}

/** Records a pending item before anything moves, so that the next start finds an interrupted one. */
async function beginTrashItem(
  dependencies: StorageDependencies,
  type: TrashItem['type'],
  directory: DirectoryEntry,
): Promise<TrashItem> {
  const { database, fileStore } = dependencies;
  const item = await planTrashItem(dependencies, type, directory);
  await ensureTrashDirectory(dependencies, item);
  await insertTrashItem(database, item);
  await fileStore.createDirectory(type === 'file' ? item.path : getParentPath(item.path));
  return item;
}

function assertConfirmed(plaintextFiles: { path: string }[], options: TrashOptions): void {
  const file = plaintextFiles.find(({ path }) => !options.plaintextPaths.has(path));
  if (file) {
    throw new AppError('plaintextUnconfirmed', `plaintextPaths lacks a file (path=${file.path})`);
  }
}

async function deletePermanently(
  { database, encryptedCache, fileStore }: StorageDependencies,
  files: { id?: string; path: string }[],
): Promise<void> {
  for (const { id, path } of files) {
    await fileStore.deletePath(path);
    if (id) await database.runStatements(buildFileDelete(id));
  }
  if (files.length > 0) await encryptedCache.deleteOrphans();
}

/** Classifies `members` by what the disk holds now, which may differ from their rows. */
async function classifyMembers({ fileStore }: StorageDependencies, members: FileEntry[]) {
  const groups: Record<'vanished' | 'plaintext' | 'trashable', FileEntry[]> = {
    vanished: [],
    plaintext: [],
    trashable: [],
  };
  for (const member of members) {
    const stat = await fileStore.getFileStat(member.path);
    if (!stat) {
      groups.vanished.push(member);
      continue;
    }
    const { containsPlaintext } = matchesStat(member, stat)
      ? member
      : await inspectFile(fileStore, member.path, member.name, 'ends');
    groups[containsPlaintext ? 'plaintext' : 'trashable'].push(member);
  }
  return groups;
}

/**
 * Moves a file with its signatures and the chosen notes to the trash of its location. Plaintext is
 * deleted permanently instead. A file that is already gone or in the trash is not an error.
 */
export function trashFile(
  dependencies: StorageDependencies,
  fileId: string,
  options: TrashOptions,
): Promise<TrashItem | null> {
  const { database, withStorageLock } = dependencies;
  return withStorageLock(async () => {
    const file = await findFile(database, fileId);
    if (!file || file.trashedAt !== null) return null;
    const notes = (await listNotes(database, file)).filter(({ id }) => options.noteIds.has(id));
    const signatures = await listUnsharedSignatures(dependencies, file);
    const members = await classifyMembers(dependencies, [file, ...notes, ...signatures]);
    assertConfirmed(members.plaintext, options);
    await deletePermanently(dependencies, [...members.plaintext, ...members.vanished]);

    const [firstMember] = members.trashable;
    if (!firstMember) return null;
    const directory = await getDirectory(database, file.directoryId);
    const item = await beginTrashItem(dependencies, 'file', directory);
    await relocateFiles(dependencies, members.trashable, item);
    // Without their file, notes and signatures are listed themselves.
    const listedFiles = firstMember.id === file.id ? [file] : members.trashable;
    await database.runStatements(
      ...listedFiles.map(({ id }) => buildFileUpdate(id, { deletedAt: item.trashedAt })),
      buildPendingUpdate(item.id, false),
    );
    return item;
  });
}

/** Moves a directory to the trash of its location, after permanently deleting its plaintext. */
export async function trashDirectory(
  dependencies: StorageDependencies,
  directoryId: string,
  options: TrashOptions,
): Promise<TrashItem> {
  const { database, withStorageLock } = dependencies;
  await scanSubtree(dependencies, directoryId);
  return withStorageLock(async () => {
    const directory = await getSubdirectory(database, directoryId);
    const plaintextFiles = await listPlaintextFiles(dependencies, directoryId);
    assertConfirmed(plaintextFiles, options);
    await deletePermanently(dependencies, plaintextFiles);

    const item = await beginTrashItem(dependencies, 'directory', directory);
    const statements = buildDirectoryTrash(directory, item);
    await renameDirectoryPath(dependencies, directory.path, item.path, statements);
    return { ...item, id: directory.id };
  });
}
