/** Removes from an area such as "Ontario and Québec" each part that names a region left out. */
export function narrowArea(area: string | null, regionsLeftOut: readonly string[]): string | null {
  const isCovered = (part: string): boolean =>
    !regionsLeftOut.some((region) => part.includes(region));
  return area && area.split(' and ').filter(isCovered).join(' and ');
}
