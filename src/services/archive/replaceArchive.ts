import type { FileSelection } from '@/types/files';

import type { TaskControl } from '../batch/runBatch';
import type { CryptoDependencies } from '../Services';
import { trashFile } from '../trash/moveToTrash';
import { createArchive } from './createArchive';

/** Moves the incomplete archive `archiveId` to the trash first, so that the new one gets its name. */
export async function replaceArchive(
  dependencies: CryptoDependencies,
  archiveId: string,
  selection: FileSelection,
  control: TaskControl,
): ReturnType<typeof createArchive> {
  await trashFile(dependencies, archiveId, { noteIds: new Set(), plaintextPaths: new Set() });
  return createArchive(dependencies, selection, control);
}
