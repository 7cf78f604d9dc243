import type { Dataset } from '../dataset/dataset';
import { NO_YEAR } from '../dataset/format';
import { oncePerDataset } from '../dataset/once';
import { FUEL_PROFILES, type Fuel } from '../model/fuels';
import { sumOf } from '../util/sum';
import { RENEWABLE_FUELS } from './countries';
import { vintagesOf, type Vintage } from './vintages';

/** Where the yearly charts begin. */
export const FIRST_CHART_YEAR = 2000;

/** Renewable capacity that still operates, by when it was commissioned. */
export interface RenewableTrend {
  /** A period is partial if the dataset was published before it ended. */
  periods: { firstYear: number; isPartial: boolean }[];
  /** The fuels that have any, with their MW in each period. Null is unknown. */
  fuels: { fuel: Fuel; capacityMw: (number | null)[] }[];
  undatedMw: number;
}

export function yearsBetween(first: number, last: number, step = 1): number[] {
  const length = Math.floor((last - first) / step) + 1;
  return Array.from({ length }, (_, at) => first + at * step);
}

const publishedYearOf = (dataset: Dataset): number => parseInt(dataset.publishedDate, 10);

const renewablesAmong = (vintages: readonly Vintage[]): Vintage[] =>
  vintages.filter(({ fuel }) => FUEL_PROFILES[fuel].isRenewable);

function trendOf(
  dataset: Dataset,
  renewables: readonly Vintage[],
  [firstYear, lastYear]: [number, number],
  periodYears: number,
): RenewableTrend {
  const periods = yearsBetween(firstYear, lastYear, periodYears).map((year) => ({
    firstYear: year,
    isPartial: year + periodYears > publishedYearOf(dataset),
  }));
  const fuels = RENEWABLE_FUELS.map((fuel) => ({ fuel, capacityMw: periods.map(() => 0) }));
  for (const { fuel, startYear, capacityMw } of renewables) {
    const period = Math.floor((startYear - firstYear) / periodYears);
    if (periods[period]) fuels[RENEWABLE_FUELS.indexOf(fuel)].capacityMw[period] += capacityMw;
  }
  return {
    periods,
    fuels: fuels.filter(({ capacityMw }) => capacityMw.some((mw) => mw > 0)),
    undatedMw: sumOf(renewables, (each) => (each.startYear === NO_YEAR ? each.capacityMw : 0)),
  };
}

function byDecade(dataset: Dataset, vintages: Vintage[], currentYear: number): RenewableTrend {
  const renewables = renewablesAmong(vintages);
  const years = new Set(renewables.map(({ startYear }) => startYear));
  years.delete(NO_YEAR);
  const first = Math.min(FIRST_CHART_YEAR, ...years);
  return trendOf(dataset, renewables, [first - (first % 10), Math.max(currentYear, ...years)], 10);
}

export const countryTrendByDecade = oncePerDataset(
  (dataset, countryIndex: number, currentYear: number) =>
    byDecade(dataset, vintagesOf(dataset)[countryIndex], currentYear),
);

export const worldTrendByDecade = oncePerDataset((dataset, currentYear: number) =>
  byDecade(dataset, vintagesOf(dataset).flat(), currentYear),
);

/** Each fuel ends with the last year that its source dates: a zero after it would be a guess. */
export const worldTrendByYear = oncePerDataset((dataset): RenewableTrend => {
  const renewables = renewablesAmong(vintagesOf(dataset).flat());
  const trend = trendOf(dataset, renewables, [FIRST_CHART_YEAR, publishedYearOf(dataset)], 1);
  const fuels = trend.fuels.map(({ fuel, capacityMw }) => ({
    fuel,
    capacityMw: capacityMw.map((mw, at) => (capacityMw.slice(at).some(Boolean) ? mw : null)),
  }));
  return { ...trend, fuels };
});
