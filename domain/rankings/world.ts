import type { Dataset } from '../dataset/dataset';
import { CONTINENTS, type Continent } from '../model/continents';
import { FUELS, rankFuels, toMwByFuel } from '../model/fuels';
import { computeTotals, type Totals } from '../query/totals';
import { operatingRows } from '../query/walk';
import { oncePer } from '../util/memo';
import { sumOf } from '../util/sum';
import { getCountries } from './countries';

export interface ContinentTotals extends Totals {
  continent: Continent;
}

/** The world's listed plants. Every count is of what has operating capacity. */
export interface World extends Totals {
  countryCount: number;
  fuelCount: number;
  /** Largest first. */
  continents: ContinentTotals[];
}

export const getWorldTotals = oncePer((dataset: Dataset): World => {
  const { continent } = dataset.plants;
  const rows = operatingRows(dataset);
  const rowsByContinent = CONTINENTS.map((): number[] => []);
  for (let index = 0; index < rows.length; index++) {
    rowsByContinent[continent[rows[index]]].push(rows[index]);
  }

  const continents = rowsByContinent
    .map((own, index) => ({ continent: CONTINENTS[index], ...computeTotals(dataset, own) }))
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
    countryCount: getCountries(dataset).filter(({ listed }) => listed.plantCount > 0).length,
    fuelCount: rankFuels(mwByFuel).length,
    continents,
  };
});
