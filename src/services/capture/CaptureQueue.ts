import pLimit from 'p-limit';

import type { ErrorCode } from '@/constants/errorMessages';
import { getFile } from '@/database/files/fileLookups';
import type { CaptureJob } from '@/types/capture';
import type { FileEntry } from '@/types/files';
import { getErrorCode, ignoreFailure, OperationCanceled } from '@/utils/errors';

import type { CaptureDependencies } from '../Services';
import { isSignatureMissing } from './CaptureJobStore';
import { signPhoto } from './signPhoto';
import { storePhoto } from './storePhoto';

/** A 12 megapixel bitmap holds 48 MB of native memory until it is encoded. */
export const MAX_BITMAP_COUNT = 3;

/**
 * Takes frames to stored files, one at a time and in capture order. It uses no timer, so it keeps
 * running after Camera closes and in the background. A failure is recorded in the job, not thrown.
 */
export class CaptureQueue {
  private readonly runEncryption = pLimit(1);
  // Separate from encryption, because a signing prompt waits until every frame is encrypted.
  private readonly runSigning = pLimit(1);
  private readonly pendingFrames = new Set<Promise<unknown>>();

  constructor(private readonly dependencies: CaptureDependencies) {}

  /** Resolves when memory allows another bitmap. It waits for encoding, never for encryption. */
  async waitForBitmapCapacity(): Promise<void> {
    while (this.pendingFrames.size >= MAX_BITMAP_COUNT) await Promise.race(this.pendingFrames);
  }

  /**
   * Queues `job`, whose frame is at `job.tempPath` once `frameSaved` resolves. Returns the stored
   * file, or null if the job failed. No prompt opens until then.
   */
  addJob(
    job: CaptureJob,
    frameSaved: Promise<unknown> = Promise.resolve(),
  ): Promise<FileEntry | null> {
    const { captureJobStore, keyService } = this.dependencies;
    const resumePrompts = keyService.suspendPrompts();
    const pendingFrame: Promise<unknown> = ignoreFailure(frameSaved).then(() =>
      this.pendingFrames.delete(pendingFrame),
    );
    this.pendingFrames.add(pendingFrame);
    void captureJobStore.saveJob(job);
    return this.runEncryption(() => this.runJob(job, frameSaved)).finally(resumePrompts);
  }

  /** Runs jobs again whose frames were kept, after a failure or from the previous process. */
  async resumeJobs(jobs: CaptureJob[], maxPromptCount: number): Promise<void> {
    const { plaintextStore } = this.dependencies;
    await Promise.all(
      jobs.map((job) =>
        this.addJob(
          { ...job, state: 'captured', isFrameKept: false },
          plaintextStore.restoreFrame(job.tempPath),
        ),
      ),
    );
    await this.signPendingPhotos(maxPromptCount);
  }

  /** Signs the photos in the state `signing`. Only the first `maxPromptCount` of them may prompt. */
  signPendingPhotos(maxPromptCount: number): Promise<void> {
    return this.runSigning(() => this.signJobs(maxPromptCount));
  }

  /** Each photo may prompt here, because a security token confirms every operation. */
  retrySigning(jobs: CaptureJob[]): Promise<void> {
    return this.runSigning(async () => {
      await this.dependencies.captureJobStore.updateJobs(jobs, { state: 'signing', error: null });
      await this.signJobs(jobs.length);
    });
  }

  private async signJobs(maxPromptCount: number): Promise<void> {
    const { captureJobStore } = this.dependencies;
    const findNextJob = () => captureJobStore.getJobs().find(({ state }) => state === 'signing');
    let remainingPromptCount = maxPromptCount;

    for (let job = findNextJob(); job; job = findNextJob()) {
      try {
        if (await signPhoto(this.dependencies, job, remainingPromptCount > 0))
          remainingPromptCount -= 1;
        await captureJobStore.updateJobs([job], { state: 'written', isSigned: true });
      } catch (error) {
        const errorCode =
          error instanceof OperationCanceled ? 'promptRequired' : getErrorCode(error);
        if (errorCode === 'promptRequired') remainingPromptCount = 0;
        await captureJobStore.updateJobs([job], { state: 'written', error: errorCode });
      }
    }
  }

  private async runJob(job: CaptureJob, frameSaved: Promise<unknown>): Promise<FileEntry | null> {
    try {
      await frameSaved;
      const { file, job: storedJob } = await this.storeFrame(job);
      // The photo is committed, so no later step may fail the job.
      const fileWithThumbnail = await this.addThumbnail(file, job.tempPath).catch(() => file);
      const state = isSignatureMissing(storedJob) ? 'signing' : 'written';
      await this.finishJob({ ...storedJob, fileId: file.id, state, error: null });
      return fileWithThumbnail;
    } catch (error) {
      await this.failJob(job, getErrorCode(error));
      return null;
    }
  }

  private async storeFrame(job: CaptureJob): ReturnType<typeof storePhoto> {
    try {
      return await storePhoto(this.dependencies, job);
    } catch (error) {
      const { fileStore, plaintextStore } = this.dependencies;
      const isFrameMissing = !(await fileStore.getFileStat(job.tempPath));
      if (!isFrameMissing || !(await plaintextStore.restoreFrame(job.tempPath))) throw error;
      return this.storeFrame(job);
    }
  }

  private async addThumbnail(file: FileEntry, framePath: string): Promise<FileEntry> {
    const { database, thumbnailCache } = this.dependencies;
    await thumbnailCache.ensureThumbnail(file, framePath);
    return getFile(database, file.id);
  }

  private async failJob(job: CaptureJob, error: ErrorCode): Promise<void> {
    const { plaintextStore } = this.dependencies;
    const isFrameKept = error !== 'frameLost' && (await plaintextStore.keepFrame(job.tempPath));
    await this.finishJob({ ...job, state: 'failed', error, isFrameKept });
  }

  private async finishJob(job: CaptureJob): Promise<void> {
    const { captureJobStore, fileStore, plaintextStore } = this.dependencies;
    // A frame that cannot be deleted now is left to the background purge and to startup recovery.
    await ignoreFailure(fileStore.deletePath(job.tempPath));
    if (job.state !== 'failed' || job.error === 'frameLost') {
      await ignoreFailure(fileStore.deletePath(plaintextStore.getEncryptedFramePath(job.tempPath)));
    }
    await captureJobStore.saveJob(job);
  }
}
