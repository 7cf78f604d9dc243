import type { Dataset } from '../dataset/dataset';
import { NO_YEAR } from '../dataset/format';
import { CONTINENTS, type Continent } from '../model/continents';
import { FUELS, type Fuel } from '../model/fuels';
import { oncePer } from '../util/memo';
import { STATUSES, type Status } from '../model/status';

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

// Hermes grows a long array slowly but copies one fast, so the rows are copied and then thinned.
function passingRows(dataset: Dataset, filter: Filter): number[] {
  const { kind, capacityMw, commissionYear } = dataset.plants;
  const rows = filter.scope
    ? rowsWithIds(dataset, filter.scope.plantIds)
    : allRowsOf(dataset).concat();
  keepKinds(rows, kind, passingKinds(dataset, filter));
  keepRange(rows, capacityMw, filter.capacityMw, 0);
  keepRange(rows, commissionYear, filter.commissionYear, NO_YEAR + 1);
  return rows;
}

const allRowsOf = oncePer(({ count }: Dataset): readonly number[] => {
  const rows = new Array<number>(count);
  for (let row = 0; row < count; row++) rows[row] = row;
  return rows;
});

function rowsWithIds(dataset: Dataset, ids: readonly string[]): number[] {
  return [...new Set(dataset.rowsOf(ids))].filter((row) => row !== undefined).sort((a, b) => a - b);
}

/** 1 for each kind of plant that the filter's groups allow. */
function passingKinds({ kinds, countries }: Dataset, filter: Filter): Uint8Array {
  const { fuel, status, continent, country, secondCountry } = kinds;
  const allCodes = countries.map(({ code }) => code);
  const codes = allowed(allCodes, filter.countryCodes);
  const fuels = allowed(FUELS, filter.fuels);
  const statuses = allowed(STATUSES, filter.statuses);
  const continents = allowed(CONTINENTS, filter.continents);

  const passes = new Uint8Array(fuel.length);
  for (let kind = 0, count = passes.length; kind < count; kind++) {
    if (
      (codes[country[kind]] || codes[secondCountry[kind]]) &&
      fuels[fuel[kind]] &&
      continents[continent[kind]] &&
      statuses[status[kind]]
    ) {
      passes[kind] = 1;
    }
  }
  return passes;
}

function allowed<Value>(all: readonly Value[], chosen: readonly Value[]): boolean[] {
  return all.map((value) => chosen.length === 0 || chosen.includes(value));
}

function keepKinds(rows: number[], kind: ArrayLike<number>, passes: Uint8Array): void {
  let kept = 0;
  for (let at = 0, count = rows.length; at < count; at++) {
    const row = rows[at];
    if (passes[kind[row]]) rows[kept++] = row;
  }
  rows.length = kept;
}

/** A value below `leastKnown` stands for unknown, which is in no range that has an end. */
function keepRange(
  rows: number[],
  column: ArrayLike<number>,
  { min, max }: Range,
  leastKnown: number,
): void {
  if (min === null && max === null) return;
  const low = Math.max(min ?? leastKnown, leastKnown);
  const high = max ?? Infinity;
  let kept = 0;
  for (let at = 0, count = rows.length; at < count; at++) {
    const value = column[rows[at]];
    if (value >= low && value <= high) rows[kept++] = rows[at];
  }
  rows.length = kept;
}
