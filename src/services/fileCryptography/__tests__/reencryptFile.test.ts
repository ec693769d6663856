import * as openpgp from 'openpgp';

import { getFile } from '@/database/files/fileLookups';
import { resolveKeyRef } from '@/services/keys/keyLookup';
import { verifyFile } from '@/services/verification/verifyFile';
import { AppError } from '@/utils/errors';
import { createTestServices, type TestContext } from '@test/support/createTestServices';
import {
  addDetachedSignature,
  addReceivedPhoto,
  decryptStoredFile,
  mockConfirmLosses,
  PHOTO_BYTES,
  switchOwnerKey,
} from '@test/support/fileCryptography';
import {
  addExternalFile,
  addTestFile,
  findPlaintextPaths,
  listFileNames,
} from '@test/support/testFiles';
import { encryptBytes, revokeKeyPair } from '@test/support/testKeys';

import { reencryptFile } from '../reencryptFile';
import { compareRecipients } from '../resolveRecipients';

let context: TestContext;
let services: TestContext['services'];
let keys: TestContext['keys'];
let confirmLosses: ReturnType<typeof mockConfirmLosses>;

beforeEach(async () => {
  context = await createTestServices();
  ({ services, keys } = context);
  confirmLosses = mockConfirmLosses(true);
});

function reencryptForAccountant(fileId: string) {
  return reencryptFile(services, fileId, {
    recipientKeyIds: [keys.accountant.keyId],
    confirmLosses,
  });
}

describe('recipients', () => {
  test('gives the new recipient access and takes it from the removed one', async () => {
    await resolveKeyRef(services, keys.lawOffice.keyId);
    const file = await addTestFile(services, 'Lease.jpg', {
      content: PHOTO_BYTES,
      recipientKeyIds: [keys.lawOffice.keyId],
    });

    await reencryptForAccountant(file.id);

    expect((await decryptStoredFile(context, file, keys.accountant)).bytes).toEqual(PHOTO_BYTES);
    await expect(decryptStoredFile(context, file, keys.lawOffice)).rejects.toThrow();
    expect(confirmLosses).not.toHaveBeenCalled();
  });

  test('leaves a file that already has these recipients, with its signature', async () => {
    const file = await addReceivedPhoto(context, {
      recipients: [keys.owner, keys.accountant],
      signer: keys.accountant,
    });

    expect(await reencryptForAccountant(file.id)).toBe('unchanged');
    expect((await decryptStoredFile(context, file)).signerKeyIds).toEqual([keys.accountant.keyId]);
  });

  test('finds a default recipient that is not indexed by subkey ID', async () => {
    await services.settingsStore.updateSettings({
      defaultRecipientKeyIds: [keys.accountant.keyId],
    });
    const file = await addReceivedPhoto(context, { recipients: [keys.owner, keys.accountant] });

    expect(await reencryptForAccountant(file.id)).toBe('unchanged');
  });

  test('replaces a former owner key by the current one, as recipient and as signer', async () => {
    const file = await addTestFile(services, 'Lease.jpg');
    await switchOwnerKey(context, keys.unknown);

    await reencryptFile(services, file.id, { confirmLosses });

    const { signerKeyIds } = await decryptStoredFile(context, file, keys.unknown);
    expect(signerKeyIds).toEqual([keys.unknown.keyId]);
    await expect(decryptStoredFile(context, file, keys.owner)).rejects.toThrow();
    expect(confirmLosses).not.toHaveBeenCalled();
  });

  test('proposes only the recipients that all files have in common', async () => {
    const recipientKeyIds = [keys.accountant.keyId, keys.lawOffice.keyId];
    for (const keyId of recipientKeyIds) await resolveKeyRef(services, keyId);
    const files = [
      await addTestFile(services, 'Lease.jpg', { recipientKeyIds }),
      await addTestFile(services, 'Receipt.jpg', { recipientKeyIds: [keys.accountant.keyId] }),
    ];

    const { recipients, commonKeyIds } = await compareRecipients(services, files);

    expect(commonKeyIds).toEqual([keys.accountant.keyId]);
    expect(recipients).toHaveLength(2);
  });
});

describe('signatures', () => {
  test.each([
    { sign: true, sigStatus: 'valid' },
    { sign: false, sigStatus: 'none' },
  ])('signs only what the owner had signed (sign=$sign)', async ({ sign, sigStatus }) => {
    const file = await addTestFile(services, 'Lease.jpg', { sign });
    await services.settingsStore.updateSettings({ signByDefault: !sign });

    await reencryptForAccountant(file.id);

    expect((await verifyFile(services, file.id)).file.sigStatus).toBe(sigStatus);
  });

  test.each(['removed', 'revoked'])(
    'does not renew a signature by a %s former key',
    async (keyState) => {
      await switchOwnerKey(context, keys.unknown);
      const file = await addReceivedPhoto(context, {
        recipients: [keys.unknown],
        signer: keys.owner,
      });
      if (keyState === 'removed') context.openKeychain.removeKey(keys.owner.keyId);
      else context.openKeychain.addSecretKey(await revokeKeyPair(keys.owner));

      await reencryptForAccountant(file.id);

      expect(confirmLosses.mock.lastCall?.[1]).toMatchObject([{ type: 'signature' }]);
      expect((await decryptStoredFile(context, file, keys.unknown)).signerKeyIds).toEqual([]);
    },
  );

  test('keeps a detached signature over the content', async () => {
    const file = await addReceivedPhoto(context);
    await addDetachedSignature(context, 'Lease.jpg.sig', keys.lawOffice);

    await reencryptForAccountant(file.id);

    expect(confirmLosses).not.toHaveBeenCalled();
    expect((await verifyFile(services, file.id)).file.signerKeyId).toBe(keys.lawOffice.keyId);
  });

  test('asks before it deletes a detached signature over the old ciphertext', async () => {
    const file = await addReceivedPhoto(context);
    const ciphertext = await context.fileStore.readBytes(file.path);
    await addDetachedSignature(context, 'Lease.jpg.gpg.sig', keys.lawOffice, ciphertext);

    await reencryptForAccountant(file.id);

    expect(confirmLosses.mock.lastCall?.[1]).toMatchObject([{ keyId: keys.lawOffice.keyId }]);
    expect(await listFileNames(services)).toEqual(['Lease.jpg.gpg']);
  });
});

async function addPassphraseFile() {
  const ciphertext = await openpgp.encrypt({
    message: await openpgp.createMessage({ text: 'Policy' }),
    encryptionKeys: keys.owner.publicKey,
    passwords: ['passphrase'],
  });
  return addExternalFile(services, 'Policy.txt.asc', ciphertext);
}

async function addHiddenRecipientFile() {
  const ciphertext = await encryptBytes(PHOTO_BYTES, { recipients: [keys.owner, keys.unknown] });
  const keyIdPattern = new RegExp(keys.unknown.subkeyIds.join('|'), 'i');
  const hex = Buffer.from(ciphertext).toString('hex').replace(keyIdPattern, '0'.repeat(16));
  return addExternalFile(services, 'Lease.jpg.gpg', Buffer.from(hex, 'hex'));
}

describe.each([
  ['a known signer', 'signature', () => addReceivedPhoto(context, { signer: keys.lawOffice })],
  ['an unknown signer', 'signature', () => addReceivedPhoto(context, { signer: keys.unknown })],
  [
    'an unknown recipient',
    'unknownRecipient',
    () => addReceivedPhoto(context, { recipients: [keys.owner, keys.unknown] }),
  ],
  ['a hidden recipient', 'hiddenRecipient', addHiddenRecipientFile],
  ['a passphrase', 'passphrase', addPassphraseFile],
])('a file with %s', (_description, type, addFile) => {
  test('stays as it is if the user declines the loss', async () => {
    const file = await addFile();
    const sha256 = await context.fileStore.computeSha256(file.path);
    confirmLosses.mockResolvedValue(false);

    expect(await reencryptForAccountant(file.id)).toBe('declined');
    expect(confirmLosses.mock.calls).toMatchObject([[{ id: file.id }, [{ type }]]]);
    expect(await context.fileStore.computeSha256(file.path)).toBe(sha256);
  });

  test('is replaced, without the owner’s signature, if the user accepts the loss', async () => {
    const file = await addFile();

    await reencryptForAccountant(file.id);

    expect((await decryptStoredFile(context, file, keys.accountant)).signerKeyIds).toEqual([]);
  });
});

describe('replacement', () => {
  test('keeps the name, format and date, and leaves no plaintext', async () => {
    const { id, name, modifiedAt } = await addTestFile(services, 'Lease.jpg', { armor: false });
    context.clock.advanceTime(60_000);

    expect(await reencryptForAccountant(id)).toBe('changed');
    expect(await getFile(services.database, id)).toMatchObject({ name, modifiedAt, armor: false });
    expect(await findPlaintextPaths(services)).toEqual([]);
  });

  test('refuses a file that was replaced outside the app', async () => {
    const file = await addTestFile(services, 'Lease.jpg', { armor: false });
    await addReceivedPhoto(context);

    await expect(reencryptForAccountant(file.id)).rejects.toMatchObject({ code: 'fileInvalid' });
  });

  test('refuses a file that is not encrypted', async () => {
    const { id } = await addExternalFile(services, 'Lease.jpg', PHOTO_BYTES);

    await expect(reencryptForAccountant(id)).rejects.toMatchObject({ code: 'fileNotEncrypted' });
  });

  test.each<[string, () => unknown]>([
    ['encryption fails', () => context.openKeychain.failNextRequest('ENCRYPT')],
    ['the recipient’s key is gone', () => context.openKeychain.removeKey(keys.accountant.keyId)],
    [
      'the disk is full',
      () =>
        jest
          .spyOn(context.fileStore, 'copyFile')
          .mockRejectedValueOnce(new AppError('diskFull', 'injected')),
    ],
    [
      'the current owner key cannot decrypt',
      async () => {
        await switchOwnerKey(context, keys.unknown);
        context.openKeychain.removeSecretKey(keys.unknown.keyId);
      },
    ],
  ])('keeps the file intact when %s', async (_description, injectFault) => {
    const file = await addTestFile(services, 'Lease.jpg', { sign: false });
    await injectFault();

    await expect(reencryptForAccountant(file.id)).rejects.toThrow();

    expect((await verifyFile(services, file.id)).actualSha256).toBe(file.sha256);
    expect(await findPlaintextPaths(services)).toEqual([]);
  });
});
