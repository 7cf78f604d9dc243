import { addProtocol, Map, type GeoJSONSource } from 'maplibre-gl';
import type { Marker } from '../../domain/map/markers';
import { MAX_ZOOM, MIN_ZOOM } from '../../domain/map/markerSize';
import type { Tiles } from '../basemap/schema';
import type { Scene } from '../protocol';
import { centreOf, moveCamera, viewportOf } from './camera';
import { tellApp, tellError } from './host';
import { placeButtons } from './markerButtons';
import { addSprites, featuresOf, removeSpritesExcept } from './markerLayer';
import { markerAt, shapesOf, type Point, type Shape } from './shapes';
import { mapStyle, MARKER_SOURCE, TILE_PROTOCOL } from './style';

/** How often a moving map asks for markers. */
const REPORT_EVERY_MS = 200;

function serveTiles(): void {
  const tiles = JSON.parse(document.getElementById('tiles')?.textContent ?? '') as Tiles;
  addProtocol(TILE_PROTOCOL, async ({ url }) => {
    const bytes = atob(tiles[url.slice(`${TILE_PROTOCOL}://`.length)] ?? '');
    return { data: Uint8Array.from(bytes, (byte) => byte.charCodeAt(0)).buffer };
  });
}

function createMap({ palette }: Scene): Map {
  serveTiles();
  const map = new Map({
    container: 'map',
    style: mapStyle(palette, featuresOf([])),
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    maxPitch: 0,
    dragRotate: false,
    touchPitch: false,
    fadeDuration: 120,
    // The app gives the credits, where links can be followed.
    attributionControl: false,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.on('error', ({ error }) => tellError(error));
  return map;
}

function reportViewports(map: Map): void {
  let reportedAt = 0;
  const report = (): void => {
    reportedAt = performance.now();
    tellApp({ type: 'viewport', viewport: viewportOf(map) });
  };
  map.on('moveend', report);
  map.on('move', () => performance.now() - reportedAt > REPORT_EVERY_MS && report());
}

/** Starts the map on a scene. The result shows each later one. */
export async function openStage(first: Scene): Promise<(change: Partial<Scene>) => void> {
  const map = createMap(first);
  let scene = first;
  let shapes: Shape[] = [];
  const locate = (shape: Shape): Point => centreOf(map, shape);
  const press = (marker: Marker | null): void => tellApp({ type: 'press', marker });

  function drawMarkers(): void {
    shapes = shapesOf(scene.markers, scene.selection);
    addSprites(map, shapes, scene.palette);
    map.getSource<GeoJSONSource>(MARKER_SOURCE)?.setData(featuresOf(shapes));
  }

  await map.once('style.load');
  reportViewports(map);
  moveCamera(map, scene.target, scene.insets, false);
  drawMarkers();
  map.once('load', () => tellApp({ type: 'ready' }));
  map.on('click', ({ point }) => press(markerAt(point, shapes, locate)));
  map.on('idle', () => {
    removeSpritesExcept(map, shapes);
    placeButtons(shapes, locate, press);
  });

  return (change) => {
    scene = { ...scene, ...change };
    if (change.palette) {
      removeSpritesExcept(map, []);
      map.setStyle(mapStyle(scene.palette, featuresOf(shapes)));
    }
    if (change.palette || change.markers || 'selection' in change) drawMarkers();
    if (change.target) moveCamera(map, scene.target, scene.insets, true);
  };
}
