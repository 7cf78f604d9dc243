import type { Dataset } from '../dataset/dataset';
import { listAreas, type NamedArea } from '../query/area';
import { oncePer } from '../util/memo';
import { isWholeCountries, listAreaCountries } from './areas';
import { getCountries } from './countries';

export const MAX_COMPARED_AREAS = 4;

const DEFAULT_AREA_COUNT = 3;
const SEPARATOR = ',';

/** The world, the groups and the countries for which there are national statistics. */
export const listComparableAreas = oncePer((dataset: Dataset): NamedArea[] =>
  listAreas(dataset)
    .filter(isWholeCountries)
    .filter((area) =>
      listAreaCountries(dataset, area).some(({ generationYear }) => generationYear !== null),
    ),
);

/** For a route param, such as "country:POL,group:eu". */
export function serializeAreaIds(areaIds: readonly string[]): string {
  return [...new Set(areaIds)].join(SEPARATOR);
}

/** Skips repeated ids and areas that cannot be compared. Without `text`, returns the largest emitters. */
export function resolveComparedAreas(dataset: Dataset, text: string | undefined): NamedArea[] {
  const areaIds = text?.split(SEPARATOR) ?? listDefaultAreaIds(dataset);
  return [...new Set(areaIds)]
    .flatMap((areaId) => listComparableAreas(dataset).find(({ id }) => id === areaId) ?? [])
    .slice(0, MAX_COMPARED_AREAS);
}

function listDefaultAreaIds(dataset: Dataset): string[] {
  return getCountries(dataset)
    .filter(({ generationYear }) => generationYear !== null)
    .sort((a, b) => b.generation.co2T - a.generation.co2T)
    .slice(0, DEFAULT_AREA_COUNT)
    .map(({ areaId }) => areaId);
}
