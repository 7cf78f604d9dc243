import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { DeferredMount } from './DeferredMount';
import { PageStateContext } from './usePageState';

/** True in a screen that is too deep in the stack to be shown soon. */
export const IsDeepInStackContext = createContext(false);

interface PageContentProps {
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * The content of a scroll view. It mounts without blocking input, and unmounts while its screen is
 * deep in the stack. Its height stays reserved until it has remounted, to keep the scroll offset.
 */
export function PageContent({ style, children }: PageContentProps): ReactElement {
  const isDeepInStack = useContext(IsDeepInStackContext);
  const [pageState] = useState(() => new Map<string, unknown>());
  const [height, setHeight] = useState(0);
  const [isHeightReserved, setIsHeightReserved] = useState(false);
  if (isDeepInStack && !isHeightReserved) setIsHeightReserved(true);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (isHeightReserved && layout.height < height) return;
    setHeight(layout.height);
    setIsHeightReserved(false);
  }

  return (
    <View style={[styles.fill, isHeightReserved && { minHeight: height }]}>
      {!isDeepInStack && (
        <DeferredMount>
          <View style={[style, !isHeightReserved && styles.fill]} onLayout={handleLayout}>
            <PageStateContext value={pageState}>{children}</PageStateContext>
          </View>
        </DeferredMount>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
