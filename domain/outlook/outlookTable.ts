import { createCreditColumns } from '../export/creditColumns';
import { rounded, tableOf, type Cell, type Table } from '../export/table';
import { FUELS } from '../model/fuels';
import { STATUSES, type Status } from '../model/status';
import { getPeriod } from '../timeline/period';
import { FIRST_YEAR, getReleaseYear } from '../timeline/serviceYears';
import { sumOf } from '../util/sum';
import { getChanges } from './changes';
import { getAssumedLifeYears, type Fleet } from './fleet';
import { getOutlook } from './outlook';
import { describeCommittedCo2 } from './outlookBasis';
import { OUTLOOK_YEARS, type FuelYearGrid } from './years';

interface FuelYear {
  fuelIndex: number;
  year: number;
}

type Column = (item: FuelYear) => Cell;

/** One row for each year and each fuel of the fleet. docs/export.md describes the columns. */
export function createOutlookTable(fleet: Fleet, scopeName: string): Table {
  const { dataset, rows, includesPlanned } = fleet;
  const { capacityMw, annualCo2T, committedCo2T } = getOutlook(fleet);
  const { added, closed } = getChanges(fleet);
  const releaseYear = getReleaseYear(dataset);
  const fuelIndexes = [...new Set(rows.map((row) => dataset.plants.fuel[row]))].sort(
    (a, b) => a - b,
  );

  function createMwColumn(...grids: FuelYearGrid[]): Column {
    return ({ fuelIndex, year }) => {
      const mw = sumOf(grids, (grid) => grid[fuelIndex][year - FIRST_YEAR]);
      return rounded(mw, 2);
    };
  }

  function createCommittedColumn(status: Status): Column {
    const co2TByFuel = committedCo2T[STATUSES.indexOf(status)];
    return ({ fuelIndex, year }) => (year === releaseYear ? rounded(co2TByFuel[fuelIndex]) : null);
  }

  return tableOf<FuelYear>(
    OUTLOOK_YEARS.flatMap((year) => fuelIndexes.map((fuelIndex) => ({ fuelIndex, year }))),
    {
      scope: () => scopeName,
      year: ({ year }) => year,
      period: ({ year }) => getPeriod(dataset, year),
      fuel: ({ fuelIndex }) => FUELS[fuelIndex],
      capacityMw: createMwColumn(capacityMw),
      addedMw: createMwColumn(added.datedMw, added.estimatedMw),
      closedMw: createMwColumn(closed.datedMw, closed.estimatedMw),
      estimatedAddedMw: createMwColumn(added.estimatedMw),
      estimatedClosedMw: createMwColumn(closed.estimatedMw),
      annualCo2T: ({ fuelIndex, year }) =>
        year < releaseYear ? null : rounded(annualCo2T[fuelIndex][year - FIRST_YEAR]),
      committedOperatingCo2T: createCommittedColumn('operating'),
      committedConstructionCo2T: createCommittedColumn('construction'),
      committedPlannedCo2T: createCommittedColumn('planned'),
      assumedLifeYears: ({ fuelIndex }) => getAssumedLifeYears(FUELS[fuelIndex], fleet),
      plannedUnits: () => (includesPlanned ? 'included' : 'excluded'),
      ...createCreditColumns(dataset, describeCommittedCo2(fleet).sources),
    },
  );
}
