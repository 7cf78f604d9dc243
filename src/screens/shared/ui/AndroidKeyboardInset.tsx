import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';

/**
 * Keeps `children` above the keyboard, since Android does not resize an edge-to-edge window for it.
 * On iOS each scroll view uses `automaticallyAdjustKeyboardInsets` instead.
 */
export function AndroidKeyboardInset({ children }: { children: ReactNode }): ReactElement {
  return (
    <KeyboardAvoidingView
      enabled={Platform.OS === 'android'}
      behavior="padding"
      style={styles.fill}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
