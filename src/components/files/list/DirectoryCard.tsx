import Folder from 'lucide-react-native/icons/folder';
import { View } from 'react-native';

import { FAVORITE_BADGE, NOTE_BADGE } from '@/components/files/fileBadges';
import { Card } from '@/components/primitives/Card';
import { IconTile } from '@/components/primitives/IconTile';
import { RADII, ROW_PADDING, SIZES, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useDaysLeftLabel } from '@/hooks/files/useDaysLeftLabel';
import type { ListLayout } from '@/hooks/files/useListLayout';
import type { DirectorySummary, FileScope } from '@/types/files';
import { formatCount } from '@/utils/format';

import { BadgeRow } from './BadgeRow';
import { EntryText, joinCaption } from './EntryText';
import { CELL_MARGIN } from './listItems';
import { SelectableEntry } from './SelectableEntry';
import { SelectionMark } from './SelectionMark';

interface DirectoryCardProps {
  directory: DirectorySummary;
  scope: FileScope;
  layout: ListLayout;
  isSelecting: boolean;
  onOpen: () => void;
}

export function DirectoryCard({
  directory,
  scope,
  layout,
  isSelecting,
  onOpen,
}: DirectoryCardProps) {
  const styles = useStyles();
  const daysLeft = useDaysLeftLabel(directory.trashedAt);
  const context = scope.type === 'directory' ? null : (daysLeft ?? directory.parentName);
  const caption = joinCaption(context, formatCount(directory.fileCount, 'file'));
  const badges = [
    ...(directory.hasNote ? [NOTE_BADGE] : []),
    ...(directory.isFavorite ? [FAVORITE_BADGE] : []),
  ];
  return (
    <SelectableEntry
      id={directory.id}
      label={[directory.name, 'Folder', caption, ...badges.map(({ label }) => label)].join(', ')}
      isSelecting={isSelecting}
      onOpen={onOpen}
      style={styles.target}
    >
      {(isSelected) => (
        <Card style={[styles.card, isSelected && styles.selected]}>
          {/* A grid card is too narrow for both the icon and the mark. */}
          {isSelecting && layout === 'grid' ? (
            <View style={styles.mark}>
              <SelectionMark isSelected={isSelected} />
            </View>
          ) : (
            <IconTile icon={Folder} />
          )}
          <EntryText name={directory.name} scope={scope} caption={caption}>
            <BadgeRow badges={badges} size="xs" />
          </EntryText>
          {isSelecting && layout === 'list' && <SelectionMark isSelected={isSelected} />}
        </Card>
      )}
    </SelectableEntry>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { marginHorizontal: CELL_MARGIN, marginBottom: SPACING.sm, borderRadius: RADII.card },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: ROW_PADDING.vertical - SIZES.border,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  mark: {
    width: SIZES.iconTile,
    height: SIZES.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
