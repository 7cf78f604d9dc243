import {
  currentAnnualCo2T,
  lifetimeCo2ByUnitT,
  lifetimeCo2T,
  likelyAnnualCo2T,
  yearsInService,
} from '../emissions/emissions';
import {
  co2,
  formatCo2,
  formatCo2Range,
  formatNumber,
  megawatts,
  type Quantity,
} from '../format/format';
import { getShortName } from '../format/shortName';
import type { Plant } from '../model/plant';
import { MAX_COMPARED, type PlantRef } from './items';

/** Why no plant can join these, or null if one can. */
export function compareSetProblem(plants: readonly PlantRef[]): string | null {
  return plants.length < MAX_COMPARED ? null : 'Remove a plant first';
}

interface Measure {
  label: string;
  /** The unit of every figure in the row, which a tight layout gives once. */
  sharedUnit?: string;
  isEstimate?: true;
  amountOf(plant: Plant, currentYear: number): number | null;
  quantityOf(amount: number): Quantity;
  /** Said in place of a figure that a plant does not have. */
  absent: string;
  /** A second figure that qualifies the first. */
  asideOf?(plant: Plant, currentYear: number): string | null;
}

const MEASURES: Measure[] = [
  {
    label: 'Capacity',
    sharedUnit: 'MW',
    amountOf: (plant) => plant.capacityMw,
    quantityOf: megawatts,
    absent: 'Unknown',
  },
  {
    label: 'Age',
    sharedUnit: 'years',
    amountOf: yearsInService,
    quantityOf: (years) => ({ value: formatNumber(years), unit: years === 1 ? 'year' : 'years' }),
    absent: 'Unknown',
    asideOf: ({ retiredYear }) => (retiredYear === null ? null : `closed in ${retiredYear}`),
  },
  {
    label: 'Annual CO₂',
    isEstimate: true,
    amountOf: currentAnnualCo2T,
    quantityOf: co2,
    absent: 'Not running',
    asideOf(plant) {
      const range = likelyAnnualCo2T(plant);
      return range && `likely ${formatCo2Range(range)}`;
    },
  },
  {
    label: 'Lifetime CO₂',
    isEstimate: true,
    amountOf: lifetimeCo2T,
    quantityOf: co2,
    absent: 'Unknown',
    asideOf(plant, currentYear) {
      const byUnitT = lifetimeCo2ByUnitT(plant, currentYear);
      return byUnitT ? `${formatCo2(byUnitT)} by\u00a0unit` : null;
    },
  },
];

/** One plant's figure, and its size beside the largest in the row, from 0 to 1. */
interface ComparedCell {
  quantity: Quantity | null;
  fraction: number;
  aside: string | null;
}

export interface ComparedRow extends Pick<
  Measure,
  'label' | 'sharedUnit' | 'isEstimate' | 'absent'
> {
  cells: ComparedCell[];
}

/** A row for each measure, with a cell for each plant. */
export function comparePlants(plants: readonly Plant[], currentYear: number): ComparedRow[] {
  return MEASURES.map(({ amountOf, quantityOf, asideOf, ...words }) => {
    const amounts = plants.map((plant) => amountOf(plant, currentYear));
    const largest = Math.max(...amounts.map((amount) => amount ?? 0));
    const cells = amounts.map((amount, at) => ({
      quantity: amount === null ? null : quantityOf(amount),
      fraction: amount ? amount / largest : 0,
      aside: asideOf?.(plants[at], currentYear) ?? null,
    }));
    return { ...words, cells };
  });
}

/** Such as "Drax vs Neurath" or "Drax and 3 others". */
export function titleOf(plants: readonly PlantRef[]): string {
  const names = plants.map(getShortName);
  return names.length > 2 ? `${names[0]} and ${names.length - 1} others` : names.join(' vs ');
}
