import { formatMw, formatNumber, power } from '../../../../domain/format/format';
import { highestOf, stackSeries, type ChartProps, type Series, type Step } from './series';

function formatGw(mw: number): string {
  const gw = mw / 1000;
  if (gw < 0.95) return `${formatNumber(gw, gw < 0.1 ? 3 : 2)} GW`;
  const [whole, tenths = '0'] = formatNumber(gw, 1).split('.');
  return `${whole}.${tenths} GW`;
}

/** Writes the parts of a whole in one unit: "9,000 MW" above "11 GW" reads as the larger. */
export function powerFormatFor(wholeMw: number): (mw: number) => string {
  return power(wholeMw).unit === 'GW' ? formatGw : formatMw;
}

/** Series in MW, shown in MW or GW as suits their size. */
export function inPowerUnits(
  series: readonly Series[],
): Pick<ChartProps, 'series' | 'unit' | 'valuesPerUnit' | 'format'> {
  const highestMw = highestOf(stackSeries(series));
  const { unit } = power(highestMw);
  return {
    series,
    unit,
    valuesPerUnit: unit === 'GW' ? 1000 : 1,
    format: powerFormatFor(highestMw),
  };
}

/** A year on an axis that names every fifth. */
export function yearStep(year: number, label = String(year)): Step {
  return { label, tick: year % 5 === 0 ? String(year) : null };
}
