import { createDirectory } from '@/services/directories/createDirectory';
import { deleteDirectory } from '@/services/directories/deleteDirectory';
import { ERROR_MESSAGES } from '@/constants/errorMessages';
import { AppError } from '@/utils/errors';
import {
  createTestServices,
  startTestServices,
  type TestContext,
} from '@test/support/createTestServices';
import { runTestBurst, waitForCaptureJobs } from '@test/support/testCapture';
import { findPlaintextPaths, listFiles, listPathsBelow } from '@test/support/testFiles';

const DISK_FULL_ERROR = new AppError('diskFull', 'Injected failure');

const FAILURES: {
  cause: string;
  injectFailure: (context: TestContext) => unknown;
  message: string;
  isFrameLost?: boolean;
}[] = [
  {
    cause: 'a missing key manager',
    injectFailure: ({ openKeychain }) => openKeychain.setAvailability('notInstalled'),
    message: 'Key manager not available',
  },
  {
    cause: 'a key manager timeout',
    injectFailure: ({ openKeychain }) => openKeychain.setAvailability('noResponse'),
    message: 'Key manager not available',
  },
  {
    cause: 'revoked access',
    injectFailure: ({ openKeychain }) => openKeychain.revokeAccess(),
    message: ERROR_MESSAGES.promptRequired,
  },
  {
    cause: 'a missing owner key',
    injectFailure: ({ openKeychain, keys }) => openKeychain.removeKey(keys.owner.keyId),
    message: ERROR_MESSAGES.ownerKeyUnusable,
  },
  {
    cause: 'a full disk during encoding',
    isFrameLost: true,
    injectFailure: ({ fileStore }) =>
      jest.spyOn(fileStore, 'writeBytes').mockRejectedValue(DISK_FULL_ERROR),
    message: ERROR_MESSAGES.diskFull,
  },
  {
    cause: 'a full disk during the commit',
    injectFailure: ({ fileStore }) =>
      jest.spyOn(fileStore, 'copyFile').mockRejectedValue(DISK_FULL_ERROR),
    message: ERROR_MESSAGES.diskFull,
  },
];

describe.each(FAILURES)('$cause', ({ injectFailure, message }) => {
  let context: TestContext;

  beforeAll(async () => {
    context = await createTestServices();
    injectFailure(context);
    await runTestBurst(context);
  });

  test('fails the job with its message and no vibration', () => {
    const jobs = context.services.captureJobStore.getJobs();
    expect(jobs.map(({ state, error }) => [state, error && ERROR_MESSAGES[error]])).toEqual([
      ['failed', message],
    ]);
    expect(context.device.vibrationCount).toBe(0);
  });

  test('leaves no plaintext, no file and no bitmap', async () => {
    const { camera, fileStore, services, storagePaths } = context;
    expect(await findPlaintextPaths(services)).toEqual([]);
    expect(await listPathsBelow(fileStore, storagePaths.appPublicDirectory)).toEqual([]);
    expect(camera.frames).toMatchObject([{ isReleased: true }]);
  });
});

test.each(FAILURES)(
  'a retry stores the photo after $cause',
  async ({ injectFailure, isFrameLost }) => {
    const context = await createTestServices();
    const { keys, openKeychain, services } = context;
    injectFailure(context);
    await runTestBurst(context);
    jest.restoreAllMocks();
    openKeychain.setAvailability('available');
    openKeychain.addSecretKey(keys.owner);
    openKeychain.grantAccess(keys.owner.keyId);

    const keptJobs = services.captureJobStore.getJobs().filter(({ isFrameKept }) => isFrameKept);
    await services.captureQueue.resumeJobs(keptJobs, 1);

    expect(await listFiles(services)).toMatchObject(isFrameLost ? [] : [{ signed: true }]);
    expect(await findPlaintextPaths(services)).toEqual([]);
  },
);

test('the next start completes a failed job as requested after its notice was dismissed', async () => {
  const context = await createTestServices();
  const { captureJobStore } = context.services;
  context.openKeychain.setAvailability('noResponse');
  await runTestBurst(context, {
    directory: { id: 'private', location: 'private' },
    recipientKeyIds: [context.keys.accountant.keyId],
  });
  await captureJobStore.removeJobs(captureJobStore.getJobs());
  context.openKeychain.setAvailability('available');

  const { services } = await startTestServices(context.adapters);
  await waitForCaptureJobs(services);

  expect(await listFiles(services, 'private')).toMatchObject([
    { kind: 'photo', signed: true, recipientKeyIds: { length: 2 } },
  ]);
});

test('stores the photo without a recipient whose key has become unusable', async () => {
  const context = await createTestServices();
  const { accountant, lawOffice } = context.keys;

  const files = await runTestBurst(context, {
    recipientKeyIds: [accountant.keyId, lawOffice.keyId],
    onFrameStart: () => context.openKeychain.removeKey(lawOffice.keyId),
  });

  expect(files).toMatchObject([{ signed: true, recipientKeyIds: { length: 2 } }]);
  expect(context.services.captureJobStore.getJobs()).toMatchObject([
    { state: 'written', hasSkippedRecipient: true, recipientKeyIds: [accountant.keyId] },
  ]);
});

test.each(['appPublic', 'private'])(
  'stores the photo in the root of %s when its directory is gone',
  async (location) => {
    const context = await createTestServices();
    const directory = await createDirectory(context.services, location, 'Tax');
    await deleteDirectory(context.services, directory.id);

    await runTestBurst(context, { directory });

    expect(await listFiles(context.services, location)).toHaveLength(1);
    expect(context.services.captureJobStore.getJobs()).toMatchObject([
      { isRedirected: true, location },
    ]);
  },
);

test('stores the photo privately when shared storage fills up after the shutter', async () => {
  const context = await createTestServices();

  const files = await runTestBurst(context, {
    onFrameStart: () => context.fileStore.setFreeBytes(0, ['shared']),
  });

  expect(files).toMatchObject([{ location: 'private' }]);
});

test.each([
  { row: 'job', pattern: /INTO capture_jobs/, failureCount: Infinity },
  { row: 'file', pattern: /INSERT INTO files/, failureCount: 1 },
])(
  'stores the photo exactly once when writing its $row row fails',
  async ({ pattern, failureCount }) => {
    const context = await createTestServices();
    const { services, sqlConnection } = context;
    const runStatement = sqlConnection.runStatement.bind(sqlConnection);
    let matchCount = 0;
    jest.spyOn(sqlConnection, 'runStatement').mockImplementation(async (text, parameters) => {
      if (pattern.test(text) && matchCount++ < failureCount) throw DISK_FULL_ERROR;
      return runStatement(text, parameters);
    });

    await runTestBurst(context);

    expect(await listFiles(services)).toHaveLength(1);
    expect(await listFiles(services, 'private')).toEqual([]);
    expect(services.captureJobStore.getJobs()).toEqual([]);
  },
);
