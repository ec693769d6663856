import Star from 'lucide-react-native/icons/star';

import { RESULT_ACTIONS } from '@/components/files/actions/fileActions';
import { FileListScreen } from '@/components/files/FileListScreen';
import { ListControls } from '@/components/files/list/ListControls';
import { EmptyState } from '@/components/primitives/EmptyState';
import { LargeHeader } from '@/components/primitives/LargeHeader';
import { useFileListing } from '@/hooks/files/useFileListing';

const SCOPE = { type: 'favorites' } as const;

export function FavoritesScreen() {
  const listing = useFileListing(SCOPE);
  return (
    <FileListScreen
      listing={listing}
      scopeName="Favorites"
      actionSet={RESULT_ACTIONS}
      header={
        <LargeHeader
          title="Favorites"
          subtitle="Files and folders you starred"
          actions={!listing.isEmpty && <ListControls />}
        />
      }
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
