import { expect, test } from './support/fixtures';

test('an empty location', async ({ app, page, openScenario }) => {
  await openScenario('empty');
  await app.captureState('empty', 'Your vault is ready');
  await app.openTab('Favorites');
  await app.captureState('favorites-empty', 'No favorites yet');
  await app.openTab('Trash');
  await app.captureState('trash-empty', 'Trash is empty');
  await app.openTab('Home');
  await app.pressButtons('Add');
  await app.captureState('add-menu', 'New note');
  await app.pressButtons('New folder');
  await page.getByRole('textbox').fill('Tax/2026');
  await app.pressButtons('Create');
  await app.captureState('invalid-name', 'cannot contain');
  await page.getByRole('textbox').fill('Tax');
  await app.pressButtons('Create');
  await app.captureState('directories-only', /^Tax,/);
  await app.pressButtons(/^Tax,/);
  await app.captureState('directory-empty', 'This folder is empty');
  await app.pressButtons('More', 'Rename');
  await app.captureState('rename-directory', 'Rename folder');
  await page.getByRole('textbox').fill('Taxes');
  await page.keyboard.press('Escape');
  await app.captureState('discard-name', 'will be lost');

  expect(app.defects).toEqual([]);
});

test('Index', async ({ app, device, openScenario }) => {
  await openScenario('sample');
  await app.captureState('grid', 'Tax 2026');
  await app.pressButtons(/change location$/);
  await app.captureState('locations', 'No other app can see it');
  await app.closeOverlay();
  await app.pressButtons('Sort');
  await app.captureState('sort', 'Oldest first');
  await app.closeOverlay();
  await app.pressButtons(/^Tax 2026,/);
  await app.captureState('directory', /^Tool receipt,/);
  await app.pressButtons('More');
  await app.captureState('directory-actions', 'Rename');
  await app.pressButtons('Delete');
  await app.captureState('delete-directory', 'Also deletes');
  await app.pressButtons('Cancel', 'Back', 'Show as list');
  await app.captureState('list', 'Actions for Identity card');
  await device.failCalls('fileStore.getFileStat');
  await app.pressButtons(/^House,/);
  await app.captureState('scan-failure', 'Could not read the files');
  await device.holdCalls('sqlConnection.queryRows');
  await app.openTab('Favorites');
  await app.captureState('loading', 'Loading files');

  expect(app.defects).toEqual([]);
});

test('locations', async ({ app, openScenario }) => {
  await openScenario('sample');
  await app.pressButtons(/change location$/, 'Copy out');
  await app.captureState('copy-out-explanation', 'Copy out all');
  await app.pressButtons('Close', /change location$/);
  await app.selectOption('Private folder');
  await app.captureState('private-location', 'Files you decrypt appear here');

  expect(app.defects).toEqual([]);
});

test('a denied storage permission', async ({ app, page, openScenario }) => {
  await openScenario('older-device');
  await page.evaluate(() => {
    const { storagePermission } = window.previewAdapters.device;
    storagePermission.status = 'undetermined';
    storagePermission.requestResult = 'denied';
  });
  await app.pressButtons(/change location$/);
  await app.selectOption('Pictures');
  await app.captureToast('storage-denied', 'needs the storage permission');
  await app.pressButtons(/change location$/);
  await app.captureState('locations-hidden', 'Allow storage access');

  expect(app.defects).toEqual([]);
});

test('large tiles, and selection in a list', async ({ app, openScenario }) => {
  await openScenario('sample');
  await app.pressButtons(/^Tax 2026,/, 'Sort');
  await app.selectOption('Large grid');
  await app.captureState('large-tiles', /^Tool receipt,/);
  await app.pressButtons('Back', 'Show as list', 'Select');
  await app.captureState('selection-empty', '0 selected');
  await app.pressButtons(/^House,/, /^Home policy,/);
  await app.captureState('selection-list', '2 selected');
  await app.pressButtons('More');
  await app.captureState('selection-actions', '2 items');

  expect(app.defects).toEqual([]);
});

test('a long list that changes after Select all', async ({ app, device, openScenario }) => {
  await openScenario('medium');
  await app.pressButtons('Select', 'Select all');
  await device.setForeground(false);
  await device.overwriteFile('New scan.jpg.asc', 'Drill receipt.jpg.asc');
  await device.setForeground(true);
  await app.waitForText(/^New scan,/);
  await app.pressButtons('Delete');
  await app.captureToast('selection-changed', 'The list changed after Select all');

  expect(app.defects).toEqual([]);
});

test('10,000 files', async ({ app, openScenario }) => {
  await openScenario('large');
  await app.captureState('large', 'Tax 2026');
  await app.pressButtons('Select', 'Select all');
  await app.captureState('large-selection', 'Deselect all');

  expect(app.defects).toEqual([]);
});
