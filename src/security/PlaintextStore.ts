import { createStore } from 'zustand/vanilla';

import { BACKGROUND_TIMEOUT_MS } from '@/constants/limits';
import type { Adapters } from '@/types/adapters';
import { AppError, hasErrorCode, ignoreFailure, throwFirstRejection } from '@/utils/errors';
import { getBaseName, getParentPath, joinPath } from '@/utils/paths';
import { waitForState } from '@/utils/waitForState';

/**
 * Areas for plaintext that outlives the operation that made it. `viewer` is emptied as soon as the
 * app leaves the foreground. The others hold copies that the user opted into.
 */
const RETAINED_AREAS = ['viewer', 'imageCache', 'plainCopies', 'otherApps'] as const;
export type RetainedArea = (typeof RETAINED_AREAS)[number];

const PURGED_AREAS = ['working', ...RETAINED_AREAS] as const;

const PURGE_RENEWAL_INTERVAL_MS = BACKGROUND_TIMEOUT_MS / 4;

// expo-camera, expo-image-manipulator and Glide write images here and never delete them.
const LIBRARY_DIRECTORY_NAMES = ['Camera', 'ImageManipulator', 'image_manager_disk_cache'];

interface PlaintextState {
  isLocked: boolean;
  /** When the app left the foreground, or null while it is there. */
  backgroundSinceMs: number | null;
  /** Counts calls of `purgePlaintext`. Every plaintext path from before a change is stale. */
  purgeCount: number;
}

type Dependencies = Pick<
  Adapters,
  'clock' | 'cryptoProvider' | 'fileStore' | 'purgeScheduler' | 'storagePaths'
>;

/** Owns the one private directory that holds full-size plaintext, and the lifetime of its files. */
export class PlaintextStore {
  readonly state = createStore<PlaintextState>(() => ({
    isLocked: false,
    backgroundSinceMs: null,
    purgeCount: 0,
  }));

  constructor(private readonly dependencies: Dependencies) {}

  /** `frames` holds photos that await encryption. The capture queue deletes each of them. */
  getAreaPath(area: RetainedArea | 'working' | 'frames'): string {
    return joinPath(this.dependencies.storagePaths.cacheDirectory, 'plaintext', area);
  }

  /** Holds frames under a device key. It is not in the cache, which Android may clear. */
  getEncryptedFrameDirectory(): string {
    return joinPath(this.dependencies.storagePaths.filesDirectory, 'encryptedFrames');
  }

  getEncryptedFramePath(framePath: string): string {
    return joinPath(this.getEncryptedFrameDirectory(), getBaseName(framePath));
  }

  /** Writes an encrypted copy of a frame, which the caller is about to delete. False on failure. */
  keepFrame(framePath: string): Promise<boolean> {
    const encryptedPath = this.getEncryptedFramePath(framePath);
    return this.dependencies.purgeScheduler.encryptFrame(framePath, encryptedPath).then(
      () => true,
      () => false,
    );
  }

  /** Returns false unless the frame has an encrypted copy. Otherwise it waits for the foreground. */
  async restoreFrame(framePath: string): Promise<boolean> {
    const { fileStore, purgeScheduler } = this.dependencies;
    const encryptedPath = this.getEncryptedFramePath(framePath);
    if (!(await fileStore.getFileStat(encryptedPath))) return false;
    await waitForState(this.state, ({ backgroundSinceMs }) => backgroundSinceMs === null);
    await purgeScheduler.decryptFrame(encryptedPath, framePath);
    return true;
  }

  /**
   * Gives `operation` an unused path and deletes it afterwards, whatever the outcome. The operation
   * must be repeatable, as `runRepeatable` describes.
   */
  withWorkingFile<Result>(operation: (path: string) => Promise<Result>): Promise<Result> {
    return this.runRepeatable(() => this.withImmediateWorkingFile(operation));
  }

  /** Like `withWorkingFile`, but it runs once, and also while the app is locked. */
  async withImmediateWorkingFile<Result>(
    operation: (path: string) => Promise<Result>,
  ): Promise<Result> {
    const { cryptoProvider, fileStore } = this.dependencies;
    const path = joinPath(this.getAreaPath('working'), cryptoProvider.createUuid());
    await fileStore.createDirectory(getParentPath(path));
    try {
      return await operation(path);
    } finally {
      await fileStore.deletePath(path);
    }
  }

  /** Runs `operation` once plaintext may exist, and again if a purge makes it fail. */
  async runRepeatable<Result>(operation: () => Promise<Result>): Promise<Result> {
    await waitForState(this.state, () => this.isPlaintextAllowed());
    const { purgeCount } = this.state.getState();
    try {
      return await operation();
    } catch (error) {
      const wasPurged = this.state.getState().purgeCount !== purgeCount || this.hasTimedOut();
      if (wasPurged && hasErrorCode(error, 'plaintextPurged', 'fileNotFound', 'imageUnreadable')) {
        return this.runRepeatable(operation);
      }
      throw error;
    }
  }

  /** Moves a working file to `relativePath` in `area`, replacing any file there. */
  async retainFile(workingPath: string, area: RetainedArea, relativePath: string): Promise<string> {
    const { fileStore } = this.dependencies;
    const path = joinPath(this.getAreaPath(area), relativePath);
    await fileStore.createDirectory(getParentPath(path));
    await fileStore.deletePath(path);
    this.assertPlaintextAllowed();
    await fileStore.renamePath(workingPath, path);
    return path;
  }

  /** Throws while the app is locked or has timed out, so that late plaintext is dropped. */
  assertPlaintextAllowed(): void {
    if (!this.isPlaintextAllowed()) {
      throw new AppError('plaintextPurged', 'plaintext is not allowed after a lock or a timeout');
    }
  }

  /** True while the app is unlocked and in the foreground, which the `viewer` area requires. */
  isAppActive(): boolean {
    const { isLocked, backgroundSinceMs } = this.state.getState();
    return !isLocked && backgroundSinceMs === null;
  }

  /** True after `BACKGROUND_TIMEOUT_MS` in the background. */
  hasTimedOut(): boolean {
    const { backgroundSinceMs } = this.state.getState();
    return backgroundSinceMs !== null && this.hasTimedOutSince(backgroundSinceMs);
  }

  /** A clock that was set back to before `startMs` counts as a timeout. */
  hasTimedOutSince(startMs: number): boolean {
    const elapsedMs = this.dependencies.clock.getTimeMs() - startMs;
    return elapsedMs < 0 || elapsedMs >= BACKGROUND_TIMEOUT_MS;
  }

  /** Deletes all plaintext but the frames that await encryption. A failure spares no other area. */
  async purgePlaintext(): Promise<void> {
    this.state.setState(({ purgeCount }) => ({ purgeCount: purgeCount + 1 }));
    throwFirstRejection(await Promise.allSettled(PURGED_AREAS.map((area) => this.purgeArea(area))));
  }

  purgeArea(area: RetainedArea | 'working'): Promise<void> {
    return this.dependencies.fileStore.deletePath(this.getAreaPath(area));
  }

  async handleStartup(): Promise<void> {
    await this.dependencies.purgeScheduler.cancelPurge();
    await this.purgePlaintext();
    for (const path of this.getLibraryPaths()) await this.dependencies.fileStore.deletePath(path);
  }

  schedulePurge(): Promise<void> {
    const areaPaths = PURGED_AREAS.map((area) => this.getAreaPath(area));
    return this.dependencies.purgeScheduler.schedulePurge({
      directoryPaths: [...areaPaths, ...this.getLibraryPaths()],
      frameDirectory: this.getAreaPath('frames'),
      encryptedDirectory: this.getEncryptedFrameDirectory(),
      delayMs: BACKGROUND_TIMEOUT_MS,
    });
  }

  /**
   * Keeps postponing the purge job while the app is in the foreground, so that it runs after a
   * crash too. Returns the function that stops this.
   */
  startPurgeRenewal(): () => void {
    const intervalId = setInterval(() => {
      const isInForeground = this.state.getState().backgroundSinceMs === null;
      if (isInForeground) void ignoreFailure(this.schedulePurge());
    }, PURGE_RENEWAL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }

  async handleBackground(): Promise<void> {
    this.state.setState({ backgroundSinceMs: this.dependencies.clock.getTimeMs() });
    await Promise.all([this.schedulePurge(), this.purgeArea('viewer')]);
  }

  async handleForeground(): Promise<void> {
    const { backgroundSinceMs } = this.state.getState();
    try {
      // Android may postpone the scheduled job, so the timeout is checked here too.
      await Promise.all([
        this.schedulePurge(),
        this.hasTimedOut() ? this.purgePlaintext() : undefined,
      ]);
    } finally {
      // Unlocking and every decryption wait for this, so a failed purge must not skip it.
      const hasLeftAgain = this.state.getState().backgroundSinceMs !== backgroundSinceMs;
      if (!hasLeftAgain) this.state.setState({ backgroundSinceMs: null });
    }
  }

  private isPlaintextAllowed(): boolean {
    return !this.state.getState().isLocked && !this.hasTimedOut();
  }

  private getLibraryPaths(): string[] {
    const { cacheDirectory } = this.dependencies.storagePaths;
    return LIBRARY_DIRECTORY_NAMES.map((name) => joinPath(cacheDirectory, name));
  }
}
