import type { Dataset } from '../dataset/dataset';
import { formatCo2, formatPower } from '../format/format';
import { describeFilter } from '../query/criteria';
import type { Filter } from '../query/filter';
import { selectPlants } from '../query/selection';
import { computeTotals, type Totals } from '../query/totals';
import { computeUndatedMw, describeHistoryGaps } from '../query/undated';
import { getPeriod } from '../timeline/period';
import type { CitedFigure } from './basis';
import { describeServiceYears } from './serviceYearsMethod';
import { describeTotalCapacity, describeTotalCo2 } from './totalBasis';

export type TotalMeasure = 'capacity' | 'co2';

interface MeasureProfile {
  label: string;
  /** Replaces `label` if the filter has a year. */
  yearLabel: string;
  formatValue(totals: Totals): string;
  describeTotal: typeof describeTotalCapacity;
}

const MEASURE_PROFILES: Record<TotalMeasure, MeasureProfile> = {
  capacity: {
    label: 'Capacity',
    yearLabel: 'Capacity',
    formatValue: ({ capacityMw }) => formatPower(capacityMw),
    describeTotal: describeTotalCapacity,
  },
  co2: {
    label: 'Annual CO₂',
    yearLabel: 'Annual CO₂ at today’s rates',
    formatValue: ({ annualCo2T }) => formatCo2(annualCo2T),
    describeTotal: describeTotalCo2,
  },
};

/** A total of the plants that `filter` selects. The method includes the rules of the filter's year. */
export function citeFilterTotal(
  dataset: Dataset,
  filter: Filter,
  measure: TotalMeasure,
): CitedFigure {
  const { label, yearLabel, formatValue, describeTotal } = MEASURE_PROFILES[measure];
  const { dataset: projection, rows } = selectPlants(dataset, filter);
  const subject = describeFilter(dataset, filter);
  const value = formatValue(computeTotals(projection, rows));
  const basis = describeTotal(projection, rows);
  if (filter.year === null) return { subject, label, value, basis };

  const method = `${basis.method} ${describeYearRules(dataset, filter, filter.year)}`;
  return { subject, label: yearLabel, value, basis: { ...basis, method } };
}

function describeYearRules(dataset: Dataset, filter: Filter, year: number): string {
  const statusRule = `Each unit counts by its status at the end of ${year}.`;
  switch (getPeriod(dataset, year)) {
    case 'history':
      return `${statusRule} ${describeHistoryGaps(filter.fuels, year, computeUndatedMw(dataset, filter))}.`;
    case 'release':
      return 'Each unit counts by the status that its source lists.';
    case 'outlook': {
      const includesPlanned = filter.statuses.includes('planned');
      return `${statusRule} ${describeServiceYears({ dataset, includesPlanned })}`;
    }
  }
}
