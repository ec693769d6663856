import { getEncryptedFileName, getInnerFileName, parseFileName } from './fileNames';
import { foldCase } from './text';

// Notes and signatures attach by file name alone, so attachments survive the loss of the index.

/** The target name in a directory's note, which is stored inside the directory. */
export const DIRECTORY_NOTE_TARGET = 'Folder';
export const NOTE_SUFFIX = '.note.txt';
export const SIGNATURE_SUFFIX = '.sig';

const ATTACHED_NOTE_NAME = /^(.+)\.note\.txt\.(asc|gpg)$/i;
const SAVED_SIGNATURE_SUFFIX = /(\.(sign?|asc|gpg|pgp)|\.sig\.(asc|gpg|pgp))(\.txt)?$/i;

export function getNoteNames(targetName: string): string[] {
  return [`${targetName}${NOTE_SUFFIX}.asc`, `${targetName}${NOTE_SUFFIX}.gpg`];
}

/** Returns the name that the note `name` is attached to, or null if it is not an attached note. */
export function getNoteTargetName(name: string): string | null {
  return ATTACHED_NOTE_NAME.exec(name)?.[1] ?? null;
}

/** Like `getNoteTargetName`, but `name` may lack `.asc` or `.gpg`. */
export function getAnyNoteTargetName(name: string): string | null {
  return getNoteTargetName(name) ?? getNoteTargetName(getEncryptedFileName(name, true));
}

export function isSignatureName(name: string): boolean {
  return foldCase(name).endsWith(SIGNATURE_SUFFIX);
}

/** Returns the name that `gpg -ab` gives the signature of `targetName`. */
export function getArmoredSignatureName(targetName: string): string {
  return `${targetName}.asc`;
}

/** Returns `a.jpg.sig` for the signature `a.jpg.asc`, whose name the ciphertext of `a.jpg` needs. */
export function normalizeSignatureName(name: string): string {
  return name.replace(SAVED_SIGNATURE_SUFFIX, '') + SIGNATURE_SUFFIX;
}

export function isDirectoryNoteName(name: string): boolean {
  return getNoteNames(DIRECTORY_NOTE_TARGET).map(foldCase).includes(foldCase(name));
}

/** Returns the names of the signatures over the stored bytes and over the decrypted content. */
export function getSignatureNames(targetName: string): [string, string] {
  return [targetName + SIGNATURE_SUFFIX, getInnerFileName(targetName) + SIGNATURE_SUFFIX];
}

/** Includes the name of a note that is not encrypted yet, as in a ZIP that Send made. */
export function getAttachmentNames(targetName: string): string[] {
  return [targetName + NOTE_SUFFIX, ...getNoteNames(targetName), ...getSignatureNames(targetName)];
}

/** Maps each case-folded attachment name of `oldTargetName` to its name for `newTargetName`. */
export function mapAttachmentNames(
  oldTargetName: string,
  newTargetName: string,
): Map<string, string | undefined> {
  const newNames = getAttachmentNames(newTargetName);
  return new Map(
    getAttachmentNames(oldTargetName).map((oldName, index) => [foldCase(oldName), newNames[index]]),
  );
}

/** Returns the name that the note or signature `name` needs once its target is renamed. */
export function getNewAttachmentName(
  name: string,
  oldTargetName: string,
  newTargetName: string,
): string {
  // Only the `.sig` name is reserved for the signature of `newTargetName`.
  if (foldCase(name) === foldCase(getArmoredSignatureName(oldTargetName))) {
    return newTargetName + SIGNATURE_SUFFIX;
  }
  return mapAttachmentNames(oldTargetName, newTargetName).get(foldCase(name)) ?? name;
}

/** Returns the name that users see: `Receipt`, `Receipt note` or `Receipt signature`. */
export function getDisplayName(name: string): string {
  const noteTargetName = getNoteTargetName(name);
  if (noteTargetName !== null) return `${parseFileName(noteTargetName).stem} note`;
  const { stem, innerExtension } = parseFileName(name);
  const isSignature = foldCase(innerExtension) === SIGNATURE_SUFFIX;
  return isSignature ? `${parseFileName(stem).stem} signature` : stem;
}
