import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/layout';

import { Text } from './Text';
import { Touchable } from './Touchable';
import type { LabeledAction } from './types';

interface SectionHeaderProps {
  title: string;
  action?: LabeledAction;
}

/** Includes the space above and below it, so adjacent cards need no margin. */
export function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <Text variant="sectionLabel" tone="muted" role="heading" style={styles.title}>
        {title}
      </Text>
      {action && (
        <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
          <Text variant="action" tone="primary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: SIZES.touchTarget },
  title: { flex: 1, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  action: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    marginRight: -SPACING.sm,
    borderRadius: RADII.button,
  },
});
