import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useBottomSpacing } from '@/hooks/useBottomSpacing';
import { useSheetMotion } from '@/hooks/useSheetMotion';

import { Portal } from './Portal';
import { Scrim } from './Scrim';
import { Text } from './Text';

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Replaces the visible title and subtitle. `title` remains the accessible name. */
  header?: ReactNode;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  /** Called after Back, a drag down or a press on the scrim. */
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet({ title, subtitle, header, footer, onClose, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { contentPadding } = useBottomSpacing();
  const { progress, slideStyle, dragGesture, measureSheet, requestClose } = useSheetMotion(onClose);
  const insetStyle = { marginTop: insets.top + SPACING.xl, paddingBottom: contentPadding };

  return (
    <Portal onBack={requestClose}>
      <Scrim opacity={progress} label="Dismiss sheet" onPress={requestClose} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.container}
      >
        <Animated.View
          role="dialog"
          aria-label={title}
          onLayout={measureSheet}
          style={[styles.sheet, insetStyle, slideStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              <View style={styles.handle} />
              {header ?? (
                <>
                  <Text variant="heading" role="heading" numberOfLines={2}>
                    {title}
                  </Text>
                  {subtitle ? (
                    <Text variant="caption" tone="muted">
                      {subtitle}
                    </Text>
                  ) : null}
                </>
              )}
            </View>
          </GestureDetector>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 640,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  header: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.xxs },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: 9,
    marginBottom: SPACING.md,
    borderRadius: RADII.full,
    backgroundColor: colors.border,
  },
  content: { paddingHorizontal: SPACING.screen },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.screen, paddingTop: SPACING.lg },
}));
