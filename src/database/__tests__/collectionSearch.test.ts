import { createDirectory } from '@/services/directories/createDirectory';
import { setFavorite } from '@/services/favorites/setFavorite';
import { createTestServices } from '@test/support/createTestServices';
import { addTestFile } from '@test/support/testFiles';
import { listScopeNames, trashEntry } from '@test/support/testTrash';

import { countFiles } from '../files/filePages';

test.each(['favorites', 'trash'] as const)('a query narrows %s by name', async (type) => {
  const { services } = await createTestServices();
  await addTestFile(services, 'Receipt outside.jpg');
  const entries = [
    await createDirectory(services, 'private', 'Records'),
    await createDirectory(services, 'private', 'Tax'),
    await addTestFile(services, 'Reçu.jpg'),
    await addTestFile(services, 'Lease.jpg'),
  ];
  if (type === 'favorites') await setFavorite(services, entries, true);
  else for (const entry of entries) await trashEntry(services, entry);

  const scope = { type, query: 'REC' };

  expect(await listScopeNames(services, scope)).toEqual(['Records', 'Reçu.jpg.asc']);
  expect(await countFiles(services.database, { scope })).toBe(1);
});
