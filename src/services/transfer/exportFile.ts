import type { Services } from '@/services/Services';
import type { FileEntry } from '@/types/files';
import { ignoreFailure, OperationCanceled } from '@/utils/errors';

import { guardExport, type ConfirmPlaintext } from './guardExport';

type Dependencies = Pick<Services, 'documentStore' | 'fileStore'>;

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

/**
 * A provider's write is not atomic, so a failure deletes the partial document. Returns `source` as
 * the user confirmed it.
 */
async function writeDocument(
  { documentStore, fileStore }: Dependencies,
  source: ExportSource,
  uri: string,
  confirmPlaintext?: ConfirmPlaintext,
): Promise<ExportSource> {
  try {
    const containsPlaintext = await guardExport(fileStore, source, confirmPlaintext);
    await documentStore.copyFromPath(source.path, uri);
    return { ...source, containsPlaintext };
  } catch (error) {
    // A removed drive fails the deletion too, and the first error names the cause.
    await ignoreFailure(documentStore.deleteDocument(uri));
    throw error;
  }
}

/**
 * Copies the stored bytes to a document that the user creates in the system picker. It is written
 * in place, because the grant does not cover its directory.
 */
export async function exportToSaveTarget(
  dependencies: Dependencies & Pick<Services, 'systemPicker'>,
  source: ExportSource,
  confirmPlaintext?: ConfirmPlaintext,
): Promise<void> {
  const uri = await dependencies.systemPicker.pickSaveTarget(source.name);
  if (uri === null) throw new OperationCanceled();
  await writeDocument(dependencies, source, uri, confirmPlaintext);
}

/** The copy gets its name only when it is complete, unless the provider cannot rename. */
export async function exportToDirectory(
  dependencies: Dependencies,
  item: ExportItem,
  confirmPlaintext?: ConfirmPlaintext,
): Promise<void> {
  const { documentStore } = dependencies;
  const { directoryUri, name } = item;
  const temporaryUri = await documentStore.createFile(directoryUri, PARTIAL_EXPORT_NAME);
  const source = await writeDocument(dependencies, item, temporaryUri, confirmPlaintext);
  try {
    await documentStore.renameDocument(temporaryUri, name, directoryUri);
  } catch {
    await ignoreFailure(documentStore.deleteDocument(temporaryUri));
    await writeDocument(dependencies, source, await documentStore.createFile(directoryUri, name));
  }
}
