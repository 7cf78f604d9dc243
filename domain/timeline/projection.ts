import type { Dataset } from '../dataset/dataset';
import { NO_YEAR } from '../dataset/format';
import type { PlantColumns } from '../dataset/plantColumns';
import { decodeYear } from '../dataset/plantReader';
import { getUnitTable } from '../dataset/unitTable';
import { ESTIMATED_CO2 } from '../model/factors';
import { retiredYearOf, type Plant } from '../model/plant';
import { OPERATING, STATUS_PROFILES, STATUSES } from '../model/status';
import { createLruCache } from '../util/lruCache';
import { oncePer } from '../util/memo';
import { isOpenRange } from '../util/range';
import { removeFloatNoise } from '../util/sum';
import { EXCLUDED, selectUnits, type UnitCriteria } from './unitSelection';

/** A projection of the full dataset takes about 3 MB. */
const MAX_CACHED_PROJECTIONS = 4;

const PRECEDENCES = STATUSES.map((status) => STATUS_PROFILES[status].precedence);

type ProjectedColumns = Pick<
  PlantColumns,
  'capacityMw' | 'operatingMw' | 'status' | 'commissionYear'
>;

const getProjectionCache = oncePer((_: Dataset) => createLruCache<Dataset>(MAX_CACHED_PROJECTIONS));

/**
 * Returns a dataset with the same rows, in which each plant consists of only the units that meet
 * `criteria`. A plant with no such unit has `capacityMw` 0. The `units` table is not projected.
 */
export function projectDataset(dataset: Dataset, criteria: UnitCriteria): Dataset {
  const { statuses, year, technologies, commissionYear } = criteria;
  const hasOnlyStatuses = year === null && technologies.length === 0 && isOpenRange(commissionYear);
  if (hasOnlyStatuses && statuses.length === 0) return dataset;

  const key = JSON.stringify([statuses, year, technologies, commissionYear]);
  return getProjectionCache(dataset)(key, () => {
    const { plants } = dataset;
    return hasOnlyStatuses && statuses.every((status) => STATUS_PROFILES[status].isOperating)
      ? { ...dataset, plants: { ...plants, capacityMw: plants.operatingMw } }
      : projectUnits(dataset, criteria);
  });
}

function projectUnits(dataset: Dataset, criteria: UnitCriteria): Dataset {
  const { offsets } = getUnitTable(dataset);
  const unitStatuses = selectUnits(dataset, criteria);
  const columns = sumSelectedUnits(dataset, unitStatuses);

  function readPlant(row: number): Plant {
    const plant = dataset.plantAt(row);
    const capacityMw = columns.capacityMw[row];
    const operatingMw = columns.operatingMw[row];
    const units = plant.units.flatMap((unit, offset) => {
      const status = unitStatuses[offsets[row] + offset];
      return status === EXCLUDED ? [] : { ...unit, status: STATUSES[status] };
    });
    // A source's CO₂ figure describes all of today's operating units and nothing else.
    const keepsCo2Basis = criteria.year === null && operatingMw === plant.operatingMw;
    return {
      ...plant,
      capacityMw,
      operatingMw,
      sharedWith: plant.sharedWith && scaleShare(plant.sharedWith, row),
      status: STATUSES[columns.status[row]],
      technologies: [...new Set(units.flatMap((unit) => unit.technologies))],
      commissionYear: decodeYear(columns.commissionYear[row]),
      retiredYear: retiredYearOf(units),
      units,
      factors: keepsCo2Basis ? plant.factors : { ...plant.factors, ...ESTIMATED_CO2 },
    };
  }

  function scaleShare<Share extends { capacityMw: number }>(share: Share, row: number): Share {
    const scale = columns.capacityMw[row] / dataset.plants.capacityMw[row];
    return { ...share, capacityMw: share.capacityMw * scale };
  }

  return {
    ...dataset,
    plants: { ...dataset.plants, ...columns },
    borderShares: dataset.borderShares.map((share) => scaleShare(share, share.row)),
    plantAt: readPlant,
  };
}

function sumSelectedUnits(dataset: Dataset, unitStatuses: Uint8Array): ProjectedColumns {
  const { count, row: unitRow, capacityMw: unitMw, startYear } = getUnitTable(dataset);
  const capacityMw = new Float64Array(dataset.count);
  const operatingMw = new Float64Array(dataset.count);
  const status = new Uint8Array(dataset.plants.status);
  const commissionYear = new Uint16Array(dataset.count);

  for (let index = 0, previousRow = -1; index < count; index++) {
    const unitStatus = unitStatuses[index];
    if (unitStatus === EXCLUDED) continue;
    const row = unitRow[index];
    const mw = unitMw[index];
    const year = startYear[index];
    if (row !== previousRow) {
      previousRow = row;
      capacityMw[row] = mw;
      if (unitStatus === OPERATING) operatingMw[row] = mw;
      status[row] = unitStatus;
      commissionYear[row] = year;
      continue;
    }
    capacityMw[row] = removeFloatNoise(capacityMw[row] + mw);
    if (unitStatus === OPERATING) operatingMw[row] = removeFloatNoise(operatingMw[row] + mw);
    if (PRECEDENCES[unitStatus] < PRECEDENCES[status[row]]) status[row] = unitStatus;
    if (year !== NO_YEAR && (commissionYear[row] === NO_YEAR || year < commissionYear[row])) {
      commissionYear[row] = year;
    }
  }
  return { capacityMw, operatingMw, status, commissionYear };
}
