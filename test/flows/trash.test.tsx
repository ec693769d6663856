import { screen, waitFor } from '@testing-library/react-native';

import { AppError } from '@/utils/errors';
import { createTestServices } from '@test/support/createTestServices';
import { renderApp, setAppState } from '@test/support/renderApp';
import { addTestFile, listFileNames } from '@test/support/testFiles';
import { createTestImage } from '@test/support/testImages';
import {
  addFileGroup,
  DAY_MS,
  listStoredPaths,
  listTrashNames,
  trashEntry,
} from '@test/support/testTrash';
import {
  pressButton,
  pressControl,
  pressSystemBack,
  selectAllEntries,
  selectEntry,
  typeText,
} from '@test/support/userActions';

async function renderTrash(elapsedMs = 0) {
  const context = await createTestServices();
  await trashEntry(context.services, await addTestFile(context.services, 'Lease.jpg'));
  context.clock.advanceTime(elapsedMs);
  await renderApp(context.services);
  await pressControl('tab', 'Trash');
  return context;
}

test('Delete moves a file to the trash, and Undo brings it back', async () => {
  const { services } = await createTestServices();
  await addTestFile(services, 'Lease.jpg');
  await renderApp(services);

  await selectEntry(/^Lease,/);
  await pressButton('Delete');
  await screen.findByText('You can restore it from Trash for 30 days.');
  await pressButton('Delete');
  await screen.findByText('“Lease” deleted');
  expect(await listTrashNames(services)).toEqual(['Lease.jpg.asc']);
  await pressButton('Undo');

  await screen.findByText('“Lease” restored');
  expect(await listFileNames(services)).toEqual(['Lease.jpg.asc']);
});

test('the confirmation counts the plaintext files and says that they are deleted permanently', async () => {
  const { services, fileStore } = await createTestServices();
  const { directory } = await addFileGroup(services);
  await fileStore.writeBytes(`${directory.path}/b.jpg`, createTestImage());
  await fileStore.writeBytes(`${directory.path}/c.jpg`, createTestImage());
  await renderApp(services);

  await selectEntry(/^Tax,/);
  await pressButton('Delete');

  expect(
    await screen.findByText(/2 files are not encrypted and will be deleted permanently/),
  ).toBeOnTheScreen();
});

test('offers to delete forever when the disk is too full for the trash', async () => {
  const { services, fileStore } = await createTestServices();
  await addTestFile(services, 'Lease.jpg');
  await renderApp(services);
  jest.spyOn(fileStore, 'createDirectory').mockRejectedValue(new AppError('diskFull', 'ENOSPC'));

  await selectEntry(/^Lease,/);
  await pressButton('Delete');
  await screen.findByText('Delete “Lease”?');
  await pressButton('Delete');
  await screen.findByText('“Lease” could not be deleted');
  await pressSystemBack();
  await pressButton('Delete forever');

  await screen.findByText('“Lease” deleted forever');
  expect(await listStoredPaths(services)).toEqual({ livePaths: [], trashPaths: [] });
});

test('a trashed file offers only Restore and Delete forever', async () => {
  await renderTrash();

  await selectEntry(/^Lease,/);

  expect(screen.getAllByRole('button', { name: /^(Restore|Delete forever)$/ })).toHaveLength(2);
  expect(screen.queryAllByRole('button', { name: /^(Send|Move|Zip|Delete|More)$/ })).toHaveLength(
    0,
  );
});

test('an item shows its days left and has expired when the app resumes after them', async () => {
  const { clock } = await renderTrash(29 * DAY_MS);
  expect(await screen.findByText('1 day left')).toBeOnTheScreen();

  await setAppState('background');
  clock.advanceTime(DAY_MS);
  await setAppState('active');

  expect(await screen.findByText('Trash is empty')).toBeOnTheScreen();
});

test('Empty trash deletes everything after a confirmation', async () => {
  const { services } = await renderTrash();

  await pressButton('Empty trash');
  await pressButton('Delete forever');

  expect(await screen.findByText('Trash is empty')).toBeOnTheScreen();
  expect((await listStoredPaths(services)).trashPaths).toEqual([]);
});

test('Select all in a search of Trash acts on the results only', async () => {
  const { services } = await createTestServices();
  for (const name of ['Lease.jpg', 'Card.jpg'])
    await trashEntry(services, await addTestFile(services, name));
  await renderApp(services);
  await pressControl('tab', 'Trash');
  await pressButton('Find in Trash');
  await typeText('File or folder name', 'lea');
  await waitFor(() => expect(screen.queryByText('Card')).not.toBeOnTheScreen());

  await selectAllEntries(1);
  await pressButton('Restore');

  await screen.findByText('“Lease” restored to App folder');
  expect(await listTrashNames(services)).toEqual(['Card.jpg.asc']);
});
