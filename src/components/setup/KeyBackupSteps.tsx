import { IconTile } from '@/components/primitives/IconTile';
import { ListRow } from '@/components/primitives/ListRow';
import { RowGroup } from '@/components/primitives/RowGroup';

// The quoted labels are those of OpenKeychain 6.0.4.
const BACKUP_STEPS = [
  { title: 'Open “Backup/Restore”', subtitle: 'It is in OpenKeychain’s menu' },
  { title: 'Tap “Full backup (encrypted)”', subtitle: 'Write the backup code on paper' },
  { title: 'Keep the backup off this phone', subtitle: 'On a computer or a USB drive' },
];

export function KeyBackupSteps() {
  return (
    <RowGroup>
      {BACKUP_STEPS.map((step, index) => (
        <ListRow key={step.title} {...step} leading={<IconTile initial={String(index + 1)} />} />
      ))}
    </RowGroup>
  );
}
