import { useLocalSearchParams } from 'expo-router';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useWindowDimensions } from 'react-native';

import type { FileAction } from '@/components/files/actions/FileAction';
import { FILE_ACTIONS } from '@/components/files/actions/fileActions';
import { showActionSheet } from '@/components/files/actions/showActionSheet';
import { ListControls } from '@/components/files/list/ListControls';
import { switchLocation } from '@/components/locations/switchLocation';
import { IconButton } from '@/components/primitives/IconButton';
import { LargeHeader } from '@/components/primitives/LargeHeader';
import { ScreenHeader } from '@/components/primitives/ScreenHeader';
import { LOCATION_NAMES } from '@/constants/locations';
import { useServices } from '@/contexts/ServicesContext';
import { findDirectory } from '@/database/directories';
import { useIsLockEnabled } from '@/hooks/lock/useIsLockEnabled';
import type { ListSearch } from '@/hooks/search/useListSearch';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import type { DirectoryEntry } from '@/types/files';
import { formatCount } from '@/utils/format';
import { selectDirectory } from '@/utils/selection';

import { showAddMenu } from './showAddMenu';

// Below this width, four buttons would leave room for about eight letters of the title.
const MIN_FULL_HEADER_WIDTH = 400;

interface DirectoryHeaderProps {
  directory: DirectoryEntry;
  fileCount: number;
  isEmpty: boolean;
  search: ListSearch;
}

export function DirectoryHeader({ directory, fileCount, isEmpty, search }: DirectoryHeaderProps) {
  const services = useServices();
  const closeScreen = useCloseScreen();
  const isRoot = directory.parentId === null;
  // A root that was opened from a search result or a favorite has a Back button like any directory.
  const isHome = useLocalSearchParams().id !== directory.id && isRoot;
  const hasLockButton = useIsLockEnabled() && isHome;
  const isNarrow = useWindowDimensions().width < MIN_FULL_HEADER_WIDTH;

  const findAction: FileAction = {
    label: 'Find in this folder',
    icon: Search,
    isAvailable: () => !isEmpty,
    async runAction() {
      search.toggleSearch();
      return true;
    },
  };

  async function showDirectoryActions() {
    const actionSet = { ...FILE_ACTIONS, rowActions: [findAction, ...FILE_ACTIONS.rowActions] };
    await showActionSheet(services, selectDirectory(directory), actionSet);
    if (!(await findDirectory(services.database, directory.id))) closeScreen();
  }

  const actions = (
    <>
      {hasLockButton && (
        <IconButton
          icon={LockKeyhole}
          label="Lock Sealfolio"
          onPress={() => services.appLock.lockApp()}
        />
      )}
      {!isEmpty && <ListControls isCompact={isNarrow && (!isHome || hasLockButton)} />}
      <IconButton icon={Plus} label="Add" onPress={() => showAddMenu(services, directory.id)} />
    </>
  );

  if (isHome) {
    const label = LOCATION_NAMES[directory.location];
    const selector = {
      label,
      accessibilityLabel: `${label}, change location`,
      onPress: () => switchLocation(services),
    };
    return <LargeHeader title="Sealfolio" selector={selector} actions={actions} />;
  }
  return (
    <ScreenHeader
      title={directory.name}
      subtitle={formatCount(fileCount, 'file')}
      onBack={closeScreen}
      actions={
        <>
          {actions}
          {search.isOpen && (
            <IconButton icon={SearchX} label="Close search" onPress={search.toggleSearch} />
          )}
          {!isRoot && !search.isOpen && (
            <IconButton icon={EllipsisVertical} label="More" onPress={showDirectoryActions} />
          )}
        </>
      }
    />
  );
}
