import { useState } from 'react';

import { findDirectory } from '@/database/directories';
import { useCurrentLocation } from '@/hooks/locations/useCurrentLocation';
import { useIndexQuery } from '@/hooks/useIndexQuery';
import { useSetting } from '@/hooks/useSetting';

/** The directory and the recipients of new photos. Changes last until the caller unmounts. */
export function useCaptureTarget(initialDirectoryId: string | undefined) {
  const location = useCurrentLocation();
  const [sign] = useSetting('signByDefault');
  const [defaultRecipientKeyIds] = useSetting('defaultRecipientKeyIds');
  const [recipientKeyIds, setRecipientKeyIds] = useState(defaultRecipientKeyIds);
  const [directoryId = location, setDirectoryId] = useState(initialDirectoryId);
  const { data: directory } = useIndexQuery(
    ['captureDirectory', directoryId, location],
    async ({ database }) =>
      (await findDirectory(database, directoryId)) ?? findDirectory(database, location),
  );
  const target = directory ? { directory, recipientKeyIds, sign } : null;
  return { target, recipientKeyIds, setRecipientKeyIds, setDirectoryId };
}
