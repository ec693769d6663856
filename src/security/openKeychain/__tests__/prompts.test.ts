import { OperationCanceled } from '@/utils/errors';
import { createTestKeyService, OUTPUT_PATH } from '@test/support/createTestKeyService';

async function createLockedKeyService() {
  const fixture = await createTestKeyService();
  const { keyService, openKeychain, encryptRequest, decryptRequest } = fixture;
  openKeychain.requirePassphrase();
  const operations = {
    encrypt: (allowPrompt?: boolean) => keyService.encryptData({ ...encryptRequest, allowPrompt }),
    decrypt: (allowPrompt?: boolean) => keyService.decryptData({ ...decryptRequest, allowPrompt }),
    sign: (allowPrompt?: boolean) =>
      keyService.createDetachedSignature({ ...encryptRequest, allowPrompt }),
  };
  return { ...fixture, operations };
}

describe.each([
  ['encrypt', 1],
  ['sign', 1],
  ['decrypt', 3],
] as const)('%s', (operationName, maxPromptCount) => {
  test('retries after the passphrase prompt', async () => {
    const { operations, openKeychain } = await createLockedKeyService();

    await operations[operationName]();

    expect(openKeychain.requestLog.map(({ promptId }) => promptId)).toEqual([undefined, 1]);
  });

  test('ends without output when the prompt is canceled', async () => {
    const { operations, openKeychain, fileStore } = await createLockedKeyService();
    openKeychain.setPromptChoice('passphrase', { result: 'canceled' });

    await expect(operations[operationName]()).rejects.toThrow(OperationCanceled);
    expect(await fileStore.getFileStat(OUTPUT_PATH)).toBeNull();
  });

  test('opens no prompt with allowPrompt=false', async () => {
    const { operations, openKeychain } = await createLockedKeyService();

    await expect(operations[operationName](false)).rejects.toMatchObject({
      code: 'promptRequired',
    });
    expect(openKeychain.promptLog).toEqual([]);
  });

  test(`fails when interaction is still required after prompt ${maxPromptCount}`, async () => {
    const { operations, openKeychain } = await createLockedKeyService();
    const launchPrompt = jest.spyOn(openKeychain, 'launchPrompt').mockResolvedValue('confirmed');

    await expect(operations[operationName]()).rejects.toMatchObject({ code: 'promptRequired' });
    expect(launchPrompt).toHaveBeenCalledTimes(maxPromptCount);
  });
});

test('decrypts after a chain of three prompts', async () => {
  const { operations, openKeychain } = await createLockedKeyService();
  openKeychain.revokeAccess();

  await operations.decrypt();

  const promptTypes = openKeychain.promptLog.map(({ type }) => type);
  expect(promptTypes).toEqual(['registration', 'allowKey', 'passphrase']);
});

test('sends no request between a prompt and its retry', async () => {
  const { operations, keyService, openKeychain } = await createLockedKeyService();
  const prompt = openKeychain.holdNextPrompt('passphrase');
  const encryption = operations.encrypt();
  await prompt.started;

  const laterOperations = [operations.sign(), keyService.getConnectionStatus()];
  prompt.release();
  await Promise.all([encryption, ...laterOperations]);

  expect(openKeychain.requestLog.map(({ action }) => action)).toEqual([
    'SIGN_AND_ENCRYPT',
    'SIGN_AND_ENCRYPT',
    'DETACHED_SIGN',
    'CHECK_PERMISSION',
  ]);
});

test('runs the next request after a canceled one', async () => {
  const { operations, keyService, openKeychain } = await createLockedKeyService();
  openKeychain.setPromptChoice('passphrase', { result: 'canceled' });

  const results = await Promise.allSettled([operations.sign(), keyService.requestConnection()]);

  expect(results).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled' }]);
});

describe('suspendPrompts', () => {
  test('defers a prompt while requests that need none keep running', async () => {
    const { operations, keyService, openKeychain, encryptRequest } = await createLockedKeyService();
    const resumePrompts = keyService.suspendPrompts();
    const signing = operations.sign();

    await keyService.encryptData({ ...encryptRequest, sign: false });
    expect(openKeychain.promptLog).toHaveLength(0);

    resumePrompts();
    await signing;
    expect(openKeychain.promptLog).toHaveLength(1);
  });

  test('keeps a suspension in effect when another one is ended twice', async () => {
    const { operations, keyService, openKeychain } = await createLockedKeyService();
    const endFirstSuspension = keyService.suspendPrompts();
    const endSecondSuspension = keyService.suspendPrompts();
    const signing = operations.sign();

    endFirstSuspension();
    endFirstSuspension();
    await keyService.getConnectionStatus();

    expect(openKeychain.promptLog).toHaveLength(0);
    endSecondSuspension();
    await signing;
  });

  test('does not defer a request with allowPrompt=false', async () => {
    const { operations, keyService } = await createLockedKeyService();
    keyService.suspendPrompts();

    await expect(operations.encrypt(false)).rejects.toMatchObject({ code: 'promptRequired' });
  });
});
