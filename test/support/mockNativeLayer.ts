import { closeSync, existsSync, openSync, readFileSync, readSync, writeFileSync } from 'node:fs';

import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import { convertPathToUri, convertUriToPath } from '@/platform/fileUris';
import type { ImageSize } from '@/types/imaging';
import { joinPath } from '@/utils/paths';

import { fileModule } from '../../modules/app-storage';
import { nativeOpenKeychain, type NativeResponse } from '../../modules/openkeychain';
import type { TestAdapters } from './createTestAdapters';
import type { NodeFileStore } from './NodeFileStore';
import { createTestImage, readImageSize } from './testImages';

type HostAdapters = TestAdapters<NodeFileStore>;
/** Called with each byte array that native code returns to JS. It returns its argument. */
type TransferListener = (bytes: Uint8Array) => Uint8Array;

const OPEN_FLAGS = { r: 'r', wt: 'w', wa: 'a' };

/** Only the members that the adapters use are implemented, so the library's type does not apply. */
function mockLibraryMember(member: unknown, implementation: (...values: never[]) => unknown) {
  if (!jest.isMockFunction(member)) throw new Error('member must be mocked by the test file');
  member.mockImplementation(implementation);
}

function mockFileModule({ fileStore }: HostAdapters): void {
  const mocks = jest.mocked(fileModule);
  mocks.getFileStat.mockImplementation((path) => fileStore.getFileStat(path));
  mocks.createDirectory.mockImplementation((path) => fileStore.createDirectory(path));
  mocks.renamePath.mockImplementation((source, target, overwrite) =>
    fileStore.renamePath(source, target, { overwrite }),
  );
  mocks.deletePath.mockImplementation((path) => fileStore.deletePath(path));
  mocks.computeSha256.mockImplementation((path) => fileStore.computeSha256(path));
  mocks.getUsableBytes.mockImplementation((path) => fileStore.getFreeBytes(path));
  mocks.copyFile.mockImplementation((source, target) => fileStore.copyFile(source, target));
  mocks.listDirectory.mockImplementation(async (path) => {
    const items = await fileStore.listDirectory(path);
    return items.map(({ name, ...stat }) => ({ ...stat, encodedName: encodeURIComponent(name) }));
  });
}

function mockFileClass(onTransfer: TransferListener): void {
  function openHandle(path: string, mode: keyof typeof OPEN_FLAGS) {
    const descriptor = openSync(path, OPEN_FLAGS[mode]);
    return {
      offset: 0,
      readBytes(length: number) {
        const bytes = new Uint8Array(length);
        return onTransfer(bytes.slice(0, readSync(descriptor, bytes, 0, length, this.offset)));
      },
      writeBytes: (bytes: Uint8Array) => writeFileSync(descriptor, bytes),
      close: () => closeSync(descriptor),
    };
  }

  mockLibraryMember(File, (uri: string) => {
    const path = convertUriToPath(uri);
    return {
      exists: existsSync(path),
      create: () => writeFileSync(path, ''),
      bytes: async () => onTransfer(new Uint8Array(readFileSync(path))),
      open: (mode: keyof typeof OPEN_FLAGS) => openHandle(path, mode),
    };
  });
}

/** A bitmap encodes to `photo`, unless it was resized. */
function mockManipulator(adapters: HostAdapters, photo: Uint8Array): void {
  const { cryptoProvider, fileStore, storagePaths } = adapters;

  async function saveImage(bytes: Uint8Array) {
    const path = joinPath(storagePaths.cacheDirectory, cryptoProvider.createUuid());
    await fileStore.writeBytes(path, bytes);
    return { uri: convertPathToUri(path) };
  }

  mockLibraryMember(ImageManipulator.manipulate, () => {
    let image = photo;
    return {
      crop: jest.fn(),
      release: jest.fn(),
      resize: (size: ImageSize) => void (image = createTestImage(size)),
      renderAsync: async () => ({
        ...readImageSize(image),
        release: jest.fn(),
        saveAsync: () => saveImage(image),
      }),
    };
  });
}

function mockKeyManager({ openKeychain }: HostAdapters, onTransfer: TransferListener): void {
  const convertBytes = (value: Uint8Array | string | undefined) =>
    value === undefined ? null : onTransfer(new Uint8Array(Buffer.from(value)));

  jest
    .mocked(nativeOpenKeychain.executeRequest)
    .mockImplementation(async (request, inputBytes): Promise<NativeResponse> => {
      const response = await openKeychain.executeRequest({
        ...request,
        ...(inputBytes && { inputBytes }),
      });
      if (response.status === 'interactionRequired') return response;
      if (response.status === 'error') return { message: null, ...response };
      return {
        signKeyId: null,
        keyIds: null,
        decryptionResult: null,
        signatureResult: null,
        signatureKeyId: null,
        ...response,
        primaryUserId: convertBytes(response.primaryUserId),
        detachedSignature: convertBytes(response.detachedSignature),
        signatureUserId: convertBytes(response.signatureUserId),
        originalFilename: convertBytes(response.originalFilename),
        outputBytes: convertBytes(response.outputBytes),
      };
    });
}

/**
 * Implements the mocked native modules and libraries below the Android adapters with `adapters`.
 * The result counts the bytes that they return to JS.
 */
export function mockNativeLayer(adapters: HostAdapters, photo: Uint8Array) {
  const transfer = { byteCount: 0 };
  function countBytes(bytes: Uint8Array): Uint8Array {
    transfer.byteCount += bytes.length;
    return bytes;
  }
  mockFileModule(adapters);
  mockFileClass(countBytes);
  mockManipulator(adapters, photo);
  mockKeyManager(adapters, countBytes);
  return transfer;
}
