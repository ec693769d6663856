import { router } from 'expo-router';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import House from 'lucide-react-native/icons/house';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Star from 'lucide-react-native/icons/star';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { TabBar } from '@/components/primitives/TabBar';
import { useOpenDirectoryId } from '@/hooks/directories/useOpenDirectoryId';
import { useTrashExpiry } from '@/hooks/trash/useTrashExpiry';
import { useSelectionStore } from '@/store/selectionStore';

/**
 * Each `key` is the name of a route in the `(tabs)` group. The three groups share `/directory/[id]`,
 * which opens in the current one, or else in the first by alphabet. That must be `(home)`.
 */
const TABS = [
  { key: '(home)', label: 'Home', icon: House },
  { key: '(starred)', label: 'Favorites', icon: Star },
  { key: '(search)', label: 'Search', icon: Search },
  { key: 'trash', label: 'Trash', icon: Trash2 },
  { key: 'settings', label: 'Settings', icon: Settings },
];

function MainTabBar({ state, navigation }: BottomTabBarProps) {
  const isSelecting = useSelectionStore(({ isActive }) => isActive);
  const directoryId = useOpenDirectoryId();
  const activeRoute = state.routes[state.index];
  if (isSelecting || !activeRoute) return null;

  const selectTab = (name: string) => {
    if (name === activeRoute.name) {
      // The stack inside the tab pops to its first screen on this event.
      navigation.emit({ type: 'tabPress', target: activeRoute.key, canPreventDefault: true });
    } else {
      navigation.navigate(name);
    }
  };

  return (
    <TabBar
      tabs={TABS}
      activeKey={activeRoute.name}
      onSelectTab={selectTab}
      onOpenCamera={() => router.navigate({ pathname: '/camera', params: { directoryId } })}
    />
  );
}

export function MainTabs() {
  useTrashExpiry();
  return (
    <Tabs tabBar={(props) => <MainTabBar {...props} />} screenOptions={{ headerShown: false }}>
      {TABS.map(({ key }) => (
        <Tabs.Screen key={key} name={key} />
      ))}
    </Tabs>
  );
}
