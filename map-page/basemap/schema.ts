/** The atlas holds no more detail than tiles of this level show. Closer views enlarge them. */
export const MAX_TILE_ZOOM = 5;

export type BasemapLayer =
  | 'land'
  | 'lakes'
  | 'rivers'
  | 'states'
  | 'stateAreas'
  | 'smallAreas'
  | 'borders'
  | 'countries'
  | 'cities';

/** Vector tiles in base64, by "zoom/x/y". A tile of open sea is left out. */
export type Tiles = Record<string, string>;
