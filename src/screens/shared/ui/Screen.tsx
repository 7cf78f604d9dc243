import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, space } from '../../../theme';
import { BatchedList, type BatchedListProps } from './BatchedList';
import { DeferredMount } from './DeferredMount';
import { FormScrollView, useKeyboardHeight } from './FormScrollView';
import { PageContent } from './PageContent';

type PageProps = Omit<ScrollViewProps, 'contentContainerStyle' | 'stickyHeaderIndices'>;

/** Keeps the end of the content above the keyboard and, if no tab bar does, the home bar. */
function useBottomPadding(keyboardHeight = 0): number {
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  return space.xl + Math.max(keyboardHeight, hasTabBar ? 0 : bottom);
}

/**
 * A scrolling page of sections. They unmount while the screen is deep in the stack, so state that
 * must last belongs above this component.
 */
export function Screen({ children, ...props }: PageProps): ReactElement {
  const paddingBottom = useBottomPadding(useKeyboardHeight());
  return (
    <ScrollView keyboardShouldPersistTaps="handled" {...props} contentContainerStyle={styles.fill}>
      <PageContent style={[styles.page, { paddingBottom }]}>{children}</PageContent>
    </ScrollView>
  );
}

/** A page with sticky sections. They must be the scroll view's own children, so none is deferred. */
export function StickyHeaderScreen(
  props: PageProps & { stickyHeaderIndices: number[] },
): ReactElement {
  const paddingBottom = useBottomPadding();
  return (
    <ScrollView {...props} contentContainerStyle={[styles.page, styles.fill, { paddingBottom }]} />
  );
}

/** A `Screen` with text fields, which it scrolls above the keyboard. It costs more to mount. */
export function FormScreen({ children, ...props }: PageProps): ReactElement {
  const paddingBottom = useBottomPadding();
  return (
    <FormScrollView
      {...props}
      contentContainerStyle={[styles.page, styles.fill, { paddingBottom }]}
    >
      <DeferredMount>{children}</DeferredMount>
    </FormScrollView>
  );
}

/** A page that is one long list. Rows run from edge to edge and bring their own padding. */
export function ListScreen<Item>(
  props: Omit<BatchedListProps<Item>, 'contentContainerStyle'>,
): ReactElement {
  const paddingBottom = useBottomPadding(useKeyboardHeight());
  return (
    <View style={styles.list}>
      <DeferredMount>
        <BatchedList {...props} contentContainerStyle={{ paddingBottom }} />
      </DeferredMount>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  page: {
    ...column,
    gap: space.xl,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
  },
  list: { ...column, flex: 1 },
});
