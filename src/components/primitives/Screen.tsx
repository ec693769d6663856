import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/layout';
import { createThemedStyles, useTheme } from '@/contexts/ThemeContext';
import { useBottomSpacing } from '@/hooks/useBottomSpacing';

interface ScreenProps {
  header?: ReactNode;
  /** Padded content pinned above the navigation bar and the keyboard. */
  footer?: ReactNode;
  /** A `BottomBar` or `ActionBar`, which spans the screen and applies the bottom inset itself. */
  bottomBar?: ReactNode;
  isScrollable?: boolean;
  /** Applies the horizontal screen padding to `children`. */
  isPadded?: boolean;
  /**
   * Lets content scroll under the floating tab bar. Without `isScrollable`, the list in `children`
   * must end with `tabBarClearance` from `useBottomSpacing`.
   */
  hasTabBar?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Screen({
  header,
  footer,
  bottomBar,
  isScrollable,
  isPadded = true,
  hasTabBar,
  contentStyle,
  children,
}: ScreenProps) {
  const { isDark } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { contentPadding, tabBarClearance } = useBottomSpacing();

  function getBottomPadding(): number {
    if (footer || bottomBar) return 0;
    if (!hasTabBar) return contentPadding;
    return isScrollable ? tabBarClearance : 0;
  }

  const bodyStyle = [
    isPadded && styles.padded,
    { paddingBottom: getBottomPadding() },
    contentStyle,
  ];

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the navigation bar, whose inset is already part of the padding.
      keyboardVerticalOffset={-insets.bottom}
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {header}
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.scrollContent, bodyStyle]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fixedContent, bodyStyle]}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.padded, styles.footer, { paddingBottom: contentPadding }]}>
          {footer}
        </View>
      ) : null}
      {bottomBar}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  padded: { paddingHorizontal: SPACING.screen },
  scrollContent: { flexGrow: 1 },
  fixedContent: { flex: 1 },
  footer: { gap: SPACING.sm, paddingTop: SPACING.md },
}));
