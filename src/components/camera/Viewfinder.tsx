import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useServices } from '@/contexts/ServicesContext';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useEnterProgress } from '@/hooks/useEnterProgress';
import { useSetting } from '@/hooks/useSetting';
import { getPreviewSize } from '@/services/capture/frameGeometry';
import type { CameraPreviewProps, ImageSize } from '@/types/imaging';

interface ViewfinderProps extends CameraPreviewProps {
  /** Each increase dims the preview for a moment. */
  startedFrameCount: number;
}

function ShutterFeedback() {
  const styles = useStyles();
  const progress = useEnterProgress();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: 1 - progress.get() }));
  return <Animated.View style={[styles.feedback, fadeStyle]} />;
}

/** The live preview at the chosen scale and ratio, centered in the available space. */
export function Viewfinder({ startedFrameCount, ...previewProps }: ViewfinderProps) {
  const styles = useStyles();
  const { camera } = useServices();
  const [aspectRatio] = useSetting('aspectRatio');
  const [previewScale] = useSetting('previewScale');
  const windowSize = useWindowDimensions();
  const [bounds, setBounds] = useState<ImageSize>(windowSize);

  return (
    <View style={styles.area} onLayout={({ nativeEvent }) => setBounds(nativeEvent.layout)}>
      <View
        accessible
        role="img"
        aria-label="Camera preview"
        style={[styles.preview, getPreviewSize(bounds, aspectRatio, previewScale)]}
      >
        <camera.Preview {...previewProps} />
        {startedFrameCount > 0 && <ShutterFeedback key={startedFrameCount} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  area: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  preview: { overflow: 'hidden', backgroundColor: colors.surface },
  feedback: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
}));
