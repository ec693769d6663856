import { MAX_UNZIPPED_BYTES } from '@/constants/archiveLimits';
import { getDirectory } from '@/database/directories';
import { readMessageHeader } from '@/security/packets/messageHeader';
import { getNewAttachmentName, normalizeSignatureName } from '@/utils/attachmentNames';
import { AppError } from '@/utils/errors';
import { joinPath } from '@/utils/paths';
import { sumSizeBytes } from '@/utils/sumSizeBytes';

import { runBatch, type BatchResult, type TaskControl } from '../batch/runBatch';
import { yieldToEventLoop } from '../batch/yieldToEventLoop';
import { ensureDirectoryPath } from '../directories/createDirectory';
import { getFileSize } from '../files/getFileSize';
import type { CryptoDependencies } from '../Services';
import { getWritableBytes } from '../storage/freeSpace';
import { storeContent, type StoredContent } from '../transfer/storeContent';
import type { OpenOptions } from '../verification/checkFile';
import { assertNotInvalid } from '../verification/fileContent';
import { groupEntries, type GroupedEntry } from './groupEntries';
import { withOpenArchive, type ArchiveEntry, type OpenArchive } from './openArchive';
import { readEntryContent } from './zip/readEntryContent';

export type ExtractionResult = BatchResult<ArchiveEntry, StoredContent>;

interface ExtractionRequest extends OpenOptions {
  fileId: string;
  directoryId: string;
}

/**
 * Unzips one archive into a directory, encrypting its plaintext entries. It remembers what it has
 * stored, so a retry, or a repeat after a purge, stores no entry twice.
 */
export class ArchiveExtraction {
  private readonly storedByIndex = new Map<number, StoredContent>();
  private readonly directoryIdsByPath = new Map<string, string>();

  constructor(
    private readonly dependencies: CryptoDependencies,
    private readonly request: ExtractionRequest,
  ) {}

  /** Extracts the entries that are not stored yet. `results` includes those of earlier calls. */
  extractEntries(control: TaskControl = {}): Promise<ExtractionResult> {
    const { dependencies, request } = this;
    const extractOpenArchive = (archive: OpenArchive) => this.extractArchive(archive, control);
    return withOpenArchive(dependencies, request.fileId, extractOpenArchive, request);
  }

  private async extractArchive(
    archive: OpenArchive,
    control: TaskControl,
  ): Promise<ExtractionResult> {
    assertNotInvalid(archive);
    const entries = groupEntries(archive.entries).filter(
      ({ index }) => !this.storedByIndex.has(index),
    );
    await this.assertOutputFits(sumSizeBytes(entries.filter(({ errorCode }) => !errorCode)));

    let startedCount = 0;
    const extractNextEntry = (entry: GroupedEntry) => {
      const completedCount = startedCount++;
      return this.extractEntry(archive, entry, (fraction) => {
        control.onProgress?.({
          completedCount: completedCount + fraction,
          totalCount: entries.length,
        });
        return yieldToEventLoop(control.signal);
      });
    };
    const batch = await runBatch(entries, extractNextEntry, control);
    if (batch.failures.length > 0 && !batch.isCanceled) {
      // This throws if a purge deleted the decrypted archive, which is then decrypted again.
      await getFileSize(this.dependencies.fileStore, archive.contentPath);
    }
    return { ...batch, results: [...this.storedByIndex.values()] };
  }

  /** `readEntryContent` stops at the declared size, so this bounds the actual output too. */
  private async assertOutputFits(outputBytes: number): Promise<void> {
    const { dependencies, request } = this;
    if (outputBytes > MAX_UNZIPPED_BYTES) {
      throw new AppError(
        'zipOutputTooLarge',
        `outputBytes=${outputBytes} exceeds ${MAX_UNZIPPED_BYTES}`,
      );
    }
    const { path } = await getDirectory(dependencies.database, request.directoryId);
    const freeBytes = await getWritableBytes(dependencies, path);
    if (outputBytes > freeBytes) {
      throw new AppError('diskFull', `outputBytes=${outputBytes} exceeds freeBytes=${freeBytes}`);
    }
  }

  private async extractEntry(
    { source }: OpenArchive,
    entry: GroupedEntry,
    onChunk: (completedFraction: number) => Promise<void>,
  ): Promise<void> {
    const { fileStore, plaintextStore } = this.dependencies;
    if (entry.errorCode) {
      throw new AppError(entry.errorCode, `entry is rejected (index=${entry.index})`);
    }
    if (entry.isDirectory) {
      await this.ensureDirectory([...entry.directoryNames, entry.name]);
      return;
    }

    const storedContent = await plaintextStore.withWorkingFile(async (sourcePath) => {
      await fileStore.writeBytes(sourcePath, new Uint8Array());
      let outputBytes = 0;
      for await (const chunk of readEntryContent(source, entry)) {
        await fileStore.appendBytes(sourcePath, chunk);
        outputBytes += chunk.length;
        await onChunk(outputBytes / entry.sizeBytes);
      }
      const name = this.resolveName(await this.classifyEntry(entry, sourcePath));
      const directoryId = await this.ensureDirectory(entry.directoryNames);
      return storeContent(this.dependencies, { sourcePath, directoryId, name });
    });
    this.storedByIndex.set(entry.index, storedContent);
  }

  /** Refuses a secret key, and attaches an armored signature, as `importFile` does. */
  private async classifyEntry(entry: GroupedEntry, contentPath: string): Promise<GroupedEntry> {
    const { type } = await readMessageHeader(this.dependencies.fileStore, contentPath);
    if (type === 'secretKey') {
      throw new AppError('importSecretKey', `entry is a secret key (index=${entry.index})`);
    }
    if (type !== 'detachedSignature' || !entry.possibleTarget) return entry;
    return { ...entry, name: normalizeSignatureName(entry.name), target: entry.possibleTarget };
  }

  /** Gives a note or signature the name that matches the stored name of its target. */
  private resolveName({ name, target }: GroupedEntry): string {
    if (!target) return name;
    const storedTarget = this.storedByIndex.get(target.index);
    // Without its own target, it could attach to a stored file that has the same name.
    if (!storedTarget) {
      throw new AppError('zipEntryTargetFailed', `target is not stored (index=${target.index})`);
    }
    return getNewAttachmentName(name, target.name, storedTarget.file.name);
  }

  private async ensureDirectory(names: string[]): Promise<string> {
    const path = joinPath(...names);
    const directoryId =
      this.directoryIdsByPath.get(path) ??
      (await ensureDirectoryPath(this.dependencies, this.request.directoryId, names)).id;
    this.directoryIdsByPath.set(path, directoryId);
    return directoryId;
  }
}
