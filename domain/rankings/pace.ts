import type { Dataset } from '../dataset/dataset';
import { computeIntensityGPerKwh } from '../emissions/generation';
import { findNationalGeneration, type Country } from './countries';

export const PACE_YEARS = 10;

/** The change in a country's carbon intensity over the `PACE_YEARS` up to its latest statistics. */
export interface Pace {
  startYear: number;
  endYear: number;
  startGPerKwh: number;
  endGPerKwh: number;
  /** Negative where the intensity rose. */
  fallGPerKwh: number;
}

/** Null unless the country's statistics have both years. */
export function computePace(dataset: Dataset, country: Country): Pace | null {
  const endYear = country.generationYear;
  if (endYear === null) return null;
  const startYear = endYear - PACE_YEARS;
  const startGeneration = findNationalGeneration(dataset, country, startYear);
  const startGPerKwh = startGeneration && computeIntensityGPerKwh(startGeneration);
  const endGPerKwh = computeIntensityGPerKwh(country.generation);
  if (startGPerKwh === null || endGPerKwh === null) return null;
  return { startYear, endYear, startGPerKwh, endGPerKwh, fallGPerKwh: startGPerKwh - endGPerKwh };
}
