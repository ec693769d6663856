import Info from 'lucide-react-native/icons/info';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';

import { IconButton } from '@/components/primitives/IconButton';
import { ScreenHeader } from '@/components/primitives/ScreenHeader';
import { useServices } from '@/contexts/ServicesContext';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { setFavorite } from '@/services/favorites/setFavorite';
import type { ViewerPosition } from '@/services/viewer/ViewerCursor';
import { getDisplayName } from '@/utils/attachmentNames';
import { formatDate, formatDateTime } from '@/utils/format';

import { InfoSheet } from './InfoSheet';

function formatSubtitle({ file, index, fileCount }: ViewerPosition): string {
  const date = file.trashedAt
    ? `Deleted ${formatDate(file.trashedAt)}`
    : formatDateTime(file.capturedAt ?? file.modifiedAt);
  if (fileCount <= 1) return date;
  return `${(index + 1).toLocaleString()} of ${fileCount.toLocaleString()} · ${date}`;
}

export function ViewerHeader({ position }: { position: ViewerPosition }) {
  const services = useServices();
  const closeScreen = useCloseScreen();
  const [isInfoOpen, setIsInfoOpen] = useState(false);
  const { file } = position;
  const actions = (
    <>
      <IconButton
        icon={Star}
        label={file.isFavorite ? 'Unfavorite' : 'Favorite'}
        tone={file.isFavorite ? 'warning' : 'default'}
        isFilled={file.isFavorite}
        // The filled star confirms the change, so the toast of `favoriteAction` is not needed.
        onPress={() => setFavorite(services, [file], !file.isFavorite)}
      />
      <IconButton icon={Info} label="Info" onPress={() => setIsInfoOpen(true)} />
    </>
  );

  return (
    <>
      <ScreenHeader
        title={getDisplayName(file.name)}
        subtitle={formatSubtitle(position)}
        onBack={closeScreen}
        actions={file.trashedAt === null && actions}
      />
      {isInfoOpen && <InfoSheet file={file} onClose={() => setIsInfoOpen(false)} />}
    </>
  );
}
