import { Buffer } from 'buffer';

import type { ErrorCode } from '@/constants/errorMessages';
import { MAX_FILE_NAME_BYTES, MAX_NAME_LENGTH } from '@/constants/limits';

import { getAnyNoteTargetName } from './attachmentNames';
import { AppError } from './errors';
import { parseFileName, replaceStem } from './fileNames';

const RESERVED_PUNCTUATION = /[/\\:*?"<>|]/;
// Also control characters, bidirectional overrides, which can disguise an extension, and lone
// surrogates.
const FORBIDDEN_CHARACTERS =
  /[/\\:*?"<>|\u0000-\u001f\u007f-\u009f\u2028-\u202e\u2066-\u2069\ud800-\udfff]/gu;
const BLANK_NAME = /^[\s\u200b-\u200f\u2060]*$/;
const LONGEST_SUFFIX = ' (100000).xxxxx.asc.note.txt.asc';
const MAX_STEM_BYTES = MAX_FILE_NAME_BYTES - LONGEST_SUFFIX.length;
const COPY_NUMBER = / \(\d{1,6}\)$/;
const FALLBACK_STEM = 'Untitled';

/** Checks a directory name, or a file name without its extensions, that the user typed. */
export function getNameError(name: string): ErrorCode | null {
  if (BLANK_NAME.test(name)) return 'nameEmpty';
  if (RESERVED_PUNCTUATION.test(name)) return 'nameHasForbiddenCharacter';
  if (name.search(FORBIDDEN_CHARACTERS) >= 0) return 'nameHasInvisibleCharacter';
  if (name.startsWith('.')) return 'nameStartsWithDot';
  if (/[. ]$/.test(name)) return 'nameEndsWithDotOrSpace';
  if ([...name].length > MAX_NAME_LENGTH) return 'nameTooLong';
  return Buffer.byteLength(name) > MAX_STEM_BYTES ? 'nameHasTooManyBytes' : null;
}

export function assertValidName(name: string): void {
  const errorCode = getNameError(name);
  if (errorCode) throw new AppError(errorCode, `name is invalid (name=${JSON.stringify(name)})`);
}

/** Keeps a copy number, without which an attachment would name the first copy. */
function truncateStem(stem: string): string {
  const copyNumberSuffix = COPY_NUMBER.exec(stem)?.[0] ?? '';
  const characters = [...stem.replace(COPY_NUMBER, '')].slice(0, MAX_STEM_BYTES);
  while (Buffer.byteLength(characters.join('')) > MAX_STEM_BYTES) characters.pop();
  return characters.join('') + copyNumberSuffix;
}

function trimTrailingDots(name: string): string {
  let length = name.length;
  while (/[.\s]/.test(name.charAt(length - 1))) length -= 1;
  return name.slice(0, length) || FALLBACK_STEM;
}

function replaceForbiddenCharacters(name: string): string {
  return trimTrailingDots(name.replace(FORBIDDEN_CHARACTERS, '_').trim()).replace(/^\./, '_');
}

/** Makes a directory name from another tool valid on Android and on Windows. */
export function sanitizeDirectoryName(name: string): string {
  return trimTrailingDots(truncateStem(replaceForbiddenCharacters(name)));
}

/** Makes a file name from another tool valid. A note or signature keeps matching its target. */
export function sanitizeFileName(name: string): string {
  const validName = replaceForbiddenCharacters(name);
  const targetName = getAnyNoteTargetName(validName) ?? validName.replace(/\.sig$/i, '');
  const attachmentSuffix = validName.slice(targetName.length);
  const stem = truncateStem(parseFileName(targetName).stem);
  const sanitizedName = trimTrailingDots(replaceStem(targetName, stem)) + attachmentSuffix;
  // Truncation can expose another suffix, which changes how the name is split.
  return sanitizedName === name ? name : sanitizeFileName(sanitizedName);
}
