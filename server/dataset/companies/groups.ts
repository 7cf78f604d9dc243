import { splitShares } from '../../../domain/owners/shares';
import { removeFloatNoise, sumOf } from '../../../domain/util/sum';
import { groupBy } from '../util/collections';
import type { Organisation, Shareholding } from './registry';

/** A company whose corporate holders have at most this share in all heads its own group. */
const MAX_MINOR_HOLDERS_PCT = 25;

/** The part of a company's or a unit's capacity that counts for `holder`. */
export interface Attribution {
  holder: Organisation;
  sharePct: number;
  isAssumed: boolean;
}

export type Attributions = ReadonlyMap<Organisation, Attribution[]>;

/** Decides for whom each organisation's plants count. A link that would close a cycle is dropped. */
export function computeAttributions(organisations: readonly Organisation[]): Attributions {
  const attributions = new Map<Organisation, Attribution[]>();
  const path = new Set<Organisation>();

  function visit(organisation: Organisation): void {
    if (attributions.has(organisation)) return;
    path.add(organisation);
    const holders = selectHolders(organisation).filter(({ holder }) => !path.has(holder));
    for (const { holder } of holders) visit(holder);
    path.delete(organisation);
    attributions.set(organisation, holders);
  }

  organisations.forEach(visit);
  return attributions;
}

/** Follows a unit's owners up to the heads of their groups. */
export function traceGroups(
  owners: readonly Shareholding[],
  attributions: Attributions,
): Attribution[] {
  function trace(stake: Attribution): Attribution[] {
    const holders = attributions.get(stake.holder) ?? [];
    if (holders.length === 0) return [stake];
    return holders.flatMap(({ holder, sharePct, isAssumed }) =>
      trace({
        holder,
        sharePct: (stake.sharePct * sharePct) / 100,
        isAssumed: stake.isAssumed || isAssumed,
      }),
    );
  }
  return mergeByHolder(fillShares(owners).flatMap(trace));
}

/** A parent company counts in full for a majority holder. Any other is split between its holders. */
function selectHolders({ shareholdings, isParent }: Organisation): Attribution[] {
  const holders = fillShares(shareholdings).filter(({ holder }) => !holder.isGroupBoundary);
  if (isParent) {
    return holders
      .filter(({ sharePct, isAssumed }) => sharePct > 50 && !isAssumed)
      .map((controller) => ({ ...controller, sharePct: 100 }));
  }
  if (sumOf(holders, ({ sharePct }) => sharePct) <= MAX_MINOR_HOLDERS_PCT) return [];
  // Rounding down keeps the sum within 100%.
  return holders
    .map((stake) => ({
      ...stake,
      sharePct: Math.floor(removeFloatNoise(stake.sharePct * 100)) / 100,
    }))
    .filter(({ sharePct }) => sharePct > 0);
}

function fillShares(shareholdings: readonly Shareholding[]): Attribution[] {
  const fractions = splitShares(shareholdings.map(({ sharePct }) => sharePct));
  return mergeByHolder(
    shareholdings.flatMap(({ holder, sharePct }, index) =>
      holder ? { holder, sharePct: fractions[index] * 100, isAssumed: sharePct === null } : [],
    ),
  );
}

function mergeByHolder(stakes: Attribution[]): Attribution[] {
  if (stakes.length < 2) return stakes;
  return [...groupBy(stakes, ({ holder }) => holder)].map(([holder, parts]) => ({
    holder,
    sharePct: sumOf(parts, ({ sharePct }) => sharePct),
    isAssumed: parts.some(({ isAssumed }) => isAssumed),
  }));
}
