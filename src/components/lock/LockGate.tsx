import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { HiddenContext } from '@/contexts/HiddenContext';
import { useServices } from '@/contexts/ServicesContext';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useIsLocked } from '@/hooks/lock/useIsLocked';
import { useScreenCaptureBlocking } from '@/hooks/lock/useScreenCaptureBlocking';

import { LockScreen } from './LockScreen';

/**
 * Shows the lock screen instead of `children`. They mount at the first unlock and then stay mounted,
 * so typed text and running work survive a lock.
 */
export function LockGate({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { appLock } = useServices();
  const isLocked = useIsLocked();
  const isCovered = useStore(appLock.state, (state) => state.isCovered) && !isLocked;
  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(!isLocked);
  if (!isLocked && !hasBeenUnlocked) setHasBeenUnlocked(true);
  // On resume Android first shows its snapshot of the window, which only FLAG_SECURE keeps empty.
  useScreenCaptureBlocking({ isForced: isCovered });

  return (
    <View style={styles.fill}>
      <View collapsable={false} style={isLocked ? styles.hidden : styles.fill}>
        <HiddenContext value={isLocked}>{hasBeenUnlocked && children}</HiddenContext>
      </View>
      {isLocked && <LockScreen />}
      {isCovered && <View testID="content-cover" style={styles.cover} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  // Content that is only drawn over would stay reachable by keyboard and screen reader.
  hidden: { display: 'none' },
  // Plain, because it can show for a moment after a passphrase prompt or a picker.
  cover: { ...StyleSheet.absoluteFill, backgroundColor: colors.background },
}));
