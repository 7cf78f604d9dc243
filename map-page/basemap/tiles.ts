import { GeoJSONVT, type GeoJSONVTFeature } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import type { GeoJSON } from 'geojson';
import { MAX_TILE_ZOOM, type Tiles } from './schema';

/** Lengths are in 4,096ths of a tile, which are eighths of a point. */
const CUT = { maxZoom: MAX_TILE_ZOOM, extent: 4096, buffer: 32, tolerance: 4 };

/** Cuts the layers into vector tiles now, so that a phone decodes only the few that it shows. */
export function cutTiles(layers: Record<string, GeoJSON>): Tiles {
  const indexes = Object.entries(layers).map(
    ([name, data]) => [name, new GeoJSONVT(data, CUT)] as const,
  );

  const tiles: Tiles = {};
  for (let zoom = 0; zoom <= MAX_TILE_ZOOM; zoom++) {
    const lastShownZoom = zoom === MAX_TILE_ZOOM ? Infinity : zoom;
    for (let at = 0; at < 4 ** zoom; at++) {
      const [x, y] = [at % 2 ** zoom, at >> zoom];
      const content = indexes.flatMap(([name, index]) => {
        const all: GeoJSONVTFeature[] = index.getTile(zoom, x, y)?.features ?? [];
        const features = all.filter(({ tags }) => (tags?.zoom ?? 0) <= lastShownZoom);
        return features.length > 0 ? [[name, { features }] as const] : [];
      });
      if (content.length === 0) continue;
      const bytes = fromGeojsonVt(Object.fromEntries(content), { version: 2, extent: CUT.extent });
      tiles[`${zoom}/${x}/${y}`] = Buffer.from(bytes).toString('base64');
    }
  }
  return tiles;
}
