import type { NationalStatistics } from '../../../domain/dataset/content';
import { findCountry, type Dataset } from '../../../domain/dataset/dataset';
import { mapGroups, sumGroups, type AmountByGroup } from '../../../domain/dataset/fuelGroups';
import { findLatestYearIndex, getTwhByGroup } from '../../../domain/emissions/generation';
import { getEmissionFactorLookup } from '../../../domain/emissions/rates';
import { getCountryCode, type GridId } from '../../../domain/grid/grids';
import {
  coversPartOfRegion,
  findZone,
  findZoneByRegion,
  type GridZone,
} from '../../../domain/grid/zones';
import { computeEmissionFactors, type EmissionFactors } from './emissionFactors';
import { sumListedCapacity } from './listedCapacity';

/** What the dataset says about a grid. */
export interface GridProfile {
  /** A zone has the factors of its country. */
  factors: EmissionFactors;
  /** An upper bound. Null without national statistics, since the plant list alone is incomplete. */
  capacityMw: AmountByGroup | null;
  /** The whole country's mean output in its latest year. Null without national statistics. */
  meanMw: AmountByGroup | null;
}

export const DEFAULT_PROFILE: GridProfile = {
  factors: computeEmissionFactors(),
  capacityMw: null,
  meanMw: null,
};

const MEAN_MW_PER_ANNUAL_TWH = 1e6 / 8760;

function findLatestMeanMw(statistics: NationalStatistics): AmountByGroup | undefined {
  const yearIndex = findLatestYearIndex(statistics);
  if (yearIndex < 0) return undefined;
  const twhByGroup = getTwhByGroup(statistics, yearIndex);
  return mapGroups((group) => (twhByGroup[group] ?? 0) * MEAN_MW_PER_ANNUAL_TWH);
}

/** False for an unrecognised `regionName`, so that a new spelling can only raise a zone's bound. */
function isInOtherZone(zone: GridZone, regionName: string): boolean {
  const mainZone = findZoneByRegion(zone.countryCode, regionName) ?? zone;
  return mainZone !== zone && !coversPartOfRegion(zone, regionName);
}

function computeCapacityMw(dataset: Dataset, id: GridId, nationalMw: AmountByGroup): AmountByGroup {
  const zone = findZone(id);
  const listedMw = sumListedCapacity(dataset, getCountryCode(id));
  const elsewhereMw = zone
    ? sumListedCapacity(dataset, zone.countryCode, (name) => isInOtherZone(zone, name))
    : {};
  return mapGroups((group) => {
    const countryMw = Math.max(listedMw[group] ?? 0, nationalMw[group] ?? 0);
    // A reactor can feed a zone in which it does not stand, as those in Niigata feed Tokyo.
    return group === 'nuclear' ? countryMw : countryMw - (elsewhereMw[group] ?? 0);
  });
}

export function computeGridProfile(dataset: Dataset | null, id: GridId): GridProfile {
  if (!dataset) return DEFAULT_PROFILE;
  const countryCode = getCountryCode(id);
  const national = findCountry(dataset, countryCode)?.national;
  const meanMw = national ? findLatestMeanMw(national) : undefined;
  const getTPerMwh = getEmissionFactorLookup(dataset);
  const hasCapacity = national && sumGroups(national.capacityMw) > 0;
  return {
    factors: computeEmissionFactors((fuel) => getTPerMwh(countryCode, [fuel]), meanMw),
    capacityMw: hasCapacity ? computeCapacityMw(dataset, id, national.capacityMw) : null,
    meanMw: meanMw ?? null,
  };
}
