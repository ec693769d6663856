import { KIB, MIB } from '@/constants/limits';
import { createTestAdapters, type TestAdapters } from '@test/support/createTestAdapters';
import { buildZip, CIPHERTEXT } from '@test/support/testArchives';
import { createTestImage } from '@test/support/testImages';
import { encryptBytes, getTestKeys, signBytes, type TestKeys } from '@test/support/testKeys';
import { concatBytes, createSessionKeyPacket } from '@test/support/testPackets';

import { inspectFile } from '../inspectFile';

const PHOTO = createTestImage();
const APPLE_DOUBLE = concatBytes([0, 5, 0x16, 7, 0, 2, 0, 0], 'Mac OS X');

let adapters: TestAdapters;
let owner: TestKeys['owner'];

beforeAll(async () => {
  adapters = await createTestAdapters();
  ({ owner } = await getTestKeys());
});

async function containsPlaintext(content: Uint8Array | string): Promise<boolean> {
  const { fileStore, storagePaths } = adapters;
  const path = `${storagePaths.cacheDirectory}/input`;
  await fileStore.writeBytes(path, Buffer.from(content));
  return (await inspectFile(fileStore, path, 'input')).containsPlaintext;
}

function signPhoto(armor: boolean): Promise<Uint8Array> {
  return signBytes(PHOTO, { signer: owner, detached: true, armor });
}

test.each<[string, boolean, () => Promise<Uint8Array> | Uint8Array | string]>([
  ['ciphertext', false, () => CIPHERTEXT],
  ['a binary signature', false, () => signPhoto(false)],
  ['an armored signature', false, () => signPhoto(true)],
  ['a binary public key', false, () => owner.publicKey.write()],
  ['an armored public key', false, () => owner.publicKey.armor()],
  ['a photo', true, () => PHOTO],
  ['a signed-only message', true, () => signBytes(PHOTO, { signer: owner })],
  [
    'a photo after a recipient packet',
    true,
    () => concatBytes(createSessionKeyPacket('0123456789ABCDEF'), PHOTO),
  ],
  ['text after a begin line', true, () => '-----BEGIN PGP MESSAGE-----\n\nPolicy #A12'],
  ['text after a signature', true, async () => concatBytes(await signPhoto(true), 'Policy #A12')],
  ['an armored key pair', true, () => owner.publicKey.armor() + owner.privateKey.armor()],
  ['a binary key pair', true, () => concatBytes(owner.publicKey.write(), owner.privateKey.write())],
])('%s, alone or zipped, gives containsPlaintext=%s', async (_, expected, createContent) => {
  const content = await createContent();

  expect(await containsPlaintext(content)).toBe(expected);
  expect(await containsPlaintext(buildZip('a.gpg', { name: 'b.gpg', content }))).toBe(expected);
  expect(await containsPlaintext(buildZip({ name: 'b.gpg', content, method: 0 }))).toBe(expected);
});

test.each([
  ['a directory', buildZip({ name: 'Tax/', content: '' }, 'Tax/a.gpg')],
  ['macOS metadata', buildZip('a.gpg', { name: '__MACOSX/._a.gpg', content: APPLE_DOUBLE })],
  ['a stored ZIP of ciphertext', buildZip({ name: 'a.zip', content: buildZip('a'), method: 0 })],
])('finds no plaintext in a ZIP with %s', async (_, bytes) => {
  expect(await containsPlaintext(bytes)).toBe(false);
});

test.each([
  ['a photo named as metadata', buildZip({ name: '__MACOSX/._a.jpg', content: PHOTO })],
  ['a photo named as a directory', buildZip({ name: 'Tax/', content: PHOTO })],
  ['a photo that declares no size', buildZip({ name: 'a', content: PHOTO, sizeBytes: 0 })],
  ['an unlisted first entry', buildZip({ name: 'a', content: PHOTO, isUnlisted: true }, 'b')],
  ['an unlisted last entry', buildZip('a', { name: 'b', content: PHOTO, isUnlisted: true })],
  ['data after its end', concatBytes(buildZip('a'), PHOTO)],
  [
    'a nested photo',
    buildZip({ name: 'a', content: buildZip({ name: 'b', content: PHOTO }), method: 0 }),
  ],
  ['a password', buildZip({ name: 'a', flags: 1 })],
  ['an unsupported method', buildZip({ name: 'a', method: 12 })],
  [
    'an unfinished deflate stream',
    buildZip({ name: 'a', content: '', data: concatBytes([0, 99, 0, 156, 255], 'Policy #A12') }),
  ],
  ['no central directory', buildZip('a').subarray(0, 60)],
])('assumes plaintext in a ZIP with %s', async (_, bytes) => {
  expect(await containsPlaintext(bytes)).toBe(true);
});

test('reads only small ranges of a large ZIP', async () => {
  const content = await encryptBytes(new Uint8Array(4 * MIB), { recipients: [owner] });
  const readBytes = jest.spyOn(adapters.fileStore, 'readBytes');

  expect(await containsPlaintext(buildZip({ name: 'a.gpg', content, method: 0 }))).toBe(false);

  const lengths = readBytes.mock.calls.map(([, range]) => range?.length ?? Infinity);
  expect(lengths.reduce((sum, length) => sum + length)).toBeLessThan(100 * KIB);
});
