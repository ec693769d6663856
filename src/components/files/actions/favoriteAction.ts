import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';

import { describeItems } from '@/components/transfer/describeItems';
import { setFavorite } from '@/services/favorites/setFavorite';
import { showToast } from '@/store/toastStore';
import type { FileSelection } from '@/types/files';

import type { FileAction } from './FileAction';

function areAllFavorites({ directories, files }: FileSelection): boolean {
  return [...directories, ...files].every(({ isFavorite }) => isFavorite);
}

/** Adds the selection to Favorites, or removes it if all of it is there already. */
export const favoriteAction: FileAction = {
  label: 'Favorite',
  icon: Star,
  isAvailable: ({ files }) => files.every(({ trashedAt }) => trashedAt === null),

  async runAction(services, selection) {
    const entries = [...selection.directories, ...selection.files];
    const isFavorite = !areAllFavorites(selection);
    await setFavorite(services, entries, isFavorite);
    const change = isFavorite ? 'added to' : 'removed from';
    showToast({ message: `${describeItems(entries)} ${change} Favorites`, tone: 'success' });
    return true;
  },
};

/** `favoriteAction` under the label that says what it will do. One of the two is available. */
export const FAVORITE_TOGGLE_ACTIONS: FileAction[] = [
  { ...favoriteAction, isAvailable: (selection) => !areAllFavorites(selection) },
  { ...favoriteAction, label: 'Unfavorite', icon: StarOff, isAvailable: areAllFavorites },
];
