import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSaved, useSavedActions } from '../../../services/saved/useSaved';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { Spinner } from '../ui/Spinner';

/** Renders `children` once the saved items have been read. */
export function SavedGate({ children }: { children: ReactNode }): ReactNode {
  const status = useSaved((state) => state.status);
  const { open } = useSavedActions();

  if (status === 'open') return children;
  if (status === 'opening') {
    return <Spinner label="Opening saved items" style={styles.fill} />;
  }
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        title="Saved items could not be read"
        text="Nothing has been changed or deleted."
        action={{ label: 'Try again', onPress: open }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
