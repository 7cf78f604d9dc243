import { useEffect, useEffectEvent } from 'react';
import { Pressable, Text, View } from 'react-native';
import type { Marker, Viewport } from '../../domain/map/markers';
import { WORLD_POINTS } from '../../domain/util/projection';
import type { CameraTarget } from '../../map-page/protocol';
import type { MapViewProps } from '../../src/services/map/MapView';

const SCREEN_POINTS = 390;

/** Roughly what a phone would show of the target. Far out, that is the whole world. */
function viewportOf(target: CameraTarget): Viewport {
  if ('west' in target) {
    const { west, south, east, north } = target;
    const span = Math.max(east - west, north - south, 0.25);
    const zoom = Math.max(0, Math.log2((360 * SCREEN_POINTS) / WORLD_POINTS / span));
    return { lat: (south + north) / 2, lon: (west + east) / 2, zoom, bounds: target };
  }
  const { lat, lon, zoom } = target;
  const reach = Math.min(180, 720 / 2 ** zoom);
  const bounds = {
    west: lon - reach,
    south: Math.max(-90, lat - reach),
    east: lon + reach,
    north: Math.min(90, lat + reach),
  };
  return { ...target, bounds };
}

/**
 * A plain list of markers. A plant has the test id `plant-marker` and its name as its text, a
 * cluster `cluster-marker` and "Cluster of 3", the selection `selected-marker`, and a shaded
 * area `area:DEU`, with its colour as its text and ", stale" after it if it is.
 */
export function ListMapView(props: MapViewProps) {
  const { markers, selection, target, label } = props;
  const arrive = useEffectEvent((at: CameraTarget) => {
    props.onViewportChange?.(viewportOf(at));
    props.onReady?.();
  });
  useEffect(() => arrive(target), [target]);

  const press = (marker: Marker) =>
    marker.kind === 'plant' ? props.onMarkerPress?.(marker) : props.onClusterPress?.(marker);

  return (
    <View testID="map" accessibilityLabel={label}>
      <Pressable testID="map-background" onPress={props.onBackgroundPress} />
      {markers.map((marker, index) => (
        <Pressable key={index} testID={`${marker.kind}-marker`} onPress={() => press(marker)}>
          <Text>{marker.kind === 'plant' ? marker.name : `Cluster of ${marker.count}`}</Text>
        </Pressable>
      ))}
      {props.areas?.map(({ code, color, isStale }) => (
        <Pressable key={code} testID={`area:${code}`} onPress={() => props.onAreaPress?.(code)}>
          <Text>{isStale ? `${color}, stale` : color}</Text>
        </Pressable>
      ))}
      {selection && <Text testID="selected-marker">Selected: {selection.name}</Text>}
    </View>
  );
}
