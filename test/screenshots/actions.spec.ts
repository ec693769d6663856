import { expect, test } from './support/fixtures';

test('actions on one file', async ({ app, openScenario }) => {
  await openScenario('sample');
  await app.pressButtons('Select', /^Drill receipt,/, 'More');
  await app.captureState('file-actions', 'Rename');
  await app.pressButtons('Move');
  await app.captureState('move', 'Move here');
  await app.closeOverlay();
  await app.pressButtons('More', 'Change who can open it', 'Add Accountant');
  await app.captureState('recipient-picker', 'Remove Accountant');
  await app.pressButtons('Back');
  await app.captureState('recipients-discard', 'will stay as they were');
  await app.pressButtons('Discard', 'More', 'Decrypt');
  await app.captureState('plain-copies', 'Not encrypted ·');
  await app.pressButtons(/^Drill receipt\.jpg/);
  await app.captureState('plain-copy', 'Plain copy, not encrypted');
  await app.pressButtons('Copy out');
  await app.captureState('plain-copy-warning', 'Copy out unencrypted');
  await app.pressButtons('Cancel', /^Delete/);
  await app.captureState('plain-copies-empty', 'No plain copies');

  expect(app.defects).toEqual([]);
});

test('actions on a directory', async ({ app, device, openScenario }) => {
  await openScenario('sample');
  await app.pressButtons('Select', /^Tax 2026,/, 'More', 'Encrypt');
  await app.captureState('nothing-to-do', 'Nothing to do');
  await app.pressButtons('Close', 'More', 'Change who can open it', 'Save');
  await app.captureState('recipients-batch', 'will be removed');
  await device.holdCalls('openKeychain.executeRequest', 'DECRYPT_VERIFY');
  await app.pressButtons('Change');
  await app.waitForText('Encrypting again');
  await app.pressButtons('Cancel');
  await app.captureState('stopping', 'Stopping');

  expect(app.defects).toEqual([]);
});

test('deletion on a full disk', async ({ app, device, page, openScenario }) => {
  await openScenario('sample');
  await app.pressButtons('Select', /^Drill receipt,/);
  await device.setFreeBytes(0);
  await page.evaluate(() => {
    const { fileStore } = window.previewAdapters;
    // In the fake file store, a rename needs no free space.
    fileStore.renamePath = (path) => fileStore.appendBytes(path, new Uint8Array(1));
  });
  await app.pressButtons('Delete');
  await app.captureState('delete-file', 'You can restore it');
  await app.pressButtons('Delete');
  await app.captureState('delete-failure', 'could not be deleted');
  await app.pressButtons('Close');
  await app.captureState('delete-without-trash', 'too full to use Trash');

  expect(app.defects).toEqual([]);
});

test('plain copies', async ({ app, device, page, openScenario }) => {
  await openScenario('problem-files');
  await app.pressButtons('Select', /^Contract,/, /^Unusual,/, 'More', 'Decrypt');
  await app.captureState('decrypt-failures', 'could not be decrypted');
  await device.holdCalls('fileStore.listDirectory');
  await app.pressButtons('Close');
  await app.captureState('plain-copies-loading', 'Loading plain copies');
  await device.clearFaults();
  await app.pressButtons(/^Actions for Contract/);
  await app.captureState('plain-copy-actions', /^Plain copy$/);
  await app.closeOverlay();
  await app.pressButtons(/^Contract\.pdf/);
  await app.captureState('plain-copy-unreadable-pdf', 'This PDF could not be read');
  await app.pressButtons('Back', /^Garbled note/);
  await app.captureState('plain-copy-note', 'on Monday');
  await app.pressButtons('Back');
  await device.failCalls('fileStore.readBytes');
  await app.pressButtons(/^Contract\.pdf/);
  await app.captureState('plain-copy-failure', 'Try again');
  await device.clearFaults();
  await device.setForeground(false);
  await page.evaluate(() => window.previewAdapters.purgeScheduler.runPendingPurge());
  await device.setForeground(true);
  await app.captureState('plain-copy-removed', 'This plain copy was removed');

  expect(app.defects).toEqual([]);
});

test('decryption in a shared location', async ({ app, openScenario }) => {
  await openScenario('older-device');
  await app.pressButtons(/change location$/);
  await app.selectOption('Pictures');
  await app.captureState('shared-location', 'This folder is empty');
  await app.pressButtons(
    'Open camera',
    'Take photo',
    'Close camera',
    'Select',
    /Encrypted/,
    'More',
    'Decrypt',
  );
  await app.captureState('decrypt-destination', 'Temporary plain copy');
  await app.pressButtons('Save in Pictures');
  await app.captureState('decrypt-warning', 'Save without encryption?');

  expect(app.defects).toEqual([]);
});
