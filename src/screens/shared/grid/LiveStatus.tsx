import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { ApiFailure } from '../../../services/api/Api';
import type { Live } from '../../../services/grid/useGrid';
import { space, useAppTheme } from '../../../theme';
import { EmptyState } from '../ui/EmptyState';
import { Muted } from '../ui/Muted';
import { Note } from '../ui/Note';

const CAUSES: Record<ApiFailure, string> = {
  unreachable: 'There is no connection to the server.',
  timeout: 'The server took too long to answer.',
  truncated: 'The connection broke before all the figures arrived.',
  grid_not_covered: 'The server has no feed for this grid.',
  grid_not_ready: 'The server has no figures for this grid yet.',
  server_error: 'The server has a problem.',
  invalid_response: 'The server sent figures that this version of the app cannot read.',
  intercepted: 'This network may want you to sign in first.',
};

/** Stands in for live figures while the device has none. */
export function NoLiveData({ live }: { live: Live<unknown> }): ReactElement {
  const { colors } = useAppTheme();
  if (live.isLoading) {
    return (
      <View style={styles.loading}>
        <ActivityIndicator size="large" color={colors.primary} aria-label="Loading live data" />
        <Muted variant="bodyMedium" aria-hidden>
          Loading live data
        </Muted>
      </View>
    );
  }
  return (
    <EmptyState
      icon="transmission-tower-off"
      title="Live data unavailable, try again"
      text={CAUSES[live.failure ?? 'unreachable']}
      action={{ label: 'Retry', onPress: live.refresh }}
    />
  );
}

/** What the reader must know about all the live figures on a screen. */
export function LiveNotes({ live }: { live: Live<unknown> }): ReactElement {
  return (
    <>
      {live.lastRefreshFailed && (
        <Note>
          {live.failure ? CAUSES[live.failure] : 'Trying again.'} These are the last figures
          received.
        </Note>
      )}
      {live.couldNotKeep && (
        <Note>Could not keep these figures for offline use. The device may be full.</Note>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md },
});
