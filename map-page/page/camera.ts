import { LngLat, type Map } from 'maplibre-gl';
import type { Viewport } from '../../domain/map/markers';
import { MAX_ZOOM, MIN_ZOOM } from '../../domain/map/markerSize';
import { WORLD_POINTS } from '../../domain/util/projection';
import type { CameraTarget, Insets } from '../protocol';
import type { Point, Shape } from './shapes';

/** Room for the markers at the edge of a fitted area. */
const FIT_MARGIN = 32;
/** A lone plant is shown with its surroundings. */
const CLOSEST_FIT_ZOOM = 8;
export const FLIGHT_MS = 600;

const FARTHEST_LAT = 82;

const clamp = (value: number, least: number, most: number): number =>
  Math.max(least, Math.min(most, value));

/**
 * Lets the map go out until the world is as wide as the screen. MapLibre's own rule stops where it
 * is as high, which shows a phone only half of it.
 */
export function constrainCamera(
  { lng, lat }: LngLat,
  zoom: number,
): { center: LngLat; zoom: number } {
  const worldZoom = Math.max(MIN_ZOOM, Math.log2(window.innerWidth / WORLD_POINTS));
  return {
    center: new LngLat(lng, clamp(lat, -FARTHEST_LAT, FARTHEST_LAT)),
    zoom: clamp(zoom, worldZoom, MAX_ZOOM),
  };
}

export function moveCamera(map: Map, target: CameraTarget, insets: Insets, animate: boolean): void {
  // A map that was hidden until now has not yet been told its size.
  map.resize();
  const { clientWidth, clientHeight } = map.getContainer();
  const clearHeight = clientHeight - insets.top - insets.bottom - 2 * FIT_MARGIN;
  const across = Math.min(FIT_MARGIN, clientWidth / 4);
  const down = (clientHeight - Math.max(clearHeight, clientHeight / 4)) / 2;

  const camera =
    'zoom' in target
      ? { center: { lon: target.lon, lat: target.lat }, zoom: target.zoom }
      : map.cameraForBounds([target.west, target.south, target.east, target.north], {
          padding: { top: down, bottom: down, left: across, right: across },
          maxZoom: CLOSEST_FIT_ZOOM,
        });
  const offset: [number, number] = [0, (insets.top - insets.bottom) / 2];
  map.easeTo({ ...camera, offset, animate, duration: FLIGHT_MS });
}

/** Slides the map just far enough to bring a shape out from under the app's card. */
export function reveal(map: Map, shape: Shape, insets: Insets): void {
  const lowestY = map.getContainer().clientHeight - insets.bottom - FIT_MARGIN;
  const overlap = centreOf(map, shape).y + shape.lift - lowestY;
  if (overlap > 0 && !map.isMoving()) map.panBy([0, overlap]);
}

/** The centre is that of the area clear of `insets`, so that `moveCamera` restores the same view. */
export function getViewport(map: Map, insets: Insets): Viewport {
  const { clientWidth, clientHeight } = map.getContainer();
  const centreY = (clientHeight + insets.top - insets.bottom) / 2;
  const { lat, lng } = map.unproject([clientWidth / 2, centreY]).wrap();
  const { lng: west, lat: north } = map.unproject([0, 0]);
  const { lng: east, lat: south } = map.unproject([clientWidth, clientHeight]);
  return { lat, lon: lng, zoom: map.getZoom(), bounds: { west, south, east, north } };
}

/** Where a shape is on the screen, on the copy of the world that is in view. */
export function centreOf(map: Map, { marker, lift }: Shape): Point {
  const turns = Math.round((map.getCenter().lng - marker.lon) / 360);
  const { x, y } = map.project([marker.lon + 360 * turns, marker.lat]);
  return { x, y: y - lift };
}
