import { GRID_FUEL_PROFILES, type GridFuel } from '../../domain/grid/fuels';
import type { Scheme } from './colors';
import { fuelColors } from './fuels';

/** A colour scale in ascending order. Each band runs from `from` to the start of the next. */
export type ColorBands = readonly { from: number; color: string }[];

/** In g/kWh. The bands darken as they rise, so the scale reads without its hues too. */
export const INTENSITY_BANDS: ColorBands = [
  { from: 0, color: '#A6EBC3' },
  { from: 100, color: '#D3E07E' },
  { from: 250, color: '#EFC05A' },
  { from: 400, color: '#E08E45' },
  { from: 550, color: '#B0502E' },
  { from: 700, color: '#70342A' },
];

/** In percent of generation. */
export const RENEWABLE_BANDS: ColorBands = [
  { from: 0, color: '#F3E3A8' },
  { from: 20, color: '#C8DC8C' },
  { from: 40, color: '#86C78A' },
  { from: 60, color: '#41A582' },
  { from: 80, color: '#177A6B' },
];

export function getBandColor(bands: ColorBands, value: number): string {
  // Rounded as it is printed, so that a figure that reads 100 has the colour of 100.
  const roundedValue = Math.round(value);
  return bands.reduce((band, nextBand) => (roundedValue >= nextBand.from ? nextBand : band)).color;
}

/** Series that no plant has, and that can stand in one chart beside the fuel they are nearest to. */
const gridOnlyColors: Record<Scheme, Partial<Record<GridFuel, string>>> = {
  light: { peat: '#6B6250', oil_shale: '#5E5560', thermal: '#B0683C', other_renewable: '#8FCF8A' },
  dark: { peat: '#BDB08F', oil_shale: '#B5A9B6', thermal: '#CF8A5B', other_renewable: '#A5DE9B' },
};

export function gridFuelColor(fuel: GridFuel, scheme: Scheme): string {
  return gridOnlyColors[scheme][fuel] ?? fuelColors[scheme][GRID_FUEL_PROFILES[fuel].plantFuel];
}
