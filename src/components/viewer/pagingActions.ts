import type { ViewProps } from 'react-native';

import type { ViewerPosition } from '@/services/viewer/ViewerCursor';
import { getDisplayName } from '@/utils/attachmentNames';

export interface PagingProps {
  position: ViewerPosition;
  onMoveToIndex: (index: number) => void;
}

/** A position among the photos of a scope or the pages of a PDF. */
export interface Paging {
  /** The accessible name of the current item. */
  label: string;
  itemName: 'photo' | 'page';
  index: number;
  itemCount: number;
  onMoveToIndex: (index: number) => void;
}

export function getPhotoPaging({ position, onMoveToIndex }: PagingProps): Paging {
  const { file, index, fileCount: itemCount } = position;
  return { label: getDisplayName(file.name), itemName: 'photo', index, itemCount, onMoveToIndex };
}

/** Returns the props that give a screen reader the current item and the equivalent of a swipe. */
export function getPagingActionProps(paging: Paging): ViewProps {
  const { label, itemName, index, itemCount, onMoveToIndex } = paging;
  return {
    accessible: true,
    'aria-label': label,
    accessibilityActions: [
      ...(index < itemCount - 1 ? [{ name: 'next', label: `Next ${itemName}` }] : []),
      ...(index > 0 ? [{ name: 'previous', label: `Previous ${itemName}` }] : []),
    ],
    onAccessibilityAction: ({ nativeEvent }) =>
      onMoveToIndex(index + (nativeEvent.actionName === 'next' ? 1 : -1)),
  };
}
