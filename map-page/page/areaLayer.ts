import type { ExpressionSpecification, LayerSpecification, Map } from 'maplibre-gl';
import type { BasemapLayer } from '../basemap/schema';
import type { AreaShade, MapColors } from '../protocol';
import { TOUCH_RADIUS, type Point } from './shapes';

export const BASEMAP_SOURCE = 'basemap';
export const HATCH_IMAGE = 'hatch';

const POLYGON_LAYERS: BasemapLayer[] = ['land', 'stateAreas'];
const POINT_LAYER: BasemapLayer = 'smallAreas';

/** Closer in, a small area's own shape is large enough. */
const MAX_POINT_ZOOM = 4.5;
const HATCH_SIZE = 6;

const getShadeLayerId = (layer: BasemapLayer): string => `${layer}-shade`;

const selectByFlag = (flag: string, ifSet: number, otherwise: number): ExpressionSpecification => [
  'case',
  ['to-boolean', ['feature-state', flag]],
  ifSet,
  otherwise,
];

const selectColor = (fallback: string): ExpressionSpecification => [
  'to-color',
  ['coalesce', ['feature-state', 'color'], fallback],
];

/** The fills of countries and states. A stale area is hatched, and a country with no shade is grey. */
export function createAreaFillLayers(colors: MapColors): LayerSpecification[] {
  return POLYGON_LAYERS.flatMap((layer): LayerSpecification[] => {
    const fill = { type: 'fill', source: BASEMAP_SOURCE, 'source-layer': layer } as const;
    const color = selectColor(layer === 'land' ? colors.uncovered : 'transparent');
    return [
      { ...fill, id: getShadeLayerId(layer), paint: { 'fill-color': color } },
      {
        ...fill,
        id: `${layer}-hatch`,
        paint: { 'fill-pattern': HATCH_IMAGE, 'fill-opacity': selectByFlag('isStale', 1, 0) },
      },
    ];
  });
}

/** A dot on each small shaded area. It is pale if the area is stale. */
export function createAreaPointLayer(colors: MapColors): LayerSpecification {
  return {
    id: getShadeLayerId(POINT_LAYER),
    type: 'circle',
    source: BASEMAP_SOURCE,
    'source-layer': POINT_LAYER,
    maxzoom: MAX_POINT_ZOOM,
    paint: {
      'circle-color': selectColor('transparent'),
      'circle-opacity': selectByFlag('isStale', 0.35, 1),
      'circle-radius': ['interpolate', ['linear'], ['zoom'], 0, 2.5, 3, 6],
      'circle-stroke-color': colors.markerOutline,
      'circle-stroke-width': selectByFlag('color', 1, 0),
    },
  };
}

/** Diagonal stripes in the colour of uncovered land. */
export function addHatchImage(map: Map, colors: MapColors): void {
  const pixelRatio = Math.ceil(map.getPixelRatio());
  const size = HATCH_SIZE * pixelRatio;
  const canvas = Object.assign(document.createElement('canvas'), { width: size, height: size });
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  context.fillStyle = colors.uncovered;
  // Whole pixels, because antialiasing would tint the area's colour between the stripes.
  for (let y = 0; y < size; y++) {
    for (let x = 0; x < size; x++) {
      if ((x + y) % size < size / 2) context.fillRect(x, y, 1, 1);
    }
  }
  map.addImage(HATCH_IMAGE, context.getImageData(0, 0, size, size), { pixelRatio });
}

/** Uses feature state, which repaints without rebuilding the tiles. */
export function shadeAreas(map: Map, areas: readonly AreaShade[]): void {
  for (const sourceLayer of [...POLYGON_LAYERS, POINT_LAYER]) {
    map.removeFeatureState({ source: BASEMAP_SOURCE, sourceLayer });
    for (const { code, color, isStale = false } of areas) {
      map.setFeatureState({ source: BASEMAP_SOURCE, sourceLayer, id: code }, { color, isStale });
    }
  }
}

/** The code of the topmost shaded area under a tap, else of a dot within reach, else of the country. */
export function findTappedArea(map: Map, { x, y }: Point): string | null {
  const tapped = map.queryRenderedFeatures([x, y], {
    layers: [...POLYGON_LAYERS, POINT_LAYER].map(getShadeLayerId),
  });
  const nearby = map.queryRenderedFeatures(
    [
      [x - TOUCH_RADIUS, y - TOUCH_RADIUS],
      [x + TOUCH_RADIUS, y + TOUCH_RADIUS],
    ],
    { layers: [getShadeLayerId(POINT_LAYER)] },
  );
  const feature =
    [...tapped, ...nearby].find(({ state }) => state.color) ??
    tapped.find(({ sourceLayer }) => sourceLayer === 'land');
  return feature?.properties.code || null;
}
