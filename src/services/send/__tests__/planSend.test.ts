import { MIB } from '@/constants/limits';
import type { Services } from '@/services/Services';
import type { FileEntry } from '@/types/files';
import { createTestServices } from '@test/support/createTestServices';
import { buildFileEntry } from '@test/support/fileEntries';

import { planSend } from '../planSend';
import { findRefusal } from '../sendChecks';

/** Not encrypted and already hashed, so that planning needs no recipient and no bytes. */
function buildReadableFile(overrides: Partial<FileEntry>): FileEntry {
  return buildFileEntry({ encrypted: false, sha256: '0'.repeat(64), ...overrides });
}

const PHOTO = buildReadableFile({ name: 'a.jpg.asc' });
const DOCUMENT = buildReadableFile({ name: 'b.pdf.asc', kind: 'document' });
const NOTE = buildReadableFile({ name: 'a.jpg.asc.note.txt.asc', kind: 'note' });
const SIGNATURE = buildReadableFile({ name: 'a.jpg.asc.sig', kind: 'document' });

let services: Services;

beforeAll(async () => {
  ({ services } = await createTestServices());
});

function planFiles(files: FileEntry[]) {
  return planSend(services, { files, directories: [] });
}

function buildPhotos(count: number, sizeBytes = 1000): FileEntry[] {
  return Array.from({ length: count }, (_, index) =>
    buildReadableFile({ name: `${index}.jpg.gpg`, armor: false, sizeBytes }),
  );
}

test.each([
  ['one photo', 'single', [PHOTO]],
  ['one note', 'single', [NOTE]],
  ['200 photos', 'pdf', buildPhotos(200)],
  ['201 photos', 'zip', buildPhotos(201)],
  ['a photo and a document', 'zip', [PHOTO, DOCUMENT]],
])('the default format for %s is %s', async (_, format, files) => {
  expect((await planFiles(files)).defaultContent.format).toBe(format);
});

test('makes a selected note optional and leaves a signature out', async () => {
  expect(await planFiles([NOTE, SIGNATURE, PHOTO])).toMatchObject({
    defaultContent: { files: [PHOTO] },
    optionalNotes: [NOTE],
  });
});

test('orders captured pages oldest first, and other photos by name after them', async () => {
  const expectedFiles = [
    buildReadableFile({ name: 'Z.jpg.asc', capturedAt: '2027-01-01T10:00:00.000Z' }),
    buildReadableFile({ name: 'Y.jpg.asc', capturedAt: '2027-01-01T10:00:00.300Z' }),
    buildReadableFile({ name: 'Scan 2.jpg.asc' }),
    buildReadableFile({ name: 'Scan 10.jpg.asc' }),
  ];

  const { defaultContent } = await planFiles([...expectedFiles].reverse());

  expect(defaultContent.files).toMatchObject(expectedFiles);
});

test.each([
  ['sendSelectionEmpty', []],
  ['zipTooLarge', buildPhotos(201, 3 * MIB)],
  ['fileInvalid', [PHOTO, buildReadableFile({ sigStatus: 'invalid' })]],
])('refuses a selection with %s', async (code, files) => {
  await expect(planFiles(files)).rejects.toMatchObject({ code });
});

test.each([
  ['pdfTooManyPages', buildPhotos(201)],
  ['pdfTooLarge', buildPhotos(43, 3 * MIB)],
])('refuses a PDF in original quality with %s', async (code, files) => {
  const { defaultContent } = await planFiles(files);

  expect(findRefusal({ ...defaultContent, format: 'pdf', isOriginalQuality: true })).toMatchObject({
    code,
  });
});
