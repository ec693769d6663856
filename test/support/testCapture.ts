import { DEFAULT_LOCATION } from '@/constants/locations';
import { captureBurst, type BurstRequest } from '@/services/capture/captureBurst';
import type { Services } from '@/services/Services';
import type { FileEntry } from '@/types/files';
import { waitForState } from '@/utils/waitForState';

import type { TestContext } from './createTestServices';

/** Resolves when the photos are committed. The default is one signed photo for the owner. */
export function startTestBurst(
  { services, camera }: TestContext,
  request: Partial<BurstRequest> = {},
): Promise<FileEntry[]> {
  return captureBurst(services, {
    session: camera,
    frameCount: 1,
    directory: { id: DEFAULT_LOCATION, location: DEFAULT_LOCATION },
    recipientKeyIds: [],
    sign: true,
    ...request,
  });
}

/** Resolves when every capture job is in an end state. */
export function waitForCaptureJobs({ captureJobStore }: Services): Promise<void> {
  return waitForState(captureJobStore.state, ({ jobs }) =>
    jobs.every(({ state }) => state === 'written' || state === 'failed'),
  );
}

/** Like `startTestBurst`, but it also waits for deferred signing. */
export async function runTestBurst(
  context: TestContext,
  request?: Partial<BurstRequest>,
): Promise<FileEntry[]> {
  const files = await startTestBurst(context, request);
  await waitForCaptureJobs(context.services);
  return files;
}
