import { expect, test } from './support/fixtures';

test('Setup check', async ({ app, page, openScenario }) => {
  await openScenario('key-manager-missing');
  await app.captureState('not-installed', 'is not installed');
  await app.pressButtons('Install key manager');
  await app.captureState('not-connected', /^Connect$/);
  await app.pressButtons('Connect', 'Cancel');
  await app.captureState('access-refused', 'Access was not granted');
  await app.pressButtons('Connect', 'Confirm');
  await app.captureState('no-key', 'Choose my key');
  await app.pressButtons('Choose my key', 'Confirm');
  await app.captureState('key-backup', 'Finish setup');
  await app.pressButtons('Finish setup', 'Open camera');
  await page.evaluate(() => {
    window.previewAdapters.openKeychain.setAvailability('unreachable');
    return window.previewAdapters.openKeychain.saveState();
  });
  await page.reload();
  await app.captureState('unreachable', 'does not answer');
  await app.pressButtons('Check again');
  await app.captureState('still-unreachable', 'Still no answer');
  await page.addInitScript(() => {
    Object.defineProperty(window, 'previewAdapters', {
      set: ({ sqlConnection }) =>
        (sqlConnection.queryRows = () => Promise.reject(new Error('Injected EIO'))),
    });
  });
  await page.reload();
  await app.captureState('startup-failure', 'had to stop');

  expect(app.defects).toEqual([]);
});

test('steps of Setup check that do not succeed', async ({ app, device, page, openScenario }) => {
  await openScenario('key-manager-missing');
  await app.pressButtons('Check again');
  await app.captureState('still-not-installed', 'still not found');
  await device.failCalls('openKeychain.openStorePage');
  await app.pressButtons('Install key manager');
  await app.captureState('store-failure', 'No app store');
  await device.clearFaults();
  await app.pressButtons('Install key manager');
  await page.getByRole('button', { name: 'Connect' }).waitFor();
  await device.holdCalls('openKeychain.launchPrompt');
  await app.pressButtons('Connect');
  await app.captureState('connecting', 'Loading');
  await device.clearFaults();
  await app.pressButtons('Confirm', 'Choose my key', 'Cancel');
  await app.captureState('key-canceled', 'No key was chosen');
  await app.pressButtons('Try with a demo key', 'Confirm');
  await app.captureState('demo-key', 'Demo key chosen');

  expect(app.defects).toEqual([]);
});

test('a later launch', async ({ app, device, page, openScenario }) => {
  await openScenario('empty');
  await device.removeKey('Owner');
  await page.reload();
  await app.captureState('key-removed', 'No longer available');
  await page.addInitScript(() => {
    Object.defineProperty(window, 'previewAdapters', {
      set: ({ openKeychain }) => (openKeychain.isInstalled = () => new Promise(() => undefined)),
    });
  });
  await page.reload();
  await app.captureState('starting', 'Starting Sealfolio');

  expect(app.defects).toEqual([]);
});

test('app lock', async ({ app, device, page, openScenario }) => {
  await openScenario('locked');
  await app.captureState('locked', 'Sealfolio is locked');
  await page.evaluate(() =>
    window.previewAdapters.authenticator.queueResults('failed', 'lockedOut'),
  );
  await app.pressButtons('Unlock');
  await app.captureState('unlock-failure', 'could not confirm');
  await app.pressButtons('Unlock');
  await app.captureState('locked-out', 'Too many attempts');
  await app.pressButtons('Take a photo');
  await app.captureState('locked-camera', 'They are not signed');
  await app.pressButtons('Take photo');
  await app.captureState('locked-camera-saved', '1 photo encrypted');
  await device.failCalls('openKeychain.executeRequest', 'ENCRYPT');
  await app.pressButtons('Take photo');
  await app.captureState('locked-camera-failure', 'not saved');
  await device.clearFaults();
  await page.evaluate(() => window.previewAdapters.openKeychain.setAvailability('notInstalled'));
  await app.pressButtons('Dismiss', 'Take photo');
  await app.captureState('locked-camera-disconnected', 'to reconnect');
  await app.pressButtons('Close camera', 'Unlock');
  await app.captureState('lost-photo', 'Reconnect to OpenKeychain');

  expect(app.defects).toEqual([]);
});
