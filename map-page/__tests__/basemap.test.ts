import * as fc from 'fast-check';
import { listCountryParts, listSmallAreas, listStateParts } from '../basemap/areas';
import { areaOf, flattenPolygon, smooth } from '../basemap/flatten';
import { cityLabels } from '../basemap/places';

const wrapLongitude = (lon) => ((lon + 540) % 360) - 180;
const createSquare = (west, south, size) =>
  [
    [0, 0],
    [size, 0],
    [size, size],
    [0, size],
    [0, 0],
  ].map(([x, y]) => [wrapLongitude(west + x), south + y]);

test('an island keeps its size and its lake, wherever it lies', () => {
  fc.assert(
    fc.property(fc.integer({ min: 150, max: 200 }), (west) => {
      const [coast, lake] = flattenPolygon([
        createSquare(west, 0, 20),
        createSquare(west + 12, 5, 2),
      ]);
      expect([areaOf(coast), areaOf(lake)]).toEqual([400, 4]);
      expect(lake[0][0] - coast[0][0]).toBe(12);
    }),
  );
});

test('a coast that goes round the world is closed through the South Pole', () => {
  const [antarctica] = flattenPolygon([[-180, -60, 60, -180].map((lon) => [lon, -70])]);
  expect(areaOf(antarctica)).toBe(360 * 20);
});

test('rings with no area are dropped', () => {
  expect(flattenPolygon([createSquare(5, 5, 0)])).toEqual([]);
  expect(flattenPolygon([createSquare(0, 0, 10), createSquare(5, 5, 0)])).toEqual([
    createSquare(0, 0, 10),
  ]);
});

test('smoothing cuts corners and leaves a ring closed', () => {
  const ring = smooth(createSquare(0, 0, 4));
  expect(ring).not.toContainEqual([4, 4]);
  expect(ring.at(-1)).toEqual(ring[0]);
});

test('a remote town is named before a larger suburb, and a district never', () => {
  const createTown = (name, population, lon, featureCode = 'PPL') => ({
    name,
    population,
    featureCode,
    loc: { type: 'Point', coordinates: [lon, 0] },
  });
  const labels = cityLabels([
    createTown('Suburb', 400_000, 0.4),
    createTown('District', 900_000, 60, 'PPLX'),
    createTown('Outpost', 50_000, 30),
    createTown('City', 5_000_000, 0),
  ]);
  expect(labels.map(({ properties }) => properties)).toEqual([
    { name: 'City', zoom: 3 },
    { name: 'Outpost', zoom: 5 },
    { name: 'Suburb', zoom: 8 },
  ]);
});

describe('area codes', () => {
  const createArea = (id, properties, ...squares) => ({
    id,
    properties,
    geometry: { type: 'MultiPolygon', coordinates: squares.map((square) => [square]) },
  });
  const getCodes = (features) => features.map(({ properties }) => properties.code);
  const france = createArea('250', {}, createSquare(1, 45, 3), createSquare(55.3, -21.3, 0.4));

  test('an overseas territory has a code apart from its mainland', () => {
    expect(getCodes(listCountryParts([france]))).toEqual(['FRA', 'REU']);
  });

  test('only a small area gets a point', () => {
    expect(getCodes(listSmallAreas(listCountryParts([france])))).toEqual(['REU']);
  });

  test('Crimea is shaded with Ukraine, as the statistics count it', () => {
    const russia = createArea('643', {}, createSquare(40, 55, 9), createSquare(33.5, 44.6, 1));
    expect(getCodes(listCountryParts([russia]))).toEqual(['RUS', 'UKR']);
  });

  test('states with the same postal code get their ISO codes', () => {
    const states = ['AUS', 'CAN'].map((gu) => createArea('NS', { gu }, createSquare(0, 0, 1)));
    expect(getCodes(listStateParts(states))).toEqual(['AU-NSW', 'CA-NS']);
  });
});
