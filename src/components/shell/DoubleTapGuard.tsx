import { usePathname } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { SIZES } from '@/constants/layout';
import { useOverlayStore } from '@/store/overlayStore';

// Android's longest interval between the taps of a double tap.
const DOUBLE_TAP_TIMEOUT_MS = 300;
const COVER_SIZE = SIZES.touchTarget;

interface Tap {
  left: number;
  top: number;
  /** Identifies the screen or overlay that received the tap. */
  viewKey: string;
}

/**
 * If a tap opens or closes a screen or an overlay, this briefly covers the point of that tap.
 * Otherwise the second tap of a double tap would press whichever control is there now.
 */
export function DoubleTapGuard({ children }: { children: ReactNode }) {
  const activeLayerId = useOverlayStore(({ layers }) => layers.at(-1)?.id);
  const viewKey = `${usePathname()} ${activeLayerId}`;
  const [tap, setTap] = useState<Tap | null>(null);
  const isBlocking = tap !== null && tap.viewKey !== viewKey;

  // The timeout restarts with `isBlocking`, so the first press and the render do not shorten it.
  useEffect(() => {
    if (!tap) return;
    const timeoutId = setTimeout(() => setTap(null), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [tap, isBlocking]);

  function recordTap({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
    const isCovered =
      isBlocking &&
      Math.max(Math.abs(pageX - tap.left), Math.abs(pageY - tap.top)) <= COVER_SIZE / 2;
    if (!isCovered) setTap({ left: pageX, top: pageY, viewKey });
    return false;
  }

  return (
    <View style={styles.container} onStartShouldSetResponderCapture={recordTap}>
      {children}
      {isBlocking && (
        <View collapsable={false} style={[styles.cover, { left: tap.left, top: tap.top }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  cover: {
    position: 'absolute',
    width: COVER_SIZE,
    height: COVER_SIZE,
    margin: -COVER_SIZE / 2,
  },
});
