import fc from 'fast-check';
import { posix } from 'node:path';

import { MAX_MANIFEST_BYTES } from '@/constants/backup';
import { parseManifest, type Manifest } from '@/services/backup/manifestFormat';
import { getErrorCode } from '@/utils/errors';
import { joinPath } from '@/utils/paths';
import { createTestServices, type TestContext } from '@test/support/createTestServices';
import { BACKUP_PATH, openTestBackup } from '@test/support/testBackup';
import { encryptBytes, signBytes } from '@test/support/testKeys';

const TIME = '2027-01-09T07:00:00.000Z';
const FILE: Manifest['files'][number] = {
  path: 'appPublic/Lease.jpg.asc',
  sha256: 'a'.repeat(64),
  sizeBytes: 1,
  kind: 'photo',
  capturedAt: null,
  modifiedAt: TIME,
  isFavorite: false,
};
const MANIFEST: Manifest = { version: 1, createdAt: TIME, directories: [], files: [FILE] };
const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 1000 };

function encodeJson(value: unknown): Uint8Array {
  return Buffer.from(JSON.stringify(value));
}

function encodeWithFile(fields: object): Uint8Array {
  return encodeJson({ ...MANIFEST, files: [{ ...FILE, ...fields }] });
}

function getParseErrorCode(bytes: Uint8Array): string | null {
  try {
    parseManifest(bytes);
    return null;
  } catch (error) {
    return getErrorCode(error);
  }
}

async function openManifestBytes(context: TestContext, bytes: Uint8Array) {
  const directoryPath = joinPath(BACKUP_PATH, 'manifests');
  const name = '2027-01-09T07-00-00Z_1-files_00000000.json.gpg';
  await context.fileStore.createDirectory(directoryPath);
  await context.fileStore.writeBytes(joinPath(directoryPath, name), bytes);
  return (await openTestBackup(context)).manifest;
}

describe('parseManifest', () => {
  test.each([
    { path: '/etc/passwd' },
    { path: 'appPublic/../private/a' },
    { path: 'appPublic//a' },
    { path: 'appPublic/.trash/a' },
    { path: 'appPublic/a\0' },
    { path: 'appPublic' },
    { path: 'cache/a' },
    { sha256: '../manifests/a' },
    { wrapper: { sha256: '..', sizeBytes: 1 } },
    { sizeBytes: -1 },
    { modifiedAt: 'yesterday' },
  ])('rejects a file with %j', (fields) => {
    expect(getParseErrorCode(encodeWithFile(fields))).toBe('manifestInvalid');
  });

  test('names a newer version and an excessive size as the cause', () => {
    expect(getParseErrorCode(encodeJson({ version: 2 }))).toBe('manifestTooNew');
    expect(getParseErrorCode(new Uint8Array(MAX_MANIFEST_BYTES + 1))).toBe('manifestTooLarge');
  });

  test('accepts any input or rejects it as invalid', () => {
    const changedManifests = fc
      .tuple(fc.constantFrom(...Object.keys(FILE), 'wrapper'), fc.jsonValue())
      .map(([key, value]) => encodeWithFile({ [key]: value }));
    const inputs = fc.oneof(fc.uint8Array(), fc.jsonValue().map(encodeJson), changedManifests);

    fc.assert(
      fc.property(inputs, (bytes) => {
        expect([null, 'manifestInvalid']).toContain(getParseErrorCode(bytes));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('accepts only normalized paths below a location', () => {
    const segments = fc.array(fc.oneof(fc.constantFrom('..', '.', '', 'a'), fc.string()), {
      maxLength: 4,
    });

    fc.assert(
      fc.property(segments, (names) => {
        const path = ['private', ...names].join('/');
        fc.pre(getParseErrorCode(encodeWithFile({ path })) === null);
        expect(posix.resolve('/', path)).toBe(`/${path}`);
        expect(path).toMatch(/^private\/./s);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('openBackup', () => {
  test.each([
    ['owner', true],
    ['accountant', false],
    ['unknown', false],
    [undefined, false],
  ] as const)('reports the signer %s as isSignedByOwner=%s', async (role, isSignedByOwner) => {
    const context = await createTestServices();
    const options = { recipients: [context.keys.owner], signer: role && context.keys[role] };

    const manifest = await openManifestBytes(
      context,
      await encryptBytes(encodeJson(MANIFEST), options),
    );

    expect(manifest).toMatchObject({ ...MANIFEST, isSignedByOwner });
  });

  test('refuses a manifest that was changed after it was signed', async () => {
    const context = await createTestServices();
    const options = { signer: context.keys.owner, detached: false };
    const message = Buffer.from(await signBytes(encodeJson(MANIFEST), options));
    message.write('Other', message.indexOf('Lease'));

    await expect(openManifestBytes(context, message)).rejects.toMatchObject({
      code: 'manifestSignatureInvalid',
    });
  });

  test('says that a manifest is for another key', async () => {
    const context = await createTestServices();
    const message = await encryptBytes(encodeJson(MANIFEST), {
      recipients: [context.keys.unknown],
    });

    await expect(openManifestBytes(context, message)).rejects.toMatchObject({
      code: 'manifestNotForOwner',
    });
  });
});
