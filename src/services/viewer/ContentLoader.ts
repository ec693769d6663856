import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { findFile } from '@/database/files/fileLookups';
import type { FileEntry } from '@/types/files';
import { AppError, hasErrorCode, ignoreFailure, OperationCanceled } from '@/utils/errors';
import { isPathWithin } from '@/utils/paths';

import type { OpenOptions } from '../verification/checkFile';
import { loadContent, type ViewerDependencies } from './loadContent';
import { isSameVersion, type ViewerContent } from './viewerContent';

export type LoadResult =
  | ({ status: 'loaded' } & ViewerContent)
  | { status: 'failed'; file: FileEntry | null; error: unknown };

type ResultPredicate = (result: LoadResult, fileId: string) => boolean;

function isAwaitingPrompt(result: LoadResult): boolean {
  if (result.status !== 'failed') return false;
  return result.error instanceof OperationCanceled || hasErrorCode(result.error, 'promptRequired');
}

/**
 * Keeps the current file and its neighbors decrypted, and no others. It loads one file at a time
 * and picks the next only then, so a file that the user has swiped past is never decrypted.
 */
export class ContentLoader {
  readonly state = createStore<{ resultsByFileId: ReadonlyMap<string, LoadResult> }>(() => ({
    resultsByFileId: new Map(),
  }));

  private readonly loadQueue = pLimit(1);
  private readonly thumbnailQueue = pLimit(1);
  private readonly otherKeyFileIds = new Set<string>();
  private fileIds: string[] = [];
  /** Set by a user action and consumed by the next load, so no prefetch or reload can prompt. */
  private isPromptAllowed = false;

  constructor(private readonly dependencies: ViewerDependencies) {}

  /** Reloads after a purge or a change of a file. Returns the unsubscribe function. */
  subscribeToChanges(): () => void {
    const { database, plaintextStore } = this.dependencies;
    const removeDatabaseListener = database.addChangeListener(() => this.scheduleLoad());
    const removeStateListener = plaintextStore.state.subscribe((state, previousState) => {
      if (!plaintextStore.isAppActive() || state.purgeCount !== previousState.purgeCount) {
        void this.discardResults(({ status }) => status === 'loaded');
      }
      this.scheduleLoad();
    });
    return () => {
      removeDatabaseListener();
      removeStateListener();
    };
  }

  /** `fileIds` is the current file, then the files to prefetch. */
  requestFiles(fileIds: string[]): void {
    this.isPromptAllowed ||= fileIds[0] !== this.fileIds[0];
    this.fileIds = fileIds;
    void this.discardResults((_result, fileId) => !fileIds.includes(fileId));
    this.scheduleLoad();
  }

  /** Deletes the plaintext at once, and resolves when work in progress has deleted its own too. */
  async releaseFiles(): Promise<void> {
    this.fileIds = [];
    await this.discardResults(() => true);
    await this.loadQueue(() => this.thumbnailQueue(() => undefined));
  }

  retryCurrentFile({ tryOtherKeys }: OpenOptions = {}): void {
    const [currentFileId] = this.fileIds;
    if (currentFileId && tryOtherKeys) this.otherKeyFileIds.add(currentFileId);
    this.isPromptAllowed = true;
    void this.discardResults((_result, fileId) => fileId === currentFileId);
    this.scheduleLoad();
  }

  /** Ignored if `content` was discarded, because deleting its file also fails a running decode. */
  reportDecodeFailure(content: ViewerContent): void {
    const { file } = content;
    if (this.getResults().get(file.id) !== content) return;
    void this.discardResults((result) => result === content);
    const error = new AppError('imageUnreadable', `image does not decode (path=${file.path})`);
    this.setResult(file.id, { status: 'failed', file, error });
  }

  private getResults(): ReadonlyMap<string, LoadResult> {
    return this.state.getState().resultsByFileId;
  }

  private setResult(fileId: string, result: LoadResult): void {
    this.state.setState({ resultsByFileId: new Map(this.getResults()).set(fileId, result) });
  }

  private scheduleLoad(): void {
    if (this.loadQueue.pendingCount === 0) void this.loadQueue(() => this.loadNextFile());
  }

  private async loadNextFile(): Promise<void> {
    await this.discardChangedResults();
    if (!this.dependencies.plaintextStore.isAppActive()) return;
    const { isPromptAllowed } = this;
    this.isPromptAllowed = false;
    if (isPromptAllowed) void this.discardResults(isAwaitingPrompt);

    const fileId = this.fileIds.find((id) => !this.getResults().has(id));
    if (!fileId) return;
    const result = await this.loadResult(fileId, isPromptAllowed && fileId === this.fileIds[0]);
    if (result) await this.publishResult(fileId, result);
    this.scheduleLoad();
  }

  private async loadResult(fileId: string, allowPrompt: boolean): Promise<LoadResult | null> {
    const options = { allowPrompt, tryOtherKeys: this.otherKeyFileIds.has(fileId) };
    const isRequested = () => this.fileIds.includes(fileId);
    try {
      const content = await loadContent(this.dependencies, fileId, options, isRequested);
      return content && { status: 'loaded', ...content };
    } catch (error) {
      // For a recipient whose secret key it lacks, OpenKeychain shows a prompt that can only be
      // canceled. The next load, without `tryOtherKeys`, names the real cause again.
      if (error instanceof OperationCanceled && this.otherKeyFileIds.delete(fileId)) return null;
      const { database, plaintextStore } = this.dependencies;
      // Leaving the foreground deletes the `viewer` area during a load, which repeats on return.
      if (hasErrorCode(error, 'fileNotFound') && !plaintextStore.isAppActive()) return null;
      return { status: 'failed', file: await findFile(database, fileId), error };
    }
  }

  private async publishResult(fileId: string, result: LoadResult): Promise<void> {
    if (!this.fileIds.includes(fileId) || (result.status === 'loaded' && !this.canShow(result))) {
      return this.deletePlaintext(result);
    }
    this.setResult(fileId, result);
    if (result.status === 'loaded') this.scheduleThumbnail(result);
  }

  private canShow({ plaintextPath }: ViewerContent): boolean {
    return plaintextPath === null || this.dependencies.plaintextStore.isAppActive();
  }

  private scheduleThumbnail({ file, plaintextPath }: ViewerContent): void {
    if (file.kind !== 'photo' || file.sigStatus === 'invalid') return;
    const { thumbnailCache } = this.dependencies;
    void this.thumbnailQueue(() =>
      ignoreFailure(thumbnailCache.ensureThumbnail(file, plaintextPath ?? file.path)),
    );
  }

  private async discardChangedResults(): Promise<void> {
    for (const [fileId, { file }] of this.getResults()) {
      if (isSameVersion(file, await findFile(this.dependencies.database, fileId))) continue;
      await this.discardResults((_result, id) => id === fileId);
    }
  }

  /** Updates the state synchronously, then deletes the plaintext. */
  private async discardResults(shouldDiscard: ResultPredicate): Promise<void> {
    const resultsByFileId = new Map(this.getResults());
    const discarded = [...resultsByFileId].filter(([id, result]) => shouldDiscard(result, id));
    if (discarded.length === 0) return;
    for (const [fileId] of discarded) resultsByFileId.delete(fileId);
    this.state.setState({ resultsByFileId });
    await Promise.all(discarded.map(([, result]) => this.deletePlaintext(result)));
  }

  /** Leaves a cached photo to `ImageCache`, which owns it. */
  private async deletePlaintext(result: LoadResult): Promise<void> {
    const { fileStore, plaintextStore } = this.dependencies;
    const path = result.status === 'loaded' ? result.plaintextPath : null;
    if (path && isPathWithin(path, plaintextStore.getAreaPath('viewer'))) {
      // A file that cannot be deleted now is left to the next purge.
      await ignoreFailure(fileStore.deletePath(path));
    }
  }
}
