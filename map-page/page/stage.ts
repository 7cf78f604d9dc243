import {
  addProtocol,
  getWorkerUrl,
  Map,
  ScaleControl,
  setWorkerUrl,
  type GeoJSONSource,
} from 'maplibre-gl';
import type { Marker } from '../../domain/map/markers';
import { MAX_ZOOM, MIN_ZOOM } from '../../domain/map/markerSize';
import type { Tiles } from '../basemap/schema';
import type { Insets, Scene } from '../protocol';
import { addHatchImage, findTappedArea, shadeAreas } from './areaLayer';
import { centreOf, constrainCamera, FLIGHT_MS, moveCamera, reveal, getViewport } from './camera';
import { tellApp, tellError } from './host';
import { placeButtons } from './markerButtons';
import { addSprites, createFeatures, removeSpritesExcept } from './markerLayer';
import { installPolyfills } from './polyfills';
import { markerAt, createShapes, type Point, type Shape } from './shapes';
import { createStyle, MARKER_SOURCE, TILE_PROTOCOL } from './style';

/** How often a moving map asks for markers. */
const REPORT_EVERY_MS = 200;

/** Farther out, the scale differs too much from one edge of the map to the other. */
const SCALE_ZOOM = 3.5;

function serveTiles(): void {
  const tiles = JSON.parse(document.getElementById('tiles')?.textContent ?? '') as Tiles;
  addProtocol(TILE_PROTOCOL, async ({ url }) => {
    const bytes = atob(tiles[url.slice(`${TILE_PROTOCOL}://`.length)] ?? '');
    return { data: Uint8Array.from(bytes, (byte) => byte.charCodeAt(0)).buffer };
  });
}

function polyfillWorker(): void {
  const source = `(${installPolyfills})(); importScripts(${JSON.stringify(getWorkerUrl())});`;
  setWorkerUrl(URL.createObjectURL(new Blob([source], { type: 'text/javascript' })));
}

function createMap({ palette, pixelRatio }: Scene): Map {
  polyfillWorker();
  serveTiles();
  const map = new Map({
    container: 'map',
    style: createStyle(palette, false),
    pixelRatio,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    transformConstrain: constrainCamera,
    maxPitch: 0,
    dragRotate: false,
    touchPitch: false,
    fadeDuration: 120,
    // The app gives the credits, where links can be followed.
    attributionControl: false,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.addControl(new ScaleControl({ maxWidth: 72 }));
  map.on('zoom', () => document.body.classList.toggle('close-up', map.getZoom() >= SCALE_ZOOM));
  map.on('error', ({ error }) => tellError(error));
  return map;
}

function styleBody({ palette, insets, areas }: Scene): void {
  const { style } = document.body;
  style.color = palette.cityLabel;
  style.setProperty('--water', palette.water);
  style.setProperty('--land', areas ? palette.uncovered : palette.land);
  style.setProperty('--top-inset', `${insets.top}px`);
}

function reportViewports(map: Map, getInsets: () => Insets): void {
  let reportedAt = 0;
  const report = (): void => {
    reportedAt = performance.now();
    tellApp({ type: 'viewport', viewport: getViewport(map, getInsets()) });
  };
  map.on('moveend', report);
  map.on('move', () => performance.now() - reportedAt > REPORT_EVERY_MS && report());
}

/** Starts the map on a scene. The result shows each change to it. */
export function openStage(first: Scene): (change: Partial<Scene>) => void {
  const map = createMap(first);
  let scene = first;
  let shapes: Shape[] = [];
  /** Changes wait here while the map cannot draw: as it starts, and while it has lost the GPU. */
  let waiting: Partial<Scene> | null = first;
  let hasAreaLayers = false;
  let targetTimeMs = 0;
  const locate = (shape: Shape): Point => centreOf(map, shape);
  const press = (marker: Marker | null): void => tellApp({ type: 'press', marker });

  function draw(change: Partial<Scene>, animate: boolean): void {
    const { palette, insets, markers, selection, areas, target } = scene;
    const isReselected = 'selection' in change;
    const isRestyled = change.palette !== undefined || hasAreaLayers !== (areas !== null);
    styleBody(scene);
    if (isRestyled) {
      hasAreaLayers = areas !== null;
      map.listImages().forEach((name) => map.removeImage(name));
      addHatchImage(map, palette);
      map.setStyle(createStyle(palette, hasAreaLayers));
    }
    if (areas && (isRestyled || change.areas)) shadeAreas(map, areas);
    if (isRestyled || change.markers || isReselected) {
      shapes = createShapes(markers, selection);
      addSprites(map, shapes, palette);
      map.getSource<GeoJSONSource>(MARKER_SOURCE)?.setData(createFeatures(shapes, markers));
    }

    // The app measures the controls that come with a target only after it has sent the target.
    if (change.target) targetTimeMs = performance.now();
    const hasLateInsets = change.insets && performance.now() - targetTimeMs < FLIGHT_MS;
    if (change.target || hasLateInsets) moveCamera(map, target, insets, animate);
    else if (selection && (isReselected || change.insets))
      reveal(map, shapes[shapes.length - 1], insets);
  }

  reportViewports(map, () => scene.insets);
  map.on('style.load', () => {
    if (!waiting) return;
    const change = waiting;
    waiting = null;
    draw(change, false);
  });
  map.on('webglcontextlost', () => (waiting = { ...waiting, palette: scene.palette }));
  map.on('load', () => {
    map.getContainer().classList.add('drawn');
    tellApp({ type: 'ready' });
  });
  map.on('click', ({ point }) => {
    const marker = markerAt(point, shapes, locate);
    const code = !marker && hasAreaLayers ? findTappedArea(map, point) : null;
    if (code === null) press(marker);
    else tellApp({ type: 'areaPress', code });
  });
  map.on('idle', () => {
    removeSpritesExcept(map, shapes);
    placeButtons(shapes, locate, press);
  });

  return (change) => {
    scene = { ...scene, ...change };
    if (waiting) waiting = { ...waiting, ...change };
    else draw(change, true);
  };
}
