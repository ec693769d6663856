import { Buffer } from 'buffer';
import * as openpgp from 'openpgp';

import { toKeyPair, type KeyPair } from '@dev/fakes/openKeychain/generateKeys';
import { encryptMessage, signMessage, toBytes } from '@dev/fakes/openKeychain/openPgpData';
import { encryptBytes, revokeKeyPair, signBytes } from '@test/support/testKeys';

import { CONTENT, createFixture } from './createFixture';

const SESSION_KEY = { algorithm: 'aes256', data: new Uint8Array(32).fill(7) } as const;

async function encryptContent(options: Omit<openpgp.EncryptOptions, 'message'>) {
  const message = await openpgp.createMessage({ binary: CONTENT });
  return encryptMessage({ ...options, message }, false);
}

/** A session key packet, then a tag 20 packet: version 1, AES-256, OCB and a zeroed body. */
async function createOcbMessage({ publicKey }: KeyPair) {
  const sessionKeyPacket = await openpgp.encryptSessionKey({
    ...SESSION_KEY,
    encryptionKeys: publicKey,
    format: 'binary',
  });
  const body = [1, 9, 2, 16, ...new Uint8Array(60)];
  return Uint8Array.of(...sessionKeyPacket, 0xc0 | 20, body.length, ...body);
}

describe('decryption', () => {
  test('writes all the plaintext before it reports an integrity failure', async () => {
    const { owner, decryptInput, readOutput } = await createFixture();
    const ciphertext = await encryptBytes(CONTENT, { recipients: [owner], signer: owner });
    const lastIndex = ciphertext.length - 1;

    const response = await decryptInput(
      ciphertext.map((byte, index) => (index === lastIndex ? byte ^ 1 : byte)),
    );

    expect(response).toMatchObject({ status: 'error', errorId: 0 });
    expect(await readOutput()).toEqual(CONTENT);
  });

  test.each<[string, (owner: KeyPair) => Promise<Uint8Array>]>([
    [
      'a hidden recipient',
      (owner) => encryptBytes(CONTENT, { recipients: [owner], hideRecipients: true }),
    ],
    ['a passphrase-only message', () => encryptContent({ passwords: 'passphrase' })],
    [
      'SEIPDv2',
      ({ publicKey }) =>
        encryptContent({
          encryptionKeys: publicKey,
          sessionKey: { ...SESSION_KEY, aeadAlgorithm: 'ocb' },
        }),
    ],
    ['an OCB packet', createOcbMessage],
    ['data that is not OpenPGP', async () => CONTENT],
    ['empty input', async () => new Uint8Array()],
  ])('gives the generic error ID and no output for %s', async (_, createInput) => {
    const { owner, decryptInput, readOutput } = await createFixture();

    const response = await decryptInput(await createInput(owner));

    expect(response).toMatchObject({ status: 'error', errorId: 0 });
    expect(await readOutput()).toHaveLength(0);
  });

  test.each([50, 100, 120, 1000, -1])('fails for a message truncated at %i', async (endIndex) => {
    const { owner, decryptInput } = await createFixture();
    const ciphertext = await encryptBytes(CONTENT, { recipients: [owner] });

    expect((await decryptInput(ciphertext.slice(0, endIndex))).status).toBe('error');
  });

  test.each([105, 118, 125, 200, 400])(
    'fails for a compressed message modified at %i',
    async (modifiedIndex) => {
      const { owner, sendRequest, decryptInput, readOutput } = await createFixture();
      await sendRequest({
        action: 'SIGN_AND_ENCRYPT',
        keyIds: [owner.keyId],
        signKeyId: owner.keyId,
        asciiArmor: false,
      });
      const input = (await readOutput()).map((byte, index) =>
        index === modifiedIndex ? byte ^ 1 : byte,
      );

      expect((await decryptInput(input)).status).toBe('error');
    },
  );

  test('opens and verifies its own compressed output', async () => {
    const { owner, sendRequest, decryptInput, readOutput } = await createFixture();
    await sendRequest({
      action: 'SIGN_AND_ENCRYPT',
      keyIds: [owner.keyId],
      signKeyId: owner.keyId,
      originalFilename: 'Reçu.txt',
    });

    const response = await decryptInput(await readOutput());

    expect(response).toMatchObject({
      decryptionResult: 1,
      signatureResult: 1,
      originalFilename: 'Reçu.txt',
    });
    expect(await readOutput()).toEqual(CONTENT);
  });

  test('ignores a wrong armor checksum', async () => {
    const { owner, decryptInput } = await createFixture();
    const ciphertext = await encryptBytes(CONTENT, { recipients: [owner], armor: true });
    const armoredText = Buffer.from(ciphertext)
      .toString()
      .replace(/^=.{4}$/m, '=AAAA');

    expect(armoredText).toContain('\n=AAAA');
    expect((await decryptInput(toBytes(armoredText))).status).toBe('success');
  });

  test('succeeds for a message that is only signed', async () => {
    const { owner, decryptInput } = await createFixture();

    const response = await decryptInput(await signBytes(CONTENT, { signer: owner }));

    expect(response).toMatchObject({ status: 'success', decryptionResult: -1 });
  });

  test('drops a file name that contains a slash', async () => {
    const { owner, decryptInput } = await createFixture();
    const ciphertext = await encryptBytes(CONTENT, { recipients: [owner], fileName: '../a.jpg' });

    expect(await decryptInput(ciphertext)).toMatchObject({ originalFilename: '' });
  });

  test('rejects output above maxOutputBytes', async () => {
    const { owner, sendRequest } = await createFixture();
    const inputBytes = await encryptBytes(CONTENT, { recipients: [owner] });

    await expect(
      sendRequest({ action: 'DECRYPT_VERIFY', inputBytes, maxOutputBytes: CONTENT.length - 1 }),
    ).rejects.toMatchObject({ code: 'contentTooLarge' });
  });
});

describe('signature results', () => {
  test.each([
    [1, 'an own', 'owner'],
    [2, 'a missing', 'unknown'],
    [3, 'an unconfirmed', 'accountant'],
    [4, 'a revoked', 'lawOffice'],
    [5, 'an expired', 'clinic'],
  ] as const)('is %i for %s key', async (signatureResult, _, role) => {
    const { keys, openKeychain, decryptInput } = await createFixture();
    openKeychain.addPublicKey(await revokeKeyPair(keys.lawOffice));
    const signer = keys[role];

    const response = await decryptInput(
      await encryptBytes(CONTENT, { recipients: [keys.owner], signer }),
    );

    expect(response).toMatchObject({
      status: 'success',
      signatureResult,
      signatureKeyId: signer.keyId,
    });
  });

  test('is 6 for a 1024-bit RSA key', async () => {
    const { openKeychain, decryptInput } = await createFixture();
    const config = { minRSABits: 1024 };
    const { privateKey } = await openpgp.generateKey({
      userIDs: { name: 'Bank' },
      type: 'rsa',
      rsaBits: 1024,
      format: 'object',
      config,
    });
    openKeychain.addPublicKey(toKeyPair(privateKey));
    const message = await openpgp.createMessage({ binary: CONTENT });

    const response = await decryptInput(
      await signMessage({ message, signingKeys: privateKey, config }, false),
    );

    expect(response).toMatchObject({ signatureResult: 6 });
  });

  test('is -1 without a signature', async () => {
    const { owner, decryptInput } = await createFixture();

    const response = await decryptInput(await encryptBytes(CONTENT, { recipients: [owner] }));

    expect(response).toMatchObject({ signatureResult: -1 });
  });

  test('is 0, in a successful response, for the detached signature of other data', async () => {
    const { owner, sendRequest } = await createFixture();
    const detachedSignature = await signBytes('other data', { signer: owner, detached: true });

    const response = await sendRequest({ action: 'DECRYPT_VERIFY', detachedSignature });

    expect(response).toEqual({ status: 'success', signatureResult: 0, decryptionResult: -1 });
  });
});
