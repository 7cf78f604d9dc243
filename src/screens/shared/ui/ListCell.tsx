import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * Drops a layout event that arrives after its cell has unmounted. FlashList 2.0 throws "index out of
 * bounds" for one whose row is no longer in the data.
 */
export function ListCell({ onLayout, ...props }: ViewProps): ReactElement {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => onLayoutRef.current?.(event)} />;
}
