import { useLayoutEffect, useRef, type Ref } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

type CellContainerProps = Pick<ViewProps, 'onLayout' | 'style' | 'children'> & { ref?: Ref<View> };

/**
 * The cell of a `FlashList` whose data can shrink. Android can deliver a layout event after its cell
 * has unmounted, and FlashList then throws for the missing index, which closes the app.
 */
export function CellContainer({ ref, onLayout, style, children }: CellContainerProps) {
  const isMountedRef = useRef(false);

  useLayoutEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  function handleLayout(event: LayoutChangeEvent) {
    if (isMountedRef.current) onLayout?.(event);
  }

  return (
    <View ref={ref} onLayout={handleLayout} style={style}>
      {children}
    </View>
  );
}
