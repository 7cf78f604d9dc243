import type { ReactElement } from 'react';
import type { AreaShade, CameraTarget } from '../../../../map-page/protocol';
import { EmbeddedMap } from './EmbeddedMap';

const INHABITED_WORLD: CameraTarget = { west: -135, south: -50, east: 179, north: 70 };

interface AreaMapProps {
  /** What a screen reader calls the map. Show the same figures in a list too. */
  label: string;
  /** Memoize it: each new array is sent to the map page. Any other land is drawn as uncovered. */
  areas: readonly AreaShade[];
  /** Memoize it: the map moves to each new object. */
  target?: CameraTarget;
  /** Takes the code of a shaded area, or of an uncovered country. */
  onAreaPress?(code: string): void;
}

/** A map of shaded countries and states, which fills its parent. */
export function AreaMap({ target = INHABITED_WORLD, ...props }: AreaMapProps): ReactElement {
  return <EmbeddedMap {...props} target={target} selection={null} />;
}
