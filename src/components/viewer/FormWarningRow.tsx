import EyeOff from 'lucide-react-native/icons/eye-off';

import { ListRow } from '@/components/primitives/ListRow';
import type { PressHandler } from '@/components/primitives/types';

export function FormWarningRow({ onOpenInOtherApp }: { onOpenInOtherApp?: PressHandler }) {
  return (
    <ListRow
      icon={EyeOff}
      iconTone="warning"
      title="Form entries may be missing"
      subtitle={onOpenInOtherApp && 'Tap to see them in another app'}
      onPress={onOpenInOtherApp}
    />
  );
}
