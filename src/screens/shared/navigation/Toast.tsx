import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { radius, space, TAB_BAR_HEIGHT, TOUCH_TARGET } from '../../../theme';
import { useToastStore, type Toast, type ToastState } from './toastStore';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

/** Shows a short message, with at most one action, in place of the one before. */
export function useToast(): ToastState['showMessage'] {
  return useToastStore().getState().showMessage;
}

/** Shows a toast with Undo. Neither a message nor a sheet removes it. */
export function useUndoToast(): ToastState['offerUndo'] {
  return useToastStore().getState().offerUndo;
}

/** For a screen that makes the current message obsolete. An offer to undo stays. */
export function useClearToastOnMount(): void {
  const store = useToastStore();
  useEffect(() => store.setState({ message: null }), [store]);
}

/** For a sheet: clears the current message, and shows toasts at the top while it is mounted. */
export function useSheetToastPlacement(): void {
  const store = useToastStore();
  useClearToastOnMount();
  useEffect(() => {
    store.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount + 1 }));
    return () => store.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount - 1 }));
  }, [store]);
}

/** Raises toasts by `bottomInset` points, for a bar that stands on the tab bar. */
export function useToastBottomInset(bottomInset: number): void {
  const store = useToastStore();
  useEffect(() => {
    store.setState({ bottomInset });
    return () => store.setState({ bottomInset: 0 });
  }, [store, bottomInset]);
}

export function ToastHost(): ReactElement | null {
  const { message, undoToast, openSheetCount, bottomInset } = useStore(useToastStore());
  const insets = useSafeAreaInsets();
  const toasts = [message, undoToast].filter((toast) => toast !== null);
  if (toasts.length === 0) return null;

  // Undo is nearest the edge in both placements, so that a new message does not move it.
  const placement =
    openSheetCount > 0
      ? [styles.aboveSheet, { top: insets.top }]
      : { bottom: insets.bottom + TAB_BAR_HEIGHT + bottomInset };
  return (
    <View testID="toasts" style={[styles.host, placement]}>
      {toasts.map((toast) => (
        <ToastBar key={toast.id} {...toast} />
      ))}
    </View>
  );
}

function ToastBar({ id, text, action }: Toast): ReactElement {
  const { dismissToast } = useToastStore().getState();
  const announcement = action ? `${text}, ${action.label} available` : text;

  useEffect(() => {
    // Snackbar is a live region, which TalkBack reads and VoiceOver does not.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  return (
    <Snackbar
      visible
      action={action}
      duration={action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS}
      onDismiss={() => dismissToast(id)}
      elevation={0}
      style={styles.toast}
      wrapperStyle={styles.wrapper}
    >
      {text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    paddingVertical: space.xs,
    pointerEvents: 'box-none',
  },
  // One toast fits above a full-height sheet. The padding keeps a second one off its Close button.
  aboveSheet: { flexDirection: 'column-reverse', paddingTop: 0, paddingRight: TOUCH_TARGET },
  wrapper: { position: 'relative', paddingBottom: 0 },
  toast: { marginVertical: space.xs, borderRadius: radius.md },
});
