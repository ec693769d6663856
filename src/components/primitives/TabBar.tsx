import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import { View } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useBottomSpacing } from '@/hooks/useBottomSpacing';

import { BottomFade } from './BottomFade';
import { IconButton } from './IconButton';
import type { PressHandler } from './types';

const TAB_RADIUS = 18;
const MAX_TAB_WIDTH = 60;

interface TabBarProps<Key extends string> {
  tabs: readonly { key: Key; label: string; icon: LucideIcon }[];
  activeKey: string;
  onSelectTab: (key: Key) => void;
  onOpenCamera: PressHandler;
}

export function TabBar<Key extends string>({
  tabs,
  activeKey,
  onSelectTab,
  onOpenCamera,
}: TabBarProps<Key>) {
  const styles = useStyles();
  const { tabBarOffset, tabBarClearance } = useBottomSpacing();
  return (
    <>
      <BottomFade height={tabBarClearance} />
      <View style={[styles.bar, { bottom: tabBarOffset }]}>
        <View
          role="tablist"
          style={[styles.capsule, { maxWidth: tabs.length * MAX_TAB_WIDTH + SPACING.sm }]}
        >
          {tabs.map(({ key, label, icon }) => {
            const isActive = key === activeKey;
            return (
              <IconButton
                key={key}
                role="tab"
                aria-selected={isActive}
                label={label}
                icon={icon}
                tone={isActive ? 'onPrimary' : 'muted'}
                onPress={() => onSelectTab(key)}
                style={[styles.tab, isActive && styles.activeTab]}
              />
            );
          })}
        </View>
        <IconButton
          label="Open camera"
          icon={Camera}
          size="xl"
          tone="onPrimary"
          onPress={onOpenCamera}
          style={styles.cameraButton}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: 'absolute',
    left: SPACING.screen,
    right: SPACING.screen,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  capsule: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    height: SIZES.tabBar,
    paddingHorizontal: SPACING.sm,
    borderWidth: SIZES.border,
    borderColor: colors.border,
    borderRadius: RADII.full,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  tab: { borderRadius: TAB_RADIUS },
  activeTab: { backgroundColor: colors.primary },
  cameraButton: {
    width: SIZES.tabBar,
    height: SIZES.tabBar,
    backgroundColor: colors.primary,
    boxShadow: `0 8px 20px ${colors.primaryShadow}`,
  },
}));
