import type {
  ExpressionSpecification,
  LayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';
import { LABEL_FONT_SIZE } from '../../domain/map/labels';
import { MAX_TILE_ZOOM, type BasemapLayer } from '../basemap/schema';
import type { MapColors } from '../protocol';
import { BASEMAP_SOURCE, createAreaFillLayers, createAreaPointLayer } from './areaLayer';
import { STRONG_FONT, TEXT_FONT } from './fonts';

export const TILE_PROTOCOL = 'basemap';
export const MARKER_SOURCE = 'markers';

const SIDES = ['top', 'bottom', 'left', 'right'] as const;
const CORNERS = ['top-left', 'top-right', 'bottom-left', 'bottom-right'] as const;

/** A value that follows the zoom: zoom, value, zoom, value… */
const byZoom = (...stops: number[]): ExpressionSpecification =>
  ['interpolate', ['linear'], ['zoom'], ...stops] as ExpressionSpecification;

const from = (layer: BasemapLayer) => ({ source: BASEMAP_SOURCE, 'source-layer': layer });

function fill(layer: BasemapLayer, color: string): LayerSpecification {
  return { id: layer, type: 'fill', ...from(layer), paint: { 'fill-color': color } };
}

function line(
  layer: BasemapLayer,
  color: string,
  width: ExpressionSpecification,
  opacity: ExpressionSpecification | number = 1,
): LayerSpecification {
  return {
    id: `${layer}-line`,
    type: 'line',
    ...from(layer),
    layout: { 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': width, 'line-opacity': opacity },
  };
}

function lettering(color: string, halo: string): SymbolLayerSpecification['paint'] {
  return { 'text-color': color, 'text-halo-color': halo, 'text-halo-width': 1.25 };
}

function placeNames(
  layer: BasemapLayer,
  paint: SymbolLayerSpecification['paint'],
  layout: SymbolLayerSpecification['layout'],
): SymbolLayerSpecification {
  return {
    id: layer,
    type: 'symbol',
    ...from(layer),
    filter: ['<=', ['get', 'zoom'], ['zoom']],
    layout: { 'text-field': ['get', 'name'], 'symbol-sort-key': ['get', 'zoom'], ...layout },
    paint,
  };
}

function createBasemapLayers(colors: MapColors, hasAreas: boolean): LayerSpecification[] {
  const countries = placeNames('countries', lettering(colors.countryLabel, colors.land), {
    'text-font': [STRONG_FONT],
    'text-size': byZoom(1, 9, 6, 13),
    'text-transform': 'uppercase',
    'text-letter-spacing': 0.1,
    'text-max-width': 8,
    'text-padding': 1,
    'text-variable-anchor': ['center', 'top', 'bottom'],
    'text-radial-offset': 1,
  });

  return [
    { id: 'sea', type: 'background', paint: { 'background-color': colors.water } },
    // Under the land, the coast's line does not show where the atlas is cut at the antimeridian.
    line('land', colors.coast, byZoom(0, 0.4, 3, 1, 8, 2.5)),
    ...(hasAreas ? createAreaFillLayers(colors) : [fill('land', colors.land)]),
    line('rivers', colors.coast, byZoom(2, 0.5, 8, 1.6), byZoom(1.5, 0, 3, 0.8)),
    fill('lakes', colors.water),
    line('states', colors.border, byZoom(2, 0.5, 8, 1.1), byZoom(1, 0, 2.5, 0.75)),
    line('borders', colors.border, byZoom(1, 0.5, 4, 0.9, 9, 1.6)),
    ...(hasAreas ? [createAreaPointLayer(colors)] : []),
    placeNames('cities', lettering(colors.cityLabel, colors.land), {
      'text-font': [TEXT_FONT],
      // A name grows as the map closes in on it, so that cities stand out from towns.
      'text-size': [
        'interpolate',
        ['linear'],
        ['zoom'],
        4,
        10.5,
        8,
        ['step', ['get', 'zoom'], 14, 6, 12, 8, 11],
      ],
      'text-padding': 1,
      'text-variable-anchor': ['center', ...SIDES, ...CORNERS],
      'text-radial-offset': 1.1,
    }),
    { ...countries, minzoom: 0.5, maxzoom: 8 },
  ];
}

/** Later layers claim their room first, so names give way to markers, and places to plants. */
function createMarkerLayers(colors: MapColors): LayerSpecification[] {
  const symbols = { type: 'symbol', source: MARKER_SOURCE } as const;
  const sprite: SymbolLayerSpecification['layout'] = {
    'icon-image': ['get', 'sprite'],
    'icon-allow-overlap': true,
    // A round marker leaves the corners of its box free.
    'icon-padding': -2,
  };

  return [
    {
      ...symbols,
      id: 'plant-names',
      filter: ['==', ['get', 'role'], 'label'],
      layout: {
        'text-field': ['get', 'text'],
        'text-font': [STRONG_FONT],
        'text-size': LABEL_FONT_SIZE,
        'text-anchor': ['get', 'anchor'],
        'text-radial-offset': ['get', 'offsetEm'],
        // The app has reserved one line for each name.
        'text-max-width': 100,
        'text-allow-overlap': true,
      },
      paint: lettering(colors.markerText, colors.land),
    },
    {
      ...symbols,
      id: 'markers',
      filter: ['in', ['get', 'role'], ['literal', ['plant', 'cluster']]],
      layout: { ...sprite, 'symbol-z-order': 'source' },
    },
    {
      ...symbols,
      id: 'selection',
      filter: ['==', ['get', 'role'], 'selection'],
      layout: { ...sprite, 'icon-anchor': 'bottom' },
    },
  ];
}

export function createStyle(colors: MapColors, hasAreas: boolean): StyleSpecification {
  return {
    version: 8,
    transition: { duration: 0 },
    sources: {
      [BASEMAP_SOURCE]: {
        type: 'vector',
        tiles: [`${TILE_PROTOCOL}://{z}/{x}/{y}`],
        maxzoom: MAX_TILE_ZOOM,
        promoteId: 'code',
      },
      [MARKER_SOURCE]: {
        type: 'geojson',
        data: { type: 'FeatureCollection', features: [] },
        buffer: 0,
      },
    },
    layers: [...createBasemapLayers(colors, hasAreas), ...createMarkerLayers(colors)],
  };
}
