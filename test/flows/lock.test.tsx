import { addReceivedPhoto } from '@test/support/fileCryptography';
import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Image } from 'react-native';

import { openNewNote } from '@/components/notes/openNewNote';
import type { Settings } from '@/services/settings/settingsSchema';
import { showToast } from '@/store/toastStore';
import { createTestServices, type TestContext } from '@test/support/createTestServices';
import { openRoute, renderApp, setAppState } from '@test/support/renderApp';
import { runTestBurst } from '@test/support/testCapture';
import { addTestFile, findPlaintextPaths, listFiles } from '@test/support/testFiles';
import { getTestKeys } from '@test/support/testKeys';
import { createLockedServices, createUnlockedServices } from '@test/support/testLock';
import { pressButton, pressControl, pressSystemBack, typeText } from '@test/support/userActions';

const LOCK_TITLE = 'Sealfolio is locked';
const INCLUDE_HIDDEN = { includeHiddenElements: true };

async function renderUnlocked(settings?: Partial<Settings>): Promise<TestContext> {
  const context = await createUnlockedServices(settings);
  await addTestFile(context.services, 'Policy.jpg');
  await renderApp(context.services);
  await screen.findByLabelText(/^Policy, /);
  return context;
}

async function renderLocked(context: TestContext): Promise<TestContext> {
  context.authenticator.queueResults('canceled');
  await renderApp(context.services);
  await screen.findByText(LOCK_TITLE);
  return context;
}

async function lockByTimeout({ authenticator, clock, services }: TestContext): Promise<void> {
  authenticator.queueResults('canceled');
  await setAppState('background');
  clock.advanceTime(60_000);
  await setAppState('active');
  await act(() => services.setupCheck.refreshStatus());
}

async function takeLockedPhoto(): Promise<void> {
  await pressButton('Take a photo');
  await pressButton('Take photo');
}

describe('lock screen', () => {
  test('no screen mounts at launch until the user unlocks', async () => {
    await renderLocked(await createLockedServices());
    expect(screen.queryByLabelText('Open camera', INCLUDE_HIDDEN)).toBeNull();

    await pressButton('Unlock');

    expect(await screen.findByLabelText('Open camera')).toBeOnTheScreen();
  });

  test('does not prompt again on the return from a canceled PIN screen', async () => {
    const context = await renderLocked(await createLockedServices());

    await lockByTimeout(context);

    expect(context.authenticator.promptMessages).toEqual(['Unlock Sealfolio']);
  });

  test('explains a lockout', async () => {
    const { authenticator } = await renderLocked(await createLockedServices());
    authenticator.queueResults('lockedOut');

    await pressButton('Unlock');

    expect(await screen.findByText(/^Too many attempts/)).toBeOnTheScreen();
  });

  test('a short pause covers the content without locking', async () => {
    await renderUnlocked();

    await setAppState('background');
    expect(screen.getByTestId('content-cover')).toBeOnTheScreen();
    await setAppState('active');

    expect(screen.queryByTestId('content-cover')).toBeNull();
    expect(screen.getByLabelText(/^Policy, /)).toBeOnTheScreen();
  });

  test('shows when the activity is recreated after the timeout', async () => {
    const context = await renderUnlocked();
    await setAppState('background');
    screen.unmount();
    context.clock.advanceTime(60_000);

    await renderLocked(context);

    expect(screen.queryByLabelText('Open camera')).toBeNull();
  });

  test('hides a dialog and a toast, and keeps both for after unlock', async () => {
    const context = await renderUnlocked();
    await pressButton('Add');
    await pressButton('New folder');
    await typeText('Name', 'Tax');
    act(() => showToast({ message: 'Deleted', action: { label: 'Undo', onPress: jest.fn() } }));

    await lockByTimeout(context);
    expect(screen.getAllByRole('button')).toHaveLength(2);
    await pressButton('Unlock');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Tax');
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  test('keeps a typed note, also when Back leaves the app', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
    const context = await renderUnlocked();
    await act(async () => openNewNote('appPublic'));
    await typeText('Note text', 'Policy #A12');

    await lockByTimeout(context);
    await pressSystemBack();
    expect(screen.queryByLabelText('Note text')).toBeNull();
    await pressButton('Unlock');

    expect(exitApp).toHaveBeenCalledTimes(1);
    expect(await screen.findByLabelText('Note text')).toHaveDisplayValue('Policy #A12');
  });

  test('drops every image, and Viewer shows its photo again after unlock', async () => {
    const context = await renderUnlocked();
    await pressButton(/^Policy, /);
    await screen.findByTestId('viewer-photo', INCLUDE_HIDDEN);

    await lockByTimeout(context);
    expect(screen.UNSAFE_queryAllByType(Image)).toHaveLength(0);
    await pressButton('Unlock');

    expect(await screen.findByTestId('viewer-photo', INCLUDE_HIDDEN)).toBeOnTheScreen();
  });

  test('hides Setup check when the key manager is gone', async () => {
    const context = await renderUnlocked();
    context.openKeychain.setAvailability('notInstalled');

    await lockByTimeout(context);
    await screen.findByLabelText('Install key manager', INCLUDE_HIDDEN);

    expect(screen.getAllByRole('button')).toHaveLength(2);
  });

  test('is not bypassed by navigation or by an incoming share', async () => {
    const context = await renderUnlocked();
    const file = await context.documentStore.addFile('Download/Lease.txt', Buffer.from('Lease'));
    await lockByTimeout(context);

    await openRoute('/settings');
    await act(async () => context.incomingFileSource.sendFiles([file]));

    expect(screen.getAllByRole('button')).toHaveLength(2);
    expect(await listFiles(context.services)).toHaveLength(1);
  });
});

describe('capture while locked', () => {
  test('stores an unsigned photo for the owner only in the default directory', async () => {
    const { accountant } = await getTestKeys();
    const context = await createLockedServices({ defaultRecipientKeyIds: [accountant.keyId] });
    const { recipientKeyIds } = await addTestFile(context.services, 'Policy.jpg');
    await renderLocked(context);

    await takeLockedPhoto();

    expect(await screen.findByText('1 photo encrypted')).toBeOnTheScreen();
    expect(await listFiles(context.services)).toContainEqual(
      expect.objectContaining({ signed: false, recipientKeyIds }),
    );
    expect(await findPlaintextPaths(context.services)).toEqual([]);
  });

  test('shows no earlier photo, failure, directory, recipient or setting', async () => {
    const { accountant } = await getTestKeys();
    const context = await renderUnlocked({ defaultRecipientKeyIds: [accountant.keyId] });
    context.camera.queueFrames('failure');
    await act(() => runTestBurst(context));
    await pressButton('Open camera');
    await screen.findByText('Accountant');
    await lockByTimeout(context);

    await takeLockedPhoto();
    await screen.findByText('1 photo encrypted');

    expect(screen.queryByText(/Policy|App folder|Accountant|not saved/)).toBeNull();
    expect(screen.queryByLabelText(/last photo|Burst|Aspect ratio/)).toBeNull();
    expect(screen.getAllByLabelText('Camera preview', INCLUDE_HIDDEN)).toHaveLength(1);
  });

  test.each([
    [/1 photo was not saved/, ({ camera }: TestContext) => camera.queueFrames('failure')],
    [/Less than 50 MB/, ({ fileStore }: TestContext) => fileStore.setFreeBytes(1_000_000)],
  ])('shows its own failure %s', async (expectedText, injectFailure) => {
    injectFailure(await renderLocked(await createLockedServices()));

    await takeLockedPhoto();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('is refused while the key manager is gone', async () => {
    const context = await createLockedServices();
    context.openKeychain.setAvailability('notInstalled');
    await renderLocked(context);

    await pressButton('Take a photo');

    expect(await screen.findByText(/^Unlock Sealfolio to reconnect/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  });
});

describe('Settings', () => {
  test('the lock button on Home locks in one tap', async () => {
    await renderUnlocked();

    await pressButton('Lock Sealfolio');

    expect(await screen.findByText(LOCK_TITLE)).toBeOnTheScreen();
  });

  test('Lock now locks without a prompt', async () => {
    const { authenticator } = await renderUnlocked();
    const authenticateUser = jest.spyOn(authenticator, 'authenticateUser');
    await openRoute('/settings');

    await pressButton('Lock now');

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
    expect(authenticateUser).not.toHaveBeenCalled();
  });

  test('turning App lock off ends the timeout', async () => {
    const context = await renderUnlocked();
    await openRoute('/settings');

    await pressControl('switch', 'App lock');
    await lockByTimeout(context);

    expect(screen.queryByText(LOCK_TITLE)).toBeNull();
  });

  test('explains that the device has no screen lock', async () => {
    const context = await renderUnlocked();
    await openRoute('/settings');
    context.authenticator.isScreenLockSet = false;

    await lockByTimeout(context);

    expect(await screen.findByText(/^This phone has no screen lock/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'App lock' })).toBeDisabled();
  });

  test('Block screenshots applies on mount and on change', async () => {
    const { services, device } = await createTestServices({
      settings: { blockScreenshots: false },
    });
    await renderApp(services);
    expect(device.isScreenCaptureBlocked).toBe(false);
    await openRoute('/settings');

    await pressControl('switch', 'Block screenshots');

    await waitFor(() => expect(device.isScreenCaptureBlocked).toBe(true));
  });

  test('the app lock blocks the window snapshot although screenshots are allowed', async () => {
    const { device } = await renderUnlocked({ blockScreenshots: false });

    await setAppState('background');

    expect(device.isScreenCaptureBlocked).toBe(true);
  });
});

test('does not decrypt a photo of an unknown signer below the lock screen', async () => {
  const context = await createUnlockedServices();
  await addReceivedPhoto(context, { signer: context.keys.unknown });
  await renderApp(context.services);
  await pressButton(/^Lease, /);
  await screen.findByText('Unknown key');
  const decryptData = jest.spyOn(context.services.keyService, 'decryptData');

  await lockByTimeout(context);

  expect(decryptData).not.toHaveBeenCalled();
});
