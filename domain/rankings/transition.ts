import { oncePerDataset } from '../dataset/once';
import { FUEL_PROFILES } from '../model/fuels';
import { sharePct, sumOf } from '../util/sum';
import { countriesOf, rankCountries, type Country } from './countries';
import { vintagesOf, type Vintage } from './vintages';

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

export function pointsOf({ sharesPct }: Pick<Transition, 'sharesPct'>, part: ScorePart): number {
  return SCORE_WEIGHTS[part] * sharesPct[part];
}

function transitionOf(country: Country, vintages: Vintage[], currentYear: number): Transition {
  const newSinceYear = currentYear - NEW_YEARS + 1;
  const added = vintages.filter(
    ({ startYear }) => startYear >= newSinceYear && startYear <= currentYear,
  );
  const newMw = sumOf(added, ({ capacityMw }) => capacityMw);
  const newRenewableMw = sumOf(added, ({ fuel, capacityMw }) =>
    FUEL_PROFILES[fuel].isRenewable ? capacityMw : 0,
  );
  const sharesPct = {
    renewable: country.renewableSharePct,
    notCoal: 100 - sharePct(country.coalMw, country.totalMw),
    newRenewable: sharePct(newRenewableMw, newMw),
  };
  const points = sumOf(SCORE_PARTS, (part) => pointsOf({ sharesPct }, part));
  return { score: Math.max(0, Math.min(100, points)), sharesPct, newSinceYear, newMw };
}

/** In the order of the dataset's countries. */
export const transitionsOf = oncePerDataset((dataset, currentYear: number): Transition[] =>
  countriesOf(dataset).map((country) =>
    transitionOf(country, vintagesOf(dataset)[country.index], currentYear),
  ),
);

export const transitionRanking = oncePerDataset((dataset, currentYear: number): Country[] => {
  const transitions = transitionsOf(dataset, currentYear);
  return rankCountries(dataset, ({ index }) => transitions[index].score);
});
