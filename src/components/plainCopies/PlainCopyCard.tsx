import { router } from 'expo-router';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import File from 'lucide-react-native/icons/file';
import { StyleSheet } from 'react-native';

import { FileThumbnail } from '@/components/files/FileThumbnail';
import { showOptionSheet } from '@/components/primitives/dialogs/showOptionSheet';
import { ListRow } from '@/components/primitives/ListRow';
import { RowGroup } from '@/components/primitives/RowGroup';
import type { PressHandler } from '@/components/primitives/types';
import { SPACING } from '@/constants/layout';
import { useServices } from '@/contexts/ServicesContext';
import { findFile } from '@/database/files/fileLookups';
import { useIndexQuery } from '@/hooks/useIndexQuery';
import type { PlainCopy } from '@/services/fileCryptography/plainCopies';
import { formatByteSize } from '@/utils/format';

import { getPlainCopyActions } from './plainCopyActions';

export function PlainCopyCard({ copy, onDeleted }: { copy: PlainCopy; onDeleted: () => unknown }) {
  const { fileId, name, sizeBytes } = copy;
  const services = useServices();
  const { data: encryptedFile } = useIndexQuery(['plainCopySource', fileId], ({ database }) =>
    findFile(database, fileId),
  );

  async function showActions() {
    const options = getPlainCopyActions(services, [copy], onDeleted).map(
      ({ label, icon, onPress }) => ({
        label,
        icon,
        value: onPress,
      }),
    );
    const runAction = await showOptionSheet<PressHandler>({
      title: name,
      subtitle: 'Plain copy',
      options,
    });
    await runAction?.();
  }

  return (
    <RowGroup style={styles.card}>
      <ListRow
        icon={File}
        iconTone="muted"
        leading={encryptedFile && <FileThumbnail file={encryptedFile} />}
        title={name}
        subtitle={`Not encrypted · ${formatByteSize(sizeBytes)}`}
        numberOfLines={2}
        onPress={() => router.navigate({ pathname: '/plain-copies/[fileId]', params: { fileId } })}
        iconAction={{ icon: EllipsisVertical, label: `Actions for ${name}`, onPress: showActions }}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: SPACING.sm } });
