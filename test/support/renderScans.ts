import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createDirectory } from '@/services/directories/createDirectory';
import { scanDirectory } from '@/services/scan/scanDirectory';

import { createTestServices } from './createTestServices';
import { renderApp } from './renderApp';
import { addTestFile } from './testFiles';

/** Stores `Scan 1`. `writeScans` adds copies of it as a file manager would. */
export async function createScanFixture() {
  const context = await createTestServices({
    settings: { sort: { field: 'name', isDescending: false } },
  });
  const { path } = await addTestFile(context.services, 'Scan 1.jpg');
  const bytes = await context.fileStore.readBytes(path);
  async function writeScans(lastNumber: number) {
    for (let number = 2; number <= lastNumber; number++) {
      await context.fileStore.writeBytes(path.replace('Scan 1', `Scan ${number}`), bytes);
    }
  }
  return { ...context, writeScans };
}

/** Tests with many files use the list layout, which fills the viewport with fewer cells. */
export async function renderScans(fileCount: number, layout: 'grid' | 'list' = 'grid') {
  const fixture = await createScanFixture();
  await fixture.services.settingsStore.updateSettings({ layout });
  await fixture.writeScans(fileCount);
  await createDirectory(fixture.services, 'appPublic', 'Tax');
  await scanDirectory(fixture.services, 'appPublic');
  await renderApp(fixture.services);
  await screen.findByText('Scan 1');
  return fixture;
}

export function listScanNames(): string[] {
  return screen.queryAllByText(/^Scan \d+$/).map(({ props }) => props.children);
}

/** Scrolls down until a file with `number` or a higher one is rendered. */
export async function scrollToScan(number: number): Promise<void> {
  let offset = 0;
  await waitFor(
    () => {
      offset += 3500;
      const nativeEvent = { contentOffset: { x: 0, y: offset } };
      fireEvent.scroll(screen.getByTestId('file-list'), { nativeEvent });
      expect(listScanNames().some((name) => Number(name.slice(5)) >= number)).toBe(true);
    },
    { timeout: 30_000 },
  );
}
