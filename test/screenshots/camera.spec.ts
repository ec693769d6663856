import { expect, test } from './support/fixtures';

test('Camera', async ({ app, page, openScenario }) => {
  await openScenario('sample', '/camera');
  await app.captureState('ready', 'Camera preview');
  await app.pressButtons(/^Save photos in/);
  await app.captureState('directory-picker', 'Tax 2026');
  await app.pressButtons(/^Tax 2026/, 'Save here', 'Add recipient', 'Add Accountant');
  await app.captureState('recipient-picker', 'Remove Accountant');
  await app.pressButtons('Done', 'Take photo');
  await app.captureState('saved', /^Review last photo/);
  await app.pressButtons(/^Review last photo/);
  await app.captureState('review', 'Retake');
  await app.pressButtons('Retake');
  await app.captureState('retake', 'replaces the last one');
  await app.pressButtons('Cancel', /^Burst/);
  await app.captureState('burst-count', 'each press');
  await page.getByRole('radio', { name: '5 photos' }).click();
  await page.evaluate(() => void window.previewAdapters.openKeychain.holdNextRequest(() => true));
  await app.pressButtons('Take photo');
  await app.captureState('burst', /^Encrypting/);

  expect(app.invalidControls).toEqual([]);
});

test('permission and failures', async ({ app, page, openScenario }) => {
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
  await page.evaluate(() => window.previewAdapters.fileStore.setFreeBytes(20_000_000));
  await app.pressButtons('Take photo');
  await app.captureState('low-storage', 'Free some space');

  expect(app.invalidControls).toEqual([]);
});

test('a canceled passphrase prompt', async ({ app, openScenario }) => {
  await openScenario('passphrase-required', '/camera');
  await app.pressButtons('Take photo', 'Cancel');
  await app.captureState('unsigned', 'saved unsigned');
  await app.pressButtons('Close camera');
  await app.captureState('unsigned-on-index', 'Back up');
  await app.pressButtons(/^Home policy,/, 'Cancel');
  await app.captureState('passphrase-in-viewer', 'needs your passphrase');

  expect(app.invalidControls).toEqual([]);
});
