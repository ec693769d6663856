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
  await page.evaluate(() =>
    window.previewAdapters.sqlConnection.executeScript('PRAGMA user_version = 0'),
  );
  await page.reload();
  await app.captureState('startup-failure', 'had to stop');

  expect(app.invalidControls).toEqual([]);
});

test('app lock', async ({ app, page, openScenario }) => {
  await openScenario('locked');
  await app.captureState('locked', 'Sealfolio is locked');
  await page.evaluate(() => window.previewAdapters.authenticator.queueResults('failed'));
  await app.pressButtons('Unlock');
  await app.captureState('unlock-failure', 'could not confirm');
  await app.pressButtons('Take a photo');
  await app.captureState('locked-camera', 'They are not signed');
  await app.pressButtons('Take photo');
  await app.captureState('locked-camera-saved', '1 photo encrypted');

  expect(app.invalidControls).toEqual([]);
});
