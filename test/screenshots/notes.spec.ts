import { expect, test } from './support/fixtures';

test('notes', async ({ app, device, page, openScenario }) => {
  await openScenario('sample');
  await device.holdCalls('openKeychain.executeRequest', 'DECRYPT_VERIFY');
  await app.pressButtons(/^Home policy note,/);
  await app.captureState('loading', 'Opening note');
  await device.clearFaults();
  await app.captureState('attached', 'Attached to this photo');
  await app.pressButtons('Back', 'Add', 'New note');
  await app.captureState('new', 'Not saved yet');
  await page.getByLabel('Title').fill('Questions');
  await page.getByLabel('Note text').fill('Is the bicycle covered?');
  await app.pressButtons('Back');
  await app.captureState('discard', 'will be lost');
  await page.evaluate(() => window.previewAdapters.openKeychain.requirePassphrase());
  await app.pressButtons('Keep editing', 'Save', 'Cancel');
  await page.goto('/');
  await app.captureState('draft', 'Unsaved note');
  await app.pressButtons('Dismiss');
  await app.captureState('draft-discard', 'will be lost');
  await app.pressButtons('Keep', 'Continue');
  await app.captureState('draft-restored', 'were restored');

  expect(app.defects).toEqual([]);
});

test('failures while writing a note', async ({ app, device, page, openScenario }) => {
  await openScenario('empty');
  await app.pressButtons('Add', 'New note');
  await device.setFreeBytes(0);
  await page.getByLabel('Note text').fill('Is the bicycle covered?');
  await app.captureState('draft-failure', 'No draft could be kept');
  await page.getByLabel('Title').fill('Why?');
  await app.pressButtons('Save');
  await app.captureState('invalid-title', 'cannot contain');
  await page.getByLabel('Title').fill('Questions');
  await device.holdCalls('openKeychain.executeRequest', 'ENCRYPT');
  await app.pressButtons('Save');
  await app.captureState('saving', 'Loading');
  await device.clearFaults();
  await app.captureState('save-failure', 'Note not saved');

  expect(app.defects).toEqual([]);
});

test('a draft whose file is gone', async ({ app, device, page, openScenario }) => {
  await openScenario('passphrase-required');
  await app.pressButtons('Select', /^Drill receipt,/, 'More', 'Add note');
  await page.getByLabel('Note text').fill('Two years of warranty');
  await app.pressButtons('Save', 'Cancel');
  await device.deletePath('Drill receipt.jpg.asc');
  await app.captureState('unsaved', 'Not saved yet');
  await page.goto('/');
  await page.getByRole('button', { name: /^Blood panel,/ }).waitFor();
  await app.openTab('Trash');
  await device.failCalls('fileStore.listDirectory', 'drafts');
  await app.openTab('Home');
  await app.captureState('drafts-unreadable', 'Unsaved notes could not be read');
  await device.clearFaults();
  await app.pressButtons('Try again', 'Continue');
  await app.captureState('draft-detached', 'Save this as a new note');

  expect(app.defects).toEqual([]);
});

test('notes that do not open cleanly', async ({ app, device, openScenario }) => {
  await openScenario('problem-files');
  await app.pressButtons(/^Unusual,/, /^Garbled note,/);
  await app.captureState('garbled', 'could not be read and show');
  await app.pressButtons('Back', /^Foreign note,/);
  await app.captureState('other-key', 'not encrypted to your key');
  await app.pressButtons('Back');
  await device.failCalls('sqlConnection.queryRows');
  await app.pressButtons(/^Garbled note,/);
  await app.captureState('open-failure', 'This note did not open');

  expect(app.defects).toEqual([]);
});
