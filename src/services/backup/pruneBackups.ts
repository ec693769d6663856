import { deleteOwnManifest, listOwnManifestNames } from '@/database/backup/manifests';
import { listPendingRemovals, setPendingRemovals } from '@/database/backup/objects';
import type { BackupDestination } from '@/types/backup';
import { AppError } from '@/utils/errors';

import type { BatchFailure, TaskControl } from '../batch/runBatch';
import { openBackupContext, type BackupContext, type BackupDependencies } from './backupContext';
import { getObjectPath } from './BackupRepository';
import { getManifestPath, listManifestNames, readManifest } from './manifestFiles';
import { getEntryObject, type ManifestFile } from './manifestFormat';
import { runResumableBatch } from './runResumableBatch';
import { isObjectListed } from './writeObject';

export interface LostFile {
  path: string;
  /** True if a remaining backup has other bytes at the same path. */
  hasOtherVersion: boolean;
}

export interface PrunePlan {
  destination: BackupDestination;
  /** Every manifest that the destination had when the plan was made. */
  listedManifestNames: string[];
  removedManifestNames: string[];
  removedObjectHashes: string[];
  /** The files of which no remaining backup has a copy. */
  lostFiles: LostFile[];
}

/** An unreadable manifest may name any object, so it blocks every removal. */
export type PrunePlanResult = { plan: PrunePlan } | { unreadableManifests: BatchFailure<string>[] };

/** Reads one manifest at a time, and keeps an entry that several of them have only once. */
async function collectEntries(
  context: BackupContext,
  manifestNames: string[],
  control: TaskControl,
) {
  const entriesByKey = new Map<string, ManifestFile>();
  const addEntries = async (name: string) => {
    for (const entry of (await readManifest(context, name)).files) {
      entriesByKey.set(getEntryObject(entry).objectSha256 + entry.path, entry);
    }
  };
  const failures = await runResumableBatch(manifestNames, addEntries, control);
  return { entries: [...entriesByKey.values()], failures };
}

async function listLostFiles(
  context: BackupContext,
  removedEntries: ManifestFile[],
  keptEntries: ManifestFile[],
): Promise<LostFile[]> {
  // A file that was encrypted on the way twice has two objects, and may lose only one of them.
  const keptEntriesByHash = new Map(keptEntries.map((entry) => [entry.sha256, entry]));
  const keptPaths = new Set(keptEntries.map(({ path }) => path));
  const lostPaths = new Set<string>();
  for (const { path, sha256 } of removedEntries) {
    const keptEntry = keptEntriesByHash.get(sha256);
    const hasCopy = keptEntry && (await isObjectListed(context, getEntryObject(keptEntry)));
    if (!hasCopy) lostPaths.add(path);
  }
  return [...lostPaths]
    .sort()
    .map((path) => ({ path, hasOtherVersion: keptPaths.has(path) }))
    .sort((first, second) => Number(first.hasOtherVersion) - Number(second.hasOtherVersion));
}

/** Plans the removal of all but the latest of this install's backups. It changes nothing. */
export function planPrune(dependencies: BackupDependencies): Promise<PrunePlanResult> {
  const { database, maintenanceRunner } = dependencies;
  return maintenanceRunner.runTask<PrunePlanResult>('prune', async ({ signal }) => {
    const context = await openBackupContext(dependencies);
    const { destination } = context.repository;
    const listedManifestNames = await listManifestNames(context);
    const removedManifestNames = (await listOwnManifestNames(database, destination.id))
      .filter((name) => listedManifestNames.includes(name))
      .slice(1);
    const keptNames = listedManifestNames.filter((name) => !removedManifestNames.includes(name));

    const kept = await collectEntries(context, keptNames, { signal });
    const removed = await collectEntries(context, removedManifestNames, { signal });
    const unreadableManifests = [...kept.failures, ...removed.failures];
    if (unreadableManifests.length > 0) return { unreadableManifests };

    const getObjectHash = (entry: ManifestFile) => getEntryObject(entry).objectSha256;
    const keptHashes = new Set(kept.entries.map(getObjectHash));
    const removedEntries = removed.entries.filter((entry) => !keptHashes.has(getObjectHash(entry)));
    const pendingHashes = await listPendingRemovals(database, destination.id);
    const candidateHashes = new Set([...removedEntries.map(getObjectHash), ...pendingHashes]);
    return {
      plan: {
        destination,
        listedManifestNames,
        removedManifestNames,
        removedObjectHashes: [...candidateHashes].filter((hash) => !keptHashes.has(hash)),
        lostFiles: await listLostFiles(context, removedEntries, kept.entries),
      },
    };
  });
}

/** Applies a plan that the user confirmed. Rejects with `backupChanged` if it is out of date. */
export function pruneBackups(dependencies: BackupDependencies, plan: PrunePlan): Promise<void> {
  const { database, maintenanceRunner } = dependencies;
  const { destination, listedManifestNames, removedManifestNames, removedObjectHashes } = plan;
  return maintenanceRunner.runTask('prune', async (control) => {
    const context = await openBackupContext(dependencies, destination);
    const manifestNames = await listManifestNames(context);
    if (manifestNames.join('/') !== listedManifestNames.join('/')) {
      throw new AppError(
        'backupChanged',
        `manifests differ from the plan (uri=${destination.uri})`,
      );
    }

    // Recorded first, so that the next plan finds the objects that an interruption leaves behind.
    await setPendingRemovals(database, destination.id, removedObjectHashes);
    // Manifests go before objects, so that no manifest ever names a deleted object.
    for (const name of removedManifestNames) {
      await context.repository.deleteFile(getManifestPath(name));
      await deleteOwnManifest(database, destination.id, name);
    }
    const deleteObject = (hash: string) => context.repository.deleteFile(getObjectPath(hash));
    const [failure] = await runResumableBatch(removedObjectHashes, deleteObject, control);
    if (failure) throw failure.error;
    await setPendingRemovals(database, destination.id, []);
  });
}
