import { toListEntry } from '../../../server/grid/snapshot/snapshot';
import { createSnapshot } from '../../../test/fixtures/grid';
import { getGridId, GRID_IDS } from '../../grid/grids';
import { findAreaGrid, getMapFigures, listGridAreas } from '../../grid/mapAreas';

describe('the map’s areas', () => {
  const entries = GRID_IDS.map((id) => toListEntry(id, null));
  const list = {
    countries: entries.filter(({ zone }) => !zone),
    zones: entries.filter(({ zone }) => zone),
    notice: null,
  };
  const codes = listGridAreas(list).map(({ code }) => code);

  test.each([
    ['US-', 49],
    ['AU-', 7],
    ['CA-', 2],
  ])('include every covered state of %s', (prefix, expectedCount) => {
    expect(new Set(codes.filter((code) => code.startsWith(prefix))).size).toBe(expectedCount);
  });

  test('include a country with zones only if they cannot be drawn', () => {
    expect(['AUS', 'CAN', 'JPN', 'USA'].filter((code) => codes.includes(code))).toEqual(['JPN']);
  });

  test.each([
    ['US-OK', 'USA/CENT'],
    ['USA', 'USA'],
    ['CHN', undefined],
  ])('map a tap on %s to %s', (code, expectedId) => {
    const entry = findAreaGrid(list, code);
    expect(entry && getGridId(entry)).toBe(expectedId);
  });
});

describe('a grid whose data ends at 08:00', () => {
  const mixes = [{ wind: 5 }, null, { coal: 5 }];
  const entry = toListEntry('DEU', createSnapshot('DEU', mixes, { until: '2027-06-15T08:00:00Z' }));
  const parseTime = (time: string) => Date.parse(`2027-06-15T${time}:00Z`);

  test.each([
    ['05:00', { carbonIntensityGPerKwh: 0, isStale: false }],
    ['06:00', null],
    ['07:00', { carbonIntensityGPerKwh: 1000, isStale: false }],
    ['08:00', { carbonIntensityGPerKwh: 1000, isStale: true }],
  ])('is shaded in the hour from %s as %j', (time, expected) => {
    const mapTime = {
      hourStartMs: parseTime(time),
      nowMs: parseTime('12:00'),
      lastRefreshFailed: false,
    };
    expect(getMapFigures(entry, mapTime)).toEqual(expected && expect.objectContaining(expected));
  });

  test.each([
    { now: '09:00', lastRefreshFailed: false, isStale: false },
    { now: '09:00', lastRefreshFailed: true, isStale: true },
    { now: '12:00', lastRefreshFailed: false, isStale: true },
  ])('has a latest hour with %j', ({ now, lastRefreshFailed, isStale }) => {
    const mapTime = { hourStartMs: null, nowMs: parseTime(now), lastRefreshFailed };
    expect(getMapFigures(entry, mapTime)?.isStale).toBe(isStale);
  });
});
