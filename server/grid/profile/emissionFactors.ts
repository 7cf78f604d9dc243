import { FOSSIL_GROUPS, sumGroups, type AmountByGroup } from '../../../domain/dataset/fuelGroups';
import { computeFossilCo2 } from '../../../domain/emissions/generation';
import { GRID_FUEL_PROFILES, GRID_FUELS, type GridFuel } from '../../../domain/grid/fuels';
import { FUEL_PROFILES, type Fuel } from '../../../domain/model/fuels';

/** Direct CO₂, in g/kWh. */
export type EmissionFactors = Record<GridFuel, number>;

const getDefaultTPerMwh = (fuel: Fuel): number => FUEL_PROFILES[fuel].emissionFactorTPerMwh;

/** `meanMw` is the country's yearly generation, which weights the factor of unsplit "thermal". */
export function computeEmissionFactors(
  getFleetTPerMwh: (fuel: Fuel) => number = getDefaultTPerMwh,
  meanMw: AmountByGroup = {},
): EmissionFactors {
  const factors = Object.fromEntries(
    GRID_FUELS.map((fuel) => [fuel, 1000 * getFleetTPerMwh(GRID_FUEL_PROFILES[fuel].plantFuel)]),
  ) as EmissionFactors;
  // A feed's unnamed fuel is not the output of the plants whose fuel is "other".
  const other = 1000 * getDefaultTPerMwh('other');
  const fossilMw = sumGroups(meanMw, FOSSIL_GROUPS);
  const thermal =
    fossilMw > 0 ? (1000 * computeFossilCo2(meanMw, getFleetTPerMwh)) / fossilMw : other;
  return { ...factors, other, thermal };
}
