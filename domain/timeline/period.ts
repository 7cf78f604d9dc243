import type { Dataset } from '../dataset/dataset';
import { getReleaseYear } from './serviceYears';

/** Whether a year is before, in or after the year of the dataset's release. */
export type Period = 'history' | 'release' | 'outlook';

const YEAR_FORMATS: Record<Period, (year: number) => string> = {
  history: (year) => `End of ${year}`,
  release: (year) => `As listed in ${year}`,
  outlook: (year) => `Outlook for ${year}`,
};

export function getPeriod(dataset: Dataset, year: number): Period {
  const releaseYear = getReleaseYear(dataset);
  if (year === releaseYear) return 'release';
  return year < releaseYear ? 'history' : 'outlook';
}

/** Such as "End of 2012" or "Outlook for 2035". */
export function describeYear(dataset: Dataset, year: number): string {
  return YEAR_FORMATS[getPeriod(dataset, year)](year);
}
