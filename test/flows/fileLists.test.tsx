import { act, screen, waitFor } from '@testing-library/react-native';

import { moveAction } from '@/components/files/actions/moveAction';
import { LIST_PAGE_SIZE } from '@/database/files/listPages';
import { createDirectory } from '@/services/directories/createDirectory';
import { setFavorite } from '@/services/favorites/setFavorite';
import { deleteFile } from '@/services/files/deleteFile';
import { duplicateFile } from '@/services/files/duplicateFile';
import type { Services } from '@/services/Services';
import { createTestServices } from '@test/support/createTestServices';
import { renderApp } from '@test/support/renderApp';
import { renderScans } from '@test/support/renderScans';
import { addTestFile, listFiles } from '@test/support/testFiles';
import {
  pressButton,
  pressControl,
  pressSystemBack,
  selectAllEntries,
  selectEntry,
  typeText,
} from '@test/support/userActions';

describe('files that arrive after "Select all"', () => {
  /** Returns the names of the files that Move receives, if it runs. */
  async function addFilesAndMove(services: Services): Promise<string[] | undefined> {
    const runAction = jest.spyOn(moveAction, 'runAction').mockResolvedValue(true);
    for (const name of ['Card.jpg', 'Lease.jpg']) await act(() => addTestFile(services, name));
    await screen.findByText('Lease');
    await pressButton('Move');
    await waitFor(() => expect(screen.queryByText(/^[1-9]\d* selected$/)).not.toBeOnTheScreen());
    return runAction.mock.lastCall?.[1].files.map(({ name }) => name);
  }

  test('stay unselected', async () => {
    const { services } = await renderScans(2);
    await selectAllEntries(3);

    expect(await addFilesAndMove(services)).toEqual(['Scan 1.jpg.asc', 'Scan 2.jpg.asc']);
  });

  test('do not deselect the file that they shift to an unloaded page', async () => {
    const { services } = await renderScans(LIST_PAGE_SIZE - 1, 'list');
    await selectAllEntries(LIST_PAGE_SIZE);

    expect(await addFilesAndMove(services)).toContain(`Scan ${LIST_PAGE_SIZE - 1}.jpg.asc`);
  });

  test('stop the action if the list had unloaded pages', async () => {
    const { services } = await renderScans(LIST_PAGE_SIZE + 1, 'list');
    await selectAllEntries(LIST_PAGE_SIZE + 2);

    expect(await addFilesAndMove(services)).toBeUndefined();
    expect(await screen.findByText(/^The list changed/)).toBeOnTheScreen();
  });

  test('stop the action if they replace files of the same size', async () => {
    const { services } = await renderScans(LIST_PAGE_SIZE + 1, 'list');
    const runAction = jest.spyOn(moveAction, 'runAction').mockResolvedValue(true);
    await selectAllEntries(LIST_PAGE_SIZE + 2);

    const lastFileId = (await listFiles(services)).at(-1)?.id ?? '';
    await act(() => duplicateFile(services, lastFileId, 'appPublic'));
    await act(() => deleteFile(services, lastFileId, { includeNotes: false }));
    await pressButton('Move');

    expect(await screen.findByText(/^The list changed/)).toBeOnTheScreen();
    expect(runAction).not.toHaveBeenCalled();
  });
});

describe('a search within a list', () => {
  async function renderFavorites() {
    const { services } = await createTestServices();
    const photo = await addTestFile(services, 'Card.jpg');
    const document = await addTestFile(services, 'Lease.pdf', { content: '%PDF-1.7' });
    await setFavorite(services, [photo, document], true);
    await renderApp(services);
    await pressControl('tab', 'Favorites');
    await pressButton('Find in Favorites');
  }

  test('stays open when Back ends a selection after a sheet', async () => {
    await renderFavorites();
    await selectEntry(/^Card/);
    await pressButton('More');
    await screen.findByText('Rename');
    await pressSystemBack();
    await screen.findByRole('heading', { name: '1 selected' });

    await pressSystemBack();

    expect(await screen.findByRole('button', { name: 'Close search' })).toBeOnTheScreen();
  });

  test('narrows Favorites to one kind until it is closed', async () => {
    await renderFavorites();

    await pressControl('radio', 'Documents');
    await waitFor(() => expect(screen.queryByText('Card')).not.toBeOnTheScreen());
    expect(screen.getByText('Lease')).toBeOnTheScreen();

    await pressButton('Close search');
    expect(await screen.findByText('Card')).toBeOnTheScreen();
  });

  test('finds only the files of the open directory', async () => {
    const { services } = await createTestServices();
    const { id: directoryId } = await createDirectory(services, 'appPublic', 'Tax');
    await addTestFile(services, 'Old lease.jpg');
    for (const name of ['Lease.jpg', 'Card.jpg'])
      await addTestFile(services, name, { directoryId });
    await renderApp(services);
    for (const name of [/^Tax/, 'More', 'Find in this folder']) await pressButton(name);

    await typeText('File or folder name', 'lea');

    await waitFor(() => expect(screen.queryByText('Card')).not.toBeOnTheScreen());
    expect(screen.getByRole('button', { name: /lease/i })).toHaveAccessibleName(/^Lease/);
  });
});
