import type { Co2Figure } from '../model/factors';
import { decodeCo2Basis } from './enumerations';
import type { StoredCo2Series } from './format';

/** Packs `figures`, which ascend by year, into one series for each source and basis. */
export function encodeCo2History(figures: readonly Co2Figure[]): StoredCo2Series[] {
  const seriesByKey = new Map<string, StoredCo2Series>();
  for (const { sourceId, basis, year, co2T } of figures) {
    const key = `${sourceId} ${basis}`;
    const series = seriesByKey.get(key) ?? [sourceId, basis, year, []];
    const [, , firstYear, values] = series;
    while (firstYear + values.length < year) values.push(null);
    values[year - firstYear] = co2T;
    seriesByKey.set(key, series);
  }
  return [...seriesByKey.values()];
}

export function decodeCo2History(history: readonly StoredCo2Series[]): Co2Figure[] {
  return history
    .flatMap(([sourceId, basis, firstYear, values]) =>
      values.flatMap((co2T, offset) =>
        co2T === null
          ? []
          : { year: firstYear + offset, co2T, basis: decodeCo2Basis(basis), sourceId },
      ),
    )
    .sort((a, b) => a.year - b.year);
}
