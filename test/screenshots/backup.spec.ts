import { SAMPLE_FILES } from '@dev/scenarios/sampleFiles';

import { expect, test } from './support/fixtures';

const FULL_BACKUP_TEXT = `${SAMPLE_FILES.length} files`;

test('backup, check and repair', async ({ app, device, page, openScenario }) => {
  await openScenario('sample', '/backup');
  await app.captureState('no-backup', 'No backup yet');
  await device.holdCalls('openKeychain.executeRequest', 'SIGN_AND_ENCRYPT');
  await app.pressButtons('Choose backup folder');
  await app.captureState('in-progress', /^Stop$/);
  await device.clearFaults();
  await app.captureState('complete', 'All files are backed up');
  await device.overwriteFile('Tax 2026/Insurance premium.jpg.gpg');
  await device.deletePath('Blood panel.jpg.asc');
  await app.pressButtons('Check now');
  await app.waitForText(/^Check finished/);
  await app.captureState('check-result', '1 file is damaged');
  await app.pressButtons(/^1 file is damaged/);
  await app.captureState('damaged-files', 'Good copy in backup');
  await app.pressButtons('Repair 1 file');
  await app.captureState('repaired', 'No damaged files');
  await app.pressButtons('Back', /^1 file is missing/);
  await app.captureState('missing-files', 'Good copy in backup');
  await app.pressButtons('Back', /^Back up your key/);
  await app.captureState('key-backup', 'Open OpenKeychain');
  await app.closeOverlay();
  await app.pressButtons(/^Remove old copies/);
  await app.captureState('no-old-copies', 'No old copies');
  await app.closeOverlay();
  await page.evaluate(() => (window.previewAdapters.documentStore.access = 'missing'));
  await app.pressButtons('Back up now');
  await app.captureState('drive-missing', 'Drive not connected');

  expect(app.defects).toEqual([]);
});

test('a backup that does not finish', async ({ app, device, page, openScenario }) => {
  await openScenario('sample');
  await device.overwriteFile('Blood panel.jpg.asc');
  await page.evaluate(() => window.previewAdapters.openKeychain.requirePassphrase());
  await app.pressButtons('Back up', 'Choose backup folder', 'Cancel');
  await app.captureState('unfinished', 'No finished backup yet');
  await app.pressButtons('Back up now', 'Confirm');
  await app.captureState('partial-failure', 'could not be backed up');
  await app.pressButtons('Close');
  await app.captureState('incomplete', 'Backup incomplete');
  await page.evaluate(() => (window.previewAdapters.documentStore.freeBytes = 0));
  await app.pressButtons('Try again');
  await app.captureState('drive-full', 'Drive full');
  await page.evaluate(() => (window.previewAdapters.documentStore.access = 'revoked'));
  await app.pressButtons('Try again');
  await app.captureState('access-revoked', 'No access to the backup');

  expect(app.defects).toEqual([]);
});

test('the first backup', async ({ app, device, page, openScenario }) => {
  await openScenario('empty', '/backup');
  await app.captureState('no-files', 'No files yet');
  await page.evaluate(() =>
    window.previewAdapters.openKeychain.failNextRequest('SIGN_AND_ENCRYPT'),
  );
  await app.pressButtons('Choose backup folder');
  await app.captureState('failure', 'The last backup failed');
  await app.pressButtons('Try again');
  await app.waitForText('Backup finished');
  await device.sendFiles({ 'Invoice.txt': 'Paid', 'Offer.txt': 'Open' });
  await app.pressButtons('Copy in');
  await app.captureState('pending', '2 files not backed up yet');

  expect(app.defects).toEqual([]);
});

test('restore', async ({ app, page, openScenario }) => {
  await openScenario('sample', '/backup');
  await app.pressButtons(/^Restore a backup/);
  await app.captureState('restore-source', 'Where is your backup?');
  await app.pressButtons('Choose folder');
  await app.captureState('restore-empty', 'No backup in this folder');
  await app.closeOverlay();
  await app.pressButtons('Choose backup folder');
  await app.waitForText('All files are backed up');
  await app.pressButtons('Back', 'Select', /^House,/, 'Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await app.waitForText('Undo');
  await page.getByRole('button', { name: 'Back up' }).press('Enter');
  await app.captureToast('two-toasts', 'Backup finished');
  await app.pressButtons(/^Restore a backup/);
  await app.captureState('restore-list', 'Choose another folder');
  await page.getByRole('dialog').getByText(FULL_BACKUP_TEXT).click();
  await app.captureState('restore-confirmation', 'Nothing is overwritten');
  await app.pressButtons('Restore');
  await app.captureState('restored', 'files restored');
  await app.pressButtons('Later', /^Remove old copies/);
  await app.captureState('remove-old-copies', 'Remove old copies?');

  expect(app.defects).toEqual([]);
});

test('a restore that does not finish', async ({ app, device, page, openScenario }) => {
  await openScenario('sample', '/backup');
  await app.pressButtons('Choose backup folder', /^Restore a backup/);
  await page.getByRole('dialog').getByText(FULL_BACKUP_TEXT).click();
  await app.pressButtons('Restore');
  await app.captureState('restore-nothing-new', 'No files to add');
  await device.deletePath('House');
  await device.failCalls('documentStore.copyToPath', 'objects');
  await app.pressButtons('Close', /^Restore a backup/);
  await page.getByRole('dialog').getByText(FULL_BACKUP_TEXT).click();
  await app.pressButtons('Restore');
  await app.captureState('restore-failures', 'could not be restored');
  await device.holdCalls('documentStore.copyToPath', 'objects');
  await app.pressButtons('Retry');
  await app.captureState('restoring', 'Restoring a backup');
  await app.pressButtons('Stop');
  await device.clearFaults();
  await app.captureState('restore-stopped', 'The restore is not finished');

  expect(app.defects).toEqual([]);
});

test('an unsigned or unreadable backup', async ({ app, device, page, openScenario }) => {
  await openScenario('sample', '/backup');
  await page.evaluate(() => {
    const { openKeychain } = window.previewAdapters;
    const executeRequest = openKeychain.executeRequest.bind(openKeychain);
    openKeychain.executeRequest = ({ action, ...request }) =>
      executeRequest({ ...request, action: action === 'SIGN_AND_ENCRYPT' ? 'ENCRYPT' : action });
  });
  await app.pressButtons('Choose backup folder', /^Restore a backup/);
  await page.getByRole('dialog').getByText(FULL_BACKUP_TEXT).click();
  await app.captureState('restore-unsigned', 'Not signed with your key');
  await device.failCalls('documentStore.copyToPath', 'manifests');
  await app.pressButtons('Cancel', /^Remove old copies/);
  await app.captureState('unreadable-backup', 'Nothing was removed');

  expect(app.defects).toEqual([]);
});

test('a backup status that cannot be read', async ({ app, device, openScenario }) => {
  await openScenario('sample');
  await app.waitForText('no backup');
  await device.failCalls('sqlConnection.queryRows');
  await device.holdCalls('sqlConnection.queryRows');
  await app.pressButtons('Back up');
  await app.captureState('status-loading', 'Backup and health');
  await device.clearFaults();
  await app.captureState('status-failure', 'Try again');

  expect(app.defects).toEqual([]);
});
