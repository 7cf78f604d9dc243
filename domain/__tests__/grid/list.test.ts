import { toListEntry } from '../../../server/grid/snapshot/snapshot';
import { createSnapshot } from '../../../test/fixtures/grid';
import { getGridId, GRID_IDS } from '../../grid/grids';
import { listGridRows, type GridListRow } from '../../grid/list';
import { findZoneByRegion, GRID_ZONES, listZones } from '../../grid/zones';

const NOW_MS = Date.parse('2027-06-15T12:10:00Z');

function describeRow(row: GridListRow) {
  if (row.kind === 'heading') return row.section;
  return row.rank ? `${row.rank}. ${getGridId(row.entry)}` : getGridId(row.entry);
}

function listRows(list, options) {
  const defaults = { query: '', order: 'name', nowMs: NOW_MS, pinnedIds: [] };
  return listGridRows({ zones: [], ...list }, { ...defaults, ...options }).map(describeRow);
}

describe('a ranking', () => {
  const POLAND = toListEntry('POL', createSnapshot('POL', [{ coal: 5 }]));
  const CLEAN = createSnapshot('FRA', [{ nuclear: 5 }]);

  test.each([
    ['is 8 days old', createSnapshot('FRA', [{ nuclear: 5 }], { until: '2027-06-07T12:00:00Z' })],
    ['lacks a region', { ...CLEAN, regionsLeftOut: ['Corsica'] }],
    ['is over a quarter unknown fuel', createSnapshot('FRA', [{ nuclear: 74, other: 26 }])],
    ['has a large unknown series', { ...CLEAN, hasLargeUnknownSeries: true }],
  ])('puts a grid that %s after the rest, and before those without data', (_, snapshot) => {
    const countries = [toListEntry('PER', null), toListEntry('FRA', snapshot), POLAND];
    expect(listRows({ countries }, { order: 'cleanest' })).toEqual([
      '1. POL',
      'unranked',
      'FRA',
      'PER',
    ]);
  });

  test('keeps the rank of a pinned country', () => {
    const countries = [toListEntry('FRA', CLEAN), POLAND];
    const rows = listRows({ countries }, { order: 'cleanest', pinnedIds: ['POL'] });
    expect(rows).toEqual(['pinned', '2. POL', 'countries', '1. FRA']);
  });
});

describe('the list', () => {
  const entries = GRID_IDS.map((id) => toListEntry(id, null));
  const list = {
    countries: entries.filter(({ zone }) => !zone),
    zones: entries.filter(({ zone }) => zone),
  };

  test('has only countries until a zone is searched for or pinned', () => {
    expect(listRows(list, {})).toHaveLength(62);
  });

  test.each([
    ['California', 'USA/CAL'],
    ['US', 'USA'],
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
    expect(listRows(list, { query })[0]).toBe(expectedId);
  });

  test('starts with the pinned grids', () => {
    const rows = listRows(list, { pinnedIds: ['USA/CAL', 'POL'] });
    expect(rows.slice(0, 5)).toEqual(['pinned', 'POL', 'USA/CAL', 'countries', 'ARG']);
  });

  test('keeps the best match first in a ranking', () => {
    const countries = [toListEntry('AUS', createSnapshot('AUS', [{ coal: 5 }]))];
    const zones = [toListEntry('AUS/SA', createSnapshot('AUS/SA', [{ wind: 5 }]))];
    const rows = listRows({ countries, zones }, { query: 'Australia', order: 'cleanest' });
    expect(rows).toEqual(['AUS', 'AUS/SA']);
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
