import type { FileStat, FileStore } from '@/types/fileStore';
import type { FileProperties, FileRecord, StorageLocation } from '@/types/files';
import { ignoreFailure } from '@/utils/errors';
import { getBaseName, getParentPath, joinPath } from '@/utils/paths';

import type { Services } from '../Services';
import { guardPlaintext } from './guardPlaintext';
import type { InspectionDepth } from './inspectOpenPgpContent';

export interface LocationWrite {
  sourcePath: string;
  targetPath: string;
  location: StorageLocation;
  overwrite: boolean;
  /** ISO time to give the file. By default it gets the current time. */
  modifiedAt?: string;
  /** True only after the user confirmed a dialog that says plaintext will be in shared storage. */
  isPlaintextConfirmed?: boolean;
  /** The default is `whole`. */
  inspectionDepth?: InspectionDepth;
  /** Completes before the rename, so that recovery from a crash can recognize the new bytes. */
  recordSha256?: (sha256: string) => Promise<void>;
}

export type StatFields = Pick<FileRecord, 'sizeBytes' | 'modifiedAt'>;

const TEMPORARY_NAME_PREFIX = '.sealfolio-partial-';

export function isTemporaryName(name: string): boolean {
  return name.startsWith(TEMPORARY_NAME_PREFIX);
}

export function getStatFields({ sizeBytes, modifiedAtMs }: FileStat): StatFields {
  return { sizeBytes, modifiedAt: new Date(modifiedAtMs).toISOString() };
}

export function matchesStat(file: StatFields, stat: FileStat): boolean {
  return file.sizeBytes === stat.sizeBytes && Date.parse(file.modifiedAt) === stat.modifiedAtMs;
}

async function hashSource(fileStore: FileStore, { sourcePath, recordSha256 }: LocationWrite) {
  const sha256 = await fileStore.computeSha256(sourcePath);
  await recordSha256?.(sha256);
  return sha256;
}

/** Hashes the source while the copy waits for the disk. */
async function copyAndHash(fileStore: FileStore, write: LocationWrite, temporaryPath: string) {
  const modifiedAtMs = write.modifiedAt === undefined ? undefined : Date.parse(write.modifiedAt);
  const stat = fileStore.copyFile(write.sourcePath, temporaryPath, modifiedAtMs);
  const sha256 = hashSource(fileStore, write);
  // If one fails, the other must end before the caller cleans up.
  await Promise.allSettled([stat, sha256]);
  return { ...getStatFields(await stat), sha256: await sha256 };
}

/**
 * The only function that puts bytes into a location. It reads the source itself to keep plaintext
 * out of shared storage. `targetPath` is either unchanged or complete, also after a crash. The
 * caller holds the storage lock.
 */
export async function writeToLocation(
  { cryptoProvider, fileStore }: Pick<Services, 'cryptoProvider' | 'fileStore'>,
  write: LocationWrite,
): Promise<FileProperties & StatFields & { sha256: string }> {
  const { sourcePath, targetPath, location, overwrite, isPlaintextConfirmed } = write;
  const properties = await guardPlaintext(
    fileStore,
    { path: sourcePath, name: getBaseName(targetPath) },
    {
      isPlaintextAllowed: location === 'private' || isPlaintextConfirmed === true,
      depth: write.inspectionDepth,
    },
  );

  const directoryPath = getParentPath(targetPath);
  const temporaryPath = joinPath(
    directoryPath,
    TEMPORARY_NAME_PREFIX + cryptoProvider.createUuid(),
  );
  await fileStore.createDirectory(directoryPath);
  try {
    const written = await copyAndHash(fileStore, write, temporaryPath);
    await fileStore.renamePath(temporaryPath, targetPath, { overwrite });
    return { ...properties, ...written };
  } catch (error) {
    // A scan deletes a temporary file that remains.
    await ignoreFailure(fileStore.deletePath(temporaryPath));
    throw error;
  }
}
