import FileArchive from 'lucide-react-native/icons/file-archive';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import KeyRound from 'lucide-react-native/icons/key-round';
import Send from 'lucide-react-native/icons/send';

import { ListRow } from '@/components/primitives/ListRow';
import { RowGroup } from '@/components/primitives/RowGroup';
import type { RotationReport } from '@/services/health/rotateOwnerKey';
import { formatCount } from '@/utils/format';

import { UnreadableDirectoriesRow } from './UnreadableDirectoriesRow';

/** Lists what still needs the old key after a rotation. */
export function RotationReportRows({ report }: { report: RotationReport }) {
  const { remainingCount, unreadableDirectoryCount, zipCount } = report;
  return (
    <RowGroup>
      {remainingCount > 0 && (
        <ListRow
          icon={KeyRound}
          iconTone="warning"
          title={formatCount(
            remainingCount,
            'file that was not moved',
            'files that were not moved',
          )}
        />
      )}
      {unreadableDirectoryCount > 0 && (
        <UnreadableDirectoriesRow directoryCount={unreadableDirectoryCount} />
      )}
      {zipCount > 0 && (
        <ListRow
          icon={FileArchive}
          title={`The files inside ${formatCount(zipCount, 'ZIP')}`}
          subtitle="Unzip them to move them too"
        />
      )}
      <ListRow icon={HardDrive} title="Earlier backups" subtitle="Make a new one now" />
      <ListRow icon={Send} title="Files that you sent or copied out" />
    </RowGroup>
  );
}
