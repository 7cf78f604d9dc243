import { CONTINENTS, type Continent } from './continents';
import type { Dataset } from './dataset/dataset';
import { NO_YEAR } from './dataset/format';
import { FUELS, type Fuel } from './fuels';
import { oncePer } from './memo';
import { STATUSES, type Status } from './plant';

/** Inclusive. Null leaves that end open. */
export interface Range {
  min: number | null;
  max: number | null;
}

/** OR within a group, AND between groups. An empty group means all. */
export interface Filter {
  continents: Continent[];
  countryCodes: string[];
  fuels: Fuel[];
  statuses: Status[];
  capacityMw: Range;
  /** With either end set, plants of unknown year are left out. */
  commissionYear: Range;
  /** A named set of plants, such as a saved list or an owner's fleet. */
  scope: { label: string; plantIds: string[] } | null;
}

export const DEFAULT_FILTER: Filter = {
  continents: [],
  countryCodes: [],
  fuels: [],
  statuses: ['operating'],
  capacityMw: { min: null, max: null },
  commissionYear: { min: null, max: null },
  scope: null,
};

/**
 * The rows that pass the filter, ascending. A binational plant is in both of its countries.
 * The same filter object gives the same array, so the map, the count and the table share one pass.
 */
export function selectRows(dataset: Dataset, filter: Filter): readonly number[] {
  return selectorOf(dataset)(filter);
}

const selectorOf = oncePer((dataset: Dataset) =>
  oncePer((filter: Filter) => passingRows(dataset, filter)),
);

function passingRows(dataset: Dataset, filter: Filter): number[] {
  const { plants, countries, borderShares } = dataset;
  const fuels = allowed(FUELS, filter.fuels);
  const statuses = allowed(STATUSES, filter.statuses);
  const continents = allowed(CONTINENTS, filter.continents);
  const codes = allowed(
    countries.map(({ code }) => code),
    filter.countryCodes,
  );
  const sharedRows = borderShares.filter((share) => codes[share.country]).map(({ row }) => row);
  const scope = filter.scope && new Set(dataset.rowsOf(filter.scope.plantIds));
  const { capacityMw: mw, commissionYear: years } = filter;
  const firstYear = years.min ?? (years.max === null ? NO_YEAR : NO_YEAR + 1);

  const rows: number[] = [];
  for (let row = 0; row < dataset.count; row++) {
    if (
      fuels[plants.fuel[row]] &&
      statuses[plants.status[row]] &&
      continents[plants.continent[row]] &&
      (codes[plants.country[row]] || sharedRows.includes(row)) &&
      plants.capacityMw[row] >= (mw.min ?? 0) &&
      plants.capacityMw[row] <= (mw.max ?? Infinity) &&
      plants.commissionYear[row] >= firstYear &&
      plants.commissionYear[row] <= (years.max ?? Infinity) &&
      (scope === null || scope.has(row))
    ) {
      rows.push(row);
    }
  }
  return rows;
}

function allowed<Value>(all: readonly Value[], chosen: readonly Value[]): boolean[] {
  return all.map((value) => chosen.length === 0 || chosen.includes(value));
}
