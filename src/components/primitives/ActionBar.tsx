import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { RADII, SPACING } from '@/constants/layout';

import { BottomBar } from './BottomBar';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { LabeledAction } from './types';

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
          {/* Five labels fit a 360 dp screen up to this font scale. */}
          <Text variant="smallLabel" align="center" maxFontSizeMultiplier={1.2}>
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
    flex: 1,
    maxWidth: 102,
    alignItems: 'center',
    gap: 5,
    paddingTop: 9,
    paddingBottom: 5,
    borderRadius: RADII.button,
  },
});
