import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_WIDTHS, RADII, SIZES, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useBottomSpacing } from '@/hooks/useBottomSpacing';
import { useSheetMotion } from '@/hooks/useSheetMotion';

import { OverlayFrame } from './OverlayFrame';
import { TitleBlock } from './TitleBlock';

const HANDLE_WIDTH = 36;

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
  const topStyle = { marginTop: insets.top + SPACING.xl };
  const bottomStyle = { paddingBottom: contentPadding };

  return (
    <OverlayFrame
      label={title}
      scrimOpacity={progress}
      scrimLabel="Dismiss sheet"
      onDismiss={requestClose}
      style={styles.container}
    >
      <Animated.View
        role="dialog"
        aria-label={title}
        onLayout={measureSheet}
        style={[styles.sheet, topStyle, slideStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={styles.handle} />
            {header ?? <TitleBlock title={title} subtitle={subtitle} />}
          </View>
        </GestureDetector>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          persistentScrollbar
          contentContainerStyle={[styles.content, !footer && bottomStyle]}
        >
          {children}
        </ScrollView>
        {footer ? <View style={[styles.footer, bottomStyle]}>{footer}</View> : null}
      </Animated.View>
    </OverlayFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_WIDTHS.sheet,
    outlineWidth: SIZES.border,
    outlineStyle: 'solid',
    outlineColor: colors.border,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  header: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.sm },
  handle: {
    alignSelf: 'center',
    width: HANDLE_WIDTH,
    height: SIZES.thinTrack,
    marginTop: SPACING.sm,
    marginBottom: SPACING.md,
    borderRadius: RADII.full,
    backgroundColor: colors.border,
  },
  content: { paddingHorizontal: SPACING.screen },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.screen, paddingTop: SPACING.lg },
}));
