import type { Services } from '@/services/Services';
import type { DocumentStore, ExternalFile } from '@/types/documents';
import type { FileEntry } from '@/types/files';
import { AppError, ignoreFailure, OperationCanceled } from '@/utils/errors';

import { withStagingFile } from '../files/staging';
import { guardExport, type ConfirmPlaintext } from './guardExport';

type Dependencies = Pick<
  Services,
  'cryptoProvider' | 'documentStore' | 'fileStore' | 'storagePaths'
>;

export const PARTIAL_EXPORT_NAME = 'Unfinished copy.partial';

/** The caller has the user confirm the export of each source with `containsPlaintext`. */
export interface ExportSource extends Pick<FileEntry, 'path' | 'name' | 'containsPlaintext'> {
  /** The directories between the picked directory and the file. */
  directoryNames?: string[];
}

/** A local `path` with the name and the external directory that its copy gets. */
export interface ExportItem extends ExportSource {
  directoryUri: string;
}

/** Returns null if the document cannot be read. */
function findSha256(documentStore: DocumentStore, uri: string): Promise<string | null> {
  return documentStore.computeSha256(uri).catch(() => null);
}

function truncateDocument(dependencies: Dependencies, uri: string): Promise<void> {
  return withStagingFile(dependencies, async (emptyPath) => {
    await dependencies.fileStore.writeBytes(emptyPath, new Uint8Array());
    await dependencies.documentStore.copyFromPath(emptyPath, uri);
  });
}

/** On a removed drive, or if the provider cannot delete, it rejects with `exportIncomplete`. */
async function deletePartialDocument(dependencies: Dependencies, uri: string, cause: unknown) {
  try {
    await dependencies.documentStore.deleteDocument(uri);
  } catch {
    await ignoreFailure(truncateDocument(dependencies, uri));
    throw new AppError('exportIncomplete', `partial document remains (uri=${uri})`, { cause });
  }
}

/**
 * Writes a document that has its final name. A provider's write is not atomic, so a failure deletes
 * the document, unless it still has the content that was to be overwritten.
 */
async function writeDocument(
  dependencies: Dependencies,
  sourcePath: string,
  { uri, sizeBytes }: Pick<ExternalFile, 'uri' | 'sizeBytes'>,
): Promise<void> {
  const { documentStore } = dependencies;
  const previousSha256 = sizeBytes === 0 ? null : await findSha256(documentStore, uri);
  try {
    await documentStore.copyFromPath(sourcePath, uri);
  } catch (error) {
    const isUnchanged =
      previousSha256 !== null && previousSha256 === (await findSha256(documentStore, uri));
    if (!isUnchanged) await deletePartialDocument(dependencies, uri, error);
    throw error;
  }
}

/**
 * Copies the stored bytes to a document that the user creates or chooses in the system picker. It
 * is written in place, because the grant does not cover its directory.
 */
export async function exportToSaveTarget(
  dependencies: Dependencies & Pick<Services, 'systemPicker'>,
  source: ExportSource,
  confirmPlaintext?: ConfirmPlaintext,
): Promise<void> {
  const { documentStore, fileStore, systemPicker } = dependencies;
  const target = await systemPicker.pickSaveTarget(source.name);
  if (target === null) throw new OperationCanceled();
  try {
    await guardExport(fileStore, source, confirmPlaintext);
  } catch (error) {
    if (target.sizeBytes === 0) await ignoreFailure(documentStore.deleteDocument(target.uri));
    throw error;
  }
  await writeDocument(dependencies, source.path, target);
}

/** The copy gets its name only when it is complete, unless the provider cannot rename. */
export async function exportToDirectory(
  dependencies: Dependencies,
  item: ExportItem,
  confirmPlaintext?: ConfirmPlaintext,
): Promise<void> {
  const { documentStore, fileStore } = dependencies;
  const { directoryUri, name, path } = item;
  const containsPlaintext = await guardExport(fileStore, item, confirmPlaintext);
  const temporaryUri = await documentStore.createFile(directoryUri, PARTIAL_EXPORT_NAME);
  try {
    await documentStore.copyFromPath(path, temporaryUri);
  } catch (error) {
    // A removed drive fails the deletion too, and the first error names the cause.
    await ignoreFailure(documentStore.deleteDocument(temporaryUri));
    throw error;
  }
  try {
    await documentStore.renameDocument(temporaryUri, name, directoryUri);
  } catch {
    await ignoreFailure(documentStore.deleteDocument(temporaryUri));
    // Another app may have changed the source during the first copy.
    await guardExport(fileStore, { ...item, containsPlaintext }, confirmPlaintext);
    const uri = await documentStore.createFile(directoryUri, name);
    await writeDocument(dependencies, path, { uri, sizeBytes: 0 });
  }
}
