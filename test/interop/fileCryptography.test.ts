import { reencryptFile } from '@/services/fileCryptography/reencryptFile';
import { signFile } from '@/services/fileCryptography/signFile';
import { createTestServices } from '@test/support/createTestServices';
import { mockConfirmLosses, PHOTO_BYTES } from '@test/support/fileCryptography';
import { GnuPgHome } from '@test/support/gnupg';
import { addExternalFile, addTestFile } from '@test/support/testFiles';
import { getTestKeys } from '@test/support/testKeys';

const confirmLosses = mockConfirmLosses(true);

// GnuPG holds the recipient's secret key and only the public key of the owner.
let gnupg: GnuPgHome;
let recipientKeyId: string;

beforeAll(async () => {
  gnupg = new GnuPgHome();
  recipientKeyId = gnupg.generateKey('Insurer <insurer@example.org>', 'curve25519').keyId;
  gnupg.importKey((await getTestKeys()).owner.publicKey.armor());
});

afterAll(() => gnupg.removeHome());

describe.each([
  { format: 'armored', armor: true },
  { format: 'binary', armor: false },
])('$format output', ({ armor }) => {
  async function createFixture() {
    const context = await createTestServices({ settings: { armor } });
    await context.openKeychain.openKeyImport(gnupg.runGpg(['--export', recipientKeyId]).output);
    const decryptAsRecipient = async (path: string) =>
      gnupg.runGpg(['--decrypt'], await context.fileStore.readBytes(path));
    return { ...context, decryptAsRecipient };
  }

  test('GnuPG accepts the detached signature for the signed content only', async () => {
    const { services, fileStore, keys } = await createFixture();
    const file = await addExternalFile(services, 'Lease.jpg', PHOTO_BYTES);

    await signFile(services, file.id, confirmLosses);

    const path = gnupg.writeFile('Lease.jpg.sig', await fileStore.readBytes(`${file.path}.sig`));
    const verifyContent = (content: Uint8Array) => gnupg.runGpg(['--verify', path, '-'], content);
    expect(verifyContent(PHOTO_BYTES).statusText).toContain(`GOODSIG ${keys.owner.keyId}`);
    expect(() => verifyContent(PHOTO_BYTES.subarray(1))).toThrow('BADSIG');
  });

  test('GnuPG decrypts and verifies a re-encrypted file as the new recipient', async () => {
    const { services, keys, decryptAsRecipient } = await createFixture();
    const file = await addTestFile(services, 'Lease.jpg', { content: PHOTO_BYTES });

    await reencryptFile(services, file.id, { recipientKeyIds: [recipientKeyId], confirmLosses });

    const { output, statusText } = await decryptAsRecipient(file.path);
    expect(Buffer.from(output)).toEqual(PHOTO_BYTES);
    expect(statusText).toContain(`GOODSIG ${keys.owner.keyId}`);
  });

  test('GnuPG cannot decrypt as a removed recipient', async () => {
    const { services, decryptAsRecipient } = await createFixture();
    const file = await addTestFile(services, 'Lease.jpg', { recipientKeyIds: [recipientKeyId] });
    await decryptAsRecipient(file.path);

    await reencryptFile(services, file.id, { recipientKeyIds: [], confirmLosses });

    await expect(decryptAsRecipient(file.path)).rejects.toThrow('NO_SECKEY');
  });
});
