import { updateFavorites } from '@/database/favorites';

import type { Services } from '../Services';

/** Adds files and directories to Favorites, or removes them, in one transaction. */
export function setFavorite(
  { database }: Pick<Services, 'database'>,
  entries: { id: string }[],
  isFavorite: boolean,
): Promise<void> {
  const ids = entries.map(({ id }) => id);
  return updateFavorites(database, ids, isFavorite);
}
