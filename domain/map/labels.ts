import { getShortName } from '../format/shortName';
import type { Frame, Point } from './frame';
import type { MarkerLabel, PlantMarker } from './markers';
import type { Occupancy } from './occupancy';

/** The font size of a plant's name, in points. */
export const LABEL_FONT_SIZE = 11;

/** The distance from a dot to its name, in points. */
export const LABEL_GAP = 2.5;

const MAX_LABEL_LENGTH = 20;

/** The mean advance of a character in the map's bold font. The app cannot measure the page's text. */
const CHARACTER_WIDTH = 0.57 * LABEL_FONT_SIZE;
const HALF_HEIGHT = LABEL_FONT_SIZE / 2;

/** A remark in brackets, or more words for the type of plant. */
const NAME_SUFFIX = / (\(|generating |(clean )?energy cent|power (generation|complex)).*/i;

/** In order of preference, each with its direction from the dot. */
const SIDES: (Point & Pick<MarkerLabel, 'side'>)[] = [
  { side: 'below', x: 0, y: 1 },
  { side: 'above', x: 0, y: -1 },
  { side: 'right', x: 1, y: 0 },
  { side: 'left', x: -1, y: 0 },
];

/** Returns the short name, truncated to `MAX_LABEL_LENGTH` characters. */
export function formatLabelText(name: string): string {
  const shortName = getShortName({ name }).replace(NAME_SUFFIX, '');
  if (shortName.length <= MAX_LABEL_LENGTH) return shortName;
  // The pattern also drops half a surrogate pair.
  return `${shortName.slice(0, MAX_LABEL_LENGTH - 1).replace(/[ \ud800-\udbff]$/, '')}…`;
}

/** Reserves the first side of a dot on which its name is free and on screen. Null if there is none. */
export function placeLabel(
  { name, radius }: PlantMarker,
  centre: Point,
  frame: Frame,
  occupancy: Occupancy,
): MarkerLabel | null {
  const text = formatLabelText(name);
  const halfWidth = Math.max(HALF_HEIGHT, Math.round((text.length * CHARACTER_WIDTH) / 2));
  for (let index = 0; index < SIDES.length; index++) {
    const { side, x, y } = SIDES[index];
    const point = {
      x: centre.x + x * (radius + LABEL_GAP + halfWidth),
      y: centre.y + y * (radius + LABEL_GAP + HALF_HEIGHT),
    };
    const isOnScreen = Math.abs(point.x) + halfWidth <= frame.halfWidth;
    if (isOnScreen && occupancy.tryReserve(point, HALF_HEIGHT, halfWidth - HALF_HEIGHT)) {
      return { text, side };
    }
  }
  return null;
}
