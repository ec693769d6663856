import { MAX_HEADER_BYTES } from '@/constants/limits';
import type { DataInput } from '@/security/KeyService';
import type { FileEntry } from '@/types/files';
import type { SignatureResult } from '@/types/keys';
import { SIGNATURE_SUFFIX } from '@/utils/attachmentNames';
import { foldCase } from '@/utils/text';

import { listSignatures } from '../files/attachments';
import type { Services } from '../Services';

export interface DetachedSignature extends SignatureResult {
  signatureFile: FileEntry;
}

export function isSignatureName(name: string): boolean {
  return foldCase(name).endsWith(SIGNATURE_SUFFIX);
}

/** Verifies each `.sig` of `file`. One over the decrypted content is skipped if `content` is null. */
export async function verifyDetachedSignatures(
  { database, fileStore, keyService }: Pick<Services, 'database' | 'fileStore' | 'keyService'>,
  file: FileEntry,
  content: DataInput | null,
): Promise<DetachedSignature[]> {
  const signatures: DetachedSignature[] = [];
  for (const signatureFile of await listSignatures(database, file)) {
    const { name, path } = signatureFile;
    const coversStoredBytes = foldCase(name) === foldCase(file.name + SIGNATURE_SUFFIX);
    const input = coversStoredBytes ? { path: file.path } : content;
    if (!input) continue;
    const signature = await fileStore.readBytes(path, { offset: 0, length: MAX_HEADER_BYTES });
    const request = { input, signature, allowPrompt: false };
    signatures.push({ ...(await keyService.verifyDetachedSignature(request)), signatureFile });
  }
  return signatures;
}
