import { getDirectory } from '@/database/directories';
import type { DirectoryEntry, FileSelection } from '@/types/files';
import { getDisplayName } from '@/utils/attachmentNames';
import { throwIfCanceled } from '@/utils/errors';
import { getIsoTime } from '@/utils/getIsoTime';
import { joinPath } from '@/utils/paths';
import { getSelectionDirectoryId, getSingleDirectory, getSingleFile } from '@/utils/selection';
import { sumSizeBytes } from '@/utils/sumSizeBytes';

import { runBatch, type BatchFailure, type TaskControl } from '../batch/runBatch';
import { sortTargetsFirst } from '../files/attachments';
import { createUniquePathResolver } from '../files/createUniquePathResolver';
import { expandSelection, type SelectedFile } from '../files/expandSelection';
import { getFileSize } from '../files/getFileSize';
import type { CryptoDependencies } from '../Services';
import { assertFileFits } from '../storage/freeSpace';
import { storeContent, type StoredContent } from '../transfer/storeContent';
import { assertIntact } from '../verification/assertIntact';
import { writeZip, type ZipInput } from './zip/writeZip';
import { assertEntryCount, assertZipSize } from './zip/zipLimits';

interface ArchiveResult {
  /** Null if no file could be read. With `wasPlaintext`, the whole archive is encrypted. */
  archive: StoredContent | null;
  /** The files that the archive lacks. */
  failures: BatchFailure<SelectedFile>[];
}

function getArchiveStem(selection: FileSelection, parent: DirectoryEntry): string {
  const file = getSingleFile(selection);
  if (file) return getDisplayName(file.name);
  const directory = getSingleDirectory(selection) ?? parent;
  return directory.parentId === null ? 'Archive' : directory.name;
}

function listFileInputs(
  dependencies: CryptoDependencies,
  files: SelectedFile[],
  { signal }: TaskControl,
) {
  const resolveEntryPath = createUniquePathResolver();
  async function createInput(file: SelectedFile): Promise<ZipInput> {
    // Unzipping records a new hash, so an archive would hide that `file` was changed.
    await assertIntact(dependencies, file.id);
    return {
      path: resolveEntryPath(file, file.directoryId),
      modifiedAt: file.modifiedAt,
      sizeBytes: await getFileSize(dependencies.fileStore, file.path),
      withSource: (copySource) => copySource(file.path),
    };
  }
  return runBatch(sortTargetsFirst(files), createInput, { signal });
}

/** Zips the stored bytes of `selection`, with its notes and signatures, into a file beside it. */
export async function createArchive(
  dependencies: CryptoDependencies,
  selection: FileSelection,
  control: TaskControl = {},
): Promise<ArchiveResult> {
  const { clock, database, fileStore, plaintextStore } = dependencies;
  const directoryId = getSelectionDirectoryId(selection);
  const name = `${getArchiveStem(selection, await getDirectory(database, directoryId))}.zip`;
  const { files, directoryPaths } = await expandSelection(dependencies, selection, {
    includeAttachments: true,
    signal: control.signal,
  });
  assertEntryCount(files.length + directoryPaths.length);
  assertZipSize(sumSizeBytes(files));
  await assertFileFits(dependencies, directoryId, sumSizeBytes(files));

  const { results: fileInputs, failures } = await listFileInputs(dependencies, files, control);
  throwIfCanceled(control.signal);
  if (fileInputs.length === 0 && failures.length > 0) return { archive: null, failures };

  const modifiedAt = getIsoTime(clock);
  const entryPaths = new Set(directoryPaths.map((names) => `${joinPath(...names)}/`));
  const directoryInputs = [...entryPaths].map((path) => ({ path, modifiedAt, sizeBytes: 0 }));
  // A working file, because only the finished archive shows whether it holds plaintext.
  const archive = await plaintextStore.withWorkingFile(async (sourcePath) => {
    await writeZip(fileStore, [...directoryInputs, ...fileInputs], sourcePath, control);
    return storeContent(dependencies, { sourcePath, directoryId, name });
  });
  return { archive, failures };
}
