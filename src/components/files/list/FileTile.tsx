import { PixelRatio, StyleSheet, View } from 'react-native';

import { getFileBadges } from '@/components/files/fileBadges';
import { FileThumbnail } from '@/components/files/FileThumbnail';
import { Text } from '@/components/primitives/Text';
import { RADII, SPACING } from '@/constants/layout';
import { TYPOGRAPHY } from '@/constants/typography';
import { createThemedStyles, ThemeProvider } from '@/contexts/ThemeContext';
import type { FileEntry, FileScope } from '@/types/files';
import { getDisplayName } from '@/utils/attachmentNames';

import { BadgeRow } from './BadgeRow';
import { HighlightedText } from './HighlightedText';
import { CELL_MARGIN } from './listItems';
import { SelectableEntry } from './SelectableEntry';
import { SelectionMark } from './SelectionMark';
import { useFileContext } from './useFileContext';

const NAME_LINE_COUNT = 2;
const SELECTED_BORDER_WIDTH = 3;
const BADGE_INSET = 2 * SELECTED_BORDER_WIDTH;

// Without a line break after the date, a photo's name wraps at a hyphen inside its time.
const CAPTURE_DATE_PATTERN = /^(\d{4}-\d\d-\d\d) (?=\d\d-)/;

export interface FileTileProps {
  file: FileEntry;
  scope: FileScope;
  isSelecting: boolean;
  onOpen: () => void;
}

export function FileTile({ file, scope, ...props }: FileTileProps) {
  const styles = useStyles();
  const { accessibleName, context } = useFileContext(file, scope);
  // All tiles have one height, because FlashList overlaps two rows when the tallest cell shrinks.
  const lineCount = NAME_LINE_COUNT + (context === null ? 0 : 1);
  const minHeight = lineCount * TYPOGRAPHY.label.lineHeight * PixelRatio.getFontScale();
  return (
    <SelectableEntry {...props} id={file.id} label={accessibleName} style={styles.tile}>
      {(isSelected) => (
        <>
          <View>
            <FileThumbnail file={file} size="100%" />
            {isSelected && <View style={styles.selectedFrame} />}
            <ThemeProvider preference="media">
              <BadgeRow badges={getFileBadges(file)} size="xs" style={styles.badges} />
            </ThemeProvider>
            {props.isSelecting && <SelectionMark isSelected={isSelected} isOverImage />}
          </View>
          <View style={[styles.text, { minHeight }]}>
            <HighlightedText
              variant="label"
              numberOfLines={NAME_LINE_COUNT}
              text={getDisplayName(file.name).replace(CAPTURE_DATE_PATTERN, '$1\n')}
              scope={scope}
            />
            {context !== null && (
              <Text variant="caption" tone="muted" numberOfLines={1}>
                {context}
              </Text>
            )}
          </View>
        </>
      )}
    </SelectableEntry>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    marginHorizontal: CELL_MARGIN,
    marginBottom: SPACING.sm,
    borderTopLeftRadius: RADII.tile,
    borderTopRightRadius: RADII.tile,
  },
  selectedFrame: {
    ...StyleSheet.absoluteFill,
    borderWidth: SELECTED_BORDER_WIDTH,
    borderColor: colors.primary,
    borderRadius: RADII.tile,
    backgroundColor: colors.selectionOverlay,
  },
  badges: {
    position: 'absolute',
    left: BADGE_INSET,
    bottom: BADGE_INSET,
    paddingHorizontal: BADGE_INSET,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.badge,
    backgroundColor: colors.imageOverlay,
  },
  text: { marginTop: SPACING.xs },
}));
