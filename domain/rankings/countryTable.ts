import type { Dataset } from '../dataset/dataset';
import { createCreditColumns } from '../export/creditColumns';
import { RANK_COLUMN, rounded, tableOf, type Table } from '../export/table';
import { allCaveatsOf } from './caveats';
import type { Country } from './countries';
import { coverageOf } from './national';
import { transitionsOf } from './transition';

export function countryRankingTable(
  dataset: Dataset,
  currentYear: number,
  countries: readonly Country[],
): Table {
  const transitions = transitionsOf(dataset, currentYear);
  return tableOf<Country>(countries, {
    ...RANK_COLUMN,
    countryCode: ({ code }) => code,
    countryName: ({ name }) => name,
    totalMw: ({ totalMw }) => rounded(totalMw, 2),
    coalMw: ({ coalMw }) => rounded(coalMw, 2),
    annualCo2T: ({ annualCo2T }) => rounded(annualCo2T),
    co2TPerMwh: ({ co2PerMwh }) => rounded(co2PerMwh, 4),
    transitionScore: ({ index }) => rounded(transitions[index].score, 2),
    renewableCapacityPct: ({ renewableSharePct }) => rounded(renewableSharePct, 2),
    notCoalCapacityPct: ({ index }) => rounded(transitions[index].sharesPct.notCoal, 2),
    newMw: ({ index }) => rounded(transitions[index].newMw, 2),
    newRenewablePct: ({ index }) => rounded(transitions[index].sharesPct.newRenewable, 2),
    coveragePct: (country) => rounded(coverageOf(country)?.listedPct, 1),
    caveats: (country) =>
      allCaveatsOf(country)
        .map(({ text }) => text)
        .join(' '),
    basis: () => `Listed operating plants, scored for ${currentYear}; CO2 is estimated`,
    ...createCreditColumns(dataset),
  });
}
