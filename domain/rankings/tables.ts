import { findPlantSources } from '../citation/totalBasis';
import type { Dataset } from '../dataset/dataset';
import { createCreditColumns } from '../export/creditColumns';
import { plantTable } from '../export/plantTable';
import { rounded, tableOf, type Table } from '../export/table';
import { COAL_HORIZON_YEARS, getCoalPhaseOut } from './coal';
import { describeAnnouncement, groupRetirements } from './retirementRows';
import {
  findRetirements,
  RETIREMENT_GROUPS,
  type RetirementBasis,
  type RetirementGroup,
  type RetirementQuery,
} from './retiringSoon';

// docs/export.md describes the columns.

const RETIREMENT_BASES: Record<RetirementBasis, string> = {
  estimated: 'Estimated: commission year plus the typical life of the fuel',
  announced: 'Announced, as the source lists it',
};

const GROUP_IDS: Record<RetirementGroup, string> = {
  upcoming: 'upcoming',
  past: 'past',
  longPast: 'younger_units',
};

export function createCoalTable(dataset: Dataset, currentYear: number): Table {
  return tableOf(getCoalPhaseOut(dataset, currentYear).countries, {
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
    ...createCreditColumns(dataset, findPlantSources(dataset, { fuels: ['coal'], statuses: [] })),
    // New columns go here, so that each earlier one keeps its position.
    announcedLaterMw: ({ fleet }) => rounded(fleet.announcedLaterMw, 2),
    constructionMw: ({ fleet }) => rounded(fleet.constructionMw, 2),
    plannedMw: ({ fleet }) => rounded(fleet.plannedMw, 2),
  });
}

export function createRetirementTable(
  dataset: Dataset,
  currentYear: number,
  query: RetirementQuery,
): Table {
  const groups = groupRetirements(findRetirements(dataset, currentYear, query), query.basis);
  const entries = RETIREMENT_GROUPS.flatMap((group) => groups[group]);
  const rows = entries.map(({ row }) => row);
  return plantTable(dataset, rows, {
    before: {
      retirementYear: (_, index) => entries[index].year,
      yearsRemaining: (_, index) => entries[index].year - currentYear,
      retiringMw: (_, index) => rounded(entries[index].retiringMw, 2),
    },
    after: {
      retirementBasis: () => RETIREMENT_BASES[query.basis],
      retirementGroup: (_, index) => GROUP_IDS[entries[index].group],
      announcement: (plant) => describeAnnouncement(plant, currentYear),
    },
  });
}
