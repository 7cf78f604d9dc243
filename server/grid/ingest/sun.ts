import type { Coordinates } from '../../../domain/grid/coverage';
import { DAY_MS } from '../../../domain/grid/time';

const TURN = 2 * Math.PI;
const RADIANS_PER_DEGREE = TURN / 360;
const AXIAL_TILT = 23.44 * RADIANS_PER_DEGREE;
const YEAR_MS = 365.2422 * DAY_MS;
const JUNE_SOLSTICE_MS = Date.UTC(2000, 5, 21);

/** The sine of the sun's height, good to a few degrees: 1 overhead, negative below the horizon. */
export function sunHeight({ lat, lon }: Coordinates, timeMs: number): number {
  const declination = AXIAL_TILT * Math.cos((TURN * (timeMs - JUNE_SOLSTICE_MS)) / YEAR_MS);
  const angleFromMidnight = (TURN * timeMs) / DAY_MS + lon * RADIANS_PER_DEGREE;
  const latitude = lat * RADIANS_PER_DEGREE;
  return (
    Math.sin(latitude) * Math.sin(declination) -
    Math.cos(latitude) * Math.cos(declination) * Math.cos(angleFromMidnight)
  );
}
