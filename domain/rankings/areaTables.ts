import { GENERATION_FUELS, type GenerationFuel } from '../dataset/content';
import type { Dataset } from '../dataset/dataset';
import type { Generation } from '../emissions/generation';
import { createCreditColumns } from '../export/creditColumns';
import { rounded, tableOf, type ExportColumns, type Table } from '../export/table';
import type { NamedArea } from '../query/area';
import type { Totals } from '../query/totals';
import {
  describeCapacity,
  describeCo2,
  describeListedCapacity,
  describeListedCo2,
} from './areaBasis';
import { getAreaFigures } from './areas';
import { getGenerationHistory } from './history';
import { MEASURES } from './measures';
import type { RenewableTrend } from './trend';
import { listCapacityParts } from './unlistedCapacity';

// The tables behind an area's charts. docs/export.md describes the columns.

const GROUP_COLUMNS: Record<GenerationFuel, string> = {
  coal: 'coalTwh',
  other_fossil: 'otherFossilTwh',
  gas: 'gasTwh',
  nuclear: 'nuclearTwh',
  hydro: 'hydroTwh',
  wind: 'windTwh',
  solar: 'solarTwh',
  bioenergy: 'bioenergyTwh',
  other_renewables: 'otherRenewablesTwh',
};

interface HistoryRow {
  area: NamedArea;
  year: number;
  generation: Generation;
}

/** One row for each area and year. */
export function createHistoryTable(dataset: Dataset, areas: readonly NamedArea[]): Table {
  const rows = areas.flatMap((area) =>
    [...getGenerationHistory(dataset, area)].map(([year, generation]) => ({
      area,
      year,
      generation,
    })),
  );
  const columns: ExportColumns<HistoryRow> = {
    area: ({ area }) => area.name,
    year: ({ year }) => year,
  };
  for (const { column, compute } of Object.values(MEASURES)) {
    columns[column] = ({ generation }) => rounded(compute(generation), 3);
  }
  for (const group of GENERATION_FUELS) {
    columns[GROUP_COLUMNS[group]] = ({ generation }) => rounded(generation.twhByGroup[group], 3);
  }
  const sources = new Set(areas.flatMap((area) => describeCo2(dataset, area).sources));
  return tableOf(rows, { ...columns, ...createCreditColumns(dataset, [...sources]) });
}

/** One row for each fuel. */
export function createCapacityTable(dataset: Dataset, area: NamedArea): Table {
  const { listed, unlistedMwByGroup } = getAreaFigures(dataset, area);
  return tableOf(listCapacityParts(listed.mwByFuel, unlistedMwByGroup), {
    area: () => area.name,
    fuel: ({ fuel }) => fuel ?? 'other_renewables',
    totalMw: ({ totalMw }) => rounded(totalMw, 2),
    listedMw: ({ listedMw }) => rounded(listedMw, 2),
    unlistedMw: ({ totalMw, listedMw }) => rounded(totalMw - listedMw, 2),
    ...createCreditColumns(dataset, describeCapacity(dataset, area).sources),
  });
}

/** One row for each of `parts`, which are the regions or continents of `area`. */
export function createSubareaTable(
  dataset: Dataset,
  area: NamedArea,
  parts: readonly (Totals & { name: string })[],
): Table {
  return tableOf(parts, {
    area: ({ name }) => name,
    listedPlantCount: ({ plantCount }) => plantCount,
    listedMw: ({ capacityMw }) => rounded(capacityMw, 2),
    listedCo2T: ({ annualCo2T }) => rounded(annualCo2T),
    ...createCreditColumns(dataset, describeListedCo2(dataset, area).sources),
  });
}

/** One row for each period and fuel. */
export function createTrendTable(dataset: Dataset, area: NamedArea, trend: RenewableTrend): Table {
  const rows = trend.periods.flatMap(({ firstYear }, index) =>
    trend.fuels.map(({ fuel, capacityMw }) => ({ firstYear, fuel, listedMw: capacityMw[index] })),
  );
  return tableOf(rows, {
    area: () => area.name,
    firstYear: ({ firstYear }) => firstYear,
    fuel: ({ fuel }) => fuel,
    listedMw: ({ listedMw }) => rounded(listedMw, 2),
    ...createCreditColumns(dataset, describeListedCapacity(dataset, area).sources),
  });
}
