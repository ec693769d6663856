import type { Database } from '@/database/Database';
import { findFilesByName } from '@/database/files/fileLookups';
import type { FileEntry } from '@/types/files';
import {
  getAnyNoteTargetName,
  getNoteNames,
  getSignatureNames,
  isSignatureName,
  mapAttachmentNames,
  SIGNATURE_SUFFIX,
} from '@/utils/attachmentNames';
import { getEncryptedFileName, getInnerFileName } from '@/utils/fileNames';
import { foldCase } from '@/utils/text';

export function listNotes(database: Database, file: FileEntry): Promise<FileEntry[]> {
  return findFilesByName(database, file.directoryId, getNoteNames(file.name));
}

/** `a.jpg.sig` belongs to `a.jpg` where that exists, and otherwise to `a.jpg.asc`. */
export async function listSignatures(database: Database, file: FileEntry): Promise<FileEntry[]> {
  const { directoryId, name } = file;
  const [storedBytesName, contentName] = getSignatureNames(name);
  const [plaintextFile] = await findFilesByName(database, directoryId, [getInnerFileName(name)]);
  const names = plaintextFile ? [storedBytesName] : [storedBytesName, contentName];
  return findFilesByName(database, directoryId, names);
}

/** Lists the signatures to delete with `file`. `a.jpg.sig` outlives `a.jpg` if `a.jpg.asc` exists. */
export async function listUnsharedSignatures(
  database: Database,
  file: FileEntry,
): Promise<FileEntry[]> {
  const signatures = await listSignatures(database, file);
  if (signatures.length === 0) return [];
  const encryptedNames = [true, false].map((armor) => getEncryptedFileName(file.name, armor));
  const encryptedCopies = await findFilesByName(database, file.directoryId, encryptedNames);
  return encryptedCopies.length > 0 ? [] : signatures;
}

export async function listAttachments(database: Database, file: FileEntry): Promise<FileEntry[]> {
  return [...(await listNotes(database, file)), ...(await listSignatures(database, file))];
}

/** Finds the file that the detached signature `<name>.sig` covers: `<name>` or its ciphertext. */
export async function findSignedFile(
  database: Database,
  { directoryId, name }: FileEntry,
): Promise<FileEntry | null> {
  if (!isSignatureName(name)) return null;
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
