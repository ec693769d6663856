import { router } from 'expo-router';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Timer from 'lucide-react-native/icons/timer';

import { runBatchAction } from '@/components/batch/runBatchAction';
import { createRecursiveAction } from '@/components/fileCryptography/createRecursiveAction';
import { showConfirmation } from '@/components/primitives/dialogs/showConfirmation';
import { showOptionSheet } from '@/components/primitives/dialogs/showOptionSheet';
import { describeItems } from '@/components/transfer/describeItems';
import { LOCATION_NAMES } from '@/constants/locations';
import {
  decryptToPlainCopy,
  decryptToSharedDirectory,
} from '@/services/fileCryptography/decryptFile';
import { isLegacyLocation } from '@/services/locations/locationAccess';
import type { Services } from '@/services/Services';
import type { FileEntry } from '@/types/files';
import { formatCount, formatList } from '@/utils/format';

type Destination = 'plainCopies' | 'sharedDirectory';

async function pickDestination(
  services: Services,
  files: FileEntry[],
): Promise<Destination | null> {
  const locations = [...new Set(files.map(({ location }) => location))];
  if (!locations.every(isLegacyLocation)) return 'plainCopies';

  const locationName = formatList(locations.map((location) => LOCATION_NAMES[location]));
  const destination = await showOptionSheet<Destination>({
    title: `Decrypt ${describeItems(files)}`,
    options: [
      {
        value: 'plainCopies',
        icon: Timer,
        label: 'Temporary plain copy',
        description: 'Only Sealfolio can read it. It is removed after you leave the app.',
      },
      {
        value: 'sharedDirectory',
        icon: FolderOpen,
        label: `Save in ${locationName}`,
        description: 'Other apps can read it, and it stays until you delete it.',
      },
    ],
  });
  if (destination !== 'sharedDirectory') return destination;

  const isConfirmed = await showConfirmation({
    icon: LockOpen,
    tone: 'error',
    title: 'Save without encryption?',
    message: `An unencrypted copy of ${describeItems(files)} will be in ${locationName}. Other apps can read it, and gallery or backup apps may upload it. It stays until you delete it.`,
    confirmLabel: 'Save unencrypted',
  });
  return isConfirmed ? destination : null;
}

export const decryptAction = createRecursiveAction({
  label: 'Decrypt',
  icon: LockOpen,
  isEligible: ({ encrypted }) => encrypted,
  emptyMessage: 'There are no encrypted files here.',
  async runOnFiles(services, files) {
    const destination = await pickDestination(services, files);
    if (!destination) return false;
    const isTemporary = destination === 'plainCopies';
    const decryptFile = isTemporary ? decryptToPlainCopy : decryptToSharedDirectory;
    const { results } = await runBatchAction<FileEntry, unknown>({
      progressTitle: 'Decrypting',
      pastParticiple: 'decrypted',
      items: files,
      operation: ({ id }) => decryptFile(services, id),
      // The screen of the plain copies confirms them, and a toast would cover its warning.
      describeResults: isTemporary
        ? undefined
        : ({ length }) => `${formatCount(length, 'file')} decrypted`,
    });
    if (isTemporary && results.length > 0) router.navigate('/plain-copies');
    return true;
  },
});
