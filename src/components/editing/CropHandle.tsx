import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { RADII, SIZES } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { moveCropEdges, type CropBounds, type CropEdge } from '@/services/editing/photoEdit';
import type { ImageSize } from '@/types/imaging';

/** How far the touch target of a handle extends beyond the image. */
export const HANDLE_INSET = SIZES.touchTarget / 2;

const GRIP_SIZES = { corner: 20, length: 28, thickness: 10 };
const STEP_LENGTH = 12;
const HORIZONTAL_ACTIONS = [
  { name: 'moveLeft', label: 'Move left', translationX: -STEP_LENGTH, translationY: 0 },
  { name: 'moveRight', label: 'Move right', translationX: STEP_LENGTH, translationY: 0 },
];
const VERTICAL_ACTIONS = [
  { name: 'moveUp', label: 'Move up', translationX: 0, translationY: -STEP_LENGTH },
  { name: 'moveDown', label: 'Move down', translationX: 0, translationY: STEP_LENGTH },
];

export interface CropProps {
  crop: CropBounds;
  /** The displayed size of the rotated image. */
  imageSize: ImageSize;
  /** Called once, when a drag or an accessibility action ends. */
  onChange: (crop: CropBounds) => void;
}

interface CropHandleProps extends CropProps {
  label: string;
  /** One for an edge, two for a corner, four for the whole frame. */
  edges: readonly CropEdge[];
  /** Follows a drag on the UI thread. */
  liveCrop: SharedValue<CropBounds>;
}

export function CropHandle({ label, edges, crop, liveCrop, imageSize, onChange }: CropHandleProps) {
  const styles = useStyles();
  const xEdge = edges.find((edge) => edge === 'left' || edge === 'right');
  const yEdge = edges.find((edge) => edge === 'top' || edge === 'bottom');
  const isFrame = edges.length > 2;
  const actions = [...(xEdge ? HORIZONTAL_ACTIONS : []), ...(yEdge ? VERTICAL_ACTIONS : [])];

  const panGesture = Gesture.Pan()
    .minDistance(0)
    .onUpdate(({ translationX, translationY }) => {
      liveCrop.set(moveCropEdges(crop, { edges, imageSize, translationX, translationY }));
    })
    .onEnd(() => scheduleOnRN(onChange, liveCrop.get()));

  const positionStyle = useAnimatedStyle(() => {
    const bounds = liveCrop.get();
    const { left, top, right, bottom } = bounds;
    const inset = isFrame ? HANDLE_INSET : 0;
    return {
      left: inset + (xEdge ? bounds[xEdge] : (left + right) / 2) * imageSize.width,
      top: inset + (yEdge ? bounds[yEdge] : (top + bottom) / 2) * imageSize.height,
      width: isFrame ? (right - left) * imageSize.width : SIZES.touchTarget,
      height: isFrame ? (bottom - top) * imageSize.height : SIZES.touchTarget,
    };
  });

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const action = actions.find(({ name }) => name === nativeEvent.actionName);
    if (action) onChange(moveCropEdges(crop, { ...action, edges, imageSize }));
  }

  return (
    <GestureDetector gesture={panGesture}>
      <Animated.View
        accessible
        aria-label={label}
        aria-valuetext={edges.map((edge) => `${edge} ${Math.round(crop[edge] * 100)}%`).join(', ')}
        accessibilityActions={actions}
        onAccessibilityAction={handleAccessibilityAction}
        style={[styles.target, isFrame && styles.frame, positionStyle]}
      >
        {!isFrame && (
          <View style={[styles.grip, !xEdge && styles.wideGrip, !yEdge && styles.tallGrip]} />
        )}
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  frame: { borderWidth: SIZES.border, borderColor: colors.text },
  grip: {
    width: GRIP_SIZES.corner,
    height: GRIP_SIZES.corner,
    borderRadius: RADII.full,
    borderWidth: SIZES.thickBorder,
    borderColor: colors.text,
    backgroundColor: colors.primary,
  },
  wideGrip: { width: GRIP_SIZES.length, height: GRIP_SIZES.thickness },
  tallGrip: { width: GRIP_SIZES.thickness, height: GRIP_SIZES.length },
}));
