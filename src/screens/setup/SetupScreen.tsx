import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import type { DatasetActivity } from '../../services/dataset/datasetStore';
import { UPDATE_MESSAGES } from '../../services/dataset/updateMessages';
import { useDatasetState } from '../../services/dataset/useDataset';
import { space, tabular } from '../../theme';
import { DownloadProgress } from '../shared/ui/DownloadProgress';
import { EmptyState } from '../shared/ui/EmptyState';
import { Logo } from '../shared/ui/Logo';
import { Muted } from '../shared/ui/Muted';
import { Note } from '../shared/ui/Note';
import { Text } from '../shared/ui/Text';

/** What the app shows until it has a dataset. */
export function SetupScreen(): ReactElement {
  const { activity, wasDamaged, checkNow } = useDatasetState((state) => state);
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.page}>
        {activity.kind === 'failed' ? (
          <EmptyState
            {...UPDATE_MESSAGES[activity.failure]}
            action={{ label: 'Retry', onPress: checkNow }}
          />
        ) : (
          <Welcome activity={activity} />
        )}
        {wasDamaged && (
          <Note tone="caution">
            The plant data on this device was damaged and has to be downloaded again. Your saved
            items are safe.
          </Note>
        )}
      </ScrollView>
    </SafeAreaView>
  );
}

function describeProgress(activity: DatasetActivity): { fraction: number; label: string } {
  if (activity.kind === 'preparing') return { fraction: 1, label: 'Preparing the map…' };
  const fraction = activity.kind === 'downloading' ? activity.fraction : 0;
  return { fraction, label: `Downloading plant data · ${Math.floor(fraction * 100)}%` };
}

function Welcome({ activity }: { activity: DatasetActivity }): ReactElement {
  const { fraction, label } = describeProgress(activity);
  return (
    <View style={styles.welcome}>
      <Logo size={96} />
      {activity.kind !== 'opening' && (
        <>
          <Text variant="headlineLarge" role="heading">
            Wattglobe
          </Text>
          <Muted variant="bodyMedium" style={styles.pitch}>
            The world’s power plants, in one download. After that the map works offline.
          </Muted>
          <DownloadProgress fraction={fraction} />
          <Muted style={tabular}>{label}</Muted>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  page: { flexGrow: 1, width: '100%', maxWidth: 420, alignSelf: 'center', padding: space.lg },
  welcome: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xl,
  },
  pitch: { marginBottom: space.xl, textAlign: 'center' },
});
