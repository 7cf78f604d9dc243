import * as fc from 'fast-check';
import { createSnapshot } from '../../../test/fixtures/grid';
import releasedCache from '../../../test/fixtures/gridCacheVersion1.json';
import { totalMwOf } from '../../grid/fuels';
import { lenientSnapshotSchema } from '../../grid/lenientSnapshot';
import { gridListSchema, gridSnapshotSchema, lenientMixSchema } from '../../grid/wire';

const snapshot = createSnapshot('DEU', [
  { coal: 10, other: 1, geothermal: 4 },
  { coal: 20, other: 2, geothermal: 5 },
]);
const entry = { ...snapshot, headline: snapshot };

/** Returns `body` as a newer server would send it, with a fuel that this version lacks. */
const addNewFuel = (body) => JSON.parse(JSON.stringify(body).replaceAll('geothermal', 'fusion'));

test.each([
  ['grid-list.json', gridListSchema],
  ['grid-DEU.json', lenientSnapshotSchema],
])('%s of version 1.0.0 keeps every field', (fileName, schema) => {
  expect(schema.parse(releasedCache[fileName])).toMatchObject(releasedCache[fileName]);
});

describe('the grid list', () => {
  test.each([
    ['that is not an object', null],
    ['with a negative share', { ...entry, headline: { ...snapshot, renewablePct: -1 } }],
  ])('skips an entry %s', (_, unreadableEntry) => {
    const { countries } = gridListSchema.parse({
      countries: [unreadableEntry, entry],
      notice: null,
    });
    expect(countries).toMatchObject([{ countryCode: 'DEU' }]);
  });

  test('keeps an entry with a new fuel', () => {
    const { countries } = gridListSchema.parse({ countries: [addNewFuel(entry)], notice: null });
    expect(countries[0].headline?.mwByFuel).toEqual({ coal: 20, other: 7 });
  });
});

describe('a snapshot', () => {
  test('adds a new fuel to unknown fuel in its headline, day and week', () => {
    const { mwByFuel, points, week } = lenientSnapshotSchema.parse(addNewFuel(snapshot));
    expect(mwByFuel).toEqual({ coal: 20, other: 7 });
    expect(points.map(({ fuel, mw }) => `${fuel} ${mw}`)).toEqual([
      'coal 10',
      'other 5',
      'coal 20',
      'other 7',
    ]);
    expect(week?.mwByFuel.other?.slice(-3)).toEqual([null, 5, 7]);
  });

  test('omits the whole hour of an unreadable point', () => {
    const points = snapshot.points.map((point, index) =>
      index === 0 ? { ...point, mw: 'n/a' } : point,
    );
    expect(lenientSnapshotSchema.parse({ ...snapshot, points }).points).toEqual(
      snapshot.points.slice(3),
    );
  });

  test('says in its caveat that a part is omitted', () => {
    expect(lenientSnapshotSchema.parse({ ...snapshot, week: 'soon' })).toEqual({
      ...snapshot,
      week: null,
      caveat: expect.stringContaining('cannot read a part of this feed'),
    });
  });

  test.each(['carbonIntensityGPerKwh', 'headlineHour', 'stale', 'notice'])(
    'is refused if %s is unreadable',
    (field) => {
      expect(lenientSnapshotSchema.safeParse({ ...snapshot, [field]: [] }).success).toBe(false);
    },
  );

  test('is valid after reading, whatever one optional part holds', () => {
    const anyPart = fc.constantFrom(
      'points',
      'hours',
      'week',
      'forecast',
      'usualCleanestHours',
      'emissionFactorsGPerKwh',
      'thermalGPerKwh',
    );
    fc.assert(
      fc.property(anyPart, fc.jsonValue(), (field, value) => {
        const result = lenientSnapshotSchema.parse({ ...snapshot, [field]: value });
        expect(gridSnapshotSchema.parse(result)).toEqual(result);
      }),
    );
  });
});

test('a mix keeps its total, whatever its fuels are named', () => {
  const anyName = fc.constantFrom('coal', 'wind', 'other', 'fusion', 'hydrogen');
  fc.assert(
    fc.property(fc.dictionary(anyName, fc.nat()), (mwByName) => {
      const expectedMw = Object.values(mwByName).reduce((sum, mw) => sum + mw, 0);
      expect(totalMwOf(lenientMixSchema.parse(mwByName))).toBe(expectedMw);
    }),
  );
});
