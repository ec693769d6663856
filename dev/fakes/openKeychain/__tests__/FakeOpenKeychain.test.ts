import { MemoryFileStore } from '@dev/fakes/MemoryFileStore';
import { FakeOpenKeychain } from '@dev/fakes/openKeychain/FakeOpenKeychain';
import { NO_KEY_ID } from '@dev/fakes/openKeychain/prompts';
import { encryptBytes } from '@test/support/testKeys';

import { CONTENT, createFixture, getPromptId } from './createFixture';

let fixture: Awaited<ReturnType<typeof createFixture>>;

beforeEach(async () => {
  fixture = await createFixture();
});

/** Launches each prompt and retries. Returns null when a prompt is canceled. */
async function sendWithPrompts(request: Parameters<typeof fixture.sendRequest>[0]) {
  let response = await fixture.sendRequest(request);
  while (response.status === 'interactionRequired') {
    const { promptId } = response;
    if ((await fixture.openKeychain.launchPrompt(promptId)) === 'canceled') return null;
    response = await fixture.sendRequest({ ...request, promptId });
  }
  return response;
}

function listPromptTypes() {
  return fixture.openKeychain.promptLog.map(({ type }) => type);
}

describe('prompts', () => {
  test('a first decryption chains three prompts and the next needs none', async () => {
    const { openKeychain, owner } = fixture;
    openKeychain.revokeAccess();
    openKeychain.requirePassphrase();
    const inputBytes = await encryptBytes(CONTENT, { recipients: [owner] });

    await sendWithPrompts({ action: 'DECRYPT_VERIFY', inputBytes });

    expect(listPromptTypes()).toEqual(['registration', 'allowKey', 'passphrase']);
    expect((await fixture.decryptInput(inputBytes)).status).toBe('success');
  });

  test('a canceled passphrase prompt leaves the key locked', async () => {
    fixture.openKeychain.requirePassphrase({ promptResult: 'canceled' });
    const request = { action: 'DETACHED_SIGN', signKeyId: fixture.owner.keyId } as const;

    expect(await sendWithPrompts(request)).toBeNull();
    expect((await fixture.sendRequest(request)).status).toBe('interactionRequired');
  });

  test('the Allow prompt always cancels when only the public key is stored', async () => {
    const inputBytes = await encryptBytes(CONTENT, { recipients: [fixture.accountant] });

    expect(await sendWithPrompts({ action: 'DECRYPT_VERIFY', inputBytes })).toBeNull();
    expect(listPromptTypes()).toEqual(['allowKey']);
  });

  test('a newer prompt invalidates the older', async () => {
    const olderPromptId = getPromptId(await fixture.sendRequest({ action: 'GET_KEY_IDS' }));
    await fixture.sendRequest({ action: 'GET_KEY_IDS' });

    await expect(fixture.openKeychain.launchPrompt(olderPromptId)).rejects.toThrow(
      'no longer valid',
    );
  });

  test('a retry without promptId requests the picker again', async () => {
    const { openKeychain, sendRequest } = fixture;
    await openKeychain.launchPrompt(getPromptId(await sendRequest({ action: 'GET_KEY_IDS' })));

    expect((await sendRequest({ action: 'GET_KEY_IDS' })).status).toBe('interactionRequired');
  });

  test('a prompt handler cannot select an expired recipient', async () => {
    const { openKeychain, owner, accountant } = fixture;
    openKeychain.setPromptHandler(async ({ candidateKeys }) => ({
      result: 'confirmed',
      keyIds: candidateKeys.map(({ keyId }) => keyId),
    }));

    expect(await sendWithPrompts({ action: 'GET_KEY_IDS' })).toMatchObject({
      keyIds: [owner.keyId, accountant.keyId],
    });
  });

  test('choosing no signing key succeeds with key ID 0', async () => {
    fixture.openKeychain.setPromptChoice('selectSigningKey', { result: 'confirmed', keyIds: [] });

    expect(await sendWithPrompts({ action: 'GET_SIGN_KEY_ID' })).toEqual({
      status: 'success',
      signKeyId: NO_KEY_ID,
    });
  });

  test('generates a key only while userId matches no secret key', async () => {
    const request = { action: 'GET_SIGN_KEY_ID', userId: 'Demo <demo@example.org>' } as const;

    const firstResponse = await sendWithPrompts(request);

    expect(firstResponse).toMatchObject({ primaryUserId: request.userId });
    expect(await sendWithPrompts(request)).toEqual(firstResponse);
    expect(listPromptTypes()).toEqual(['createKey', 'selectSigningKey']);
  });
});

describe('transport', () => {
  test.each(['request', 'prompt'])('throws on a call during a %s', async (heldCall) => {
    const { openKeychain, sendRequest } = fixture;
    const hold =
      heldCall === 'request'
        ? openKeychain.holdNextRequest('GET_KEY_IDS')
        : openKeychain.holdNextPrompt('selectRecipients');
    const pendingResponse = sendWithPrompts({ action: 'GET_KEY_IDS' });
    await hold.started;

    await expect(sendRequest({ action: 'CHECK_PERMISSION' })).rejects.toThrow('Concurrent');

    hold.release();
    expect(await pendingResponse).toMatchObject({ status: 'success' });
  });

  test.each([
    ['notInstalled', 'openStorePage'],
    ['unreachable', 'openApp'],
  ] as const)('is unavailable while %s, until %s', async (availability, methodName) => {
    const { openKeychain, sendRequest } = fixture;
    openKeychain.setAvailability(availability);
    await expect(sendRequest({ action: 'CHECK_PERMISSION' })).rejects.toMatchObject({
      code: 'keyManagerUnavailable',
    });

    await openKeychain[methodName]();

    expect(await sendRequest({ action: 'CHECK_PERMISSION' })).toEqual({ status: 'success' });
  });

  test('times out when set to give no response', async () => {
    fixture.openKeychain.setAvailability('noResponse');

    await expect(fixture.sendRequest({ action: 'CHECK_PERMISSION' })).rejects.toMatchObject({
      code: 'keyManagerTimeout',
    });
  });

  test('failNextRequest fails only the first matching request', async () => {
    const { openKeychain, owner, sendRequest } = fixture;
    openKeychain.failNextRequest('GET_KEY');

    expect((await sendRequest({ action: 'CHECK_PERMISSION' })).status).toBe('success');
    expect((await sendRequest({ action: 'GET_KEY', keyId: owner.keyId })).status).toBe('error');
    expect((await sendRequest({ action: 'GET_KEY', keyId: owner.keyId })).status).toBe('success');
  });
});

describe('stored state', () => {
  test('a key import adds new keys and keeps a stored secret key', async () => {
    const { openKeychain, owner, lawOffice } = fixture;

    await openKeychain.openKeyImport(
      Uint8Array.of(...owner.publicKey.write(), ...lawOffice.publicKey.write()),
    );

    expect(openKeychain.listKeys()).toEqual(
      expect.arrayContaining([
        { keyId: owner.keyId, userId: 'Owner <owner@example.org>', hasSecretKey: true },
        { keyId: lawOffice.keyId, userId: 'Law office <office@example.net>', hasSecretKey: false },
      ]),
    );
  });

  test('exported state restores keys and permissions', async () => {
    const restored = new FakeOpenKeychain(new MemoryFileStore());

    await restored.importState(fixture.openKeychain.exportState());

    expect(restored.listKeys()).toEqual(fixture.openKeychain.listKeys());
    expect(
      await restored.executeRequest({
        action: 'DETACHED_SIGN',
        timeoutMs: 1000,
        signKeyId: fixture.owner.keyId,
        inputBytes: CONTENT,
      }),
    ).toMatchObject({ status: 'success' });
  });
});
