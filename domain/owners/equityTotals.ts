import { containsSortedValue } from '../dataset/columns';
import type { Dataset } from '../dataset/dataset';
import { getUnitTable } from '../dataset/unitTable';
import { getCo2TPerMw } from '../emissions/rates';
import { OPERATING } from '../model/status';
import type { Filter } from '../query/filter';
import { selectPlants } from '../query/selection';
import { createUnitSelector, EXCLUDED } from '../timeline/unitSelection';
import { createLruCache } from '../util/lruCache';
import { oncePer } from '../util/memo';
import { getCompanyTable } from './companyTable';
import { getMaxOwnershipCount, getStakeTable, getUnitOwnerships } from './stakeTable';

interface TotalColumns {
  capacityMw: Float64Array;
  annualCo2T: Float64Array;
}

export interface EquityTotals extends TotalColumns {
  /** The part of `capacityMw` that rests only on stated shares. */
  statedMw: Float64Array;
}

/** Enough for every company board of one area. The totals of all companies take about 0.7 MB. */
const MAX_CACHED_TOTALS = 5;

const getTotalsCache = oncePer((_: Dataset) => createLruCache<EquityTotals>(MAX_CACHED_TOTALS));

/**
 * Every company's equity share of what `filter` selects, by company index. A subsidiary's MW are in
 * its own total and in its holders'. With `skipsCoveredStakes`, the totals of the companies that
 * have no holder count each MW at most once.
 */
export function computeEquityTotals(
  dataset: Dataset,
  filter: Filter,
  { skipsCoveredStakes }: { skipsCoveredStakes: boolean },
): EquityTotals {
  // With company links no stake is covered, so both settings share one result.
  const skipsAnyStake = skipsCoveredStakes && !dataset.companyLinks;
  return getTotalsCache(dataset)(JSON.stringify([filter, skipsAnyStake]), () =>
    sumByCompany(dataset, filter, skipsAnyStake),
  );
}

function sumByCompany(dataset: Dataset, filter: Filter, skipsCoveredStakes: boolean): EquityTotals {
  const { count: companyCount, links } = getCompanyTable(dataset);
  const { count, company, ownership, fraction, isStated, isCoveredByParent } =
    getStakeTable(dataset);
  const { capacityMw: ownedMw, annualCo2T: ownedCo2T } = sumByOwnership(dataset, filter);
  const { capacityMw, annualCo2T } = createColumns(companyCount);
  const statedMw = new Float64Array(companyCount);

  for (let index = 0; index < count; index++) {
    if (skipsCoveredStakes && isCoveredByParent[index]) continue;
    const mw = ownedMw[ownership[index]] * fraction[index];
    capacityMw[company[index]] += mw;
    if (isStated[index]) statedMw[company[index]] += mw;
    annualCo2T[company[index]] += ownedCo2T[ownership[index]] * fraction[index];
  }
  links.company.forEach((subsidiary, index) => {
    const linkFraction = links.sharePct[index] / 100;
    const holder = links.holder[index];
    capacityMw[holder] += capacityMw[subsidiary] * linkFraction;
    annualCo2T[holder] += annualCo2T[subsidiary] * linkFraction;
    if (!links.isAssumed[index]) statedMw[holder] += statedMw[subsidiary] * linkFraction;
  });
  return { capacityMw, annualCo2T, statedMw };
}

function sumByOwnership(dataset: Dataset, filter: Filter): TotalColumns {
  const { dataset: projection, rows, sideFractions } = selectPlants(dataset, filter);
  const { ownership, factors, capacityMw: plantMw, operatingMw } = projection.plants;
  const co2TPerMw = getCo2TPerMw(dataset);
  const { overridesByRow, hasOverrides } = getUnitOwnerships(dataset);
  const { capacityMw, annualCo2T } = createColumns(getMaxOwnershipCount(dataset));

  for (let index = 0, count = rows.length; index < count; index++) {
    const row = rows[index];
    if (hasOverrides[row]) continue;
    capacityMw[ownership[row]] += plantMw[row];
    annualCo2T[ownership[row]] += operatingMw[row] * co2TPerMw[factors[row]];
  }

  const { offsets, capacityMw: unitMw } = getUnitTable(dataset);
  const selectUnit = createUnitSelector(dataset, filter);
  overridesByRow.forEach((overrides, row) => {
    if (!containsSortedValue(rows, row)) return;
    for (let unitIndex = offsets[row]; unitIndex < offsets[row + 1]; unitIndex++) {
      const status = selectUnit(unitIndex);
      if (status === EXCLUDED) continue;
      const unitOwnership = overrides[unitIndex - offsets[row]] ?? ownership[row];
      const mw = unitMw[unitIndex] * (sideFractions.get(row) ?? 1);
      capacityMw[unitOwnership] += mw;
      if (status === OPERATING) annualCo2T[unitOwnership] += mw * co2TPerMw[factors[row]];
    }
  });
  return { capacityMw, annualCo2T };
}

function createColumns(length: number): TotalColumns {
  return { capacityMw: new Float64Array(length), annualCo2T: new Float64Array(length) };
}
