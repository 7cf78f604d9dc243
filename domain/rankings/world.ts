import type { Dataset } from '../dataset/dataset';
import { CONTINENTS, type Continent } from '../model/continents';
import { FUELS, rankFuels, toMwByFuel } from '../model/fuels';
import { computeTotals, type Totals } from '../query/totals';
import { operatingRows } from '../query/walk';
import { oncePer } from '../util/memo';
import { sumOf } from '../util/sum';
import { countriesOf } from './countries';

export interface ContinentTotals extends Totals {
  continent: Continent;
}

/** Every count is of what has operating capacity. */
export interface World extends Totals {
  countryCount: number;
  fuelCount: number;
  /** Largest first. */
  continents: ContinentTotals[];
}

export const worldOf = oncePer((dataset: Dataset): World => {
  const { continent } = dataset.plants;
  const rows = operatingRows(dataset);
  const rowsByContinent = CONTINENTS.map((): number[] => []);
  for (let at = 0; at < rows.length; at++) rowsByContinent[continent[rows[at]]].push(rows[at]);

  const continents = rowsByContinent
    .map((own, at) => ({ continent: CONTINENTS[at], ...computeTotals(dataset, own) }))
    .filter(({ operatingCount }) => operatingCount > 0)
    .sort((a, b) => b.capacityMw - a.capacityMw);
  const mwByFuel = toMwByFuel(FUELS.map((fuel) => sumOf(continents, (own) => own.mwByFuel[fuel])));
  return {
    plantCount: rows.length,
    operatingCount: rows.length,
    operatingMw: sumOf(continents, ({ operatingMw }) => operatingMw),
    capacityMw: sumOf(continents, ({ capacityMw }) => capacityMw),
    annualCo2T: sumOf(continents, ({ annualCo2T }) => annualCo2T),
    mwByFuel,
    countryCount: countriesOf(dataset).filter(({ operatingCount }) => operatingCount > 0).length,
    fuelCount: rankFuels(mwByFuel).length,
    continents,
  };
});
