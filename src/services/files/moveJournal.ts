import {
  buildPendingMoveDelete,
  buildPendingMoveInsert,
  listPendingMoves,
  type PendingMove,
} from '@/database/pendingMoves';
import type { SqlStatement } from '@/database/sql';
import { AppError, hasErrorCode, ignoreFailure } from '@/utils/errors';

import type { Services } from '../Services';

// A move changes several paths and the index, and no file system does that in one step. So the
// paths are recorded first, and the commit of the index decides: an interruption before it is
// undone, and one after it is completed. Every caller holds the storage lock.

type Dependencies = Pick<Services, 'database' | 'fileStore'>;

/** Makes the disk agree with the index. It never overwrites, and deletes only an equal copy. */
async function resolveMove(
  { fileStore }: Dependencies,
  { method, indexedPath, otherPath }: PendingMove,
): Promise<void> {
  if (!(await fileStore.getFileStat(otherPath))) return;
  if (method === 'rename') return fileStore.renamePath(otherPath, indexedPath);
  if ((await fileStore.computeSha256(indexedPath)) !== (await fileStore.computeSha256(otherPath))) {
    throw new AppError(
      'fileChanged',
      `otherPath=${otherPath} differs from indexedPath=${indexedPath}`,
    );
  }
  await fileStore.deletePath(otherPath);
}

/**
 * Resolves interrupted moves. One that fails on a full disk is retried by the next call. After any
 * other failure the paths stay as they are, and a scan indexes them.
 */
export async function recoverMoves(dependencies: Dependencies): Promise<void> {
  const { database } = dependencies;
  for (const move of await listPendingMoves(database)) {
    try {
      await resolveMove(dependencies, move);
    } catch (error) {
      if (hasErrorCode(error, 'diskFull')) continue;
    }
    // A row that cannot be deleted now is resolved again by the next call.
    await ignoreFailure(database.runStatements(buildPendingMoveDelete(move)));
  }
}

/**
 * Applies all of `moves` or none. `writePaths` renames or copies each one to its `otherPath` and
 * returns the statements that index the result. The source of a copy is deleted afterwards.
 */
export async function runMoves(
  dependencies: Dependencies,
  moves: PendingMove[],
  writePaths: () => Promise<SqlStatement[]>,
): Promise<void> {
  const { database } = dependencies;
  const committedCopies = moves
    .filter(({ method }) => method === 'copy')
    .map((move) => ({ ...move, indexedPath: move.otherPath, otherPath: move.indexedPath }));

  await recoverMoves(dependencies);
  await database.runStatements(...moves.map(buildPendingMoveInsert));
  try {
    await database.runStatements(
      ...(await writePaths()),
      ...moves.map(buildPendingMoveDelete),
      ...committedCopies.map(buildPendingMoveInsert),
    );
  } catch (error) {
    await recoverMoves(dependencies);
    throw error;
  }

  if (committedCopies.length === 0) return;
  for (const move of committedCopies) await resolveMove(dependencies, move);
  await database.runStatements(...committedCopies.map(buildPendingMoveDelete));
}

/** Renames a directory within its location and applies `statements`, or does neither. */
export function renameDirectoryPath(
  dependencies: Dependencies,
  sourcePath: string,
  targetPath: string,
  statements: SqlStatement[],
): Promise<void> {
  const move = { method: 'rename', indexedPath: sourcePath, otherPath: targetPath } as const;
  return runMoves(dependencies, [move], async () => {
    await dependencies.fileStore.renamePath(sourcePath, targetPath);
    return statements;
  });
}
