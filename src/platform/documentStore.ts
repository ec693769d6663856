import type { DirectoryAccess, DocumentStore, ExternalItem } from '@/types/documents';
import { AppError } from '@/utils/errors';

import { documentModule } from '../../modules/app-storage';
import { createExternalFile, findMetadata } from './externalFiles';
import { mapStorageErrors } from './nativeErrors';

/** ContentResolver also opens `file:` URIs, which could name the app's private files. */
async function accessDocument<T>(uri: string, operation: () => Promise<T>): Promise<T> {
  if (!uri.startsWith('content://')) {
    throw new AppError('storageFailed', `uri must have the scheme content (uri=${uri})`);
  }
  return mapStorageErrors(operation);
}

async function listChildren(directoryUri: string): Promise<ExternalItem[]> {
  const children = await documentModule.listDirectory(directoryUri);
  return children.map(({ uri, isDirectory, ...metadata }) => ({
    ...createExternalFile(uri, metadata),
    isDirectory,
  }));
}

/** Android's storage provider can throw FileNotFoundException after a rename that succeeded. */
async function renameChild(uri: string, name: string, directoryUri: string): Promise<string> {
  try {
    return await documentModule.renameDocument(uri, name);
  } catch (error) {
    if (await findMetadata(uri)) throw error;
    const renamedChild = (await listChildren(directoryUri)).find((child) => child.name === name);
    if (!renamedChild) throw error;
    return renamedChild.uri;
  }
}

async function checkAccess(directoryUri: string): Promise<DirectoryAccess> {
  if (!(await documentModule.hasPersistedGrant(directoryUri))) return 'revoked';
  return (await findMetadata(directoryUri)) ? 'available' : 'missing';
}

export const documentStore: DocumentStore = {
  copyToPath: (uri, targetPath) =>
    accessDocument(uri, () => documentModule.copyToPath(uri, targetPath)),
  copyFromPath: (sourcePath, uri) =>
    accessDocument(uri, () => documentModule.copyFromPath(sourcePath, uri)),
  listDirectory: (uri) => accessDocument(uri, () => listChildren(uri)),
  createFile: (uri, name) => accessDocument(uri, () => documentModule.createFile(uri, name)),
  createDirectory: (uri, name) =>
    accessDocument(uri, () => documentModule.createDirectory(uri, name)),
  renameDocument: (uri, name, directoryUri) =>
    accessDocument(uri, () => renameChild(uri, name, directoryUri)),
  deleteDocument: (uri) => accessDocument(uri, () => documentModule.deleteDocument(uri)),
  computeSha256: (uri) => accessDocument(uri, () => documentModule.computeSha256(uri)),
  getDirectoryAccess: (uri) => accessDocument(uri, () => checkAccess(uri)),
};
