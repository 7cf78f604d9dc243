import { formatPower, power } from '../../../../domain/format';
import { highestOf, stackSeries, type ChartProps, type Series, type Step } from './series';

/** Series in MW, with an axis in MW or GW as suits their size. */
export function inPowerUnits(
  series: readonly Series[],
): Pick<ChartProps, 'series' | 'unit' | 'valuesPerUnit' | 'format'> {
  const { unit } = power(highestOf(stackSeries(series)));
  return { series, unit, valuesPerUnit: unit === 'GW' ? 1000 : 1, format: formatPower };
}

/** A year on an axis that names every fifth. */
export function yearStep(year: number, label = String(year)): Step {
  return { label, tick: year % 5 === 0 ? String(year) : null };
}
