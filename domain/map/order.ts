const BITS = 26;
const MAX_LAT = 85.051129;

/** A point's place on a Z-order curve over the Web Mercator square. */
export function mapOrderKey(lat: number, lon: number): number {
  const sin = Math.sin((Math.max(-MAX_LAT, Math.min(MAX_LAT, lat)) * Math.PI) / 180);
  const cell = (unit: number): number =>
    Math.max(0, Math.min(2 ** BITS - 1, Math.floor(unit * 2 ** BITS)));
  const x = cell(lon / 360 + 0.5);
  const y = cell(0.5 - Math.log((1 + sin) / (1 - sin)) / (4 * Math.PI));

  let key = 0;
  for (let bit = BITS - 1; bit >= 0; bit--) key = key * 4 + ((y >> bit) & 1) * 2 + ((x >> bit) & 1);
  return key;
}
