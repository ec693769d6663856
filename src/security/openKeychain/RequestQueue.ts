import pLimit from 'p-limit';

import { KEY_SERVICE_TIMEOUT_MS } from '@/constants/limits';
import type {
  OpenKeychainModule,
  OpenKeychainRequest,
  OpenKeychainResponse,
} from '@/types/openKeychain';
import { hasErrorCode, OperationCanceled } from '@/utils/errors';

type QueuedRequest = Omit<OpenKeychainRequest, 'timeoutMs'>;

interface Job {
  request: QueuedRequest;
  remainingPromptCount: number;
}

export function isUnavailableError(error: unknown): boolean {
  return hasErrorCode(error, 'keyManagerUnavailable', 'keyManagerTimeout');
}

/**
 * Runs one request at a time, its prompts included: OpenKeychain's pipe table is unsynchronized,
 * and a later request can invalidate an open prompt.
 */
export class RequestQueue {
  private readonly runExclusively = pLimit(1);
  private readonly suspensions = new Set<symbol>();
  private readonly resumeListeners: (() => void)[] = [];

  constructor(
    private readonly openKeychain: OpenKeychainModule,
    private readonly onUnavailable: () => void,
  ) {}

  /**
   * Retries `request` after each of at most `maxPromptCount` prompts and returns the last response.
   * A canceled prompt rejects with `OperationCanceled`.
   */
  async sendRequest(request: QueuedRequest, maxPromptCount = 0): Promise<OpenKeychainResponse> {
    const job = { request, remainingPromptCount: maxPromptCount };
    try {
      for (;;) {
        const outcome = await this.runExclusively(() => this.runJob(job));
        if (outcome !== 'deferred') return outcome;
        // Other requests invalidate the deferred prompt, so the job starts with a new request.
        await this.waitUntilResumed();
      }
    } catch (error) {
      if (isUnavailableError(error)) this.onUnavailable();
      throw error;
    }
  }

  /** Never prompts and never calls `onUnavailable`, whose handler may call this method. */
  checkPermission(): Promise<OpenKeychainResponse> {
    return this.runExclusively(() => this.executeRequest({ action: 'CHECK_PERMISSION' }));
  }

  suspendPrompts(): () => void {
    const suspension = Symbol('suspension');
    this.suspensions.add(suspension);
    return () => {
      this.suspensions.delete(suspension);
      if (this.suspensions.size > 0) return;
      for (const listener of this.resumeListeners.splice(0)) listener();
    };
  }

  private async waitUntilResumed(): Promise<void> {
    if (this.suspensions.size === 0) return;
    await new Promise<void>((resolve) => this.resumeListeners.push(resolve));
  }

  private async runJob(job: Job): Promise<OpenKeychainResponse | 'deferred'> {
    let response = await this.executeRequest(job.request);
    while (response.status === 'interactionRequired' && job.remainingPromptCount > 0) {
      if (this.suspensions.size > 0) return 'deferred';
      job.remainingPromptCount -= 1;
      const { promptId } = response;
      const promptResult = await this.openKeychain.launchPrompt(promptId);
      if (promptResult === 'canceled') throw new OperationCanceled();
      response = await this.executeRequest({ ...job.request, promptId });
    }
    return response;
  }

  private executeRequest(request: QueuedRequest): Promise<OpenKeychainResponse> {
    return this.openKeychain.executeRequest({ ...request, timeoutMs: KEY_SERVICE_TIMEOUT_MS });
  }
}
