import { createTestServices } from '@test/support/createTestServices';
import { addExternalFile, addTestFile, findPlaintextPaths } from '@test/support/testFiles';
import { encryptBytes } from '@test/support/testKeys';

import { openInOtherApp } from '../openInOtherApp';

const PDF_CONTENT = '%PDF-1.7 income';

test('names the copy after its content type', async () => {
  const { services, shareSheet } = await createTestServices();
  const file = await addTestFile(services, 'Return', { content: PDF_CONTENT });

  await openInOtherApp(services, file.id);

  expect(shareSheet.openedFiles).toMatchObject([
    { path: expect.stringMatching(/\/Return\.pdf$/), mimeType: 'application/pdf' },
  ]);
});

test('keeps the copy in the background until the scheduled purge', async () => {
  const { services, purgeScheduler } = await createTestServices();
  const file = await addTestFile(services, 'Return.pdf', { content: PDF_CONTENT });
  await openInOtherApp(services, file.id);

  await services.plaintextStore.handleBackground();
  expect(await findPlaintextPaths(services, PDF_CONTENT)).toHaveLength(1);

  await purgeScheduler.runPendingPurge();
  expect(await findPlaintextPaths(services, PDF_CONTENT)).toEqual([]);
});

test('deletes the copy when no app can open it', async () => {
  const { services, shareSheet } = await createTestServices();
  const file = await addTestFile(services, 'Return.pdf', { content: PDF_CONTENT });
  shareSheet.hasViewerApp = false;

  await expect(openInOtherApp(services, file.id)).rejects.toMatchObject({ code: 'noViewerApp' });

  expect(await findPlaintextPaths(services, PDF_CONTENT)).toEqual([]);
});

test('leaves a file that is stored as plaintext where it is', async () => {
  const { services } = await createTestServices();
  const file = await addExternalFile(services, 'Return.pdf', PDF_CONTENT);

  await openInOtherApp(services, file.id);
  await services.plaintextStore.purgePlaintext();

  expect(await findPlaintextPaths(services, PDF_CONTENT)).toEqual([file.path]);
});

test('refuses a file that was replaced outside the app', async () => {
  const { services, fileStore, keys } = await createTestServices();
  const file = await addTestFile(services, 'Return.pdf', { content: PDF_CONTENT });
  await fileStore.writeBytes(
    file.path,
    await encryptBytes(PDF_CONTENT, { recipients: [keys.owner] }),
  );

  await expect(openInOtherApp(services, file.id)).rejects.toMatchObject({ code: 'fileInvalid' });
});
