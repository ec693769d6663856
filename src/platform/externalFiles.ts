import type { ExternalFile } from '@/types/documents';

import { type DocumentMetadata, documentModule } from '../../modules/app-storage';

const FALLBACK_NAME = 'Untitled';

export function createExternalFile(uri: string, metadata: Partial<DocumentMetadata>): ExternalFile {
  const { name, sizeBytes = null } = metadata;
  return {
    uri,
    name: name || FALLBACK_NAME,
    sizeBytes: sizeBytes !== null && sizeBytes >= 0 ? sizeBytes : null,
  };
}

/** Returns null for an unavailable document: providers either return no row for it or throw. */
export function findMetadata(uri: string): Promise<DocumentMetadata | null> {
  return documentModule.getMetadata(uri).catch(() => null);
}

/** Never rejects: a document without metadata may be readable, and reading reports any failure. */
export async function queryExternalFile(uri: string): Promise<ExternalFile> {
  return createExternalFile(uri, (await findMetadata(uri)) ?? {});
}
