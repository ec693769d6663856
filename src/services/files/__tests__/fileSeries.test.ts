import { MAX_NAME_LENGTH } from '@/constants/limits';
import { createTestServices } from '@test/support/createTestServices';
import { buildFileEntry } from '@test/support/fileEntries';
import { addTestFile } from '@test/support/testFiles';

import { listLastSeries, planSeriesRenames } from '../fileSeries';

const EARLIER_STEM = '2027-01-09 14-32-05';
const LATER_STEM = '2027-01-09 14-32-09';

async function planRenames(selectedStems: string[], otherStems: string[], stem = 'Lease') {
  const { services } = await createTestServices();
  const addFiles = (stems: string[]) =>
    Promise.all(stems.map((fileStem) => addTestFile(services, `${fileStem}.jpg`)));
  await addFiles(otherStems);
  const renames = await planSeriesRenames(services, await addFiles(selectedStems), stem);
  return renames.map(({ name, newStem }) => [name.replace('.jpg.asc', ''), newStem]);
}

test.each([
  {
    behavior: 'numbers captured photos by time, then other files by name',
    otherStems: [],
    expected: {
      [EARLIER_STEM]: 'Lease 1',
      [LATER_STEM]: 'Lease 2',
      'p 2': 'Lease 3',
      'p 10': 'Lease 4',
    },
  },
  {
    behavior: 'continues a series that the directory has, ignoring case',
    otherStems: ['lease 1', 'Lease 2'],
    expected: { a: 'Lease 3', b: 'Lease 4' },
  },
  {
    behavior: 'closes the gap that a deleted page left',
    otherStems: [],
    expected: { 'Lease 1': 'Lease 1', 'Lease 3': 'Lease 2', 'Lease 4': 'Lease 3' },
  },
  {
    behavior: 'gives no page the name that a later page still has',
    otherStems: [],
    expected: { Cover: 'Lease 2', 'Lease 1': 'Lease 3' },
  },
])('$behavior', async ({ otherStems, expected }) => {
  const selectedStems = Object.keys(expected).reverse();

  expect(await planRenames(selectedStems, otherStems)).toEqual(Object.entries(expected));
});

test('refuses a stem that leaves no room for the page number', async () => {
  await expect(planRenames(['a', 'b'], [], 'x'.repeat(MAX_NAME_LENGTH))).rejects.toMatchObject({
    code: 'nameTooLong',
  });
});

test.each([
  { stems: ['Lease 1', 'Lease 2', EARLIER_STEM, LATER_STEM], expectedCount: 2 },
  { stems: ['Card', 'Lease 1', 'Lease 2', 'Lease 3'], expectedCount: 3 },
  { stems: ['Lease 1', 'Lease 2', 'Card'], expectedCount: 1 },
])('the last series of $stems has $expectedCount files', ({ stems, expectedCount }) => {
  const files = stems.map((stem) => buildFileEntry({ name: `${stem}.jpg.asc` }));

  expect(listLastSeries(files)).toEqual(files.slice(-expectedCount));
});

test('a series does not span directories', () => {
  const files = ['private', 'appPublic'].map((directoryId) => buildFileEntry({ directoryId }));

  expect(listLastSeries(files)).toEqual(files.slice(1));
});
