import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';

import { describeItems } from '@/components/transfer/describeItems';
import { setFavorite } from '@/services/favorites/setFavorite';
import type { Services } from '@/services/Services';
import { showToast } from '@/store/toastStore';
import type { FileSelection } from '@/types/files';

import type { FileAction } from './FileAction';

function areAllFavorites({ directories, files }: FileSelection): boolean {
  return [...directories, ...files].every(({ isFavorite }) => isFavorite);
}

async function toggleFavorite(services: Services, selection: FileSelection): Promise<boolean> {
  const entries = [...selection.directories, ...selection.files];
  const isFavorite = !areAllFavorites(selection);
  await setFavorite(services, entries, isFavorite);
  const change = isFavorite ? 'added to' : 'removed from';
  showToast({ message: `${describeItems(entries)} ${change} Favorites`, tone: 'success' });
  return true;
}

export const favoriteAction: FileAction = {
  label: 'Favorite',
  icon: Star,
  isAvailable: (selection) => !areAllFavorites(selection),
  runAction: toggleFavorite,
};

export const unfavoriteAction: FileAction = {
  label: 'Unfavorite',
  icon: StarOff,
  isAvailable: areAllFavorites,
  runAction: toggleFavorite,
};
