import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/layout';

import { BottomBar } from './BottomBar';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { LabeledAction } from './types';

const MAX_ACTION_WIDTH = 112;
/** Five labels fit a 360 dp screen up to this font scale. */
const MAX_FONT_SCALE = 1.3;

interface ActionBarProps {
  actions: readonly (LabeledAction & { icon: LucideIcon; isDisabled?: boolean })[];
}

export function ActionBar({ actions }: ActionBarProps) {
  return (
    <BottomBar role="toolbar" style={styles.bar}>
      {actions.map(({ icon, label, onPress, isDisabled }) => (
        <Touchable
          key={label}
          label={label}
          onPress={onPress}
          isDisabled={isDisabled}
          style={styles.action}
        >
          <Icon icon={icon} size="lg" />

          <Text
            variant="smallLabel"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.label}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    justifyContent: 'center',
    gap: 0,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  action: {
    flexGrow: 1,
    flexShrink: 1,
    maxWidth: MAX_ACTION_WIDTH,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
  label: { minWidth: SIZES.actionLabel },
});
