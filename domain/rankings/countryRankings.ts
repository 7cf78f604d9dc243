import type { Dataset } from '../dataset/dataset';
import { oncePerDataset } from '../dataset/once';
import { computeIntensityGPerKwh } from '../emissions/generation';
import { removeFloatNoise } from '../util/sum';
import { getCountries, type Country } from './countries';
import { computePace } from './pace';
import { getTransitions } from './transition';

/** A smaller country is in no ranking: one solar farm would put it at the top. */
export const MIN_RANKED_MW = 100;

export type RankingId = 'polluting' | 'cleanest' | 'transition' | 'pace';

export interface RankedCountry extends Country {
  /** From 1. */
  rank: number;
  /** The ranked figure: t of CO₂ a year, g/kWh, the score, or the fall in g/kWh. */
  value: number;
}

interface RankingRule {
  isDescending: boolean;
  /** Shares of listed plants alone would make a country with missing plants look clean. */
  needsStatistics: boolean;
  computeValue(dataset: Dataset, country: Country, currentYear: number): number | null;
}

const RULES: Record<RankingId, RankingRule> = {
  polluting: {
    isDescending: true,
    needsStatistics: false,
    computeValue: (_, { generation }) => generation.co2T,
  },
  cleanest: {
    isDescending: false,
    needsStatistics: true,
    computeValue: (_, { generation }) => computeIntensityGPerKwh(generation),
  },
  transition: {
    isDescending: true,
    needsStatistics: true,
    computeValue: (dataset, { index }, year) => getTransitions(dataset, year)[index].score,
  },
  pace: {
    isDescending: true,
    needsStatistics: true,
    computeValue: (dataset, country) => computePace(dataset, country)?.fallGPerKwh ?? null,
  },
};

/** Why a ranking leaves `country` out, in the words that screens use. Null if it qualifies. */
export function findExclusionReason(country: Country, rankingId: RankingId): string | null {
  if (removeFloatNoise(country.totalMw) < MIN_RANKED_MW) return `under ${MIN_RANKED_MW} MW`;
  const lacksStatistics = RULES[rankingId].needsStatistics && country.generationYear === null;
  return lacksStatistics ? 'no recent national statistics' : null;
}

/** Every country that qualifies, in rank order. Ties break by capacity, then by code. */
export const getCountryRanking = oncePerDataset(
  (dataset, rankingId: RankingId, currentYear: number): RankedCountry[] => {
    const { isDescending, computeValue } = RULES[rankingId];
    const sign = isDescending ? -1 : 1;
    return getCountries(dataset)
      .filter((country) => findExclusionReason(country, rankingId) === null)
      .flatMap((country) => {
        const value = computeValue(dataset, country, currentYear);
        return value === null ? [] : { country, value };
      })
      .sort(
        (a, b) =>
          removeFloatNoise(sign * (a.value - b.value)) ||
          removeFloatNoise(b.country.totalMw - a.country.totalMw) ||
          (a.country.code < b.country.code ? -1 : 1),
      )
      .map(({ country, value }, index) => ({ ...country, value, rank: index + 1 }));
  },
);

/** Null for a country that the ranking leaves out. */
export function findRank(ranking: readonly RankedCountry[], countryCode: string): number | null {
  return ranking.find(({ code }) => code === countryCode)?.rank ?? null;
}
