import { router } from 'expo-router';
import Eraser from 'lucide-react-native/icons/eraser';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';

import { showConfirmation } from '@/components/primitives/dialogs/showConfirmation';
import { IconButton } from '@/components/primitives/IconButton';
import { ScreenHeader } from '@/components/primitives/ScreenHeader';
import { useServices } from '@/contexts/ServicesContext';
import { useIndexQuery } from '@/hooks/useIndexQuery';
import type { Services } from '@/services/Services';
import { deleteRetainedCopies, hasOtherAppCopy } from '@/services/viewer/retainedCopies';
import type { ViewerPosition } from '@/services/viewer/ViewerCursor';
import { showToast } from '@/store/toastStore';
import { getDisplayName } from '@/utils/attachmentNames';
import { formatDateTime } from '@/utils/format';

import { InfoSheet } from './InfoSheet';

function formatSubtitle({ file, index, fileCount }: ViewerPosition): string {
  const date = formatDateTime(file.capturedAt ?? file.modifiedAt);
  if (fileCount <= 1) return date;
  // The position comes first, because a narrow screen truncates the end.
  return `${(index + 1).toLocaleString()} of ${fileCount.toLocaleString()} · ${date}`;
}

async function confirmPlainCopyDeletion(services: Services, fileId: string): Promise<void> {
  const isConfirmed = await showConfirmation({
    icon: Eraser,
    title: 'Delete the plain copy?',
    message: 'This closes the file and removes its decrypted copy. The encrypted file stays.',
    confirmLabel: 'Delete copy',
  });
  if (!isConfirmed) return;
  await deleteRetainedCopies(services, fileId);
  // Leaving deletes the copy that is on screen.
  router.back();
  showToast({ message: 'Plain copy deleted', tone: 'success' });
}

interface ViewerHeaderProps {
  position: ViewerPosition;
  hasDecryptedPhoto: boolean;
}

export function ViewerHeader({ position, hasDecryptedPhoto }: ViewerHeaderProps) {
  const services = useServices();
  const [isInfoOpen, setIsInfoOpen] = useState(false);
  const { file } = position;
  // Refetched when the user returns from the other app.
  const { data: hasRetainedCopy } = useIndexQuery(['hasOtherAppCopy', file.id], () =>
    hasOtherAppCopy(services, file.id),
  );
  return (
    <>
      <ScreenHeader
        title={getDisplayName(file.name)}
        subtitle={formatSubtitle(position)}
        onBack={router.back}
        actions={
          <>
            {(hasDecryptedPhoto || hasRetainedCopy) && (
              <IconButton
                icon={Eraser}
                label="Delete plain copy"
                onPress={() => confirmPlainCopyDeletion(services, file.id)}
              />
            )}
            <IconButton icon={Info} label="Info" onPress={() => setIsInfoOpen(true)} />
          </>
        }
      />
      {isInfoOpen && <InfoSheet file={file} onClose={() => setIsInfoOpen(false)} />}
    </>
  );
}
