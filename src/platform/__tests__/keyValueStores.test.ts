import AsyncStorage from '@react-native-async-storage/async-storage';
import { getItemAsync } from 'expo-secure-store';

import { preferenceStore } from '../preferenceStore';
import { secretStore } from '../secretStore';

jest.mock('@react-native-async-storage/async-storage', () => ({ setItem: jest.fn() }));
jest.mock('expo-secure-store', () => ({ getItemAsync: jest.fn() }));

test('reads an undecryptable secret as null', async () => {
  jest
    .mocked(getItemAsync)
    .mockRejectedValue(new Error("Could not decrypt the value for key 'cacheKey'"));

  expect(await secretStore.getItem('cacheKey')).toBeNull();
});

test('reports any other failure to read a secret', async () => {
  jest
    .mocked(getItemAsync)
    .mockRejectedValueOnce(new Error('Invalid key provided to SecureStore.'));

  await expect(secretStore.getItem('cache/key')).rejects.toMatchObject({ code: 'storageFailed' });
});

test('rejects with diskFull when a preference does not fit', async () => {
  jest
    .mocked(AsyncStorage.setItem)
    .mockRejectedValue(new Error('database or disk is full (code 13)'));

  await expect(preferenceStore.setItem('settings', '{}')).rejects.toMatchObject({
    code: 'diskFull',
  });
});
