import type { Dataset } from '../dataset/dataset';
import { sumGroups } from '../dataset/fuelGroups';
import { computeIntensityGPerKwh } from '../emissions/generation';
import { createCreditColumns } from '../export/creditColumns';
import { rounded, tableOf, type Cell, type Table } from '../export/table';
import { WORLD } from '../query/area';
import { sharePct } from '../util/sum';
import { describeCo2 } from './areaBasis';
import { getCountries, type Country } from './countries';
import {
  findExclusionReason,
  findRank,
  getCountryRanking,
  type RankingId,
} from './countryRankings';
import { MEASURES } from './measures';
import { computePace } from './pace';
import { getTransitions } from './transition';

/** `countries` with their rank in `rankingId`. docs/export.md describes the columns. */
export function createCountryTable(
  dataset: Dataset,
  countries: readonly Country[],
  rankingId: RankingId,
  currentYear: number,
): Table {
  const transitions = getTransitions(dataset, currentYear);
  const createRankColumn =
    (id: RankingId) =>
    ({ code }: Country): Cell =>
      findRank(getCountryRanking(dataset, id, currentYear), code);

  return tableOf<Country>(countries, {
    rank: createRankColumn(rankingId),
    countryCode: ({ code }) => code,
    countryName: ({ name }) => name,
    totalMw: ({ totalMw }) => rounded(totalMw, 2),
    coalMw: ({ coalMw }) => rounded(coalMw, 2),
    annualCo2T: ({ generation }) => rounded(generation.co2T),
    co2TPerMwh: ({ generation }) => {
      const gPerKwh = computeIntensityGPerKwh(generation);
      return gPerKwh === null ? null : rounded(gPerKwh / 1000, 4);
    },
    // Sorting by this column must not rank a country whose score rests on listed plants alone.
    transitionScore: ({ index, generationYear }) =>
      generationYear === null ? null : rounded(transitions[index].score, 2),
    renewableCapacityPct: ({ renewableSharePct }) => rounded(renewableSharePct, 2),
    notCoalCapacityPct: ({ index }) => rounded(transitions[index].sharesPct.notCoal, 2),
    newMw: ({ index }) => rounded(transitions[index].newMw, 2),
    newRenewablePct: ({ index }) => rounded(transitions[index].sharesPct.newRenewable, 2),
    coveragePct: ({ capacityYear, listed, totalMw }) =>
      capacityYear === null ? null : rounded(sharePct(listed.capacityMw, totalMw), 1),
    caveats: (country) => {
      const reason = findExclusionReason(country, 'cleanest');
      return reason && `Not ranked by intensity or score: ${reason}`;
    },
    basis: ({ generationYear }) =>
      `${generationYear === null ? 'Listed operating plants' : 'Whole country'}, scored for ${currentYear}`,
    ...createCreditColumns(dataset, describeCo2(dataset, WORLD).sources),
    // New columns go here, so that each earlier one keeps its position.
    generationTwh: ({ generation }) => rounded(MEASURES.generation.compute(generation), 3),
    renewableGenerationPct: ({ generation }) => rounded(MEASURES.renewables.compute(generation), 2),
    co2Year: ({ generationYear }) => generationYear,
    capacityYear: ({ capacityYear }) => capacityYear,
    listedPlantCount: ({ listed }) => listed.plantCount,
    listedMw: ({ listed }) => rounded(listed.capacityMw, 2),
    unlistedMw: ({ unlistedMwByGroup }) => rounded(sumGroups(unlistedMwByGroup), 2),
    listedCo2T: ({ listed }) => rounded(listed.annualCo2T),
    intensityFallGPerKwh: (country) => rounded(computePace(dataset, country)?.fallGPerKwh, 1),
    cleanestRank: createRankColumn('cleanest'),
    transitionRank: createRankColumn('transition'),
    paceRank: createRankColumn('pace'),
  });
}

/** Every country: the most polluting first, then those that are too small to rank. */
export function createAllCountriesTable(dataset: Dataset, currentYear: number): Table {
  const ranking = getCountryRanking(dataset, 'polluting', currentYear);
  const unranked = getCountries(dataset).filter(({ code }) => findRank(ranking, code) === null);
  return createCountryTable(dataset, [...ranking, ...unranked], 'polluting', currentYear);
}
