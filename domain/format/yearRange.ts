/** Such as "2027 to 2032", or "2027" if both years are the same. */
export function formatYearRange(firstYear: number, lastYear: number): string {
  return firstYear === lastYear ? String(firstYear) : `${firstYear} to ${lastYear}`;
}
