import type { Dataset } from '../dataset/dataset';
import { FUEL_PROFILES, rankFuels, type Fuel } from '../model/fuels';
import { rankGroups } from '../owners/ranking';
import type { Filter } from '../query/filter';
import { getAllowedCountries, selectPlants } from '../query/selection';
import { computeTotals } from '../query/totals';
import { forEachSide } from '../query/walk';

const MAX_COMPANY_COUNT = 200;

/** One fuel's, country's or company's part of the capacity that a filter selects. */
export type CapacityPart = { name: string; capacityMw: number } & (
  { kind: 'fuel'; fuel: Fuel } | { kind: 'country'; countryCode: string } | { kind: 'company' }
);

type Splitter = (dataset: Dataset, filter: Filter) => CapacityPart[];

const SPLITTERS: Record<CapacityPart['kind'], Splitter> = {
  fuel: splitByFuel,
  country: splitByCountry,
  company: splitByCompany,
};

/** Largest first. Fuels and countries add up to the total; companies are only the largest groups. */
export function splitCapacity(
  dataset: Dataset,
  filter: Filter,
  kind: CapacityPart['kind'],
): CapacityPart[] {
  return SPLITTERS[kind](dataset, filter);
}

function splitByFuel(dataset: Dataset, filter: Filter): CapacityPart[] {
  const selection = selectPlants(dataset, filter);
  const { mwByFuel } = computeTotals(selection.dataset, selection.rows);
  return rankFuels(mwByFuel).map(({ fuel, mw }) => ({
    kind: 'fuel',
    fuel,
    name: FUEL_PROFILES[fuel].label,
    capacityMw: mw,
  }));
}

function splitByCountry(dataset: Dataset, filter: Filter): CapacityPart[] {
  const { dataset: projection, rows, sideFractions } = selectPlants(dataset, filter);
  const isAllowed = getAllowedCountries(dataset, filter);
  const parts = dataset.countries.map(({ code, name }): CapacityPart => ({
    kind: 'country',
    countryCode: code,
    name,
    capacityMw: 0,
  }));
  forEachSide(dataset, rows, (row, country, fraction) => {
    if (!isAllowed[country]) return;
    // With one side outside the filter, the projection already holds only the other side.
    const keptFraction = sideFractions.has(row) ? 1 : fraction;
    parts[country].capacityMw += projection.plants.capacityMw[row] * keptFraction;
  });
  return parts
    .filter(({ capacityMw }) => capacityMw > 0)
    .sort((a, b) => b.capacityMw - a.capacityMw);
}

function splitByCompany(dataset: Dataset, filter: Filter): CapacityPart[] {
  return rankGroups(dataset, filter, 'capacityMw', MAX_COMPANY_COUNT).map(
    ({ name, capacityMw }) => ({ kind: 'company', name, capacityMw }),
  );
}
