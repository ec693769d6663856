import { useLayoutEffect, useRef, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

type CellContainerProps = Pick<ViewProps, 'onLayout' | 'style' | 'children'> & { ref?: Ref<View> };

/**
 * The cell of a `FlashList` whose data can shrink. A layout event can arrive after its cell was
 * unmounted or recycled, and FlashList then throws for the missing index, which closes the app.
 */
export function CellContainer({ ref, onLayout, style, children }: CellContainerProps) {
  const onLayoutRef = useRef(onLayout);

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);

  return (
    <View ref={ref} onLayout={(event) => onLayoutRef.current?.(event)} style={style}>
      {children}
    </View>
  );
}
