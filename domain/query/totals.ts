import { holds } from '../dataset/columns';
import type { Dataset } from '../dataset/dataset';
import { annualCo2T } from '../emissions/emissions';
import { FUELS, toMwByFuel, type MwByFuel } from '../model/fuels';
import { oncePer } from '../util/memo';
import { OPERATING } from '../model/status';

/** Sums over operating plants. */
export interface Totals {
  operatingCount: number;
  capacityMw: number;
  annualCo2T: number;
  mwByFuel: MwByFuel;
}

/** A year's CO₂ from one MW, for each entry of the dataset's `factors` table. */
export const co2TPerMw = oncePer(({ factors }: Dataset): number[] =>
  factors.capacityFactor.map((capacityFactor, at) =>
    annualCo2T(1, { capacityFactor, emissionFactor: factors.emissionFactor[at] }),
  ),
);

/**
 * Adds up the operating plants among `rows`, which ascend. Where `countryCodes` names any, a
 * binational plant counts only with the sides that it names.
 */
export function totalsOf(
  dataset: Dataset,
  rows: readonly number[],
  countryCodes: readonly string[] = [],
): Totals {
  const { status, fuel, capacityMw, factors, country } = dataset.plants;
  const ratesT = co2TPerMw(dataset);
  const mwByFuel = FUELS.map(() => 0);
  let operatingCount = 0;
  let co2T = 0;

  for (let at = 0, count = rows.length; at < count; at++) {
    const row = rows[at];
    if (status[row] !== OPERATING) continue;
    operatingCount++;
    mwByFuel[fuel[row]] += capacityMw[row];
    co2T += capacityMw[row] * ratesT[factors[row]];
  }

  const isLeftOut = (side: number): boolean =>
    countryCodes.length > 0 && !countryCodes.includes(dataset.countries[side].code);
  for (const { row, ...share } of dataset.borderShares) {
    if (status[row] !== OPERATING || !holds(rows, row)) continue;
    const foreignMw =
      (isLeftOut(share.country) ? share.capacityMw : 0) +
      (isLeftOut(country[row]) ? capacityMw[row] - share.capacityMw : 0);
    mwByFuel[fuel[row]] -= foreignMw;
    co2T -= foreignMw * ratesT[factors[row]];
  }

  return {
    operatingCount,
    capacityMw: mwByFuel.reduce((sum, mw) => sum + mw),
    annualCo2T: co2T,
    mwByFuel: toMwByFuel(mwByFuel),
  };
}
