import { deleteDraft, writeDraft, type DraftDependencies } from './drafts';
import type { NoteDraft } from './noteSchemas';

const WRITE_INTERVAL_MS = 500;

/** Keeps one draft on disk current, with at most one write in each `WRITE_INTERVAL_MS`. */
export class DraftWriter {
  private pendingUpdate: { draft: NoteDraft | null } | null = null;
  private timeoutId: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly dependencies: DraftDependencies,
    private readonly draftId: string,
    /** Receives the error of each write, or null if it succeeded. */
    private readonly onSettled: (error: unknown) => void,
  ) {}

  /** A null `draft` means that nothing is unsaved, so the stored draft is deleted. */
  scheduleUpdate(draft: NoteDraft | null): void {
    this.pendingUpdate = { draft };
    this.timeoutId ??= setTimeout(() => void this.flushUpdate(), WRITE_INTERVAL_MS);
  }

  /** Never rejects. A failed update stays pending, so the next flush retries it. */
  async flushUpdate(): Promise<void> {
    clearTimeout(this.timeoutId);
    this.timeoutId = undefined;
    const update = this.pendingUpdate;
    if (!update) return;
    try {
      await (update.draft
        ? writeDraft(this.dependencies, update.draft)
        : deleteDraft(this.dependencies, this.draftId));
      if (this.pendingUpdate === update) this.pendingUpdate = null;
      this.onSettled(null);
    } catch (error) {
      this.onSettled(error);
    }
  }

  discardDraft(): Promise<void> {
    this.pendingUpdate = { draft: null };
    return this.flushUpdate();
  }
}
