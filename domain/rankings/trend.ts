import type { Dataset } from '../dataset/dataset';
import { NO_YEAR } from '../dataset/format';
import { FUEL_PROFILES, type Fuel } from '../model/fuels';
import type { NamedArea } from '../query/area';
import { getReleaseYear } from '../timeline/serviceYears';
import { sumOf } from '../util/sum';
import { RENEWABLE_FUELS } from './areaFigures';
import { getAreaVintages, type Vintage } from './vintages';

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

const getRenewableVintages = (dataset: Dataset, area: NamedArea): Vintage[] =>
  getAreaVintages(dataset, area).filter(({ fuel }) => FUEL_PROFILES[fuel].isRenewable);

function computeTrend(
  dataset: Dataset,
  renewables: readonly Vintage[],
  [firstYear, lastYear]: [number, number],
  periodYears: number,
): RenewableTrend {
  const periods = yearsBetween(firstYear, lastYear, periodYears).map((year) => ({
    firstYear: year,
    isPartial: year + periodYears > getReleaseYear(dataset),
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

export function computeTrendByDecade(
  dataset: Dataset,
  area: NamedArea,
  currentYear: number,
): RenewableTrend {
  const renewables = getRenewableVintages(dataset, area);
  const years = new Set(renewables.map(({ startYear }) => startYear));
  years.delete(NO_YEAR);
  const firstYear = Math.min(FIRST_CHART_YEAR, ...years);
  const lastYear = Math.max(currentYear, ...years);
  return computeTrend(dataset, renewables, [firstYear - (firstYear % 10), lastYear], 10);
}

/** Each fuel ends with the last year that its source dates: a zero after it would be a guess. */
export function computeTrendByYear(dataset: Dataset, area: NamedArea): RenewableTrend {
  const renewables = getRenewableVintages(dataset, area);
  const trend = computeTrend(dataset, renewables, [FIRST_CHART_YEAR, getReleaseYear(dataset)], 1);
  const fuels = trend.fuels.map(({ fuel, capacityMw }) => ({
    fuel,
    capacityMw: capacityMw.map((mw, index) => (capacityMw.slice(index).some(Boolean) ? mw : null)),
  }));
  return { ...trend, fuels };
}
