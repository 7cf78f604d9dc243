import { findCoalExit } from '../../../domain/outlook/coalExit';
import { formatAssumptions } from '../../../domain/outlook/outlookBasis';
import { OUTLOOK_YEARS } from '../../../domain/outlook/years';
import { FIRST_YEAR, getReleaseYear } from '../../../domain/timeline/serviceYears';
import type { ChartProps } from '../shared/charts/series';
import type { OutlookScope } from './useOutlookScope';

export interface ViewProps {
  scope: OutlookScope;
  /** The year whose additions and closures are listed. */
  year: number;
  onSelectYear(year: number): void;
}

/** Names the plants and the assumptions, so that a citation or image can be reproduced. */
export function formatSubject({ name, fleet }: OutlookScope): string {
  return `${name} (${formatAssumptions(fleet)})`;
}

type YearAxis = Pick<
  ChartProps,
  'steps' | 'initialStep' | 'outlookStep' | 'reference' | 'onSelect'
>;

/** The x axis that every chart of the outlook has, from `firstYear` on. */
export function createYearAxis(
  { scope: { fleet }, year, onSelectYear }: ViewProps,
  firstYear = FIRST_YEAR,
): YearAxis {
  const years = OUTLOOK_YEARS.slice(firstYear - FIRST_YEAR);
  const tickYears = firstYear === FIRST_YEAR ? 10 : 5;
  const exit = findCoalExit(fleet);
  return {
    steps: years.map((each) => ({
      label: String(each),
      tick: each % tickYears === 0 ? String(each) : null,
    })),
    initialStep: year - firstYear,
    outlookStep: years.indexOf(getReleaseYear(fleet.dataset) + 1),
    reference: exit
      ? { step: years.indexOf(exit.year), label: `Coal exit ${exit.year}` }
      : undefined,
    onSelect: (step) => onSelectYear(years[step]),
  };
}
