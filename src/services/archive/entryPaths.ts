import type { ErrorCode } from '@/constants/errorMessages';
import { MAX_DIRECTORY_DEPTH } from '@/constants/limits';

// Some Windows tools write `\` as the separator.
const SEPARATOR = /[/\\]/;
const ABSOLUTE_PATH = /^([a-z]:)?[/\\]/i;

/** Returns the segments of the entry name `rawName`, without empty ones and `.`. */
export function splitEntryPath(rawName: string): string[] {
  return rawName.split(SEPARATOR).filter((segment) => segment !== '' && segment !== '.');
}

export function isDirectoryPath(rawName: string): boolean {
  return SEPARATOR.test(rawName.slice(-1));
}

/** True for what macOS adds to a ZIP: `.DS_Store`, AppleDouble files and `__MACOSX`. */
export function isMacOsMetadataPath(rawName: string): boolean {
  const segments = splitEntryPath(rawName);
  const baseName = segments.at(-1) ?? '';
  if (baseName === '.DS_Store' || baseName.startsWith('._')) return true;
  return segments[0] === '__MACOSX' && isDirectoryPath(rawName);
}

/** Returns why `rawName` must not be extracted. Other faults of a name are sanitized on writing. */
export function getEntryPathError(rawName: string): ErrorCode | null {
  const segments = splitEntryPath(rawName);
  if (ABSOLUTE_PATH.test(rawName)) return 'zipEntryAbsolutePath';
  if (segments.includes('..')) return 'zipEntryParentPath';
  const depth = isDirectoryPath(rawName) ? segments.length : segments.length - 1;
  if (depth < 0) return 'zipEntryUnnamed';
  return depth > MAX_DIRECTORY_DEPTH ? 'directoryTooDeep' : null;
}
