import { documentStore } from '@/platform/documentStore';

import { documentModule } from '../../../modules/app-storage';

jest.mock('../../../modules/app-storage');

const nativeModule = jest.mocked(documentModule);
const URI = 'content://drive/tree/1/document/1';
const PARENT_URI = 'content://drive/tree/1/document/0';

beforeEach(() => {
  nativeModule.getMetadata.mockResolvedValue({ encodedName: 'old', sizeBytes: 1 });
});

describe.each([
  ['copyToPath', (uri: string) => documentStore.copyToPath(uri, '/a'), [URI, '/a']],
  ['copyFromPath', (uri: string) => documentStore.copyFromPath('/a', uri), ['/a', URI]],
  ['listDirectory', documentStore.listDirectory, [URI]],
  ['createFile', (uri: string) => documentStore.createFile(uri, 'a'), [URI, 'a']],
  ['createDirectory', (uri: string) => documentStore.createDirectory(uri, 'a'), [URI, 'a']],
  [
    'renameDocument',
    (uri: string) => documentStore.renameDocument(uri, 'a', PARENT_URI),
    [URI, 'a'],
  ],
  ['deleteDocument', documentStore.deleteDocument, [URI]],
  ['computeSha256', documentStore.computeSha256, [URI]],
] as const)('%s', (method, runOperation, expectedArguments) => {
  afterEach(() => nativeModule[method].mockReset());

  test('refuses a file URI without a native call', async () => {
    await expect(runOperation('file:///data/a')).rejects.toMatchObject({ code: 'storageFailed' });

    expect(nativeModule[method]).not.toHaveBeenCalled();
  });

  test('calls the native function and keeps its error code', async () => {
    nativeModule[method].mockRejectedValue({ code: 'diskFull', message: 'failed' });

    await expect(runOperation(URI)).rejects.toMatchObject({ name: 'AppError', code: 'diskFull' });

    expect(nativeModule[method].mock.calls).toEqual([expectedArguments]);
  });
});

test.each([
  [0, 0],
  [-1, null],
  [null, null],
])('lists the reported size %s as %s', async (sizeBytes, expected) => {
  const child = { uri: URI, isDirectory: false };
  nativeModule.listDirectory.mockResolvedValue([{ ...child, encodedName: 'a', sizeBytes }]);

  expect(await documentStore.listDirectory(URI)).toEqual([
    { ...child, name: 'a', sizeBytes: expected },
  ]);
});

test.each([
  [
    'available',
    'the provider has a row',
    true,
    async () => ({ encodedName: 'a', sizeBytes: null }),
  ],
  ['revoked', 'the grant is gone', false, async () => null],
  ['missing', 'the provider has no row', true, async () => null],
  ['missing', 'the provider throws', true, () => Promise.reject(new Error('No root for 1A2B'))],
])('a directory is %s when %s', async (expected, _, hasGrant, getMetadata) => {
  nativeModule.hasPersistedGrant.mockResolvedValue(hasGrant);
  nativeModule.getMetadata.mockImplementation(getMetadata);

  expect(await documentStore.getDirectoryAccess(URI)).toBe(expected);
});

describe('a rename that throws although its source is gone', () => {
  const child = { uri: `${URI}0`, isDirectory: false, encodedName: 'new', sizeBytes: 1 };

  beforeEach(() => {
    nativeModule.renameDocument.mockRejectedValue({ code: 'fileNotFound', message: 'failed' });
    nativeModule.getMetadata.mockResolvedValue(null);
    nativeModule.listDirectory.mockResolvedValue([child]);
  });

  test('succeeds if the directory has the new name', async () => {
    expect(await documentStore.renameDocument(URI, 'new', PARENT_URI)).toBe(child.uri);
  });

  test('fails if it does not', async () => {
    const renaming = documentStore.renameDocument(URI, 'other', PARENT_URI);

    await expect(renaming).rejects.toMatchObject({ code: 'fileNotFound' });
  });
});
