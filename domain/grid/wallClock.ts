import { FixedOffsetZone, IANAZone } from 'luxon';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './time';
import type { GridSnapshot } from './wire';

/** Formats instants in one time zone. */
export interface WallClock {
  /** Such as "Berlin time (UTC+2)". */
  name: string;
  /** Such as "14:00". */
  formatTime(timeMs: number): string;
  /** Such as "Sun". */
  formatWeekday(timeMs: number): string;
  /** Such as "30 Mar, 14:05". */
  formatDateAndTime(timeMs: number): string;
  /**
   * Such as "30 Mar, 14:00–15:00". `durationMs` defaults to an hour. Both ends use the start's UTC
   * offset, which is appended if it differs from the one in `name` or changes within the period.
   */
  formatPeriod(startMs: number, durationMs?: number): string;
}

/** Returns the UTC offset in minutes at `timeMs`. */
type OffsetLookup = (timeMs: number) => number;

type GridTime = Pick<GridSnapshot, 'countryCode' | 'timeZone' | 'headlineHour'>;

export function createGridClock({ countryCode, timeZone, headlineHour }: GridTime): WallClock {
  const zone = IANAZone.create(timeZone);
  // An old phone does not know a zone that has been renamed since.
  if (!zone.isValid) return createClock('UTC', () => 0, 0);

  // Kosovo has no zone of its own, and uses that of Belgrade.
  const city = countryCode === 'XKX' ? 'Pristina' : timeZone.replace(/.*\//, '').replace(/_/g, ' ');
  const getOffset = createOffsetLookup(zone);
  const offset = getOffset(Date.parse(headlineHour));
  return createClock(`${city} time (${formatOffset(offset)})`, getOffset, offset);
}

export function createDeviceClock(nowMs: number): WallClock {
  const getOffset: OffsetLookup = (timeMs) => -new Date(timeMs).getTimezoneOffset();
  return createClock('your time', getOffset, getOffset(nowMs));
}

/** `zone.offset` calls Intl, which is slow on Android, so a day with one offset is looked up once. */
function createOffsetLookup(zone: IANAZone): OffsetLookup {
  const offsetsByDay: Record<number, number> = {};
  const getDayOffset = (day: number): number => (offsetsByDay[day] ??= zone.offset(day * DAY_MS));
  return (timeMs) => {
    const day = Math.floor(timeMs / DAY_MS);
    const offset = getDayOffset(day);
    return offset === getDayOffset(day + 1) ? offset : zone.offset(timeMs);
  };
}

function formatOffset(offsetMinutes: number): string {
  return `UTC${FixedOffsetZone.instance(offsetMinutes).formatOffset(0, 'narrow')}`;
}

function createClock(name: string, getOffset: OffsetLookup, namedOffset: number): WallClock {
  function formatParts(
    timeMs: number,
    offset = getOffset(timeMs),
  ): Record<'weekday' | 'date' | 'time', string> {
    // ECMAScript fixes this format: "Sun, 30 Mar 2025 14:05:00 GMT".
    const text = new Date(timeMs + offset * MINUTE_MS).toUTCString();
    const [weekday, day, month, , time] = text.split(/,? /);
    return { weekday, date: `${Number(day)} ${month}`, time: time.slice(0, 5) };
  }

  function formatDateAndTime(timeMs: number): string {
    const { date, time } = formatParts(timeMs);
    return `${date}, ${time}`;
  }

  return {
    name,
    formatTime: (timeMs) => formatParts(timeMs).time,
    formatWeekday: (timeMs) => formatParts(timeMs).weekday,
    formatDateAndTime,
    formatPeriod(startMs, durationMs = HOUR_MS) {
      const offset = getOffset(startMs);
      const endMs = startMs + durationMs;
      const period = `${formatDateAndTime(startMs)}–${formatParts(endMs, offset).time}`;
      const hasNamedOffset = offset === namedOffset && getOffset(endMs - 1) === namedOffset;
      return hasNamedOffset ? period : `${period} (${formatOffset(offset)})`;
    },
  };
}
