import Folder from 'lucide-react-native/icons/folder';
import { View } from 'react-native';

import { NOTE_BADGE } from '@/components/files/fileBadges';
import { openDirectory } from '@/components/files/openFile';
import { Card } from '@/components/primitives/Card';
import { IconTile } from '@/components/primitives/IconTile';
import { RADII, SIZES, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import type { DirectorySummary } from '@/types/files';
import { formatCount } from '@/utils/format';

import { BadgeRow } from './BadgeRow';
import { EntryText } from './EntryText';
import { CELL_MARGIN } from './listItems';
import { SelectableEntry } from './SelectableEntry';
import { SelectionMark } from './SelectionMark';

interface DirectoryCardProps {
  directory: DirectorySummary;
  isSelecting: boolean;
}

export function DirectoryCard({ directory, isSelecting }: DirectoryCardProps) {
  const styles = useStyles();
  const caption = formatCount(directory.fileCount, 'file');
  const badges = directory.hasNote ? [NOTE_BADGE] : [];
  return (
    <SelectableEntry
      id={directory.id}
      label={[directory.name, 'Folder', caption, ...badges.map(({ label }) => label)].join(', ')}
      isSelecting={isSelecting}
      onOpen={() => openDirectory(directory.id)}
      style={styles.target}
    >
      {(isSelected) => (
        <Card style={[styles.card, isSelected && styles.selected]}>
          {isSelecting ? (
            <View style={styles.mark}>
              <SelectionMark isSelected={isSelected} />
            </View>
          ) : (
            <IconTile icon={Folder} />
          )}
          <EntryText name={directory.name} caption={caption} />
          <BadgeRow badges={badges} size="xs" />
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
    paddingVertical: 10,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  mark: {
    width: SIZES.iconTile,
    height: SIZES.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
