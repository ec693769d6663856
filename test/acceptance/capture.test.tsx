import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Settings } from '@/services/settings/settingsSchema';
import { createDirectory } from '@/services/directories/createDirectory';
import { Hold } from '@dev/fakes/openKeychain/Hold';
import { createTestServices, type TestContext } from '@test/support/createTestServices';
import { renderApp, setAppState } from '@test/support/renderApp';
import { waitForCaptureJobs } from '@test/support/testCapture';
import { findPlaintextPaths, listFiles, listPathsBelow } from '@test/support/testFiles';
import { getTestKeys } from '@test/support/testKeys';
import { pressButton } from '@test/support/userActions';

async function openCamera(settings?: Partial<Settings>): Promise<TestContext> {
  const context = await createTestServices({ settings, isOlderDevice: true });
  await renderApp(context.services);
  await pressButton('Open camera');
  return context;
}

async function pressShutter(): Promise<void> {
  await screen.findByRole('button', { name: 'Take photo', disabled: false });
  await pressButton('Take photo');
}

async function waitForEncryption({ services }: TestContext): Promise<void> {
  await act(() => waitForCaptureJobs(services));
  await screen.findByText('Photo encrypted');
}

async function takePhoto(context: TestContext): Promise<void> {
  await pressShutter();
  await waitForEncryption(context);
}

function listPublicPaths({ fileStore, storagePaths }: TestContext): Promise<string[]> {
  return listPathsBelow(fileStore, storagePaths.appPublicDirectory);
}

/** Makes each of the next `frameCount` captures wait until its hold is released. */
function holdFrames({ camera }: TestContext, frameCount: number): Hold[] {
  const captureFrame = camera.captureFrame.bind(camera);
  const captureSpy = jest.spyOn(camera, 'captureFrame');
  return Array.from({ length: frameCount }, () => {
    const hold = new Hold();
    captureSpy.mockImplementationOnce(() => hold.waitForRelease().then(captureFrame));
    return hold;
  });
}

test('check 2: a capture writes one .asc file to the public directory and no plaintext', async () => {
  const context = await openCamera();

  await takePhoto(context);

  expect(await listPublicPaths(context)).toEqual([expect.stringMatching(/\.jpg\.asc$/)]);
  expect(await findPlaintextPaths(context.services)).toEqual([]);
});

test('check 3: a burst of 5 counts up to 5 and writes five encrypted files', async () => {
  const context = await openCamera();
  const holds = holdFrames(context, 5);
  await pressButton('Burst, 1 photo');
  fireEvent.press(await screen.findByRole('radio', { name: '5 photos' }));
  await screen.findByRole('button', { name: 'Burst, 5 photos' });

  await pressShutter();
  for (const [index, hold] of holds.entries()) {
    expect(await screen.findByText(`${index + 1} of 5`)).toBeOnTheScreen();
    await act(async () => hold.release());
  }
  await waitForEncryption(context);

  expect(await listFiles(context.services)).toMatchObject(Array(5).fill({ encrypted: true }));
});

test('check 6: with armor off the file ends in .gpg and starts with a binary packet', async () => {
  const context = await openCamera({ armor: false });

  await takePhoto(context);

  const [path = ''] = await listPublicPaths(context);
  const [firstByte] = await context.fileStore.readBytes(path);
  expect(path).toMatch(/\.gpg$/);
  // The header of a public-key encrypted session key packet.
  expect(firstByte).toBe(0xc1);
});

test('check 11: the toast and one vibration follow the write', async () => {
  const context = await openCamera();
  const { device, openKeychain } = context;
  const encryption = openKeychain.holdNextRequest('SIGN_AND_ENCRYPT');

  await pressShutter();
  await screen.findByText('Encrypting 1 photo');
  expect(device.vibrationCount).toBe(0);
  expect(screen.queryByText('Photo encrypted')).toBeNull();
  encryption.release();
  await waitForEncryption(context);

  expect(screen.getByText('Photo encrypted')).toBeOnTheScreen();
  expect(device.vibrationCount).toBe(1);
});

test('shows a failed photo with its cause while toasts are off', async () => {
  const { camera } = await openCamera({ toasts: false });
  camera.queueFrames('failure');

  await pressShutter();

  expect(await screen.findByText('1 photo was not saved')).toBeOnTheScreen();
  expect(screen.getByText('The camera did not take the photo.')).toBeOnTheScreen();
});

test('reports the failed photo on Setup check when the key manager disappears', async () => {
  const context = await openCamera();
  const [hold] = holdFrames(context, 1);
  await pressShutter();

  context.openKeychain.setAvailability('notInstalled');
  hold?.release();

  expect(await screen.findByRole('button', { name: 'Install key manager' })).toBeOnTheScreen();
  expect(await screen.findByText('1 photo was not saved')).toBeOnTheScreen();
});

test('refuses to capture below 50 MB with a toast', async () => {
  const { fileStore } = await openCamera();
  fileStore.setFreeBytes(1_000_000);

  await pressShutter();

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
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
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
  await pressShutter();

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
