import type { Basis } from '../citation/basis';
import { describeTotalCapacity, describeTotalCo2 } from '../citation/totalBasis';
import { formatNumber } from '../format/format';
import {
  CONSTRUCTION_LEAD_YEARS,
  getReleaseYear,
  OVERDUE_EXTENSION_YEARS,
  PLANNED_LEAD_YEARS,
} from '../timeline/serviceYears';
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

/** When undated units are assumed to start, such as "2029, or 2032 if planned". */
export function formatAssumedStart({ dataset, includesPlanned }: Fleet): string {
  const releaseYear = getReleaseYear(dataset);
  const plannedText = includesPlanned ? `, or ${releaseYear + PLANNED_LEAD_YEARS} if planned` : '';
  return `${releaseYear + CONSTRUCTION_LEAD_YEARS}${plannedText}`;
}

function describeServiceYears(fleet: Fleet): string {
  return [
    'A unit closes in its announced year, or else at the end of its assumed life.',
    `One that is already past that year runs ${OVERDUE_EXTENSION_YEARS} more years.`,
    `An unbuilt unit with no date starts in ${formatAssumedStart(fleet)}.`,
    'This is what existing plans imply, not a forecast.',
  ].join(' ');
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
