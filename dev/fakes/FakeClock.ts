import type { Clock, Uptime } from '@/types/adapters';

/** Starts at the current time and changes only when it is set or advanced. */
export class FakeClock implements Clock {
  private timeMs = Date.now();
  private bootCount = 0;
  private uptimeMs = 0;

  getTimeMs(): number {
    return this.timeMs;
  }

  async getUptime(): Promise<Uptime> {
    return { bootCount: this.bootCount, uptimeMs: this.uptimeMs };
  }

  /** Sets the date, as the user or the network does. No time passes. */
  setTimeMs(timeMs: number): void {
    this.timeMs = timeMs;
  }

  advanceTime(durationMs: number): void {
    this.timeMs += durationMs;
    this.uptimeMs += durationMs;
  }

  rebootDevice(): void {
    this.bootCount += 1;
    this.uptimeMs = 0;
  }
}
