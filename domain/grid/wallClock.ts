import { DateTime, FixedOffsetZone, IANAZone } from 'luxon';
import type { GridSnapshot } from './wire';

/** Writes instants as the clocks of a country show them. */
export interface WallClock {
  /** Such as "Berlin time (UTC+2)". */
  name: string;
  /** Such as "14:00". */
  time(timeMs: number): string;
  /** Such as "30 Mar, 14:05". */
  dateAndTime(timeMs: number): string;
  /** Such as "30 Mar, 14:00–15:00". An hour from before the clocks changed names its own offset. */
  hour(startMs: number): string;
}

type Place = Pick<GridSnapshot, 'countryCode' | 'timeZone' | 'headlineHour'>;

export function wallClockOf({ countryCode, timeZone, headlineHour }: Place): WallClock {
  // An old phone does not know a zone that has been renamed since.
  const zone = IANAZone.create(timeZone).isValid ? timeZone : 'UTC';
  // Kosovo has no zone of its own, and uses that of Belgrade.
  const city = countryCode === 'XKX' ? 'Pristina' : zone.replace(/.*\//, '').replace(/_/g, ' ');
  const at = (timeMs: number): DateTime => DateTime.fromMillis(timeMs, { zone, locale: 'en-US' });
  const offsetAt = (timeMs: number): string => at(timeMs).toFormat("'UTC'Z");
  const offset = offsetAt(Date.parse(headlineHour));
  const dateAndTime = (timeMs: number): string => at(timeMs).toFormat('d LLL, HH:mm');

  return {
    name: zone === 'UTC' ? zone : `${city} time (${offset})`,
    time: (timeMs) => at(timeMs).toFormat('HH:mm'),
    dateAndTime,
    hour(startMs) {
      const start = at(startMs);
      const end = start.setZone(FixedOffsetZone.instance(start.offset)).plus({ hours: 1 });
      const span = `${dateAndTime(startMs)}–${end.toFormat('HH:mm')}`;
      return offsetAt(startMs) === offset ? span : `${span} (${offsetAt(startMs)})`;
    },
  };
}
