import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Touchable } from '@/components/primitives/Touchable';
import { isEntrySelected, toggleEntry, useSelectionStore } from '@/store/selectionStore';

interface SelectableEntryProps {
  id: string;
  label: string;
  isSelecting: boolean;
  onOpen: () => void;
  style?: StyleProp<ViewStyle>;
  children: (isSelected: boolean) => ReactNode;
}

/** The touch target of a file or directory. It subscribes to its own selected state only. */
export function SelectableEntry({
  id,
  isSelecting,
  onOpen,
  children,
  ...props
}: SelectableEntryProps) {
  const isSelected = useSelectionStore((state) => isSelecting && isEntrySelected(state, id));
  const toggleSelected = () => toggleEntry(id);
  return (
    <Touchable
      {...props}
      aria-selected={isSelecting ? isSelected : undefined}
      onPress={isSelecting ? toggleSelected : onOpen}
      onLongPress={toggleSelected}
    >
      {children(isSelected)}
    </Touchable>
  );
}
