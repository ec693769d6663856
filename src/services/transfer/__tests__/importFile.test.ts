import { Buffer } from 'buffer';
import JSZip from 'jszip';

import { runBatch } from '@/services/batch/runBatch';
import { createImportBatch } from '@/services/transfer/createImportBatch';
import { importFile } from '@/services/transfer/importFile';
import { readFileBytes } from '@/services/verification/fileContent';
import { createTestServices, type TestContext } from '@test/support/createTestServices';
import {
  addTestFile,
  findPlaintextPaths,
  listFileNames,
  listFiles,
  listPathsBelow,
} from '@test/support/testFiles';
import { createTestImage, PLAINTEXT_MARKER } from '@test/support/testImages';
import { encryptBytes, signBytes } from '@test/support/testKeys';

const PHOTO = createTestImage();

let context: TestContext;
let ciphertext: Uint8Array;

beforeEach(async () => {
  context = await createTestServices();
  ciphertext = await encryptBytes(PHOTO, { recipients: [context.keys.owner] });
});

async function createBatch(contentsByName: Record<string, Uint8Array | string>) {
  const externalFiles = await Promise.all(
    Object.entries(contentsByName).map(async ([name, content], index) => ({
      ...(await context.documentStore.addFile(`Download/${index}`, Buffer.from(content))),
      name,
    })),
  );
  return createImportBatch(context.services, externalFiles, 'appPublic');
}

async function importContents(contentsByName: Record<string, Uint8Array | string>) {
  const { items, operation } = await createBatch(contentsByName);
  return runBatch(items, operation);
}

async function getStoredFile(name: string) {
  const file = (await listFiles(context.services)).find((entry) => entry.name === name);
  if (!file) throw new Error(`No stored file has name=${name}`);
  return file;
}

async function openStoredFile(name: string) {
  return readFileBytes(context.services, (await getStoredFile(name)).id, PHOTO.length);
}

function createZip(name: string, content: Uint8Array): Promise<Uint8Array> {
  return new JSZip().file(name, Buffer.from(content)).generateAsync({ type: 'uint8array' });
}

describe('encrypted content', () => {
  test.each(['a.jpg.gpg', 'UPPER.JPEG.PGP', 'Reçu [1] #2 100% 税.jpg.gpg', 'no extension'])(
    'copies %s unchanged',
    async (name) => {
      await importContents({ [name]: ciphertext });

      const { path } = await getStoredFile(name);
      expect(Buffer.from(await context.fileStore.readBytes(path))).toEqual(Buffer.from(ciphertext));
    },
  );

  test('sanitizes a name that would leave the directory', async () => {
    await importContents({ '../a:b.jpg.gpg': ciphertext });

    expect(await listFileNames(context.services)).toEqual(['_._a_b.jpg.gpg']);
  });

  test('encrypts a ZIP only if it holds plaintext', async () => {
    await importContents({
      'ciphertext.zip': await createZip('a.jpg.gpg', ciphertext),
      'plaintext.zip': await createZip('a.jpg.gpg', PHOTO),
    });

    expect(await listFileNames(context.services)).toEqual(['ciphertext.zip', 'plaintext.zip.asc']);
  });
});

describe('plaintext', () => {
  test('encrypts a photo without signing it and gives it a thumbnail', async () => {
    const { results } = await importContents({ 'Lease.jpg': PHOTO });

    const { file, bytes } = await openStoredFile('Lease.jpg.asc');
    expect(results).toMatchObject([{ wasPlaintext: true }]);
    expect(file).toMatchObject({ sigStatus: 'none', thumbnailId: expect.any(String) });
    expect(Buffer.from(bytes)).toEqual(Buffer.from(PHOTO));
    expect(await findPlaintextPaths(context.services)).toEqual([]);
  });

  test('does not encrypt to the default recipients', async () => {
    const defaultRecipientKeyIds = [context.keys.accountant.keyId];
    await context.services.settingsStore.updateSettings({ defaultRecipientKeyIds });

    await importContents({ 'Lease.jpg': PHOTO });

    expect((await getStoredFile('Lease.jpg.asc')).recipientKeyIds).toHaveLength(1);
  });

  test.each([
    ['scan.png', 'scan.jpg.asc', PHOTO],
    ['scan.pdf', 'scan.jpg.asc', PHOTO],
    ['scan', 'scan.jpg.asc', PHOTO],
    ['scan.v2', 'scan.v2.jpg.asc', PHOTO],
    ['scan.JPEG', 'scan.JPEG.asc', PHOTO],
    ['scan.jpg.gpg', 'scan.jpg.asc', PHOTO],
    ['scan.jpg', 'scan.pdf.asc', '%PDF-1.7'],
    ['table.csv', 'table.csv.asc', 'a,b'],
  ])('stores %s as %s', async (name, expectedName, content) => {
    await importContents({ [name]: content });

    expect(await listFiles(context.services)).toMatchObject([
      { name: expectedName, encrypted: true },
    ]);
  });
});

describe('a signed-only message', () => {
  test('is encrypted, opens as its photo and claims no signature', async () => {
    const message = await signBytes(PHOTO, { signer: context.keys.accountant });

    const { results } = await importContents({ 'signed.jpg.gpg': message });

    const { file, bytes } = await openStoredFile('signed.jpg.asc');
    expect(results).toMatchObject([{ isSignatureDropped: true, file: { signed: false } }]);
    expect(file).toMatchObject({ encrypted: true, kind: 'photo', sigStatus: 'none' });
    expect(Buffer.from(bytes)).toEqual(Buffer.from(PHOTO));
    expect(await findPlaintextPaths(context.services)).toEqual([]);
  });

  test('is refused when its content was changed', async () => {
    const message = Buffer.from(await signBytes(PHOTO, { signer: context.keys.accountant }));
    message.write('?', message.indexOf(PLAINTEXT_MARKER));

    const { failures } = await importContents({ 'signed.jpg.gpg': message });

    expect(failures).toMatchObject([{ error: { code: 'importSignatureInvalid' } }]);
    expect(await listFileNames(context.services)).toEqual([]);
  });
});

describe('content that is not stored', () => {
  test('returns a public key for the key manager', async () => {
    const armoredKey = context.keys.unknown.publicKey.armor();

    const { results } = await importContents({ 'key.asc': armoredKey });

    expect(results).toMatchObject([{ type: 'publicKey', name: 'key.asc' }]);
    expect(await listFileNames(context.services)).toEqual([]);
  });

  test.each([
    ['fileEmpty', () => ''],
    ['importNotOpenPgp', () => '<!doctype html><title>Sign in</title>'],
    ['fileDamaged', () => '-----BEGIN PGP MESSAGE-----\n\n'],
    ['importSecretKey', () => context.keys.unknown.privateKey.armor()],
  ])('rejects with %s and leaves no copy', async (code, getContent) => {
    const { failures } = await importContents({ 'a.jpg.gpg': getContent() });

    expect(failures).toMatchObject([{ error: { code } }]);
    expect(await listFileNames(context.services)).toEqual([]);
    expect(await listPathsBelow(context.fileStore, context.storagePaths.cacheDirectory)).toEqual(
      [],
    );
  });

  test('refuses a file that does not fit before reading it', async () => {
    context.fileStore.setFreeBytes(1_000_000);
    const externalFile = { uri: 'content://unreadable', name: 'a.jpg', sizeBytes: 600_000 };

    await expect(importFile(context.services, externalFile, 'appPublic')).rejects.toMatchObject({
      code: 'diskFull',
    });
  });
});

describe('groups', () => {
  test.each([
    ['a.jpg.sig', false],
    ['a.jpg.asc', true],
  ])('verifies a duplicate photo with its detached signature %s', async (name, armor) => {
    const { accountant } = context.keys;
    const signature = await signBytes(PHOTO, { signer: accountant, detached: true, armor });
    await addTestFile(context.services, 'a.jpg', { content: 'other content' });

    await importContents({ [name]: signature, 'a.jpg': PHOTO });

    const { file } = await openStoredFile('a (2).jpg.asc');
    expect(file).toMatchObject({ sigStatus: 'valid', signerKeyId: accountant.keyId });
  });

  test('attaches a note to the numbered copy of its target', async () => {
    await addTestFile(context.services, 'a.jpg');

    await importContents({ 'a.jpg.asc.note.txt.asc': ciphertext, 'a.jpg.asc': ciphertext });

    expect(await getStoredFile('a (2).jpg.asc')).toMatchObject({ hasNote: true });
    expect(await getStoredFile('a.jpg.asc')).toMatchObject({ hasNote: false });
  });

  test('attaches a plaintext note to the photo that it was encrypted with', async () => {
    await importContents({ 'a.jpg.note.txt': 'Paid', 'a.jpg': PHOTO });

    expect(await getStoredFile('a.jpg.asc')).toMatchObject({ hasNote: true });
  });

  test('withholds a note until a retry has stored its target', async () => {
    await addTestFile(context.services, 'a.jpg');
    const { items, operation } = await createBatch({
      'a.jpg.asc': ciphertext,
      'a.jpg.asc.note.txt.asc': ciphertext,
    });
    jest.spyOn(context.documentStore, 'copyToPath').mockRejectedValueOnce(new Error('Read failed'));

    const { failures } = await runBatch(items, operation);
    await runBatch(items, operation);

    expect(failures[1]).toMatchObject({ error: { code: 'importTargetFailed' } });
    expect(await listFileNames(context.services)).toEqual([
      'a (2).jpg.asc',
      'a (2).jpg.asc.note.txt.asc',
      'a.jpg.asc',
    ]);
  });
});
