import Eraser from 'lucide-react-native/icons/eraser';

import { PagedItems } from '@/components/batch/PagedItems';
import { showFailures } from '@/components/batch/showFailures';
import { showConfirmation } from '@/components/primitives/dialogs/showConfirmation';
import { showMessageDialog } from '@/components/primitives/dialogs/showMessageDialog';
import { ListRow } from '@/components/primitives/ListRow';
import { RowGroup } from '@/components/primitives/RowGroup';
import { parseManifestName } from '@/services/backup/manifestFiles';
import {
  planPrune,
  pruneBackups,
  type LostFile,
  type PrunePlan,
} from '@/services/backup/pruneBackups';
import type { Services } from '@/services/Services';
import { showToast } from '@/store/toastStore';
import { formatCount, formatDateTime } from '@/utils/format';

import { formatManifestPath } from './manifestPaths';

function renderLostFiles(lostFiles: LostFile[]) {
  return (
    <RowGroup>
      {lostFiles.map(({ path, hasOtherVersion }) => (
        <ListRow
          key={path}
          title={formatManifestPath(path)}
          subtitle={hasOtherVersion ? 'Another version stays' : 'No other backup has this file'}
          subtitleTone={hasOtherVersion ? 'muted' : 'error'}
        />
      ))}
    </RowGroup>
  );
}

function confirmPlan({ removedManifestNames, lostFiles }: PrunePlan): Promise<boolean> {
  const scope =
    removedManifestNames.length > 0
      ? `This removes ${formatCount(removedManifestNames.length, 'older backup')} and keeps the latest.`
      : 'This finishes a removal that was interrupted.';
  const consequence =
    lostFiles.length > 0
      ? `${formatCount(lostFiles.length, 'file loses its', 'files lose their')} last copy:`
      : 'No file loses its last copy.';
  return showConfirmation({
    icon: Eraser,
    tone: 'error',
    title: 'Remove old copies?',
    message: `${scope} ${consequence}`,
    confirmLabel: 'Remove',
    children: lostFiles.length > 0 && (
      <PagedItems items={lostFiles} renderItems={renderLostFiles} />
    ),
  });
}

function formatManifestName(name: string): string {
  const summary = parseManifestName(name);
  return summary ? `Backup of ${formatDateTime(summary.createdAt)}` : name;
}

export async function removeOldCopies(services: Services): Promise<void> {
  const result = await planPrune(services);
  if ('unreadableManifests' in result) {
    const shouldRetry = await showFailures({
      title: 'Nothing was removed',
      message:
        'A backup that cannot be read may still need the old copies. Reconnect the drive and retry, or change to a new backup folder.',
      failures: result.unreadableManifests.map(({ item, error }) => ({
        item: { name: formatManifestName(item) },
        error,
      })),
      canRetry: true,
    });
    if (shouldRetry) await removeOldCopies(services);
    return;
  }

  const { plan } = result;
  if (plan.removedManifestNames.length === 0 && plan.removedObjectHashes.length === 0) {
    await showMessageDialog({
      icon: Eraser,
      title: 'No old copies',
      message: 'The latest backup always stays, and so do backups from other phones or installs.',
    });
  } else if (await confirmPlan(plan)) {
    await pruneBackups(services, plan);
    showToast({ message: 'Old copies removed', tone: 'success' });
  }
}
