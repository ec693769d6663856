import { getDocumentAsync } from 'expo-document-picker';

import { systemPicker } from '@/platform/systemPicker';

import { documentModule, pickerModule } from '../../../modules/app-storage';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('../../../modules/app-storage');

const URI = 'content://drive/document/1';

test('picks files without copying them to the cache', async () => {
  const asset = { uri: URI, name: 'a.pdf', size: 3, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await systemPicker.pickFiles()).toEqual([{ uri: URI, name: 'a.pdf', sizeBytes: 3 }]);
  expect(getDocumentAsync).toHaveBeenCalledWith({ multiple: true, copyToCacheDirectory: false });
});

test('proposes the file name for a save target and reports its size', async () => {
  jest.mocked(pickerModule.pickSaveTarget).mockResolvedValue(URI);
  jest.mocked(documentModule.getMetadata).mockResolvedValue({ encodedName: 'b', sizeBytes: 3 });

  expect(await systemPicker.pickSaveTarget('a.jpg.asc')).toMatchObject({ uri: URI, sizeBytes: 3 });
  expect(pickerModule.pickSaveTarget).toHaveBeenCalledWith('a.jpg.asc');
});

test.each([true, false])('picks a directory with persistAccess %s', async (persistAccess) => {
  jest.mocked(pickerModule.pickDirectory).mockResolvedValue(URI);
  jest
    .mocked(documentModule.getMetadata)
    .mockResolvedValue({ encodedName: 'USB', sizeBytes: null });

  expect(await systemPicker.pickDirectory({ persistAccess })).toEqual({ uri: URI, name: 'USB' });
  expect(pickerModule.pickDirectory).toHaveBeenLastCalledWith(persistAccess);
});

test('a canceled picker gives an empty result', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  jest.mocked(pickerModule.pickSaveTarget).mockResolvedValue(null);
  jest.mocked(pickerModule.pickDirectory).mockResolvedValue(null);

  expect(await systemPicker.pickFiles()).toEqual([]);
  expect(await systemPicker.pickSaveTarget('a.asc')).toBeNull();
  expect(await systemPicker.pickDirectory({ persistAccess: true })).toBeNull();
});
