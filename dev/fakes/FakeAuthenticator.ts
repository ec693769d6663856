import type { AuthenticationResult, Authenticator } from '@/types/adapters';

export class FakeAuthenticator implements Authenticator {
  isScreenLockSet = true;
  readonly promptMessages: string[] = [];
  private readonly resultQueue: AuthenticationResult[] = [];

  /** Sets the results of the next prompts. With an empty queue, authentication succeeds. */
  queueResults(...results: AuthenticationResult[]): void {
    this.resultQueue.push(...results);
  }

  async hasScreenLock(): Promise<boolean> {
    return this.isScreenLockSet;
  }

  async authenticateUser(promptMessage: string): Promise<AuthenticationResult> {
    this.promptMessages.push(promptMessage);
    if (!this.isScreenLockSet) return 'failed';
    return this.resultQueue.shift() ?? 'success';
  }
}
