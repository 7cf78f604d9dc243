import { getAllRows } from '../dataset/allRows';
import type { Dataset } from '../dataset/dataset';
import { oncePer } from '../util/memo';

const ROWS_PER_BLOCK = 64;

/** The distinct kinds in each block of rows. Rows are in map order, so a block has only a few. */
export const getKindsByBlock = oncePer(({ count, plants, kinds }: Dataset): number[][] => {
  const kindByRow = plants.kind;
  const lastStartByKind = new Int32Array(kinds.fuel.length).fill(-1);
  const kindsByBlock: number[][] = [];
  for (let start = 0; start < count; start += ROWS_PER_BLOCK) {
    const blockKinds: number[] = [];
    for (let row = start, end = Math.min(start + ROWS_PER_BLOCK, count); row < end; row++) {
      const kind = kindByRow[row];
      if (lastStartByKind[kind] === start) continue;
      lastStartByKind[kind] = start;
      blockKinds.push(kind);
    }
    kindsByBlock.push(blockKinds);
  }
  return kindsByBlock;
});

/** The rows whose kind is allowed, ascending. It skips each block that has no such kind. */
export function findRowsByKind(dataset: Dataset, isKindAllowed: readonly boolean[]): number[] {
  // Hermes grows a long array slowly but copies one fast, so the result overwrites a copy.
  const rows = getAllRows(dataset).concat();
  if (!isKindAllowed.includes(false)) return rows;

  const kindByRow = dataset.plants.kind;
  const kindsByBlock = getKindsByBlock(dataset);
  let keptCount = 0;
  for (let block = 0; block < kindsByBlock.length; block++) {
    if (!hasAllowedKind(kindsByBlock[block], isKindAllowed)) continue;
    const start = block * ROWS_PER_BLOCK;
    for (let row = start, end = Math.min(start + ROWS_PER_BLOCK, dataset.count); row < end; row++) {
      if (isKindAllowed[kindByRow[row]]) rows[keptCount++] = row;
    }
  }
  rows.length = keptCount;
  return rows;
}

function hasAllowedKind(kinds: readonly number[], isKindAllowed: readonly boolean[]): boolean {
  for (let index = 0, count = kinds.length; index < count; index++) {
    if (isKindAllowed[kinds[index]]) return true;
  }
  return false;
}
