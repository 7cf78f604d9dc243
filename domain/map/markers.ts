import type { Fuel } from '../model/fuels';
import type { Status } from '../model/status';

/** In degrees. `west` and `east` run past ±180 where the view crosses the antimeridian. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** At zoom 0 the world is 512 points wide, and each step doubles that. */
export interface Camera {
  lat: number;
  lon: number;
  zoom: number;
}

export interface Viewport extends Camera {
  bounds: Bounds;
}

/** What the size of a marker shows: MW, or annual CO₂. */
export type Sizing = 'capacity' | 'co2';

export interface PlantMarker {
  kind: 'plant';
  row: number;
  name: string;
  lat: number;
  lon: number;
  fuel: Fuel;
  status: Status;
  capacityMw: number;
}

export interface ClusterMarker {
  kind: 'cluster';
  /** Unique among the markers of one view. */
  id: number;
  lat: number;
  lon: number;
  count: number;
  /** Each fuel's share of the cluster's MW, in legend order. */
  mix: [fuel: Fuel, sharePct: number][];
}

export type Marker = PlantMarker | ClusterMarker;
