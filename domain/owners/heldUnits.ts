import { getAllRows } from '../dataset/allRows';
import type { Dataset } from '../dataset/dataset';
import { getUnitTable } from '../dataset/unitTable';
import { createLruCache } from '../util/lruCache';
import { oncePer } from '../util/memo';
import { findCompany, getCompanyTable } from './companyTable';
import { getMaxOwnershipCount, getStakeTable, getUnitOwnerships } from './stakeTable';

const MAX_CACHED_COMPANIES = 8;

interface Share {
  /** The equity share, from 0 to 1. */
  fraction: number;
  /** The part of `fraction` that rests only on stated shares. */
  statedFraction: number;
  /** Whether the company holds any of it itself, and not only through others. */
  isDirect: boolean;
}

/** A company's share of one unit. */
export interface HeldUnit extends Share {
  row: number;
  /** An index of the dataset's `UnitTable`. */
  unitIndex: number;
}

const WHOLE_SHARE: Share = { fraction: 1, statedFraction: 1, isDirect: true };

const getCache = oncePer((_: Dataset) => createLruCache<HeldUnit[]>(MAX_CACHED_COMPANIES));

/**
 * Every unit, of any status, that the company holds itself or through other companies, in row
 * order. Empty for an unknown `name`. `dataset` must not be a projection.
 */
export function listHeldUnits(dataset: Dataset, name: string): readonly HeldUnit[] {
  return getCache(dataset)(name, () => {
    const company = findCompany(dataset, name);
    return company === undefined ? [] : collectUnits(dataset, traceShares(dataset, company));
  });
}

/** As `listHeldUnits`, with only the stakes that the company holds itself. */
export function listDirectUnits(dataset: Dataset, name: string): readonly HeldUnit[] {
  const company = findCompany(dataset, name);
  if (company === undefined) return [];
  const rows = new Set(listHeldUnits(dataset, name).map(({ row }) => row));
  return collectUnits(dataset, new Map([[company, WHOLE_SHARE]]), [...rows]);
}

/** The share that `holder` has of itself and of each company below it. */
function traceShares(dataset: Dataset, holder: number): Map<number, Share> {
  const { links } = getCompanyTable(dataset);
  const shares = new Map([[holder, WHOLE_SHARE]]);
  for (let index = links.company.length - 1; index >= 0; index--) {
    const holderShare = shares.get(links.holder[index]);
    if (!holderShare) continue;
    const share = scaleShare(holderShare, links.sharePct[index] / 100, !links.isAssumed[index]);
    addShare(shares, links.company[index], { ...share, isDirect: false });
  }
  return shares;
}

function collectUnits(
  dataset: Dataset,
  sharesByCompany: Map<number, Share>,
  rows: readonly number[] = getAllRows(dataset),
): HeldUnit[] {
  const { count, company, ownership, fraction, isStated, isDirect } = getStakeTable(dataset);
  const sharesByOwnership = new Map<number, Share>();
  const isOwnershipHeld = new Uint8Array(getMaxOwnershipCount(dataset));
  for (let index = 0; index < count; index++) {
    const companyShare = sharesByCompany.get(company[index]);
    if (!companyShare) continue;
    const share = scaleShare(companyShare, fraction[index], isStated[index] === 1);
    share.isDirect &&= isDirect[index] === 1;
    addShare(sharesByOwnership, ownership[index], share);
    isOwnershipHeld[ownership[index]] = 1;
  }

  const { offsets } = getUnitTable(dataset);
  const ownershipByRow = dataset.plants.ownership;
  const { overridesByRow, hasOverrides } = getUnitOwnerships(dataset);
  const units: HeldUnit[] = [];
  for (let index = 0, rowCount = rows.length; index < rowCount; index++) {
    const row = rows[index];
    if (!hasOverrides[row] && !isOwnershipHeld[ownershipByRow[row]]) continue;
    const overrides = overridesByRow.get(row);
    for (let unitIndex = offsets[row]; unitIndex < offsets[row + 1]; unitIndex++) {
      const unitOwnership = overrides?.[unitIndex - offsets[row]] ?? ownershipByRow[row];
      const share = sharesByOwnership.get(unitOwnership);
      if (share) units.push({ row, unitIndex, ...share });
    }
  }
  return units;
}

function scaleShare(share: Share, factor: number, isFactorStated: boolean): Share {
  return {
    fraction: share.fraction * factor,
    statedFraction: isFactorStated ? share.statedFraction * factor : 0,
    isDirect: share.isDirect,
  };
}

function addShare(shares: Map<number, Share>, key: number, share: Share): void {
  const { fraction = 0, statedFraction = 0, isDirect = false } = shares.get(key) ?? {};
  shares.set(key, {
    fraction: fraction + share.fraction,
    statedFraction: statedFraction + share.statedFraction,
    isDirect: isDirect || share.isDirect,
  });
}
