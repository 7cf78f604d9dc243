import { fold } from '../util/fold';
import { oncePer } from '../util/memo';
import { matchNames, type NamedItem } from './matchNames';

interface NamedCountry extends NamedItem {
  code: string;
}

/** What people type for a country besides its name and code. */
const EVERYDAY_NAMES: Record<string, string[]> = {
  ARE: ['UAE'],
  AUS: ['Australian'],
  BRA: ['Brasil', 'Brazilian'],
  CAN: ['Canadian'],
  CHE: ['Swiss'],
  CHN: ['Chinese'],
  CIV: ['Ivory Coast', "Côte d'Ivoire"],
  COD: ['DRC', 'Democratic Republic of the Congo'],
  CPV: ['Cape Verde', 'Cabo Verde'],
  CZE: ['Czech Republic', 'Czechia', 'Czech'],
  DEU: ['Deutschland', 'German'],
  ESP: ['España', 'Spanish'],
  FRA: ['French'],
  GBR: ['UK', 'Great Britain', 'Britain', 'British', 'England', 'Scotland', 'Wales'],
  IND: ['Indian'],
  ITA: ['Italian'],
  JPN: ['Japanese'],
  KOR: ['Republic of Korea', 'Korea'],
  MMR: ['Burma'],
  NLD: ['Holland', 'Dutch'],
  POL: ['Polish'],
  RUS: ['Russian Federation', 'Russian'],
  SAU: ['Saudi'],
  SWZ: ['Swaziland'],
  TLS: ['East Timor'],
  TUR: ['Turkey', 'Turkish'],
  USA: ['US', 'USA', 'United States of America', 'America', 'American'],
  VNM: ['Viet Nam'],
};

export function listEverydayNames(countryCode: string): string[] {
  return EVERYDAY_NAMES[countryCode] ?? [];
}

const listNamedItems = oncePer((countries: readonly NamedCountry[]) =>
  countries.map(({ code, name, aliases = [], weightMw }, index) => ({
    index,
    name,
    aliases: [code, ...listEverydayNames(code), ...aliases],
    weightMw,
  })),
);

/** As `matchNames`, with each country's code and everyday names as further aliases. */
export function matchCountries<Country extends NamedCountry>(
  countries: readonly Country[],
  query: string,
): readonly Country[] {
  if (query.trim() === '') return countries;
  return matchNames(listNamedItems(countries), query).map(({ index }) => countries[index]);
}

const getCodesByFoldedName = oncePer((countries: readonly NamedCountry[]) => {
  const entries = countries.flatMap(({ code, name }) =>
    [code, name, ...listEverydayNames(code)].map((text) => [fold(text), code] as const),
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
