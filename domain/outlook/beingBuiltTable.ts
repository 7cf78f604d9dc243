import type { Basis } from '../citation/basis';
import type { Dataset } from '../dataset/dataset';
import { createCreditColumns } from '../export/creditColumns';
import { RANK_COLUMN, rounded, tableOf, type Table } from '../export/table';
import type { Status } from '../model/status';
import type { CapacityPart } from './beingBuilt';

interface Breakdown {
  parts: readonly CapacityPart[];
  /** The area and fuel that `parts` cover. */
  subject: string;
  status: Status;
  basis: Basis;
}

/** docs/export.md describes the columns. */
export function createBeingBuiltTable(dataset: Dataset, breakdown: Breakdown): Table {
  const { parts, subject, status, basis } = breakdown;
  return tableOf(parts, {
    ...RANK_COLUMN,
    name: ({ name }) => name,
    fuel: (part) => (part.kind === 'fuel' ? part.fuel : null),
    countryCode: (part) => (part.kind === 'country' ? part.countryCode : null),
    capacityMw: ({ capacityMw }) => rounded(capacityMw, 2),
    status: () => status,
    scope: () => subject,
    ...createCreditColumns(dataset, basis.sources),
  });
}
