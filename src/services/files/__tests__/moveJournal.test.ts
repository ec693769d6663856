import { buildPendingMoveInsert, listPendingMoves } from '@/database/pendingMoves';
import { createTestServices } from '@test/support/createTestServices';
import { readStoredContents } from '@test/support/storedContents';
import { addTestFile } from '@test/support/testFiles';

import { recoverMoves } from '../moveJournal';

test.each([
  ['rename', 'holds another file', 'a.jpg.asc'],
  ['copy', 'holds another file', 'a.jpg.asc'],
  ['copy', 'has vanished', 'c.jpg.asc'],
] as const)(
  'drops a pending %s whose indexed path %s, and changes no file',
  async (method, _, name) => {
    const { services, storagePaths } = await createTestServices();
    await addTestFile(services, 'a.jpg');
    const { path: otherPath } = await addTestFile(services, 'b.jpg');
    const indexedPath = `${storagePaths.appPublicDirectory}/${name}`;
    await services.database.runStatements(
      buildPendingMoveInsert({ method, indexedPath, otherPath }),
    );
    const expectedContents = await readStoredContents(services);

    await recoverMoves(services);

    expect(await readStoredContents(services)).toEqual(expectedContents);
    expect(await listPendingMoves(services.database)).toEqual([]);
  },
);
