import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { View } from 'react-native';

import { getFileBadges, getPlaintextLabel } from '@/components/files/fileBadges';
import { FileThumbnail } from '@/components/files/FileThumbnail';
import { IconButton } from '@/components/primitives/IconButton';
import type { PressHandler } from '@/components/primitives/types';
import { SIZES, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import type { FileEntry, FileScope } from '@/types/files';
import { getDisplayName } from '@/utils/attachmentNames';
import { formatByteSize, formatDate } from '@/utils/format';

import { BadgeRow } from './BadgeRow';
import { EntryText, joinCaption } from './EntryText';
import type { FileTileProps } from './FileTile';
import { CELL_MARGIN } from './listItems';
import { SelectableEntry } from './SelectableEntry';
import { SelectionMark } from './SelectionMark';
import { useFileContext } from './useFileContext';

interface FileRowProps extends FileTileProps {
  onShowActions: PressHandler;
}

function getCaption(file: FileEntry, scope: FileScope, daysLeft: string | null): string {
  const directoryName = scope.type === 'directory' ? null : file.directoryName;
  if (file.sigStatus === 'invalid') {
    return joinCaption(daysLeft ?? directoryName, 'Invalid: changed after it was saved');
  }
  if (scope.filter === 'needsAttention') {
    const plaintextLabel = file.containsPlaintext ? getPlaintextLabel(file) : null;
    const signerLabel = file.sigStatus === 'unknownKey' ? 'Unknown key' : null;
    return joinCaption(directoryName, plaintextLabel, signerLabel);
  }
  const date = daysLeft ? null : formatDate(file.capturedAt ?? file.modifiedAt);
  return joinCaption(daysLeft, directoryName, date, formatByteSize(file.sizeBytes));
}

export function FileRow({ file, scope, onShowActions, ...props }: FileRowProps) {
  const styles = useStyles();
  const { accessibleName, daysLeft } = useFileContext(file, scope);
  const name = getDisplayName(file.name);
  return (
    <View style={styles.row}>
      <SelectableEntry {...props} id={file.id} label={accessibleName}>
        {(isSelected) => (
          <View style={[styles.content, isSelected && styles.selected]}>
            <FileThumbnail file={file} />
            <EntryText
              name={name}
              scope={scope}
              caption={getCaption(file, scope, daysLeft)}
              isError={file.sigStatus === 'invalid'}
            />
            <BadgeRow neutralTone="muted" badges={getFileBadges(file)} size="sm" />
            {props.isSelecting && (
              <View style={styles.mark}>
                <SelectionMark isSelected={isSelected} />
              </View>
            )}
          </View>
        )}
      </SelectableEntry>
      {!props.isSelecting && (
        <IconButton
          icon={EllipsisVertical}
          label={`Actions for ${name}`}
          size="md"
          tone="muted"
          onPress={onShowActions}
          style={styles.actionsButton}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Cancels the padding of the list, so that the ripple spans its width.
  row: { justifyContent: 'center', marginHorizontal: CELL_MARGIN - SPACING.screen },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.screen,
    paddingRight: SIZES.touchTarget + SPACING.xs,
  },
  selected: { backgroundColor: colors.primaryContainer },
  mark: { position: 'absolute', right: SPACING.screen },
  actionsButton: { position: 'absolute', right: SPACING.xs },
}));
