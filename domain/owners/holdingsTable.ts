import { plantTable } from '../export/plantTable';
import { rounded, type Table } from '../export/table';
import { STATUS_PROFILES } from '../model/status';
import { sharePct } from '../util/sum';
import type { HoldingSelection } from './holdings';

/** A company's plants for export, each in full and by the company's share. */
export function createHoldingsTable({ dataset, holdings }: HoldingSelection): Table {
  const rows = holdings.map(({ row }) => row);
  return plantTable(dataset, rows, {
    after: {
      role: (_, index) => holdings[index].role,
      sharePct: (plant, index) =>
        rounded(sharePct(holdings[index].capacityMw, plant.capacityMw), 2),
      shareCapacityMw: (_, index) => rounded(holdings[index].capacityMw, 2),
      shareAnnualCo2T: ({ status }, index) =>
        STATUS_PROFILES[status].isOperating ? rounded(holdings[index].annualCo2T, 2) : null,
      shareBasis: (_, index) => (holdings[index].assumedMw > 0 ? 'assumed' : 'stated'),
    },
  });
}
