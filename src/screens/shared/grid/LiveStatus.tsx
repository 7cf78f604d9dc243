import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ApiFailure } from '../../../services/api/Api';
import type { Live } from '../../../services/grid/useGrid';
import { column, space } from '../../../theme';
import { EmptyState } from '../ui/EmptyState';
import { Muted } from '../ui/Muted';
import { Note } from '../ui/Note';
import { Spinner } from '../ui/Spinner';
import { useAnnouncement } from '../ui/useAnnouncement';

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
  if (live.isLoading) {
    return (
      <View style={styles.loading}>
        <Spinner size="large" label="Loading live data" />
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

function describeProblem({
  response,
  lastRefreshFailed,
  failure,
  couldNotKeep,
}: Live<unknown>): string | null {
  if (response === null) return null;
  if (lastRefreshFailed) return `Refresh failed. ${failure ? CAUSES[failure] : 'Trying again.'}`;
  return couldNotKeep
    ? 'Could not keep these figures for offline use. The device may be full.'
    : null;
}

/**
 * Reports a failed refresh or cache write. Render it after the screen's scroll view, where it is
 * visible at any scroll offset and moves no row when it appears.
 */
export function LiveProblemBar({ live }: { live: Live<unknown> }): ReactElement | null {
  const problem = describeProblem(live);
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  useAnnouncement(problem);
  if (problem === null) return null;
  return (
    <View
      testID="live-problem"
      role="alert"
      style={[styles.bar, !hasTabBar && { marginBottom: bottom }]}
    >
      <Note tone="caution">{problem}</Note>
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md },
  bar: { ...column, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
