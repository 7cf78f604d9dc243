import { getUnitTable } from '../dataset/unitTable';
import { getCo2TPerMw } from '../emissions/rates';
import { FUELS } from '../model/fuels';
import { PLANNED, STATUSES, type Status } from '../model/status';
import { addPlantAmount, type PlantAmount } from '../query/plantAmounts';
import { FIRST_YEAR, getReleaseYear, LAST_YEAR } from '../timeline/serviceYears';
import { oncePer } from '../util/memo';
import { sumOf } from '../util/sum';
import type { Fleet } from './fleet';
import { forEachSpan } from './spans';
import { createGrid, type FuelYearGrid } from './years';

/** The statuses of the units that have years of service ahead. */
export const COMMITTED_STATUSES = ['operating', 'construction', 'planned'] as const;

/** A running sum below this is the rounding error left when every unit has closed. */
const MAX_RESIDUE = 1e-4;

export interface Outlook {
  /** In service at the end of each year. */
  capacityMw: FuelYearGrid;
  /** Of that capacity, at today's rates. 0 before the release year. */
  annualCo2T: FuelYearGrid;
  /** From the release year until each unit closes. Indexed like `STATUSES`, then like `FUELS`. */
  committedCo2T: number[][];
}

/** Records each span as a step up and a step down, so a unit costs the same whatever its life. */
export const getOutlook = oncePer((fleet: Fleet): Outlook => {
  const { dataset, unitMw, includesPlanned } = fleet;
  const { row: unitRow, status } = getUnitTable(dataset);
  const { fuel: fuelByRow, factors } = dataset.plants;
  const co2TPerMw = getCo2TPerMw(dataset);
  const releaseYear = getReleaseYear(dataset);
  const mwSteps = createGrid();
  const co2Steps = createGrid();
  const committedCo2T = STATUSES.map(() => FUELS.map(() => 0));

  forEachSpan(fleet, (index, fromYear, untilYear) => {
    const row = unitRow[index];
    const fuel = fuelByRow[row];
    const mw = unitMw[index];
    const isCounted = includesPlanned || status[index] !== PLANNED;
    if (isCounted) addSteps(mwSteps[fuel], fromYear, untilYear, mw);

    const co2T = mw * co2TPerMw[factors[row]];
    if (co2T === 0) return;
    const yearCount = countRemainingYears(fromYear, untilYear, releaseYear);
    committedCo2T[status[index]][fuel] += co2T * yearCount;
    if (isCounted) addSteps(co2Steps[fuel], untilYear - yearCount, untilYear, co2T);
  });
  return {
    capacityMw: mwSteps.map(accumulateSteps),
    annualCo2T: co2Steps.map(accumulateSteps),
    committedCo2T,
  };
});

function addSteps(steps: number[], fromYear: number, untilYear: number, amount: number): void {
  const firstYear = fromYear > FIRST_YEAR ? fromYear : FIRST_YEAR;
  if (firstYear >= untilYear || firstYear > LAST_YEAR) return;
  steps[firstYear - FIRST_YEAR] += amount;
  if (untilYear <= LAST_YEAR) steps[untilYear - FIRST_YEAR] -= amount;
}

function accumulateSteps(steps: readonly number[]): number[] {
  let total = 0;
  return steps.map((step) => {
    total += step;
    return total < MAX_RESIDUE ? 0 : total;
  });
}

function countRemainingYears(fromYear: number, untilYear: number, releaseYear: number): number {
  return Math.max(0, untilYear - Math.max(fromYear, releaseYear));
}

/** The committed CO₂ of the units with `status`, whether or not the fleet's totals include them. */
export function getCommittedCo2T(fleet: Fleet, status: Status): number {
  return sumOf(getOutlook(fleet).committedCo2T[STATUSES.indexOf(status)], (co2T) => co2T);
}

export function getTotalCommittedCo2T(fleet: Fleet): number {
  return sumOf(COMMITTED_STATUSES, (status) =>
    status !== 'planned' || fleet.includesPlanned ? getCommittedCo2T(fleet, status) : 0,
  );
}

/** The plants behind `getCommittedCo2T`, with their tonnes. */
export function listCommittedPlants(fleet: Fleet, status: Status): PlantAmount[] {
  const { dataset, unitMw } = fleet;
  const units = getUnitTable(dataset);
  const statusIndex = STATUSES.indexOf(status);
  const co2TPerMw = getCo2TPerMw(dataset);
  const releaseYear = getReleaseYear(dataset);
  const plants: PlantAmount[] = [];
  forEachSpan(fleet, (index, fromYear, untilYear) => {
    const row = units.row[index];
    const co2T = unitMw[index] * co2TPerMw[dataset.plants.factors[row]];
    if (co2T === 0 || units.status[index] !== statusIndex) return;
    const yearCount = countRemainingYears(fromYear, untilYear, releaseYear);
    if (yearCount > 0) addPlantAmount(plants, row, co2T * yearCount);
  });
  return plants;
}
