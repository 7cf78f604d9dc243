import { NO_YEAR } from '../dataset/format';
import { getUnitTable } from '../dataset/unitTable';
import { PLANNED, STATUS_PROFILES, STATUSES } from '../model/status';
import { addPlantAmount, type PlantAmount } from '../query/plantAmounts';
import { NEVER } from '../timeline/serviceYears';
import { oncePer } from '../util/memo';
import type { Fleet } from './fleet';
import { forEachSpan } from './spans';

const IS_COMMISSIONED = STATUSES.map((status) => STATUS_PROFILES[status].isCommissioned);

export interface UndatedPlants {
  /** Units that lack a start or closing year, so that past years leave them out. */
  built: PlantAmount[];
  /** Units whose start year is assumed. */
  unbuilt: PlantAmount[];
}

export const getUndatedPlants = oncePer((fleet: Fleet): UndatedPlants => {
  const { dataset, unitMw, openYear, includesPlanned } = fleet;
  const { row, status, startYear } = getUnitTable(dataset);
  const plants: UndatedPlants = { built: [], unbuilt: [] };
  forEachSpan(fleet, (index, fromYear) => {
    const isUndated = startYear[index] === NO_YEAR || fromYear === NEVER;
    if (!isUndated || fromYear !== openYear[index]) return;
    if (IS_COMMISSIONED[status[index]]) {
      addPlantAmount(plants.built, row[index], unitMw[index]);
    } else if (fromYear !== NEVER && (includesPlanned || status[index] !== PLANNED)) {
      addPlantAmount(plants.unbuilt, row[index], unitMw[index]);
    }
  });
  return plants;
});
