import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Camera, Marker } from '../../../../domain/map/markers';
import type { CameraTarget } from '../../../../map-page/protocol';
import type { MapViewProps } from '../../../services/map/MapView';
import { useMapPalette } from '../../../services/map/useMapPalette';
import { useMapPhase } from '../../../services/map/useMapPhase';
import { useServices } from '../../../services/Services';
import { makeStyles } from '../../../theme';
import { DeferredMount } from '../ui/DeferredMount';
import { Muted } from '../ui/Muted';
import { Spinner } from '../ui/Spinner';

type EmbeddedMapProps = Pick<
  MapViewProps,
  'label' | 'target' | 'selection' | 'areas' | 'still' | 'onAreaPress'
>;

const NO_MARKERS: Marker[] = [];

/**
 * A map inside a screen, which fills its parent. Each map page holds a WebGL context and about
 * 50 MB, so the page exists only while its screen is focused.
 */
export function EmbeddedMap(props: EmbeddedMapProps): ReactElement {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const [lastCameras] = useState(() => new WeakMap<CameraTarget, Camera>());
  return (
    <View style={styles.frame}>
      {isFocused && (
        <DeferredMount>
          <MapPage {...props} lastCameras={lastCameras} />
        </DeferredMount>
      )}
    </View>
  );
}

interface MapPageProps extends EmbeddedMapProps {
  /** Where the user moved an earlier page from each target. */
  lastCameras: WeakMap<CameraTarget, Camera>;
}

function MapPage({ target, lastCameras, ...props }: MapPageProps): ReactElement {
  const styles = useStyles();
  const { MapView } = useServices();
  const palette = useMapPalette();
  const { phase, onReady, onError } = useMapPhase();
  const startTarget = useMemo(() => lastCameras.get(target) ?? target, [lastCameras, target]);

  if (phase === 'failed') return <Muted style={styles.notice}>The map could not be shown</Muted>;
  return (
    <>
      <MapView
        {...props}
        target={startTarget}
        markers={NO_MARKERS}
        palette={palette}
        onViewportChange={({ lat, lon, zoom }) => lastCameras.set(target, { lat, lon, zoom })}
        onReady={onReady}
        onError={onError}
      />
      {phase === 'loading' && <MapSpinner />}
    </>
  );
}

export function MapSpinner(): ReactElement {
  const styles = useStyles();
  const { selection: color } = useMapPalette();
  return <Spinner label="Drawing the map" color={color} style={styles.spinner} />;
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { flex: 1, justifyContent: 'center', backgroundColor: colors.map.land },
  notice: { textAlign: 'center' },
  spinner: { position: 'absolute', inset: 0, pointerEvents: 'none' },
}));
