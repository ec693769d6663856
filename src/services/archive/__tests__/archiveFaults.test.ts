import { MAX_UNZIPPED_BYTES, MAX_ZIP_ENTRY_COUNT } from '@/constants/archiveLimits';
import { MIB } from '@/constants/limits';
import type { Services } from '@/services/Services';
import { createTestServices } from '@test/support/createTestServices';
import {
  buildZip,
  encodeCrc32,
  unzipTestBytes,
  type TestZipEntry,
} from '@test/support/testArchives';
import { concatBytes } from '@test/support/testPackets';

const UNICODE_PATH_FIELD = concatBytes([0x75, 0x70, 12, 0, 1], encodeCrc32('_.gpg'), '税.gpg');

let services: Services;
beforeEach(async () => {
  ({ services } = await createTestServices());
});

function buildZipWithEndField(fieldOffset: number, value: number): Buffer {
  const bytes = buildZip('a.gpg', 'b.gpg');
  bytes.writeUInt16LE(value, bytes.length - 22 + fieldOffset);
  return bytes;
}

test.each<[string, (TestZipEntry | string)[], string[]]>([
  ['macOS metadata', ['a.gpg', '__MACOSX/._a.gpg', '._a.gpg', 'Tax/.DS_Store'], ['a.gpg']],
  ['backslashes', ['Tax\\a.gpg'], ['Tax/a.gpg']],
  ['a ./ prefix', [{ name: './', content: '' }, './a.gpg'], ['a.gpg']],
  ['names that differ in case', ['a.jpg.gpg', 'A.jpg.gpg'], ['A (2).jpg.gpg', 'a.jpg.gpg']],
  ['equal names', ['a.jpg.gpg', 'a.jpg.gpg'], ['a (2).jpg.gpg', 'a.jpg.gpg']],
  ['a file and a directory of one name', ['a', 'a/b', 'a/c'], ['a', 'a (2)/b', 'a (2)/c']],
  ['two dots inside a name', ['Tax..2026.jpg.gpg'], ['Tax..2026.jpg.gpg']],
  ['forbidden characters', ['Q?/a:b\0.gpg'], ['Q_/a_b_.gpg']],
  ['a CP437 name', [{ name: concatBytes('Re', [0x87], 'u ', [0xe1], '.gpg') }], ['Reçu ß.gpg']],
  ['a UTF-8 name without its flag', ['Reçu 税.gpg'], ['Reçu 税.gpg']],
  ['a Unicode Path field', [{ name: '_.gpg', extraFields: UNICODE_PATH_FIELD }], ['税.gpg']],
  ['no entries', [], []],
])('restores an archive with %s', async (_, entries, expectedPaths) => {
  const result = await unzipTestBytes(services, buildZip(...entries));

  expect(result).toMatchObject({ paths: expectedPaths, rejections: [] });
});

test.each<[string, TestZipEntry, string]>([
  ['a parent segment', { name: '../a.gpg' }, 'zipEntryParentPath'],
  ['a parent segment after a backslash', { name: 'Tax\\..\\b.gpg' }, 'zipEntryParentPath'],
  ['a parent segment in a directory', { name: '../Tax/', content: '' }, 'zipEntryParentPath'],
  ['a parent segment before metadata', { name: '../.DS_Store' }, 'zipEntryParentPath'],
  ['an absolute path', { name: '/b.gpg' }, 'zipEntryAbsolutePath'],
  ['a drive letter', { name: 'C:\\b.gpg' }, 'zipEntryAbsolutePath'],
  ['no name', { name: '' }, 'zipEntryUnnamed'],
  ['33 directory levels', { name: `${'d/'.repeat(33)}b.gpg` }, 'directoryTooDeep'],
  ['a symbolic link', { name: 'b', unixMode: 0o120777 }, 'zipEntrySymbolicLink'],
  ['bzip2 compression', { name: 'b', method: 12 }, 'zipEntryUnsupportedMethod'],
  ['a password', { name: 'b', flags: 1 }, 'zipPasswordProtected'],
  ['a wrong CRC', { name: 'Tax/b', method: 0, crc32: 1 }, 'zipEntryDamaged'],
  ['less content than declared', { name: 'b', sizeBytes: MIB }, 'zipEntryDamaged'],
  ['a malformed deflate stream', { name: 'b', data: Uint8Array.of(7, 7) }, 'zipEntryDamaged'],
  ['a truncated deflate stream', { name: 'b', data: Uint8Array.of(0x4b) }, 'zipEntryDamaged'],
])('names an entry with %s and restores the rest', async (_, entry, expectedCode) => {
  const result = await unzipTestBytes(services, buildZip(entry, 'a.gpg'));

  expect(result).toMatchObject({ paths: ['a.gpg'], rejections: [[entry.name, expectedCode]] });
});

test.each([
  ['a password', buildZip({ name: 'a', flags: 1 }), 'zipPasswordProtected'],
  ['a missing end', buildZip('a').subarray(0, -30), 'zipDamaged'],
  ['a missing start', buildZip('a').subarray(30), 'zipDamaged'],
  ['an entry count that hides a record', buildZipWithEndField(10, 1), 'zipDamaged'],
  ['several volumes', buildZipWithEndField(4, 1), 'zipSplit'],
  ['too many entries', buildZipWithEndField(10, MAX_ZIP_ENTRY_COUNT + 1), 'zipTooManyEntries'],
  [
    'too much content',
    buildZip('a', { name: 'b', sizeBytes: MAX_UNZIPPED_BYTES }),
    'zipOutputTooLarge',
  ],
])('refuses an archive with %s', async (_, bytes, code) => {
  await expect(unzipTestBytes(services, bytes)).rejects.toMatchObject({ code });
});

test('writes no more of an entry than its declared size', async () => {
  const bytes = buildZip({ name: 'a', content: new Uint8Array(16 * MIB), sizeBytes: MIB });
  const appendBytes = jest.spyOn(services.fileStore, 'appendBytes');

  const result = await unzipTestBytes(services, bytes);

  expect(result).toMatchObject({ paths: [], rejections: [['a', 'zipEntryDamaged']] });
  expect(appendBytes.mock.calls.reduce((sum, [, chunk]) => sum + chunk.length, 0)).toBe(MIB);
});
