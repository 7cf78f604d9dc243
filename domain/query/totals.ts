import type { Dataset } from '../dataset/dataset';
import { getCo2TPerMw } from '../emissions/rates';
import { FUELS, toMwByFuel, type MwByFuel } from '../model/fuels';

/** The sums of a set of rows. */
export interface Totals {
  plantCount: number;
  capacityMw: number;
  mwByFuel: MwByFuel;
  operatingCount: number;
  operatingMw: number;
  /** Of `operatingMw` only. */
  annualCo2T: number;
}

/** Adds up `rows` as `dataset` shows them. For a filter's totals, pass those of its `Selection`. */
export function computeTotals(dataset: Dataset, rows: readonly number[]): Totals {
  const { fuel, capacityMw, operatingMw: operatingMwByRow, factors } = dataset.plants;
  const co2TPerMw = getCo2TPerMw(dataset);
  const mwByFuel = FUELS.map(() => 0);
  let operatingCount = 0;
  let operatingMw = 0;
  let annualCo2T = 0;

  for (let index = 0, count = rows.length; index < count; index++) {
    const row = rows[index];
    mwByFuel[fuel[row]] += capacityMw[row];
    const mw = operatingMwByRow[row];
    if (mw === 0) continue;
    operatingCount++;
    operatingMw += mw;
    annualCo2T += mw * co2TPerMw[factors[row]];
  }

  return {
    plantCount: rows.length,
    capacityMw: mwByFuel.reduce((sum, mw) => sum + mw),
    mwByFuel: toMwByFuel(mwByFuel),
    operatingCount,
    operatingMw,
    annualCo2T,
  };
}
