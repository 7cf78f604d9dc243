import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useContext, type ReactElement, type RefAttributes } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, space } from '../../../theme';

const keyboardProps = {
  automaticallyAdjustKeyboardInsets: true,
  keyboardShouldPersistTaps: 'handled',
} as const;

/** Keeps the end of the content above the home bar, unless the tab bar already does. */
function useBottomPadding(): number {
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  return space.xl + (hasTabBar ? 0 : bottom);
}

/** A scrolling page of sections. */
export function Screen(props: Omit<ScrollViewProps, 'contentContainerStyle'>): ReactElement {
  const paddingBottom = useBottomPadding();
  return (
    <ScrollView
      {...keyboardProps}
      {...props}
      contentContainerStyle={[styles.page, { paddingBottom }]}
    />
  );
}

/** A page that is one long list. Rows run from edge to edge and bring their own padding. */
export function ListScreen<Item>(
  props: Omit<FlashListProps<Item>, 'contentContainerStyle'> & RefAttributes<FlashListRef<Item>>,
): ReactElement {
  const paddingBottom = useBottomPadding();
  return (
    <View style={styles.list}>
      <FlashList
        {...keyboardProps}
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
