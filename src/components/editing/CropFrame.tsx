import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { createThemedStyles } from '@/contexts/ThemeContext';
import { CROP_EDGES, type CropEdge } from '@/services/editing/photoEdit';

import { CropHandle, HANDLE_INSET, type CropProps } from './CropHandle';

/** In drawing order, so a corner wins where touch targets overlap. */
const HANDLES: { label: string; edges: readonly CropEdge[] }[] = [
  { label: 'Crop area', edges: CROP_EDGES },
  { label: 'Top edge', edges: ['top'] },
  { label: 'Left edge', edges: ['left'] },
  { label: 'Right edge', edges: ['right'] },
  { label: 'Bottom edge', edges: ['bottom'] },
  { label: 'Top left corner', edges: ['top', 'left'] },
  { label: 'Top right corner', edges: ['top', 'right'] },
  { label: 'Bottom left corner', edges: ['bottom', 'left'] },
  { label: 'Bottom right corner', edges: ['bottom', 'right'] },
];

/** Covers an image of `imageSize` that has the same center, and dims what the crop removes. */
export function CropFrame(props: CropProps) {
  const styles = useStyles();
  const { crop, imageSize } = props;
  const { width, height } = imageSize;
  const liveCrop = useSharedValue(crop);

  useEffect(() => liveCrop.set(crop), [liveCrop, crop]);

  const maskStyle = useAnimatedStyle(() => {
    const { left, top, right, bottom } = liveCrop.get();
    return {
      borderLeftWidth: left * width,
      borderTopWidth: top * height,
      borderRightWidth: (1 - right) * width,
      borderBottomWidth: (1 - bottom) * height,
    };
  });

  return (
    <View style={{ width: width + 2 * HANDLE_INSET, height: height + 2 * HANDLE_INSET }}>
      <Animated.View style={[styles.mask, maskStyle]} />
      {HANDLES.map((handle) => (
        <CropHandle key={handle.label} {...handle} {...props} liveCrop={liveCrop} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  mask: { ...StyleSheet.absoluteFill, margin: HANDLE_INSET, borderColor: colors.scrim },
}));
