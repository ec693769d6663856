import FolderOpen from 'lucide-react-native/icons/folder-open';
import History from 'lucide-react-native/icons/history';

import { PagedItems } from '@/components/batch/PagedItems';
import { runWithProgress } from '@/components/batch/runWithProgress';
import { Button } from '@/components/primitives/Button';
import { showConfirmation } from '@/components/primitives/dialogs/showConfirmation';
import { EmptyState } from '@/components/primitives/EmptyState';
import { Sheet } from '@/components/primitives/Sheet';
import { SheetRow } from '@/components/primitives/SheetRow';
import { BACKUP_DIRECTORY_NAME } from '@/constants/backup';
import { findAvailableDestination, pickDestination } from '@/services/backup/chooseDestination';
import { listBackups, openBackup, type OpenBackup } from '@/services/backup/listBackups';
import type { ManifestSummary } from '@/services/backup/manifestFiles';
import type { Services } from '@/services/Services';
import { showOverlay } from '@/store/overlayStore';
import type { BackupDestination } from '@/types/backup';
import { throwIfCanceled } from '@/utils/errors';
import { formatCount, formatDateTime } from '@/utils/format';

type Choice = ManifestSummary | 'otherDirectory';

interface BackupSheetProps {
  destinationName: string;
  backups: ManifestSummary[];
  onClose: (choice: Choice | null) => void;
}

const DIRECTORY_HINT = `Choose the drive or folder that contains “${BACKUP_DIRECTORY_NAME}”.`;

function BackupSheet({ destinationName, backups, onClose }: BackupSheetProps) {
  return (
    <Sheet
      title="Restore a backup"
      subtitle={destinationName}
      footer={
        <Button
          variant="neutral"
          icon={FolderOpen}
          label="Choose another folder"
          onPress={() => onClose('otherDirectory')}
        />
      }
      onClose={() => onClose(null)}
    >
      {backups.length === 0 && (
        <EmptyState icon={History} title="No backup in this folder" message={DIRECTORY_HINT} />
      )}
      <PagedItems
        items={backups}
        renderItems={(visibleBackups) =>
          visibleBackups.map((backup) => (
            <SheetRow
              key={backup.name}
              icon={History}
              label={formatDateTime(backup.createdAt)}
              description={formatCount(backup.fileCount, 'file')}
              onPress={() => onClose(backup)}
            />
          ))
        }
      />
    </Sheet>
  );
}

/** `operation` is a few calls that cannot be interrupted, so Cancel discards its result. */
function runCancelable<Result>(title: string, operation: () => Promise<Result>): Promise<Result> {
  return runWithProgress(title, async ({ signal }) => {
    const result = await operation();
    throwIfCanceled(signal);
    return result;
  });
}

async function findInitialDestination(services: Services): Promise<BackupDestination | null> {
  const destination = await findAvailableDestination(services);
  if (destination) return destination;

  const isConfirmed = await showConfirmation({
    icon: History,
    title: 'Where is your backup?',
    message: DIRECTORY_HINT,
    confirmLabel: 'Choose folder',
  });
  return isConfirmed ? pickDestination(services) : null;
}

/** Has the user pick a backup by date and file count, and decrypts its manifest. */
export async function pickBackup(services: Services): Promise<OpenBackup | null> {
  const pickFrom = async (destination: BackupDestination | null): Promise<OpenBackup | null> => {
    if (!destination) return null;
    const backups = await runCancelable('Looking for backups', () =>
      listBackups(services, destination),
    );
    const choice = await showOverlay<Choice>((close) => (
      <BackupSheet destinationName={destination.name} backups={backups} onClose={close} />
    ));
    if (choice === null) return null;
    if (choice === 'otherDirectory') return pickFrom(await pickDestination(services));
    return runCancelable('Opening the backup', () =>
      openBackup(services, destination, choice.name),
    );
  };
  return pickFrom(await findInitialDestination(services));
}
