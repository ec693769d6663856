type Listener = (chunk?: Uint8Array) => void;

/** The part of a Node.js readable stream that jszip uses for input: `on`, `pause` and `resume`. */
export class EntryStream {
  private readonly listenersByEvent = new Map<string, Listener>();
  private isPaused = true;
  private onResume: (() => void) | undefined;

  on(event: string, listener: Listener): this {
    this.listenersByEvent.set(event, listener);
    return this;
  }

  pause(): void {
    this.isPaused = true;
  }

  resume(): void {
    this.isPaused = false;
    this.onResume?.();
  }

  /** Waits until jszip reads this stream. jszip has processed the event when this resolves. */
  async emitEvent(event: 'data' | 'end', chunk?: Uint8Array): Promise<void> {
    if (this.isPaused) {
      await new Promise<void>((resolve) => {
        this.onResume = resolve;
      });
    }
    this.listenersByEvent.get(event)?.(chunk);
  }
}
