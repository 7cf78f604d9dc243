import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useContext, type ReactElement, type RefAttributes } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, space } from '../../../theme';
import { FormScrollView, useKeyboardHeight } from './FormScrollView';

type PageProps = Omit<ScrollViewProps, 'contentContainerStyle'>;

/** Keeps the end of the content above the keyboard and, if no tab bar does, the home bar. */
function useBottomPadding(keyboardHeight = 0): number {
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  return space.xl + Math.max(keyboardHeight, hasTabBar ? 0 : bottom);
}

/** A scrolling page of sections. */
export function Screen(props: PageProps): ReactElement {
  const paddingBottom = useBottomPadding(useKeyboardHeight());
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[styles.page, { paddingBottom }]}
    />
  );
}

/** A `Screen` with text fields, which it scrolls above the keyboard. It costs more to mount. */
export function FormScreen(props: PageProps): ReactElement {
  const paddingBottom = useBottomPadding();
  return <FormScrollView {...props} contentContainerStyle={[styles.page, { paddingBottom }]} />;
}

/** A page that is one long list. Rows run from edge to edge and bring their own padding. */
export function ListScreen<Item>(
  props: Omit<FlashListProps<Item>, 'contentContainerStyle'> & RefAttributes<FlashListRef<Item>>,
): ReactElement {
  const paddingBottom = useBottomPadding(useKeyboardHeight());
  return (
    <View style={styles.list}>
      <FlashList
        keyboardShouldPersistTaps="handled"
        // A new order or filter must not scroll to wherever the top row went.
        maintainVisibleContentPosition={{ disabled: true }}
        {...props}
        contentContainerStyle={{ paddingBottom }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    ...column,
    flexGrow: 1,
    gap: space.xl,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
  },
  list: { ...column, flex: 1 },
});
