import { selectFile } from '@/utils/selection';
import { createTestServices, type TestContext } from '@test/support/createTestServices';
import { addExternalFile, addTestFile } from '@test/support/testFiles';
import { encryptBytes } from '@test/support/testKeys';
import {
  buildSendRequest,
  createBareJpeg,
  createExif,
  decryptSharedFile,
  METADATA_MARKER,
  readZipEntries,
  sendTestFiles,
} from '@test/support/testSend';

import { planSend } from '../planSend';
import { findRefusal } from '../sendChecks';
import { sendFiles } from '../sendFiles';

const JPEG = createBareJpeg();
// EXIF data is a TIFF file without pixels.
const TIFF = createExif(1);

let context: TestContext;

beforeEach(async () => {
  context = await createTestServices();
});

async function addReceivedFile(
  name: string,
  content: Uint8Array | string,
  recipient = context.keys.owner,
) {
  return addExternalFile(
    context.services,
    name,
    await encryptBytes(content, { recipients: [recipient] }),
  );
}

describe('an image whose metadata cannot be removed', () => {
  test('is refused by its name, in a plan that lets the user keep the metadata', async () => {
    const request = await buildSendRequest(context, [await addReceivedFile('a.DNG.gpg', TIFF)]);

    expect(findRefusal(request)).toMatchObject({ code: 'metadataNotRemovable' });
  });

  test.each([
    ['TIFF', TIFF, 'metadataNotRemovable'],
    ['Canon raw', `\0\0\0\x18ftypcrx ${METADATA_MARKER}`, 'metadataNotRemovable'],
    ['AVIF that does not decode', `\0\0\0\x1cftypavif${METADATA_MARKER}`, 'imageUnreadable'],
  ])('is not sent if it is %s named as a JPEG', async (_, content, code) => {
    const file = await addReceivedFile('a.jpg.gpg', content);

    await expect(sendTestFiles(context, [file])).rejects.toMatchObject({ code, files: [file] });
    expect(context.shareSheet.sharedFiles).toEqual([]);
  });

  test('is sent unchanged with keepMetadata', async () => {
    await sendTestFiles(context, [await addReceivedFile('a.tif.gpg', TIFF)], {
      keepMetadata: true,
    });

    expect(await decryptSharedFile(context)).toEqual(TIFF);
  });
});

test.each([
  ['a.jpg (1).gpg', 'Tax.jpg.gpg', JPEG],
  ['a.jpg.gpg.txt', 'Tax.jpg.gpg', JPEG],
  ['scan.pgp', 'Tax.pdf.gpg', '%PDF-1.7'],
  ['message.asc', 'Tax.txt.gpg', 'Paid'],
])('sends %s as %s', async (name, expectedName, content) => {
  const request = await buildSendRequest(context, [await addReceivedFile(name, content)]);

  expect(await sendFiles(context.services, request)).toBe(expectedName);
});

test('names a ZIP entry and its note after the content of a file without an extension', async () => {
  const photo = await addReceivedFile('scan.gpg', JPEG);
  const note = await addTestFile(context.services, 'scan.gpg.note.txt', { content: 'Paid' });
  const files = [photo, note].map((file) => ({ ...file, directoryNames: [] }));

  await sendTestFiles(context, [photo], { format: 'zip', files });

  const entries = await readZipEntries(await decryptSharedFile(context));
  expect(Object.keys(entries)).toEqual(['scan.jpg', 'scan.jpg.note.txt']);
});

test.each([
  ['notEncryptedToOwner', () => addReceivedFile('b.jpg.gpg', JPEG, context.keys.accountant)],
  ['fileEmpty', () => addExternalFile(context.services, 'b.jpg.gpg', '')],
])('planning rejects with %s and names only the file that causes it', async (code, addFile) => {
  const files = [await addReceivedFile('a.jpg.gpg', JPEG), await addFile()];

  await expect(planSend(context.services, { files, directories: [] })).rejects.toMatchObject({
    code,
    files: [{ name: 'b.jpg.gpg' }],
  });
});

test('does not offer a note that the owner cannot open', async () => {
  const photo = await addReceivedFile('a.jpg.gpg', JPEG);
  await addReceivedFile('a.jpg.gpg.note.txt.gpg', 'Paid', context.keys.accountant);

  expect((await planSend(context.services, selectFile(photo))).optionalNotes).toEqual([]);
});
