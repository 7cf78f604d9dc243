import { matchCountries } from '../search/countries';
import type { GridListEntry } from './wire';

export type GridOrder = 'name' | 'cleanest' | 'dirtiest' | 'renewable';

/** Searches and orders the server's list, which comes by name. A ranking ends with those without data. */
export function listGrids(
  entries: readonly GridListEntry[],
  query: string,
  order: GridOrder,
): GridListEntry[] {
  const named = entries.map(({ countryCode, countryName, area }) => ({
    code: countryCode,
    name: `${countryName} ${area ?? ''}`,
  }));
  const codes = matchCountries(named, query).map(({ code }) => code);
  const matches = entries.filter(({ countryCode }) => codes.includes(countryCode));
  if (order === 'name') return matches;

  const placeOf = ({ headline }: GridListEntry): number => {
    if (!headline) return Number.MAX_SAFE_INTEGER;
    const { carbonIntensityGPerKwh: intensity, renewablePct } = headline;
    return { cleanest: intensity, dirtiest: -intensity, renewable: -renewablePct }[order];
  };
  return matches.sort((a, b) => placeOf(a) - placeOf(b));
}
