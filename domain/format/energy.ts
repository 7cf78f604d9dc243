import { formatNumber, type Quantity } from './format';

/** A year's generation, to about three significant digits. */
export function toEnergyQuantity(twh: number): Quantity {
  return { value: formatNumber(twh, twh < 10 ? 2 : twh < 100 ? 1 : 0), unit: 'TWh' };
}

/** A trace of CO₂ reads "<1", never "0". */
export function toIntensityQuantity(gPerKwh: number): Quantity {
  return { value: gPerKwh > 0 && gPerKwh < 0.5 ? '<1' : formatNumber(gPerKwh), unit: 'g/kWh' };
}

export const formatTwh = (twh: number): string => `${toEnergyQuantity(twh).value} TWh`;

export const formatIntensity = (gPerKwh: number): string =>
  `${toIntensityQuantity(gPerKwh).value} g/kWh`;
