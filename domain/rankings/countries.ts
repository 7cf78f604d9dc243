import type { CountryFacts } from '../dataset/content';
import type { Dataset } from '../dataset/dataset';
import { HOURS_PER_YEAR } from '../emissions/emissions';
import { getCo2TPerMw } from '../emissions/rates';
import { formatNumber } from '../format/format';
import { FUEL_PROFILES, FUELS, toMwByFuel, type Fuel, type MwByFuel } from '../model/fuels';
import { forEachSide, operatingRows } from '../query/walk';
import { oncePer } from '../util/memo';
import { removeFloatNoise, sharePct, sumOf } from '../util/sum';

/** A smaller country is in no ranking: one solar farm would put it at the top. */
export const MIN_RANKED_MW = 100;

export const RENEWABLE_FUELS = FUELS.filter((fuel) => FUEL_PROFILES[fuel].isRenewable);

/** A country's operating plants added up, with its own side of any binational one. */
export interface Country extends CountryFacts {
  /** Its position in the dataset's countries. */
  index: number;
  operatingCount: number;
  totalMw: number;
  mwByFuel: MwByFuel;
  coalMw: number;
  /** Of capacity, not of generation. */
  renewableSharePct: number;
  annualCo2T: number;
  /** Estimated tonnes over estimated generation. Null where nothing generates. */
  co2PerMwh: number | null;
}

export function mwOf(mwByFuel: MwByFuel, fuels: readonly Fuel[] = FUELS): number {
  return sumOf(fuels, (fuel) => mwByFuel[fuel]);
}

/** In the order of the dataset's countries. */
export const countriesOf = oncePer((dataset: Dataset): Country[] => {
  const { capacityMw, fuel, factors } = dataset.plants;
  const { capacityFactor } = dataset.factors;
  const ratesT = getCo2TPerMw(dataset);
  const generates = FUELS.map((id) => !FUEL_PROFILES[id].isStorage);
  const sums = dataset.countries.map(() => ({
    count: 0,
    mw: FUELS.map(() => 0),
    co2T: 0,
    meanOutputMw: 0,
  }));

  forEachSide(dataset, operatingRows(dataset), (row, country, fraction) => {
    const sum = sums[country];
    const mw = capacityMw[row] * fraction;
    sum.count++;
    sum.mw[fuel[row]] += mw;
    sum.co2T += mw * ratesT[factors[row]];
    if (generates[fuel[row]]) sum.meanOutputMw += mw * capacityFactor[factors[row]];
  });

  return sums.map(({ count, mw, co2T, meanOutputMw }, index) => {
    const mwByFuel = toMwByFuel(mw);
    const totalMw = mwOf(mwByFuel);
    return {
      ...dataset.countries[index],
      index,
      operatingCount: count,
      totalMw,
      mwByFuel,
      coalMw: mwByFuel.coal,
      renewableSharePct: sharePct(mwOf(mwByFuel, RENEWABLE_FUELS), totalMw),
      annualCo2T: co2T,
      co2PerMwh: meanOutputMw > 0 ? co2T / (meanOutputMw * HOURS_PER_YEAR) : null,
    };
  });
});

export function countryOf(dataset: Dataset, code: string): Country | undefined {
  return countriesOf(dataset).find((country) => country.code === code);
}

/** The countries that are large enough and have a value, highest first, then by capacity and code. */
export function rankCountries(
  dataset: Dataset,
  valueOf: (country: Country) => number | null,
): Country[] {
  return countriesOf(dataset)
    .flatMap((country) => {
      const [value, mw] = [valueOf(country), removeFloatNoise(country.totalMw)];
      return value === null || mw < MIN_RANKED_MW
        ? []
        : { country, mw, value: removeFloatNoise(value) };
    })
    .sort((a, b) => b.value - a.value || b.mw - a.mw || (a.country.code < b.country.code ? -1 : 1))
    .map(({ country }) => country);
}

/** In the unit of the live grid, so that the two can be compared. */
export function formatCo2PerKwh({ co2PerMwh }: Country): string {
  if (co2PerMwh === null) return 'No generation';
  const grams = co2PerMwh * 1000;
  return `${grams > 0 && grams < 0.5 ? '<1' : formatNumber(grams)} g/kWh`;
}
