import type { Marker } from './markers';

/** Markers as they travel to the map page, inside a JSON message. */
export type EncodedMarkers = readonly Marker[];

export function encodeMarkers(markers: readonly Marker[]): EncodedMarkers {
  return markers;
}

export function decodeMarkers(encoded: EncodedMarkers): Marker[] {
  return [...encoded];
}
