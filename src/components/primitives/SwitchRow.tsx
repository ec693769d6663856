import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { DISABLED_OPACITY } from '@/constants/colors';
import { RADII } from '@/constants/layout';
import { DURATIONS_MS } from '@/constants/motion';
import { createThemedStyles } from '@/contexts/ThemeContext';

import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

const TRACK_WIDTH = 48;
const TRACK_PADDING = 3;
const THUMB_SIZE = 22;
const MAX_THUMB_OFFSET = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

interface SwitchRowProps extends Pick<RowContentProps, 'subtitle' | 'icon'> {
  title: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
  isDisabled?: boolean;
}

export function SwitchRow({ value, onChange, isDisabled, ...contentProps }: SwitchRowProps) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? MAX_THUMB_OFFSET : 0, { duration: DURATIONS_MS.fast }) },
    ],
  }));

  return (
    <Touchable
      role="switch"
      label={contentProps.title}
      accessibilityHint={contentProps.subtitle}
      aria-checked={value}
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowContent
        {...contentProps}
        trailing={
          <View
            style={[styles.track, value && styles.checkedTrack, isDisabled && styles.disabledTrack]}
          >
            <Animated.View style={[styles.thumb, value && styles.checkedThumb, thumbStyle]} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Only the track is dimmed, because the subtitle says why the switch is disabled.
  row: { opacity: 1 },
  disabledTrack: { opacity: DISABLED_OPACITY },
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: RADII.full,
    backgroundColor: colors.border,
  },
  checkedTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.full,
    backgroundColor: colors.mutedText,
  },
  checkedThumb: { backgroundColor: colors.onPrimary },
}));
