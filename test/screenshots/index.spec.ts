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

  expect(app.invalidControls).toEqual([]);
});

test('Index', async ({ app, page, openScenario }) => {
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
  await app.captureState('delete-directory', 'This includes');
  await app.pressButtons('Cancel', 'Back', 'Show as list');
  await app.captureState('list', 'Actions for Identity card');
  await page.evaluate(() => {
    window.previewAdapters.fileStore.getFileStat = () => Promise.reject(new Error('Injected EIO'));
  });
  await app.pressButtons(/^House,/);
  await app.captureState('scan-failure', 'Could not read the files');
  await page.evaluate(() => {
    window.previewAdapters.sqlConnection.queryRows = () => new Promise(() => undefined);
  });
  await app.openTab('Favorites');
  await app.captureState('loading', 'Loading files');

  expect(app.invalidControls).toEqual([]);
});

test('10,000 files', async ({ app, openScenario }) => {
  await openScenario('large');
  await app.captureState('large', 'Tax 2026');
  await app.pressButtons('Select', 'Select all');
  await app.captureState('large-selection', 'Deselect all');

  expect(app.invalidControls).toEqual([]);
});

test('Favorites, Search and Trash', async ({ app, page, openScenario }) => {
  await openScenario('sample');
  await app.openTab('Favorites');
  await app.captureState('favorites', /^Lab report,/);
  await app.openTab('Search');
  await app.captureState('search-empty', 'Find a file');
  await page.getByLabel('Search files').fill('passport');
  await app.captureState('search-no-results', 'No results');
  await page.getByLabel('Search files').fill('rec');
  await app.captureState('search-results', '2 results');
  await app.openTab('Home');
  await app.pressButtons(/^Home policy,/, 'Delete');
  await app.captureState('delete-with-note', 'Delete with note');
  await app.pressButtons('Delete with note');
  await app.captureState('undo', 'Undo');
  await app.pressButtons('Back');
  await app.openTab('Trash');
  await page.getByRole('button', { name: 'Undo' }).waitFor({ state: 'hidden' });
  await app.captureState('trash', 'days left');
  await app.pressButtons(/^Empty/);
  await app.captureState('trash-confirmation', 'cannot be undone');
  await app.pressButtons('Cancel', /^Home policy,/);
  await app.captureState('trash-item', /^Restore$/);

  expect(app.invalidControls).toEqual([]);
});
