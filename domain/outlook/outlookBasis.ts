import type { Basis } from '../citation/basis';
import { describeServiceYears } from '../citation/serviceYearsMethod';
import { describeTotalCapacity, describeTotalCo2 } from '../citation/totalBasis';
import { formatNumber } from '../format/format';
import { getReleaseYear } from '../timeline/serviceYears';
import type { Assumptions, Fleet } from './fleet';

const LABEL = 'Outlook';

/** Such as "Typical life" or "Life +10 years". */
export function formatAssumedLife(lifeChangeYears: number): string {
  return lifeChangeYears === 0 ? 'Typical life' : `Life ${formatLifeChange(lifeChangeYears)} years`;
}

/** Such as "+10" or "−5". */
export function formatLifeChange(lifeChangeYears: number): string {
  return `${lifeChangeYears > 0 ? '+' : ''}${formatNumber(lifeChangeYears)}`;
}

/** Such as "typical life, without planned units". */
export function formatAssumptions({ lifeChangeYears, includesPlanned }: Assumptions): string {
  const life = formatAssumedLife(lifeChangeYears).toLowerCase();
  return `${life}, ${includesPlanned ? 'with' : 'without'} planned units`;
}

// Finding the sources takes a pass over the fleet, so it waits until a user opens the basis.

export function describeFutureCapacity(fleet: Fleet): Basis {
  return {
    label: LABEL,
    method: `The listed units that are in service at the year’s end. ${describeServiceYears(fleet)}`,
    get sources() {
      return describeTotalCapacity(fleet.dataset, fleet.rows).sources;
    },
  };
}

export function describeCommittedCo2(fleet: Fleet): Basis {
  const releaseYear = getReleaseYear(fleet.dataset);
  return {
    label: LABEL,
    method: `Each unit’s CO₂ at today’s rate, from ${releaseYear} until it closes. ${describeServiceYears(fleet)}`,
    get sources() {
      return describeTotalCo2(fleet.dataset, fleet.rows).sources;
    },
  };
}
