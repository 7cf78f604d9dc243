/** Letters that transliterations write differently, each with one canonical form. */
const CANONICAL_SPELLINGS: Record<string, string> = {
  tsch: 'ch',
  zhzh: 'zh',
  tch: 'ch',
  sch: 'sh',
  cz: 'ch',
  sz: 'sh',
  kh: 'h',
  gh: 'g',
  ph: 'f',
  ts: 'c',
  tz: 'c',
  ae: 'a',
  aa: 'a',
  oe: 'o',
  ue: 'u',
  ou: 'u',
  oo: 'u',
  ee: 'i',
  iy: 'i',
  y: 'i',
  j: 'i',
  w: 'v',
  q: 'k',
};

const VARIABLE_LETTERS = new RegExp(Object.keys(CANONICAL_SPELLINGS).join('|'), 'g');

/** Equal for common transliterations of a folded word, such as "jaenschwalde" and "janschwalde". */
export function toSpellingKey(word: string): string {
  return word.replace(VARIABLE_LETTERS, (letters) => CANONICAL_SPELLINGS[letters]);
}

/**
 * Whether at most `maxEdits` insertions, deletions, substitutions or adjacent transpositions turn
 * `a` into `b`. Only the characters from `indexA` and `indexB` on are compared.
 */
export function isWithinEdits(
  a: string,
  b: string,
  maxEdits: number,
  indexA = 0,
  indexB = 0,
): boolean {
  const lengthGap = a.length - indexA - (b.length - indexB);
  if (lengthGap > maxEdits || -lengthGap > maxEdits) return false;
  while (indexA < a.length && a[indexA] === b[indexB]) {
    indexA++;
    indexB++;
  }
  if (indexA === a.length || indexB === b.length) return true;
  if (maxEdits === 0) return false;

  const isTransposed = a[indexA] === b[indexB + 1] && a[indexA + 1] === b[indexB];
  return (
    isWithinEdits(a, b, maxEdits - 1, indexA + 1, indexB + 1) ||
    isWithinEdits(a, b, maxEdits - 1, indexA + 1, indexB) ||
    isWithinEdits(a, b, maxEdits - 1, indexA, indexB + 1) ||
    (isTransposed && isWithinEdits(a, b, maxEdits - 1, indexA + 2, indexB + 2))
  );
}

/** One bit for each distinct letter. An edit sets at most one bit and clears at most one. */
export function computeLetterMask(word: string): number {
  let mask = 0;
  for (let index = 0; index < word.length; index++) mask |= 1 << (word.charCodeAt(index) % 32);
  return mask;
}
