import { computeLetterMask } from './spelling';
import { processInBatches, type Steps } from './steps';

/** The terms of one length. Each follows a space in `text`, so an offset gives its index. */
export interface Bucket {
  termLength: number;
  text: string;
  termIds: Int32Array;
  letterMasks: Int32Array;
}

/** The distinct folded words of a list of names. */
export interface Dictionary {
  termCount: number;
  buckets: Bucket[];
}

/** A term's id is its index in `terms`. */
export function* buildDictionary(terms: readonly string[]): Steps<Dictionary> {
  const groups: { terms: string[]; ids: number[]; masks: number[] }[] = [];
  yield* processInBatches(terms.length, (start, end) => {
    for (let id = start; id < end; id++) {
      const term = terms[id];
      const group = (groups[term.length] ??= { terms: [], ids: [], masks: [] });
      group.terms.push(term);
      group.ids.push(id);
      group.masks.push(computeLetterMask(term));
    }
  });

  const buckets: Bucket[] = [];
  for (const group of groups.filter(Boolean)) {
    buckets.push({
      termLength: group.terms[0].length,
      text: ` ${group.terms.join(' ')}`,
      termIds: new Int32Array(group.ids),
      letterMasks: new Int32Array(group.masks),
    });
    yield group.ids.length;
  }
  return { termCount: terms.length, buckets };
}

export function hasTerm({ buckets }: Dictionary, word: string): boolean {
  return buckets.some(({ termLength, text }) => termLength === word.length && text.includes(word));
}

export function readTerm({ termLength, text }: Bucket, index: number): string {
  const start = index * (termLength + 1) + 1;
  return text.slice(start, start + termLength);
}
