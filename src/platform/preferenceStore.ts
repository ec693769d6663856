import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '@/types/adapters';

import { mapStorageErrors } from './nativeErrors';

export const preferenceStore: KeyValueStore = {
  getItem: (key) => mapStorageErrors(() => AsyncStorage.getItem(key)),
  setItem: (key, value) => mapStorageErrors(() => AsyncStorage.setItem(key, value)),
};
