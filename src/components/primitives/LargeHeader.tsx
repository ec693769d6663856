import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { TYPOGRAPHY } from '@/constants/typography';

import { CompactTouchable } from './CompactTouchable';
import { Icon } from './Icon';
import { Text } from './Text';
import { TitleBlock } from './TitleBlock';
import type { LabeledAction } from './types';

interface LargeHeaderProps {
  title: string;
  subtitle?: string;
  /** A drop-down button below the title, such as the location switcher. */
  selector?: LabeledAction & { accessibilityLabel?: string };
  /** `IconButton` elements. */
  actions?: ReactNode;
}

/** The header of a tab's root screen. */
export function LargeHeader({ title, subtitle, selector, actions }: LargeHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <TitleBlock variant="title" title={title} subtitle={subtitle} />
        {selector && (
          <CompactTouchable
            label={selector.accessibilityLabel ?? selector.label}
            onPress={selector.onPress}
            size={TYPOGRAPHY.action.lineHeight}
            borderRadius={SPACING.xxs}
            style={styles.selector}
            surfaceStyle={styles.selectorSurface}
          >
            <Text variant="action" tone="primary">
              {selector.label}
            </Text>
            <Icon icon={ChevronDown} size="sm" tone="primary" />
          </CompactTouchable>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.screen,
    paddingRight: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  titles: { flex: 1 },
  selector: { alignSelf: 'flex-start' },
  selectorSurface: { gap: SPACING.xs },
});
