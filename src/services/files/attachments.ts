import type { Database } from '@/database/Database';
import { findFilesByName } from '@/database/files/fileLookups';
import { readMessageHeader } from '@/security/packets/messageHeader';
import type { FileEntry } from '@/types/files';
import {
  getAnyNoteTargetName,
  getArmoredSignatureName,
  getNoteNames,
  getSignatureNames,
  isSignatureName,
  mapAttachmentNames,
  SIGNATURE_SUFFIX,
} from '@/utils/attachmentNames';
import { ignoreErrorCodes } from '@/utils/errors';
import { getEncryptedFileName, getInnerFileName } from '@/utils/fileNames';
import { foldCase } from '@/utils/text';

import type { Services } from '../Services';

type Dependencies = Pick<Services, 'database' | 'fileStore'>;

export function listNotes(database: Database, file: FileEntry): Promise<FileEntry[]> {
  return findFilesByName(database, file.directoryId, getNoteNames(file.name));
}

/** `gpg -ab` gives the signature of `a.jpg` the name of its ciphertext, so the content decides. */
async function isDetachedSignature({ fileStore }: Dependencies, file: FileEntry): Promise<boolean> {
  if (file.encrypted || file.containsPlaintext) return false;
  const header = await ignoreErrorCodes(readMessageHeader(fileStore, file.path), 'fileNotFound');
  return header?.type === 'detachedSignature';
}

/**
 * `a.jpg.sig` belongs to `a.jpg` where that exists, and otherwise to `a.jpg.asc`. Without
 * `a.jpg.sig`, a signature named `a.jpg.asc` belongs to `a.jpg`.
 */
export async function listSignatures(
  dependencies: Dependencies,
  file: FileEntry,
): Promise<FileEntry[]> {
  const { database } = dependencies;
  const { directoryId, name } = file;
  const [storedBytesName, contentName] = getSignatureNames(name);
  const [plaintextFile] = await findFilesByName(database, directoryId, [getInnerFileName(name)]);
  const names = plaintextFile ? [storedBytesName] : [storedBytesName, contentName];
  const files = await findFilesByName(database, directoryId, [
    ...names,
    getArmoredSignatureName(name),
  ]);
  const signatures = files.filter((entry) => isSignatureName(entry.name));
  const armoredFile = files.find((entry) => !isSignatureName(entry.name));
  const isArmoredFileAttached =
    armoredFile &&
    signatures.every((entry) => foldCase(entry.name) !== foldCase(storedBytesName)) &&
    (await isDetachedSignature(dependencies, armoredFile));
  return isArmoredFileAttached ? [armoredFile, ...signatures] : signatures;
}

/** Lists the signatures to delete with `file`. `a.jpg.sig` outlives `a.jpg` if `a.jpg.asc` exists. */
export async function listUnsharedSignatures(
  dependencies: Dependencies,
  file: FileEntry,
): Promise<FileEntry[]> {
  const signatures = await listSignatures(dependencies, file);
  if (signatures.length === 0) return [];
  const encryptedNames = [true, false].map((armor) => getEncryptedFileName(file.name, armor));
  const copies = await findFilesByName(dependencies.database, file.directoryId, encryptedNames);
  return copies.length > 0 ? signatures.filter(({ name }) => !isSignatureName(name)) : signatures;
}

export async function listAttachments(
  dependencies: Dependencies,
  file: FileEntry,
): Promise<FileEntry[]> {
  const notes = await listNotes(dependencies.database, file);
  return [...notes, ...(await listSignatures(dependencies, file))];
}

/** Finds the file that the detached signature `signatureFile` covers: `<name>` or its ciphertext. */
export async function findSignedFile(
  dependencies: Dependencies,
  signatureFile: FileEntry,
): Promise<FileEntry | null> {
  const { database } = dependencies;
  const { directoryId, name } = signatureFile;
  if (!isSignatureName(name)) {
    if (!(await isDetachedSignature(dependencies, signatureFile))) return null;
    const [file] = await findFilesByName(database, directoryId, [getInnerFileName(name)]);
    const signatures = file ? await listSignatures(dependencies, file) : [];
    return file && signatures.some(({ id }) => id === signatureFile.id) ? file : null;
  }
  const signedName = name.slice(0, -SIGNATURE_SUFFIX.length);
  for (const extension of ['', '.asc', '.gpg', '.pgp']) {
    const [file] = await findFilesByName(database, directoryId, [signedName + extension]);
    if (file) return file;
  }
  return null;
}

/** Orders `items` so that every note and signature follows the file that it may belong to. */
export function sortTargetsFirst<Item extends { name: string }>(items: Item[]): Item[] {
  const getRank = ({ name }: Item) => {
    if (isSignatureName(name)) return 2;
    return getAnyNoteTargetName(name) === null ? 0 : 1;
  };
  return [0, 1, 2].flatMap((rank) => items.filter((item) => getRank(item) === rank));
}

/**
 * Keeps groups together while files are added to one directory in `sortTargetsFirst` order: when a
 * file is stored under another name, its notes and signatures get the matching names.
 */
export class AttachmentNameMap {
  private readonly storedNames = new Map<string, string | undefined>();

  recordStoredName(originalName: string, storedName: string): void {
    for (const [oldName, newName] of mapAttachmentNames(originalName, storedName)) {
      this.storedNames.set(oldName, newName);
    }
  }

  resolveName(originalName: string): string {
    return this.storedNames.get(foldCase(originalName)) ?? originalName;
  }
}
