import type { Camera } from '../../../domain/map/markers';

const AMERICAS: Camera = { lat: 14, lon: -82, zoom: 1.5 };
const EUROPE_AND_AFRICA: Camera = { lat: 28, lon: 22, zoom: 1.5 };
const ASIA_AND_OCEANIA: Camera = { lat: 12, lon: 112, zoom: 1.5 };

/** The map opens on the user's part of the world. The time zone tells that without a permission. */
export function homeCamera(now: Date): Camera {
  const hoursAhead = -now.getTimezoneOffset() / 60;
  if (hoursAhead < -2) return AMERICAS;
  return hoursAhead < 5 ? EUROPE_AND_AFRICA : ASIA_AND_OCEANIA;
}
