import { GRID_FUEL_PROFILES, GRID_FUELS, type GridFuel } from '../../../domain/grid/fuels';
import { FUEL_PROFILES, type Fuel } from '../../../domain/model/fuels';
import { FOSSIL_GROUPS, sumGroups, type MwByGroup } from './fuelGroups';

/** Direct CO₂, in g/kWh. */
export type EmissionFactors = Record<GridFuel, number>;

const getDefaultTPerMwh = (fuel: Fuel): number => FUEL_PROFILES[fuel].emissionFactorTPerMwh;

/** `meanMw` is the country's yearly generation, which weights the factor of unsplit "thermal". */
export function computeEmissionFactors(
  getFleetTPerMwh: (fuel: Fuel) => number = getDefaultTPerMwh,
  meanMw: MwByGroup = {},
): EmissionFactors {
  const factors = Object.fromEntries(
    GRID_FUELS.map((fuel) => [fuel, 1000 * getFleetTPerMwh(GRID_FUEL_PROFILES[fuel].plantFuel)]),
  ) as EmissionFactors;
  // A feed's unnamed fuel is not the output of the plants whose fuel is "other".
  const other = 1000 * getDefaultTPerMwh('other');
  const { coal = 0, gas = 0, other_fossil: oil = 0 } = meanMw;
  const fossilMw = sumGroups(meanMw, FOSSIL_GROUPS);
  const thermal =
    fossilMw > 0 ? (coal * factors.coal + gas * factors.gas + oil * factors.oil) / fossilMw : other;
  return { ...factors, other, thermal };
}
