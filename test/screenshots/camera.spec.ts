import { expect, test } from './support/fixtures';

test('Camera', async ({ app, device, openScenario }) => {
  await openScenario('sample', '/camera');
  await app.captureState('ready', 'Camera preview');
  await app.pressButtons(/^Save photos in/);
  await app.captureState('directory-picker', 'Tax 2026');
  await app.pressButtons(/^Tax 2026/, 'Save here', 'Add recipient', 'Add Accountant');
  await app.captureState('recipient-picker', 'Remove Accountant');
  await app.pressButtons('Done', 'Take photo');
  await app.captureToast('saved', 'Photo encrypted');
  await app.pressButtons(/^Review last photo/);
  await app.captureState('review', 'Retake');
  await app.pressButtons('Retake');
  await app.captureState('retake', 'replaces the last one');
  await app.pressButtons('Cancel', /^Burst/);
  await app.captureState('burst-count', 'each press');
  await app.selectOption('5 photos');
  await device.holdCalls('openKeychain.executeRequest');
  await app.pressButtons('Take photo');
  await app.captureState('burst', /^Encrypting/);

  expect(app.defects).toEqual([]);
});

test('permission and failures', async ({ app, device, page, openScenario }) => {
  await openScenario('empty');
  for (const status of ['undetermined', 'denied', 'blocked'] as const) {
    await page.evaluate((value) => {
      const { permission } = window.previewAdapters.camera;
      permission.status = value;
      permission.requestResult = value;
    }, status);
    await app.pressButtons('Open camera');
    await app.captureState(`permission-${status}`, 'needs the camera');
    await app.pressButtons('Close camera');
  }
  await page.evaluate(() => {
    window.previewAdapters.camera.permission.status = 'granted';
    window.previewAdapters.camera.faults.add('start').add('capture');
  });
  await app.pressButtons('Open camera');
  await app.captureState('start-failure', 'could not start');
  await page.evaluate(() => window.previewAdapters.camera.faults.delete('start'));
  await app.pressButtons('Try again', 'Take photo');
  await app.captureState('capture-failure', 'did not take the photo');
  await device.setFreeBytes(20_000_000);
  await app.pressButtons('Take photo');
  await app.captureToast('low-storage', 'Free some space');

  expect(app.defects).toEqual([]);
});

test('a canceled passphrase prompt', async ({ app, openScenario }) => {
  await openScenario('passphrase-required', '/camera');
  await app.pressButtons('Take photo', 'Cancel');
  await app.captureState('unsigned', 'saved unsigned');
  await app.pressButtons('Close camera');
  await app.captureState('unsigned-on-index', 'Back up');
  await app.pressButtons(/^Home policy,/, 'Cancel');
  await app.captureState('passphrase-in-viewer', 'needs your passphrase');

  expect(app.defects).toEqual([]);
});

test('aspect ratios and a failed review', async ({ app, device, page, openScenario }) => {
  await openScenario('empty', '/camera');
  await app.pressButtons(/^Aspect ratio/);
  await app.captureState('ratio-wide', 'Aspect ratio 16:9');
  await app.pressButtons(/^Aspect ratio/);
  await page.getByRole('switch', { name: 'Flashlight' }).click();
  await app.captureState('ratio-square-torch', 'Aspect ratio 1:1');
  await device.failCalls('openKeychain.executeRequest', 'DECRYPT_VERIFY');
  await app.pressButtons('Take photo', /^Review last photo/);
  await app.captureState('review-failure', 'did not open');
  await device.clearFaults();
  await page.evaluate(() => window.previewAdapters.openKeychain.requirePassphrase());
  await device.holdCalls('openKeychain.launchPrompt');
  await app.pressButtons('Keep', 'Take photo');
  await app.captureState('signing', 'Signing 1 photo');

  expect(app.defects).toEqual([]);
});

test('keys and a directory that disappear', async ({ app, device, page, openScenario }) => {
  await openScenario('sample');
  await app.pressButtons(/^Health,/, 'Open camera', 'Add recipient', 'Add Accountant');
  await page.getByRole('switch', { name: 'Save as default' }).click();
  await app.captureState('default-recipient', 'will also open for');
  await app.pressButtons('Done');
  await app.captureState('recipient', 'Camera preview');
  await device.removeKey('Accountant');
  await device.failCalls('fileStore.copyFile', 'Health');
  await app.pressButtons('Take photo');
  await app.captureState('redirected-photo', 'could not be found or used');
  await device.deletePath('Health');
  await app.pressButtons('Dismiss', 'Dismiss', 'Close camera');
  await app.captureState('missing-directory', 'This folder is no longer there');
  await app.pressButtons('Back', 'Open camera');
  await app.captureState('recipient-key-missing', 'will not open for');
  await app.pressButtons('Add recipient');
  await app.captureState('recipient-refusal', 'Remove this recipient to continue');
  await device.removeKey('Owner');
  await app.pressButtons('Back', 'Close camera', 'Open camera');
  await app.waitForText('You, key cannot be used');
  await app.captureState('owner-key-missing', 'Photos cannot be encrypted');

  expect(app.defects).toEqual([]);
});

test('naming and moving new photos', async ({ app, device, openScenario }) => {
  await openScenario('sample', '/camera');
  await app.pressButtons('Take photo', 'Name 1 photo');
  await app.captureState('name-photos', 'Names are not encrypted');
  await app.pressButtons('Cancel', /^Save photos in/);
  await app.selectOption('Private folder');
  await app.waitForText('No other folders here');
  await app.pressButtons('Save here');
  await app.captureState('move-photos', 'Move 1 photo');
  await device.failCalls('openKeychain.executeRequest', 'ENCRYPT');
  await app.pressButtons('Take photo');
  await app.captureState('encryption-failure', 'not saved');

  expect(app.defects).toEqual([]);
});
