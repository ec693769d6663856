import { Platform } from 'react-native';

import { getStoragePaths } from '@/platform/storagePaths';

import { fileModule } from '../../../modules/app-storage';

jest.mock('../../../modules/app-storage');

const LEGACY_DIRECTORIES = { download: '/0/Download', pictures: '/0/Pictures', dcim: '/0/DCIM' };

test.each([
  [29, LEGACY_DIRECTORIES],
  [30, null],
])('returns the directories that API %i can write to', async (apiLevel, legacyDirectories) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  jest
    .mocked(fileModule.getSharedDirectories)
    .mockResolvedValue({ appPublic: '/0/Android/media/app', ...LEGACY_DIRECTORIES });

  expect(await getStoragePaths()).toEqual({
    cacheDirectory: '/mock/cache',
    filesDirectory: '/mock/document',
    appPublicDirectory: '/0/Android/media/app',
    legacyDirectories,
  });
});
