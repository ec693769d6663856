import {
  readCoveredFilePages,
  type CoveredDirectory,
  type CoveredFile,
} from '@/database/backup/coverage';
import type { FileEntry } from '@/types/files';
import { throwIfCanceled } from '@/utils/errors';
import { getParentPath } from '@/utils/paths';

import type { StorageDependencies } from '../Services';
import { getEntryObject, type ManifestFile } from './manifestFormat';

type Dependencies = Pick<StorageDependencies, 'database' | 'fileStore'>;

// Among files with equal bytes, an entry takes the one at its path, then one in its directory.
const MATCH_RULES: ((entry: ManifestFile, file: CoveredFile) => boolean)[] = [
  (entry, file) => entry.path === file.manifestPath,
  (entry, file) => getParentPath(entry.path) === getParentPath(file.manifestPath),
  () => true,
];

/** A damaged file keeps its recorded hash, so only that of an unchanged file is trusted. */
async function findActualSha256({ fileStore }: Dependencies, file: CoveredFile) {
  if (file.isBackedUp && file.sigStatus !== 'invalid') return file.sha256;
  // An unreadable file is no copy of anything.
  return fileStore.computeSha256(file.path).catch(() => null);
}

async function groupFilesByHash(
  dependencies: Dependencies,
  directories: CoveredDirectory[],
  sizes: Set<number>,
  signal: AbortSignal,
): Promise<Map<string | null, CoveredFile[]>> {
  const filesByHash = new Map<string | null, CoveredFile[]>();
  for await (const files of readCoveredFilePages(dependencies.database, directories)) {
    for (const file of files.filter(({ sizeBytes }) => sizes.has(sizeBytes))) {
      throwIfCanceled(signal);
      const sha256 = await findActualSha256(dependencies, file);
      const group = filesByHash.get(sha256) ?? [];
      // A file that is named by its hash is an object of a backup that lies inside a location.
      if (file.name !== sha256) group.push(file);
      filesByHash.set(sha256, group);
    }
  }
  return filesByHash;
}

/**
 * Maps each entry to a stored file with its bytes, whatever name and directory that file has now.
 * A file stands for one entry only, so duplicates in a backup are all restored.
 */
export async function matchStoredFiles(
  dependencies: Dependencies,
  entries: ManifestFile[],
  directories: CoveredDirectory[],
  signal: AbortSignal,
): Promise<Map<ManifestFile, FileEntry>> {
  const sizes = entries.flatMap((entry) => [
    entry.sizeBytes,
    getEntryObject(entry).objectSizeBytes,
  ]);
  const filesByHash = await groupFilesByHash(dependencies, directories, new Set(sizes), signal);
  const storedFiles = new Map<ManifestFile, FileEntry>();

  for (const isMatch of MATCH_RULES) {
    const takeFile = (entry: ManifestFile, sha256: string) => {
      const files = filesByHash.get(sha256) ?? [];
      const index = files.findIndex((file) => isMatch(entry, file));
      return index < 0 ? undefined : files.splice(index, 1)[0];
    };
    for (const entry of entries.filter((candidate) => !storedFiles.has(candidate))) {
      const file =
        takeFile(entry, entry.sha256) ?? takeFile(entry, getEntryObject(entry).objectSha256);
      if (file) storedFiles.set(entry, file);
    }
  }
  return storedFiles;
}
