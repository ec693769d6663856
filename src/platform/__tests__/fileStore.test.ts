import { Buffer } from 'buffer';
import { File, type FileHandle } from 'expo-file-system';

import { fileStore } from '@/platform/fileStore';

import { fileModule } from '../../../modules/app-storage';

jest.mock('../../../modules/app-storage');

const PATH = '/mock/cache/Policy #A12 [1].asc';
const MISSING_PATH = '/mock/cache/missing';

function mockFileHandle() {
  const handle = {
    offset: 0,
    size: 0,
    readBytes: jest.fn(),
    writeBytes: jest.fn(),
    close: jest.fn(),
  } satisfies FileHandle;
  jest.spyOn(File.prototype, 'open').mockReturnValue(handle);
  return handle;
}

beforeEach(() => fileStore.writeBytes(PATH, Uint8Array.of(1, 2, 3)));
afterEach(() => jest.restoreAllMocks());

test.each([
  { offset: 1, length: 1, expected: [2] },
  { offset: 1, length: 10, expected: [2, 3] },
  { offset: 5, length: 1, expected: [] },
])('reads $length bytes at $offset without loading the file', async ({ expected, ...range }) => {
  const readAllBytes = jest.spyOn(File.prototype, 'bytes');

  expect([...(await fileStore.readBytes(PATH, range))]).toEqual(expected);
  expect(readAllBytes).not.toHaveBeenCalled();
});

test.each([
  ['writeBytes', [9]],
  ['appendBytes', [1, 2, 3, 9]],
] as const)('%s on an existing file leaves %j', async (method, expected) => {
  await fileStore[method](PATH, Uint8Array.of(9));

  expect([...(await fileStore.readBytes(PATH))]).toEqual(expected);
});

test('decodes the names of a native listing', async () => {
  const stat = { isDirectory: false, sizeBytes: 3, modifiedAtMs: 1000 };
  jest
    .mocked(fileModule.listDirectory)
    .mockResolvedValue([{ ...stat, encodedName: '%C3%A4%20%231%25' }]);

  expect(await fileStore.listDirectory('/a')).toEqual([{ ...stat, name: 'ä #1%' }]);
});

test('passes a slice of a Buffer as a plain Uint8Array', async () => {
  const handle = mockFileHandle();

  await fileStore.writeBytes(PATH, Buffer.from([1, 2, 3]).subarray(1));

  expect(handle.writeBytes.mock.lastCall).toStrictEqual([Uint8Array.of(2, 3)]);
});

test('reports a full disk and closes the file', async () => {
  const handle = mockFileHandle();
  handle.writeBytes.mockImplementation(() => {
    throw new Error("Unable to write to a file handle: 'No space left on device'");
  });

  await expect(fileStore.writeBytes(PATH, Uint8Array.of(9))).rejects.toMatchObject({
    code: 'diskFull',
  });
  expect(handle.close).toHaveBeenCalled();
});

test.each([
  ['reading', () => fileStore.readBytes(MISSING_PATH)],
  ['appending to', () => fileStore.appendBytes(MISSING_PATH, Uint8Array.of(9))],
])('%s a missing file rejects with fileNotFound', async (_, runOperation) => {
  await expect(runOperation()).rejects.toMatchObject({ code: 'fileNotFound' });
});

test.each([
  [1000, 1000],
  [undefined, null],
])('copies natively with the modification time %s', async (modifiedAtMs, expected) => {
  await fileStore.copyFile('/a', '/b', modifiedAtMs);

  expect(fileModule.copyFile).toHaveBeenLastCalledWith('/a', '/b', expected);
});

test.each([
  [{ overwrite: true }, true],
  [undefined, false],
])('renames natively with the options %j', async (options, expected) => {
  await fileStore.renamePath('/a', '/b', options);

  expect(fileModule.renamePath).toHaveBeenLastCalledWith('/a', '/b', expected);
});

test.each([
  'listDirectory',
  'getFileStat',
  'createDirectory',
  'renamePath',
  'deletePath',
  'computeSha256',
] as const)('%s rejects with an AppError that has the native code', async (method) => {
  jest.mocked(fileModule[method]).mockRejectedValueOnce({ code: 'diskFull', message: 'failed' });

  await expect(fileStore[method]('/a', '/b')).rejects.toMatchObject({
    name: 'AppError',
    code: 'diskFull',
  });
});
