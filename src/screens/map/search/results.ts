import type { CountryFacts } from '../../../../domain/dataset/content';
import type { Dataset } from '../../../../domain/dataset/dataset';
import {
  searchCompanies,
  searchCountries,
  searchPlants,
  type PlantMatch,
} from '../../../../domain/search/search';

const LIMITS = { countries: 2, owners: 4, plants: 50 };

/** Few enough that the owners after them still show above the keyboard. */
const LEADING_PLANTS = 3;

export type Result =
  | { kind: 'heading'; title: string }
  | { kind: 'country'; country: CountryFacts }
  | { kind: 'owner'; name: string }
  | ({ kind: 'plant' } & PlantMatch);

export function resultsFor(dataset: Dataset, query: string): Result[] {
  const countries = searchCountries(dataset, query, LIMITS.countries).map((country): Result => ({
    kind: 'country',
    country,
  }));
  const owners = searchCompanies(dataset, query, LIMITS.owners).map((name): Result => ({
    kind: 'owner',
    name,
  }));
  const plants = searchPlants(dataset, query, LIMITS.plants).map((match): Result => ({
    kind: 'plant',
    ...match,
  }));
  const leading = owners.length > 0 ? LEADING_PLANTS : plants.length;

  return [
    ...section('Countries', countries),
    ...section('Plants', plants.slice(0, leading)),
    ...section('Owners', owners),
    ...section('More plants', plants.slice(leading)),
  ];
}

function section(title: string, results: Result[]): Result[] {
  return results.length > 0 ? [{ kind: 'heading', title }, ...results] : [];
}
