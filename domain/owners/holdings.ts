import type { Dataset } from '../dataset/dataset';

/** A company's part in the plant in `row`. */
export interface Holding {
  row: number;
  /** "owner" where it holds any of the plant itself, and "parent" where only its subsidiaries do. */
  role: 'owner' | 'parent';
  /** Null where the source states none. */
  sharePct: number | null;
}

type Part = Omit<Holding, 'row'>;

/** Every plant, of any status, that names one of these spellings of a company. Rows ascend. */
export function holdingsOf(dataset: Dataset, spellings: readonly number[]): Holding[] {
  const parts = partsByOwnership(dataset, spellings);
  const { ownership } = dataset.plants;
  const holdings: Holding[] = [];
  for (let row = 0, count = ownership.length; row < count; row++) {
    const part = parts.get(ownership[row]);
    if (part) holdings.push({ row, ...part });
  }
  return holdings;
}

function partsByOwnership({ stakes }: Dataset, spellings: readonly number[]): Map<number, Part> {
  const { company, ownership, isParent, sharePct } = stakes;
  const shares = new Map<number, Record<Holding['role'], (number | null)[]>>();
  for (const spelling of spellings) {
    for (let at = company.indexOf(spelling); at >= 0; at = company.indexOf(spelling, at + 1)) {
      const byRole = shares.get(ownership[at]) ?? { owner: [], parent: [] };
      byRole[isParent[at] ? 'parent' : 'owner'].push(sharePct[at]);
      shares.set(ownership[at], byRole);
    }
  }
  return new Map(
    [...shares].map(([key, { owner, parent }]) => [
      key,
      {
        role: owner.length > 0 ? 'owner' : 'parent',
        // A parent's share already includes what it holds directly, so the two are never added.
        sharePct: Math.max(statedPct(owner), statedPct(parent)) || null,
      },
    ]),
  );
}

/** Units of one plant can name the company in different spellings, each with its own share. */
function statedPct(shares: (number | null)[]): number {
  if (!shares.every((pct) => pct !== null)) return 0;
  const totalPct = shares.reduce((sum, pct) => sum + pct, 0);
  return Math.min(100, totalPct);
}
