import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Tone } from '@/constants/colors';
import { MAX_WIDTHS, RADII, SIZES, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useEnterProgress } from '@/hooks/useEnterProgress';
import { useExclusiveHandler } from '@/hooks/useExclusiveHandler';

import { Button, type ButtonProps } from './Button';
import { IconTile } from './IconTile';
import { OverlayFrame } from './OverlayFrame';
import { Text } from './Text';
import type { PressHandler } from './types';

export interface DialogContent {
  icon?: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string;
  children?: ReactNode;
}

interface DialogProps extends DialogContent {
  /** Main action first. Two actions share a row if they fit, with the main one on the right. */
  actions: readonly ButtonProps[];
  /** Called for Back and for a press on the scrim. Without it, both are ignored. */
  onClose?: PressHandler;
}

/** A dialog that is open while it is mounted. */
export function Dialog({ icon, tone, title, message, children, actions, onClose }: DialogProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const requestClose = useExclusiveHandler(onClose);
  const progress = useEnterProgress();
  const enterStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.95 + 0.05 * progress.get() }],
  }));
  const insetStyle = {
    marginTop: insets.top + SPACING.sm,
    marginBottom: insets.bottom + SPACING.sm,
  };

  return (
    <OverlayFrame
      label={title}
      scrimOpacity={progress}
      scrimLabel="Dismiss dialog"
      onDismiss={requestClose}
      style={styles.container}
    >
      <Animated.View
        role="dialog"
        aria-label={title}
        style={[styles.dialog, insetStyle, enterStyle]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          persistentScrollbar
          contentContainerStyle={styles.content}
        >
          {icon && (
            <View style={styles.icon}>
              <IconTile icon={icon} tone={tone} size="medium" />
            </View>
          )}
          <View style={styles.text}>
            <Text variant="heading" role="heading" align="center">
              {title}
            </Text>
            {message ? (
              <Text tone="muted" align="center">
                {message}
              </Text>
            ) : null}
          </View>
          {children}
        </ScrollView>
        <View style={[styles.actions, actions.length === 2 && styles.actionPair]}>
          {actions.map((action) => (
            <Button key={action.label} {...action} style={styles.action} />
          ))}
        </View>
      </Animated.View>
    </OverlayFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { justifyContent: 'center', paddingHorizontal: SPACING.xl },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_WIDTHS.dialog,
    borderWidth: SIZES.border,
    borderColor: colors.border,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  content: { gap: SPACING.lg, padding: SPACING.xl, paddingBottom: SPACING.sm },
  icon: { alignItems: 'center' },
  text: { gap: SPACING.sm },
  actions: { gap: SPACING.sm, padding: SPACING.xl, paddingTop: SPACING.lg },
  actionPair: { flexDirection: 'row-reverse', flexWrap: 'wrap' },
  action: { flexGrow: 1, minWidth: '45%' },
}));
