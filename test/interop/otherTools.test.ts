import { execFileSync } from 'node:child_process';

import type { ErrorCode } from '@/constants/errorMessages';
import { DEFAULT_LOCATION } from '@/constants/locations';
import { ArchiveExtraction } from '@/services/archive/ArchiveExtraction';
import { loadNote } from '@/services/notes/loadNote';
import { importFile } from '@/services/transfer/importFile';
import { loadContent } from '@/services/viewer/loadContent';
import type { FileEntry } from '@/types/files';
import type { SignatureStatus } from '@/types/keys';
import { createTestServices, type TestContext } from '@test/support/createTestServices';
import { GnuPgHome } from '@test/support/gnupg';
import { buildZip } from '@test/support/testArchives';
import { addExternalFile, findPlaintextPaths, listFileNames } from '@test/support/testFiles';
import { createTestImage } from '@test/support/testImages';

type CreateBytes = () => Uint8Array;

// Large enough for GnuPG to write partial body lengths.
const PHOTO = Buffer.from(createTestImage({ paddingBytes: 20_000 }));

let gnupg: GnuPgHome;
let ownKeyId: string;
let ownerKeyPath: string;
let importedKeys: Uint8Array[];
let context: TestContext;

function runGpg(options: string, input: Uint8Array | string = PHOTO): Buffer {
  return Buffer.from(gnupg.runGpg(options.split(' '), input).output);
}

function runTool(command: string, ...commandArguments: string[]): Buffer {
  return execFileSync(command, commandArguments, { input: PHOTO, stdio: 'pipe' });
}

function createBinaryMessage(): Buffer {
  return runGpg('-se -u accountant -r owner -z 0');
}

function createArmoredMessage(editText = (text: string) => text): Buffer {
  return Buffer.from(editText(runGpg('-sea -u accountant -r accountant -r owner').toString()));
}

function createModifiedMessage(): Buffer {
  const message = createBinaryMessage();
  const offset = Math.floor(message.length / 2);
  message.writeUInt8(message.readUInt8(offset) ^ 1, offset);
  return message;
}

async function importBytes(name: string, bytes: Uint8Array) {
  const externalFile = await context.documentStore.addFile(name, bytes);
  return importFile(context.services, externalFile, DEFAULT_LOCATION);
}

async function addWithCopyIn(name: string, bytes: Uint8Array): Promise<FileEntry> {
  const result = await importBytes(name, bytes);
  if (result.type !== 'file') throw new Error(`name=${name} was imported as ${result.type}`);
  return result.file;
}

function addWithFileManager(name: string, bytes: Uint8Array): Promise<FileEntry> {
  return addExternalFile(context.services, name, bytes);
}

async function openInViewer({ id, path }: FileEntry) {
  const content = await loadContent(context.services, id, {}, () => true);
  const shownBytes = await context.fileStore.readBytes(content?.plaintextPath ?? path);
  return {
    ...content?.file,
    openPgpType: content?.openPgpType,
    showsPhoto: PHOTO.equals(shownBytes),
  };
}

beforeAll(() => {
  gnupg = new GnuPgHome();
  ownKeyId = gnupg.generateKey('Owner <owner@example.org>', 'curve25519').keyId;
  gnupg.generateKey('Accountant <accountant@example.org>', 'rsa');
  gnupg.generateKey('Unknown <unknown@example.org>', 'curve25519');
  ownerKeyPath = gnupg.writeFile('owner.asc', runGpg('-a --export owner', ''));
  importedKeys = [runGpg('--export-secret-keys owner', ''), runGpg('--export accountant', '')];
});

beforeEach(async () => {
  context = await createTestServices({ settings: { ownKeyId } });
  for (const key of importedKeys) await context.openKeychain.openKeyImport(key);
  context.openKeychain.grantAccess(ownKeyId);
  await context.services.setupCheck.refreshStatus();
});

afterAll(() => gnupg.removeHome());

describe.each([
  ['Copy in', addWithCopyIn],
  ['a file manager', addWithFileManager],
])('added by %s', (_, addSample) => {
  test.each<[string, SignatureStatus, CreateBytes]>([
    ['UPPER.JPEG.PGP', 'valid', createBinaryMessage],
    ['no-inner-extension.gpg', 'valid', createBinaryMessage],
    ['Reçu [1] #2 100% 税.jpg.gpg', 'valid', createBinaryMessage],
    ['armor-named-as-binary.jpg.gpg', 'valid', createArmoredMessage],
    ['crlf.jpg.asc', 'valid', () => createArmoredMessage((text) => text.replaceAll('\n', '\r\n'))],
    ['headers.jpg.asc', 'valid', () => runGpg('-sea -u accountant -r owner --comment scan')],
    ['unknown-signer.jpg.gpg', 'unknownKey', () => runGpg('-se -u unknown -r owner')],
    ['sequoia.jpg.asc', 'none', () => runTool('sq', 'encrypt', '--recipient-cert', ownerKeyPath)],
    ['rnp.jpg.pgp', 'none', () => runTool('rnp', '-e', '-f', ownerKeyPath, '-r', 'owner')],
  ])('%s opens as a photo with signature status %s', async (name, sigStatus, createBytes) => {
    const result = await openInViewer(await addSample(name, createBytes()));

    expect(result).toMatchObject({ name, sigStatus, kind: 'photo', showsPhoto: true });
  });

  test.each<[string, ErrorCode, CreateBytes]>([
    ['another recipient', 'notEncryptedToOwner', () => runGpg('-e -r accountant')],
    ['a password', 'passphraseOnly', () => runGpg('-c --passphrase sample --s2k-count 65536')],
    [
      'OCB mode',
      'ocbUnsupported',
      () => runTool('rnp', '-e', '--aead=ocb', '-f', ownerKeyPath, '-r', 'owner'),
    ],
    ['a modified byte', 'fileDamaged', createModifiedMessage],
    ['no bytes', 'fileEmpty', () => new Uint8Array()],
  ])('a file with %s fails as %s and leaves no plaintext', async (_cause, code, createBytes) => {
    const opening = addSample('scan.jpg.gpg', createBytes()).then(openInViewer);

    await expect(opening).rejects.toMatchObject({ code });
    expect(await findPlaintextPaths(context.services)).toEqual([]);
  });

  test('a sign-in page with the name of a photo is recognized as not OpenPGP', async () => {
    const page = Buffer.from('<!doctype html><title>Sign in</title>');

    await expect(addSample('scan.jpg.gpg', page).then(openInViewer)).rejects.toMatchObject({
      code: expect.stringMatching(/notOpenPgp/i),
    });
  });

  test('a signed-only message counts as encrypted only if no plaintext is stored', async () => {
    const file = await addSample('scan.jpg.gpg', runGpg('-s -u accountant -z 0'));

    expect(file.encrypted).toBe((await findPlaintextPaths(context.services)).length === 0);
  });

  test('a note from Windows opens without its byte order mark and carriage returns', async () => {
    const message = runGpg('-ea -r owner', '\ufeffPolicy #A12\r\nPrämie: 612 €');
    const { id } = await addSample('note.txt.asc', message);

    const { savedFields } = await loadNote(context.services, { type: 'note', id });

    expect(savedFields.body).toBe('Policy #A12\nPrämie: 612 €');
  });

  test('a detached signature verifies its photo', async () => {
    const file = await addSample('scan.jpg', PHOTO);
    await addSample('scan.jpg.sig', runGpg('-b -u accountant'));

    expect(await openInViewer(file)).toMatchObject({ sigStatus: 'valid', showsPhoto: true });
  });

  test('an encrypted ZIP of a plaintext photo unzips to an encrypted photo', async () => {
    const { services } = context;
    const archive = buildZip({ name: 'a.jpg', content: PHOTO });
    const { id } = await addSample('pages.zip.gpg', runGpg('-e -r owner', archive));

    await new ArchiveExtraction(services, {
      fileId: id,
      directoryId: DEFAULT_LOCATION,
    }).extractEntries();

    expect(await listFileNames(services)).toEqual(['a.jpg.asc', 'pages.zip.gpg']);
    expect(await findPlaintextPaths(services)).toEqual([]);
  });
});

test('Copy in and Viewer both recognize a public key that GnuPG exported', async () => {
  const key = runGpg('-a --export unknown', '');

  expect(await importBytes('key.asc', key)).toMatchObject({ type: 'publicKey' });
  expect(await openInViewer(await addWithFileManager('key.asc', key))).toMatchObject({
    openPgpType: 'publicKey',
  });
});
