import type { ViewProps } from 'react-native';

import type { ViewerPosition } from '@/services/viewer/ViewerCursor';

export interface PagingProps {
  position: ViewerPosition;
  onMoveToIndex: (index: number) => void;
}

/** Returns the props that give a screen reader the equivalent of a swipe. */
export function getPagingActionProps({ position, onMoveToIndex }: PagingProps): ViewProps {
  return {
    accessibilityActions: [
      ...(position.nextFile ? [{ name: 'next', label: 'Next photo' }] : []),
      ...(position.previousFile ? [{ name: 'previous', label: 'Previous photo' }] : []),
    ],
    onAccessibilityAction: ({ nativeEvent }) =>
      onMoveToIndex(position.index + (nativeEvent.actionName === 'next' ? 1 : -1)),
  };
}
