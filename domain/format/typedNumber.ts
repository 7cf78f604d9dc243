const DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
// U+066B is the Arabic decimal separator, which never groups thousands.
const GROUPED = /^([1-9]\d{0,2}([.,'\s])\d{3}(?:\2\d{3})*)((?!\2)[.,\u066b]\d*)?$/;

const DIGIT = /\p{Nd}/u;

/** Signs and separators of other keyboards, and the direction marks that come with pasted text. */
const ASCII_SYMBOLS: Record<string, string> = {
  '−': '-',
  '－': '-',
  '＋': '+',
  '．': '.',
  '。': '.',
  '，': ',',
  '\u060c': ',',
  '\u066c': "'",
  '\u061c': '',
  '\u200e': '',
  '\u200f': '',
};

/** Unicode encodes each script's digits as a run from 0 to 9, and some runs are adjacent. */
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) offset++;
  return offset % 10;
}

function convertToAscii(text: string): string {
  const characters = Array.from(text, (character) =>
    DIGIT.test(character) ? getDigitValue(character) : (ASCII_SYMBOLS[character] ?? character),
  );
  return characters.join('').trim();
}

/** Reads a small number in any script: `0,5`, `.5` and `０．５` are all 0.5. Null if it is none. */
export function parseDecimal(text: string): number | null {
  const plain = convertToAscii(text).replace(/[,\u066b]/, '.');
  return DECIMAL.test(plain) && Number.isFinite(Number(plain)) ? Number(plain) + 0 : null;
}

/** As `parseDecimal`, for fields where thousands are usual: `1,000`, `1.000` and `1 000` are 1000. */
export function parseAmount(text: string): number | null {
  const grouped = GROUPED.exec(convertToAscii(text));
  return parseDecimal(grouped ? grouped[1].replace(/\D/g, '') + (grouped[3] ?? '') : text);
}
