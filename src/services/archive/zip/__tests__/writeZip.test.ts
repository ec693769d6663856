import { MAX_ZIP_ENTRY_COUNT } from '@/constants/archiveLimits';
import { MIB } from '@/constants/limits';
import type { FileStore } from '@/types/fileStore';
import { OperationCanceled } from '@/utils/errors';
import { createTestAdapters } from '@test/support/createTestAdapters';

import { JSZip } from '../JSZip';
import { writeZip, type ZipInput } from '../writeZip';
import { CHUNK_BYTES } from '../zipLimits';

// A lower limit keeps the test of actual output bytes small.
jest.mock('@/constants/archiveLimits', () => ({
  ...jest.requireActual('@/constants/archiveLimits'),
  MAX_ZIP_BYTES: 18 * 1024 * 1024,
}));

let fileStore: FileStore;
let sourcePath: string;
let outputPath: string;

beforeEach(async () => {
  const adapters = await createTestAdapters();
  fileStore = adapters.fileStore;
  sourcePath = `${adapters.storagePaths.cacheDirectory}/source`;
  outputPath = `${adapters.storagePaths.cacheDirectory}/output`;
});

/** Every input uses `sourcePath`, so two sources that exist at once would corrupt each other. */
function createLazyInput(path: string, content: Uint8Array | string, sizeBytes = 0): ZipInput {
  return {
    path,
    sizeBytes,
    modifiedAt: '2027-01-09T14:32:04.000Z',
    async withSource(copySource) {
      await fileStore.writeBytes(sourcePath, Buffer.from(content));
      await copySource(sourcePath);
      await fileStore.deletePath(sourcePath);
    },
  };
}

async function readOutput() {
  const zip = await JSZip.loadAsync(await fileStore.readBytes(outputPath), { checkCRC32: true });
  const pairs = Object.values(zip.files).map(async (file) => [file.name, await file.async('text')]);
  return Object.fromEntries(await Promise.all(pairs));
}

test.each([
  ['in local headers', 0],
  ['in data descriptors', 17 * MIB],
])('writes lazy sources one at a time, with sizes %s', async (_, estimatedBytes) => {
  const inputs = [
    createLazyInput('Reçu 税', 'first', estimatedBytes),
    createLazyInput('empty', ''),
    createLazyInput('2026', 'third'),
  ];

  await writeZip(fileStore, inputs, outputPath);

  expect(await readOutput()).toEqual({ 'Reçu 税': 'first', empty: '', 2026: 'third' });
});

test('reports progress within a file', async () => {
  const onProgress = jest.fn();

  await writeZip(fileStore, [createLazyInput('a', new Uint8Array(2 * CHUNK_BYTES))], outputPath, {
    onProgress,
  });

  expect(onProgress.mock.calls.flat()).toEqual([
    { completedCount: 0.5, totalCount: 1 },
    { completedCount: 1, totalCount: 1 },
  ]);
});

test('returns to the event loop, where Cancel arrives', async () => {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 0);

  const writing = writeZip(
    fileStore,
    [createLazyInput('a', new Uint8Array(MIB))],
    outputPath,
    controller,
  );

  await expect(writing).rejects.toThrow(OperationCanceled);
});

test('finishes in the background, where timers do not fire', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'requestIdleCallback', 'setImmediate'] });

  await writeZip(fileStore, [createLazyInput('a', 'first')], outputPath).finally(() =>
    jest.useRealTimers(),
  );

  expect(await readOutput()).toEqual({ a: 'first' });
});

test('rejects with the error of a source', async () => {
  const error = new Error('decryption failed');
  const input = { ...createLazyInput('a', ''), withSource: () => Promise.reject(error) };

  await expect(writeZip(fileStore, [input], outputPath)).rejects.toBe(error);
});

test.each([
  ['equal paths', () => [createLazyInput('a', '1'), createLazyInput('a', '2')], 'unexpected'],
  [
    'more bytes than estimated and allowed',
    () => [createLazyInput('a', new Uint8Array(18 * MIB))],
    'zipTooLarge',
  ],
  [
    'too many entries',
    () =>
      Array.from({ length: MAX_ZIP_ENTRY_COUNT + 1 }, (_, index) =>
        createLazyInput(`${index}`, ''),
      ),
    'zipTooManyEntries',
  ],
])('refuses inputs with %s', async (_, createInputs, code) => {
  await expect(writeZip(fileStore, createInputs(), outputPath)).rejects.toMatchObject({ code });
});

test('dates a file from before 1980 at the earliest time that a ZIP can hold', async () => {
  const input = { ...createLazyInput('a', 'Text'), modifiedAt: new Date(0).toISOString() };

  await writeZip(fileStore, [input], outputPath);

  const zip = await JSZip.loadAsync(await fileStore.readBytes(outputPath));
  expect(zip.file('a')?.date.getUTCFullYear()).toBe(1980);
});
