import Files from 'lucide-react-native/icons/files';
import Folder from 'lucide-react-native/icons/folder';
import { View } from 'react-native';

import { FileThumbnail } from '@/components/files/FileThumbnail';
import { Icon } from '@/components/primitives/Icon';
import { RowContent } from '@/components/primitives/RowContent';
import { Sheet } from '@/components/primitives/Sheet';
import { SheetRow } from '@/components/primitives/SheetRow';
import { Text } from '@/components/primitives/Text';
import { Touchable } from '@/components/primitives/Touchable';
import { RADII, ROW_PADDING, SIZES, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import type { FileSelection } from '@/types/files';
import { getDisplayName } from '@/utils/attachmentNames';
import { formatByteSize, formatCount } from '@/utils/format';
import { countEntries, getSingleDirectory, getSingleFile } from '@/utils/selection';

import type { FileAction } from './FileAction';
import { listSheetActions, type FileActionSet } from './FileActionSet';

interface ActionSheetProps {
  actionSet: FileActionSet;
  selection: FileSelection;
  /** The number of selected entries, where `selection` is only a sample of them. */
  entryCount?: number;
  /** Receives the chosen action, or null if the sheet was dismissed. */
  onClose: (action: FileAction | null) => void;
}

function describeSelection(selection: FileSelection, entryCount: number) {
  const file = getSingleFile(selection);
  if (file) {
    return {
      title: getDisplayName(file.name),
      subtitle: `${file.name} · ${formatByteSize(file.sizeBytes)}`,
      leading: <FileThumbnail file={file} />,
    };
  }
  const directory = getSingleDirectory(selection);
  if (directory) return { title: directory.name, subtitle: 'Folder', icon: Folder };
  return { title: formatCount(entryCount, 'item'), icon: Files };
}

export function ActionSheet({
  actionSet,
  selection,
  entryCount = countEntries(selection),
  onClose,
}: ActionSheetProps) {
  const styles = useStyles();
  const description = describeSelection(selection, entryCount);
  const { quickActions, rowActions } = listSheetActions(actionSet, selection);
  const header = (
    <View style={styles.header}>
      <RowContent {...description} numberOfLines={2} />
    </View>
  );

  return (
    <Sheet title={description.title} header={header} onClose={() => onClose(null)}>
      <View style={styles.quickActions}>
        {quickActions.map((action) => (
          <Touchable
            key={action.label}
            label={action.label}
            onPress={() => onClose(action)}
            style={styles.quickAction}
          >
            <Icon icon={action.icon} size="lg" tone="primary" />
            <Text variant="label" align="center" style={styles.quickActionLabel}>
              {action.label}
            </Text>
          </Touchable>
        ))}
      </View>
      {rowActions.map((action) => (
        <SheetRow
          key={action.label}
          label={action.label}
          icon={action.icon}
          isDestructive={action.isDestructive}
          hasDivider={action.isDestructive}
          onPress={() => onClose(action)}
        />
      ))}
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { marginHorizontal: -ROW_PADDING.horizontal },
  quickActions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  quickAction: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    marginTop: SPACING.xs,
    marginBottom: SPACING.sm,
    paddingVertical: SPACING.md,
    borderRadius: RADII.button,
    backgroundColor: colors.fill,
  },
  quickActionLabel: { minWidth: SIZES.actionLabel, paddingHorizontal: SPACING.xs },
}));
