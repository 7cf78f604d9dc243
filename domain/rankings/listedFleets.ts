import type { Dataset } from '../dataset/dataset';
import { GROUP_BY_PLANT_FUEL, type AmountByGroup } from '../dataset/fuelGroups';
import { HOURS_PER_YEAR } from '../emissions/emissions';
import { MWH_PER_TWH, type Generation } from '../emissions/generation';
import { getCo2TPerMw } from '../emissions/rates';
import { FUELS, toMwByFuel } from '../model/fuels';
import { forEachSide } from '../query/walk';
import { sumOf } from '../util/sum';
import type { ListedTotals } from './areaFigures';

export interface ListedFleet {
  listed: ListedTotals;
  /** Estimated from each plant's capacity factor. */
  generation: Generation;
}

/** Adds up the operating plants in `rows` for each of the dataset's countries, in one pass. */
export function sumListedFleets(dataset: Dataset, rows: readonly number[]): ListedFleet[] {
  const { operatingMw, fuel, factors } = dataset.plants;
  const { capacityFactor } = dataset.factors;
  const co2TPerMw = getCo2TPerMw(dataset);
  const sums = dataset.countries.map(() => ({
    plantCount: 0,
    annualCo2T: 0,
    mwByFuelIndex: FUELS.map(() => 0),
    meanMwByFuelIndex: FUELS.map(() => 0),
  }));

  forEachSide(dataset, rows, (row, country, fraction) => {
    const sum = sums[country];
    const mw = operatingMw[row] * fraction;
    sum.plantCount++;
    sum.annualCo2T += mw * co2TPerMw[factors[row]];
    sum.mwByFuelIndex[fuel[row]] += mw;
    sum.meanMwByFuelIndex[fuel[row]] += mw * capacityFactor[factors[row]];
  });

  return sums.map(({ plantCount, annualCo2T, mwByFuelIndex, meanMwByFuelIndex }) => ({
    listed: {
      plantCount,
      annualCo2T,
      capacityMw: sumOf(mwByFuelIndex, (mw) => mw),
      mwByFuel: toMwByFuel(mwByFuelIndex),
    },
    generation: { twhByGroup: convertToTwhByGroup(meanMwByFuelIndex), co2T: annualCo2T },
  }));
}

function convertToTwhByGroup(meanMwByFuelIndex: readonly number[]): AmountByGroup {
  const twhByGroup: AmountByGroup = {};
  meanMwByFuelIndex.forEach((meanMw, index) => {
    const group = GROUP_BY_PLANT_FUEL[FUELS[index]];
    if (group === null) return;
    twhByGroup[group] = (twhByGroup[group] ?? 0) + (meanMw * HOURS_PER_YEAR) / MWH_PER_TWH;
  });
  return twhByGroup;
}
