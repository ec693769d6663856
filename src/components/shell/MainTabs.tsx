import { router, usePathname } from 'expo-router';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import House from 'lucide-react-native/icons/house';
import Settings from 'lucide-react-native/icons/settings';

import { TabBar } from '@/components/primitives/TabBar';
import { useCurrentLocation } from '@/hooks/locations/useCurrentLocation';
import { useSelectionStore } from '@/store/selectionStore';

/** Each `key` is the name of a route in the `(tabs)` group. */
const TABS = [
  { key: '(home)', label: 'Home', icon: House },
  { key: 'settings', label: 'Settings', icon: Settings },
];
const DIRECTORY_PATHNAME = /^\/directory\/(.+)$/;

function MainTabBar({ state, navigation }: BottomTabBarProps) {
  const isSelecting = useSelectionStore(({ isActive }) => isActive);
  const location = useCurrentLocation();
  // Not from the global parameters, which can keep `id` after its screen has closed.
  const directoryId = DIRECTORY_PATHNAME.exec(usePathname())?.[1] ?? location;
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
  return (
    <Tabs tabBar={(props) => <MainTabBar {...props} />} screenOptions={{ headerShown: false }}>
      {TABS.map(({ key }) => (
        <Tabs.Screen key={key} name={key} />
      ))}
    </Tabs>
  );
}
