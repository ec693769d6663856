import type { PermissionStatus } from '@/types/imaging';

/** One Android runtime permission. */
export class FakePermission {
  status: PermissionStatus;
  /** The user's answer to the next request. */
  requestResult: PermissionStatus = 'granted';
  requestCount = 0;

  constructor(status: PermissionStatus) {
    this.status = status;
  }

  async requestPermission(): Promise<PermissionStatus> {
    this.requestCount += 1;
    if (this.status === 'undetermined' || this.status === 'denied')
      this.status = this.requestResult;
    return this.status;
  }
}
