/** Letters that Unicode does not take apart into a plain letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  ə: 'e',
  ς: 'σ',
};

/** All but what folds to itself: plain letters, digits, spaces and Chinese characters. */
const UNUSUAL = /[^a-z \n0-9\u4e00-\u9fff]/g;

/** Accents, invisible marks, and the dots and apostrophes inside words such as E.ON and Xi'an. */
const SILENT = /[\u0300-\u036f.'`´‘’\u00ad\u02b9-\u02ff\u200b-\u200f\ufeff]/g;

/** Spaces, punctuation and symbols. */
const SEPARATOR = /[\0-/:-`{-¿×÷،\u2000-\u2e7f\u3000-\u3004\u3008-\u3020・]/g;

// On Android each `normalize` is a call into Java, so it runs once for a character, not for a name.
const foldedCharacters = new Map<string, string>();

function foldCharacter(character: string): string {
  let folded = foldedCharacters.get(character);
  if (folded === undefined) {
    const bare = character.replace(SILENT, '').normalize('NFKD').toLowerCase().replace(SILENT, '');
    folded = PLAIN_LETTERS[bare] ?? bare.replace(SEPARATOR, ' ');
    foldedCharacters.set(character, folded);
  }
  return folded;
}

/** As `fold` for many lines at once. Each word has a space on both sides, each line a line break. */
export function foldLines(text: string): string {
  const lines = `\n${text}\n`.toLowerCase().replace(UNUSUAL, foldCharacter).split('\n');
  let folded = lines.join(' \n ');
  // On Hermes this is several times faster than a regular expression.
  while (folded.includes('  ')) folded = folded.replaceAll('  ', ' ');
  return folded;
}

/** Lower-case words without accents or punctuation, one space apart. */
export function fold(text: string): string {
  return foldLines(text.replace(/\n/g, ' ')).trim();
}

/**
 * Equal for spellings of a company that differ only in case, accents or punctuation. Spaces go
 * too, since "Co.,Ltd" and "Co., Ltd" are such spellings.
 */
export function companyKey(name: string): string {
  return fold(name).replace(/ /g, '');
}
