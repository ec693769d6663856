import Star from 'lucide-react-native/icons/star';

import { RESULT_ACTIONS } from '@/components/files/actions/fileActions';
import { CollectionScreen } from '@/components/files/CollectionScreen';
import { EmptyState } from '@/components/primitives/EmptyState';

export function FavoritesScreen() {
  return (
    <CollectionScreen
      type="favorites"
      title="Favorites"
      subtitle="Files and folders you starred"
      actionSet={RESULT_ACTIONS}
      emptyState={
        <EmptyState
          icon={Star}
          title="No favorites yet"
          message="Tap the star on an open photo. Or touch and hold any file or folder, then tap More and Favorite."
        />
      }
    />
  );
}
