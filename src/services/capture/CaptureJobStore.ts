import { createStore, type StoreApi } from 'zustand/vanilla';

import { deleteCaptureJobs, listCaptureJobs, saveCaptureJob } from '@/database/captureJobs';
import type { Database } from '@/database/Database';
import type { CaptureJob } from '@/types/capture';
import { ignoreFailure } from '@/utils/errors';

export function isAwaitingEncryption({ state }: CaptureJob): boolean {
  return state === 'captured' || state === 'encrypting';
}

export function isSignatureMissing({ sign, isSigned }: CaptureJob): boolean {
  return sign && !isSigned;
}

function isStoredAsRequested(job: CaptureJob): boolean {
  const hasDeviation = isSignatureMissing(job) || job.hasSkippedRecipient || job.isRedirected;
  return job.state === 'written' && !hasDeviation;
}

/**
 * Holds the unfinished jobs and those with an outcome to report. The table is only a journal for
 * the next launch, so a failed write to it never rejects and never costs a photo.
 */
export class CaptureJobStore {
  readonly state: StoreApi<{ jobs: CaptureJob[] }>;

  static async loadJobs(database: Database): Promise<CaptureJobStore> {
    return new CaptureJobStore(database, await listCaptureJobs(database));
  }

  private constructor(
    private readonly database: Database,
    jobs: CaptureJob[],
  ) {
    this.state = createStore(() => ({ jobs }));
  }

  getJobs(): CaptureJob[] {
    return this.state.getState().jobs;
  }

  /** Adds or updates `job`, or removes it once there is nothing to report. */
  async saveJob(job: CaptureJob): Promise<void> {
    if (isStoredAsRequested(job)) return this.removeJobs([job]);
    this.state.setState(({ jobs }) => ({
      jobs: jobs.some(({ id }) => id === job.id)
        ? jobs.map((existing) => (existing.id === job.id ? job : existing))
        : [...jobs, job],
    }));
    await ignoreFailure(saveCaptureJob(this.database, job));
  }

  /** Applies `changes` to the current version of each of `jobs` that is still present. */
  async updateJobs(jobs: CaptureJob[], changes: Partial<CaptureJob>): Promise<void> {
    const currentJobs = this.getJobs().filter(({ id }) => jobs.some((job) => job.id === id));
    await Promise.all(currentJobs.map((job) => this.saveJob({ ...job, ...changes })));
  }

  /** The row of a kept frame stays, because the next launch needs its directory and recipients. */
  async removeJobs(jobs: CaptureJob[]): Promise<void> {
    const ids = jobs.map(({ id }) => id);
    this.state.setState({ jobs: this.getJobs().filter(({ id }) => !ids.includes(id)) });
    const finishedIds = jobs.filter(({ isFrameKept }) => !isFrameKept).map(({ id }) => id);
    await ignoreFailure(deleteCaptureJobs(this.database, finishedIds));
  }
}
