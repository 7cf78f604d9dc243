import { feature, featuresContaining } from '@rapideditor/country-coder';
import type { Continent } from '../../../domain/model/continents';

export interface Point {
  lat: number;
  lon: number;
}

/** The name that we show, then other spellings, where country-coder's own do not serve. */
const NAMES: Partial<Record<string, string[]>> = {
  BES: ['Caribbean Netherlands', 'Bonaire, Sint Eustatius, and Saba'],
  BHS: ['Bahamas'],
  CHN: ['China'],
  COD: ['DR Congo'],
  CPV: ['Cabo Verde'],
  CYP: ['Cyprus'],
  CZE: ['Czechia', 'Czech Republic'],
  DNK: ['Denmark'],
  FSM: ['Micronesia'],
  GGY: ['Guernsey'],
  GMB: ['Gambia'],
  IRL: ['Ireland'],
  JEY: ['Jersey'],
  KNA: ['Saint Kitts and Nevis'],
  LCA: ['Saint Lucia'],
  MAC: ['Macao'],
  NLD: ['Netherlands'],
  SHN: ['Saint Helena'],
  STP: ['São Tomé and Príncipe', 'Sao Tome and Principe'],
  TLS: ['Timor-Leste'],
  TUR: ['Türkiye', 'Turkiye'],
  USA: ['United States'],
  VCT: ['Saint Vincent and the Grenadines'],
  VIR: ['US Virgin Islands', 'Virgin Islands (U.S.)'],
  XKX: ['Kosovo', 'KOS'],
};

const CODES = new Map(
  Object.entries(NAMES).flatMap(([code, names = []]) =>
    names.map((name) => [name.toLowerCase(), code]),
  ),
);

/** UN M49 regions. South America comes before the Americas, whose rest is North America. */
const REGIONS: [m49: string, continent: Continent][] = [
  ['002', 'Africa'],
  ['142', 'Asia'],
  ['150', 'Europe'],
  ['009', 'Oceania'],
  ['005', 'South America'],
  ['019', 'North America'],
];

/** Where M49 puts the countries to which country-coder gives no single region. */
const SPREAD_OUT: Partial<Record<string, Continent>> = {
  ATA: 'Antarctica',
  DNK: 'Europe',
  ESP: 'Europe',
  FRA: 'Europe',
  GBR: 'Europe',
  NLD: 'Europe',
  NOR: 'Europe',
  RUS: 'Europe',
  UMI: 'Oceania',
  USA: 'North America',
};

const URALS_LON = 60;

// country-coder follows control on the ground, and the sources follow the UN.
const CRIMEA = 'Q7835';
const WESTERN_SAHARA_NORTH_LAT = 27.667;

/** The ISO 3166 alpha-3 code for a country's or territory's name or code. */
export function countryCodeOf(name: string): string | undefined {
  return CODES.get(name.toLowerCase()) ?? feature(name)?.properties.iso1A3;
}

export function countryNameOf(code: string): string {
  return NAMES[code]?.[0] ?? feature(code)?.properties.nameEn ?? code;
}

export function continentOf(code: string): Continent {
  const groups = feature(code)?.properties.groups;
  const continent = SPREAD_OUT[code] ?? REGIONS.find(([m49]) => groups?.includes(m49))?.[1];
  if (!continent) throw new Error(`No continent is known for ${countryNameOf(code)} (${code})`);
  return continent;
}

/** A plant's continent is its country's, except in Russia, whose far east lies past 180°. */
export function continentAt(code: string, { lon }: Point): Continent {
  return code === 'RUS' && Math.abs(lon) > URALS_LON ? 'Asia' : continentOf(code);
}

/** The territory at a point, then the country that it belongs to. Empty on the high seas. */
export function countryCodesAt({ lat, lon }: Point): string[] {
  const areas = featuresContaining([lon, lat]).map(({ properties }) => properties);
  if (areas.some(({ wikidata }) => wikidata === CRIMEA)) return ['UKR', 'RUS'];
  const codes = areas.flatMap(({ iso1A3, isoStatus }) =>
    iso1A3 && isoStatus !== 'excRes' ? iso1A3 : [],
  );
  return codes[0] === 'MAR' && lat < WESTERN_SAHARA_NORTH_LAT ? ['ESH', 'MAR'] : codes;
}
