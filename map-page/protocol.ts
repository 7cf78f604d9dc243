import type { Fuel } from '../domain/fuels';
import { decodeMarkers, encodeMarkers, type EncodedMarkers } from '../domain/map/markerCodec';
import type { Bounds, Camera, Marker, PlantMarker, Viewport } from '../domain/map/markers';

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

type SceneMessage = Partial<Omit<Scene, 'markers'> & { markers: EncodedMarkers }>;

export function encodeScene({ markers, ...rest }: Partial<Scene>): string {
  const message: SceneMessage = { ...rest, markers: markers && encodeMarkers(markers) };
  return JSON.stringify(message);
}

export function decodeScene(message: string): Partial<Scene> {
  const { markers, ...rest } = JSON.parse(message) as SceneMessage;
  return markers ? { ...rest, markers: decodeMarkers(markers) } : rest;
}

/** What the page tells the app. */
export type PageEvent =
  | { type: 'listening' }
  | { type: 'ready' }
  | { type: 'viewport'; viewport: Viewport }
  | { type: 'press'; marker: Marker | null }
  | { type: 'error'; message: string };
