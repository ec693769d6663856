import { expect, test } from './support/fixtures';

test('the recipient picker', async ({ app, device, openScenario, keychainPrompt }) => {
  await openScenario('empty', '/camera');
  await app.waitForText('Camera preview');
  await device.holdCalls('openKeychain.executeRequest');
  await app.pressButtons('Add recipient');
  await app.captureState('recipients-loading', 'Who can open it');
  await device.clearFaults();
  await app.captureState('recipients-empty', 'To add someone');
  await app.pressButtons('Add from OpenKeychain');
  await keychainPrompt.getByRole('checkbox', { name: /^Accountant/ }).click();
  await app.pressButtons('Confirm', /^Accountant/);
  await app.captureState('key-details', 'Anyone can put any name');
  await app.pressButtons('Close', 'Done');
  await device.failCalls('openKeychain.executeRequest');
  await app.pressButtons('Add recipient');
  await app.captureState('recipients-failure', 'could not be checked');

  expect(app.defects).toEqual([]);
});

test('the directory picker', async ({ app, device, openScenario }) => {
  await openScenario('older-device', '/camera');
  await app.pressButtons(/^Save photos in/, /^Health/);
  await app.captureState('directory-empty', 'No other folders here');
  await device.holdCalls('sqlConnection.queryRows');
  await app.pressButtons('Up one folder');
  await app.captureState('directory-loading', 'Save here');
  await device.clearFaults();
  await app.waitForText('Tax 2026');
  await device.failCalls('sqlConnection.queryRows');
  await app.pressButtons(/^House/);
  await app.captureState('directory-failure', 'Try again');

  expect(app.defects).toEqual([]);
});

test('finding a directory or a recent key', async ({ app, device, page, openScenario }) => {
  await openScenario('sample');
  await app.pressButtons('Select', /^Drill receipt,/, /^Blood panel,/, 'More', 'Rename');
  await app.captureState('rename-files', 'Rename 2 files');
  await app.pressButtons('Cancel', 'More', 'Change who can open it', /^Law office/);
  await app.captureState('recent-key-details', 'Anyone can put any name');
  await app.pressButtons('Close', 'Back', 'More', 'Duplicate');
  await app.captureState('duplicate', 'Duplicate 2 files');
  await app.pressButtons('Find a folder');
  await page.getByLabel('Folder name').fill('h');
  await app.captureState('directory-matches', 'Health');
  await page.getByLabel('Folder name').fill('car');
  await app.captureState('directory-no-matches', 'No folder has this name');
  await device.failCalls('sqlConnection.queryRows');
  await page.getByLabel('Folder name').fill('tax');
  await app.captureState('directory-search-failure', 'Could not search the folders');

  expect(app.defects).toEqual([]);
});
