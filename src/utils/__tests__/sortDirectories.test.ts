import type { FileSort } from '@/types/files';
import { sortDirectories } from '@/utils/sortDirectories';
import { buildDirectorySummary } from '@test/support/fileEntries';

const DIRECTORIES = [
  buildDirectorySummary('Health', 20),
  buildDirectorySummary('House', 30),
  buildDirectorySummary('Tax', 10),
];

test.each<[FileSort['field'], boolean, string[]]>([
  ['date', true, ['Health', 'House', 'Tax']],
  ['name', true, ['Tax', 'House', 'Health']],
  ['size', true, ['House', 'Health', 'Tax']],
  ['size', false, ['Tax', 'Health', 'House']],
])('orders directories for a sort by %s with isDescending=%s', (field, isDescending, expected) => {
  const sorted = sortDirectories(DIRECTORIES, { field, isDescending });

  expect(sorted.map(({ name }) => name)).toEqual(expected);
});
