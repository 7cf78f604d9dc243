import type { Dataset } from '../dataset/dataset';
import { NO_YEAR } from '../dataset/format';
import { oncePerDataset } from '../dataset/once';
import type { Plant } from '../model/plant';
import { DEFAULT_FILTER } from '../query/filter';
import { selectRows } from '../query/selection';
import { forEachSide, operatingRows } from '../query/walk';
import { oncePer } from '../util/memo';
import { rankCountries, type Country } from './countries';

const BOARD_SIZE = 50;
const PLANTS_PER_COUNTRY = 5;

/** What sorting would put first, found in one pass. Equal items keep their order. */
function firstOf<Item>(
  items: readonly Item[],
  limit: number,
  compare: (a: Item, b: Item) => number,
): Item[] {
  const first: Item[] = [];
  for (let at = 0, count = items.length; at < count; at++) {
    let place = first.length;
    while (place > 0 && compare(items[at], first[place - 1]) < 0) place--;
    if (place === limit) continue;
    first.splice(place, 0, items[at]);
    if (first.length > limit) first.pop();
  }
  return first;
}

export const largestRows = oncePer((dataset: Dataset): number[] => {
  const { capacityMw } = dataset.plants;
  return firstOf(operatingRows(dataset), BOARD_SIZE, (a, b) => capacityMw[b] - capacityMw[a]);
});

/** Of one year, the largest first. */
export const oldestRows = oncePer((dataset: Dataset): number[] => {
  const { capacityMw, commissionYear: year } = dataset.plants;
  const dated = operatingRows(dataset).filter((row) => year[row] !== NO_YEAR);
  return firstOf(dated, BOARD_SIZE, (a, b) => year[a] - year[b] || capacityMw[b] - capacityMw[a]);
});

export const mostPollutingCountries = oncePer((dataset: Dataset): Country[] =>
  rankCountries(dataset, ({ annualCo2T }) => annualCo2T).slice(0, BOARD_SIZE),
);

export const cleanestCountries = oncePer((dataset: Dataset): Country[] =>
  rankCountries(dataset, ({ co2PerMwh }) => co2PerMwh && -co2PerMwh).slice(0, BOARD_SIZE),
);

/** A country's largest plants, by the MW of each that are its own. */
export const largestPlantsIn = oncePerDataset(
  (dataset, code: string): { plant: Plant; ownMw: number }[] => {
    const sides: { row: number; ownMw: number }[] = [];
    const rows = selectRows(dataset, { ...DEFAULT_FILTER, countryCodes: [code] });
    forEachSide(dataset, rows, (row, country, fraction) => {
      if (dataset.countries[country].code !== code) return;
      sides.push({ row, ownMw: dataset.plants.capacityMw[row] * fraction });
    });
    return firstOf(sides, PLANTS_PER_COUNTRY, (a, b) => b.ownMw - a.ownMw).map(
      ({ row, ownMw }) => ({ plant: dataset.plantAt(row), ownMw }),
    );
  },
);
