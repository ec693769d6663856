import { impactAsync } from 'expo-haptics';

import { device } from '../device';

const mockGetPermissions = jest.fn();
const mockRequestPermissions = jest.fn();

jest.mock('../activityWindow', () => ({}));
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-haptics', () => ({
  impactAsync: jest.fn(),
  ImpactFeedbackStyle: { Heavy: 'heavy' },
}));
jest.mock('expo-media-library', () => ({
  getPermissionsAsync: (writeOnly: boolean) => mockGetPermissions({ writeOnly }),
  requestPermissionsAsync: (writeOnly: boolean) => mockRequestPermissions({ writeOnly }),
}));

test.each([
  ['getStoragePermission', mockGetPermissions],
  ['requestStoragePermission', mockRequestPermissions],
] as const)(
  '%s covers write access only and reports a permanent denial',
  async (method, libraryCall) => {
    libraryCall.mockResolvedValue({ status: 'denied', canAskAgain: false });

    expect(await device[method]()).toBe('blocked');
    expect(libraryCall.mock.calls).toEqual([[{ writeOnly: true }]]);
  },
);

test('vibrates with a single pulse', async () => {
  await device.vibrateOnce();

  expect(jest.mocked(impactAsync).mock.calls).toEqual([['heavy']]);
});
