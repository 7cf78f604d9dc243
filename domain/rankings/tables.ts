import type { Dataset } from '../dataset/dataset';
import { createCreditColumns } from '../export/creditColumns';
import { plantTable } from '../export/plantTable';
import { rounded, tableOf, type Table } from '../export/table';
import { COAL_HORIZON_YEARS, coalPhaseOutOf } from './coal';
import { retirementsOf, type RetirementQuery } from './retiringSoon';

// docs/export.md describes the columns.

const RETIREMENT_BASES: Record<RetirementQuery['basis'], string> = {
  estimated: 'Estimated: commission year plus the typical life of the fuel',
  announced: 'Announced, as the source lists it',
};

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
