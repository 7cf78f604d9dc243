import { currentAnnualCo2T, yearsInService } from '../../../../domain/emissions/emissions';
import { formatCo2, formatMw } from '../../../../domain/format/format';
import type { Plant } from '../../../../domain/model/plant';
import type { SortKey } from '../../../../domain/query/sort';
import { sharePct, sumOf } from '../../../../domain/util/sum';

export interface Column {
  key: SortKey;
  title: string;
  spokenTitle: string;
  /** Its part of the table's width. */
  flex: number;
}

interface FigureColumn extends Column {
  /** Null where the plant has no such figure. */
  formatCell(plant: Plant, year: number): string | null;
}

export const NAME_COLUMN: Column = { key: 'name', title: 'Name', spokenTitle: 'name', flex: 9 };

export const FIGURE_COLUMNS: FigureColumn[] = [
  {
    key: 'capacity',
    title: 'Capacity',
    spokenTitle: 'capacity',
    flex: 8.5,
    formatCell: (plant) => formatMw(plant.capacityMw),
  },
  {
    key: 'co2',
    title: 'CO₂/yr',
    spokenTitle: 'CO₂',
    flex: 7,
    formatCell(plant: Plant): string | null {
      const co2T = currentAnnualCo2T(plant);
      return co2T === null ? null : formatCo2(co2T);
    },
  },
  {
    key: 'age',
    title: 'Age',
    spokenTitle: 'age',
    flex: 5,
    formatCell(plant: Plant, year: number): string | null {
      const ageYears = yearsInService(plant, year);
      return ageYears === null ? null : `${ageYears} yr`;
    },
  },
];

/** The last column's part of the table's width. */
export const LAST_COLUMN_PCT = sharePct(
  FIGURE_COLUMNS[FIGURE_COLUMNS.length - 1].flex,
  sumOf([NAME_COLUMN, ...FIGURE_COLUMNS], ({ flex }) => flex),
);
