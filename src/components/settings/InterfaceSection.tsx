import MessageSquare from 'lucide-react-native/icons/message-square';
import Moon from 'lucide-react-native/icons/moon';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Palette from 'lucide-react-native/icons/palette';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Vibrate from 'lucide-react-native/icons/vibrate';

import { showOptionSheet } from '@/components/primitives/dialogs/showOptionSheet';
import { ListRow } from '@/components/primitives/ListRow';
import { SwitchRow } from '@/components/primitives/SwitchRow';
import { useSetting } from '@/hooks/useSetting';

import { SettingsSection } from './SettingsSection';

const THEME_OPTIONS = [
  { value: 'system', label: 'System', icon: SunMoon },
  { value: 'light', label: 'Light', icon: Sun },
  { value: 'dark', label: 'Dark', icon: Moon },
  { value: 'black', label: 'True black', icon: MoonStar },
] as const;

export function InterfaceSection() {
  const [theme, setTheme] = useSetting('theme');
  const [toasts, setToasts] = useSetting('toasts');
  const [vibrate, setVibrate] = useSetting('vibrate');

  async function changeTheme() {
    const pickedTheme = await showOptionSheet({
      title: 'Theme',
      options: THEME_OPTIONS,
      selectedValue: theme,
    });
    if (pickedTheme) await setTheme(pickedTheme);
  }

  return (
    <SettingsSection title="Look and feedback">
      <ListRow
        icon={Palette}
        title="Theme"
        subtitle={THEME_OPTIONS.find(({ value }) => value === theme)?.label}
        onPress={changeTheme}
      />
      <SwitchRow
        icon={MessageSquare}
        title="Toasts"
        subtitle="Status messages; errors always show"
        value={toasts}
        onChange={setToasts}
      />
      <SwitchRow
        icon={Vibrate}
        title="Vibration"
        subtitle="When a photo has been encrypted"
        value={vibrate}
        onChange={setVibrate}
      />
    </SettingsSection>
  );
}
