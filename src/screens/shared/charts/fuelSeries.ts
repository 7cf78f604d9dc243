import { FUEL_PROFILES, FUELS, type Fuel } from '../../../../domain/model/fuels';
import { sumOf } from '../../../../domain/util/sum';
import type { Series } from './series';

/** A longer legend would push what follows the chart off the screen. */
const MAX_SERIES_COUNT = 8;

interface SeriesColors {
  fuel: Record<Fuel, string>;
  outline: string;
}

/** One series for each fuel that has a value, with the smallest merged. `values` is indexed like `FUELS`. */
export function createFuelSeries(values: readonly number[][], colors: SeriesColors): Series[] {
  const series = FUELS.map((fuel, index) => ({
    key: fuel,
    label: FUEL_PROFILES[fuel].label,
    color: colors.fuel[fuel],
    values: values[index],
    peak: Math.max(...values[index]),
  })).filter(({ peak }) => peak > 0);
  if (series.length <= MAX_SERIES_COUNT) return series;

  const major = series
    .filter(({ key }) => key !== 'other')
    .sort((a, b) => b.peak - a.peak)
    .slice(0, MAX_SERIES_COUNT - 1);
  const minor = series.filter((each) => !major.includes(each));
  const minorValues = values[0].map((_, step) => sumOf(minor, (each) => each.values[step]));
  return [
    ...series.filter((each) => major.includes(each)),
    { key: 'minor', label: 'All others', color: colors.outline, values: minorValues },
  ];
}
