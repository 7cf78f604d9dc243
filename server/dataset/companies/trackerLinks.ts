import { splitShares } from '../../../domain/owners/shares';
import { groupBy, maxBy } from '../util/collections';
import { collectAncestors, type Organisation } from './registry';
import type { ResolvedStake, ResolvedUnit } from './resolveNames';

/** What one unit's row says about who holds one of its owners. */
interface Evidence {
  owner: Organisation;
  parents: ResolvedStake[];
  isSoleOwner: boolean;
}

/**
 * Takes an owner's holders from the plant tracker's parent column where the ownership links have
 * none, or lead elsewhere: the tracker is the newer source.
 */
export function addTrackerLinks(units: readonly ResolvedUnit[]): void {
  for (const { parents } of units) for (const { holder } of parents) holder.isParent = true;

  const evidenceByOwner = groupBy(units.flatMap(collectEvidence), ({ owner }) => owner);
  const updates = [...evidenceByOwner.values()]
    .map((evidence) => maxBy(evidence, scoreEvidence))
    .filter(isMissingFromLinks);
  for (const { owner, parents } of updates) owner.shareholdings = parents;
}

function collectEvidence({ owners, parents }: ResolvedUnit): Evidence[] {
  if (parents.length === 0) return [];
  if (owners.length === 1) {
    const [ownerFraction] = splitShares([owners[0].sharePct || null]);
    const scaledParents = parents.map(({ holder, sharePct }) => ({
      holder,
      sharePct: sharePct === null ? null : sharePct / ownerFraction,
    }));
    return [{ owner: owners[0].holder, parents: scaledParents, isSoleOwner: true }];
  }
  return owners.flatMap(({ holder: owner, sharePct }) => {
    const holder = findOnlyParent(sharePct, owners, parents);
    return holder ? { owner, parents: [{ holder, sharePct: 100 }], isSoleOwner: false } : [];
  });
}

/** The parent of the whole unit, or the one with `ownerPct` if that share occurs once in each list. */
function findOnlyParent(
  ownerPct: number | null,
  owners: readonly ResolvedStake[],
  parents: readonly ResolvedStake[],
): Organisation | null {
  if (parents.length === 1 && (parents[0].sharePct ?? 100) === 100) return parents[0].holder;
  const hasSameShare = ({ sharePct }: ResolvedStake): boolean => sharePct === ownerPct;
  const matches = parents.filter(hasSameShare);
  const isUnique = matches.length === 1 && owners.filter(hasSameShare).length === 1;
  return ownerPct !== null && isUnique ? matches[0].holder : null;
}

/** Prefers a sole owner's row, and then one with stated shares. */
function scoreEvidence({ parents, isSoleOwner }: Evidence): number {
  return 2 * Number(isSoleOwner) + Number(parents.every(({ sharePct }) => sharePct !== null));
}

function isMissingFromLinks({ owner, parents, isSoleOwner }: Evidence): boolean {
  if (parents.some(({ holder }) => holder === owner)) return false;
  if (owner.shareholdings.length === 0) return true;
  const ancestors = collectAncestors(owner);
  return (
    isSoleOwner && parents.some(({ holder }) => !holder.isGroupBoundary && !ancestors.has(holder))
  );
}
