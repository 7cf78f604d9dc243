const DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
const GROUPED = /^([1-9]\d{0,2}([.,'\s])\d{3}(?:\2\d{3})*)((?!\2)[.,]\d*)?$/;

/** Reads a small number as people type it: `0,5`, `.5` and ` 0.5 ` are all 0.5. Null if it is none. */
export function parseDecimal(text: string): number | null {
  const plain = text.trim().replace(',', '.').replace('−', '-');
  return DECIMAL.test(plain) && Number.isFinite(Number(plain)) ? Number(plain) + 0 : null;
}

/** As `parseDecimal`, for fields where thousands are usual: `1,000`, `1.000` and `1 000` are 1000. */
export function parseAmount(text: string): number | null {
  const grouped = GROUPED.exec(text.trim());
  return parseDecimal(grouped ? grouped[1].replace(/\D/g, '') + (grouped[3] ?? '') : text);
}
