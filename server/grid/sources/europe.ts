import type { GridCountryCode } from '../../../domain/grid/coverage';
import type { Feed } from '../source';

/** Energy-Charts draws on ENTSO-E, so the two share these. */
const CAVEATS: Partial<Record<GridCountryCode, string>> = {
  CHE: 'Swiss generation may be under-reported.',
  NLD: 'Nearly all Dutch solar is missing or filed under unknown fuel, so daytime intensity is overstated.',
};

/** The feeds of a European source, from its key for each country. */
export function europeanFeeds(keys: Partial<Record<GridCountryCode, string>>): Feed[] {
  return (Object.keys(keys) as GridCountryCode[]).map((countryCode) => ({
    countryCode,
    key: keys[countryCode],
    caveat: CAVEATS[countryCode],
  }));
}
