import { expect, test } from './support/fixtures';

test('Send', async ({ app, page, openScenario }) => {
  await openScenario('sample');
  await app.pressButtons('Select', /^Home policy,/, /^Drill receipt,/, /^Blood panel,/);
  await app.captureState('selection', '3 selected');
  await app.pressButtons('Send');
  await app.captureState('send-no-recipient', 'Choose who it is for');
  await page.getByRole('checkbox', { name: 'Accountant' }).click();
  await app.captureState('send-pdf', 'Send 3 photos');
  await app.pressButtons('Reorder');
  await app.captureState('send-page-order', 'Reverse');
  await app.pressButtons('Done');
  await page.getByRole('radio', { name: 'One ZIP' }).click();
  await app.captureState('send-zip', 'Keep photo metadata');
  await page.evaluate(() =>
    window.previewAdapters.openKeychain.failNextRequest('SIGN_AND_ENCRYPT'),
  );
  await app.pressButtons('Encrypt and send');
  await app.captureState('send-failure', 'Nothing was sent');

  expect(app.invalidControls).toEqual([]);
});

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

  expect(app.invalidControls).toEqual([]);
});

test('ZIP, Copy in and received files', async ({ app, page, openScenario }) => {
  await openScenario('older-device');
  await app.pressButtons(/change location$/);
  await app.captureState('older-device-locations', 'No other app can see it');
  await app.closeOverlay();
  await app.pressButtons(/^Move 2026,/);
  await app.captureState('zip-contents', 'Old lease');
  await app.pressButtons('Unzip');
  await app.captureState('unzip-target', 'Unzip here');
  await app.closeOverlay();
  await app.pressButtons('Back');
  await page.evaluate(async () => {
    const { documentStore, incomingFileSource } = window.previewAdapters;
    const files = [new File(['Paid'], 'Invoice.txt'), new File(['<html>'], 'Statement.pdf.gpg')];
    incomingFileSource.sendFiles(await documentStore.addBrowserFiles(files));
  });
  await app.captureState('received', 'Copy in 2 files');
  const hold = await page.evaluateHandle(() =>
    window.previewAdapters.openKeychain.holdNextRequest(() => true),
  );
  await app.pressButtons('Copy in');
  await app.captureState('progress', 'Copying in');
  await hold.evaluate((request) => request.release());
  await app.captureState('partial-failure', 'could not be copied in');

  expect(app.invalidControls).toEqual([]);
});

test('notes', async ({ app, page, openScenario }) => {
  await openScenario('sample');
  const hold = await page.evaluateHandle(() =>
    window.previewAdapters.openKeychain.holdNextRequest('DECRYPT_VERIFY'),
  );
  await app.pressButtons(/^Home policy note,/);
  await app.captureState('note-loading', 'Opening note');
  await hold.evaluate((request) => request.release());
  await app.captureState('note-attached', 'Attached to this photo');
  await app.pressButtons('Back', 'Add', 'New note');
  await app.captureState('note-new', 'Not saved yet');
  await page.getByLabel('Title').fill('Questions');
  await page.getByLabel('Note text').fill('Is the bicycle covered?');
  await app.pressButtons('Back');
  await app.captureState('note-discard', 'will be lost');
  await page.evaluate(() => window.previewAdapters.openKeychain.requirePassphrase());
  await app.pressButtons('Keep editing', 'Save', 'Cancel');
  await page.goto('/');
  await app.captureState('note-draft', 'Unsaved note');

  expect(app.invalidControls).toEqual([]);
});
