import { sumGeneration, type Generation } from '../emissions/generation';
import { getAreaFigures, listAreaCountries, memoizeByArea } from './areas';
import { findNationalGeneration } from './countries';
import { FIRST_CHART_YEAR, yearsBetween } from './trend';

/** Generation by year, ascending. It is empty for an area without national statistics. */
export type GenerationHistory = ReadonlyMap<number, Generation>;

/**
 * In a group, a country whose statistics end early keeps its latest figures, so that no year falls
 * for lack of data and the last year equals the area's headline.
 */
export const getGenerationHistory = memoizeByArea((dataset, area): GenerationHistory => {
  const history = new Map<number, Generation>();
  const { generation, generationYear: lastYear } = getAreaFigures(dataset, area);
  if (lastYear === null) return history;

  const countries = listAreaCountries(dataset, area);
  for (let year = FIRST_CHART_YEAR; year < lastYear; year++) {
    const parts = countries.flatMap((country) => {
      if (country.generationYear === null) return [];
      return findNationalGeneration(dataset, country, Math.min(year, country.generationYear)) ?? [];
    });
    if (parts.length > 0) history.set(year, sumGeneration(parts));
  }
  return history.set(lastYear, generation);
});

/** Every year from the first to the last in `histories`. */
export function listHistoryYears(histories: readonly GenerationHistory[]): number[] {
  const years = histories.flatMap((history) => [...history.keys()]);
  return yearsBetween(Math.min(...years), Math.max(...years));
}

/** One value for each of `years`. It is null where `history` lacks the year. */
export function computeSeries(
  history: GenerationHistory,
  years: readonly number[],
  computeValue: (generation: Generation) => number | null,
): (number | null)[] {
  return years.map((year) => {
    const generation = history.get(year);
    return generation ? computeValue(generation) : null;
  });
}
