import type { RetirementBasis, RetirementGroup } from '../../../domain/rankings/retiringSoon';
import { MAX_YEARS_PAST } from '../../../domain/timeline/retirement';

interface BasisWording {
  title: string;
  basisLabel: string;
  method: string;
  emptyTitle: string;
}

export const BASIS_WORDING: Record<RetirementBasis, BasisWording> = {
  estimated: {
    title: 'Estimated retirements',
    basisLabel: 'Estimated from age',
    method: `Operating units that reach the typical life of their fuel by the end of the horizon, or passed it up to ${MAX_YEARS_PAST} years ago. This is an estimate from age, not a closure plan. Older and undated units are left out.`,
    emptyTitle: 'No plant is near its typical life',
  },
  announced: {
    title: 'Announced closures',
    basisLabel: 'Announced dates',
    method:
      'Operating units with an announced closing year, which the source gives mostly for fossil and nuclear units. Dates can slip. Units whose year has passed are listed apart and not counted.',
    emptyTitle: 'No announced closure is listed',
  },
};

export interface GroupWording {
  title: string;
  note?: string;
}

const ESTIMATED_GROUPS: Record<RetirementGroup, GroupWording> = {
  upcoming: { title: 'Upcoming', note: 'Their first unit is not yet due' },
  past: { title: 'Past typical life', note: 'Their first unit is already due' },
  longPast: {
    title: 'Younger units at older plants',
    note: `Their first unit is over ${MAX_YEARS_PAST} years past typical life`,
  },
};

export function getGroupWording(basis: RetirementBasis, group: RetirementGroup): GroupWording {
  if (basis === 'estimated') return ESTIMATED_GROUPS[group];
  if (group === 'upcoming') return { title: 'Upcoming' };
  return { title: 'Date passed', note: 'Not listed as closed, and not in the total' };
}
