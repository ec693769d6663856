import Camera from 'lucide-react-native/icons/camera';
import Download from 'lucide-react-native/icons/download';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import { StyleSheet, View } from 'react-native';

import { startRestore } from '@/components/backup/startRestore';
import { promptNewDirectory } from '@/components/directories/promptNewDirectory';
import { Button } from '@/components/primitives/Button';
import { EmptyState } from '@/components/primitives/EmptyState';
import { Text } from '@/components/primitives/Text';
import { copyIn } from '@/components/transfer/copyIn';
import { SPACING } from '@/constants/layout';
import { DEFAULT_LOCATION } from '@/constants/locations';
import { useServices } from '@/contexts/ServicesContext';
import { useIsMaintenanceRunning } from '@/hooks/backup/useMaintenanceTask';

const NO_FILES_MESSAGE = 'No files here yet. Tap the camera to capture.';

export function EmptyDirectory({ directoryId }: { directoryId: string }) {
  const services = useServices();
  const isMaintenanceRunning = useIsMaintenanceRunning();
  const isDefaultRoot = directoryId === DEFAULT_LOCATION;
  const title = isDefaultRoot ? 'Your vault is ready' : 'This folder is empty';
  return (
    <EmptyState icon={Camera} title={title} message={NO_FILES_MESSAGE}>
      <View style={styles.buttons}>
        <Button
          isCompact
          variant="neutral"
          icon={Download}
          label="Copy in"
          onPress={() => copyIn(services, directoryId)}
        />
        <Button
          isCompact
          variant="neutral"
          icon={FolderPlus}
          label="New folder"
          onPress={() => promptNewDirectory(services, directoryId)}
        />
      </View>
      {isDefaultRoot && (
        <Button
          isCompact
          variant="text"
          label="Restore a backup"
          isDisabled={isMaintenanceRunning}
          onPress={() => startRestore(services)}
        />
      )}
    </EmptyState>
  );
}

/** Ends the list of a directory that has only subdirectories. */
export function NoFilesFooter() {
  return (
    <Text tone="muted" align="center" style={styles.footer}>
      {NO_FILES_MESSAGE}
    </Text>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm },
  footer: { padding: SPACING.xl },
});
