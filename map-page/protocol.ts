import type { Bounds, Camera, Marker, PlantMarker, Viewport } from '../domain/map/markers';
import type { Fuel } from '../domain/model/fuels';

export interface MapColors {
  water: string;
  land: string;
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

/** All that the page shows. The app sends the whole once, then the parts that change. */
export interface Scene {
  palette: MapPalette;
  insets: Insets;
  markers: readonly Marker[];
  selection: PlantMarker | null;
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
  | { type: 'error'; message: string };
