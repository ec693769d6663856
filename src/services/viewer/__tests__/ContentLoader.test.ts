import { getFile } from '@/database/files/fileLookups';
import { buildFileUpdate } from '@/database/files/fileWrites';
import { OperationCanceled } from '@/utils/errors';
import { waitForState } from '@/utils/waitForState';
import { createTestLoader, flushMicrotasks } from '@test/support/createTestLoader';
import { addExternalFile, addTestFile, findPlaintextPaths } from '@test/support/testFiles';
import { createTestImage } from '@test/support/testImages';
import { encryptBytes } from '@test/support/testKeys';

describe('plaintext lifetime', () => {
  test('leaves no plaintext after leaving', async () => {
    const { services, loader, firstFile, secondFile, waitForResult } = await createTestLoader();
    loader.requestFiles([firstFile.id, secondFile.id]);
    await waitForResult(secondFile.id);
    expect(await findPlaintextPaths(services)).toHaveLength(2);

    await loader.releaseFiles();

    expect(await findPlaintextPaths(services)).toEqual([]);
  });

  test.each([false, true])(
    'leaves no plaintext when a decryption ends after leaving (imageCache=%s)',
    async (imageCache) => {
      const { services, openKeychain, loader, firstFile } = await createTestLoader({ imageCache });
      const hold = openKeychain.holdNextRequest('DECRYPT_VERIFY');
      loader.requestFiles([firstFile.id]);
      await hold.started;

      const release = loader.releaseFiles();
      hold.release();
      await release;

      expect(await findPlaintextPaths(services)).toEqual([]);
    },
  );

  test('deletes a photo that is no longer a neighbor', async () => {
    const { services, loader, firstFile, secondFile, waitForResult } = await createTestLoader();
    loader.requestFiles([firstFile.id]);
    await waitForResult(firstFile.id);

    loader.requestFiles([secondFile.id]);
    await waitForResult(secondFile.id);

    expect(await findPlaintextPaths(services)).toHaveLength(1);
  });

  test('keeps no plaintext of a document that it cannot show', async () => {
    const { services, loader, waitForResult } = await createTestLoader();
    const file = await addTestFile(services, 'Return.pdf', { content: '%PDF-1.7 income' });

    loader.requestFiles([file.id]);

    expect(await waitForResult(file.id)).toMatchObject({ status: 'loaded' });
    expect(await findPlaintextPaths(services, '%PDF-1.7 income')).toEqual([]);
  });

  test('never deletes a photo that is stored as plaintext', async () => {
    const { services, viewFile } = await createTestLoader();
    const file = await addExternalFile(services, 'Plain.jpg', createTestImage());

    await viewFile(file.id);

    expect(await findPlaintextPaths(services)).toEqual([file.path]);
  });

  test('deletes the photo in the background and reloads it on return', async () => {
    const { services, loader, firstFile, waitForResult } = await createTestLoader();
    loader.requestFiles([firstFile.id]);
    await waitForResult(firstFile.id);

    await services.plaintextStore.handleBackground();
    expect(await findPlaintextPaths(services)).toEqual([]);
    await services.plaintextStore.handleForeground();

    await waitForResult(firstFile.id);
    expect(await findPlaintextPaths(services)).toHaveLength(1);
  });
});

describe('prompts', () => {
  test('never prompts for a prefetch', async () => {
    const { services, openKeychain, loader, firstFile, waitForResult } = await createTestLoader();
    const plaintextFile = await addExternalFile(services, 'Plain.jpg', createTestImage());
    openKeychain.requirePassphrase();

    loader.requestFiles([plaintextFile.id, firstFile.id]);

    expect(await waitForResult(firstFile.id)).toMatchObject({ error: { code: 'promptRequired' } });
    expect(openKeychain.promptLog).toEqual([]);
  });

  test('prompts when the user swipes to a file whose prefetch is running', async () => {
    const { services, openKeychain, loader, firstFile } = await createTestLoader();
    const plaintextFile = await addExternalFile(services, 'Plain.jpg', createTestImage());
    openKeychain.requirePassphrase();
    const hold = openKeychain.holdNextRequest('DECRYPT_VERIFY');
    loader.requestFiles([plaintextFile.id, firstFile.id]);
    await hold.started;

    loader.requestFiles([firstFile.id, plaintextFile.id]);
    hold.release();

    await waitForState(
      loader.state,
      ({ resultsByFileId }) => resultsByFileId.get(firstFile.id)?.status === 'loaded',
    );
    expect(openKeychain.promptLog).toHaveLength(1);
  });

  test.each([
    ['confirmed', { status: 'loaded' }],
    ['canceled', { error: expect.any(OperationCanceled) }],
  ] as const)('prompts once when a %s prompt pauses the app', async (promptResult, expected) => {
    const { services, openKeychain, loader, firstFile, secondFile, waitForResult } =
      await createTestLoader();
    openKeychain.requirePassphrase({ promptResult });
    const hold = openKeychain.holdNextPrompt('passphrase');
    loader.requestFiles([firstFile.id, secondFile.id]);
    await hold.started;

    await services.plaintextStore.handleBackground();
    hold.release();
    // Queued behind the decryption, so the result arrives before the app is active again.
    await services.keyService.getConnectionStatus();
    await flushMicrotasks();
    await services.plaintextStore.handleForeground();

    await waitForResult(secondFile.id);
    expect(await waitForResult(firstFile.id)).toMatchObject(expected);
    expect(openKeychain.promptLog).toHaveLength(1);
  });

  test('does not call the key manager until the app is unlocked', async () => {
    const { services, loader, firstFile, waitForResult, listDecryptedPaths } =
      await createTestLoader();
    services.plaintextStore.state.setState({ isLocked: true });

    loader.requestFiles([firstFile.id]);
    await flushMicrotasks();
    expect(listDecryptedPaths()).toEqual([]);

    services.plaintextStore.state.setState({ isLocked: false });
    expect(await waitForResult(firstFile.id)).toMatchObject({ status: 'loaded' });
  });
});

describe('loading', () => {
  test('does not decrypt a file that the user swiped past', async () => {
    const {
      services,
      openKeychain,
      loader,
      firstFile,
      secondFile,
      waitForResult,
      listDecryptedPaths,
    } = await createTestLoader();
    const thirdFile = await addTestFile(services, 'Third.jpg');
    const hold = openKeychain.holdNextRequest('DECRYPT_VERIFY');
    loader.requestFiles([firstFile.id, secondFile.id]);
    await hold.started;

    loader.requestFiles([secondFile.id, thirdFile.id]);
    loader.requestFiles([thirdFile.id]);
    hold.release();

    await waitForResult(thirdFile.id);
    expect(listDecryptedPaths()).toEqual([firstFile.path, thirdFile.path]);
  });

  test('creates a thumbnail on first view', async () => {
    const { services, loader, firstFile, waitForResult } = await createTestLoader();
    await services.settingsStore.updateSettings({ thumbCache: true });

    loader.requestFiles([firstFile.id]);
    await waitForResult(firstFile.id);
    await flushMicrotasks();
    await loader.releaseFiles();

    expect((await getFile(services.database, firstFile.id)).thumbnailId).not.toBeNull();
  });

  test.each([
    ['addSecretKey', { status: 'loaded' }],
    ['addPublicKey', { error: { code: 'notEncryptedToOwner' } }],
  ] as const)('tries the other keys after %s', async (addKey, expected) => {
    const { services, openKeychain, keys, loader, waitForResult } = await createTestLoader();
    const ciphertext = await encryptBytes(createTestImage(), { recipients: [keys.accountant] });
    const file = await addExternalFile(services, 'Other.jpg.gpg', ciphertext);
    openKeychain[addKey](keys.accountant);
    loader.requestFiles([file.id]);
    await waitForResult(file.id);

    loader.retryCurrentFile({ tryOtherKeys: true });

    expect(await waitForResult(file.id)).toMatchObject(expected);
  });
});

test('reloads a changed photo whose old plaintext cannot be deleted', async () => {
  const { services, fileStore, loader, firstFile, waitForResult } = await createTestLoader();
  loader.requestFiles([firstFile.id]);
  await waitForResult(firstFile.id);
  jest.spyOn(fileStore, 'deletePath').mockRejectedValueOnce(new Error('Injected failure'));

  await services.database.runStatements(buildFileUpdate(firstFile.id, { sha256: null }));
  await flushMicrotasks();

  expect(await waitForResult(firstFile.id)).toMatchObject({ status: 'loaded' });
});

test('opens a photo on return if the app left the foreground as its plaintext was moved', async () => {
  const { services, fileStore, loader, firstFile, waitForResult } = await createTestLoader();
  const { plaintextStore } = services;
  jest.spyOn(fileStore, 'renamePath').mockImplementationOnce(async (...args) => {
    await plaintextStore.handleBackground();
    return fileStore.renamePath(...args);
  });
  loader.requestFiles([firstFile.id]);
  await waitForState(plaintextStore.state, () => !plaintextStore.isAppActive());
  await flushMicrotasks();

  await plaintextStore.handleForeground();

  expect(await waitForResult(firstFile.id)).toMatchObject({ status: 'loaded' });
});
