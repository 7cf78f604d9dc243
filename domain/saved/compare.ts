import { formatCo2Basis } from '../citation/plantBasis';
import {
  currentAnnualCo2T,
  lifetimeCo2T,
  likelyAnnualCo2T,
  yearsInService,
} from '../emissions/emissions';
import { co2, formatCo2Range, formatNumber, megawatts, type Quantity } from '../format/format';
import type { Plant } from '../model/plant';
import { MAX_COMPARED, type PlantRef } from './items';
import { formatLifetimeBasis, STATUS_WORDING } from './statusWording';

const COMPARE_FULL_MESSAGE = 'Remove a plant first';

/** Why no plant can join these, or null if one can. */
export function compareSetProblem(plants: readonly PlantRef[]): string | null {
  return plants.length < MAX_COMPARED ? null : COMPARE_FULL_MESSAGE;
}

/** Returns `plants`, or throws a message for the user if they are too many to compare. */
export function checkCompareLimit(plants: PlantRef[]): PlantRef[] {
  if (plants.length > MAX_COMPARED) throw new Error(COMPARE_FULL_MESSAGE);
  return plants;
}

interface Measure {
  label: string;
  /** The unit of every figure in the row, which a tight layout gives once. */
  sharedUnit?: string;
  getAmount(plant: Plant, currentYear: number): number | null;
  toQuantity(amount: number): Quantity;
  getAbsenceText(plant: Plant): string;
  getBasisLabel?(plant: Plant): string;
  getCaption?(plant: Plant, currentYear: number): string | null;
}

const MEASURES: Measure[] = [
  {
    label: 'Capacity',
    sharedUnit: 'MW',
    getAmount: (plant) => plant.capacityMw,
    toQuantity: megawatts,
    getAbsenceText: () => 'Unknown',
  },
  {
    label: 'Age',
    sharedUnit: 'years',
    getAmount: yearsInService,
    toQuantity: (years) => ({ value: formatNumber(years), unit: years === 1 ? 'year' : 'years' }),
    getAbsenceText: ({ status }) => STATUS_WORDING[status].noHistoryText,
    getCaption: ({ retiredYear }) => (retiredYear === null ? null : `closed in ${retiredYear}`),
  },
  {
    label: 'Annual CO₂',
    getAmount: currentAnnualCo2T,
    toQuantity: co2,
    getAbsenceText: ({ status }) => STATUS_WORDING[status].noAnnualText,
    getBasisLabel: (plant) => formatCo2Basis(plant.factors),
    getCaption(plant) {
      const rangeT = likelyAnnualCo2T(plant);
      return rangeT && `likely ${formatCo2Range(rangeT)}`;
    },
  },
  {
    label: 'Lifetime CO₂',
    getAmount: lifetimeCo2T,
    toQuantity: co2,
    getAbsenceText: ({ status }) => STATUS_WORDING[status].noHistoryText,
    getCaption(plant, currentYear) {
      const yearCount = yearsInService(plant, currentYear);
      return yearCount === null ? null : formatLifetimeBasis(yearCount, plant.status);
    },
  },
];

/** One plant's figure for one measure. */
export interface ComparedCell {
  quantity: Quantity | null;
  /** The figure with its unit, or why there is none: "Unknown", "Not running" or "Not built". */
  text: string;
  /** Relative to the largest figure in the row, from 0 to 1. */
  fraction: number;
  /** The basis of an annual CO₂ figure, such as "Reported 2025". */
  basisLabel: string | null;
  caption: string | null;
}

export interface ComparedRow extends Pick<Measure, 'label' | 'sharedUnit'> {
  cells: ComparedCell[];
}

/** A row for each measure, with a cell for each plant. */
export function comparePlants(plants: readonly Plant[], currentYear: number): ComparedRow[] {
  return MEASURES.map((measure) => {
    const amounts = plants.map((plant) => measure.getAmount(plant, currentYear));
    const maxAmount = Math.max(...amounts.map((amount) => amount ?? 0));
    const cells = plants.map((plant, index) => {
      const amount = amounts[index];
      const quantity = amount === null ? null : measure.toQuantity(amount);
      return {
        quantity,
        text: quantity ? `${quantity.value} ${quantity.unit}` : measure.getAbsenceText(plant),
        fraction: amount ? amount / maxAmount : 0,
        basisLabel: quantity && (measure.getBasisLabel?.(plant) ?? null),
        caption: measure.getCaption?.(plant, currentYear) ?? null,
      };
    });
    return { label: measure.label, sharedUnit: measure.sharedUnit, cells };
  });
}
