import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import type { FileEntry } from '@/types/files';
import { ignoreFailure } from '@/utils/errors';
import { getParentPath, joinPath } from '@/utils/paths';

import type { ViewerDependencies } from './loadContent';

/** An A4 page at 257 dpi, which is a bitmap of 25 MB. */
export const PAGE_IMAGE_OPTIONS = { longEdgePixels: 3000, quality: 90 };

export interface PdfSource {
  path: string;
  pageCount: number;
  /** Gets the first page as its thumbnail. Not set for a plain copy, which can be outdated. */
  file?: FileEntry;
}

export type PageResult =
  { status: 'rendered'; path: string; aspectRatio: number } | { status: 'failed'; error: unknown };

/** Keeps the current page of a PDF and its neighbors rendered in the `viewer` area, and no others. */
export class PdfPageLoader {
  readonly state = createStore<{ resultsByIndex: ReadonlyMap<number, PageResult> }>(() => ({
    resultsByIndex: new Map(),
  }));

  private readonly renderQueue = pLimit(1);
  private pageIndexes: number[] = [];
  private thumbnailWrite?: Promise<boolean>;

  constructor(
    private readonly dependencies: ViewerDependencies,
    private readonly source: PdfSource,
  ) {}

  /** Renders again after the background, a lock or a purge. Returns the unsubscribe function. */
  subscribeToChanges(): () => void {
    return this.dependencies.plaintextStore.state.subscribe(() => {
      void this.discardResults(() => true);
      this.scheduleRender();
    });
  }

  requestPage(pageIndex: number): void {
    this.pageIndexes = [pageIndex, pageIndex + 1, pageIndex - 1].filter(
      (index) => index >= 0 && index < this.source.pageCount,
    );
    void this.discardResults((index) => !this.pageIndexes.includes(index));
    this.scheduleRender();
  }

  /** Deletes the pages at once, and resolves when a running render has deleted its own too. */
  async releasePages(): Promise<void> {
    this.pageIndexes = [];
    await this.discardResults(() => true);
    await this.renderQueue(() => undefined);
  }

  retryPage(pageIndex: number): void {
    void this.discardResults((index) => index === pageIndex);
    this.scheduleRender();
  }

  private getResults(): ReadonlyMap<number, PageResult> {
    return this.state.getState().resultsByIndex;
  }

  private scheduleRender(): void {
    if (this.renderQueue.pendingCount === 0) void this.renderQueue(() => this.renderNextPage());
  }

  private async renderNextPage(): Promise<void> {
    const { plaintextStore } = this.dependencies;
    const pageIndex = this.pageIndexes.find((index) => !this.getResults().has(index));
    if (pageIndex === undefined || !plaintextStore.isAppActive()) return;

    const initialState = plaintextStore.state.getState();
    const result = await this.renderPage(pageIndex);
    if (this.pageIndexes.includes(pageIndex) && plaintextStore.state.getState() === initialState) {
      await this.publishResult(pageIndex, result);
    } else if (result.status === 'rendered') {
      await this.deleteImage(result.path);
    }
    this.scheduleRender();
  }

  private async renderPage(pageIndex: number): Promise<PageResult> {
    const { cryptoProvider, fileStore, pdfRenderer, plaintextStore } = this.dependencies;
    const outputPath = joinPath(plaintextStore.getAreaPath('viewer'), cryptoProvider.createUuid());
    try {
      await fileStore.createDirectory(getParentPath(outputPath));
      const request = { ...PAGE_IMAGE_OPTIONS, pageIndex, outputPath };
      const { width, height } = await pdfRenderer.renderPage(this.source.path, request);
      return { status: 'rendered', path: outputPath, aspectRatio: width / height };
    } catch (error) {
      await this.deleteImage(outputPath);
      return { status: 'failed', error };
    }
  }

  private async publishResult(pageIndex: number, result: PageResult): Promise<void> {
    const { file } = this.source;
    this.state.setState({ resultsByIndex: new Map(this.getResults()).set(pageIndex, result) });
    if (pageIndex === 0 && result.status === 'rendered' && file && file.sigStatus !== 'invalid') {
      this.thumbnailWrite ??= this.dependencies.thumbnailCache.ensureThumbnail(file, result.path);
      await ignoreFailure(this.thumbnailWrite);
    }
  }

  /** Updates the state synchronously, then deletes the images. */
  private async discardResults(shouldDiscard: (pageIndex: number) => boolean): Promise<void> {
    const entries = [...this.getResults()];
    const keptEntries = entries.filter(([index]) => !shouldDiscard(index));
    this.state.setState({ resultsByIndex: new Map(keptEntries) });
    for (const [index, result] of entries) {
      if (result.status === 'rendered' && this.getResults().get(index) !== result) {
        await this.deleteImage(result.path);
      }
    }
  }

  /** A file that cannot be deleted now is left to the next purge. */
  private deleteImage(path: string): Promise<void> {
    return ignoreFailure(this.dependencies.fileStore.deletePath(path));
  }
}
