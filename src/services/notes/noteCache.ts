import { Buffer } from 'buffer';
import { z } from 'zod/v3';

import { findCacheEntryId } from '@/database/cacheEntries';
import type { FileEntry } from '@/types/files';
import { parseJson } from '@/utils/json';

import { listSignatures } from '../files/attachments';
import { refreshFile } from '../scan/reconcileFiles';
import type { CryptoDependencies } from '../Services';
import type { FileBytes } from '../verification/fileContent';

export type NoteContent = Omit<FileBytes, 'contentType'>;

/** A decryption result, and the hash of the stored bytes that gave it. */
const cacheEntrySchema = z.object({
  sha256: z.string(),
  contentBase64: z.string(),
  signature: z.object({ status: z.enum(['valid', 'none']), signerKeyId: z.nullable(z.string()) }),
  encryption: z.enum(['strong', 'weak']),
  innerFileName: z.string(),
});

/** A `.sig` file or a key import can change any other signature status while the note stays as is. */
async function isCacheable(dependencies: CryptoDependencies, file: FileEntry): Promise<boolean> {
  return (
    dependencies.settingsStore.getSettings().noteCache &&
    file.encrypted &&
    file.isSingleMessage &&
    file.kind === 'note' &&
    (file.sigStatus === 'valid' || file.sigStatus === 'none') &&
    (await listSignatures(dependencies, file)).length === 0
  );
}

export async function readCachedNote(
  dependencies: CryptoDependencies,
  fileId: string,
): Promise<NoteContent | null> {
  const { database, encryptedCache, fileStore } = dependencies;
  const file = await refreshFile(dependencies, fileId);
  if (!(await isCacheable(dependencies, file))) return null;
  const entryId = await findCacheEntryId(database, fileId, 'note');
  const entryBytes = entryId === null ? null : await encryptedCache.readEntry('note', entryId);
  if (!entryBytes) return null;
  const entry = cacheEntrySchema.safeParse(parseJson(Buffer.from(entryBytes).toString())).data;

  // An outside change can keep the size and the modification time, so the hash is compared.
  if (entry?.sha256 !== (await fileStore.computeSha256(file.path))) return null;
  const { sha256, contentBase64, ...decryption } = entry;
  const bytes = Buffer.from(contentBase64, 'base64');
  return { file, bytes, actualSha256: sha256, decryption: { ...decryption, bytes } };
}

export async function writeCachedNote(
  dependencies: CryptoDependencies,
  { file, decryption, actualSha256 }: NoteContent,
): Promise<void> {
  if (!decryption || !(await isCacheable(dependencies, file))) return;
  const { bytes, ...result } = decryption;
  const contentBase64 = Buffer.from(bytes).toString('base64');
  const entry = JSON.stringify({ ...result, sha256: actualSha256, contentBase64 });
  await dependencies.encryptedCache.writeEntry('note', file.id, Buffer.from(entry));
}
