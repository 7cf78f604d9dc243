import { ROWS_PER_PAGE, splitCells, type TextColumn } from '../../dataset/textColumn';
import { foldLines } from '../../util/fold';
import type { Steps } from './steps';

/** Items with one name and any aliases each. An item is its index in these columns. */
export interface NameSource {
  names: TextColumn;
  /** Tab-separated. */
  aliases: TextColumn;
  /** An item's score before its name is compared. One point is worth ten times a plant's MW. */
  priors: ArrayLike<number>;
  /** Leaves items out of the index. */
  includesItem?(item: number): boolean;
}

/** An item's name and then each of its aliases is one entry. */
export interface Tokens {
  itemByEntry: number[];
  /** The term ids of an entry run from `offsets[entry]` up to `offsets[entry + 1]`. */
  offsets: number[];
  termIds: Int32Array;
  terms: string[];
  idByTerm: Map<string, number>;
  countByTermId: number[];
}

export function* tokenizeNames(source: NameSource): Steps<Tokens> {
  const tokens: Tokens = {
    itemByEntry: [],
    offsets: [0],
    termIds: new Int32Array(0),
    terms: [],
    idByTerm: new Map(),
    countByTermId: [],
  };
  for (let page = 0; page < source.names.length; page++) {
    const texts = readEntries(source, page, tokens.itemByEntry);
    const words = texts.length > 0 ? foldLines(texts.join('\n')).split(' ') : [];
    addWords(tokens, words);
    yield ROWS_PER_PAGE + words.length;
  }
  return tokens;
}

/** Returns the texts of the entries on `page`, and appends their items to `itemByEntry`. */
function readEntries(source: NameSource, page: number, itemByEntry: number[]): string[] {
  const names = source.names[page].split('\n');
  const aliasLines = source.aliases[page].split('\n');
  const texts: string[] = [];
  for (let line = 0; line < names.length; line++) {
    const item = page * ROWS_PER_PAGE + line;
    if (source.includesItem?.(item) === false) continue;
    texts.push(names[line]);
    itemByEntry.push(item);
    if (aliasLines[line] === '') continue;
    for (const alias of splitCells(aliasLines[line])) {
      texts.push(alias);
      itemByEntry.push(item);
    }
  }
  return texts;
}

/** `words` begins with an empty string and a line break, and ends with the same two reversed. */
function addWords(tokens: Tokens, words: readonly string[]): void {
  const { offsets, terms, idByTerm, countByTermId } = tokens;
  let offset = offsets[offsets.length - 1];
  const termIds = (tokens.termIds = ensureCapacity(tokens.termIds, offset + words.length));
  for (let index = 2, end = words.length - 1; index < end; index++) {
    const word = words[index];
    if (word === '\n') {
      offsets.push(offset);
      continue;
    }
    let termId = idByTerm.get(word);
    if (termId === undefined) {
      termId = terms.push(word) - 1;
      idByTerm.set(word, termId);
      countByTermId.push(0);
    }
    countByTermId[termId]++;
    termIds[offset++] = termId;
  }
}

function ensureCapacity(array: Int32Array, length: number): Int32Array {
  if (length <= array.length) return array;
  const grown = new Int32Array(2 * length);
  grown.set(array);
  return grown;
}
