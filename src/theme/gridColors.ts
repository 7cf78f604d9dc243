import { GRID_FUEL_PROFILES, type GridFuel } from '../../domain/grid/fuels';
import type { Scheme } from './colors';
import { fuelColors } from './fuels';

/** Bands of carbon intensity. They darken as they rise, so the scale reads without its hues too. */
export const INTENSITY_BANDS = [
  { fromGPerKwh: 0, color: '#A6EBC3' },
  { fromGPerKwh: 100, color: '#D3E07E' },
  { fromGPerKwh: 250, color: '#EFC05A' },
  { fromGPerKwh: 400, color: '#E08E45' },
  { fromGPerKwh: 550, color: '#B0502E' },
  { fromGPerKwh: 700, color: '#70342A' },
] as const;

export function intensityColor(gPerKwh: number): string {
  // Rounded as it is printed, so that a tile that reads 100 has the colour of 100.
  const reached = INTENSITY_BANDS.filter((band) => Math.round(gPerKwh) >= band.fromGPerKwh);
  return reached[reached.length - 1].color;
}

/** Series that no plant has, and that can stand in one chart beside the fuel they are nearest to. */
const gridOnlyColors: Record<Scheme, Partial<Record<GridFuel, string>>> = {
  light: { peat: '#6B6250', oil_shale: '#5E5560', thermal: '#B0683C', other_renewable: '#8FCF8A' },
  dark: { peat: '#BDB08F', oil_shale: '#B5A9B6', thermal: '#CF8A5B', other_renewable: '#A5DE9B' },
};

export function gridFuelColor(fuel: GridFuel, scheme: Scheme): string {
  return gridOnlyColors[scheme][fuel] ?? fuelColors[scheme][GRID_FUEL_PROFILES[fuel].plantFuel];
}
