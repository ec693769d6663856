import { BACKUP_DIRECTORY_NAME } from '@/constants/backup';
import { getBackupTotals } from '@/database/backup/coverage';
import { listSubtree } from '@/database/directories';
import { getObjectPath } from '@/services/backup/BackupRepository';
import { chooseDestination, pickDestination } from '@/services/backup/chooseDestination';
import { listBackups, openBackup, type OpenBackup } from '@/services/backup/listBackups';
import { planPrune, type PrunePlan } from '@/services/backup/pruneBackups';
import { restoreBackup, type RestoreResult } from '@/services/backup/restoreBackup';
import { runBackup, type BackupResult } from '@/services/backup/runBackup';
import { ensureDirectoryPath } from '@/services/directories/createDirectory';
import { setFavorite } from '@/services/favorites/setFavorite';
import { STORAGE_LOCATIONS, type FileEntry } from '@/types/files';
import { joinPath } from '@/utils/paths';
import { PROVIDER_STORAGE_PATH } from '@dev/fakes/storagePaths';

import {
  createTestServices,
  type TestContext,
  type TestServiceOptions,
} from './createTestServices';
import { addTestFile, listFiles, listPathsBelow } from './testFiles';

const DRIVE_NAME = 'USB drive';
/** The root of the backup in the `fileStore` of a test context. */
export const BACKUP_PATH = joinPath(PROVIDER_STORAGE_PATH, DRIVE_NAME, BACKUP_DIRECTORY_NAME);

const MINUTE_MS = 60_000;

/** Has the user choose the drive in the next system picker. */
export async function queueDrive({ documentStore, systemPicker }: TestContext, name = DRIVE_NAME) {
  systemPicker.queueDirectory(await documentStore.addDirectory(name));
}

export async function chooseDrive(context: TestContext, name = DRIVE_NAME): Promise<void> {
  await queueDrive(context, name);
  await chooseDestination(context.services);
}

/** Chooses the drive and runs a backup, a minute after the previous step. */
export async function backUpToDrive(context: TestContext): Promise<BackupResult> {
  await chooseDrive(context);
  context.clock.advanceTime(MINUTE_MS);
  return runBackup(context.services);
}

/** Opens the backup at `index` on the drive, where 0 is the newest. */
export async function openTestBackup(context: TestContext, index = 0): Promise<OpenBackup> {
  await queueDrive(context);
  const destination = await pickDestination(context.services);
  const summary = destination && (await listBackups(context.services, destination))[index];
  if (!summary) throw new Error(`The drive has no backup at index=${index}`);
  return openBackup(context.services, destination, summary.name);
}

export async function restoreFromDrive(context: TestContext, index = 0): Promise<RestoreResult> {
  return restoreBackup(context.services, await openTestBackup(context, index));
}

export async function getPrunePlan({ services }: TestContext): Promise<PrunePlan> {
  const result = await planPrune(services);
  if ('plan' in result) return result.plan;
  throw new Error('A manifest is unreadable', { cause: result.unreadableManifests[0]?.error });
}

export async function copyDrive(source: TestContext, target: TestContext): Promise<void> {
  for (const path of await listPathsBelow(source.fileStore, BACKUP_PATH)) {
    const relativePath = path.slice(PROVIDER_STORAGE_PATH.length + 1);
    await target.documentStore.addFile(relativePath, await source.fileStore.readBytes(path));
  }
  target.clock.setTimeMs(source.clock.getTimeMs() + MINUTE_MS);
}

/** Returns an empty install that has only the key and the drive of `source`. */
export async function createNewInstall(source: TestContext, options?: TestServiceOptions) {
  const context = await createTestServices(options);
  await copyDrive(source, context);
  return context;
}

export function getDriveObjectPath({ sha256 }: Pick<FileEntry, 'sha256'>): string {
  return joinPath(BACKUP_PATH, getObjectPath(sha256 ?? ''));
}

export function listDrivePaths({ fileStore }: TestContext, directoryName: 'manifests' | 'objects') {
  return listPathsBelow(fileStore, joinPath(BACKUP_PATH, directoryName));
}

export async function countPendingFiles({ services }: TestContext): Promise<number> {
  return (await getBackupTotals(services.database, [...STORAGE_LOCATIONS])).pendingCount;
}

/** Adds five files in both locations: nested, attached and favorite ones, and an empty directory. */
export async function addSampleTree({ clock, services }: TestContext) {
  const tax = await ensureDirectoryPath(services, 'appPublic', ['Tax', '2026']);
  await ensureDirectoryPath(services, 'appPublic', ['Health', 'Empty']);
  const receipt = await addTestFile(services, 'Receipt.jpg', { directoryId: tax.id });
  clock.advanceTime(MINUTE_MS);
  const noteOptions = { directoryId: tax.id, content: 'Policy #A12' };
  const note = await addTestFile(services, `${receipt.name}.note.txt`, noteOptions);
  await addTestFile(services, 'Folder.note.txt', noteOptions);
  clock.advanceTime(MINUTE_MS);
  const photo = await addTestFile(services, '2026-12-24 18-00-00.jpg', { armor: false });
  await addTestFile(services, 'Passport.jpg', { directoryId: 'private' });
  await setFavorite(services, [receipt, tax], true);
  return { tax, receipt, note, photo };
}

/** Returns everything that a restore must reproduce, without the IDs of the index. */
export async function describeTree({ fileStore, services }: TestContext): Promise<object[]> {
  const items: object[] = [];
  for (const location of ['appPublic', 'private']) {
    for (const { id, path, createdAt, isFavorite } of await listSubtree(
      services.database,
      location,
    )) {
      if (id !== location) items.push({ path, createdAt, isFavorite });
      for (const file of await listFiles(services, id)) {
        items.push({
          ...describeFile(file),
          actualSha256: await fileStore.computeSha256(file.path),
        });
      }
    }
  }
  return items.sort((first, second) => JSON.stringify(first).localeCompare(JSON.stringify(second)));
}

function describeFile(file: FileEntry) {
  const { path, sha256, kind, capturedAt, modifiedAt, isFavorite, hasNote, noteTargetType } = file;
  return { path, sha256, kind, capturedAt, modifiedAt, isFavorite, hasNote, noteTargetType };
}
