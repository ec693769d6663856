import type { ExternalFile } from '@/types/documents';

import { type DocumentMetadata, documentModule } from '../../modules/app-storage';

const FALLBACK_NAME = 'Untitled';

/** Some providers report an unknown size as -1. */
export function normalizeSize(sizeBytes: number | null | undefined): number | null {
  return typeof sizeBytes === 'number' && sizeBytes >= 0 ? sizeBytes : null;
}

export function createExternalFile(uri: string, metadata: Partial<DocumentMetadata>): ExternalFile {
  const { encodedName, sizeBytes } = metadata;
  return {
    uri,
    name: encodedName ? decodeURIComponent(encodedName) : FALLBACK_NAME,
    sizeBytes: normalizeSize(sizeBytes),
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
