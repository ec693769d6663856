import { DEFAULT_LOCATION } from '@/constants/locations';
import type { CaptureJob } from '@/types/capture';
import type { DirectoryItem } from '@/types/fileStore';
import { parseFileName } from '@/utils/fileNames';
import { getBaseName } from '@/utils/paths';
import { waitForState } from '@/utils/waitForState';

import { isHiddenName } from '../files/hiddenNames';
import { listDirectoryIfPresent } from '../files/listDirectoryIfPresent';
import type { CaptureDependencies, Services } from '../Services';
import { isAwaitingEncryption } from './CaptureJobStore';
import { createCaptureJob } from './createCaptureJob';

type Dependencies = CaptureDependencies & Pick<Services, 'captureQueue' | 'setupCheck'>;

/** The request for a frame without a row is unknown, so only the owner can open its photo. */
function createOrphanJob(dependencies: Dependencies, frame: DirectoryItem): CaptureJob {
  const { stem, innerExtension } = parseFileName(frame.name);
  const job = createCaptureJob(
    dependencies,
    {
      directory: { id: DEFAULT_LOCATION, location: DEFAULT_LOCATION },
      recipientKeyIds: [],
      sign: false,
    },
    { id: stem, extension: innerExtension, burstIndex: 0, capturedAtMs: frame.modifiedAtMs },
  );
  return { ...job, isRedirected: true };
}

async function completeJobs({ captureQueue, setupCheck }: Dependencies, jobs: CaptureJob[]) {
  // Prompts are not suspended before this point, because passing Setup check may need them.
  await waitForState(setupCheck.state, ({ ownerKey }) => ownerKey !== null);
  // A prompt at launch would have no visible reason, so the notice offers signing instead.
  await captureQueue.resumeJobs(jobs, 0);
}

/**
 * Takes over the jobs and the frames of the previous process. Jobs without a frame are settled
 * before this resolves; the others are completed once Setup check passes.
 */
export async function recoverCaptureJobs(dependencies: Dependencies): Promise<void> {
  const { captureJobStore, captureQueue, fileStore, plaintextStore } = dependencies;
  const frames = [
    ...(await listDirectoryIfPresent(fileStore, plaintextStore.getAreaPath('frames'))),
    ...(await listDirectoryIfPresent(fileStore, plaintextStore.getEncryptedFrameDirectory())),
  ].filter(({ name }) => !isHiddenName(name));
  const orphanFramesByName = new Map(frames.map((frame) => [frame.name, frame]));

  const resumableJobs: CaptureJob[] = [];
  for (const job of captureJobStore.getJobs()) {
    const hasFrame = orphanFramesByName.delete(getBaseName(job.tempPath));
    if (hasFrame) resumableJobs.push({ ...job, state: 'captured' });
    else if (isAwaitingEncryption(job)) await captureQueue.addJob(job);
  }
  for (const frame of orphanFramesByName.values()) {
    resumableJobs.push(createOrphanJob(dependencies, frame));
  }
  for (const job of resumableJobs) await captureJobStore.saveJob(job);
  void completeJobs(dependencies, resumableJobs);
}
