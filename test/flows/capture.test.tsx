import { act, screen, waitFor } from '@testing-library/react-native';

import { createDirectory } from '@/services/directories/createDirectory';
import { loadRecipients } from '@/services/keys/recipients';
import { holdFrames, openCamera, takePhoto, waitForEncryption } from '@test/support/cameraActions';
import { createTestServices } from '@test/support/createTestServices';
import { renderApp, setAppState } from '@test/support/renderApp';
import { waitForCaptureJobs } from '@test/support/testCapture';
import { findPlaintextPaths, listFileNames, listFiles } from '@test/support/testFiles';
import { getTestKeys, revokeKeyPair } from '@test/support/testKeys';
import { pressButton, typeText } from '@test/support/userActions';

test('shows a failed photo with its cause while toasts are off', async () => {
  const { camera } = await openCamera({ toasts: false });
  camera.queueFrames('failure');

  await pressButton('Take photo');

  expect(await screen.findByText('1 photo was not saved')).toBeOnTheScreen();
  expect(screen.getByText('The camera did not take the photo.')).toBeOnTheScreen();
});

test('reports the failed photo on Setup check when the key manager disappears', async () => {
  const context = await openCamera();
  const [hold] = holdFrames(context, 1);
  await pressButton('Take photo');

  context.openKeychain.setAvailability('notInstalled');
  hold?.release();

  expect(await screen.findByRole('button', { name: 'Install key manager' })).toBeOnTheScreen();
  expect(await screen.findByText('1 photo is kept but not saved yet')).toBeOnTheScreen();
});

test('Try again saves a photo whose encryption failed', async () => {
  const { openKeychain, services } = await openCamera();
  openKeychain.failNextRequest('SIGN_AND_ENCRYPT', new Error('Injected failure'));
  await pressButton('Take photo');

  await pressButton('Try again');
  await act(() => waitForCaptureJobs(services));

  expect(await listFiles(services)).toHaveLength(1);
  expect(screen.queryByText(/not saved/)).toBeNull();
});

test('a photo that Try again saved is named with the other pages', async () => {
  const context = await openCamera();
  await takePhoto(context);
  context.openKeychain.failNextRequest('SIGN_AND_ENCRYPT', new Error('Injected failure'));
  await pressButton('Take photo');
  await screen.findByText(/not saved yet/);
  expect(screen.queryByText('Name 1 photo')).toBeNull();

  await pressButton('Try again');

  expect(await screen.findByText('Name 2 photos')).toBeOnTheScreen();
});

test('the shutter dismisses the toast of the previous photo', async () => {
  const context = await openCamera();
  await pressButton('Take photo');
  await screen.findByText('Photo encrypted');
  const [hold] = holdFrames(context, 1);

  await pressButton('Take photo');

  expect(screen.queryByText('Photo encrypted')).toBeNull();
  hold?.release();
  expect(await screen.findByText('Photo encrypted')).toBeOnTheScreen();
});

test('refuses to capture below 50 MB with a toast', async () => {
  const { fileStore } = await openCamera();
  fileStore.setFreeBytes(1_000_000);

  await pressButton('Take photo');

  expect(await screen.findByText(/^Less than 50 MB/)).toBeOnTheScreen();
});

test('reports an expired recipient key before the shutter', async () => {
  const { clinic } = await getTestKeys();

  await openCamera({ defaultRecipientKeyIds: [clinic.keyId] });

  expect(await screen.findByText('New photos will not open for Clinic')).toBeOnTheScreen();
});

test('disables the shutter when the owner key has expired', async () => {
  const { clinic } = await getTestKeys();

  await openCamera({ ownKeyId: clinic.keyId });

  await screen.findByText('Photos cannot be encrypted');
  expect(screen.getByRole('button', { name: 'Open OpenKeychain' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
});

test('marks the owner chip when the owner key has expired', async () => {
  const { clinic } = await getTestKeys();

  await openCamera({ ownKeyId: clinic.keyId });

  expect(await screen.findByRole('button', { name: 'You, key cannot be used' })).toBeOnTheScreen();
});

test('marks the owner chip on return from revoking the key', async () => {
  const revokedKey = await revokeKeyPair((await getTestKeys()).owner);
  const { openKeychain, services } = await openCamera();
  // Requests run in order, so this ends after Camera's first check, which a resume would join.
  await act(() => loadRecipients(services, [revokedKey.keyId]));
  expect(screen.getByLabelText('You')).toBeOnTheScreen();

  await setAppState('background');
  openKeychain.addSecretKey(revokedKey);
  await setAppState('active');

  expect(await screen.findByLabelText('You, key cannot be used')).toBeOnTheScreen();
});

test('asks for the permission when Camera first opens, and not again after a refusal', async () => {
  const { camera, services } = await createTestServices();
  camera.permission.status = 'undetermined';
  camera.permission.requestResult = 'denied';
  await renderApp(services);

  await pressButton('Open camera');

  expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
  expect(camera.permission.requestCount).toBe(1);
});

test('the window is dark only while Camera is open', async () => {
  const { device, services } = await createTestServices();
  await renderApp(services);

  await pressButton('Open camera');
  await screen.findByRole('button', { name: 'Take photo' });
  expect(device.windowTheme).toMatchObject({ isDark: true });

  await pressButton('Close camera');
  await screen.findByRole('button', { name: 'Open camera' });
  expect(device.windowTheme).toMatchObject({ isDark: false });
});

test('offers system settings for a blocked permission and rechecks it on resume', async () => {
  const { camera, device, services } = await createTestServices();
  camera.permission.status = 'blocked';
  await renderApp(services);
  await pressButton('Open camera');

  await pressButton('Open system settings');
  await setAppState('background');
  camera.permission.status = 'granted';
  await setAppState('active');

  expect(device.appSettingsOpenCount).toBe(1);
  expect(
    await screen.findByRole('button', { name: 'Take photo', disabled: false }),
  ).toBeOnTheScreen();
});

test('starts the camera again after a camera error', async () => {
  const { camera, services } = await createTestServices();
  camera.previewError = new Error('Injected failure');
  await renderApp(services);
  await pressButton('Open camera');
  await screen.findByText('The camera could not start');

  camera.previewError = null;
  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

test('closing during a burst keeps the current frame and skips the rest', async () => {
  const context = await createTestServices({ settings: { burstCount: 5 } });
  const directory = await createDirectory(context.services, 'appPublic', 'Tax');
  await renderApp(context.services);
  await pressButton(/^Tax/);
  await pressButton('Open camera');
  const [hold] = holdFrames(context, 1);
  await pressButton('Take photo');

  await pressButton('Close camera');
  expect(screen.getByLabelText('Camera preview')).toBeOnTheScreen();
  hold?.release();
  await waitForEncryption(context);

  expect(screen.queryByLabelText('Camera preview')).toBeNull();
  expect(await listFiles(context.services, directory.id)).toHaveLength(1);
});

test('replaces the last photo on Retake and leaves no plaintext of its review', async () => {
  const context = await openCamera();
  const { services } = context;
  await takePhoto(context);
  const [oldFile] = await listFiles(services);

  await pressButton('Review last photo, 1 photo taken');
  await screen.findByRole('img', { name: /^\d{4}-/, busy: false });
  await pressButton('Retake');
  await takePhoto(context);

  await waitFor(async () =>
    expect(await listFiles(services)).toEqual([expect.not.objectContaining({ id: oldFile?.id })]),
  );
  expect(screen.getByLabelText('Review last photo, 1 photo taken')).toBeOnTheScreen();
  expect(await findPlaintextPaths(services)).toEqual([]);
});

test('names and numbers the photos that were just taken', async () => {
  const context = await openCamera({ burstCount: 2 });
  await takePhoto(context);

  await pressButton('Name 2 photos');
  await typeText('Name', 'Contract');
  await pressButton('Save');

  await waitFor(() =>
    expect(
      screen.queryByText('Name 2 photos', { includeHiddenElements: true }),
    ).not.toBeOnTheScreen(),
  );
  expect(await listFileNames(context.services)).toEqual([
    'Contract 1.jpg.asc',
    'Contract 2.jpg.asc',
  ]);
});

test('offers to move the photo that was just taken to a directory chosen afterwards', async () => {
  const context = await openCamera();
  await takePhoto(context);
  const directory = await act(() => createDirectory(context.services, 'appPublic', 'Tax'));

  for (const name of [/^Save photos in/, /^Tax/, 'Save here']) await pressButton(name);
  await pressButton('Move 1 photo to Tax');

  await screen.findByText(/moved to Tax$/);
  expect(await listFiles(context.services, directory.id)).toHaveLength(1);
});
