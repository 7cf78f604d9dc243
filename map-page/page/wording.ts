import { formatCount, formatMw } from '../../domain/format/format';
import type { Marker } from '../../domain/map/markers';
import { FUEL_PROFILES } from '../../domain/model/fuels';
import { STATUS_PROFILES } from '../../domain/model/status';

/** At most four characters, to fit inside a ring: 164, 2.4k, 38k. */
export function shortCount(count: number): string {
  if (count < 1000) return String(count);
  return `${Number((count / 1000).toFixed(count < 10_000 ? 1 : 0))}k`;
}

/** What a screen reader says for a marker. */
export function spokenName(marker: Marker): string {
  if (marker.kind === 'cluster') return `Group of ${formatCount(marker.count, 'plant')}`;
  const { name, fuel, capacityMw, status } = marker;
  return `${name}, ${FUEL_PROFILES[fuel].label}, ${formatMw(capacityMw)}, ${STATUS_PROFILES[status].label}`;
}
