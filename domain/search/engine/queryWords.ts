import { fold } from '../../util/fold';
import { OPTIONAL_WORD_PENALTIES } from './commonWords';
import type { QueryWord } from './scoring';

/** Longer than nearly every name. Further words are ignored. */
const MAX_WORD_COUNT = 16;

export function splitQuery(query: string): string[] {
  return fold(query).split(' ').filter(Boolean).slice(0, MAX_WORD_COUNT);
}

/** Makes generic words optional, unless `texts` has no other. */
export function createQueryWords(texts: readonly string[]): QueryWord[] {
  const hasRequiredWord = texts.some((text) => !OPTIONAL_WORD_PENALTIES.has(text));
  return texts.map((text) => {
    const penalty = OPTIONAL_WORD_PENALTIES.get(text);
    if (penalty === undefined) return { text, isKeyword: false, getMissPenalty: null };
    return { text, isKeyword: true, getMissPenalty: hasRequiredWord ? () => penalty : null };
  });
}
