import type { Database } from '@/database/Database';
import { listIndexedStats, type IndexedStat } from '@/database/files/fileLookups';
import type { DirectoryItem } from '@/types/fileStore';
import { foldCase } from '@/utils/text';

import { matchesStat } from '../files/writeToLocation';

const PAGE_SIZE = 2000;

export interface ListingDifference {
  /** Names that were added, changed or removed. */
  names: string[];
  /** Files whose listed name differs from the indexed one only in letter case. */
  caseChanges: { id: string; listedName: string }[];
}

/** Compares the listed files of a directory with its rows, one page of rows at a time. */
export async function compareListing(
  database: Database,
  directoryId: string,
  listedFiles: DirectoryItem[],
): Promise<ListingDifference> {
  const unindexedFiles = new Map(listedFiles.map((item) => [item.name, item]));
  const changedNames: string[] = [];
  const unlistedRows: IndexedStat[] = [];

  let rows: IndexedStat[] = [];
  do {
    rows = await listIndexedStats(database, directoryId, rows.at(-1)?.name ?? '', PAGE_SIZE);
    for (const row of rows) {
      const item = unindexedFiles.get(row.name);
      unindexedFiles.delete(row.name);
      if (!item) unlistedRows.push(row);
      else if (!matchesStat(row, item)) changedNames.push(row.name);
    }
  } while (rows.length === PAGE_SIZE);

  const addedNames = [...unindexedFiles.keys()];
  const addedNamesByFoldedName = new Map(addedNames.map((name) => [foldCase(name), name]));
  const caseChanges: ListingDifference['caseChanges'] = [];
  for (const { id, name } of unlistedRows) {
    const listedName = addedNamesByFoldedName.get(foldCase(name));
    if (listedName === undefined) changedNames.push(name);
    else caseChanges.push({ id, listedName });
  }
  return { names: [...changedNames, ...addedNames], caseChanges };
}
