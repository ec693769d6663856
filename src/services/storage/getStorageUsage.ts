import { listCategoryTotals, type CategoryTotals } from '@/database/directoryTotals';

import type { Services } from '../Services';
import { getWritableBytes } from './freeSpace';

/** Returns the totals of each kind and of the trash over all locations, and the free space. */
export async function getStorageUsage({
  database,
  fileStore,
  storagePaths,
}: Pick<Services, 'database' | 'fileStore' | 'storagePaths'>) {
  const rows = await listCategoryTotals(database);

  function getTotals(category: CategoryTotals['category']) {
    const row = rows.find((candidate) => candidate.category === category);
    return { fileCount: row?.fileCount ?? 0, sizeBytes: row?.sizeBytes ?? 0 };
  }

  return {
    totals: {
      photo: getTotals('photo'),
      note: getTotals('note'),
      document: getTotals('document'),
      zip: getTotals('zip'),
      trash: getTotals('trash'),
    },
    freeBytes: await getWritableBytes({ fileStore, storagePaths }, storagePaths.appPublicDirectory),
  };
}
