import { formatCount } from '../format/format';
import type { Status } from '../model/status';

interface StatusWording {
  /** Follows "Annual CO₂" or "4 Mt CO₂ a year" in a calculation. */
  annualSuffix: string;
  /** Shown in place of a current annual figure. */
  noAnnualText: string;
  /** Shown in place of an age or a lifetime figure. */
  noHistoryText: string;
  noLifetimeReason: string;
  /** The rate that the lifetime figure multiplies. */
  lifetimeRate: string;
}

const OPERATING: StatusWording = {
  annualSuffix: '',
  noAnnualText: 'Unknown',
  noHistoryText: 'Unknown',
  noLifetimeReason: 'The commission year is not known',
  lifetimeRate: 'today’s rate',
};

const STOPPED: StatusWording = {
  ...OPERATING,
  annualSuffix: ' when it ran',
  noAnnualText: 'Not running',
  lifetimeRate: 'its former rate',
};

const UNBUILT: StatusWording = {
  ...OPERATING,
  annualSuffix: ' it would emit once built',
  noAnnualText: 'Not built',
  noHistoryText: 'Not built',
  noLifetimeReason: 'The plant is not built yet',
};

export const STATUS_WORDING: Record<Status, StatusWording> = {
  operating: OPERATING,
  construction: UNBUILT,
  planned: UNBUILT,
  mothballed: STOPPED,
  retired: { ...STOPPED, noLifetimeReason: 'The commission or closing year is not known' },
  other: { ...OPERATING, annualSuffix: ' if it ran', noLifetimeReason: 'Its status is not known' },
};

/** Such as "44 years at today’s rate". */
export function formatLifetimeBasis(yearCount: number, status: Status): string {
  return `${formatCount(yearCount, 'year')} at ${STATUS_WORDING[status].lifetimeRate}`;
}
