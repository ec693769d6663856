import { setBackgroundColorAsync } from 'expo-system-ui';

import { setScreenCaptureBlocked, setWindowTheme } from '@/platform/activityWindow';

import { windowModule } from '../../../modules/app-storage';

jest.mock('../../../modules/app-storage');
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

test.each([true, false])('sets the native window flag to %s', async (isBlocked) => {
  await setScreenCaptureBlocked(isBlocked);

  expect(windowModule.setScreenCaptureBlocked).toHaveBeenLastCalledWith(isBlocked);
});

test('applies a theme to the root view and the navigation bar', async () => {
  await setWindowTheme({ backgroundColor: '#000000', isDark: true });

  expect(setBackgroundColorAsync).toHaveBeenLastCalledWith('#000000');
  expect(windowModule.setNavigationBarDark).toHaveBeenLastCalledWith(true);
});
