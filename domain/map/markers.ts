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

/** Where a marker is drawn. That is beside its plants if a larger marker covers them. */
interface Disc {
  lat: number;
  lon: number;
  /** In points, outline included. */
  radius: number;
}

export interface MarkerLabel {
  text: string;
  side: 'below' | 'above' | 'right' | 'left';
}

export interface PlantMarker extends Disc {
  kind: 'plant';
  row: number;
  name: string;
  fuel: Fuel;
  status: Status;
  capacityMw: number;
  label: MarkerLabel | null;
}

export interface ClusterMarker extends Disc {
  kind: 'cluster';
  /** Unique among the markers of one view. */
  id: number;
  count: number;
  /** Each fuel's share of what sizes the cluster, in legend order. Empty if that is zero. */
  mix: [fuel: Fuel, sharePct: number][];
  /** None of its plants has been commissioned. */
  isUnbuilt: boolean;
}

export type Marker = PlantMarker | ClusterMarker;
