import { PNG } from 'pngjs';

/** Returns how many pixels of a PNG have exactly the colour `hexColor`, given as `#RRGGBB`. */
export function countPixels(pngBytes: Buffer, hexColor: string) {
  const { data } = PNG.sync.read(pngBytes);
  const expectedRgb = parseInt(hexColor.slice(1), 16);
  let pixelCount = 0;
  for (let offset = 0; offset < data.length; offset += 4) {
    if (data.readUIntBE(offset, 3) === expectedRgb) pixelCount++;
  }
  return pixelCount;
}
