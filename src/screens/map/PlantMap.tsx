import { useMemo, useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { markersFor } from '../../../domain/map/cluster';
import type { Viewport } from '../../../domain/map/markers';
import type { Insets } from '../../../map-page/protocol';
import { useDataset } from '../../services/dataset/useDataset';
import { useMapPalette } from '../../services/map/useMapPalette';
import { useServices } from '../../services/Services';
import { makeStyles } from '../../theme';
import { EmptyState } from '../shared/ui/EmptyState';
import { useMapFilter } from './useFiltered';
import type { MapFocus } from './useMapFocus';

/** The filtered plants on the map, or a notice where the map cannot be drawn. */
export function PlantMap({ focus, insets }: { focus: MapFocus; insets: Insets }): ReactElement {
  const styles = useStyles();
  const { MapView, logger } = useServices();
  const palette = useMapPalette();
  const dataset = useDataset();
  const filter = useMapFilter();
  const [phase, setPhase] = useState<'loading' | 'ready' | 'failed'>('loading');
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const selectedRow = focus.selected?.row;
  const markers = useMemo(
    () => (viewport ? markersFor(dataset, filter, viewport, selectedRow) : []),
    [dataset, filter, viewport, selectedRow],
  );

  if (phase === 'failed') {
    return (
      <View role="alert" style={{ flex: 1, paddingTop: insets.top, paddingBottom: insets.bottom }}>
        <EmptyState
          icon="map-marker-off-outline"
          title="The map could not be shown"
          text="Search, filters and the table still work."
          action={{ label: 'Try again', onPress: () => setPhase('loading') }}
        />
      </View>
    );
  }

  return (
    <View style={styles.sea}>
      <MapView
        label="Map of power plants"
        markers={markers}
        palette={palette}
        target={focus.target}
        selection={focus.selected}
        insets={insets}
        onMarkerPress={({ row }) => focus.select(row)}
        onClusterPress={focus.openCluster}
        onBackgroundPress={focus.clear}
        onViewportChange={setViewport}
        onReady={() => setPhase((current) => (current === 'failed' ? current : 'ready'))}
        onError={(cause) => {
          logger.logError('Drawing the map', cause);
          setPhase('failed');
        }}
      />
      {phase === 'loading' && (
        <ActivityIndicator
          aria-label="Drawing the map"
          color={palette.selection}
          style={styles.spinner}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  sea: { flex: 1, backgroundColor: colors.map.water },
  spinner: { position: 'absolute', top: '50%', alignSelf: 'center' },
}));
