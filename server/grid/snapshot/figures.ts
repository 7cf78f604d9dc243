import {
  listMixFuels,
  GRID_FUEL_PROFILES,
  type GridFuel,
  type GridMix,
} from '../../../domain/grid/fuels';
import { FUEL_PROFILES } from '../../../domain/model/fuels';
import { sumOf } from '../../../domain/util/sum';
import type { GridHour } from '../ingest/hours';
import type { EmissionFactors } from '../profile/emissionFactors';

interface Figures {
  carbonIntensityGPerKwh: number;
  renewablePct: number;
  unknownPct: number;
}

export type HourWithFigures = GridHour & Figures;

export const roundFigure = (value: number): number => Math.round(value * 100) / 100;

const isRenewable = (fuel: GridFuel): boolean =>
  FUEL_PROFILES[GRID_FUEL_PROFILES[fuel].plantFuel].isRenewable;

/** Each figure is 0 where nothing is generated. */
export function computeFigures(mix: GridMix, factors: EmissionFactors): Figures {
  const parts = listMixFuels(mix);
  const totalMw = sumOf(parts, ({ mw }) => mw);
  const computeMean = (getValue: (fuel: GridFuel) => number): number =>
    totalMw > 0 ? roundFigure(sumOf(parts, ({ fuel, mw }) => (mw / totalMw) * getValue(fuel))) : 0;
  return {
    carbonIntensityGPerKwh: computeMean((fuel) => factors[fuel]),
    renewablePct: computeMean((fuel) => (isRenewable(fuel) ? 100 : 0)),
    unknownPct: computeMean((fuel) => (fuel === 'other' ? 100 : 0)),
  };
}
