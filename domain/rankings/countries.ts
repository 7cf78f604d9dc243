import type { CountryFacts } from '../dataset/content';
import type { Dataset } from '../dataset/dataset';
import { computeGeneration, findLatestYearIndex, type Generation } from '../emissions/generation';
import { getEmissionFactorLookup } from '../emissions/rates';
import { operatingRows } from '../query/walk';
import { getReleaseYear } from '../timeline/serviceYears';
import { oncePer } from '../util/memo';
import { createAreaFigures, type AreaFigures } from './areaFigures';
import { sumListedFleets, type ListedFleet } from './listedFleets';
import { computeUnlistedMw, getLatestCapacityMw } from './unlistedCapacity';

/** Counted back from the dataset's release, so that one version always gives the same figures. */
export const MAX_STATISTICS_AGE_YEARS = 5;

export interface Country extends CountryFacts, AreaFigures {
  /** Its index in the dataset's countries. */
  index: number;
}

/** In the order of the dataset's countries. */
export const getCountries = oncePer((dataset: Dataset): Country[] =>
  sumListedFleets(dataset, operatingRows(dataset)).map((fleet, index) => {
    const facts = dataset.countries[index];
    return { ...facts, ...computeCountryFigures(dataset, facts, fleet), index };
  }),
);

export function findCountryFigures(dataset: Dataset, code: string): Country | undefined {
  return getCountries(dataset).find((country) => country.code === code);
}

/** A country's generation in `year`, at today's emission factors. Null if its statistics lack that year. */
export function findNationalGeneration(
  dataset: Dataset,
  { code, national }: CountryFacts,
  year: number,
): Generation | null {
  if (!national?.years.includes(year)) return null;
  const getTPerMwh = getEmissionFactorLookup(dataset);
  return computeGeneration(national, national.years.indexOf(year), (fuel) =>
    getTPerMwh(code, [fuel]),
  );
}

function computeCountryFigures(
  dataset: Dataset,
  facts: CountryFacts,
  { listed, generation: listedGeneration }: ListedFleet,
): AreaFigures {
  const { code, name, national } = facts;
  const keepIfRecent = (year: number | null | undefined): number | null =>
    year && year >= getReleaseYear(dataset) - MAX_STATISTICS_AGE_YEARS ? year : null;
  const generationYear = keepIfRecent(national?.years[findLatestYearIndex(national)]);
  const capacityYear = keepIfRecent(national?.capacityYear);
  const nationalGeneration =
    generationYear === null ? null : findNationalGeneration(dataset, facts, generationYear);

  return createAreaFigures({
    areaId: `country:${code}`,
    name,
    listed,
    unlistedMwByGroup:
      national && capacityYear
        ? computeUnlistedMw(listed.mwByFuel, getLatestCapacityMw(national))
        : {},
    generation: nationalGeneration ?? listedGeneration,
    generationYear,
    capacityYear,
  });
}
