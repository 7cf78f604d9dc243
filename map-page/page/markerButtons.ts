import type { Marker } from '../../domain/map/markers';
import { TOUCH_RADIUS, type Point, type Shape } from './shapes';
import { spokenName } from './wording';

/** Lays a clear button over each marker in view, since a screen reader cannot see into a canvas. */
export function placeButtons(
  shapes: readonly Shape[],
  centreOf: (shape: Shape) => Point,
  onPress: (marker: Marker) => void,
): void {
  const buttons = shapes.flatMap((shape) => {
    const { x, y } = centreOf(shape);
    if (x < 0 || y < 0 || x > window.innerWidth || y > window.innerHeight) return [];
    const button = document.createElement('button');
    const size = `${2 * TOUCH_RADIUS}px`;
    Object.assign(button.style, { left: `${x}px`, top: `${y}px`, width: size, height: size });
    button.setAttribute('aria-label', spokenName(shape.marker));
    button.setAttribute('aria-current', String(shape.role === 'selection'));
    button.onclick = () => onPress(shape.marker);
    return button;
  });
  document.getElementById('marker-buttons')?.replaceChildren(...buttons);
}
