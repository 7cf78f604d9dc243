import { iso1A2Code, iso1A3Code } from '@rapideditor/country-coder';
import type { Feature, MultiPolygon, Point, Polygon, Position } from 'geojson';
import polylabel from 'polylabel';
import { areaOf } from './flatten';
import { polygonsOf, type Country } from './places';

/** One polygon of an area. `code` is empty for land that belongs to no country. */
export type AreaPart = Feature<Polygon, { code: string }>;

/** `id` is the postal code, and `gu` the ISO alpha-3 code of the country. */
export type State = Feature<Polygon | MultiPolygon, { gu: string }>;

/** For the areas that have no ISO number in the atlas. */
const CODES_BY_NAME: Record<string, string> = {
  Baikonur: 'KAZ',
  'Cyprus U.N. Buffer Zone': 'CYP',
  Kosovo: 'XKX',
  'N. Cyprus': 'CYP',
  Somaliland: 'SOM',
};

/** The atlas includes in these countries territories that have their own codes, such as Réunion. */
const COUNTRIES_WITH_TERRITORIES = ['FRA', 'NLD', 'NOR'];

/** Where the atlas's postal code differs from ISO 3166-2. */
const ISO_STATE_CODES: Record<string, string> = {
  'AU-CT': 'AU-ACT',
  'AU-NS': 'AU-NSW',
  'AU-QL': 'AU-QLD',
  'AU-TS': 'AU-TAS',
  'AU-VI': 'AU-VIC',
};

/** An area whose largest part is below this many square degrees is invisible on a world map. */
const MAX_SMALL_AREA = 1.2;

function createPart(code: string, coordinates: Position[][]): AreaPart {
  return { type: 'Feature', geometry: { type: 'Polygon', coordinates }, properties: { code } };
}

function findInnerPoint(rings: Position[][]): [lon: number, lat: number] {
  const [lon, lat] = polylabel(rings as [number, number][][], 0.05);
  return [lon, lat];
}

function getPartCode(countryCode: string, rings: Position[][]): string {
  // The atlas puts Crimea in Russia. The plant data and the statistics count it in Ukraine.
  const isCrimea = rings[0].every(([lon, lat]) => lon > 32 && lon < 37 && lat > 44 && lat < 47);
  if (isCrimea) return 'UKR';
  if (!COUNTRIES_WITH_TERRITORIES.includes(countryCode)) return countryCode;
  return iso1A3Code(findInnerPoint(rings), { level: 'territory' }) ?? countryCode;
}

/** One feature for each polygon, so that an islet which rounding turns inside out affects no other. */
export function listCountryParts(countries: readonly Country[]): AreaPart[] {
  return countries.flatMap((country) => {
    const { id, properties } = country;
    const code = id === undefined ? CODES_BY_NAME[properties.name] : iso1A3Code(String(id));
    return polygonsOf(country).map((rings) => createPart(getPartCode(code ?? '', rings), rings));
  });
}

export function listStateParts(states: readonly State[]): AreaPart[] {
  return states.flatMap((state) => {
    const code = `${iso1A2Code(state.properties.gu)}-${state.id}`;
    return polygonsOf(state).map((rings) => createPart(ISO_STATE_CODES[code] ?? code, rings));
  });
}

/** A point in each country or territory that is too small to see or tap from far out. */
export function listSmallAreas(parts: readonly AreaPart[]): Feature<Point, { code: string }>[] {
  const getSize = ({ geometry }: AreaPart): number => areaOf(geometry.coordinates[0]);
  const ascending = [...parts].sort((a, b) => getSize(a) - getSize(b));
  const largestParts = new Map(ascending.map((part) => [part.properties.code, part]));
  return [...largestParts.values()]
    .filter((part) => getSize(part) < MAX_SMALL_AREA)
    .map((part) => ({
      ...part,
      geometry: { type: 'Point', coordinates: findInnerPoint(part.geometry.coordinates) },
    }));
}
