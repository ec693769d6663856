import type { FileStore } from '@/types/fileStore';
import { MemoryFileStore } from '@dev/fakes/MemoryFileStore';
import { createTemporaryDirectory, NodeFileStore } from '@test/support/NodeFileStore';

const CONTENT = new TextEncoder().encode('abc');
const OTHER_CONTENT = Uint8Array.of(9);
const LONG_NAME = 'é'.repeat(128);

describe.each([
  {
    name: 'MemoryFileStore',
    Store: MemoryFileStore,
    createRoot: async (): Promise<string> => '/root',
  },
  { name: 'NodeFileStore', Store: NodeFileStore, createRoot: createTemporaryDirectory },
])('$name', ({ Store, createRoot }) => {
  let store: FileStore;
  let root: string;

  async function listNames() {
    return (await store.listDirectory(root)).map((item) => item.name).sort();
  }

  beforeEach(async () => {
    store = new Store();
    root = await createRoot();
    await store.createDirectory(`${root}/directory`);
    await store.writeBytes(`${root}/file`, CONTENT);
    await store.writeBytes(`${root}/other`, OTHER_CONTENT);
  });

  afterEach(() => store.deletePath(root));

  test('lists each entry with its stat', async () => {
    expect(await store.listDirectory(root)).toEqual(
      expect.arrayContaining([
        { name: 'file', isDirectory: false, sizeBytes: 3, modifiedAtMs: expect.any(Number) },
        expect.objectContaining({ name: 'directory', isDirectory: true }),
      ]),
    );
  });

  test.each(['missing', 'file/child'])('returns no stat for %s', async (relativePath) => {
    expect(await store.getFileStat(`${root}/${relativePath}`)).toBeNull();
  });

  test.each<[string, (path: string) => Promise<unknown>]>([
    ['listDirectory', (path) => store.listDirectory(path)],
    ['readBytes', (path) => store.readBytes(path)],
    ['writeBytes', (path) => store.writeBytes(`${path}/child`, CONTENT)],
    ['appendBytes', (path) => store.appendBytes(path, CONTENT)],
    ['copyFile', (path) => store.copyFile(path, `${root}/target`)],
    ['renamePath', (path) => store.renamePath(path, `${root}/target`)],
    ['computeSha256', (path) => store.computeSha256(path)],
    ['findText', (path) => store.findText(path, 'a', { offset: 0, length: 1 })],
    ['getFreeBytes', (path) => store.getFreeBytes(path)],
  ])('%s rejects a missing path with fileNotFound', async (_, runOperation) => {
    await expect(runOperation(`${root}/missing`)).rejects.toMatchObject({ code: 'fileNotFound' });
  });

  test.each<[string, string, () => Promise<unknown>]>([
    ['reading a directory', 'fileNotFound', () => store.readBytes(root)],
    ['appending to a directory', 'fileNotFound', () => store.appendBytes(root, CONTENT)],
    ['hashing a directory', 'storageFailed', () => store.computeSha256(root)],
    ['listing a file', 'storageFailed', () => store.listDirectory(`${root}/file`)],
    [
      'a directory at the path of a file',
      'fileExists',
      () => store.createDirectory(`${root}/file`),
    ],
    [
      'a copy onto its source',
      'storageFailed',
      () => store.copyFile(`${root}/file`, `${root}/file`),
    ],
  ])('rejects %s with %s', async (_, code, runOperation) => {
    await expect(runOperation()).rejects.toMatchObject({ code });
  });

  test.each<[string, (path: string) => Promise<unknown>]>([
    ['createDirectory', (path) => store.createDirectory(path)],
    ['copyFile', (path) => store.copyFile(`${root}/file`, path)],
    ['renamePath', (path) => store.renamePath(`${root}/file`, path)],
  ])('%s rejects a name of 256 bytes', async (_, runOperation) => {
    const operation = runOperation(`${root}/${LONG_NAME}`);

    await expect(operation).rejects.toMatchObject({ code: 'storageFailed' });
    expect(await listNames()).toEqual(['directory', 'file', 'other']);
  });

  test('gives a copy no modification time before 1970', async () => {
    const stat = await store.copyFile(`${root}/file`, `${root}/copy`, -1000);

    expect(stat.modifiedAtMs).toBe(0);
  });

  test('ignores a rename to the same path', async () => {
    await store.renamePath(`${root}/file`, `${root}/file`);

    expect(await listNames()).toEqual(['directory', 'file', 'other']);
  });

  test('keeps the entries of a directory that is created again', async () => {
    await store.createDirectory(root);

    expect(await listNames()).toEqual(['directory', 'file', 'other']);
  });

  test.each([
    { offset: 1, length: 1, expected: [98] },
    { offset: 1, length: 10, expected: [98, 99] },
    { offset: 5, length: 1, expected: [] },
  ])('reads up to $length bytes at offset $offset', async ({ expected, ...range }) => {
    expect([...(await store.readBytes(`${root}/file`, range))]).toEqual(expected);
  });

  test('truncates a file that is written again', async () => {
    await store.writeBytes(`${root}/file`, OTHER_CONTENT);

    expect(await store.readBytes(`${root}/file`)).toEqual(OTHER_CONTENT);
  });

  test('appends to the end of a file', async () => {
    await store.appendBytes(`${root}/file`, OTHER_CONTENT);

    expect([...(await store.readBytes(`${root}/file`))]).toEqual([...CONTENT, ...OTHER_CONTENT]);
  });

  test('returns the stat of a copy, with the requested modification time', async () => {
    const stat = await store.copyFile(`${root}/file`, `${root}/copy`, 1_700_000_000_123);

    expect(stat).toEqual({ isDirectory: false, sizeBytes: 3, modifiedAtMs: 1_700_000_000_123 });
    expect(await store.getFileStat(`${root}/copy`)).toEqual(stat);
  });

  test('replaces the target of a rename with overwrite', async () => {
    await store.renamePath(`${root}/file`, `${root}/other`, { overwrite: true });

    expect([...(await store.readBytes(`${root}/other`))]).toEqual([...CONTENT]);
    expect(await listNames()).toEqual(['directory', 'other']);
  });

  test('rejects a rename onto an existing file and changes nothing', async () => {
    const renaming = store.renamePath(`${root}/file`, `${root}/other`);

    await expect(renaming).rejects.toMatchObject({ code: 'fileExists' });
    expect(await store.readBytes(`${root}/other`)).toEqual(OTHER_CONTENT);
    expect(await listNames()).toEqual(['directory', 'file', 'other']);
  });

  test('renames a directory with its content', async () => {
    await store.writeBytes(`${root}/directory/child`, OTHER_CONTENT);

    await store.renamePath(`${root}/directory`, `${root}/renamed`);

    expect(await store.readBytes(`${root}/renamed/child`)).toEqual(OTHER_CONTENT);
    expect(await listNames()).toEqual(['file', 'other', 'renamed']);
  });

  test('renames a file to another letter case', async () => {
    await store.renamePath(`${root}/file`, `${root}/FILE`);

    expect(await listNames()).toEqual(['FILE', 'directory', 'other']);
  });

  test('deletes a directory recursively', async () => {
    await store.writeBytes(`${root}/directory/child`, CONTENT);

    await store.deletePath(`${root}/directory`);

    expect(await listNames()).toEqual(['file', 'other']);
  });

  test('ignores the deletion of a missing path', async () => {
    await expect(store.deletePath(`${root}/missing`)).resolves.toBeUndefined();
  });

  test('computes the SHA-256 of a file', async () => {
    expect(await store.computeSha256(`${root}/file`)).toBe(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    );
  });

  test.each([
    [{ offset: 1, length: 9 }, 1],
    [{ offset: 2, length: 9 }, null],
    [{ offset: 0, length: 2 }, null],
  ])('finds text in the range %j at %s', async (range, expectedOffset) => {
    expect(await store.findText(`${root}/file`, 'bc', range)).toBe(expectedOffset);
  });

  test('reports free space', async () => {
    expect(await store.getFreeBytes(root)).toBeGreaterThan(0);
  });
});
