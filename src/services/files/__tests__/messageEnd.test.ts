import { KIB } from '@/constants/limits';
import { createTestAdapters, type TestAdapters } from '@test/support/createTestAdapters';
import { buildZip } from '@test/support/testArchives';
import { createTestImage } from '@test/support/testImages';
import { encryptBytes, getTestKeys } from '@test/support/testKeys';
import { concatBytes, createSessionKeyPacket } from '@test/support/testPackets';

import { createBufferSource } from '../byteSource';
import { inspectFile } from '../inspectFile';
import type { InspectionDepth } from '../inspectOpenPgpContent';
import { hasSecondMessage } from '../messageEnd';

const PHOTO = createTestImage();
const PROTECTED_DATA_TAG_BYTE = 0xd2;
const PARTIAL_LENGTH_BASE = 0xe0;

let adapters: TestAdapters;
let binary: Uint8Array;
let armored: Uint8Array;

beforeAll(async () => {
  adapters = await createTestAdapters();
  const recipients = [(await getTestKeys()).owner];
  binary = await encryptBytes(PHOTO, { recipients });
  armored = await encryptBytes(PHOTO, { recipients, armor: true });
});

afterEach(() => jest.restoreAllMocks());

/** Splits the data into parts of `2 ** exponent` bytes, as GnuPG and OpenKeychain do. */
function createStreamedMessage(exponent: number, partCount = 40): Uint8Array {
  const parts = Array.from({ length: partCount }, () =>
    concatBytes(
      [PARTIAL_LENGTH_BASE + exponent, 1],
      crypto.getRandomValues(new Uint8Array(2 ** exponent - 1)),
    ),
  );
  const header = createSessionKeyPacket('0123456789ABCDEF');
  return concatBytes(header, [PROTECTED_DATA_TAG_BYTE], ...parts, [2, 7, 7]);
}

async function containsPlaintext(content: Uint8Array, depth: InspectionDepth = 'whole') {
  const { fileStore, storagePaths } = adapters;
  const path = `${storagePaths.cacheDirectory}/input`;
  await fileStore.writeBytes(path, content);
  return (await inspectFile(fileStore, path, 'input', depth)).containsPlaintext;
}

test.each<[string, boolean, () => Uint8Array]>([
  ['a binary message', false, () => binary],
  ['a binary message and a line break', false, () => concatBytes(binary, '\r\n')],
  ['a truncated binary message', false, () => binary.subarray(0, -100)],
  ['a message in parts of 8 KiB', false, () => createStreamedMessage(13)],
  ['a message in parts of 64 KiB', false, () => createStreamedMessage(16, 3)],
  ['an armored message', false, () => armored],
  ['a photo after a binary message', true, () => concatBytes(binary, PHOTO)],
  ['text after a message in parts', true, () => concatBytes(createStreamedMessage(13), 'Policy')],
  ['text after zero padding', true, () => concatBytes(binary, new Uint8Array(5 * KIB), 'Policy')],
  ['text after an armored message', true, () => concatBytes(armored, 'Policy')],
  ['text between two armored messages', true, () => concatBytes(armored, 'Policy\n', armored)],
  [
    'text between a truncated and a whole armored message',
    true,
    () => concatBytes(armored.subarray(0, -100), '\nPolicy\n', armored),
  ],
])('%s, alone or zipped, gives containsPlaintext=%s', async (_, expected, createContent) => {
  const content = createContent();

  expect(await containsPlaintext(content)).toBe(expected);
  expect(await containsPlaintext(buildZip({ name: 'a', content }))).toBe(expected);
  expect(await containsPlaintext(buildZip({ name: 'a', content, method: 0 }))).toBe(expected);
});

test('does not inflate an entry that compresses better than ciphertext can', async () => {
  const content = concatBytes(binary, new Uint8Array(1024 * KIB));

  expect(await containsPlaintext(buildZip({ name: 'a', content }))).toBe(true);
});

test('reads only the length fields of a message that OpenKeychain wrote', async () => {
  const readBytes = jest.spyOn(adapters.fileStore, 'readBytes');

  await containsPlaintext(createStreamedMessage(16));

  const lengths = readBytes.mock.calls.map(([, range]) => range?.length ?? Infinity);
  expect(lengths.reduce((sum, length) => sum + length)).toBeLessThan(16 * KIB);
});

test('a scan reads a binary message once', async () => {
  const readBytes = jest.spyOn(adapters.fileStore, 'readBytes');

  await containsPlaintext(createStreamedMessage(16), 'ends');

  expect(readBytes).toHaveBeenCalledTimes(1);
});

test('does not follow the zeros of an erased message as packets', async () => {
  const source = createBufferSource(Buffer.alloc(64 * KIB));
  const readRange = jest.spyOn(source, 'readRange');

  await hasSecondMessage(source, false);

  expect(readRange.mock.calls.length).toBeLessThan(5);
});
