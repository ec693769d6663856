/** Pauses a request or a prompt, so that a test can act while it is in progress. */
export class Hold {
  private resolveStarted?: () => void;
  private resolveReleased?: () => void;

  /** Resolves when the request or prompt has begun and is paused. */
  readonly started = new Promise<void>((resolve) => {
    this.resolveStarted = resolve;
  });

  private readonly released = new Promise<void>((resolve) => {
    this.resolveReleased = resolve;
  });

  release(): void {
    this.resolveReleased?.();
  }

  waitForRelease(): Promise<void> {
    this.resolveStarted?.();
    return this.released;
  }
}
