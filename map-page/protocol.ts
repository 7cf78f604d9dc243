import type { Bounds, Camera, Marker, PlantMarker, Viewport } from '../domain/map/markers';
import type { Fuel } from '../domain/model/fuels';

export interface MapColors {
  water: string;
  land: string;
  /** Land that a map of areas has no figure for. */
  uncovered: string;
  coast: string;
  border: string;
  countryLabel: string;
  cityLabel: string;
  /** Inside a ring, and around a marker or its name. */
  markerSurface: string;
  markerText: string;
  markerOutline: string;
  selection: string;
}

export interface MapPalette extends MapColors {
  fuels: Record<Fuel, string>;
}

/** A place to centre on, or an area to fit. */
export type CameraTarget = Camera | Bounds;

/** How many points of the map lie under floating controls. */
export interface Insets {
  top: number;
  bottom: number;
}

export interface AreaShade {
  /**
   * The ISO alpha-3 code of a country or territory ("FRA", "REU"), or the ISO 3166-2 code of a state
   * of Australia, Brazil, Canada or the USA ("US-TX"). A state is drawn over its country.
   */
  code: string;
  color: string;
  isStale?: boolean;
}

/** All that the page shows. The app sends the whole once, then the parts that change. */
export interface Scene {
  /** The app's pixels per point, which a page in another process may not share. Read only once. */
  pixelRatio: number;
  palette: MapPalette;
  insets: Insets;
  markers: readonly Marker[];
  selection: PlantMarker | null;
  /** Null on a map of plants. */
  areas: readonly AreaShade[] | null;
  target: CameraTarget;
}

export function encodeScene(scene: Partial<Scene>): string {
  return JSON.stringify(scene);
}

export function decodeScene(message: string): Partial<Scene> {
  return JSON.parse(message) as Partial<Scene>;
}

/** What the page tells the app. */
export type PageEvent =
  | { type: 'listening' }
  | { type: 'ready' }
  | { type: 'viewport'; viewport: Viewport }
  | { type: 'press'; marker: Marker | null }
  | { type: 'areaPress'; code: string }
  | { type: 'error'; message: string };
