import type { Feature, FeatureCollection } from 'geojson';
import type { Map } from 'maplibre-gl';
import { LABEL_FONT_SIZE, LABEL_GAP } from '../../domain/map/labels';
import type { Marker, MarkerLabel } from '../../domain/map/markers';
import type { MapPalette } from '../protocol';
import { HATCH_IMAGE } from './areaLayer';
import type { Shape } from './shapes';
import { drawSprite, getSpriteName } from './sprites';

/** The edge of the text that faces the dot. */
const TEXT_ANCHORS: Record<MarkerLabel['side'], string> = {
  below: 'top',
  above: 'bottom',
  right: 'left',
  left: 'right',
};

function createFeature({ lon, lat }: Marker, properties: Feature['properties']): Feature {
  return { type: 'Feature', geometry: { type: 'Point', coordinates: [lon, lat] }, properties };
}

export function createFeatures(
  shapes: readonly Shape[],
  markers: readonly Marker[],
): FeatureCollection {
  const sprites = shapes.map((shape) =>
    createFeature(shape.marker, { role: shape.role, sprite: getSpriteName(shape) }),
  );
  const labels = markers.flatMap((marker) => {
    if (marker.kind === 'cluster' || !marker.label) return [];
    return createFeature(marker, {
      role: 'label',
      text: marker.label.text,
      anchor: TEXT_ANCHORS[marker.label.side],
      offsetEm: (marker.radius + LABEL_GAP) / LABEL_FONT_SIZE,
    });
  });
  return { type: 'FeatureCollection', features: [...sprites, ...labels] };
}

export function addSprites(map: Map, shapes: readonly Shape[], palette: MapPalette): void {
  const pixelRatio = map.getPixelRatio();
  for (const shape of shapes) {
    const name = getSpriteName(shape);
    if (map.hasImage(name)) continue;
    map.addImage(name, drawSprite(shape, palette, pixelRatio), { pixelRatio });
  }
}

/** Nearly every ring is unique, so the sprites of past views would pile up. */
export function removeSpritesExcept(map: Map, shapes: readonly Shape[]): void {
  const used = new Set([HATCH_IMAGE, ...shapes.map(getSpriteName)]);
  for (const name of map.listImages()) if (!used.has(name)) map.removeImage(name);
}
