import { PARTIAL_EXPORT_NAME } from '@/services/transfer/exportFile';
import type { ExternalDirectory, ExternalFile, SystemPicker } from '@/types/documents';
import type { FileStore } from '@/types/fileStore';
import { getBaseName, isPathWithin, joinPath } from '@/utils/paths';
import { FakeDocumentStore } from '@dev/fakes/FakeDocumentStore';
import { PROVIDER_STORAGE_PATH } from '@dev/fakes/storagePaths';

import { chooseFiles, downloadFile } from './fileTransfer';

const DRIVE_NAME = 'USB drive';
/** Holds the documents that come from the file chooser or leave as downloads. */
const TRANSFER_DIRECTORY_NAME = 'Transfer';
const TRANSFER_PATH = joinPath(PROVIDER_STORAGE_PATH, TRANSFER_DIRECTORY_NAME);

function createTransferPath(name: string): string {
  return joinPath(TRANSFER_DIRECTORY_NAME, crypto.randomUUID(), name);
}

export class BrowserDocumentStore extends FakeDocumentStore implements SystemPicker {
  static async openStore(fileStore: FileStore): Promise<BrowserDocumentStore> {
    await fileStore.deletePath(TRANSFER_PATH);
    return new BrowserDocumentStore(fileStore, PROVIDER_STORAGE_PATH);
  }

  addBrowserFiles(files: File[]): Promise<ExternalFile[]> {
    return Promise.all(
      files.map(async (file) =>
        this.addFile(createTransferPath(file.name), new Uint8Array(await file.arrayBuffer())),
      ),
    );
  }

  async pickFiles(): Promise<ExternalFile[]> {
    return this.addBrowserFiles(await chooseFiles());
  }

  pickSaveTarget(fileName: string): Promise<ExternalFile> {
    return this.addFile(createTransferPath(fileName), new Uint8Array());
  }

  pickDirectory({ persistAccess }: { persistAccess: boolean }): Promise<ExternalDirectory> {
    return this.addDirectory(persistAccess ? DRIVE_NAME : createTransferPath('Downloads'));
  }

  override async copyFromPath(sourcePath: string, uri: string): Promise<void> {
    await super.copyFromPath(sourcePath, uri);
    await this.downloadDocument(uri);
  }

  override async renameDocument(uri: string, name: string): Promise<string> {
    const renamedUri = await super.renameDocument(uri, name);
    await this.downloadDocument(renamedUri);
    return renamedUri;
  }

  private async downloadDocument(uri: string): Promise<void> {
    const path = this.getPath(uri);
    const name = getBaseName(path);
    if (isPathWithin(path, TRANSFER_PATH) && name !== PARTIAL_EXPORT_NAME) {
      downloadFile(name, await this.readDocument(uri));
    }
  }
}
