import { getFile } from '@/database/files/fileLookups';
import type { Services } from '@/services/Services';
import { createTestServices } from '@test/support/createTestServices';
import {
  addExternalFile,
  addTestFile,
  findPlaintextPaths,
  modifyByte,
} from '@test/support/testFiles';
import { createTestImage } from '@test/support/testImages';
import { encryptBytes, signBytes, toKeyRef } from '@test/support/testKeys';
import { addFileGroup } from '@test/support/testTrash';

import { withFileContent } from '../fileContent';
import { acceptChangedFile, verifyFile } from '../verifyFile';

function openFile(services: Services, fileId: string) {
  return withFileContent(services, fileId, async ({ file }) => file);
}

test.each([
  ['accountant', 'valid'],
  ['unknown', 'unknownKey'],
  ['clinic', 'expiredKey'],
] as const)('records a signature by %s as %s', async (signerName, sigStatus) => {
  const { services, keys } = await createTestServices();
  const signer = keys[signerName];
  const message = await encryptBytes(createTestImage(), { recipients: [keys.owner], signer });
  const { id } = await addExternalFile(services, 'a.jpg.gpg', message);

  await openFile(services, id);

  expect(await getFile(services.database, id)).toMatchObject({
    signed: true,
    sigStatus,
    signerKeyId: signer.keyId,
  });
});

test('the decrypted content decides the kind', async () => {
  const { services, keys } = await createTestServices();
  const message = await encryptBytes(createTestImage(), { recipients: [keys.owner] });
  const { id } = await addExternalFile(services, 'scan.gpg', message);

  expect(await openFile(services, id)).toMatchObject({ kind: 'photo' });
});

test('a modified file becomes invalid and yields no plaintext', async () => {
  const { services, fileStore } = await createTestServices();
  const { id, path } = await addTestFile(services, 'a.jpg', { armor: false });
  await modifyByte(fileStore, path);

  await expect(openFile(services, id)).rejects.toMatchObject({ code: 'fileDamaged' });

  expect((await getFile(services.database, id)).sigStatus).toBe('invalid');
  expect(await findPlaintextPaths(services)).toEqual([]);
});

describe('a file that was replaced outside the app and still decrypts', () => {
  async function verifyReplacedFile() {
    const { services, fileStore, keys } = await createTestServices();
    const { id, path } = await addTestFile(services, 'a.jpg');
    await fileStore.writeBytes(
      path,
      await encryptBytes('Other', { recipients: [keys.owner], signer: keys.owner }),
    );
    return { services, check: await verifyFile(services, id) };
  }

  test('is invalid', async () => {
    expect((await verifyReplacedFile()).check.file.sigStatus).toBe('invalid');
  });

  test('is valid once the user accepts it', async () => {
    const { services, check } = await verifyReplacedFile();

    expect((await acceptChangedFile(services, check)).file.sigStatus).toBe('valid');
  });
});

test.each([
  ['Text', 'valid'],
  ['Other text', 'invalid'],
])('a detached signature over %j makes the encrypted "Text" %s', async (signedText, sigStatus) => {
  const { services, keys } = await createTestServices();
  const { id } = await addTestFile(services, 'a.txt', { content: 'Text', sign: false });
  await addExternalFile(
    services,
    'a.txt.sig',
    await signBytes(signedText, { signer: keys.accountant, detached: true }),
  );

  expect((await verifyFile(services, id)).file.sigStatus).toBe(sigStatus);
});

test('a file for a former owner key still opens', async () => {
  const { services, openKeychain, keys } = await createTestServices();
  const { id } = await addTestFile(services, 'a.jpg');
  openKeychain.addSecretKey(keys.lawOffice);

  await services.setupCheck.setOwnerKey(toKeyRef(keys.lawOffice));

  expect(await openFile(services, id)).toMatchObject({ sigStatus: 'valid' });
});

test('opens a file whose signature another app has deleted since the last scan', async () => {
  const { services, fileStore } = await createTestServices();
  const { file } = await addFileGroup(services);

  await fileStore.deletePath(`${file.path}.sig`);

  expect(await verifyFile(services, file.id)).toMatchObject({ file: { sigStatus: 'valid' } });
});
