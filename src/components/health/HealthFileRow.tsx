import X from 'lucide-react-native/icons/x';

import { FileThumbnail } from '@/components/files/FileThumbnail';
import { openFile } from '@/components/files/openFile';
import { ListRow } from '@/components/primitives/ListRow';
import { Text } from '@/components/primitives/Text';
import { SIGNATURE_DESCRIPTIONS } from '@/components/viewer/signatureDescription';
import { ERROR_MESSAGES } from '@/constants/errorMessages';
import { useServices } from '@/contexts/ServicesContext';
import type { HealthEntry, HealthGroup } from '@/types/health';
import { getDisplayName } from '@/utils/attachmentNames';
import { formatDate } from '@/utils/format';
import { getSignerName } from '@/utils/keyNames';

import { GROUP_DESCRIPTIONS, isRepairableGroup } from './groupDescriptions';
import { confirmDismissal } from './repairActions';

interface HealthFileRowProps {
  file: HealthEntry;
  group: HealthGroup;
}

function getCaption({ file, group }: HealthFileRowProps): string {
  const directoryName = file.trashedAt === null ? file.directoryName : 'Trash';
  const backupStatus = file.isRepairable ? 'Good copy in backup' : 'No good copy';
  const date = formatDate(file.capturedAt ?? file.modifiedAt);
  return `${directoryName} · ${isRepairableGroup(group) ? backupStatus : date}`;
}

function getCause({ file, group }: HealthFileRowProps): string | null {
  const { errorCode, signerKeyId, sigStatus } = file;
  if (errorCode) return ERROR_MESSAGES[errorCode];
  if (group === 'signerWarning') return SIGNATURE_DESCRIPTIONS[sigStatus].title;
  if (group !== 'unknownSigner' || signerKeyId === null) return null;
  return `Signed by ${getSignerName(signerKeyId, null)}`;
}

export function HealthFileRow(props: HealthFileRowProps) {
  const services = useServices();
  const { file, group } = props;
  const name = getDisplayName(file.name);
  const cause = getCause(props);
  const isMissing = group === 'missing';
  const dismissAction = {
    icon: X,
    label: `Stop listing ${name}`,
    onPress: () => confirmDismissal(services, file),
  };

  return (
    <ListRow
      leading={<FileThumbnail file={file} />}
      title={name}
      subtitle={getCaption(props)}
      numberOfLines={2}
      onPress={isMissing || file.trashedAt !== null ? undefined : () => openFile(file)}
      iconAction={isMissing ? dismissAction : undefined}
    >
      {cause !== null && (
        <Text variant="caption" tone={GROUP_DESCRIPTIONS[group].tone}>
          {cause}
        </Text>
      )}
    </ListRow>
  );
}
