import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { layOutMarkers, type MarkerLayout } from '../../../domain/map/layout';
import type { Viewport } from '../../../domain/map/markers';
import type { Insets } from '../../../map-page/protocol';
import { useMapPalette } from '../../services/map/useMapPalette';
import { useMapPhase } from '../../services/map/useMapPhase';
import { useServices } from '../../services/Services';
import { useSession } from '../../services/session';
import { makeStyles } from '../../theme';
import { MapSpinner } from '../shared/plant/EmbeddedMap';
import { EmptyState } from '../shared/ui/EmptyState';
import { useCacheWarmUp } from './useCacheWarmUp';
import { useSelection } from './useFiltered';
import type { MapFocus } from './useMapFocus';

const EMPTY_LAYOUT: MarkerLayout = { markers: [], getClusterRows: () => [] };

interface PlantMapProps {
  focus: MapFocus;
  insets: Insets;
  /** The table covers the map. */
  isHidden: boolean;
}

/** The filtered plants on the map, or a notice where the map cannot be drawn. */
export function PlantMap({ focus, insets, isHidden }: PlantMapProps): ReactElement {
  const styles = useStyles();
  const { MapView } = useServices();
  const palette = useMapPalette();
  // The control that changed the filter responds first, and a drag skips the years that it outruns.
  const selection = useDeferredValue(useSelection());
  const sizing = useSession((session) => session.map.sizing);
  const changeMap = useSession((session) => session.changeMap);
  const { phase, onReady, onError, retry } = useMapPhase();
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const { markers, getClusterRows } = useMemo(
    () => (viewport ? layOutMarkers(selection, viewport, sizing) : EMPTY_LAYOUT),
    [selection, viewport, sizing],
  );
  useCacheWarmUp(viewport !== null);

  function changeViewport(next: Viewport): void {
    setViewport(next);
    changeMap({ camera: { lat: next.lat, lon: next.lon, zoom: next.zoom } });
  }

  if (phase === 'failed') {
    return (
      <View role="alert" style={{ flex: 1, paddingTop: insets.top, paddingBottom: insets.bottom }}>
        <EmptyState
          icon="map-marker-off-outline"
          title="The map could not be shown"
          text="Search, filters and the table still work."
          action={{ label: 'Try again', onPress: retry }}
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
        selection={focus.selected?.marker ?? null}
        insets={insets}
        still={isHidden}
        onMarkerPress={({ row }) => focus.select(row)}
        onClusterPress={({ id }) =>
          viewport && focus.openCluster(getClusterRows(id), viewport.zoom)
        }
        onBackgroundPress={focus.clear}
        onViewportChange={changeViewport}
        onReady={onReady}
        onError={onError}
      />
      {phase === 'loading' && <MapSpinner />}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  sea: { flex: 1, backgroundColor: colors.map.water },
}));
