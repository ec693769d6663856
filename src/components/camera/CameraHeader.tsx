import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/primitives/IconButton';
import { Text } from '@/components/primitives/Text';
import { Touchable } from '@/components/primitives/Touchable';
import type { PressHandler } from '@/components/primitives/types';
import { RADII, SIZES, SPACING } from '@/constants/layout';
import { useSetting } from '@/hooks/useSetting';
import { ASPECT_RATIOS } from '@/services/settings/settingsSchema';

interface CameraHeaderProps {
  onClose: PressHandler;
  isTorchEnabled: boolean;
  onToggleTorch: PressHandler;
  hasRatioButton: boolean;
  isRatioDisabled: boolean;
  /** Shown in the center. */
  children?: ReactNode;
}

export function CameraHeader({
  onClose,
  isTorchEnabled,
  onToggleTorch,
  hasRatioButton,
  isRatioDisabled,
  children,
}: CameraHeaderProps) {
  const [aspectRatio, setAspectRatio] = useSetting('aspectRatio');
  const nextAspectRatio = ASPECT_RATIOS[ASPECT_RATIOS.indexOf(aspectRatio) + 1] ?? ASPECT_RATIOS[0];

  return (
    <View style={styles.header}>
      <IconButton icon={X} label="Close camera" onPress={onClose} />
      <View style={styles.center}>
        <View style={styles.spacer} />
        {children}
      </View>
      <View style={styles.endButtons}>
        <IconButton
          icon={isTorchEnabled ? Zap : ZapOff}
          tone={isTorchEnabled ? 'warning' : 'default'}
          isFilled={isTorchEnabled}
          role="switch"
          aria-checked={isTorchEnabled}
          label="Flashlight"
          onPress={onToggleTorch}
        />
        {hasRatioButton && (
          <Touchable
            label={`Aspect ratio ${aspectRatio}`}
            isDisabled={isRatioDisabled}
            onPress={() => setAspectRatio(nextAspectRatio)}
            style={styles.ratioButton}
          >
            <Text variant="button">{aspectRatio}</Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', paddingHorizontal: SPACING.sm, paddingBottom: SPACING.md },
  // Balances the second button at the end, unless `children` needs the width.
  spacer: { flexGrow: 1, maxWidth: SIZES.touchTarget },
  endButtons: { flexDirection: 'row' },
  center: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  ratioButton: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
});
