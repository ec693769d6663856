import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import type { Settings } from '@/services/settings/settingsSchema';
import { showErrorToast } from '@/store/toastStore';

/** Returns a setting and a setter, which shows a failed save as a toast. */
export function useSetting<Name extends keyof Settings>(name: Name) {
  const { settingsStore } = useServices();
  const value = useStore(settingsStore.state, (settings) => settings[name]);
  const setValue = (newValue: Settings[Name]) =>
    settingsStore.updateSettings({ [name]: newValue }).catch(showErrorToast);
  return [value, setValue] as const;
}
