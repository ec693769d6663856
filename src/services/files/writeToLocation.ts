import type { FileStat } from '@/types/fileStore';
import type { FileProperties, FileRecord, StorageLocation } from '@/types/files';
import { getBaseName, getParentPath, joinPath } from '@/utils/paths';

import type { Services } from '../Services';
import { guardPlaintext } from './guardPlaintext';

interface LocationWrite {
  sourcePath: string;
  targetPath: string;
  location: StorageLocation;
  overwrite: boolean;
  /** ISO time to give the file. By default it gets the current time. */
  modifiedAt?: string;
  /** True only after the user confirmed a dialog that says plaintext will be in shared storage. */
  isPlaintextConfirmed?: boolean;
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

/**
 * The only function that puts bytes into a location. It reads the source itself to keep plaintext
 * out of shared storage, and it writes atomically. The caller holds the storage lock.
 */
export async function writeToLocation(
  { cryptoProvider, fileStore }: Pick<Services, 'cryptoProvider' | 'fileStore'>,
  { sourcePath, targetPath, location, overwrite, modifiedAt, isPlaintextConfirmed }: LocationWrite,
): Promise<FileProperties & StatFields> {
  const properties = await guardPlaintext(
    fileStore,
    { path: sourcePath, name: getBaseName(targetPath) },
    { isPlaintextAllowed: location === 'private' || isPlaintextConfirmed === true },
  );

  const directoryPath = getParentPath(targetPath);
  await fileStore.createDirectory(directoryPath);
  const stat = await fileStore.copyFileAtomically(sourcePath, targetPath, {
    temporaryPath: joinPath(directoryPath, TEMPORARY_NAME_PREFIX + cryptoProvider.createUuid()),
    overwrite,
    modifiedAtMs: modifiedAt === undefined ? undefined : Date.parse(modifiedAt),
  });
  return { ...properties, ...getStatFields(stat) };
}
