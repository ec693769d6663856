import { expect, test } from './support/fixtures';

test('Send', async ({ app, page, openScenario }) => {
  await openScenario('sample');
  await app.pressButtons('Select', /^Home policy,/, /^Drill receipt,/, /^Blood panel,/);
  await app.captureState('selection', '3 selected');
  await app.pressButtons('Send');
  await app.captureState('no-recipient', 'Choose who it is for');
  await page.getByRole('checkbox', { name: 'Accountant' }).click();
  await app.captureState('pdf', 'Send 3 photos');
  await app.pressButtons('Reorder');
  await app.captureState('page-order', 'Reverse');
  await app.pressButtons('Done');
  await app.selectOption('One ZIP');
  await app.captureState('zip', 'Keep photo metadata');
  await page.evaluate(() =>
    window.previewAdapters.openKeychain.failNextRequest('SIGN_AND_ENCRYPT'),
  );
  await app.pressButtons('Encrypt and send');
  await app.captureState('failure', 'Nothing was sent');

  expect(app.defects).toEqual([]);
});

test('options of Send', async ({ app, page, openScenario }) => {
  await openScenario('sample');
  await app.pressButtons(
    'Select',
    /^Drill receipt,/,
    /^Blood panel,/,
    'Send',
    'Reorder',
    /^Page 1/,
  );
  await app.captureState('page-selected', 'Now tap where');
  await app.pressButtons('Reverse', 'Done', /^Change file name/);
  await app.captureState('file-name', 'Names are not encrypted');
  await app.pressButtons('Cancel');
  await page.getByLabel('Dismiss sheet').click({ position: { x: 1, y: 1 } });
  await app.captureState('discard', 'Discard unsaved changes?');
  await app.pressButtons('Discard', /^Move 2026,/, 'Send');
  await app.captureState('nested-zip', 'Unzip it first');

  expect(app.defects).toEqual([]);
});

test('selections that cannot be sent', async ({ app, openScenario }) => {
  await openScenario('medium');
  await app.pressButtons('Select', 'Select all');
  await app.pressButtons(/^Tax 2026,/, /^Move 2026,/, /^Home policy note,/, 'Send');
  await app.selectOption('One PDF');
  await app.captureState('too-many-pages', 'at most 200 pages');
  await app.closeOverlay();
  await app.pressButtons('Cancel selection', 'Select', /^Tax 2026,/, 'Send');
  await app.captureState('unreadable-source', 'not encrypted to your key');

  expect(app.defects).toEqual([]);
});

test('a recipient whose key is gone', async ({ app, device, page, openScenario }) => {
  await openScenario('sample');
  await app.pressButtons('Select', /^Drill receipt,/, 'Send');
  await page.getByRole('checkbox', { name: 'Accountant' }).click();
  await device.setForeground(false);
  await device.removeKey('Accountant');
  await device.setForeground(true);
  await app.captureState('recipient-unusable', 'A recipient’s key has expired');

  expect(app.defects).toEqual([]);
});

test('recipients that cannot be checked', async ({ app, device, openScenario }) => {
  await openScenario('sample');
  await app.pressButtons('Select', /^Drill receipt,/);
  await device.failCalls('openKeychain.executeRequest', 'GET_KEY');
  await device.holdCalls('openKeychain.executeRequest', 'GET_KEY');
  await app.pressButtons('Send');
  await app.captureState('recipients-loading', 'Who can open it');
  await device.clearFaults();
  await app.captureState('recipients-failure', 'The keys could not be checked');

  expect(app.defects).toEqual([]);
});
