import { get, set } from 'idb-keyval';

import type { KeyValueStore } from '@/types/adapters';

/** Returns a function that runs `saveState` in the next task, once for any number of calls. */
export function createSaveScheduler(saveState: () => Promise<void>): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  return () => {
    clearTimeout(timer);
    timer = setTimeout(saveState);
  };
}

export function createKeyValueStore(storeName: string): KeyValueStore {
  return {
    getItem: async (key) => (await get<string>([storeName, key])) ?? null,
    setItem: (key, value) => set([storeName, key], value),
  };
}
