import { formatCount, formatMw } from '../../domain/format';
import { FUEL_PROFILES } from '../../domain/fuels';
import type { Marker } from '../../domain/map/markers';

const LONGEST_NAME = 28;
const KIND_OF_PLANT =
  / (solar|wind|hydroelectric|(nuclear |geothermal )?power) (project|farm|park|station|plant)s?\b/i;

/** At most four characters, to fit inside a ring: 164, 2.4k, 38k. */
export function shortCount(count: number): string {
  if (count < 1000) return String(count);
  return `${Number((count / 1000).toFixed(count < 10_000 ? 1 : 0))}k`;
}

/** A name without what the dot's colour already says, cut short where it would hide others. */
export function shortName(name: string): string {
  const letters = [...name.replace(KIND_OF_PLANT, '')];
  if (letters.length <= LONGEST_NAME) return letters.join('');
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
