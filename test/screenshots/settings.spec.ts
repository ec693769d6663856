import * as openpgp from 'openpgp';

import { expect, test } from './support/fixtures';

test('Settings', async ({ app, openScenario }) => {
  await openScenario('sample');
  await app.openTab('Settings');
  await app.captureState('key-and-capture', 'Key, capture and privacy');
  for (const sectionName of ['Encryption', 'Security', 'Privacy', 'Storage', 'About']) {
    await app.scrollToHeading(sectionName);
    await app.captureState(sectionName.toLowerCase(), sectionName);
  }
  for (const [stateName, rowName, expectedText] of [
    ['help-computer', /^Open files on a computer/, 'Bring your key'],
    ['help-storage', /^Where your files are stored/, 'Before you uninstall'],
    ['clear-caches', /^Clear caches/, 'Clear caches?'],
    ['key-actions', /^Your key/, 'Show fingerprint'],
  ] as const) {
    await app.pressButtons(rowName);
    await app.captureState(stateName, expectedText);
    await app.closeOverlay();
  }
  for (const [stateName, actionName, expectedText] of [
    ['fingerprint', 'Show fingerprint', 'Others can compare'],
    ['help-demo-key', 'Demo key instructions', 'How to get one'],
  ] as const) {
    await app.pressButtons(/^Your key/, actionName);
    await app.captureState(stateName, expectedText);
    await app.closeOverlay();
  }
  await app.pressButtons(/^Theme/);
  await app.captureState('theme', 'True black');
  await app.selectOption('True black');
  await app.openTab('Home');
  await app.captureState('true-black', 'Tax 2026');
  await app.pressButtons('Select', /^Drill receipt,/, 'More');
  await app.captureState('true-black-sheet', 'Rename');
  await app.pressButtons('Rename');
  await app.captureState('true-black-dialog', 'Rename file');
  await app.pressButtons('Cancel', 'Cancel selection', /^Home policy note,/);
  await app.captureState('true-black-note', 'Attached to this photo');
  await app.pressButtons('Back', 'Back up');
  await app.captureState('true-black-backup', 'If you lose this phone');

  expect(app.defects).toEqual([]);
});

test('storage problems', async ({ app, openScenario }) => {
  await openScenario('low-storage', '/settings');
  await app.scrollToHeading('Storage');
  await app.captureState('low-storage', 'Too little to take photos');

  expect(app.defects).toEqual([]);
});

test('key rotation', async ({ app, page, openScenario, keychainPrompt }) => {
  await openScenario('sample');
  await app.openTab('Settings');
  await app.pressButtons(/^Your key/, 'Demo key instructions', 'Use a demo key', 'Confirm');
  await app.captureState('demo-key', 'with no passphrase');
  await app.pressButtons(/^Backup and health/, /use your old key/);
  await app.captureState('old-key-files', 'Home policy');
  await app.pressButtons('Move to my current key');
  await app.captureState('rotation-recipients', 'for other people too');
  await app.pressButtons('Continue');
  await app.captureState('rotation-losses', 'for good');
  await page.getByRole('switch', { name: 'Same for similar files' }).click();
  await app.pressButtons(/^Skip/);
  await app.captureState('rotation-report', 'Keep your old key');
  await app.pressButtons('Close', 'Back', 'Back', /^Your key/, 'Change my key');
  await keychainPrompt.getByRole('radio', { name: /^Owner/ }).click();
  await app.pressButtons('Confirm');
  await app.captureState('rotation-offer', 'Move now');
  await app.pressButtons('Move now', 'Continue');
  await app.captureState('rotation-complete', 'Keep your old key');

  expect(app.defects).toEqual([]);
});

test('App lock', async ({ app, device, page, openScenario }) => {
  await openScenario('locked');
  await app.pressButtons('Unlock');
  await app.captureState('lock-button', 'Lock Sealfolio');
  await device.failCalls('fileStore.getFreeBytes');
  await device.holdCalls('fileStore.getFreeBytes');
  await app.openTab('Settings');
  await app.scrollToHeading('Storage');
  await app.captureState('storage-loading', /^Storage$/);
  await device.clearFaults();
  await app.captureState('storage-failure', 'Try again');
  await app.scrollToHeading('Security');
  await app.captureState('app-lock', 'Lock now');
  await page.evaluate(() => (window.previewAdapters.authenticator.isScreenLockSet = false));
  await device.setForeground(false);
  await app.captureState('content-cover', 'Settings');
  await device.setForeground(true);
  await app.captureState('no-screen-lock', 'has no screen lock');

  expect(app.defects).toEqual([]);
});

test('a key that cannot encrypt', async ({ app, page, openScenario }) => {
  const { privateKey } = await openpgp.generateKey({ userIDs: { name: 'Signer' }, subkeys: [] });
  await openScenario('empty', '/settings');
  await page.evaluate(
    (key) => window.previewAdapters.openKeychain.openKeyImport(new TextEncoder().encode(key)),
    privateKey,
  );
  await app.pressButtons(/^Your key/, 'Change my key');
  await app.selectOption('Signer');
  await app.pressButtons('Confirm');
  await app.captureState('key-refused', 'Your key was not changed');

  expect(app.defects).toEqual([]);
});
