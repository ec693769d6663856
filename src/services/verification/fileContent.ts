import { detectContentType, type ContentType } from '@/utils/contentTypes';
import { AppError } from '@/utils/errors';

import { readContentType } from '../files/readContentType';
import type { CryptoDependencies } from '../Services';
import { checkFile, type FileCheck, type OpenOptions } from './checkFile';
import { recordVerification } from './recordVerification';

export interface FileContent extends FileCheck {
  /** A working file, or the stored file itself when `decryption` is null. */
  contentPath: string;
  contentType: ContentType;
}

export interface FileBytes extends FileCheck {
  bytes: Uint8Array;
  contentType: ContentType;
}

/**
 * Decrypts and verifies a stored file and gives `operation` its content, which is deleted afterwards.
 * If a purge interrupts `operation`, it runs again.
 */
export function withFileContent<Result>(
  dependencies: CryptoDependencies,
  fileId: string,
  operation: (content: FileContent) => Promise<Result>,
  options?: OpenOptions,
): Promise<Result> {
  const { fileStore, plaintextStore } = dependencies;
  return plaintextStore.withWorkingFile(async (outputPath) => {
    const check = await checkFile(dependencies, fileId, { outputPath }, options);
    plaintextStore.assertPlaintextAllowed();
    const contentPath = check.decryption ? outputPath : check.file.path;
    const contentType = await readContentType(fileStore, contentPath, check.file.name);
    const file = await recordContentKind(dependencies, check, contentType);
    return operation({ ...check, file, contentPath, contentType });
  });
}

/** Decrypts and verifies a stored file into memory. Larger content rejects with `contentTooLarge`. */
export function readFileBytes(
  dependencies: CryptoDependencies,
  fileId: string,
  maxOutputBytes: number,
  options?: OpenOptions,
): Promise<FileBytes> {
  const { fileStore, plaintextStore } = dependencies;
  return plaintextStore.runRepeatable(async () => {
    const check = await checkFile(dependencies, fileId, { maxOutputBytes }, options);
    plaintextStore.assertPlaintextAllowed();
    const { path, name, sizeBytes } = check.file;
    if (!check.decryption && sizeBytes > maxOutputBytes) {
      throw new AppError('contentTooLarge', `sizeBytes=${sizeBytes} exceeds ${maxOutputBytes}`);
    }
    const bytes = check.decryption?.bytes ?? (await fileStore.readBytes(path));
    const contentType = detectContentType(bytes, name);
    const file = await recordContentKind(dependencies, check, contentType);
    return { ...check, file, bytes, contentType };
  });
}

/** Guards every operation that would sign, re-encrypt or send checked content. */
export function assertNotInvalid({ file }: Pick<FileCheck, 'file'>): void {
  if (file.sigStatus === 'invalid') {
    throw new AppError('fileInvalid', `sigStatus is invalid (path=${file.path})`);
  }
}

/** Replaces the kind that the name of an encrypted file suggested with the kind of its content. */
async function recordContentKind(
  dependencies: CryptoDependencies,
  { file, decryption }: FileCheck,
  { kind }: ContentType,
) {
  return decryption ? recordVerification(dependencies, file, { kind }) : file;
}
