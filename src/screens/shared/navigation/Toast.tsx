import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { createStore, useStore } from 'zustand';
import { perApp } from '../../../services/Services';
import { radius, TAB_BAR_HEIGHT } from '../../../theme';

interface ToastAction {
  label: string;
  onPress(): void;
}

type ShowToast = (text: string, action?: ToastAction) => void;

interface Toasts {
  toast: { id: number; text: string; action?: ToastAction } | null;
  show: ShowToast;
  dismiss(id: number): void;
}

const useToasts = perApp(() => {
  let lastId = 0;
  return createStore<Toasts>((set) => ({
    toast: null,
    show: (text, action) => set({ toast: { id: ++lastId, text, action } }),
    // An action may have shown the next toast already.
    dismiss: (id) => set(({ toast }) => ({ toast: toast?.id === id ? null : toast })),
  }));
});

/** Shows a short message, with at most one action, in place of the one before. */
export function useToast(): ShowToast {
  return useToasts().getState().show;
}

/** For a panel that an earlier message would cover. */
export function useClearToastOnMount(): void {
  const toasts = useToasts();
  useEffect(() => toasts.setState({ toast: null }), [toasts]);
}

export function ToastHost(): ReactElement | null {
  const { toast, dismiss } = useStore(useToasts());
  if (!toast) return null;
  return (
    <Snackbar
      key={toast.id}
      visible
      action={toast.action}
      duration={toast.action ? 8000 : 4000}
      onDismiss={() => dismiss(toast.id)}
      elevation={0}
      style={styles.toast}
      wrapperStyle={styles.wrapper}
    >
      {toast.text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  toast: { borderRadius: radius.md },
  wrapper: { bottom: TAB_BAR_HEIGHT, maxWidth: 560, alignSelf: 'center' },
});
