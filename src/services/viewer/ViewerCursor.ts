import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import type { Database } from '@/database/Database';
import { findFile } from '@/database/files/fileLookups';
import {
  countFiles,
  countFilesBefore,
  listFilePage,
  reverseSort,
} from '@/database/files/filePages';
import type { FileEntry, FileScope, FileSort } from '@/types/files';

export interface ViewerPosition {
  file: FileEntry;
  previousFile: FileEntry | null;
  nextFile: FileEntry | null;
  /** Zero-based, among the photos of the scope. */
  index: number;
  fileCount: number;
}

export interface CursorOptions {
  fileId: string;
  /** Without it, and for a file that is not a photo, the file has no neighbors. */
  scope?: FileScope;
  sort: FileSort;
}

type CursorState =
  | { status: 'loading' | 'empty' }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; position: ViewerPosition };

/** Returns the file at `index` if it is the current file or one of its neighbors. */
export function getFileAtIndex(position: ViewerPosition, index: number): FileEntry | null {
  const { previousFile, file, nextFile } = position;
  return [previousFile, file, nextFile][index - position.index + 1] ?? null;
}

/** Counting the preceding files is linear, so a swipe derives its index from the last position. */
function deriveIndex(last: ViewerPosition, current: Omit<ViewerPosition, 'index'>): number | null {
  const { file, previousFile, nextFile, fileCount } = current;
  if (fileCount !== last.fileCount) return null;
  if (previousFile?.id === last.file.id) return last.index + 1;
  if (nextFile?.id === last.file.id) return last.index - 1;
  return file.id === last.file.id && previousFile?.id === last.previousFile?.id ? last.index : null;
}

/** The current file and its neighbors in a scope. It never holds the list itself. */
export class ViewerCursor {
  readonly state = createStore<CursorState>(() => ({ status: 'loading' }));
  private readonly runExclusively = pLimit(1);

  constructor(
    private readonly database: Database,
    private readonly options: CursorOptions,
  ) {}

  /** Loads the position now and after each commit. Returns the unsubscribe function. */
  subscribeToChanges(): () => void {
    const scheduleUpdate = () => {
      if (this.runExclusively.pendingCount === 0) void this.updatePosition();
    };
    scheduleUpdate();
    return this.database.addChangeListener(scheduleUpdate);
  }

  /** Moves to the neighbor at `targetIndex`, or without one reads the current position again. */
  updatePosition(targetIndex?: number): Promise<void> {
    return this.runExclusively(async () => {
      const state = this.state.getState();
      if (state.status === 'empty') return;
      const last = state.status === 'ready' ? state.position : null;
      try {
        const file = await this.findTargetFile(last, targetIndex);
        const position = file && (await this.readPosition(file, last));
        this.state.setState(position ? { status: 'ready', position } : { status: 'empty' }, true);
      } catch (error) {
        this.state.setState({ status: 'failed', error }, true);
      }
    });
  }

  /** Falls back to a neighbor when the file was deleted or moved. */
  private async findTargetFile(last: ViewerPosition | null, targetIndex?: number) {
    if (!last) return findFile(this.database, this.options.fileId);
    const target = getFileAtIndex(last, targetIndex ?? last.index);
    for (const candidate of [target, last.file, last.nextFile, last.previousFile]) {
      const file = candidate && (await findFile(this.database, candidate.id));
      if (file && file.directoryId === candidate.directoryId) return file;
    }
    return null;
  }

  private async readPosition(
    file: FileEntry,
    last: ViewerPosition | null,
  ): Promise<ViewerPosition> {
    const { database } = this;
    const { scope, sort } = this.options;
    if (!scope || file.kind !== 'photo') {
      return { file, previousFile: null, nextFile: null, index: 0, fileCount: 1 };
    }
    const filter = { scope, kind: file.kind };
    const page = { ...filter, after: file, limit: 1 };
    const [[previousFile = null], [nextFile = null]] = await Promise.all([
      listFilePage(database, { ...page, sort: reverseSort(sort) }),
      listFilePage(database, { ...page, sort }),
    ]);
    if (scope.type === 'favorites' || scope.type === 'search' || scope.query) {
      // The current file can stop matching these scopes, and it still counts while it is shown.
      const index = await countFilesBefore(database, filter, sort, file);
      const laterCount = await countFilesBefore(database, filter, reverseSort(sort), file);
      return { file, previousFile, nextFile, index, fileCount: index + 1 + laterCount };
    }
    const fileCount = await countFiles(database, filter);
    const position = { file, previousFile, nextFile, fileCount };
    const derivedIndex = last && deriveIndex(last, position);
    const index = derivedIndex ?? (await countFilesBefore(database, filter, sort, file));
    return { ...position, index };
  }
}
