import type { ExternalDirectory, ExternalFile, SystemPicker } from '@/types/documents';
import { getBaseName } from '@/utils/paths';

import type { FakeDocumentStore } from './FakeDocumentStore';

/** Answers each picker from its own queue. With an empty queue, the user cancels. */
export class FakeSystemPicker implements SystemPicker {
  /** The documents that `pickSaveTarget` created, with the names that the app proposed. */
  readonly saveTargets: { uri: string; fileName: string }[] = [];
  readonly directoryRequests: { persistAccess: boolean }[] = [];
  private readonly documentStore: FakeDocumentStore;
  private readonly fileQueue: ExternalFile[][] = [];
  private readonly directoryQueue: ExternalDirectory[] = [];
  private readonly saveDirectoryQueue: string[] = [];

  constructor(documentStore: FakeDocumentStore) {
    this.documentStore = documentStore;
  }

  queueFiles(files: ExternalFile[]): void {
    this.fileQueue.push(files);
  }

  queueDirectory(directory: ExternalDirectory): void {
    this.directoryQueue.push(directory);
  }

  /** Has the user accept the proposed name in the provider's directory `relativePath`. */
  queueSaveTarget(relativePath = 'Download'): void {
    this.saveDirectoryQueue.push(relativePath);
  }

  async pickFiles(): Promise<ExternalFile[]> {
    return this.fileQueue.shift() ?? [];
  }

  async pickSaveTarget(fileName: string): Promise<ExternalFile | null> {
    const relativePath = this.saveDirectoryQueue.shift();
    if (relativePath === undefined) return null;
    const directory = await this.documentStore.addDirectory(relativePath);
    const uri = await this.documentStore.createFile(directory.uri, fileName);
    this.saveTargets.push({ uri, fileName });
    return { uri, name: getBaseName(this.documentStore.getPath(uri)), sizeBytes: 0 };
  }

  async pickDirectory(options: { persistAccess: boolean }): Promise<ExternalDirectory | null> {
    this.directoryRequests.push(options);
    return this.directoryQueue.shift() ?? null;
  }
}
