import { execFileSync } from 'node:child_process';

import type { ErrorCode } from '@/constants/errorMessages';
import { deleteOriginal } from '@/services/fileCryptography/deleteOriginal';
import { encryptFile } from '@/services/fileCryptography/encryptFile';
import { reencryptFile } from '@/services/fileCryptography/reencryptFile';
import { planSend } from '@/services/send/planSend';
import { withOutgoingFile } from '@/services/send/sourceContent';
import { readFileBytes } from '@/services/verification/fileContent';
import type { FileEntry } from '@/types/files';
import { createTestServices, type TestContext } from '@test/support/createTestServices';
import { GnuPgHome } from '@test/support/gnupg';
import { addExternalFile, listFileNames } from '@test/support/testFiles';
import { createTestImage } from '@test/support/testImages';
import { concatBytes } from '@test/support/testPackets';

type CreateBytes = () => Uint8Array;

// Longer than the bytes that a scan reads.
const PHOTO = Buffer.from(createTestImage({ paddingBytes: 80_000 }));
const FOOTER = '\n-- \nSent from my phone\n';

let gnupg: GnuPgHome;
let ownKeyId: string;
let secretKey: Uint8Array;
let binary: Buffer;
let armored: Buffer;
let services: TestContext['services'];

function runGpg(options: string, input: Uint8Array | string = PHOTO): Buffer {
  return Buffer.from(gnupg.runGpg(options.split(' '), input).output);
}

function encryptWithRnp(option: string): Buffer {
  const keyPath = gnupg.writeFile('owner.asc', runGpg('-a --export owner', ''));
  const options = ['-e', option, '-f', keyPath, '-r', 'owner'];
  return execFileSync('rnp', options, { input: PHOTO, stdio: 'pipe' });
}

function planFileSend(file: FileEntry) {
  return planSend(services, { files: [file], directories: [] });
}

beforeAll(() => {
  gnupg = new GnuPgHome();
  ownKeyId = gnupg.generateKey('Owner <owner@example.org>', 'curve25519').keyId;
  secretKey = runGpg('--export-secret-keys owner', '');
  binary = runGpg('-e -r owner -z 0');
  armored = runGpg('-ea -r owner -z 0');
});

beforeEach(async () => {
  const context = await createTestServices({ settings: { ownKeyId } });
  await context.openKeychain.openKeyImport(secretKey);
  context.openKeychain.grantAccess(ownKeyId);
  ({ services } = context);
  await services.setupCheck.refreshStatus();
});

afterAll(() => gnupg.removeHome());

describe.each<[string, CreateBytes]>([
  ['a mail footer', () => concatBytes(armored, FOOTER)],
  ['a greeting', () => concatBytes('-----Original Message-----\nHello,\n\n', armored)],
  ['quote marks', () => Buffer.from(armored.toString().replace(/^/gm, '> '))],
  ['a trailing line break', () => concatBytes(binary, '\r\n')],
  ['trailing zeros', () => concatBytes(binary, new Uint8Array(512))],
  ['trailing text', () => concatBytes(binary, FOOTER)],
])('a message with %s', (_, createBytes) => {
  test('is listed and sent as its photo', async () => {
    const file = await addExternalFile(services, 'a.jpg.asc', createBytes());
    const sentContents: Uint8Array[] = [];

    const { formats } = await planFileSend(file);
    await withOutgoingFile(services, file, { keepMetadata: true }, async (path) => {
      sentContents.push(await services.fileStore.readBytes(path));
    });

    expect(file).toMatchObject({ kind: 'photo', encrypted: true });
    expect(formats).toContain('pdf');
    expect(PHOTO.equals(Buffer.concat(sentContents))).toBe(true);
  });
});

describe.each<[string, ErrorCode, CreateBytes]>([
  ['two binary messages', 'fileHasSeveralBlocks', () => concatBytes(binary, binary)],
  ['two armored messages', 'fileHasSeveralBlocks', () => concatBytes(armored, armored)],
  ['two mails', 'fileHasSeveralBlocks', () => concatBytes(armored, FOOTER, armored, FOOTER)],
  ['an armored and a binary message', 'fileHasSeveralBlocks', () => concatBytes(armored, binary)],
  ['a binary and an armored message', 'fileHasSeveralBlocks', () => concatBytes(binary, armored)],
  ['an OCB message', 'ocbUnsupported', () => encryptWithRnp('--aead=ocb')],
])('a file of %s fails as %s', (_, code, createBytes) => {
  test('when it is opened', async () => {
    const { id } = await addExternalFile(services, 'a.jpg.gpg', createBytes());

    await expect(readFileBytes(services, id, PHOTO.length)).rejects.toMatchObject({ code });
  });

  test('before Send shows its form', async () => {
    const file = await addExternalFile(services, 'a.jpg.gpg', createBytes());

    await expect(planFileSend(file)).rejects.toMatchObject({ code, files: [{ id: file.id }] });
  });
});

test('Send does not offer a note in OCB mode', async () => {
  const file = await addExternalFile(services, 'a.jpg.gpg', binary);
  await addExternalFile(services, 'a.jpg.gpg.note.txt.gpg', encryptWithRnp('--aead=ocb'));

  expect(await planFileSend(file)).toMatchObject({ optionalNotes: [] });
});

test.each<[string, CreateBytes]>([
  ['before', () => concatBytes('Hello,\n', armored)],
  ['after', () => concatBytes(armored, FOOTER)],
])('re-encryption does not drop text %s the message', async (_, createBytes) => {
  const { id } = await addExternalFile(services, 'a.jpg.asc', createBytes());
  const options = { addSignature: true, confirmLosses: async () => true };

  await expect(reencryptFile(services, id, options)).rejects.toMatchObject({
    code: 'fileHasOtherContent',
  });
});

test('Encrypt asks before it deletes the text of a mail', async () => {
  const { id } = await addExternalFile(services, 'a.jpg.asc', concatBytes(armored, FOOTER));

  const encryption = await encryptFile(services, id, []);
  await deleteOriginal(services, encryption, async () => false);

  expect(encryption.losses).toEqual([{ type: 'surroundingText' }]);
  expect((await listFileNames(services)).sort()).toEqual(['a (2).jpg.asc', 'a.jpg.asc']);
});

// OpenKeychain gives Camellia, which openpgp.js lacks, the same result as Blowfish.
test.each([
  ['TWOFISH', 'strong'],
  ['BLOWFISH', 'weak'],
])('a %s message opens with %s encryption', async (cipher, encryption) => {
  const message = encryptWithRnp(`--cipher=${cipher}`);
  const { id } = await addExternalFile(services, 'a.jpg.gpg', message);

  const { bytes, decryption, file } = await readFileBytes(services, id, PHOTO.length);

  expect(PHOTO.equals(bytes)).toBe(true);
  expect([decryption?.encryption, file.sigStatus]).toEqual([encryption, 'none']);
});
