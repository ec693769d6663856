import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { moveAction } from '@/components/files/actions/moveAction';
import { getFileBadges } from '@/components/files/fileBadges';
import { openDirectory } from '@/components/files/openFile';
import { createDirectory, ensureDirectoryPath } from '@/services/directories/createDirectory';
import { deleteDirectory } from '@/services/directories/deleteDirectory';
import { startSelection } from '@/store/selectionStore';
import { AppError } from '@/utils/errors';
import { createTestServices } from '@test/support/createTestServices';
import { EMPTY_INDEX_TEXT, renderApp, setAppState } from '@test/support/renderApp';
import {
  createScanFixture,
  listScanNames,
  renderScans,
  scrollToScan,
} from '@test/support/renderScans';
import { backUpToDrive } from '@test/support/testBackup';
import { addTestFile } from '@test/support/testFiles';
import {
  pressButton,
  pressControl,
  pressSystemBack,
  selectAllEntries,
  selectEntry,
} from '@test/support/userActions';

// Each render of a tile calls `getFileBadges` once.
jest.mock('@/components/files/fileBadges', () => {
  const fileBadges = jest.requireActual('@/components/files/fileBadges');
  return { ...fileBadges, getFileBadges: jest.fn(fileBadges.getFileBadges) };
});

describe('browsing', () => {
  test('shows the empty state only after the first scan', async () => {
    const { services, fileStore } = await createTestServices();
    const finishListing = jest.fn();
    const listing = new Promise<[]>((resolve) => finishListing.mockImplementation(resolve));
    jest.spyOn(fileStore, 'listDirectory').mockReturnValue(listing);
    await renderApp(services);
    await screen.findByText('Sealfolio');
    await screen.findByLabelText('Loading files');
    expect(screen.queryByText(EMPTY_INDEX_TEXT)).toBeNull();

    finishListing([]);

    expect(await screen.findByText(EMPTY_INDEX_TEXT)).toBeOnTheScreen();
  });

  test('names the cause of a failed scan and retries it', async () => {
    const { services, fileStore } = await createTestServices();
    const error = new AppError('storageFailed', 'listDirectory failed');
    const listDirectory = jest.spyOn(fileStore, 'listDirectory').mockRejectedValue(error);
    await renderApp(services);
    await screen.findByText('The storage could not be read or written.');

    listDirectory.mockRestore();
    await pressButton('Try again');

    expect(await screen.findByText(EMPTY_INDEX_TEXT)).toBeOnTheScreen();
  });

  test.each([
    ['resume', () => setAppState('background').then(() => setAppState('active'))],
    ['pull to refresh', () => act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh())],
  ])('finds a file from another app on %s', async (_trigger, triggerScan) => {
    const { services, writeScans } = await createScanFixture();
    await writeScans(2);
    await renderApp(services);
    await screen.findByText('Scan 2');

    await writeScans(3);
    await triggerScan();

    expect(await screen.findByText('Scan 3')).toBeOnTheScreen();
  });

  test('applies and remembers the sort and the layout', async () => {
    const { services } = await renderScans(3);

    await pressButton('Sort');
    await pressControl('radio', 'Name, Z to A');
    await pressButton('Show as list');

    expect(await screen.findByLabelText('Actions for Scan 1')).toBeOnTheScreen();
    expect(services.settingsStore.getSettings()).toMatchObject({
      layout: 'list',
      sort: { field: 'name', isDescending: true },
    });
  });

  test('returns from a nested directory to its parent', async () => {
    const { services } = await createTestServices();
    const parent = await createDirectory(services, 'appPublic', 'Tax');
    await createDirectory(services, parent.id, 'Receipts');
    await renderApp(services);
    await pressButton(/^Tax/);
    await pressButton(/^Receipts/);
    await screen.findByRole('heading', { name: 'Receipts' });

    await pressButton('Back');

    expect(await screen.findByRole('heading', { name: 'Tax' })).toBeOnTheScreen();
  });

  test('says so when the open directory is deleted', async () => {
    const { services } = await createTestServices();
    const { id } = await createDirectory(services, 'appPublic', 'Tax');
    await renderApp(services);
    await pressButton(/^Tax/);
    await screen.findByText(EMPTY_INDEX_TEXT);

    await act(() => deleteDirectory(services, id));

    expect(await screen.findByText('This folder is no longer there.')).toBeOnTheScreen();
  });

  test('scrolls through 10,000 files with few tiles and no key manager call', async () => {
    const { services, openKeychain } = await renderScans(10_000, 'list');
    // Setup check calls the key manager at launch, and may still be running.
    await act(() => services.setupCheck.refreshStatus());
    const requestCount = openKeychain.requestLog.length;

    await scrollToScan(241);

    expect(listScanNames().length).toBeLessThan(70);
    expect(openKeychain.requestLog).toHaveLength(requestCount);
  });

  test('renders only the new tile when a file is added', async () => {
    const { services } = await renderScans(3);
    const renderBadges = jest.mocked(getFileBadges).mockClear();

    await act(() => addTestFile(services, 'Lease.txt', { content: 'Text' }));
    await screen.findByText('Lease');

    const renderedNames = new Set(renderBadges.mock.calls.map(([file]) => file.name));
    expect([...renderedNames]).toEqual(['Lease.txt.asc']);
  });
});

describe('selection', () => {
  test('starts with a long press and includes directories', async () => {
    await renderScans(3);

    await selectEntry('Scan 2');
    await pressButton(/^Tax/);

    expect(screen.getByText('2 selected')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { selected: true })).toHaveLength(2);
    expect(screen.queryByLabelText('Open camera')).toBeNull();
  });

  test('renders only the tile that was tapped', async () => {
    await renderScans(3);
    await pressButton('Select');
    const renderBadges = jest.mocked(getFileBadges).mockClear();

    await pressButton(/^Scan 2/);

    expect(renderBadges.mock.calls).toMatchObject([[{ name: 'Scan 2.jpg.asc' }]]);
  });

  test('passes files that were never loaded to an action after "Select all"', async () => {
    await renderScans(300, 'list');
    const runAction = jest.spyOn(moveAction, 'runAction').mockResolvedValue(true);
    await selectAllEntries(301);
    fireEvent.press(screen.getByLabelText(/^Scan 2,/));
    await screen.findByText('300 selected');

    fireEvent.press(screen.getByLabelText('Move'));
    await screen.findByLabelText('Open camera');

    const selection = runAction.mock.lastCall?.[1];
    expect(selection?.directories).toMatchObject([{ name: 'Tax' }]);
    expect(selection?.files).toHaveLength(299);
    expect(selection?.files.map(({ name }) => name)).not.toContain('Scan 2.jpg.asc');
  });

  test('counts the files whose pages were dropped after "Select all"', async () => {
    await renderScans(610, 'list');
    await scrollToScan(601);

    act(startSelection);
    await pressButton('Select all');

    expect(await screen.findByText('611 selected')).toBeOnTheScreen();
  });

  test('stays when the user backs out of an action', async () => {
    await renderScans(1);
    jest.spyOn(moveAction, 'runAction').mockResolvedValue(false);
    await selectEntry('Scan 1');

    await pressButton('Move');

    expect(screen.getByText('1 selected')).toBeOnTheScreen();
  });

  test('Back closes the sheet, then the selection, then the screen', async () => {
    const { services } = await createTestServices();
    const { id } = await createDirectory(services, 'appPublic', 'Tax');
    await addTestFile(services, 'Receipt.jpg', { directoryId: id });
    await renderApp(services);
    await pressButton(/^Tax/);
    await selectEntry('Receipt');
    await pressButton('More');
    await screen.findByText('Rename');

    for (const expectedHeading of ['1 selected', 'Tax', 'Sealfolio']) {
      await pressSystemBack();
      expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
    }
  });
});

test('closes one directory for a double tap on Back', async () => {
  const { services } = await createTestServices();
  await ensureDirectoryPath(services, 'appPublic', ['Tax', '2026']);
  await renderApp(services);
  await pressButton(/^Tax/);
  await pressButton(/^2026/);
  await screen.findByRole('heading', { name: '2026' });
  const backButton = screen.getByRole('button', { name: 'Back' });

  await act(async () => {
    fireEvent.press(backButton);
    fireEvent.press(backButton);
  });

  expect(screen.getByRole('heading', { name: 'Tax' })).toBeOnTheScreen();
});

test('shows the backup status of the open root, and not of the current location', async () => {
  const context = await createTestServices();
  await addTestFile(context.services, 'Lease.jpg');
  await backUpToDrive(context);
  await addTestFile(context.services, 'Passport.jpg', { directoryId: 'private' });
  await renderApp(context.services);

  await act(async () => openDirectory('private'));

  expect(await screen.findByText(/no backup/)).toBeOnTheScreen();
});

test('disables "Restore a backup" while another task runs', async () => {
  const { services } = await createTestServices();
  void services.maintenanceRunner.runTask('backup', () => new Promise(() => undefined));

  await renderApp(services);

  expect(await screen.findByRole('button', { name: 'Restore a backup' })).toBeDisabled();
});
