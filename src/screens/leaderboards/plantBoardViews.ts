import { formatCo2Basis } from '../../../domain/citation/plantBasis';
import { describeTotalCapacity, describeTotalCo2 } from '../../../domain/citation/totalBasis';
import { currentAnnualCo2T, yearsInService } from '../../../domain/emissions/emissions';
import { formatCo2, formatCount, formatMw } from '../../../domain/format/format';
import type { Plant } from '../../../domain/model/plant';
import type { PlantBoardId } from '../../../domain/rankings/leaderboards';

interface PlantFigure {
  /** Sets the length of the row's bar. */
  amount: number;
  value: string;
  valueCaption?: string;
}

interface PlantBoardView {
  title: string;
  caption: string;
  measurePlant(plant: Plant, currentYear: number): PlantFigure;
  describeTotal: typeof describeTotalCapacity;
}

export const PLANT_BOARD_VIEWS: Record<PlantBoardId, PlantBoardView> = {
  largest: {
    title: 'Largest plants',
    caption: 'Operating capacity of one fuel on one site',
    measurePlant: ({ capacityMw }) => ({ amount: capacityMw, value: formatMw(capacityMw) }),
    describeTotal: describeTotalCapacity,
  },
  oldest: {
    title: 'Oldest operating',
    caption: 'By commission year; many have been rebuilt',
    measurePlant(plant, currentYear) {
      const ageYears = yearsInService(plant, currentYear) ?? 0;
      const value = String(plant.commissionYear);
      return { amount: ageYears, value, valueCaption: formatCount(ageYears, 'year') };
    },
    describeTotal: describeTotalCapacity,
  },
  emitters: {
    title: 'Most polluting plants',
    caption: 'Direct fossil CO₂ a year',
    measurePlant(plant) {
      const co2T = currentAnnualCo2T(plant) ?? 0;
      return { amount: co2T, value: formatCo2(co2T), valueCaption: formatCo2Basis(plant.factors) };
    },
    describeTotal: describeTotalCo2,
  },
};
