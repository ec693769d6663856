import type { FileScope, FileSort, SearchFilter } from '@/types/files';
import { createTestServices } from '@test/support/createTestServices';
import { buildFileEntry } from '@test/support/fileEntries';

import { getBackupTotals } from '../backup/coverage';
import { getCacheSizeBytes } from '../cacheEntries';
import type { Database } from '../Database';
import { listCategoryTotals } from '../directoryTotals';
import { findFilesByName, listIndexedStats, listSubtreePlaintextFiles } from '../files/fileLookups';
import { getScopeTotals, listFilePage, listRepresentativeFiles } from '../files/filePages';
import { buildFileInsert } from '../files/fileWrites';
import { deleteMissingRows, listGroupFiles, listGroupTotals } from '../health/healthGroups';

type Operation = (database: Database) => Promise<unknown>;

const DIRECTORY: FileScope = { type: 'directory', directoryId: 'private' };
const BY_DATE: FileSort = { field: 'date', isDescending: true };
/** A whole table, a whole index that is not normally empty, or every file of a directory. */
const FULL_SCAN = /^SCAN (?!.*files_without_search_name)|\(directory_id=\?( AND is_missing=\?)?\)/;
const FILE_TABLE_ALIAS =
  /^\w+ (f|files|member|target|thumbnail|name_suffixes|cache_entries|file_checks|backup_objects)\b/;

/** Runs `operation` and lists the steps of its query plans that visit a row for each file. */
async function listFileScans(operation: Operation): Promise<string[]> {
  const { services, sqlConnection } = await createTestServices();
  // The plan of a lookup for no IDs is a scan, although it never runs.
  await services.database.runStatements(buildFileInsert(buildFileEntry({ sigStatus: 'invalid' })));
  const spies = [jest.spyOn(sqlConnection, 'queryRows'), jest.spyOn(sqlConnection, 'runStatement')];
  await operation(services.database);

  const steps: string[] = [];
  for (const [text, parameters] of spies.flatMap(({ mock }) => mock.calls)) {
    const plan = await sqlConnection.queryRows<{ detail: string }>(
      // A plan names a table by its alias. In a subquery, a table of totals keeps its name.
      `EXPLAIN QUERY PLAN ${text.replace(/(\w+_(classes|totals)) f\b/g, '(SELECT * FROM $1) f')}`,
      parameters,
    );
    steps.push(...plan.map(({ detail }) => detail));
  }
  return steps.filter((step) => FILE_TABLE_ALIAS.test(step) && FULL_SCAN.test(step));
}

function searchFiles(query: string, filter: SearchFilter): Operation {
  const scope: FileScope = { type: 'search', query, filter };
  return async (database) => {
    await listFilePage(database, { scope, sort: BY_DATE, limit: 1 });
    await getScopeTotals(database, scope);
  };
}

test.each<[string, Operation]>([
  ['a search with few matches', searchFiles('lease', 'all')],
  ['a filter with few matches', searchFiles('', 'needsAttention')],
  ['a search for an extension within such a filter', searchFiles('.zip', 'zip')],
  ['a lookup by name', (database) => findFilesByName(database, 'private', [...'abcdefghijklmnop'])],
  ['a page of a scan', (database) => listIndexedStats(database, 'private', '', 1)],
  ['counting a directory', (database) => getScopeTotals(database, DIRECTORY)],
  ['counting favorites', (database) => getScopeTotals(database, { type: 'favorites' })],
  ['sampling a selection', (database) => listRepresentativeFiles(database, DIRECTORY, ['a'])],
  ['finding plaintext', (database) => listSubtreePlaintextFiles(database, 'private')],
  ['the health summary', (database) => listGroupTotals(database, ['FORMER'])],
  [
    'a small health group',
    (database) => listGroupFiles(database, { group: 'damaged' }, { limit: 1 }),
  ],
  ['dismissing a missing file', (database) => deleteMissingRows(database, 'a')],
  ['backup coverage', (database) => getBackupTotals(database, ['private'])],
  ['storage usage', listCategoryTotals],
  ['the size of a cache', (database) => getCacheSizeBytes(database, 'thumbnail')],
])('%s does not visit every file', async (_name, operation) => {
  expect(await listFileScans(operation)).toEqual([]);
});

test('a search for an extension scans only the index that holds the names', async () => {
  const expectedStep = expect.stringContaining('files_for_search');

  expect(await listFileScans(searchFiles('.jpg', 'all'))).toEqual([expectedStep, expectedStep]);
});
