/** Inclusive. Null leaves that end open. */
export interface Range {
  min: number | null;
  max: number | null;
}

export const OPEN_RANGE: Range = { min: null, max: null };

export function isOpenRange({ min, max }: Range): boolean {
  return min === null && max === null;
}
