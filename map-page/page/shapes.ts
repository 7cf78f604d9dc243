import type { Point } from '../../domain/map/frame';
import type { Marker, PlantMarker } from '../../domain/map/markers';

export type { Point };

/** A thumb needs a target 44 points wide, however small the dot. */
export const TOUCH_RADIUS = 22;

const PIN_LIFT = 26;

/** The circle that stands for a marker, in points. */
export type Shape = { radius: number; /** How far above its place it is drawn. */ lift: number } & (
  { role: Marker['kind']; marker: Marker } | { role: 'selection'; marker: PlantMarker }
);

/** In drawing order: large under small, so that none is hidden, and the selection's pin on top. */
export function createShapes(markers: readonly Marker[], selection: PlantMarker | null): Shape[] {
  const shapes = markers
    .filter((marker) => marker.kind === 'cluster' || marker.row !== selection?.row)
    .map((marker): Shape => ({ role: marker.kind, marker, radius: marker.radius, lift: 0 }))
    .sort((a, b) => b.radius - a.radius);
  if (!selection) return shapes;
  return [
    ...shapes,
    { role: 'selection', marker: selection, radius: selection.radius, lift: PIN_LIFT },
  ];
}

/** The marker that a tap means: the topmost one under it, or else the nearest in a thumb's reach. */
export function markerAt(
  tap: Point,
  shapes: readonly Shape[],
  centreOf: (shape: Shape) => Point,
): Marker | null {
  let nearest: Marker | null = null;
  let leastGap = Infinity;
  for (const shape of shapes) {
    const { x, y } = centreOf(shape);
    const distance = Math.hypot(x - tap.x, y - tap.y);
    const gap = Math.max(0, distance - shape.radius);
    if (distance <= TOUCH_RADIUS && gap <= leastGap) [nearest, leastGap] = [shape.marker, gap];
  }
  return nearest;
}
