import { packText } from '../dataset/textColumn';
import { fold } from '../util/fold';
import { oncePer } from '../util/memo';
import { findBestMatches } from './ranking';
import { indexText } from './textIndex';

interface NamedCountry {
  code: string;
  name: string;
}

/** What people type for a country besides its name and code. */
const EVERYDAY_NAMES: Record<string, string> = {
  ARE: 'UAE',
  CIV: "Ivory Coast, Côte d'Ivoire",
  COD: 'DRC, Democratic Republic of the Congo',
  CPV: 'Cape Verde, Cabo Verde',
  CZE: 'Czech Republic, Czechia',
  GBR: 'UK, Great Britain, England, Scotland, Wales',
  KOR: 'Republic of Korea',
  MMR: 'Burma',
  NLD: 'Holland',
  RUS: 'Russian Federation',
  SWZ: 'Swaziland',
  TLS: 'East Timor',
  TUR: 'Turkey',
  USA: 'US, United States of America',
  VNM: 'Viet Nam',
};

const indexOf = oncePer((countries: readonly NamedCountry[]) =>
  indexText(
    packText(countries.map(({ name, code }) => `${name} ${code} ${EVERYDAY_NAMES[code] ?? ''}`)),
    countries.map((_, position) => -position),
  ),
);

/** By name, everyday name or code: the best match first, then as listed. Blank matches all. */
export function matchCountries<Country extends NamedCountry>(
  countries: readonly Country[],
  query: string,
): readonly Country[] {
  if (query.trim() === '') return countries;
  const matches = findBestMatches([indexOf(countries)], query, countries.length);
  return matches.map(({ row }) => countries[row]);
}

const getCodesByFoldedName = oncePer((countries: readonly NamedCountry[]) => {
  const entries = countries.flatMap(({ code, name }) =>
    [code, name, ...(EVERYDAY_NAMES[code]?.split(', ') ?? [])].map(
      (text) => [fold(text), code] as const,
    ),
  );
  return new Map(entries);
});

/** The country whose whole name, everyday name or code is `text`, apart from case and accents. */
export function findCountryByName<Country extends NamedCountry>(
  countries: readonly Country[],
  text: string,
): Country | undefined {
  const code = getCodesByFoldedName(countries).get(fold(text));
  return countries.find((country) => country.code === code);
}
