import { formatCount, formatMw } from '../../domain/format';
import { FUEL_PROFILES } from '../../domain/fuels';
import type { Marker } from '../../domain/map/markers';

const LONGEST_NAME = 36;

/** At most four characters, to fit inside a ring: 164, 2.4k, 38k. */
export function shortCount(count: number): string {
  if (count < 1000) return String(count);
  return `${Number((count / 1000).toFixed(count < 10_000 ? 1 : 0))}k`;
}

/** Some names run to several lines, and would hide their neighbours. */
export function shortName(name: string): string {
  const letters = [...name];
  if (letters.length <= LONGEST_NAME) return name;
  return `${letters
    .slice(0, LONGEST_NAME - 1)
    .join('')
    .trimEnd()}…`;
}

/** What a screen reader says for a marker. */
export function spokenName(marker: Marker): string {
  if (marker.kind === 'cluster') return `Group of ${formatCount(marker.count, 'plant')}`;
  const { name, fuel, capacityMw, status } = marker;
  return `${name}, ${FUEL_PROFILES[fuel].label}, ${formatMw(capacityMw)}, ${status}`;
}
