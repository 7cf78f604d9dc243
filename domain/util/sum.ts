export function sumOf<Item>(items: readonly Item[], valueOf: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + valueOf(item), 0);
}

/** A part of nothing is 0%. */
export function sharePct(part: number, whole: number): number {
  return whole > 0 ? (100 * part) / whole : 0;
}
