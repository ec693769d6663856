import { act, screen, waitFor } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';

import { redirectSystemPath } from '@/app/+native-intent';
import { showFailures } from '@/components/batch/showFailures';
import { showConfirmation } from '@/components/primitives/dialogs/showConfirmation';
import { AppError } from '@/utils/errors';
import { createTestServices } from '@test/support/createTestServices';
import {
  EMPTY_INDEX_TEXT,
  openRoute,
  renderApp,
  renderFirstRun,
  setAppState,
} from '@test/support/renderApp';
import { addTestFile } from '@test/support/testFiles';
import { pressButton } from '@test/support/userActions';

const RECOVERY_HEADLINE = 'Reconnect to OpenKeychain.';

/** The URL of every route file, so that a route added later is checked too. */
const ROUTE_URLS = getMockContext('./src/app')
  .keys()
  .filter((path) => !/\/[_+]/.test(path))
  .map((path) => path.replace(/^\.|\/\(\w+\)|(index)?\.tsx$/g, '').replace(/\[\w+\]/, 'appPublic'));

async function renderIndex() {
  const context = await createTestServices();
  await renderApp(context.services);
  await screen.findByText(EMPTY_INDEX_TEXT);
  return context;
}

async function resumeApp() {
  await setAppState('background');
  await setAppState('active');
}

describe('guard', () => {
  test('shows only Setup check for every URL', async () => {
    await renderFirstRun('notInstalled');

    for (const url of [...ROUTE_URLS, '/unknown']) {
      await openRoute(url);
      expect(await screen.findByText(/not installed/)).toBeOnTheScreen();
    }
  });

  test('ignores the path of a link from another app', () => {
    expect(redirectSystemPath({ initial: true })).toBe('/');
    expect(redirectSystemPath({ initial: false })).toBeNull();
  });
});

describe('first run', () => {
  test.each([
    ['Choose my key', 'Signing key chosen'],
    ['Try with a demo key', 'Demo key chosen'],
  ])('reaches Index through "%s" and the closing step', async (buttonName, expectedText) => {
    await renderFirstRun('notInstalled');

    for (const name of ['Install key manager', 'Connect', buttonName]) await pressButton(name);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByText('Back up your key.')).toBeOnTheScreen();
    expect(screen.getByText(/Uninstalling Sealfolio deletes its files/)).toBeOnTheScreen();
    await pressButton('Finish setup');

    expect(await screen.findByText(EMPTY_INDEX_TEXT)).toBeOnTheScreen();
  });

  test('offers to open a key manager that is installed but unreachable', async () => {
    await renderFirstRun('unreachable');
    expect(screen.getByText(/does not answer/)).toBeOnTheScreen();

    await pressButton('Open OpenKeychain');

    expect(
      await screen.findByRole('button', { name: 'Connect', disabled: false }),
    ).toBeOnTheScreen();
  });

  test('offers Connect again after a canceled prompt', async () => {
    const { openKeychain } = await renderFirstRun('available');
    openKeychain.setPromptChoice('registration', { result: 'canceled' });

    await pressButton('Connect');

    expect(await screen.findByText(/Access was not granted/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Connect' })).toBeEnabled();
  });
});

describe('after setup', () => {
  test('returns while the key manager is absent, then goes straight back to Index', async () => {
    const { openKeychain } = await renderIndex();

    openKeychain.setAvailability('notInstalled');
    await resumeApp();
    expect(await screen.findByText(RECOVERY_HEADLINE)).toBeOnTheScreen();
    expect(screen.queryByText(EMPTY_INDEX_TEXT, { includeHiddenElements: true })).toBeNull();

    openKeychain.setAvailability('available');
    await resumeApp();
    expect(await screen.findByText(EMPTY_INDEX_TEXT)).toBeOnTheScreen();
  });

  test('asks to restore a deleted key and offers no demo key', async () => {
    const { openKeychain, keys } = await renderIndex();

    openKeychain.removeKey(keys.owner.keyId);
    await resumeApp();

    expect(await screen.findByText(/restore your key/)).toBeOnTheScreen();
    expect(screen.queryByText('Try with a demo key')).toBeNull();
  });

  test('can sign again after revoked access is restored', async () => {
    const { services, openKeychain } = await renderIndex();
    openKeychain.revokeAccess();
    await resumeApp();

    await pressButton('Connect');
    await screen.findByText(EMPTY_INDEX_TEXT);
    screen.unmount();

    expect(await addTestFile(services, 'Receipt.jpg')).toMatchObject({ signed: true });
  });

  test('cancels an open question and keeps a failure report', async () => {
    const { openKeychain } = await renderIndex();
    const error = new AppError('keyManagerUnavailable', 'Injected failure');
    const failures = [{ item: { name: 'Receipt' }, error }];
    const handleAnswer = jest.fn();
    await act(async () => {
      void showConfirmation({ title: 'Delete?', confirmLabel: 'Delete' }).then(handleAnswer);
      void showFailures({ title: 'It could not be signed', failures, canRetry: true });
    });

    openKeychain.setAvailability('notInstalled');
    await resumeApp();

    await waitFor(() => expect(handleAnswer).toHaveBeenCalledWith(false));
    expect(screen.getByText('Key manager not available')).toBeOnTheScreen();
  });
});
