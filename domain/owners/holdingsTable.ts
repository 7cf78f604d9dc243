import type { Dataset } from '../dataset/dataset';
import { currentAnnualCo2T } from '../emissions/emissions';
import { plantTable } from '../export/plantTable';
import { rounded, type Cell, type Table } from '../export/table';
import type { Holding } from './holdings';

/** A company's plants for export, each in full and by the company's share. */
export function holdingsTable(dataset: Dataset, holdings: readonly Holding[]): Table {
  function partOf(whole: number | null, { sharePct }: Holding): Cell {
    return whole === null || sharePct === null ? null : rounded((whole * sharePct) / 100, 2);
  }
  const rows = holdings.map(({ row }) => row);
  return plantTable(dataset, rows, {
    after: {
      role: (_, at) => holdings[at].role,
      sharePct: (_, at) => rounded(holdings[at].sharePct, 2),
      shareCapacityMw: (plant, at) => partOf(plant.capacityMw, holdings[at]),
      shareAnnualCo2T: (plant, at) => partOf(currentAnnualCo2T(plant), holdings[at]),
    },
  });
}
