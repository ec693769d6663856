import { StyleSheet, View } from 'react-native';

import { getFileBadges } from '@/components/files/fileBadges';
import { Chip } from '@/components/primitives/Chip';
import { Sheet } from '@/components/primitives/Sheet';
import { SPACING } from '@/constants/layout';
import type { FileEntry } from '@/types/files';
import { getDisplayName } from '@/utils/attachmentNames';

import { FileDetails } from './FileDetails';

export function InfoSheet({ file, onClose }: { file: FileEntry; onClose: () => void }) {
  return (
    <Sheet title={getDisplayName(file.name)} onClose={onClose}>
      <View style={styles.badges}>
        {getFileBadges(file).map((badge) => (
          <Chip key={badge.label} {...badge} />
        ))}
      </View>
      <FileDetails file={file} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.lg,
  },
});
