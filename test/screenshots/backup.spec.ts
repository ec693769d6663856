import { expect, test } from './support/fixtures';

test('backup, check and repair', async ({ app, page, openScenario }) => {
  await openScenario('sample', '/backup');
  await app.captureState('no-backup', 'No backup yet');
  const hold = await page.evaluateHandle(() =>
    window.previewAdapters.openKeychain.holdNextRequest('SIGN_AND_ENCRYPT'),
  );
  await app.pressButtons('Choose backup folder');
  await app.captureState('in-progress', /^Stop$/);
  await hold.evaluate((request) => request.release());
  await app.captureState('complete', 'All files are backed up');
  await page.evaluate(async () => {
    const { fileStore, storagePaths } = window.previewAdapters;
    const path = `${storagePaths.appPublicDirectory}/Tax 2026/Insurance premium.jpg.gpg`;
    await fileStore.writeBytes(path, (await fileStore.readBytes(path)).slice().fill(0, -8));
    await fileStore.deletePath(`${storagePaths.appPublicDirectory}/Blood panel.jpg.asc`);
  });
  await app.pressButtons('Check now');
  await page.getByText(/^Check finished/).waitFor();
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

  expect(app.invalidControls).toEqual([]);
});

test('restore', async ({ app, page, openScenario }) => {
  await openScenario('sample', '/backup');
  await app.pressButtons(/^Restore a backup/);
  await app.captureState('restore-source', 'Where is your backup?');
  await app.pressButtons('Choose folder');
  await app.captureState('restore-empty', 'No backup in this folder');
  await app.closeOverlay();
  await app.pressButtons('Choose backup folder');
  await page.getByText('All files are backed up').waitFor();
  await app.pressButtons('Back', 'Select', /^House,/, 'Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await app.pressButtons('Back up', /^Restore a backup/);
  await app.captureState('restore-list', 'Choose another folder');
  await page.getByRole('dialog').getByText('14 files').click();
  await app.captureState('restore-confirmation', 'Nothing is overwritten');
  await app.pressButtons('Restore');
  await app.captureState('restored', 'files restored');
  await app.pressButtons('Later', /^Remove old copies/);
  await app.captureState('remove-old-copies', 'Remove old copies?');

  expect(app.invalidControls).toEqual([]);
});
