import { File, type FileHandle, FileMode } from 'expo-file-system';

import type { ByteRange, DirectoryItem, FileStore } from '@/types/fileStore';
import { AppError } from '@/utils/errors';

import { fileModule } from '../../modules/app-storage';
import { convertPathToUri } from './fileUris';
import { mapStorageErrors } from './nativeErrors';

/** In shared storage, expo-file-system would report a missing file as a missing permission. */
function getExistingFile(path: string): File {
  const file = new File(convertPathToUri(path));
  if (!file.exists)
    throw new AppError('fileNotFound', `path is not a readable file (path=${path})`);
  return file;
}

function getOrCreateFile(path: string): File {
  const file = new File(convertPathToUri(path));
  if (!file.exists) file.create();
  return file;
}

function runWithHandle<T>(file: File, mode: FileMode, operation: (handle: FileHandle) => T): T {
  const handle = file.open(mode);
  try {
    return operation(handle);
  } finally {
    handle.close();
  }
}

async function readFile(file: File, range: ByteRange | undefined): Promise<Uint8Array> {
  if (!range) return file.bytes();
  return runWithHandle(file, FileMode.ReadOnly, (handle) => {
    handle.offset = range.offset;
    return handle.readBytes(range.length);
  });
}

/** Uses a handle because `File.write` ignores the short write that a nearly full disk causes. */
async function writeFile(file: File, mode: FileMode, bytes: Uint8Array): Promise<void> {
  // Expo identifies a typed array by its constructor's name, so it refuses a `Buffer`.
  const view = new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  runWithHandle(file, mode, (handle) => handle.writeBytes(view));
}

async function listItems(path: string): Promise<DirectoryItem[]> {
  const children = await fileModule.listDirectory(path);
  return children.map(({ encodedName, ...stat }) => ({
    ...stat,
    name: decodeURIComponent(encodedName),
  }));
}

export const fileStore: FileStore = {
  listDirectory: (path) => mapStorageErrors(() => listItems(path)),
  getFileStat: (path) => mapStorageErrors(() => fileModule.getFileStat(path)),
  createDirectory: (path) => mapStorageErrors(() => fileModule.createDirectory(path)),
  readBytes: (path, range) => mapStorageErrors(() => readFile(getExistingFile(path), range)),
  writeBytes: (path, bytes) =>
    mapStorageErrors(() => writeFile(getOrCreateFile(path), FileMode.Truncate, bytes)),
  appendBytes: (path, bytes) =>
    mapStorageErrors(() => writeFile(getExistingFile(path), FileMode.Append, bytes)),
  copyFile: (sourcePath, targetPath, modifiedAtMs) =>
    mapStorageErrors(() => fileModule.copyFile(sourcePath, targetPath, modifiedAtMs ?? null)),
  renamePath: (sourcePath, targetPath, { overwrite } = { overwrite: false }) =>
    mapStorageErrors(() => fileModule.renamePath(sourcePath, targetPath, overwrite)),
  deletePath: (path) => mapStorageErrors(() => fileModule.deletePath(path)),
  computeSha256: (path) => mapStorageErrors(() => fileModule.computeSha256(path)),
  findText: (path, text, { offset, length }) =>
    mapStorageErrors(() => fileModule.findText(path, text, offset, length)),
  getFreeBytes: (path) => mapStorageErrors(() => fileModule.getUsableBytes(path)),
  getImageUri: convertPathToUri,
};
