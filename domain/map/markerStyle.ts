import type { Status } from '../model/status';

/** How a plant's dot shows its status, on the map and in the legend. */
export interface DotStyle {
  /** The radius of the fuel-coloured centre, as a fraction of the dot's. */
  fillFraction: number;
  isDashed: boolean;
  isStruck: boolean;
}

// prettier-ignore
export const DOT_STYLES: Record<Status, DotStyle> = {
  operating:    { fillFraction: 1,   isDashed: false, isStruck: false },
  construction: { fillFraction: 0.5, isDashed: true,  isStruck: false },
  planned:      { fillFraction: 0,   isDashed: true,  isStruck: false },
  mothballed:   { fillFraction: 0,   isDashed: false, isStruck: false },
  retired:      { fillFraction: 0,   isDashed: false, isStruck: true },
  other:        { fillFraction: 0.3, isDashed: false, isStruck: false },
};

/** The lengths of a dash and a gap that divide a circle of `radius` evenly. */
export function getDashPattern(radius: number): [dash: number, gap: number] {
  const period = (2 * Math.PI * radius) / Math.max(5, Math.round(radius));
  return [0.64 * period, 0.36 * period];
}
