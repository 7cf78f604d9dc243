import type { ComponentType } from 'react';
import type { ClusterMarker, Marker, PlantMarker, Viewport } from '../../../domain/map/markers';
import type { AreaShade, CameraTarget, Insets, MapPalette } from '../../../map-page/protocol';

export interface MapViewProps {
  markers: readonly Marker[];
  palette: MapPalette;
  /** Where the map starts. It moves again whenever this is a new object. */
  target: CameraTarget;
  /** A plant that is drawn on its own and highlighted, whether or not it is among `markers`. */
  selection: PlantMarker | null;
  /** Makes this a map of areas, on which any other land is drawn as uncovered. */
  areas?: readonly AreaShade[];
  /** A target is centred or fitted clear of these. */
  insets?: Insets;
  /** What a screen reader calls the map. */
  label: string;
  /** A still map takes no touches and no focus. */
  still?: boolean;
  onMarkerPress?(marker: PlantMarker): void;
  onClusterPress?(cluster: ClusterMarker): void;
  /** On a map of areas: the code of a shaded area, or of an uncovered country. */
  onAreaPress?(code: string): void;
  onBackgroundPress?(): void;
  onViewportChange?(viewport: Viewport): void;
  onReady?(): void;
  onError?(cause: string): void;
}

/** A map that fills its parent. */
export type MapView = ComponentType<MapViewProps>;
