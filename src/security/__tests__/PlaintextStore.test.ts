import { BACKGROUND_TIMEOUT_MS } from '@/constants/limits';
import type { Services } from '@/services/Services';
import { createTestServices, startTestServices } from '@test/support/createTestServices';
import { findPlaintextPaths } from '@test/support/testFiles';
import { createTestImage } from '@test/support/testImages';

import type { RetainedArea } from '../PlaintextStore';

const OPT_IN_AREAS = ['imageCache', 'plainCopies', 'otherApps'] as const;

function retainImage({ plaintextStore, fileStore }: Services, area: RetainedArea): Promise<string> {
  return plaintextStore.withWorkingFile(async (path) => {
    await fileStore.writeBytes(path, createTestImage());
    return plaintextStore.retainFile(path, area, 'a.jpg');
  });
}

test('deletes a working file when its operation fails', async () => {
  const { services, fileStore } = await createTestServices();

  const result = services.plaintextStore.withWorkingFile(async (path) => {
    await fileStore.writeBytes(path, createTestImage());
    throw new Error('Injected failure');
  });

  await expect(result).rejects.toThrow('Injected failure');
  expect(await findPlaintextPaths(services)).toEqual([]);
});

test('deletes the files of Viewer on entering the background', async () => {
  const { services } = await createTestServices();
  await retainImage(services, 'viewer');

  await services.plaintextStore.handleBackground();

  expect(await findPlaintextPaths(services)).toEqual([]);
});

test('keeps the file of a running operation on entering the background', async () => {
  const { services, fileStore } = await createTestServices();

  const stat = await services.plaintextStore.withWorkingFile(async (path) => {
    await fileStore.writeBytes(path, createTestImage());
    await services.plaintextStore.handleBackground();
    return fileStore.getFileStat(path);
  });

  expect(stat).not.toBeNull();
});

test.each(OPT_IN_AREAS)('the scheduled job empties %s', async (area) => {
  const { services, purgeScheduler } = await createTestServices();
  await retainImage(services, area);
  await services.plaintextStore.handleBackground();

  await purgeScheduler.runPendingPurge();

  expect(await findPlaintextPaths(services)).toEqual([]);
});

test.each([
  { elapsedMs: BACKGROUND_TIMEOUT_MS - 1000, expectedCount: 1 },
  { elapsedMs: BACKGROUND_TIMEOUT_MS, expectedCount: 0 },
  { elapsedMs: -5000, expectedCount: 0 },
])(
  '$expectedCount copies remain on resume after $elapsedMs ms',
  async ({ elapsedMs, expectedCount }) => {
    const { services, clock } = await createTestServices();
    await retainImage(services, 'plainCopies');
    await services.plaintextStore.handleBackground();
    clock.advanceTime(elapsedMs);

    await services.plaintextStore.handleForeground();

    expect(await findPlaintextPaths(services)).toHaveLength(expectedCount);
  },
);

test('the scheduled job deletes what a crash in the foreground leaves', async () => {
  const { services, purgeScheduler } = await createTestServices();
  await services.plaintextStore.handleForeground();
  await retainImage(services, 'viewer');

  await purgeScheduler.runPendingPurge();

  expect(await findPlaintextPaths(services)).toEqual([]);
});

test.each([
  ['handleForeground', true],
  ['handleBackground', false],
] as const)('after %s, the renewal postpones the job: %s', async (method, isPostponed) => {
  const { services, purgeScheduler } = await createTestServices();
  await services.plaintextStore[method]();
  const schedulePurge = jest.spyOn(purgeScheduler, 'schedulePurge');

  jest.useFakeTimers();
  const stopRenewal = services.plaintextStore.startPurgeRenewal();
  jest.advanceTimersByTime(BACKGROUND_TIMEOUT_MS / 2);
  stopRenewal();
  jest.useRealTimers();

  expect(schedulePurge.mock.calls.length > 0).toBe(isPostponed);
});

test('a restart deletes retained copies and the files that libraries left', async () => {
  const { services, adapters, fileStore, storagePaths } = await createTestServices();
  await retainImage(services, 'imageCache');
  const libraryPath = `${storagePaths.cacheDirectory}/ImageManipulator`;
  await fileStore.createDirectory(libraryPath);
  await fileStore.writeBytes(`${libraryPath}/a.jpg`, createTestImage());

  await startTestServices(adapters);

  expect(await findPlaintextPaths(services)).toEqual([]);
});

test('repeats an operation whose working file was purged', async () => {
  const { services, fileStore } = await createTestServices();
  const interruptOnce = jest
    .fn()
    .mockImplementationOnce(() => services.plaintextStore.purgePlaintext());

  const bytes = await services.plaintextStore.withWorkingFile(async (path) => {
    await fileStore.writeBytes(path, Uint8Array.of(7));
    await interruptOnce();
    return fileStore.readBytes(path);
  });

  expect([...bytes]).toEqual([7]);
});

describe('when one area cannot be deleted', () => {
  async function resumeWithFailedPurge() {
    const { services, clock, fileStore } = await createTestServices();
    await retainImage(services, 'plainCopies');
    await services.plaintextStore.handleBackground();
    clock.advanceTime(BACKGROUND_TIMEOUT_MS);
    jest.spyOn(fileStore, 'deletePath').mockRejectedValueOnce(new Error('Injected failure'));
    await expect(services.plaintextStore.handleForeground()).rejects.toThrow('Injected failure');
    return services;
  }

  test('the purge deletes the other areas', async () => {
    const services = await resumeWithFailedPurge();

    expect(await findPlaintextPaths(services)).toEqual([]);
  });

  test('the app still returns to the foreground', async () => {
    const { plaintextStore } = await resumeWithFailedPurge();

    expect(plaintextStore.state.getState().backgroundSinceMs).toBeNull();
  });
});
