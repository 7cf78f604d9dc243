import * as fc from 'fast-check';
import { markerAt, createShapes } from '../page/shapes';
import { shortCount } from '../page/wording';

const createPlantMarker = (row, radius, lon) => ({
  kind: 'plant',
  row,
  name: `Plant ${row}`,
  lat: 0,
  lon,
  fuel: 'coal',
  status: 'operating',
  radius,
});
const [tiny, huge] = [createPlantMarker(1, 4, 5), createPlantMarker(2, 13, 0)];

/** On a map where a degree is a point. */
const findTappedMarker = (x, y, markers, selection = null) =>
  markerAt({ x, y }, createShapes(markers, selection), ({ marker, lift }) => ({
    x: marker.lon,
    y: -lift,
  }));

test('the smallest dot has a target 44 points wide', () => {
  expect([-18, -17, 27, 28].map((x) => findTappedMarker(x, 0, [tiny]))).toEqual([
    null,
    tiny,
    tiny,
    null,
  ]);
});

test('a small dot on top of a large one can be tapped, and so can the large one', () => {
  expect([5, -5].map((x) => findTappedMarker(x, 0, [tiny, huge]))).toEqual([tiny, huge]);
});

test('the selection is drawn once, as a pin that leaves what is under it in reach', () => {
  expect(createShapes([tiny, huge], tiny).map(({ role }) => role)).toEqual(['plant', 'selection']);
  expect([0, -26].map((y) => findTappedMarker(5, y, [tiny, huge], tiny))).toEqual([huge, tiny]);
});

test('a count fits a ring and stays within 5% of the truth', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.integer({ min: 2, max: 11_000 }), fc.integer({ min: 2, max: 999_000 })),
      (count) => {
        const text = shortCount(count);
        expect(text.length).toBeLessThanOrEqual(4);
        expect(Math.abs(Number(text.replace('k', 'e3')) / count - 1)).toBeLessThan(0.05);
      },
    ),
  );
});
