import { NO_YEAR } from '../dataset/format';
import { getUnitTable } from '../dataset/unitTable';
import { MOTHBALLED, OPERATING, PLANNED, RETIRED } from '../model/status';
import { addPlantAmount, type PlantAmount } from '../query/plantAmounts';
import { FIRST_YEAR, LAST_YEAR } from '../timeline/serviceYears';
import { oncePer } from '../util/memo';
import type { Fleet } from './fleet';
import { forEachSpan } from './spans';
import { createGrid, type FuelYearGrid } from './years';

export const CHANGE_KINDS = ['added', 'closed'] as const;

export type ChangeKind = (typeof CHANGE_KINDS)[number];

/** MW by fuel and year, split by whether a source gives the year or we estimate it. */
export type Changes = Record<ChangeKind, { datedMw: FuelYearGrid; estimatedMw: FuelYearGrid }>;

type ChangeVisitor = (
  kind: ChangeKind,
  unitIndex: number,
  year: number,
  isEstimated: boolean,
) => void;

/**
 * Undated operating units join the fleet in the release year and mothballed ones leave it then.
 * Neither happened in that year, so neither is visited.
 */
function forEachChange(
  fleet: Fleet,
  firstYear: number,
  lastYear: number,
  visit: ChangeVisitor,
): void {
  const { dataset, openYear, closeYear, includesPlanned } = fleet;
  const { status, startYear, announcedYear } = getUnitTable(dataset);
  const isUndatedOperating = (index: number): boolean =>
    status[index] === OPERATING && startYear[index] === NO_YEAR;

  forEachSpan(fleet, (index, fromYear, untilYear) => {
    if (status[index] === PLANNED && !includesPlanned) return;
    const opens = fromYear >= firstYear && fromYear <= lastYear && fromYear === openYear[index];
    if (opens && fromYear <= untilYear && !isUndatedOperating(index)) {
      visit('added', index, fromYear, fromYear !== startYear[index]);
    }
    const closes =
      untilYear >= firstYear && untilYear <= lastYear && untilYear === closeYear[index];
    if (closes && status[index] !== MOTHBALLED) {
      const isDated = status[index] === RETIRED || untilYear === announcedYear[index];
      visit('closed', index, untilYear, !isDated);
    }
  });
}

export const getChanges = oncePer((fleet: Fleet): Changes => {
  const { dataset, unitMw } = fleet;
  const { row } = getUnitTable(dataset);
  const { fuel } = dataset.plants;
  const changes: Changes = {
    added: { datedMw: createGrid(), estimatedMw: createGrid() },
    closed: { datedMw: createGrid(), estimatedMw: createGrid() },
  };
  forEachChange(fleet, FIRST_YEAR, LAST_YEAR, (kind, index, year, isEstimated) => {
    const grid = isEstimated ? changes[kind].estimatedMw : changes[kind].datedMw;
    grid[fuel[row[index]]][year - FIRST_YEAR] += unitMw[index];
  });
  return changes;
});

/** The plants at which units open or close in `year`, with the MW of those units. */
export function listChangedPlants(fleet: Fleet, year: number): Record<ChangeKind, PlantAmount[]> {
  const { row } = getUnitTable(fleet.dataset);
  const plants: Record<ChangeKind, PlantAmount[]> = { added: [], closed: [] };
  forEachChange(fleet, year, year, (kind, index, _, isEstimated) => {
    addPlantAmount(plants[kind], row[index], fleet.unitMw[index], isEstimated);
  });
  return plants;
}
