import { replaceEqualDeep } from '@tanstack/react-query';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FileActionSet } from '@/components/files/actions/FileActionSet';
import { showActionSheet } from '@/components/files/actions/showActionSheet';
import { openFile } from '@/components/files/openFile';
import { SectionHeader } from '@/components/primitives/SectionHeader';
import { useServices } from '@/contexts/ServicesContext';
import type { Settings } from '@/services/settings/settingsSchema';
import type { FileScope } from '@/types/files';
import { selectFile } from '@/utils/selection';

import { DirectoryCard } from './DirectoryCard';
import { FileRow } from './FileRow';
import { FileTile } from './FileTile';
import { CELL_MARGIN, type ListItem } from './listItems';

interface ListCellProps {
  item: ListItem;
  scope: FileScope;
  actionSet: FileActionSet;
  layout: Settings['layout'];
  isSelecting: boolean;
}

function ListCellContent({ item, scope, actionSet, layout, isSelecting }: ListCellProps) {
  const services = useServices();
  if (item.type === 'section') {
    return (
      <View style={styles.section}>
        <SectionHeader title={item.title} action={isSelecting ? undefined : item.action} />
      </View>
    );
  }
  if (item.type === 'directory') {
    return <DirectoryCard directory={item.directory} isSelecting={isSelecting} />;
  }

  const { file } = item;
  const props = { file, isSelecting, onOpen: () => openFile(file, scope) };
  if (layout === 'grid') return <FileTile {...props} />;
  return (
    <FileRow
      {...props}
      onShowActions={() => showActionSheet(services, selectFile(file), actionSet)}
    />
  );
}

/** Compares its props by value, because each refetch creates new objects for unchanged rows. */
export const ListCell = memo(
  ListCellContent,
  (previous, next) => replaceEqualDeep(previous, next) === previous,
);

const styles = StyleSheet.create({
  section: { marginHorizontal: CELL_MARGIN },
});
