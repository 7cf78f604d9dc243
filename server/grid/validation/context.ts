import type { Coordinates } from '../../../domain/grid/coverage';
import { HOUR_MS } from '../../../domain/grid/time';
import type { GridHour } from '../ingest/hours';
import type { SeriesFuels } from '../ingest/readings';
import { sunHeight } from '../ingest/sun';
import type { GridProfile } from '../profile/profile';

/** What a feed's readings are validated against. */
export interface ValidationContext extends GridProfile {
  fuels: SeriesFuels;
  location: Coordinates;
  hasSpotReadings: boolean;
  /** False for a zone or region, which need not have the mix or the size of its country. */
  coversCountry: boolean;
  canOmitFossil?: boolean;
}

/** About 3°. With the sun lower than this, solar output is negligible. */
const DUSK_SUN_HEIGHT = 0.05;

export function isDark({ startMs }: GridHour, location: Coordinates): boolean {
  return sunHeight(location, startMs + HOUR_MS / 2) < DUSK_SUN_HEIGHT;
}
