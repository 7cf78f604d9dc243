import { formatMw, formatNumber, power } from '../../../../domain/format/format';
import { computeExtent, computeSpans, type ChartProps, type Series, type Step } from './series';

function formatGw(mw: number): string {
  if (Math.round(Math.abs(mw)) < 1000) return formatMw(mw);
  // Rounded as in `power`, so that a headline and its chart show the same figure.
  if (Math.abs(mw) >= 1_000_000) return `${formatNumber(mw / 1000)} GW`;
  const [whole, tenths = '0'] = formatNumber(mw / 1000, 1).split('.');
  return `${whole}.${tenths} GW`;
}

/** Writes parts of 1 GW and more in the unit of their whole: "9,000 MW" above "11 GW" reads as the larger. */
export function powerFormatFor(wholeMw: number): (mw: number) => string {
  return power(wholeMw).unit === 'GW' ? formatGw : formatMw;
}

/** Series in MW, shown in MW or GW as suits their size. */
export function inPowerUnits(
  series: readonly Series[],
): Pick<ChartProps, 'series' | 'unit' | 'valuesPerUnit' | 'format'> {
  const largestMw = Math.max(...computeExtent(computeSpans(series, true)).map(Math.abs));
  const { unit } = power(largestMw);
  return {
    series,
    unit,
    valuesPerUnit: unit === 'GW' ? 1000 : 1,
    format: powerFormatFor(largestMw),
  };
}

/** A year on an axis that names every fifth. */
export function yearStep(year: number, label = String(year)): Step {
  return { label, tick: year % 5 === 0 ? String(year) : null };
}
