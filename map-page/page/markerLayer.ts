import type { Feature, FeatureCollection } from 'geojson';
import type { Map } from 'maplibre-gl';
import type { MapPalette } from '../protocol';
import type { Shape } from './shapes';
import { drawSprite, spriteName } from './sprites';
import { PLANT_NAME_SIZE } from './style';
import { formatMarkerName } from './wording';

const NAME_GAP = 3;
/** With so few markers in view, there is room for every name. */
const FEW_MARKERS = 12;

/** The zoom from which a plant is named: 10 for 1 MW, and 4 for 1,000 MW. */
const nameZoomOf = (capacityMw: number): number =>
  Math.max(4, 10 - 2 * Math.log10(Math.max(1, capacityMw)));

export function featuresOf(shapes: readonly Shape[]): FeatureCollection {
  const features = shapes.map((shape): Feature => {
    const { role, marker, radius } = shape;
    const name = marker.kind === 'plant' && {
      name: formatMarkerName(marker.name),
      nameOffsetEm: (radius + NAME_GAP) / PLANT_NAME_SIZE,
      nameZoom: shapes.length <= FEW_MARKERS ? 0 : nameZoomOf(marker.capacityMw),
      rank: -marker.capacityMw,
    };
    return {
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [marker.lon, marker.lat] },
      properties: { role, sprite: spriteName(shape), ...name },
    };
  });
  return { type: 'FeatureCollection', features };
}

export function addSprites(map: Map, shapes: readonly Shape[], palette: MapPalette): void {
  const pixelRatio = map.getPixelRatio();
  for (const shape of shapes) {
    const name = spriteName(shape);
    if (map.hasImage(name)) continue;
    map.addImage(name, drawSprite(shape, palette, pixelRatio), { pixelRatio });
  }
}

/** Nearly every ring is unique, so the sprites of past views would pile up. */
export function removeSpritesExcept(map: Map, shapes: readonly Shape[]): void {
  const used = new Set(shapes.map(spriteName));
  for (const name of map.listImages()) if (!used.has(name)) map.removeImage(name);
}
