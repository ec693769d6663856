import * as openpgp from 'openpgp';

import { getFile } from '@/database/files/fileLookups';
import { ArchiveExtraction } from '@/services/archive/ArchiveExtraction';
import { createArchive } from '@/services/archive/createArchive';
import { INITIAL_EDIT } from '@/services/editing/photoEdit';
import { saveEditedCopy } from '@/services/editing/saveEditedCopy';
import { decryptToPlainCopy } from '@/services/fileCryptography/decryptFile';
import { reencryptFile } from '@/services/fileCryptography/reencryptFile';
import { signFile } from '@/services/fileCryptography/signFile';
import { listOldKeyRecipientKeyIds } from '@/services/health/healthSummary';
import { rotateOwnerKey } from '@/services/health/rotateOwnerKey';
import { runIntegrityCheck } from '@/services/health/runIntegrityCheck';
import { importFile } from '@/services/transfer/importFile';
import { shareFile } from '@/services/transfer/shareFile';
import { verifyFile } from '@/services/verification/verifyFile';
import { loadContent } from '@/services/viewer/loadContent';
import { openInOtherApp } from '@/services/viewer/openInOtherApp';
import type { FileEntry } from '@/types/files';
import { selectFile } from '@/utils/selection';
import { createTestServices, type TestContext } from '@test/support/createTestServices';
import {
  addDetachedSignature,
  decryptStoredFile,
  switchOwnerKey,
} from '@test/support/fileCryptography';
import { buildZip } from '@test/support/testArchives';
import { addTestFile, listFiles } from '@test/support/testFiles';
import { createTestImage } from '@test/support/testImages';
import { concatBytes } from '@test/support/testPackets';
import { sendTestFiles } from '@test/support/testSend';

type NamedOperation = [string, (context: TestContext) => Promise<unknown>];

let context: TestContext;
let file: FileEntry;

const confirmLosses = async () => true;

const REENCRYPT: NamedOperation = [
  'Re-encrypt',
  ({ keys, services }) =>
    reencryptFile(services, file.id, { recipientKeyIds: [keys.lawOffice.keyId], confirmLosses }),
];
const EDIT: NamedOperation = [
  'Rotate and crop',
  ({ services }) => saveEditedCopy(services, file.id, { edit: INITIAL_EDIT, confirmLosses }),
];
const ENCRYPTING_OPERATIONS: NamedOperation[] = [
  REENCRYPT,
  EDIT,
  ['Sign', ({ services }) => signFile(services, file.id, confirmLosses)],
  ['Send', () => sendTestFiles(context, [file])],
];

beforeEach(async () => {
  context = await createTestServices({ settings: { imageCache: true } });
  file = await addTestFile(context.services, 'Lease.jpg', { armor: false, sign: false });
});

/** The file still decrypts, because neither the MDC nor a signature covers the header. */
async function addHeaderRecipient(): Promise<void> {
  const { fileStore, keys } = context;
  const packet = await openpgp.encryptSessionKey({
    data: new Uint8Array(32),
    algorithm: 'aes256',
    encryptionKeys: keys.accountant.publicKey,
    format: 'binary',
  });
  await fileStore.writeBytes(file.path, concatBytes(packet, await fileStore.readBytes(file.path)));
}

async function rotateKey() {
  await switchOwnerKey(context, context.keys.lawOffice);
  return rotateOwnerKey(context.services, confirmLosses);
}

describe('a file whose header gained a recipient outside the app', () => {
  beforeEach(addHeaderRecipient);

  test.each<NamedOperation>([
    ...ENCRYPTING_OPERATIONS,
    ['Share', ({ services }) => shareFile(services, file)],
    ['Decrypt', ({ services }) => decryptToPlainCopy(services, file.id)],
    ['Open in another app', ({ services }) => openInOtherApp(services, file.id)],
  ])('is refused by %s', async (_, runOperation) => {
    await expect(runOperation(context)).rejects.toMatchObject({ code: 'fileInvalid' });
  });

  test('is left out by Zip', async () => {
    expect(await createArchive(context.services, selectFile(file))).toMatchObject({
      archive: null,
      failures: [{ error: { code: 'fileInvalid' } }],
    });
  });

  test('is left out by key rotation', async () => {
    expect(await rotateKey()).toMatchObject({ rotatedCount: 0, remainingCount: 1 });
  });

  test('has that recipient listed for the confirmation of key rotation', async () => {
    const { keys, services } = context;
    await verifyFile(services, file.id);
    await switchOwnerKey(context, keys.lawOffice);

    expect(await listOldKeyRecipientKeyIds(services)).toContain(keys.accountant.subkeyIds.at(-1));
  });

  test('enters no cache', async () => {
    const { services } = context;

    await runIntegrityCheck(services);
    const content = await loadContent(services, file.id, {}, () => true);

    expect(content?.plaintextPath).toContain(services.plaintextStore.getAreaPath('viewer'));
    expect(await getFile(services.database, file.id)).toMatchObject({ thumbnailId: null });
  });
});

test.each(ENCRYPTING_OPERATIONS)(
  '%s refuses a file that changes during the passphrase prompt',
  async (_, runOperation) => {
    context.openKeychain.requirePassphrase();
    context.openKeychain.setPromptHandler(async () => {
      await addHeaderRecipient();
      return { result: 'confirmed' };
    });

    await expect(runOperation(context)).rejects.toMatchObject({ code: 'fileChanged' });
    expect(context.shareSheet.sharedFiles).toEqual([]);
  },
);

test('Share refuses an unchanged file whose signature did not verify', async () => {
  await addDetachedSignature(context, `${file.name}.sig`, context.keys.lawOffice);
  await verifyFile(context.services, file.id);

  await expect(shareFile(context.services, file)).rejects.toMatchObject({ code: 'fileInvalid' });
});

describe('with signing on by default, unsigned content', () => {
  test.each<NamedOperation>([
    REENCRYPT,
    EDIT,
    [
      'Unzip',
      async ({ services }) => {
        const { id, directoryId } = await addTestFile(services, 'Tax.zip', {
          content: buildZip({ name: 'a', content: 'Text' }),
        });
        return new ArchiveExtraction(services, { fileId: id, directoryId }).extractEntries();
      },
    ],
    [
      'Copy in',
      async ({ documentStore, services }) =>
        importFile(services, await documentStore.addFile('a.jpg', createTestImage()), 'appPublic'),
    ],
  ])('is not signed by %s', async (_, runOperation) => {
    await runOperation(context);

    const files = await listFiles(context.services);
    const newFiles = files.filter(({ kind, sha256 }) => kind !== 'zip' && sha256 !== file.sha256);
    const contents = newFiles.map((newFile) => decryptStoredFile(context, newFile));
    expect(await Promise.all(contents)).toMatchObject([{ signerKeyIds: [] }]);
  });

  test('is not signed by key rotation', async () => {
    await rotateKey();

    const { signerKeyIds } = await decryptStoredFile(context, file, context.keys.lawOffice);
    expect(signerKeyIds).toEqual([]);
  });
});
