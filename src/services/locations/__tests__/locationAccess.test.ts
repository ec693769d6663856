import { requestLegacyAccess, resolveLocation } from '@/services/locations/locationAccess';
import { createTestAdapters } from '@test/support/createTestAdapters';

test.each([
  { isOlderDevice: true, status: 'granted', expected: 'download' },
  { isOlderDevice: true, status: 'denied', expected: 'appPublic' },
  { isOlderDevice: false, status: 'granted', expected: 'appPublic' },
] as const)(
  'resolves download to $expected (isOlderDevice=$isOlderDevice, status=$status)',
  async ({ isOlderDevice, status, expected }) => {
    const adapters = await createTestAdapters({ isOlderDevice });
    adapters.device.storagePermission.status = status;

    expect(await resolveLocation(adapters, 'download')).toBe(expected);
  },
);

test('never requests the storage permission on a newer device', async () => {
  const adapters = await createTestAdapters();

  expect(await requestLegacyAccess(adapters)).toBe(false);
  expect(adapters.device.storagePermission.requestCount).toBe(0);
});
