import type { Dataset } from '../dataset/dataset';
import { lifetimeCo2T, yearsInService } from '../emissions/emissions';
import { plantTable } from '../export/plantTable';
import { rounded, type Cell, type Table } from '../export/table';
import type { PlantRef } from './items';
import { PLANT_GONE, type Located } from './plantRefs';

/** Adds a `note` column, and a row with the id and saved name of each plant in `missing`. */
function appendMissingPlants(table: Table, missing: readonly PlantRef[]): Table {
  const header = [...table.header, 'note'];
  return {
    header,
    rowCount: table.rowCount + missing.length,
    cellsAt(index) {
      if (index < table.rowCount) return [...table.cellsAt(index), null];
      const cells: Record<string, Cell> = { ...missing[index - table.rowCount], note: PLANT_GONE };
      return header.map((heading) => cells[heading] ?? null);
    },
  };
}

export function createListTable(dataset: Dataset, { rows, missing }: Located): Table {
  return appendMissingPlants(plantTable(dataset, rows), missing);
}

export function createComparisonTable(
  dataset: Dataset,
  { rows, missing }: Located,
  currentYear: number,
): Table {
  const table = plantTable(dataset, rows, {
    after: {
      ageYears: (plant) => yearsInService(plant, currentYear),
      lifetimeCo2T: (plant) => rounded(lifetimeCo2T(plant, currentYear)),
    },
  });
  return appendMissingPlants(table, missing);
}
