import { get, set } from 'idb-keyval';

import { MemoryFileStore, type DirectoryNode } from '@dev/fakes/MemoryFileStore';

import { createBlob } from './fileTransfer';
import { createSaveScheduler } from './persistence';

const STORAGE_KEY = 'files';
const EMPTY_DATA_URI = 'data:,';

const objectUrls = new WeakMap<Uint8Array, string>();
const objectUrlRegistry = new FinalizationRegistry<string>((url) => URL.revokeObjectURL(url));

export class BrowserFileStore extends MemoryFileStore {
  static async openStore(): Promise<BrowserFileStore> {
    const store: BrowserFileStore = new BrowserFileStore({
      rootNode: await get<DirectoryNode>(STORAGE_KEY),
      onChange: createSaveScheduler(() => set(STORAGE_KEY, store.rootNode)),
    });
    return store;
  }

  override getImageUri(path: string): string {
    if (!this.findNode(path)) return EMPTY_DATA_URI;
    const content = this.getContent(path);
    let url = objectUrls.get(content);
    if (!url) {
      url = URL.createObjectURL(createBlob(content));
      objectUrls.set(content, url);
      objectUrlRegistry.register(content, url);
    }
    return url;
  }
}
