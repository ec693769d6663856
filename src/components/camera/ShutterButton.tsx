import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Touchable } from '@/components/primitives/Touchable';
import { RADII } from '@/constants/layout';
import { useTheme } from '@/contexts/ThemeContext';
import type { BurstProgress } from '@/store/cameraStore';

const DIAMETER = 84;
const CENTER = { cx: DIAMETER / 2, cy: DIAMETER / 2 };
const RING_WIDTH = 5;
const RING = { ...CENTER, r: (DIAMETER - RING_WIDTH) / 2, strokeWidth: RING_WIDTH, fill: 'none' };
const RING_LENGTH = 2 * Math.PI * RING.r;
const DISC_RADIUS = 32;

interface ShutterButtonProps {
  burst: BurstProgress | null;
  isDisabled: boolean;
  onPress: () => void;
}

export function ShutterButton({ burst, isDisabled, onPress }: ShutterButtonProps) {
  const { colors } = useTheme();
  const isBusy = burst !== null;
  return (
    <Touchable
      label="Take photo"
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      onPress={onPress}
      style={styles.button}
    >
      <Svg width={DIAMETER} height={DIAMETER}>
        <Circle {...RING} stroke={colors.mutedText} strokeOpacity={0.4} />
        {burst && (
          <Circle
            {...RING}
            stroke={colors.primaryText}
            strokeDasharray={[(RING_LENGTH * burst.frameNumber) / burst.frameCount, RING_LENGTH]}
          />
        )}
        <Circle {...CENTER} r={DISC_RADIUS} fill={colors.onPrimary} />
      </Svg>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The stroke of an SVG circle starts on the right; the progress starts at the top.
  button: { borderRadius: RADII.full, transform: [{ rotate: '-90deg' }] },
});
