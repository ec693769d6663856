import { useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SIZES, SPACING } from '@/constants/layout';
import { TOAST_DURATIONS_MS } from '@/constants/motion';
import { useIsHidden } from '@/contexts/HiddenContext';
import { createThemedStyles, ThemeProvider } from '@/contexts/ThemeContext';
import { useEnterProgress } from '@/hooks/useEnterProgress';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import { dismissToast, isStatusToast, useToastStore, type ToastEntry } from '@/store/toastStore';

import { Button } from './Button';
import { Icon } from './Icon';
import { STATUS_APPEARANCES } from './statusAppearances';
import { Text } from './Text';

/** Toasts are dark with a light border in every theme, so that they stand out from the cards below them. */
export function ToastStack() {
  const styles = useStyles();
  const toasts = useToastStore((state) => state.toasts);
  const { fontScale } = useWindowDimensions();
  // Below the header, whose height follows the font scale, so that its title and buttons stay visible.
  const top = useSafeAreaInsets().top + SIZES.header * Math.max(1, fontScale);

  // The live region stays mounted, because screen readers announce only changes to its content.
  return (
    <View collapsable={false} aria-live="polite" style={[styles.stack, { top }]}>
      <ThemeProvider preference="dark">
        {toasts.map((toast) => (
          <Toast
            key={toast.id}
            toast={toast}
            isFullWidth={toasts.length > 1 || !isStatusToast(toast)}
          />
        ))}
      </ThemeProvider>
    </View>
  );
}

function Toast({ toast, isFullWidth }: { toast: ToastEntry; isFullWidth: boolean }) {
  const { id, message, tone = 'info', action } = toast;
  const styles = useStyles();
  const progress = useEnterProgress();
  const enterStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (progress.get() - 1) * SPACING.lg }],
  }));
  const durationMs = TOAST_DURATIONS_MS[isStatusToast(toast) ? 'status' : 'important'];
  const isAppActive = useIsAppActive();
  // An error or Undo must not expire unseen, below the lock screen or while another app is in front.
  const isPaused = (useIsHidden() || !isAppActive) && !isStatusToast(toast);

  useEffect(() => {
    if (isPaused) return;
    const timer = setTimeout(() => dismissToast(id), durationMs);
    return () => clearTimeout(timer);
  }, [id, durationMs, isPaused]);

  function runAction() {
    dismissToast(id);
    return action?.onPress();
  }

  return (
    <Animated.View
      pointerEvents="box-none"
      style={[styles.toast, isFullWidth && styles.fullWidth, enterStyle]}
    >
      <View style={styles.content}>
        <Icon {...STATUS_APPEARANCES[tone]} />
        <Text variant="menuItem" style={styles.message}>
          {message}
        </Text>
      </View>
      {action && (
        <Button
          isCompact
          variant="text"
          label={action.label}
          onPress={runAction}
          style={styles.action}
        />
      )}
    </Animated.View>
  );
}

// Only the action receives touches, so the content below a toast still scrolls.
const useStyles = createThemedStyles((colors) => ({
  stack: {
    position: 'absolute',
    left: SPACING.screen,
    right: SPACING.screen,
    alignItems: 'center',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    padding: SPACING.xs,
    borderWidth: SIZES.border,
    borderColor: colors.mutedText,
    borderRadius: RADII.card,
    backgroundColor: colors.fill,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  fullWidth: { alignSelf: 'stretch', justifyContent: 'space-between' },
  action: { maxWidth: '36%' },
  content: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1, paddingRight: SPACING.xs },
}));
