import { findCountry, type Dataset } from '../dataset/dataset';
import { CONTINENTS } from '../model/continents';
import { oncePer } from '../util/memo';
import { WORLD_AREA, type Area } from './filter';

/** One area as a short string for a route or link, such as "world", "group:eu" or "country:POL". */
export type AreaId = 'world' | `${'continent' | 'group' | 'country' | 'region'}:${string}`;

export interface NamedArea {
  id: AreaId;
  name: string;
  /** What kind of area it is or, for a region, its country. */
  caption: string;
  area: Area;
}

export const AREA_GROUPS = ['continents', 'countryGroupIds', 'countryCodes', 'regionIds'] as const;

const NAME_FINDERS: Record<keyof Area, (dataset: Dataset, key: string) => string | undefined> = {
  continents: (_, continent) => continent,
  countryGroupIds: ({ countryGroups }, key) => countryGroups.find(({ id }) => id === key)?.name,
  countryCodes: (dataset, code) => findCountry(dataset, code)?.name,
  regionIds: ({ regions }, key) => regions.find(({ id }) => id === key)?.name,
};

/** The name of one entry of an `Area`, or `key` itself if the dataset does not have it. */
export function getAreaName(dataset: Dataset, group: keyof Area, key: string): string {
  return NAME_FINDERS[group](dataset, key) ?? key;
}

function createNamedArea(
  id: AreaId,
  name: string,
  caption: string,
  area: Partial<Area>,
): NamedArea {
  return { id, name, caption, area: { ...WORLD_AREA, ...area } };
}

export const WORLD = createNamedArea('world', 'World', 'All countries', {});

/** The world, then every continent, group of countries, country and region. */
export const listAreas = oncePer((dataset: Dataset): NamedArea[] => {
  const countryNames = new Map(dataset.countries.map(({ code, name }) => [code, name]));
  return [
    WORLD,
    ...CONTINENTS.map((name) =>
      createNamedArea(`continent:${name}`, name, 'Continent', { continents: [name] }),
    ),
    ...dataset.countryGroups.map(({ id, name }) =>
      createNamedArea(`group:${id}`, name, 'Group of countries', { countryGroupIds: [id] }),
    ),
    ...dataset.countries.map(({ code, name }) =>
      createNamedArea(`country:${code}`, name, 'Country', { countryCodes: [code] }),
    ),
    ...dataset.regions.map(({ id, name, countryCode }) =>
      createNamedArea(`region:${id}`, name, countryNames.get(countryCode) ?? countryCode, {
        regionIds: [id],
      }),
    ),
  ];
});

/** Undefined for an id that the dataset does not have. The result is the same object on each call. */
export function findArea(dataset: Dataset, areaId: string): NamedArea | undefined {
  return listAreas(dataset).find(({ id }) => id === areaId);
}
