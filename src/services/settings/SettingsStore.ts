import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStore } from '@/types/adapters';
import { parseJson } from '@/utils/json';

import { settingsSchema, type Settings } from './settingsSchema';

const STORAGE_KEY = 'settings';

export class SettingsStore {
  readonly state: StoreApi<Settings>;
  private readonly runExclusively = pLimit(1);

  static async loadSettings(preferenceStore: KeyValueStore): Promise<SettingsStore> {
    const storedValue = parseJson((await preferenceStore.getItem(STORAGE_KEY)) ?? '{}');
    const settings = settingsSchema.safeParse(storedValue).data ?? settingsSchema.parse({});
    return new SettingsStore(preferenceStore, settings);
  }

  private constructor(
    private readonly preferenceStore: KeyValueStore,
    settings: Settings,
  ) {
    this.state = createStore(() => settings);
  }

  getSettings(): Settings {
    return this.state.getState();
  }

  /** Applies `changes` only after they are stored, so the app never shows an unsaved setting. */
  updateSettings(changes: Partial<Settings>): Promise<void> {
    return this.runExclusively(async () => {
      const settings = { ...this.getSettings(), ...changes };
      await this.preferenceStore.setItem(STORAGE_KEY, JSON.stringify(settings));
      this.state.setState(changes);
    });
  }
}
