import { expect, test } from './support/fixtures';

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
  await app.captureToast('undo', 'Undo');
  await app.pressButtons('Back');
  await app.openTab('Trash');
  await app.captureState('trash', 'days left');
  await app.pressButtons(/^Empty/);
  await app.captureState('trash-confirmation', 'cannot be undone');
  await app.pressButtons('Cancel', /^Home policy,/);
  await app.captureState('trash-item', /^Restore$/);
  await app.pressButtons('Delete forever');
  await app.captureState('delete-forever', 'cannot be undone');

  expect(app.defects).toEqual([]);
});

test('directories, notes and documents in Trash', async ({ app, openScenario }) => {
  await openScenario('problem-files');
  await app.pressButtons(
    'Select',
    /^Household/,
    /^Contract,/,
    /^Incomplete,/,
    /^Plain note,/,
    'Delete',
  );
  await app.captureState('delete-plaintext', 'deleted permanently');
  await app.pressButtons('Delete');
  await app.captureToast('undo-on-index', 'Undo');
  await app.openTab('Trash');
  await app.pressButtons(/^Contract,/);
  await app.captureState('trash-document', 'Restore this file');
  await app.pressButtons('Back', /^Household/);
  await app.captureState('trash-actions', 'Delete forever');
  await app.closeOverlay();
  await app.pressButtons('Select', /^Contract,/);
  await app.captureState('trash-selection', '1 selected');

  expect(app.defects).toEqual([]);
});

test('search filters', async ({ app, device, page, openScenario }) => {
  await openScenario('sample');
  await app.openTab('Search');
  await app.selectOption('Needs attention');
  await app.captureState('search-no-problems', 'Nothing needs attention');
  await page.getByLabel('Search files').fill('Tax');
  await app.captureState('search-filter-empty', 'Try another filter');
  await app.selectOption('All');
  await app.pressButtons('Show as grid');
  await app.captureState('search-grid', /^\d results$/);
  await device.failCalls('sqlConnection.queryRows');
  await app.selectOption('Photos');
  await app.captureState('search-failure', 'Could not read the files');

  expect(app.defects).toEqual([]);
});

test('finding a file in Favorites or in a directory', async ({ app, page, openScenario }) => {
  await openScenario('sample', '/favorites');
  await app.pressButtons('Find in Favorites');
  await app.selectOption('Photos');
  await app.captureState('favorites-filter', /^Lab report,/);
  await app.selectOption('All');
  await page.getByLabel('Search files').fill('lab');
  await app.captureState('favorites-matches', /^Lab report,/);
  await page.getByLabel('Search files').fill('passport');
  await app.captureState('favorites-no-matches', 'No results');
  await app.openTab('Home');
  await app.pressButtons(/^House,/, 'More', 'Find in this folder');
  await app.captureState('directory-search', 'File or folder name');
  await page.getByLabel('File or folder name').fill('passport');
  await app.captureState('directory-no-matches', 'No results in this folder');

  expect(app.defects).toEqual([]);
});
