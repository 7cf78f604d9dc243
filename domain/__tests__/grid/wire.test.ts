import { createSnapshot } from '../../../test/fixtures/grid';
import { gridListSchema, gridSnapshotSchema } from '../../grid/wire';

const snapshot = createSnapshot('DEU');
const entry = { ...snapshot, headline: snapshot };

describe('a response of version 1.0.0', () => {
  const country = {
    countryCode: 'DEU',
    countryName: 'Germany',
    timeZone: 'Europe/Berlin',
    area: null,
  };
  const headline = {
    fetchedAt: '2025-05-01T10:05:00Z',
    headlineHour: '2025-05-01T09:00:00Z',
    carbonIntensityGPerKwh: 0,
    renewablePct: 100,
    unknownPct: 0,
    mwByFuel: { wind: 5 },
    regionsLeftOut: [],
    stale: false,
  };

  test('parses as a list', () => {
    const list = { countries: [{ ...country, headline }], notice: null };
    expect(gridListSchema.parse(list)).toMatchObject({ ...list, zones: [] });
  });

  test('parses as a snapshot', () => {
    const texts = { source: 'A', credit: 'B', caveat: null, notice: null };
    const released = {
      ...country,
      ...headline,
      ...texts,
      points: [],
      hours: [],
      thermalGPerKwh: null,
    };
    expect(gridSnapshotSchema.parse(released)).toMatchObject({
      ...released,
      zone: null,
      week: null,
      forecast: null,
    });
  });
});

test.each([
  ['that is not an object', null],
  ['with an unknown fuel', { ...entry, headline: { ...snapshot, mwByFuel: { fusion: 1 } } }],
])('the grid list skips an entry %s', (_description, unreadableEntry) => {
  const { countries } = gridListSchema.parse({ countries: [unreadableEntry, entry], notice: null });
  expect(countries).toMatchObject([{ countryCode: 'DEU' }]);
});
