import type { Dataset } from '../dataset/dataset';
import { createCreditColumns } from '../export/creditColumns';
import { RANK_COLUMN, rounded, tableOf, type Table } from '../export/table';
import { WORLD, type NamedArea } from '../query/area';
import { DEFAULT_FILTER, type Filter } from '../query/filter';
import { computeEquityTotals, type EquityTotals } from './equityTotals';
import { createHoldingFilter, type FuelGroup } from './holdings';
import { rankGroups, type GroupMeasure, type RankedGroup } from './ranking';
import { SUBSETS } from './subsets';

export type CompanyBoardId = 'co2' | 'capacity' | 'coal' | 'renewables' | 'coalConstruction';

export interface CompanyBoard {
  measure: GroupMeasure;
  subset: 'operating' | 'construction' | 'planned';
  fuel?: FuelGroup;
}

export const COMPANY_BOARDS: Record<CompanyBoardId, CompanyBoard> = {
  co2: { measure: 'annualCo2T', subset: 'operating' },
  capacity: { measure: 'capacityMw', subset: 'operating' },
  coal: { measure: 'capacityMw', subset: 'operating', fuel: 'coal' },
  renewables: { measure: 'capacityMw', subset: 'operating', fuel: 'renewable' },
  coalConstruction: { measure: 'capacityMw', subset: 'construction', fuel: 'coal' },
};

type BoardCriteria = Omit<CompanyBoard, 'measure'>;

export function createBoardFilter({ subset, fuel }: BoardCriteria, { area }: NamedArea): Filter {
  return createHoldingFilter({ subset: SUBSETS[subset], fuel, area });
}

/** `groups` with every measure of what they hold in `area`. docs/export.md describes the columns. */
export function createGroupTable(
  dataset: Dataset,
  groups: readonly RankedGroup[],
  area: NamedArea,
): Table {
  const operating = computeBoardTotals(dataset, COMPANY_BOARDS.capacity, area);

  function createMwColumn(criteria: BoardCriteria): (group: RankedGroup) => number | null {
    const { capacityMw } = computeBoardTotals(dataset, criteria, area);
    return ({ company }) => rounded(capacityMw[company], 2);
  }

  return tableOf(groups, {
    ...RANK_COLUMN,
    name: ({ name }) => name,
    area: () => area.name,
    shareCapacityMw: ({ company }) => rounded(operating.capacityMw[company], 2),
    shareAnnualCo2T: ({ company }) => rounded(operating.annualCo2T[company], 2),
    assumedCapacityMw: ({ company }) =>
      rounded(operating.capacityMw[company] - operating.statedMw[company], 2),
    shareCoalMw: createMwColumn(COMPANY_BOARDS.coal),
    shareRenewableMw: createMwColumn(COMPANY_BOARDS.renewables),
    shareConstructionMw: createMwColumn({ subset: 'construction' }),
    shareCoalConstructionMw: createMwColumn(COMPANY_BOARDS.coalConstruction),
    sharePlannedMw: createMwColumn({ subset: 'planned' }),
    ...createCreditColumns(dataset),
  });
}

/** Every group that operates, builds or plans a unit, the largest operating capacity first. */
export function createAllGroupsTable(dataset: Dataset): Table {
  const filter: Filter = { ...DEFAULT_FILTER, statuses: ['operating', 'construction', 'planned'] };
  const { capacityMw } = computeBoardTotals(dataset, COMPANY_BOARDS.capacity, WORLD);
  const groups = rankGroups(dataset, filter, 'capacityMw').sort(
    (a, b) => capacityMw[b.company] - capacityMw[a.company],
  );
  return createGroupTable(dataset, groups, WORLD);
}

function computeBoardTotals(
  dataset: Dataset,
  criteria: BoardCriteria,
  area: NamedArea,
): EquityTotals {
  return computeEquityTotals(dataset, createBoardFilter(criteria, area), {
    skipsCoveredStakes: true,
  });
}
