/** In display order. `other` stands for any status that a later dataset adds. */
export const STATUSES = [
  'operating',
  'construction',
  'planned',
  'mothballed',
  'retired',
  'other',
] as const;

export type Status = (typeof STATUSES)[number];

// Values of a status column in an open dataset, which index `STATUSES`.
export const OPERATING = STATUSES.indexOf('operating');
export const PLANNED = STATUSES.indexOf('planned');
export const MOTHBALLED = STATUSES.indexOf('mothballed');
export const RETIRED = STATUSES.indexOf('retired');

export interface StatusProfile {
  label: string;
  /** A plant takes the status of its unit with the lowest value. */
  precedence: number;
  /** Counts in totals and rankings, and has a current CO₂ figure. */
  isOperating: boolean;
  /** Has been commissioned, so it has an age. Otherwise a start year is only expected. */
  isCommissioned: boolean;
  isClosed: boolean;
}

// prettier-ignore
export const STATUS_PROFILES: Record<Status, StatusProfile> = {
  operating:    { label: 'Operating',          precedence: 0, isOperating: true,  isCommissioned: true,  isClosed: false },
  construction: { label: 'Under construction', precedence: 1, isOperating: false, isCommissioned: false, isClosed: false },
  mothballed:   { label: 'Mothballed',         precedence: 2, isOperating: false, isCommissioned: true,  isClosed: false },
  planned:      { label: 'Planned',            precedence: 3, isOperating: false, isCommissioned: false, isClosed: false },
  retired:      { label: 'Retired',            precedence: 4, isOperating: false, isCommissioned: true,  isClosed: true },
  other:        { label: 'Other status',       precedence: 5, isOperating: false, isCommissioned: false, isClosed: false },
};

/** Whether a unit or plant with `status` has been commissioned and has not closed. */
export function canRetire(status: Status): boolean {
  const { isCommissioned, isClosed } = STATUS_PROFILES[status];
  return isCommissioned && !isClosed;
}
