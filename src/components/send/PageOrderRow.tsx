import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { View } from 'react-native';

import { FileThumbnail } from '@/components/files/FileThumbnail';
import { IconButton } from '@/components/primitives/IconButton';
import { RowContent } from '@/components/primitives/RowContent';
import { Touchable } from '@/components/primitives/Touchable';
import { RADII, SIZES, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import type { FileEntry } from '@/types/files';
import { getDisplayName } from '@/utils/attachmentNames';

interface PageOrderRowProps {
  page: FileEntry;
  index: number;
  pageCount: number;
  /** The page that the next press moves. */
  selectedPage: FileEntry | null;
  onPress: () => void;
  onMove: (targetIndex: number) => void;
}

export function PageOrderRow({
  page,
  index,
  pageCount,
  selectedPage,
  onPress,
  onMove,
}: PageOrderRowProps) {
  const styles = useStyles();
  const name = getDisplayName(page.name);
  const title = `Page ${index + 1}`;
  const isSelected = page.id === selectedPage?.id;

  return (
    <View style={[styles.row, isSelected && styles.selectedRow]}>
      <Touchable
        label={`${title}, ${name}`}
        accessibilityHint={
          selectedPage ? 'Moves the chosen page here' : 'Chooses this page to move'
        }
        aria-selected={isSelected}
        onPress={onPress}
        style={styles.content}
      >
        <RowContent
          title={title}
          subtitle={name}
          numberOfLines={1}
          leading={<FileThumbnail file={page} />}
        />
      </Touchable>
      <IconButton
        icon={ArrowUp}
        size="md"
        label={`Move ${name} up`}
        isDisabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        icon={ArrowDown}
        size="md"
        label={`Move ${name} down`}
        isDisabled={index === pageCount - 1}
        onPress={() => onMove(index + 1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.screen,
    marginBottom: SPACING.sm,
    borderWidth: SIZES.border,
    borderRadius: RADII.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  selectedRow: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  content: { flex: 1 },
}));
