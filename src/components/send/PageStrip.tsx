import { useState } from 'react';
import { FlatList, View } from 'react-native';

import { FileThumbnail } from '@/components/files/FileThumbnail';
import { SectionHeader } from '@/components/primitives/SectionHeader';
import { Text } from '@/components/primitives/Text';
import { RADII, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { getDisplayName } from '@/utils/attachmentNames';

import { PageOrderEditor, type PageOrderProps } from './PageOrderEditor';

const THUMBNAIL_SIZE = 76;

/** The pages of a PDF in their order, with the button that changes it. */
export function PageStrip({ pages, onChange }: PageOrderProps) {
  const styles = useStyles();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <SectionHeader
        title="Page order"
        action={{ label: 'Reorder', onPress: () => setIsEditing(true) }}
      />
      <FlatList
        horizontal
        data={pages}
        keyExtractor={({ id }) => id}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        renderItem={({ item, index }) => (
          <View
            accessible
            role="img"
            aria-label={`Page ${index + 1}, ${getDisplayName(item.name)}`}
            style={styles.page}
          >
            <FileThumbnail file={item} size={THUMBNAIL_SIZE} />
            <Text variant="smallLabel" tone="onPrimary" style={styles.pageNumber}>
              {index + 1}
            </Text>
          </View>
        )}
      />
      {isEditing && (
        <PageOrderEditor pages={pages} onChange={onChange} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { marginEnd: SPACING.sm },
  pageNumber: {
    position: 'absolute',
    start: SPACING.xs,
    bottom: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.full,
    backgroundColor: colors.imageOverlay,
  },
}));
