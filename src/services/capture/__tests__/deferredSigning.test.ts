import { deleteFile } from '@/services/files/deleteFile';
import { createTestServices } from '@test/support/createTestServices';
import { runTestBurst, startTestBurst, waitForCaptureJobs } from '@test/support/testCapture';
import { findPlaintextPaths, listFiles } from '@test/support/testFiles';
import { createTestImage } from '@test/support/testImages';
import { decryptBytes, encryptBytes } from '@test/support/testKeys';

async function captureUnsignedPhotos(frameCount: number) {
  const context = await createTestServices();
  context.openKeychain.requirePassphrase({ promptResult: 'canceled' });
  const files = await runTestBurst(context, { frameCount });
  context.openKeychain.setPromptChoice('passphrase', { result: 'confirmed' });
  const { captureJobStore, captureQueue } = context.services;
  const retrySigning = () => captureQueue.retrySigning(captureJobStore.getJobs());
  return { ...context, files, retrySigning };
}

test('signs a whole burst for the same recipients after one passphrase prompt', async () => {
  const context = await createTestServices();
  const { fileStore, keys, openKeychain, services } = context;
  openKeychain.requirePassphrase();

  const files = await runTestBurst(context, {
    frameCount: 3,
    recipientKeyIds: [keys.accountant.keyId],
  });

  const options = { recipient: keys.accountant, signer: keys.owner };
  const results = await Promise.all(
    files.map(async ({ path }) => decryptBytes(await fileStore.readBytes(path), options)),
  );
  expect(results).toHaveLength(3);
  expect(openKeychain.promptLog).toHaveLength(1);
  expect(services.captureJobStore.getJobs()).toEqual([]);
  expect(await findPlaintextPaths(services)).toEqual([]);
});

test('keeps every photo, reported as unsigned, when the prompt is canceled', async () => {
  const { openKeychain, services } = await captureUnsignedPhotos(3);

  expect(await listFiles(services)).toMatchObject(
    Array(3).fill({ encrypted: true, signed: false }),
  );
  expect(services.captureJobStore.getJobs()).toMatchObject(
    Array(3).fill({ state: 'written', isSigned: false }),
  );
  expect(openKeychain.promptLog).toHaveLength(1);
  expect(await findPlaintextPaths(services)).toEqual([]);
});

test('commits the whole burst and deletes its plaintext before the prompt opens', async () => {
  const context = await createTestServices();
  context.openKeychain.requirePassphrase();
  const prompt = context.openKeychain.holdNextPrompt('passphrase');

  void startTestBurst(context, { frameCount: 3 });
  await prompt.started;

  expect(await listFiles(context.services)).toHaveLength(3);
  expect(await findPlaintextPaths(context.services)).toEqual([]);
});

test('signs every photo after a prompt that outlasts the background purge', async () => {
  const context = await createTestServices();
  const { clock, openKeychain, purgeScheduler, services } = context;
  openKeychain.requirePassphrase();
  const prompt = openKeychain.holdNextPrompt('passphrase');
  await startTestBurst(context, { frameCount: 2 });
  await prompt.started;

  await services.plaintextStore.handleBackground();
  clock.advanceTime(120_000);
  await purgeScheduler.runPendingPurge();
  prompt.release();
  await services.plaintextStore.handleForeground();
  await waitForCaptureJobs(services);

  expect(await listFiles(services)).toMatchObject(Array(2).fill({ signed: true }));
});

test('defers the prompt of another operation until the burst is stored', async () => {
  const context = await createTestServices();
  const { openKeychain, services } = context;
  let fileCountAtPrompt = 0;
  openKeychain.setPromptHandler(async () => {
    fileCountAtPrompt = (await listFiles(services)).length;
    return { result: 'canceled' };
  });

  await Promise.all([
    runTestBurst(context, { frameCount: 2 }),
    services.keyService.selectPublicKeys(),
  ]);

  expect(fileCountAtPrompt).toBe(2);
});

test('keeps the photo unsigned, with the cause, when signing fails', async () => {
  const context = await createTestServices();
  for (let attemptIndex = 0; attemptIndex < 2; attemptIndex += 1) {
    context.openKeychain.failNextRequest('SIGN_AND_ENCRYPT');
    context.openKeychain.failNextRequest('DETACHED_SIGN');
  }

  await runTestBurst(context);

  expect(await listFiles(context.services)).toMatchObject([{ signed: false }]);
  expect(context.services.captureJobStore.getJobs()).toMatchObject([
    { state: 'written', isSigned: false, error: 'signingFailed' },
  ]);
});

test('signs unsigned photos on request', async () => {
  const { services, retrySigning } = await captureUnsignedPhotos(1);

  await retrySigning();

  expect(await listFiles(services)).toMatchObject([
    { signed: true, thumbnailId: expect.any(String) },
  ]);
  expect(services.captureJobStore.getJobs()).toEqual([]);
});

test('does not sign a photo that was replaced outside the app', async () => {
  const { files, fileStore, keys, services, retrySigning } = await captureUnsignedPhotos(1);
  const ciphertext = await encryptBytes(createTestImage(), {
    recipients: [keys.owner],
    armor: true,
  });
  for (const { path } of files) await fileStore.writeBytes(path, ciphertext);

  await retrySigning();

  expect(await listFiles(services)).toMatchObject([{ signed: false, sigStatus: 'invalid' }]);
});

test('drops the job of an unsigned photo that was deleted', async () => {
  const { files, services, retrySigning } = await captureUnsignedPhotos(1);
  for (const { id } of files) await deleteFile(services, id, { includeNotes: true });

  await retrySigning();

  expect(services.captureJobStore.getJobs()).toEqual([]);
});
