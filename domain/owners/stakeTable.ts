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

/** The companies that the same ownership lists in the other role. */
type OtherStakes = Partial<Record<'owners' | 'parents', number[]>>;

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

  /** A parent's share includes what it holds directly, so its stake as an owner is skipped. */
  function appendStakes(
    start: number,
    end: number,
    { parents = [], owners = [] }: OtherStakes = {},
  ): void {
    const fractions = splitShares(sharePct.slice(start, end));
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
      appendStakes(start, parentStart);
    } else {
      appendStakes(start, parentStart, { parents: companyByStake.slice(parentStart, end) });
      appendStakes(parentStart, end, { owners: companyByStake.slice(start, parentStart) });
    }
  }
  return table;
});

/** For each row whose units differ in their owners, the ownership of each unit that has its own. */
export const getUnitOwnerships = oncePer(({ unitOwnerships }: Dataset) => {
  const ownershipsByRow = new Map<number, (number | undefined)[]>();
  unitOwnerships?.row.forEach((row, index) => {
    const ownerships = ownershipsByRow.get(row) ?? [];
    ownerships[unitOwnerships.unitOffset[index]] = unitOwnerships.ownership[index];
    ownershipsByRow.set(row, ownerships);
  });
  return ownershipsByRow;
});
