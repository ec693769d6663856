import type { Clock } from '@/types/adapters';

/** Starts at the current time and changes only when it is set or advanced. */
export class FakeClock implements Clock {
  private timeMs = Date.now();

  getTimeMs(): number {
    return this.timeMs;
  }

  setTimeMs(timeMs: number): void {
    this.timeMs = timeMs;
  }

  advanceTime(durationMs: number): void {
    this.timeMs += durationMs;
  }
}
