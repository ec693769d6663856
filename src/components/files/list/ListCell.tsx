import { replaceEqualDeep } from '@tanstack/react-query';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FileActionSet } from '@/components/files/actions/FileActionSet';
import { showActionSheet } from '@/components/files/actions/showActionSheet';
import { openDirectory, openFile } from '@/components/files/openFile';
import { SectionHeader } from '@/components/primitives/SectionHeader';
import { useServices } from '@/contexts/ServicesContext';
import type { ListLayout } from '@/hooks/files/useListLayout';
import type { FileScope } from '@/types/files';
import { selectDirectory, selectFile } from '@/utils/selection';

import { DirectoryCard } from './DirectoryCard';
import { FileRow } from './FileRow';
import { FileTile } from './FileTile';
import { CELL_MARGIN, type ListItem } from './listItems';

interface ListCellProps {
  item: ListItem;
  scope: FileScope;
  actionSet: FileActionSet;
  layout: ListLayout;
  isSelecting: boolean;
  /** For an unloaded file, the height that its cell had, so that the cells below it do not move. */
  placeholderHeight?: number;
}

function ListCellContent({
  item,
  scope,
  actionSet,
  layout,
  isSelecting,
  placeholderHeight,
}: ListCellProps) {
  const services = useServices();
  if (item.type === 'section') {
    return (
      <View style={styles.section}>
        <SectionHeader title={item.title} action={isSelecting ? undefined : item.action} />
      </View>
    );
  }

  // In the trash only Viewer opens, because the other screens would change what they show.
  const isTrash = scope.type === 'trash';
  if (item.type === 'directory') {
    const { directory } = item;
    const openEntry = () =>
      isTrash
        ? showActionSheet(services, selectDirectory(directory), actionSet)
        : openDirectory(directory.id);
    return (
      <DirectoryCard
        directory={directory}
        scope={scope}
        layout={layout}
        isSelecting={isSelecting}
        onOpen={openEntry}
      />
    );
  }

  const { file } = item;
  if (!file) return <View style={{ height: placeholderHeight }} />;
  const showActions = () => showActionSheet(services, selectFile(file), actionSet);
  const canOpen = !isTrash || file.kind === 'photo' || file.kind === 'document';
  const props = {
    file,
    scope,
    isSelecting,
    onOpen: canOpen ? () => openFile(file, scope) : showActions,
  };
  if (layout === 'list') return <FileRow {...props} onShowActions={showActions} />;
  return <FileTile {...props} />;
}

/** Compares its props by value, because each refetch creates new objects for unchanged rows. */
export const ListCell = memo(
  ListCellContent,
  (previous, next) => replaceEqualDeep(previous, next) === previous,
);

const styles = StyleSheet.create({
  section: { marginHorizontal: CELL_MARGIN },
});
