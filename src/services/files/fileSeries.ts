import { findFilesByName } from '@/database/files/fileLookups';
import type { FileEntry } from '@/types/files';
import { parseCaptureTime, parseFileName, replaceStem } from '@/utils/fileNames';
import { assertValidName } from '@/utils/nameRules';
import { sortInPageOrder } from '@/utils/sortInPageOrder';

import type { Services } from '../Services';

// A series is the pages of one document: `Contract 1`, `Contract 2` and so on.

export interface SeriesRename extends Pick<FileEntry, 'id' | 'name'> {
  newStem: string;
}

/**
 * Numbers `files` in page order. A number that another file holds is skipped, so later pages
 * continue a series. The renames must run in the returned order, because each frees a name.
 */
export async function planSeriesRenames(
  { database }: Pick<Services, 'database'>,
  files: FileEntry[],
  stem: string,
): Promise<SeriesRename[]> {
  const renamesById = new Map<string, SeriesRename>();
  let pageNumber = 0;
  for (const { id, name, directoryId } of sortInPageOrder(files)) {
    while (!renamesById.has(id)) {
      pageNumber += 1;
      const newStem = `${stem} ${pageNumber}`;
      assertValidName(newStem);
      const [holder] = await findFilesByName(database, directoryId, [replaceStem(name, newStem)]);
      const isFree = !holder || holder.id === id || renamesById.has(holder.id);
      if (isFree) renamesById.set(id, { id, name, newStem });
    }
  }
  return [...renamesById.values()];
}

/** Returns the stem without its page number. It is empty for a photo that has no name yet. */
export function getSeriesName({ name }: FileEntry): string {
  return parseCaptureTime(name) ? '' : parseFileName(name).stem.replace(/ \d+$/, '');
}

/** Lists the files that have the directory and the series name of the last one. */
export function listLastSeries(files: FileEntry[]): FileEntry[] {
  const lastFile = files.at(-1);
  if (!lastFile) return [];
  const seriesName = getSeriesName(lastFile);
  return files.filter(
    (file) => file.directoryId === lastFile.directoryId && getSeriesName(file) === seriesName,
  );
}
