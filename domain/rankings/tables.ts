import type { Dataset } from '../dataset/dataset';
import { createCreditColumns } from '../export/creditColumns';
import { plantTable } from '../export/plantTable';
import { RANK_COLUMN, rounded, tableOf, type Table } from '../export/table';
import { allCaveatsOf } from './caveats';
import { COAL_HORIZON_YEARS, coalPhaseOutOf } from './coal';
import type { Country } from './countries';
import { coverageOf } from './national';
import { retirementsOf, type RetirementQuery } from './retiringSoon';
import { transitionsOf } from './transition';

// docs/export.md describes the columns.

const RETIREMENT_BASES: Record<RetirementQuery['basis'], string> = {
  estimated: 'Estimated: commission year plus the typical life of the fuel',
  announced: 'Announced, as the source lists it',
};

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

export function coalTable(dataset: Dataset, currentYear: number): Table {
  return tableOf(coalPhaseOutOf(dataset, currentYear).countries, {
    countryCode: ({ country }) => country.code,
    countryName: ({ country }) => country.name,
    operatingMw: ({ fleet }) => rounded(fleet.operatingMw, 2),
    retiringMw: ({ fleet }) => rounded(fleet.retiringMw, 2),
    longPastLifeMw: ({ fleet }) => rounded(fleet.longPastMw, 2),
    announcedMw: ({ fleet }) => rounded(fleet.announcedMw, 2),
    announcedPassedMw: ({ fleet }) => rounded(fleet.announcedPassedMw, 2),
    mothballedMw: ({ fleet }) => rounded(fleet.mothballedMw, 2),
    phaseOutYear: ({ country }) => country.coalPhaseOutYear,
    lastClosedYear: ({ exitYear }) => exitYear,
    basis: () =>
      `Coal units, up to ${currentYear + COAL_HORIZON_YEARS}; retiringMw is estimated from age`,
    ...createCreditColumns(dataset),
  });
}

export function retirementTable(
  dataset: Dataset,
  currentYear: number,
  query: RetirementQuery,
): Table {
  const { upcoming, past } = retirementsOf(dataset, currentYear, query);
  const all = [...upcoming, ...past];
  const rows = all.map(({ row }) => row);
  return plantTable(dataset, rows, {
    before: {
      retirementYear: (_, at) => all[at].year,
      yearsRemaining: (_, at) => all[at].year - currentYear,
      retiringMw: (_, at) => rounded(all[at].retiringMw, 2),
    },
    after: { retirementBasis: () => RETIREMENT_BASES[query.basis] },
  });
}
