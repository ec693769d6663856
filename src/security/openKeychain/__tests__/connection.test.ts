import { AppError } from '@/utils/errors';
import { createTestKeyService, OUTPUT_PATH } from '@test/support/createTestKeyService';

test.each([
  ['available', 'granted'],
  ['notInstalled', 'notInstalled'],
  ['unreachable', 'unreachable'],
  ['noResponse', 'unreachable'],
] as const)('reports %s as %s without calling onUnavailable', async (availability, status) => {
  const { keyService, openKeychain, onUnavailable } = await createTestKeyService();
  openKeychain.setAvailability(availability);

  expect(await keyService.getConnectionStatus()).toBe(status);
  expect(onUnavailable).not.toHaveBeenCalled();
});

test('reports missing access until the connection is requested', async () => {
  const { keyService, openKeychain } = await createTestKeyService();
  openKeychain.revokeAccess();
  expect(await keyService.getConnectionStatus()).toBe('notGranted');

  await keyService.requestConnection();

  expect(await keyService.getConnectionStatus()).toBe('granted');
});

test('passes the 30 s timeout to the transport', async () => {
  const { keyService, openKeychain, encryptRequest } = await createTestKeyService();

  await keyService.encryptData(encryptRequest);

  expect(openKeychain.requestLog).toMatchObject([{ timeoutMs: 30_000 }]);
});

test.each([
  ['keyManagerUnavailable', 'notInstalled'],
  ['keyManagerTimeout', 'noResponse'],
] as const)('%s deletes the output and calls onUnavailable', async (code, availability) => {
  const { keyService, openKeychain, encryptRequest, fileStore, onUnavailable } =
    await createTestKeyService();
  openKeychain.setAvailability(availability);

  await expect(keyService.encryptData(encryptRequest)).rejects.toMatchObject({ code });
  expect(await fileStore.getFileStat(OUTPUT_PATH)).toBeNull();
  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

test('a storage failure keeps its code and does not call onUnavailable', async () => {
  const { keyService, openKeychain, encryptRequest, onUnavailable } = await createTestKeyService();
  openKeychain.failNextRequest('SIGN_AND_ENCRYPT', new AppError('diskFull', 'ENOSPC'));

  await expect(keyService.encryptData(encryptRequest)).rejects.toMatchObject({ code: 'diskFull' });
  expect(onUnavailable).not.toHaveBeenCalled();
});
