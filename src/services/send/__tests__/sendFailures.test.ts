import { OperationCanceled } from '@/utils/errors';
import { createTestServices, type TestContext } from '@test/support/createTestServices';
import { addTestFile, listPathsBelow, modifyByte } from '@test/support/testFiles';
import { createUnlockedServices } from '@test/support/testLock';
import {
  addTestPages,
  decryptSharedFile,
  readPdfPages,
  readZipEntries,
  sendTestFiles,
} from '@test/support/testSend';

function listTemporaryPaths({ fileStore, storagePaths }: TestContext): Promise<string[]> {
  return listPathsBelow(fileStore, storagePaths.cacheDirectory);
}

describe.each([
  ['pdf', readPdfPages],
  ['zip', readZipEntries],
] as const)('sending a %s', (format, readItems) => {
  test.each(['DECRYPT_VERIFY', 'SIGN_AND_ENCRYPT'] as const)(
    'leaves nothing after Cancel during %s',
    async (action) => {
      const context = await createTestServices();
      const files = await addTestPages(context, [100, 200]);
      const hold = context.openKeychain.holdNextRequest(action);
      const controller = new AbortController();

      const sending = sendTestFiles(context, files, { format }, { signal: controller.signal });
      await hold.started;
      controller.abort();
      hold.release();

      await expect(sending).rejects.toBeInstanceOf(OperationCanceled);
      expect(await listTemporaryPaths(context)).toEqual([]);
      expect(context.shareSheet.sharedFiles).toEqual([]);
    },
  );

  test('holds no plaintext while the app is locked and finishes after the unlock', async () => {
    const context = await createUnlockedServices();
    const files = await addTestPages(context, [100, 200]);
    const hold = context.openKeychain.holdNextRequest(
      ({ inputPath }) => inputPath === files[1]?.path,
    );

    const sending = sendTestFiles(context, files, { format });
    await hold.started;
    await context.services.appLock.lockApp();
    const lockedPaths = await listTemporaryPaths(context);
    hold.release();
    await context.services.appLock.requestUnlock();
    await sending;

    expect(lockedPaths).toEqual([]);
    expect(Object.keys(await readItems(await decryptSharedFile(context)))).toHaveLength(2);
    expect(await listTemporaryPaths(context)).toEqual(
      context.shareSheet.sharedFiles.map(({ path }) => path),
    );
  });

  test('names a file that was changed on disk and sends nothing', async () => {
    const context = await createTestServices();
    const files = await addTestPages(context, [100, 200]);
    await modifyByte(context.fileStore, files[1]?.path ?? '');

    await expect(sendTestFiles(context, files, { format })).rejects.toMatchObject({
      code: 'fileDamaged',
      files: [{ name: 'Page 2.jpg.asc' }],
    });
    expect(await listTemporaryPaths(context)).toEqual([]);
  });
});

test('names a page that is not an image', async () => {
  const context = await createTestServices();
  const file = await addTestFile(context.services, 'a.jpg', { content: 'Text' });

  await expect(sendTestFiles(context, [file], { format: 'pdf' })).rejects.toMatchObject({
    code: 'imageUnreadable',
    files: [{ name: 'a.jpg.asc' }],
  });
});

test('leaves nothing when the system picker is canceled', async () => {
  const context = await createTestServices();
  const files = await addTestPages(context, [100]);

  await expect(
    sendTestFiles(context, files, { destination: 'systemPicker' }),
  ).rejects.toBeInstanceOf(OperationCanceled);
  expect(await listTemporaryPaths(context)).toEqual([]);
});

test('refuses before any decryption when the result cannot fit on the disk', async () => {
  const context = await createTestServices();
  const files = await addTestPages(context, [100]);
  context.fileStore.setFreeBytes(100);

  await expect(sendTestFiles(context, files)).rejects.toMatchObject({ code: 'diskFull' });
  expect(context.openKeychain.requestLog.map(({ inputPath }) => inputPath)).not.toContain(
    files[0]?.path,
  );
});
