import { setFavorite } from '@/services/favorites/setFavorite';
import { endSelection, selectAllEntries } from '@/store/selectionStore';
import { createTestServices } from '@test/support/createTestServices';
import { addTestFile } from '@test/support/testFiles';

import { createScopeSnapshot } from '../filePages';

test('keeps the IDs that the scope had before later commits', async () => {
  const { services } = await createTestServices();
  const firstFile = await addTestFile(services, 'a.jpg');
  const secondFile = await addTestFile(services, 'b.jpg');
  await setFavorite(services, [firstFile], true);
  const snapshot = await createScopeSnapshot(services.database, { type: 'favorites' });

  await setFavorite(services, [firstFile], false);
  await setFavorite(services, [secondFile], true);

  expect(await snapshot.readRows()).toEqual([firstFile.id]);
});

test('runs no query if its selection ends before the next commit', async () => {
  const { services, sqlConnection } = await createTestServices();
  const queryRows = jest.spyOn(sqlConnection, 'queryRows');

  const fileIds = await createScopeSnapshot(services.database, { type: 'favorites' });
  selectAllEntries({ fileIds, directoryIds: [] });
  endSelection();
  await services.database.runStatements();

  expect(queryRows).not.toHaveBeenCalled();
});
