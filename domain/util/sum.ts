export function sumOf<Item>(items: readonly Item[], valueOf: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + valueOf(item), 0);
}

/** A part of nothing is 0%. */
export function sharePct(part: number, whole: number): number {
  return whole > 0 ? (100 * part) / whole : 0;
}

/** Rounds to six decimals, so that floating-point error decides neither a tie nor a limit. */
export function removeFloatNoise(value: number): number {
  return Math.round(value * 1e6) / 1e6;
}
