import { oncePerDataset } from '../dataset/once';
import { FUELS, type Fuel } from '../model/fuels';
import { sharePct, sumOf } from '../util/sum';
import { RENEWABLE_FUELS } from './areaFigures';
import { getCountries, type Country } from './countries';
import { getLatestCapacityMw } from './unlistedCapacity';
import { getVintagesByCountry, type Vintage } from './vintages';

export const SCORE_PARTS = ['renewable', 'notCoal', 'newRenewable'] as const;

export type ScorePart = (typeof SCORE_PARTS)[number];

export const SCORE_WEIGHTS: Record<ScorePart, number> = {
  renewable: 0.5,
  notCoal: 0.3,
  newRenewable: 0.2,
};

/** Capacity is new in the year that it starts and the nine after. */
const NEW_YEARS = 10;

export interface Transition {
  /** From 0 to 100. */
  score: number;
  /** The share of operating capacity that each part weighs. */
  sharesPct: Record<ScorePart, number>;
  newSinceYear: number;
  /** Of every fuel. With none, the third part is 0. */
  newMw: number;
}

export const formatScore = (points: number): string => points.toFixed(1);

export function computePoints(sharesPct: Transition['sharesPct'], part: ScorePart): number {
  return SCORE_WEIGHTS[part] * sharesPct[part];
}

/** The growth of the country's capacity since the end of `baseYear`, or 0 without both figures. */
function computeNationalGrowthMw(
  { national, capacityYear }: Country,
  fuel: 'solar' | 'wind',
  baseYear: number,
): number {
  const series = national?.capacityMwByYear[fuel];
  if (!series || capacityYear === null || !national.years.includes(baseYear)) return 0;
  const baseMw = series[national.years.indexOf(baseYear)] ?? 0;
  return (getLatestCapacityMw(national)[fuel] ?? 0) - baseMw;
}

function computeTransition(country: Country, vintages: Vintage[], currentYear: number): Transition {
  const newSinceYear = currentYear - NEW_YEARS + 1;
  const newVintages = vintages.filter(
    ({ startYear }) => startYear >= newSinceYear && startYear <= currentYear,
  );

  function computeNewMw(fuel: Fuel): number {
    const datedMw = sumOf(newVintages, (vintage) =>
      vintage.fuel === fuel ? vintage.capacityMw : 0,
    );
    // Much solar and wind is undated, or on rooftops and in no list.
    if (fuel !== 'solar' && fuel !== 'wind') return datedMw;
    return Math.max(datedMw, computeNationalGrowthMw(country, fuel, newSinceYear - 1));
  }

  const newMw = sumOf(FUELS, computeNewMw);
  const sharesPct = {
    renewable: country.renewableSharePct,
    notCoal: 100 - sharePct(country.coalMw, country.totalMw),
    newRenewable: sharePct(sumOf(RENEWABLE_FUELS, computeNewMw), newMw),
  };
  const points = sumOf(SCORE_PARTS, (part) => computePoints(sharesPct, part));
  return { score: Math.max(0, Math.min(100, points)), sharesPct, newSinceYear, newMw };
}

/** In the order of the dataset's countries. */
export const getTransitions = oncePerDataset((dataset, currentYear: number): Transition[] =>
  getCountries(dataset).map((country) =>
    computeTransition(country, getVintagesByCountry(dataset)[country.index], currentYear),
  ),
);
