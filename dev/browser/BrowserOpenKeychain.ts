import { get, set } from 'idb-keyval';

import type { FileStore } from '@/types/fileStore';
import { FakeOpenKeychain } from '@dev/fakes/openKeychain/FakeOpenKeychain';
import type { PromptResult } from '@dev/fakes/openKeychain/prompts';

const STORAGE_KEY = 'openKeychain';

export class BrowserOpenKeychain extends FakeOpenKeychain {
  static async loadState(fileStore: FileStore): Promise<BrowserOpenKeychain> {
    const openKeychain = new BrowserOpenKeychain(fileStore);
    const json = await get<string>(STORAGE_KEY);
    if (json) await openKeychain.importState(json);
    return openKeychain;
  }

  saveState(): Promise<void> {
    return set(STORAGE_KEY, this.exportState());
  }

  override launchPrompt(promptId: number): Promise<PromptResult> {
    return super.launchPrompt(promptId).finally(() => this.saveState());
  }

  override openStorePage(): Promise<void> {
    return super.openStorePage().finally(() => this.saveState());
  }

  override openKeyImport(keyBytes: Uint8Array): Promise<void> {
    return super.openKeyImport(keyBytes).finally(() => this.saveState());
  }
}
