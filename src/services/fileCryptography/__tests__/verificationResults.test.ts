import fc from 'fast-check';

import { getFile } from '@/database/files/fileLookups';
import { createTestServices } from '@test/support/createTestServices';
import {
  addDetachedSignature,
  addReceivedPhoto,
  PHOTO_BYTES,
} from '@test/support/fileCryptography';
import {
  addExternalFile,
  addTestFile,
  findPlaintextPaths,
  modifyByte,
} from '@test/support/testFiles';

import { acceptChange, listVerificationTargets, verifyTarget } from '../verificationResults';

test.each([
  { signer: 'lawOffice', status: 'valid', userId: 'Law office <office@example.net>' },
  { signer: 'clinic', status: 'expiredKey', userId: 'Clinic <clinic@example.com>' },
  { signer: 'unknown', status: 'unknownKey', userId: undefined },
] as const)('reports $status and the signer $userId', async ({ signer, status, userId }) => {
  const context = await createTestServices();
  const file = await addReceivedPhoto(context, { signer: context.keys[signer] });

  const result = await verifyTarget(context.services, file);

  expect([result.status, result.signer?.userId]).toEqual([status, userId]);
});

test('names no signer whose key is indexed but gone from the key manager', async () => {
  const context = await createTestServices();
  const file = await addReceivedPhoto(context, { signer: context.keys.lawOffice });
  await verifyTarget(context.services, file);
  context.openKeychain.removeKey(context.keys.lawOffice.keyId);

  expect(await verifyTarget(context.services, file)).toMatchObject({
    status: 'unknownKey',
    signer: null,
  });
});

test.each([true, false])('a changed byte at any offset gives invalid (armor=%s)', async (armor) => {
  const { services, fileStore, clock } = await createTestServices();
  const file = await addTestFile(services, 'Lease.jpg', { armor });
  const storedBytes = Buffer.from(await fileStore.readBytes(file.path));

  async function verifyBytes(bytes: Buffer) {
    await fileStore.writeBytes(file.path, bytes);
    await verifyTarget(services, file);
    return (await getFile(services.database, file.id)).sigStatus;
  }

  const lastOffset = storedBytes.length - 1;
  const property = fc.asyncProperty(
    fc.nat(lastOffset),
    fc.integer({ min: 1, max: 255 }),
    fc.constantFrom(0, 1000),
    async (offset, xorMask, elapsedMs) => {
      const changedBytes = Buffer.from(storedBytes);
      changedBytes.writeUInt8(storedBytes.readUInt8(offset) ^ xorMask, offset);
      // With `elapsedMs` 0, neither the size nor the modification time reveals the change.
      clock.advanceTime(elapsedMs);
      expect(await verifyBytes(changedBytes)).toBe('invalid');
      clock.advanceTime(1000);
      expect(await verifyBytes(storedBytes)).toBe('valid');
    },
  );
  await fc.assert(property, {
    seed: 7,
    numRuns: 60,
    examples: [
      [0, 1, 0],
      [0, 255, 1000],
      [lastOffset, 1, 0],
      [lastOffset, 255, 1000],
    ],
  });
  expect(await findPlaintextPaths(services)).toEqual([]);
});

describe('a changed file that still decrypts', () => {
  async function createFixture() {
    const context = await createTestServices();
    const file = await addTestFile(context.services, 'Lease.jpg', { armor: false });
    await addReceivedPhoto(context, { signer: context.keys.lawOffice });
    return { ...context, result: await verifyTarget(context.services, file) };
  }

  test('is invalid and names its new signer', async () => {
    const { result, keys } = await createFixture();

    expect(result).toMatchObject({
      status: 'changed',
      file: { sigStatus: 'invalid' },
      signer: { keyId: keys.lawOffice.keyId },
    });
  });

  test('gets the status of its signature once it is accepted', async () => {
    const { services, result } = await createFixture();

    await acceptChange(services, result);

    expect((await verifyTarget(services, result.file)).status).toBe('valid');
  });

  test('stays invalid if it changes again before it is accepted', async () => {
    const fixture = await createFixture();
    await addReceivedPhoto(fixture);

    expect((await acceptChange(fixture.services, fixture.result)).status).toBe('changed');
  });
});

describe('a detached signature', () => {
  test('stands for its target, which is listed once', async () => {
    const context = await createTestServices();
    const file = await addReceivedPhoto(context);
    const signature = await addDetachedSignature(context, 'Lease.jpg.sig', context.keys.lawOffice);

    expect(await listVerificationTargets(context.services, [signature, file])).toMatchObject([
      { id: file.id },
    ]);
  });

  test('without a target fails with that cause', async () => {
    const context = await createTestServices();
    const signature = await addDetachedSignature(context, 'Lease.jpg.sig', context.keys.lawOffice);

    await expect(verifyTarget(context.services, signature)).rejects.toMatchObject({
      code: 'signedFileMissing',
    });
  });

  test('that no longer matches cannot be accepted', async () => {
    const context = await createTestServices();
    const { services } = context;
    const file = await addExternalFile(services, 'Lease.jpg', PHOTO_BYTES);
    await addDetachedSignature(context, 'Lease.jpg.sig', context.keys.lawOffice);
    await verifyTarget(services, file);
    await modifyByte(context.fileStore, file.path);

    const result = await acceptChange(services, await verifyTarget(services, file));

    expect(result).toMatchObject({ status: 'invalid', changedSha256: null });
  });
});
