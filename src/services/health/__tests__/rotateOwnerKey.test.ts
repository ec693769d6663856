import { getFile } from '@/database/files/fileLookups';
import { getHealthSummary } from '@/services/health/healthSummary';
import { rotateOwnerKey } from '@/services/health/rotateOwnerKey';
import { runIntegrityCheck } from '@/services/health/runIntegrityCheck';
import { resolveKeyRef } from '@/services/keys/keyLookup';
import { trashFile } from '@/services/trash/moveToTrash';
import { OperationCanceled } from '@/utils/errors';
import { generateKeyPair, type KeyPair } from '@dev/fakes/openKeychain/generateKeys';
import {
  createTestServices,
  restartWithoutDatabase,
  startTestServices,
} from '@test/support/createTestServices';
import {
  addReceivedPhoto,
  decryptStoredFile,
  mockConfirmLosses,
  PHOTO_BYTES,
  switchOwnerKey,
} from '@test/support/fileCryptography';
import { addTestFile, listFiles, modifyByte } from '@test/support/testFiles';
import { getGroupNames, listGroup, stopTaskAfter } from '@test/support/testHealth';

const EMPTY_ZIP = Buffer.concat([Buffer.from('PK\x05\x06'), Buffer.alloc(18)]);
const declineLosses = async () => false;

let newKey: KeyPair;

beforeAll(async () => {
  newKey = await generateKeyPair('Owner <new@example.org>');
});

test('keeps the content, recipients and date, and signs with the new key', async () => {
  const context = await createTestServices();
  const { services, keys } = context;
  await resolveKeyRef(services, keys.accountant.keyId);
  const file = await addTestFile(services, 'A.jpg', {
    content: PHOTO_BYTES,
    recipientKeyIds: [keys.accountant.keyId],
  });
  await switchOwnerKey(context, newKey);

  await rotateOwnerKey(services, declineLosses);

  const expected = { bytes: PHOTO_BYTES, signerKeyIds: [newKey.keyId] };
  expect(await decryptStoredFile(context, file, newKey)).toEqual(expected);
  expect(await decryptStoredFile(context, file, keys.accountant)).toEqual(expected);
  await expect(decryptStoredFile(context, file, keys.owner)).rejects.toThrow();
  expect(await listFiles(services)).toMatchObject([{ id: file.id, modifiedAt: file.modifiedAt }]);
});

test('moves files from the old key group to the intact one', async () => {
  const context = await createTestServices();
  await addTestFile(context.services, 'A.jpg');
  await switchOwnerKey(context, newKey);
  expect(await getGroupNames(context.services)).toEqual({ oldKey: ['A.jpg.asc'] });

  await rotateOwnerKey(context.services, declineLosses);

  expect(await getGroupNames(context.services)).toEqual({ intact: ['A.jpg.asc'] });
});

test('rotates a note without writing its text to disk', async () => {
  const context = await createTestServices();
  const note = await addTestFile(context.services, 'Questions.txt', { content: 'Private text' });
  await switchOwnerKey(context, newKey);
  const writeBytes = jest.spyOn(context.fileStore, 'writeBytes');

  await rotateOwnerKey(context.services, declineLosses);

  const writtenBytes = Buffer.concat(writeBytes.mock.calls.map(([, bytes]) => bytes));
  expect(writtenBytes.includes('Private text')).toBe(false);
  expect(String((await decryptStoredFile(context, note, newKey)).bytes)).toBe('Private text');
});

test('rotates the trash, also after the loss of the database', async () => {
  const context = await createTestServices();
  const { id } = await addTestFile(context.services, 'A.jpg', { content: PHOTO_BYTES });
  await trashFile(context.services, id, { noteIds: new Set(), plaintextPaths: new Set() });
  const trashedFile = await getFile(context.services.database, id);
  await switchOwnerKey(context, newKey);
  const { services } = await restartWithoutDatabase(context);

  await rotateOwnerKey(services, declineLosses);

  expect((await decryptStoredFile(context, trashedFile, newKey)).bytes).toEqual(PHOTO_BYTES);
});

test('a file that was renamed outside the app is not missing after its rotation', async () => {
  const context = await createTestServices();
  const { path } = await addTestFile(context.services, 'A.jpg');
  await context.fileStore.renamePath(path, path.replace('A.jpg', 'B.jpg'));
  await switchOwnerKey(context, newKey);

  await rotateOwnerKey(context.services, declineLosses);
  await runIntegrityCheck(context.services);

  expect(await getGroupNames(context.services)).toEqual({ intact: ['B.jpg.asc'] });
});

test('keeps a file that the new key cannot decrypt', async () => {
  const context = await createTestServices();
  const file = await addTestFile(context.services, 'A.jpg', { sign: false });
  await switchOwnerKey(context, newKey);
  context.openKeychain.removeSecretKey(newKey.keyId);

  const report = await rotateOwnerKey(context.services, declineLosses);

  expect(report).toMatchObject({ rotatedCount: 0, remainingCount: 1 });
  expect(await context.fileStore.computeSha256(file.path)).toBe(file.sha256);
});

test('reports ZIPs, and each file that failed or was declined', async () => {
  const context = await createTestServices();
  const { services, fileStore, keys } = context;
  await modifyByte(fileStore, (await addTestFile(services, 'A.jpg')).path);
  await addReceivedPhoto(context, { signer: keys.lawOffice });
  await addTestFile(services, 'Move.zip', { content: EMPTY_ZIP });
  await switchOwnerKey(context, newKey);

  const report = await rotateOwnerKey(services, declineLosses);

  expect(report).toMatchObject({ rotatedCount: 1, remainingCount: 2, zipCount: 1 });
  expect(await listGroup(services, 'oldKey')).toMatchObject([
    { name: 'A.jpg.asc', errorCode: 'fileDamaged' },
    { name: 'Lease.jpg.gpg', errorCode: 'rotationDeclined' },
  ]);
});

test('asks about a declined file in a new rotation, but not in a resumed one', async () => {
  const context = await createTestServices();
  await addReceivedPhoto(context, { recipients: [context.keys.owner, context.keys.unknown] });
  await addTestFile(context.services, 'Receipt.jpg');
  await switchOwnerKey(context, newKey);
  stopTaskAfter(context.services, 1);
  await expect(rotateOwnerKey(context.services, declineLosses)).rejects.toThrow(OperationCanceled);
  const { services } = await startTestServices(context.adapters);
  const acceptLosses = mockConfirmLosses(true);

  expect(await getHealthSummary(services)).toMatchObject({ canResumeRotation: true });
  expect(await rotateOwnerKey(services, acceptLosses)).toMatchObject({ remainingCount: 1 });
  expect(await rotateOwnerKey(services, acceptLosses)).toMatchObject({ remainingCount: 0 });
});

test('cannot run twice at once', async () => {
  const { services } = await createTestServices();

  const results = await Promise.allSettled([
    rotateOwnerKey(services, declineLosses),
    rotateOwnerKey(services, declineLosses),
  ]);

  expect(results).toMatchObject([
    { status: 'fulfilled' },
    { reason: { code: 'maintenanceRunning' } },
  ]);
});
