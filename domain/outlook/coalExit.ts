import { getUnitTable } from '../dataset/unitTable';
import { FUELS } from '../model/fuels';
import { PLANNED } from '../model/status';
import { addPlantAmount, type PlantAmount } from '../query/plantAmounts';
import { getReleaseYear } from '../timeline/serviceYears';
import { oncePer } from '../util/memo';
import type { Fleet } from './fleet';
import { forEachSpan } from './spans';

const COAL = FUELS.indexOf('coal');

/** A national target to leave coal. */
export interface CoalExit {
  countryName: string;
  year: number;
  /** The coal in service at the end of `year` or, if that is before the release, at the release. */
  runningPlants: PlantAmount[];
}

/** Null unless all the fleet's coal is in one country, and that country has a target. */
export const findCoalExit = oncePer((fleet: Fleet): CoalExit | null => {
  const { dataset, unitMw, includesPlanned } = fleet;
  const { fuel, country } = dataset.plants;
  const rows: number[] = [];
  for (const row of fleet.rows) {
    if (fuel[row] !== COAL) continue;
    if (rows.length > 0 && country[row] !== country[rows[0]]) return null;
    rows.push(row);
  }
  if (rows.length === 0) return null;
  const { name: countryName, coalPhaseOutYear: year } = dataset.countries[country[rows[0]]];
  if (year === null) return null;

  const units = getUnitTable(dataset);
  const checkedYear = Math.max(year, getReleaseYear(dataset));
  const runningPlants: PlantAmount[] = [];
  forEachSpan({ ...fleet, rows }, (index, fromYear, untilYear) => {
    const isCounted = includesPlanned || units.status[index] !== PLANNED;
    if (isCounted && fromYear <= checkedYear && checkedYear < untilYear) {
      addPlantAmount(runningPlants, units.row[index], unitMw[index]);
    }
  });
  return { countryName, year, runningPlants };
});
