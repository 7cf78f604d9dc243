import { toListEntry } from '../../../server/grid/snapshot/snapshot';
import { createSnapshot } from '../../../test/fixtures/grid';
import { getGridId, GRID_IDS } from '../../grid/grids';
import { listGrids, sortGrids } from '../../grid/list';
import { findZoneByRegion, GRID_ZONES, listZones } from '../../grid/zones';

const NOW_MS = Date.parse('2027-06-15T12:10:00Z');

describe('a ranking', () => {
  const POLAND = toListEntry('POL', createSnapshot('POL', [{ coal: 5 }]));
  const CLEAN = createSnapshot('FRA', [{ nuclear: 5 }]);

  test.each([
    ['is 8 days old', createSnapshot('FRA', [{ nuclear: 5 }], { until: '2027-06-07T12:00:00Z' })],
    ['lacks a region', { ...CLEAN, regionsLeftOut: ['Corsica'] }],
    ['is over a quarter unknown fuel', createSnapshot('FRA', [{ nuclear: 74, other: 26 }])],
    ['has a large unknown series', { ...CLEAN, hasLargeUnknownSeries: true }],
  ])('puts a grid that %s after the rest, and before those without data', (_, snapshot) => {
    const entries = [toListEntry('PER', null), toListEntry('FRA', snapshot), POLAND];
    expect(sortGrids(entries, 'cleanest', NOW_MS).map(getGridId)).toEqual(['POL', 'FRA', 'PER']);
  });
});

describe('the list', () => {
  const entries = GRID_IDS.map((id) => toListEntry(id, null));
  const list = {
    countries: entries.filter(({ zone }) => !zone),
    zones: entries.filter(({ zone }) => zone),
  };
  const listIds = (query: string, pinnedIds: string[] = []) =>
    listGrids(list, { query, order: 'name', nowMs: NOW_MS, pinnedIds }).map(getGridId);

  test('has only countries until a zone is searched for or pinned', () => {
    expect(listIds('')).toHaveLength(62);
  });

  test.each([
    ['California', 'USA/CAL'],
    ['texas', 'USA/TEX'],
    ['ERCOT', 'USA/TEX'],
    ['Oklahoma', 'USA/CENT'],
    ['quebec', 'CAN/QC'],
    ['Osaka', 'JPN/KANSAI'],
    ['Georgia', 'GEO'],
    ['Australia', 'AUS'],
    ['South Australia', 'AUS/SA'],
    ['Western Australia', 'AUS/WA'],
  ])('finds "%s" first as %s', (query, expectedId) => {
    expect(listIds(query)[0]).toBe(expectedId);
  });

  test('starts with the pinned grids', () => {
    expect(listIds('', ['USA/CAL', 'POL']).slice(0, 3)).toEqual(['POL', 'USA/CAL', 'ARG']);
  });
});

describe('the zone table', () => {
  test.each([
    ['USA', 'Texas', 'USA/TEX'],
    ['CAN', 'Québec', 'CAN/QC'],
    ['JPN', 'Hyōgo Prefecture', 'JPN/KANSAI'],
    ['USA', 'Hawaii', undefined],
  ])('maps %s’s %s to %s', (countryCode, region, expectedId) => {
    expect(findZoneByRegion(countryCode, region)?.id).toBe(expectedId);
  });

  test.each([
    ['USA', 49],
    ['JPN', 47],
  ])('covers the regions of %s', (countryCode, expectedCount) => {
    expect(listZones(countryCode).flatMap(({ regions }) => regions)).toHaveLength(expectedCount);
  });

  test('has no region in two zones', () => {
    const regions = GRID_ZONES.flatMap((zone) => zone.regions);
    expect([...new Set(regions)]).toEqual(regions);
  });
});
