import { GENERIC_WORDS } from './commonWords';
import { buildDictionary, type Dictionary } from './dictionary';
import { processInBatches, type Steps } from './steps';
import { tokenizeNames, type NameSource, type Tokens } from './tokenize';

/** Entries are ranked by falling prior, but those within this much can be in either order. */
export const PRIOR_RESOLUTION = 1 / 16;

/** For each term, the ranks of the entries that have it. */
export interface Postings {
  /** A term's ranks run from `offsets[termId]` up to `offsets[termId + 1]`. */
  offsets: Int32Array;
  ranks: Int32Array;
}

/** An inverted index of names, which also keeps each name's terms for scoring. */
export interface NameIndex {
  dictionary: Dictionary;
  postings: Postings;
  priors: ArrayLike<number>;
  entryByRank: Int32Array;
  itemByEntry: Int32Array;
  termOffsets: Int32Array;
  termIds: Int32Array;
  /** By term id. */
  isGeneric: Uint8Array;
}

export function* buildNameIndex(source: NameSource): Steps<NameIndex> {
  const tokens = yield* tokenizeNames(source);
  const entryByRank = yield* rankEntries(tokens.itemByEntry, source.priors);
  const postings = yield* buildPostings(tokens, entryByRank);
  const dictionary = yield* buildDictionary(tokens.terms);

  const isGeneric = new Uint8Array(tokens.terms.length);
  for (const word of GENERIC_WORDS) {
    const termId = tokens.idByTerm.get(word);
    if (termId !== undefined) isGeneric[termId] = 1;
  }
  return {
    dictionary,
    postings,
    priors: source.priors,
    entryByRank,
    itemByEntry: new Int32Array(tokens.itemByEntry),
    termOffsets: new Int32Array(tokens.offsets),
    termIds: new Int32Array(tokens.termIds.buffer.slice(0, postings.ranks.byteLength)),
    isGeneric,
  };
}

/** The index of `entry` among its item's aliases, or -1 if it is the item's own name. */
export function getAliasIndex({ itemByEntry }: NameIndex, entry: number): number {
  let firstEntry = entry;
  while (itemByEntry[firstEntry - 1] === itemByEntry[entry]) firstEntry--;
  return entry - firstEntry - 1;
}

/** A stable bucket sort, which unlike `Array.sort` can be paused. */
function* rankEntries(itemByEntry: number[], priors: ArrayLike<number>): Steps<Int32Array> {
  const buckets = new Map<number, number[]>();
  yield* processInBatches(itemByEntry.length, (start, end) => {
    for (let entry = start; entry < end; entry++) {
      const key = Math.floor(priors[itemByEntry[entry]] / PRIOR_RESOLUTION);
      const bucket = buckets.get(key);
      if (bucket) bucket.push(entry);
      else buckets.set(key, [entry]);
    }
  });

  const entryByRank = new Int32Array(itemByEntry.length);
  let rank = 0;
  for (const [, entries] of Array.from(buckets).sort(([a], [b]) => b - a)) {
    entryByRank.set(entries, rank);
    rank += entries.length;
  }
  return entryByRank;
}

function* buildPostings(tokens: Tokens, entryByRank: Int32Array): Steps<Postings> {
  const offsets = computeOffsets(tokens.countByTermId);
  const ranks = new Int32Array(offsets[offsets.length - 1]);
  const filledCounts = new Int32Array(offsets.length);
  yield* processInBatches(entryByRank.length, (startRank, endRank) => {
    const { offsets: termOffsets, termIds } = tokens;
    for (let rank = startRank; rank < endRank; rank++) {
      const entry = entryByRank[rank];
      for (let offset = termOffsets[entry], end = termOffsets[entry + 1]; offset < end; offset++) {
        const termId = termIds[offset];
        ranks[offsets[termId] + filledCounts[termId]++] = rank;
      }
    }
  });
  return { offsets, ranks };
}

function computeOffsets(counts: readonly number[]): Int32Array {
  const offsets = new Int32Array(counts.length + 1);
  for (let index = 0; index < counts.length; index++) {
    offsets[index + 1] = offsets[index] + counts[index];
  }
  return offsets;
}
