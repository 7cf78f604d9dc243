import { useId, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { createStore, useStore } from 'zustand';
import { perApp } from '../../../services/Services';

/** The ids of the open sheets, the lowest first. */
const useSheetStack = perApp(() => createStore(() => ({ ids: [] as string[] })));

/** Draws every `Sheet` over `children`, and hides `children` from screen readers while one is open. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const hasOpenSheet = useStore(useSheetStack(), ({ ids }) => ids.length > 0);
  return (
    <Portal.Host>
      <View aria-hidden={hasOpenSheet} collapsable={false} style={styles.content}>
        {children}
      </View>
    </Portal.Host>
  );
}

/** Registers the calling sheet while it is mounted. `isCovered` is true while a later one is open. */
export function useSheetLayer(): { isCovered: boolean } {
  const sheetId = useId();
  const stack = useSheetStack();
  useLayoutEffect(() => {
    stack.setState(({ ids }) => ({ ids: [...ids, sheetId] }));
    return () => stack.setState(({ ids }) => ({ ids: ids.filter((id) => id !== sheetId) }));
  }, [sheetId, stack]);
  return { isCovered: useStore(stack, ({ ids }) => ids.slice(0, -1).includes(sheetId)) };
}

const styles = StyleSheet.create({ content: { flex: 1 } });
