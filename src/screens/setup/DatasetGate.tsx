import { useEffect, type ReactElement, type ReactNode } from 'react';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { onForeground } from '../../services/clock';
import { useDatasetState } from '../../services/dataset/useDataset';
import { makeStyles, space } from '../../theme';
import { Text } from '../shared/ui/Text';
import { SetupScreen } from './SetupScreen';

/** Keeps the dataset current, and shows its children once there is one. */
export function DatasetGate({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const dataset = useDatasetState((state) => state.local?.dataset);
  const keepCurrent = useDatasetState((state) => state.keepCurrent);

  useEffect(() => {
    void keepCurrent();
    return onForeground(keepCurrent);
  }, [keepCurrent]);

  if (!dataset) return <SetupScreen />;
  return (
    <>
      {dataset.notice !== null && (
        <SafeAreaView edges={['top']} style={styles.notice}>
          <Text variant="labelSmall" style={styles.noticeText}>
            {dataset.notice}
          </Text>
        </SafeAreaView>
      )}
      {/* Measures the insets again, since the notice takes up the top one. */}
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  notice: { backgroundColor: colors.cautionContainer },
  noticeText: { padding: space.xs, textAlign: 'center', color: colors.caution },
}));
