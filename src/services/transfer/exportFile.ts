import type { Services } from '@/services/Services';
import type { DocumentStore } from '@/types/documents';
import type { FileEntry } from '@/types/files';
import { OperationCanceled } from '@/utils/errors';

export interface ExportSource extends Pick<FileEntry, 'path' | 'name' | 'containsPlaintext'> {
  /** The directories between the picked directory and the file. */
  directoryNames?: string[];
}

/** A local `path` with the name and the external directory that its copy gets. */
export interface ExportItem {
  path: string;
  name: string;
  directoryUri: string;
}

/** A provider's write is not atomic, so a failure deletes the partial document. */
async function writeDocument(
  documentStore: DocumentStore,
  path: string,
  uri: string,
): Promise<void> {
  try {
    await documentStore.copyFromPath(path, uri);
  } catch (error) {
    // A removed drive fails the deletion too, and the first error names the cause.
    await Promise.allSettled([documentStore.deleteDocument(uri)]);
    throw error;
  }
}

/** Copies the stored bytes to a document that the user creates in the system picker. */
export async function exportToSaveTarget(
  { documentStore, systemPicker }: Pick<Services, 'documentStore' | 'systemPicker'>,
  { path, name }: ExportSource,
): Promise<void> {
  const uri = await systemPicker.pickSaveTarget(name);
  if (uri === null) throw new OperationCanceled();
  await writeDocument(documentStore, path, uri);
}

export async function exportToDirectory(
  { documentStore }: Pick<Services, 'documentStore'>,
  { path, name, directoryUri }: ExportItem,
): Promise<void> {
  await writeDocument(documentStore, path, await documentStore.createFile(directoryUri, name));
}
