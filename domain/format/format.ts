// Written out by hand because `Intl` is slow on Android's Hermes and has no compact notation on iOS.

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** A number and its unit, for layouts that set them in different sizes. */
export interface Quantity {
  value: string;
  unit: string;
}

/** Groups thousands and keeps at most `decimals` places: 4,380,000 or 12.5. */
export function formatNumber(value: number, decimals = 0): string {
  const rounded = Number(value.toFixed(decimals));
  const [whole, fraction] = String(Math.abs(rounded)).split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, ',');
  return `${rounded < 0 ? '−' : ''}${grouped}${fraction ? `.${fraction}` : ''}`;
}

/** Such as "1 plant" or "2,384 plants". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

function join({ value, unit }: Quantity): string {
  return `${value} ${unit}`;
}

/** One plant's or unit's capacity, always in MW. */
export function megawatts(mw: number): Quantity {
  const sizeMw = Math.abs(mw);
  return { value: formatNumber(mw, sizeMw < 1 ? 2 : sizeMw < 100 ? 1 : 0), unit: 'MW' };
}

/** A fleet's capacity: MW, or GW from 10,000 MW. */
export function power(mw: number): Quantity {
  if (Math.round(mw) < 10_000) return megawatts(mw);
  return { value: formatNumber(mw / 1000, mw < 1_000_000 ? 1 : 0), unit: 'GW' };
}

/** An estimated mass of CO₂, to three significant digits, in t, kt, Mt or Gt. */
export function co2(tonnes: number): Quantity {
  const rounded = Number(tonnes.toPrecision(3));
  const step = [1e3, 1e6, 1e9].filter((limit) => rounded >= limit).length;
  return {
    value: formatNumber(rounded / 1000 ** step, step === 0 ? 0 : 2),
    unit: ['t', 'kt', 'Mt', 'Gt'][step],
  };
}

export const formatMw = (mw: number): string => join(megawatts(mw));
export const formatPower = (mw: number): string => join(power(mw));
export const formatCo2 = (tonnes: number): string => join(co2(tonnes));

/** A likely range, to two significant digits: "21 to 35 Mt" or "800 kt to 1.2 Mt". */
export function formatCo2Range(rangeT: readonly [number, number]): string {
  const [low, high] = rangeT.map((tonnes) => co2(Number(tonnes.toPrecision(2))));
  return `${low.unit === high.unit ? low.value : join(low)} to ${join(high)}`;
}

/** A share that is not quite nothing, or not quite all, never reads as 0% or 100%. */
export function formatPct(pct: number, decimals = 0): string {
  const step = 10 ** -decimals;
  const noise = 1e-9;
  if (pct > noise && pct < step / 2) return `<${formatNumber(step, decimals)}%`;
  if (pct < 100 - noise && pct >= 100 - step / 2) return `>${formatNumber(100 - step, decimals)}%`;
  return `${formatNumber(pct, decimals)}%`;
}

/** Such as "51.2664° N, 19.3306° E". */
export function formatCoordinates(lat: number, lon: number): string {
  const degrees = (value: number): string => `${Math.abs(value).toFixed(4)}°`;
  return `${degrees(lat)} ${lat < 0 ? 'S' : 'N'}, ${degrees(lon)} ${lon < 0 ? 'W' : 'E'}`;
}

/** Such as "1 Mar 2026". An instant is shown in the device's time zone, a bare date as it is. */
export function formatDate(iso: string): string {
  const date = new Date(iso.includes('T') ? iso : `${iso}T12:00:00`);
  return `${date.getDate()} ${MONTHS[date.getMonth()]} ${date.getFullYear()}`;
}
