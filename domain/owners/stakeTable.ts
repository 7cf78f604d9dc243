import { sliceColumn } from '../dataset/columns';
import type { Dataset } from '../dataset/dataset';
import { oncePer } from '../util/memo';
import { getCompanyTable } from './companyTable';
import { splitShares } from './shares';

/** The stakes that equity shares are computed from, with unstated shares filled in. */
export interface StakeTable {
  count: number;
  ownership: Uint32Array;
  /** An index of the `CompanyTable`. */
  company: Uint32Array;
  fraction: Float64Array;
  /** 0 where `fraction` comes from an equal split. */
  isStated: Uint8Array;
  /** 0 for a parent that is not also an owner. */
  isDirect: Uint8Array;
  /** 1 for an owner's stake whose MW a parent's stake counts again. Rankings skip those. */
  isCoveredByParent: Uint8Array;
}

const WHOLE: readonly number[] = [1];
const NO_COMPANIES: readonly number[] = [];

/** With company links, parents follow from the owners. Without them, the listed parents count. */
export const getStakeTable = oncePer((dataset: Dataset): StakeTable => {
  const { ownership, isParent, sharePct } = dataset.stakes;
  const { companyByStake } = getCompanyTable(dataset);
  const { length } = ownership;
  const table: StakeTable = {
    count: 0,
    ownership: new Uint32Array(length),
    company: new Uint32Array(length),
    fraction: new Float64Array(length),
    isStated: new Uint8Array(length),
    isDirect: new Uint8Array(length),
    isCoveredByParent: new Uint8Array(length),
  };

  /**
   * `parents` and `owners` are the companies that the same ownership lists in the other role. A
   * parent's share includes what it holds directly, so its stake as an owner is skipped.
   */
  function appendStakes(
    start: number,
    end: number,
    parents: readonly number[],
    owners: readonly number[],
  ): void {
    // Most plants have one owner, whose share needs no splitting.
    const isSoleOwner = end - start === 1 && (sharePct[start] ?? 100) === 100;
    const fractions = isSoleOwner ? WHOLE : splitShares(sliceColumn(sharePct, start, end));
    for (let stake = start; stake < end; stake++) {
      if (parents.includes(companyByStake[stake])) continue;
      const index = table.count++;
      table.ownership[index] = ownership[stake];
      table.company[index] = companyByStake[stake];
      table.fraction[index] = fractions[stake - start];
      table.isStated[index] = Number(sharePct[stake] !== null);
      table.isDirect[index] = Number(!isParent[stake] || owners.includes(companyByStake[stake]));
      table.isCoveredByParent[index] = Number(parents.length > 0);
    }
  }

  // An ownership's stakes are its owners followed by its parents.
  for (let start = 0, end = 0; start < length; start = end) {
    while (ownership[end] === ownership[start] && !isParent[end]) end++;
    const parentStart = end;
    while (ownership[end] === ownership[start]) end++;
    if (dataset.companyLinks || parentStart === end) {
      appendStakes(start, parentStart, NO_COMPANIES, NO_COMPANIES);
    } else {
      appendStakes(start, parentStart, sliceColumn(companyByStake, parentStart, end), NO_COMPANIES);
      appendStakes(parentStart, end, NO_COMPANIES, sliceColumn(companyByStake, start, parentStart));
    }
  }
  return table;
});

interface UnitOwnerships {
  /** For each row whose units differ in their owners, the ownership of each unit that has its own. */
  overridesByRow: Map<number, (number | undefined)[]>;
  /** 1 for the rows in `overridesByRow`. A pass over all plants reads this faster than the map. */
  hasOverrides: Uint8Array;
}

export const getUnitOwnerships = oncePer(({ count, unitOwnerships }: Dataset): UnitOwnerships => {
  const overridesByRow = new Map<number, (number | undefined)[]>();
  const hasOverrides = new Uint8Array(count);
  unitOwnerships?.row.forEach((row, index) => {
    const overrides = overridesByRow.get(row) ?? [];
    overrides[unitOwnerships.unitOffset[index]] = unitOwnerships.ownership[index];
    overridesByRow.set(row, overrides);
    hasOverrides[row] = 1;
  });
  return { overridesByRow, hasOverrides };
});

/** An upper bound for the length of a column that is indexed by ownership. */
export function getMaxOwnershipCount({ count, unitOwnerships }: Dataset): number {
  return count + (unitOwnerships?.row.length ?? 0);
}
