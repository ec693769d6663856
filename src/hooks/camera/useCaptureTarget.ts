import { useState } from 'react';

import { useTargetDirectory } from '@/hooks/directories/useTargetDirectory';
import { useSetting } from '@/hooks/useSetting';

/** The directory and the recipients of new photos. Changes last until the caller unmounts. */
export function useCaptureTarget(initialDirectoryId: string | undefined) {
  const [sign] = useSetting('signByDefault');
  const [defaultRecipientKeyIds] = useSetting('defaultRecipientKeyIds');
  const [recipientKeyIds, setRecipientKeyIds] = useState(defaultRecipientKeyIds);
  const [directoryId, setDirectoryId] = useState(initialDirectoryId);
  const directory = useTargetDirectory(directoryId);
  const target = directory ? { directory, recipientKeyIds, sign } : null;
  return { target, recipientKeyIds, setRecipientKeyIds, setDirectoryId };
}
