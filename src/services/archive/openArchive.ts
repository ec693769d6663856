import type { ErrorCode } from '@/constants/errorMessages';
import { AppError } from '@/utils/errors';

import { type ByteSource, openFileSource } from '../files/byteSource';
import type { CryptoDependencies } from '../Services';
import type { OpenOptions } from '../verification/checkFile';
import { withFileContent, type FileContent } from '../verification/fileContent';
import {
  getEntryPathError,
  isDirectoryPath,
  isMacOsMetadataPath,
  splitEntryPath,
} from './entryPaths';
import { hasSupportedMethod } from './zip/readEntryContent';
import { readZipDirectory, type ZipEntry } from './zip/readZipDirectory';
import { assertZipSize } from './zip/zipLimits';

export interface ArchiveEntry extends ZipEntry {
  /** The position in the central directory. Names need not be unique. */
  index: number;
  /** The last segment of the path. */
  name: string;
  /** The segments before `name`. */
  directoryNames: string[];
  isDirectory: boolean;
  /** Why the entry cannot be extracted, where the central directory alone shows it. */
  errorCode: ErrorCode | null;
}

export interface OpenArchive extends FileContent {
  source: ByteSource;
  entries: ArchiveEntry[];
}

function getEntryError(entry: ZipEntry): ErrorCode | null {
  if (entry.isPasswordProtected) return 'zipPasswordProtected';
  if (entry.isSymbolicLink) return 'zipEntrySymbolicLink';
  return hasSupportedMethod(entry) ? null : 'zipEntryUnsupportedMethod';
}

function toArchiveEntry(entry: ZipEntry, index: number): ArchiveEntry {
  const segments = splitEntryPath(entry.rawName);
  return {
    ...entry,
    index,
    name: segments.at(-1) ?? '',
    directoryNames: segments.slice(0, -1),
    isDirectory: isDirectoryPath(entry.rawName),
    errorCode: getEntryPathError(entry.rawName) ?? getEntryError(entry),
  };
}

/** False for macOS metadata and for `./`, the root of the archive. */
function isListed({ name, rawName, errorCode }: ArchiveEntry): boolean {
  return errorCode !== null || (name !== '' && !isMacOsMetadataPath(rawName));
}

/** Returns the files, the rejected entries, and the directories that no other entry lies in. */
function getLeafEntries(entries: ArchiveEntry[]): ArchiveEntry[] {
  const parentPaths = new Set(
    entries.flatMap(({ directoryNames, errorCode }) => (errorCode ? [] : directoryNames.join('/'))),
  );
  return entries.filter(
    ({ isDirectory, errorCode, directoryNames, name }) =>
      !isDirectory || errorCode !== null || !parentPaths.has([...directoryNames, name].join('/')),
  );
}

/** Gives `operation` a plain or encrypted ZIP, under the rules of `withFileContent`. */
export function withOpenArchive<Result>(
  dependencies: CryptoDependencies,
  fileId: string,
  operation: (archive: OpenArchive) => Promise<Result>,
  options?: OpenOptions,
): Promise<Result> {
  async function openContent(content: FileContent) {
    const source = await openFileSource(dependencies.fileStore, content.contentPath);
    assertZipSize(source.sizeBytes);
    const entries = (await readZipDirectory(source)).entries.map(toArchiveEntry).filter(isListed);
    const files = entries.filter(({ isDirectory }) => !isDirectory);
    if (files.length > 0 && files.every(({ isPasswordProtected }) => isPasswordProtected)) {
      throw new AppError('zipPasswordProtected', `every file has a password (fileId=${fileId})`);
    }
    return operation({ ...content, source, entries: getLeafEntries(entries) });
  }
  return withFileContent(dependencies, fileId, openContent, options);
}

export function listArchiveEntries(
  dependencies: CryptoDependencies,
  fileId: string,
  options?: OpenOptions,
): Promise<ArchiveEntry[]> {
  return withOpenArchive(dependencies, fileId, async ({ entries }) => entries, options);
}
