import type { Plant, Unit } from '../model/plant';
import { STATUS_PROFILES, STATUSES, type Status } from '../model/status';

export type YearSpan = [startYear: number, endYear: number];

export interface UnitTimelineRow {
  unit: Unit;
  /** Such as "1983, to close in 2030". */
  datesText: string;
  /** From the unit's start to its closure or to this year. Null where either is unknown. */
  pastSpan: YearSpan | null;
  /** From this year to an announced closure, or from an expected start to the end of the axis. */
  futureSpan: YearSpan | null;
}

export interface UnitTimeline {
  axis: YearSpan;
  /** By status, operating units first. */
  rows: UnitTimelineRow[];
}

const AXIS_STEP_YEARS = 5;

function formatUnbuiltDates({ status, startYear }: Unit): string {
  const { label } = STATUS_PROFILES[status];
  return startYear === null ? label : `${label}, expected ${startYear}`;
}

const DATE_FORMATTERS: Record<Status, (unit: Unit, currentYear: number) => string> = {
  operating({ startYear, announcedYear }, currentYear) {
    const start = startYear === null ? 'Start unknown' : `Since ${startYear}`;
    if (announcedYear === null) return start;
    return `${start}, ${announcedYear < currentYear ? 'was to close' : 'closes'} ${announcedYear}`;
  },
  construction: formatUnbuiltDates,
  planned: formatUnbuiltDates,
  mothballed: ({ startYear }) =>
    startYear === null ? 'Mothballed' : `From ${startYear}, mothballed`,
  retired({ startYear, retiredYear }) {
    const end = retiredYear === null ? '' : ` ${retiredYear}`;
    return startYear === null ? `Retired${end}` : `From ${startYear}, retired${end}`;
  },
  other: () => STATUS_PROFILES.other.label,
};

export function computeUnitTimeline({ units }: Plant, currentYear: number): UnitTimeline {
  const years = units
    .flatMap((unit) => [unit.startYear, unit.retiredYear, unit.announcedYear])
    .filter((year) => year !== null);
  const roundDown = (year: number): number => year - (year % AXIS_STEP_YEARS);
  const lastYear = roundDown(Math.max(currentYear, ...years)) + AXIS_STEP_YEARS;

  const rows = STATUSES.flatMap((status) => units.filter((unit) => unit.status === status)).map(
    (unit) => {
      const { isCommissioned, isClosed } = STATUS_PROFILES[unit.status];
      const endYear = isClosed ? unit.retiredYear : currentYear;
      return {
        unit,
        datesText: DATE_FORMATTERS[unit.status](unit, currentYear),
        pastSpan: isCommissioned ? createSpan(unit.startYear, endYear) : null,
        futureSpan: isCommissioned
          ? createSpan(currentYear, isClosed ? null : unit.announcedYear)
          : createSpan(unit.startYear, lastYear),
      };
    },
  );
  return { axis: [roundDown(Math.min(currentYear, ...years)), lastYear], rows };
}

function createSpan(startYear: number | null, endYear: number | null): YearSpan | null {
  return startYear !== null && endYear !== null && startYear <= endYear
    ? [startYear, endYear]
    : null;
}
