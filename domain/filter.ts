import { CONTINENTS, type Continent } from './continents';
import { holds, lowerBound } from './dataset/columns';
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

/** Each group in use narrows what the one before left, so those that leave fewest go first. */
function passingRows(dataset: Dataset, filter: Filter): readonly number[] {
  const { plants } = dataset;
  let rows = filter.scope ? rowsWithIds(dataset, filter.scope.plantIds) : allRowsOf(dataset);
  rows = inCountries(dataset, rows, filter.countryCodes);
  rows = among(rows, plants.fuel, FUELS, filter.fuels);
  rows = among(rows, plants.continent, CONTINENTS, filter.continents);
  rows = within(rows, plants.capacityMw, filter.capacityMw, 0);
  rows = within(rows, plants.commissionYear, filter.commissionYear, NO_YEAR + 1);
  return among(rows, plants.status, STATUSES, filter.statuses);
}

const allRowsOf = oncePer(({ count }: Dataset): readonly number[] => {
  const rows = new Array<number>(count);
  for (let row = 0; row < count; row++) rows[row] = row;
  return rows;
});

function rowsWithIds(dataset: Dataset, ids: readonly string[]): readonly number[] {
  const isListed = new Uint8Array(dataset.count);
  for (const row of dataset.rowsOf(ids)) if (row !== undefined) isListed[row] = 1;
  return among(allRowsOf(dataset), isListed, [false, true], [true]);
}

function inCountries(
  { plants, countries, borderShares }: Dataset,
  rows: readonly number[],
  chosen: readonly string[],
): readonly number[] {
  const codes = countries.map(({ code }) => code);
  const secondSides = borderShares.filter(
    ({ row, country }) => chosen.includes(codes[country]) && holds(rows, row),
  );
  return secondSides.reduce(
    (kept, { row }) => {
      const at = lowerBound(kept, row);
      return kept[at] === row ? kept : kept.slice(0, at).concat(row, kept.slice(at));
    },
    among(rows, plants.country, codes, chosen),
  );
}

/** The rows whose value in `column`, a position in `all`, is one of those chosen. */
function among<Value>(
  rows: readonly number[],
  column: ArrayLike<number>,
  all: readonly Value[],
  chosen: readonly Value[],
): readonly number[] {
  if (chosen.length === 0) return rows;
  const isChosen = all.map((value) => chosen.includes(value));
  const kept: number[] = [];
  for (let at = 0, size = 0, count = rows.length; at < count; at++) {
    const row = rows[at];
    if (isChosen[column[row]]) kept[size++] = row;
  }
  return kept;
}

/** The rows whose value in `column` is in the range. Values below `leastKnown` never are. */
function within(
  rows: readonly number[],
  column: readonly number[],
  { min, max }: Range,
  leastKnown: number,
): readonly number[] {
  if (min === null && max === null) return rows;
  const low = Math.max(min ?? leastKnown, leastKnown);
  const high = max ?? Infinity;
  const kept: number[] = [];
  for (let at = 0, size = 0, count = rows.length; at < count; at++) {
    const value = column[rows[at]];
    if (value >= low && value <= high) kept[size++] = rows[at];
  }
  return kept;
}
