import CornerLeftUp from 'lucide-react-native/icons/corner-left-up';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LocationChips } from '@/components/locations/LocationChips';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { ErrorNotice } from '@/components/primitives/ErrorNotice';
import { FullScreenLayer } from '@/components/primitives/FullScreenLayer';
import { IconButton } from '@/components/primitives/IconButton';
import { ListRow } from '@/components/primitives/ListRow';
import { Screen } from '@/components/primitives/Screen';
import { ScreenHeader } from '@/components/primitives/ScreenHeader';
import { SectionHeader } from '@/components/primitives/SectionHeader';
import { Skeleton } from '@/components/primitives/Skeleton';
import { Text } from '@/components/primitives/Text';
import { RADII, SIZES, SPACING } from '@/constants/layout';
import { useServices } from '@/contexts/ServicesContext';
import { useDirectoryLevel } from '@/hooks/directories/useDirectoryLevel';
import type { DirectoryEntry } from '@/types/files';

import { DirectorySearch } from './DirectorySearch';
import { promptNewDirectory } from './promptNewDirectory';
import { SubdirectoryList } from './SubdirectoryList';

export interface DirectoryPickerOptions {
  title: string;
  subtitle?: string;
  confirmLabel: string;
  initialDirectoryId: string;
  /** Directories that are not listed, so that nothing within them can be picked. */
  excludedPaths?: string[];
  /** The directory that already holds the items. It can be browsed but not picked. */
  disabledId?: string;
}

interface DirectoryPickerProps extends DirectoryPickerOptions {
  onClose: (directory: DirectoryEntry | null) => void;
}

export function DirectoryPicker({
  title,
  subtitle,
  confirmLabel,
  initialDirectoryId,
  excludedPaths = [],
  disabledId,
  onClose,
}: DirectoryPickerProps) {
  const services = useServices();
  const [directoryId, setDirectoryId] = useState(initialDirectoryId);
  const [isSearching, setIsSearching] = useState(false);
  const { level, error, reloadLevel } = useDirectoryLevel(directoryId);
  const parentId = level?.directory.parentId;

  const cancelPicker = () => onClose(null);
  const upAction = parentId
    ? { icon: CornerLeftUp, label: 'Up one folder', onPress: () => setDirectoryId(parentId) }
    : undefined;

  async function openNewDirectory() {
    const directory = await promptNewDirectory(services, directoryId);
    if (directory) setDirectoryId(directory.id);
  }

  function openSearchResult(resultId: string) {
    setDirectoryId(resultId);
    setIsSearching(false);
  }

  if (isSearching) {
    const endSearch = () => setIsSearching(false);
    return (
      <FullScreenLayer label={title} onBack={endSearch}>
        <Screen header={<ScreenHeader title={title} subtitle={subtitle} onBack={endSearch} />}>
          <DirectorySearch excludedPaths={excludedPaths} onOpen={openSearchResult} />
        </Screen>
      </FullScreenLayer>
    );
  }

  return (
    <FullScreenLayer label={title} onBack={upAction?.onPress ?? cancelPicker}>
      <Screen
        header={
          <ScreenHeader
            title={title}
            subtitle={subtitle}
            onClose={cancelPicker}
            actions={
              <IconButton
                icon={Search}
                label="Find a folder"
                onPress={() => setIsSearching(true)}
              />
            }
          />
        }
        footer={
          <>
            {directoryId === disabledId && (
              <Text variant="caption" tone="muted" align="center">
                Already in this folder. Choose another one.
              </Text>
            )}
            <Button
              label={confirmLabel}
              isDisabled={!level || directoryId === disabledId}
              onPress={() => onClose(level?.directory ?? null)}
            />
          </>
        }
      >
        <View style={styles.navigation}>
          <LocationChips value={level?.directory.location} onChange={setDirectoryId} />
          {error && <ErrorNotice error={error} onRetry={reloadLevel} />}
          {!level && !error && <Skeleton height={SIZES.row} borderRadius={RADII.card} />}
          {level && (
            <Card isPadded={false}>
              <ListRow
                icon={FolderOpen}
                iconTone="onPrimary"
                title={level.directory.name}
                subtitle={parentId ? `In ${level.pathNames.slice(0, -1).join(' › ')}` : undefined}
                numberOfLines={2}
                iconAction={upAction}
              />
            </Card>
          )}
        </View>
        {level && (
          <>
            <SectionHeader
              title="Folders inside"
              action={{ label: 'New folder', onPress: openNewDirectory }}
            />
            <SubdirectoryList
              directories={level.children}
              excludedPaths={excludedPaths}
              onOpen={setDirectoryId}
            />
          </>
        )}
      </Screen>
    </FullScreenLayer>
  );
}

const styles = StyleSheet.create({ navigation: { gap: SPACING.sm } });
