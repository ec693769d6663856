import { MemoryKeyValueStore } from '@dev/fakes/MemoryKeyValueStore';

import { SettingsStore } from '../SettingsStore';

async function loadStoredText(text: string) {
  const preferenceStore = new MemoryKeyValueStore();
  await preferenceStore.setItem('settings', text);
  return { preferenceStore, store: await SettingsStore.loadSettings(preferenceStore) };
}

test.each(['{}', '[]', 'null', '{"armor":'])(
  'the stored text %s gives the defaults',
  async (text) => {
    const { store } = await loadStoredText(text);

    expect(store.getSettings()).toMatchObject({ armor: true, jpegQuality: 90, imageCache: false });
  },
);

test('an invalid value resets only its own setting', async () => {
  const { store } = await loadStoredText('{"burstCount":99,"jpegQuality":70}');

  expect(store.getSettings()).toMatchObject({ burstCount: 1, jpegQuality: 70 });
});

test('stores both of two concurrent changes', async () => {
  const { store, preferenceStore } = await loadStoredText('{}');

  await Promise.all([
    store.updateSettings({ armor: false }),
    store.updateSettings({ burstCount: 5 }),
  ]);

  const reloadedStore = await SettingsStore.loadSettings(preferenceStore);
  expect(reloadedStore.getSettings()).toMatchObject({ armor: false, burstCount: 5 });
});

test('does not apply a change that could not be stored', async () => {
  const { store, preferenceStore } = await loadStoredText('{}');
  jest.spyOn(preferenceStore, 'setItem').mockRejectedValue(new Error('Injected failure'));

  await expect(store.updateSettings({ armor: false })).rejects.toThrow();

  expect(store.getSettings().armor).toBe(true);
});
